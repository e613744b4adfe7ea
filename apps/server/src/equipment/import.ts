import { planImport, type Equipment, type ImportPlan } from '@airtest/domain';
import { chooseConsultancy } from '../accounts/choose-consultancy';
import type { Deps } from '../deps';
import { listReference, writeServerRecords } from '../sync';
import { lockCounter } from '../sync/counter';

/** Saves all of the items or none. A command has no user, so the records go under the consultancy's first admin. */
export function importEquipment(deps: Deps, items: Equipment[], consultancy?: string): Promise<ImportPlan> {
  return deps.database.write(async (tx) => {
    const { id: consultancyId } = await chooseConsultancy(tx, consultancy);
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
