import type { NewConsultancy, SessionUser } from '@airtest/sync/api';
import { hashPassword } from '../auth/secrets';
import type { Deps } from '../deps';
import { addAccount } from './accounts';
import { spendLink } from './links';

/** Adds a consultancy and returns its first admin. Every set-up link ends with it. */
export async function addConsultancy(deps: Deps, input: NewConsultancy, setUpToken?: string): Promise<SessionUser> {
  const { name, email } = input;
  const passwordHash = await hashPassword(input.password);
  const author = { consultancyId: deps.newId(), userId: deps.newId() };
  return deps.database.write(async (tx) => {
    if (setUpToken) await spendLink(tx, setUpToken);
    await tx.deleteFrom('links').where('userId', 'is', null).execute();
    await tx
      .insertInto('consultancies')
      .values({ id: author.consultancyId, createdAt: deps.now().toISOString() })
      .execute();
    return addAccount(tx, deps, author, { id: author.userId, name, email, role: 'admin', passwordHash });
  });
}
