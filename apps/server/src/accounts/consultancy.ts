import type { NewConsultancy, SessionUser } from '@airtest/sync/api';
import { hashPassword } from '../auth/secrets';
import type { Deps } from '../deps';
import { addAccount } from './accounts';

/** Adds a consultancy and returns its first admin. */
export async function addConsultancy(deps: Deps, { name, email, password }: NewConsultancy): Promise<SessionUser> {
  const passwordHash = await hashPassword(password);
  const consultancyId = deps.newId();
  return deps.database.write(async (tx) => {
    await tx.insertInto('consultancies').values({ id: consultancyId, createdAt: deps.now().toISOString() }).execute();
    return addAccount(tx, deps, { consultancyId, name, email, role: 'admin', passwordHash });
  });
}
