import { shownReport } from '@airtest/domain';
import type { EquipmentTests } from '@airtest/sync/api';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { readRecord } from '../sync';
import { selectCertificates } from './certificates';
import { PAGE_SIZE } from './search';

/** A page of the tests that used an item, finalised or not, newest first. */
export async function testsUsing(
  db: Db,
  consultancyId: string,
  equipmentId: string,
  after?: string,
): Promise<EquipmentTests> {
  const [afterStart, afterId] = after?.split('_') ?? [];
  const uses = db
    .selectFrom('equipmentUses')
    .select('testId')
    .where('consultancyId', '=', consultancyId)
    .where('equipmentId', '=', equipmentId);
  const found = await db
    .selectFrom('tests')
    .select(['id as testId', 'appointmentId', 'testType', 'startedAt'])
    .where('consultancyId', '=', consultancyId)
    .where('id', 'in', uses)
    .where((eb) => eb('deleted', '=', 0).or('finalised', '=', 1))
    .$if(after !== undefined, (query) => query.where(sql<boolean>`("startedAt", "id") < (${afterStart}, ${afterId})`))
    .orderBy('startedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();

  const tests: EquipmentTests['tests'] = [];
  for (const test of found.slice(0, PAGE_SIZE)) {
    const { appointmentId, testId } = test;
    const certificate = shownReport(
      await selectCertificates(db, consultancyId)
        .where('appointmentId', '=', appointmentId)
        .where('testId', '=', testId)
        .execute(),
    );
    const { siteName } = certificate ?? (await readRecord(db, consultancyId, 'appointment', appointmentId))!.data;
    const { number, outcome, standing } = certificate ?? {};
    tests.push({ ...test, siteName, number, outcome, standing });
  }
  const last = tests.at(-1);
  return { tests, next: last && found.length > PAGE_SIZE ? `${last.startedAt}_${last.testId}` : undefined };
}
