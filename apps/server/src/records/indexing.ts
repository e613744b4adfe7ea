import {
  childKeyOf,
  type FileRef,
  filesOf,
  type Pump,
  type Report,
  SETUP_EQUIPMENT,
  type SyncRecord,
  testIdOf,
  type Value,
} from '@airtest/domain';
import { UUID_PATTERN } from '@airtest/domain/schemas';
import type { Db, Tx } from '../db/database';
import type { Deps } from '../deps';
import { insertRows } from '../sync/insert-rows';
import { termsOf } from './terms';

/** The equipment that a record names, or `undefined` if it is not a kind of record that can. */
function equipmentIn({ type, id, data, deleted }: SyncRecord): string[] | undefined {
  if (type === 'report') return (data as Report).snapshot.equipment.map((item) => item.id);
  if (type === 'pump') return deleted ? [] : [(data as Pump).equipmentId];
  if (type === 'setup' && childKeyOf(id) in SETUP_EQUIPMENT) return deleted ? [] : [(data as Value).value];
  return undefined;
}

async function indexEquipment(tx: Tx, consultancyId: string, versions: SyncRecord[]): Promise<void> {
  const naming = versions.filter(equipmentIn);
  if (naming.length === 0) return;
  await tx
    .deleteFrom('equipmentUses')
    .where('consultancyId', '=', consultancyId)
    .where(
      'recordId',
      'in',
      naming.map(({ id }) => id),
    )
    .execute();
  const uses = naming.flatMap((version) =>
    equipmentIn(version)!
      .filter((id) => UUID_PATTERN.test(id))
      .map((equipmentId) => ({ consultancyId, equipmentId, testId: testIdOf(version.id), recordId: version.id })),
  );
  await insertRows(tx, 'equipmentUses', uses);
}

/** A store that cannot be reached must not hold up a push, so its files count as absent until it can. */
export async function absentFiles({ media }: Deps, consultancyId: string, refs: FileRef[]): Promise<FileRef[]> {
  const sizes = await Promise.all(refs.map((ref) => media.size(`${consultancyId}/${ref}`).catch(() => undefined)));
  return refs.filter((_, index) => sizes[index] === undefined);
}

export async function fileArrived(db: Db, consultancyId: string, ref: FileRef): Promise<void> {
  await db.deleteFrom('awaitedFiles').where('consultancyId', '=', consultancyId).where('ref', '=', ref).execute();
}

/** Called with the versions that have just come into force, in the same transaction. */
export async function indexForOffice(tx: Tx, deps: Deps, consultancyId: string, versions: SyncRecord[]): Promise<void> {
  await indexEquipment(tx, consultancyId, versions);
  for (const version of versions.filter(({ type }) => type === 'report')) {
    const report = version.data as Report;
    const { reportId } = report;
    const issuedAt = new Date(report.snapshot.issue!.issuedAt).toISOString();
    const absent = await absentFiles(deps, consultancyId, filesOf(version));
    await insertRows(
      tx,
      'certificateTerms',
      termsOf(report).map((term) => ({ consultancyId, term, issuedAt, reportId })),
    );
    await insertRows(
      tx,
      'awaitedFiles',
      absent.map((ref) => ({ consultancyId, ref, reportId })),
    );
  }
}
