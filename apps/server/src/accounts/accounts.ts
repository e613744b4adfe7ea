import type { NewPerson, SessionUser } from '@airtest/sync/api';
import type { Tx } from '../db/database';
import type { Deps } from '../deps';
import { fail } from '../errors';

export async function addAccount(
  tx: Tx,
  deps: Deps,
  {
    consultancyId,
    name,
    email,
    role,
    passwordHash,
  }: NewPerson & { consultancyId: string; passwordHash: string | null },
): Promise<SessionUser> {
  const user = { id: deps.newId(), consultancyId, name, email, role };
  const added = await tx
    .insertInto('accounts')
    .values({ ...user, passwordHash, active: 1, createdAt: deps.now().toISOString() })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!added) fail('email_taken', { field: 'email' });
  return user;
}
