import { Refusal } from '@airtest/domain';
import type { Db } from '../db/database';
import { readRecord } from '../sync';

interface Named {
  id: string;
  name: string;
}

export async function allConsultancies(db: Db): Promise<Named[]> {
  const all: Named[] = [];
  for (const { id } of await db.selectFrom('consultancies').select('id').orderBy('createdAt').execute())
    all.push({ id, name: (await readRecord(db, id, 'consultancy', id))?.data.name ?? id });
  if (all.length === 0)
    throw new Refusal('This server has no consultancy yet. Add one with "airtest consultancy add".');
  return all;
}

/** The consultancy with this name or id, or the server's only one. */
export async function chooseConsultancy(db: Db, wanted: string | undefined): Promise<Named> {
  const all = await allConsultancies(db);
  const [only, other] = all.filter(
    ({ id, name }) => !wanted || id === wanted || name.toLowerCase() === wanted.toLowerCase(),
  );
  if (only && !other) return only;
  const list = all.map(({ id, name }) => `  ${name} (${id})`).join('\n');
  throw new Refusal(`Give --consultancy the name or id of one of these:\n${list}`);
}
