import type { Review } from '@airtest/sync/api';
import { onTestFinished } from 'vitest';
import { openDatabase } from '../../db/database';
import { readSettings } from '../../settings';
import { testStorage } from '../../testing/storage';
import { book, start, sync } from './work';
import { World } from './world';

/**
 * A consultancy with an office, two analysts, and one test under way. Ann's tablet, her second tablet and the office's
 * all hold it; Ben's does not. The database is SQLite, or Postgres in the hosted run.
 */
export async function scene() {
  const storage = await testStorage();
  const world = new World(await openDatabase(readSettings(storage.env).database));
  onTestFinished(() => world.close().then(storage.remove));

  const admin = await world.addConsultancy();
  const people = [await world.addPerson(admin), await world.addPerson(admin)] as const;
  const office = await world.tabletOf(admin);
  const jobId = await book(office, people[0]);
  await sync(office);
  const ann = await world.tabletOf(people[0]);
  const testId = await start(ann, jobId);
  await sync(ann, office);
  const [spare, ben] = [await world.tabletOf(people[0]), await world.tabletOf(people[1])];
  const review = () => office.api.get<Review>('/api/sync/review');
  const certificates = () => world.db.selectFrom('certificates').selectAll().orderBy('issuedAt').execute();
  return { world, admin, office, ann, spare, ben, jobId, testId, review, certificates };
}
