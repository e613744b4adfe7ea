import { TEST_TYPES, type Consultancy, type Write } from '@airtest/domain';
import { defaultQuestionSet } from '@airtest/domain/default-questions';
import type { NewConsultancy, SessionUser } from '@airtest/sync/api';
import { hashPassword } from '../auth/secrets';
import type { Deps } from '../deps';
import { writeServerRecords } from '../sync';
import { addAccount } from './accounts';
import { spendLink } from './links';

/** Adds a consultancy and returns its first admin. Every set-up link ends with it. */
export async function addConsultancy(deps: Deps, input: NewConsultancy, setUpToken?: string): Promise<SessionUser> {
  const { name, email } = input;
  const passwordHash = await hashPassword(input.password);
  const author = { consultancyId: deps.newId(), userId: deps.newId() };
  const consultancy: Consultancy = { name: input.consultancyName, method: 'hsg248', eightyPercentRule: false };
  const publishedAt = deps.now().toISOString();
  const questionSets = TEST_TYPES.map((type) => ({ id: deps.newId(), ...defaultQuestionSet(type, publishedAt) }));
  const admin = await deps.database.write(async (tx) => {
    if (setUpToken) await spendLink(tx, setUpToken);
    await tx.deleteFrom('links').where('userId', 'is', null).execute();
    await tx
      .insertInto('consultancies')
      .values({ id: author.consultancyId, createdAt: deps.now().toISOString() })
      .execute();
    await writeServerRecords(tx, deps, { consultancyId: author.consultancyId, authorId: author.userId }, [
      { type: 'consultancy', id: author.consultancyId, data: consultancy },
      ...questionSets.map(({ id, ...data }): Write => ({ type: 'questionSet', id, data })),
    ]);
    return addAccount(tx, deps, author, { id: author.userId, name, email, role: 'admin', passwordHash });
  });
  if (input.sampleData) {
    // Loaded only now, because it brings the PDF engine with it.
    const { addSampleData } = await import('../sample-data');
    await addSampleData(deps, admin, { consultancy, questionSets });
  }
  return admin;
}
