import { planImport, Refusal, type Equipment, type ImportPlan } from '@airtest/domain';
import type { Db } from '../db/database';
import type { Deps } from '../deps';
import { listReference, readRecord, writeServerRecords } from '../sync';
import { lockCounter } from '../sync/counter';

/** The consultancy with this name or id, or the server's only one. */
async function chooseConsultancy(db: Db, wanted: string | undefined): Promise<string> {
  const all: { id: string; name: string }[] = [];
  for (const { id } of await db.selectFrom('consultancies').select('id').orderBy('createdAt').execute())
    all.push({ id, name: (await readRecord(db, id, 'consultancy', id))?.data.name ?? id });
  if (all.length === 0)
    throw new Refusal('This server has no consultancy yet. Add one with "airtest consultancy add".');
  const [only, other] = all.filter(
    ({ id, name }) => !wanted || id === wanted || name.toLowerCase() === wanted.toLowerCase(),
  );
  if (only && !other) return only.id;
  const list = all.map(({ id, name }) => `  ${name} (${id})`).join('\n');
  throw new Refusal(`Give --consultancy the name or id of one of these:\n${list}`);
}

/** Saves all of the items or none. A command has no user, so the records go under the consultancy's first admin. */
export function importEquipment(deps: Deps, items: Equipment[], consultancy?: string): Promise<ImportPlan> {
  return deps.database.write(async (tx) => {
    const consultancyId = await chooseConsultancy(tx, consultancy);
    // Taken before the register is read, so that a tablet's push cannot fall between the plan and its writes.
    await lockCounter(tx, consultancyId);
    const admin = await tx
      .selectFrom('accounts')
      .select('id')
      .where((where) => where.and({ consultancyId, role: 'admin', active: 1 }))
      .orderBy('createdAt')
      .executeTakeFirstOrThrow();
    const register = (await listReference(tx, consultancyId, 'equipment')).map(({ id, data }) => ({ ...data, id }));
    const plan = planImport(register, items, { userId: admin.id, now: deps.now, newId: deps.newId });
    await writeServerRecords(tx, deps, { consultancyId, authorId: admin.id }, plan.writes);
    return plan;
  });
}
