import { TEST_TYPES, type Write } from '@airtest/domain';
import { defaultQuestionSet } from '@airtest/domain/default-questions';
import type { NewConsultancy, SessionUser } from '@airtest/sync/api';
import { hashPassword } from '../auth/secrets';
import type { Deps } from '../deps';
import { writeServerRecords } from '../sync';
import { addAccount } from './accounts';
import { spendLink } from './links';

function firstRecords(deps: Deps, id: string, name: string): Write[] {
  const publishedAt = deps.now().toISOString();
  return [
    { type: 'consultancy', id, data: { name, method: 'hsg248', eightyPercentRule: false } },
    ...TEST_TYPES.map((testType): Write => ({
      type: 'questionSet',
      id: deps.newId(),
      data: defaultQuestionSet(testType, publishedAt),
    })),
  ];
}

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
    const records = firstRecords(deps, author.consultancyId, input.consultancyName);
    await writeServerRecords(tx, deps, { consultancyId: author.consultancyId, authorId: author.userId }, records);
    return addAccount(tx, deps, author, { id: author.userId, name, email, role: 'admin', passwordHash });
  });
}
