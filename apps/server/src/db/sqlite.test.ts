import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { scene } from '../sync/testing/scene';
import { answer, finalise, photograph, rebook, sync } from '../sync/testing/work';
import { HOSTED, testStorage } from '../testing/storage';
import { openDatabase } from './database';

describe.skipIf(HOSTED)('SQLite', () => {
  test('a write moves from the log into the database’s own file in the next lull, however often tablets pull', async () => {
    const { dir, remove } = await testStorage(false);
    const [file, copy] = [join(dir, 'airtest.sqlite'), join(dir, 'copy.sqlite')];
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const database = await openDatabase({ engine: 'sqlite', file });
    onTestFinished(() => database.close().then(vi.useRealTimers).then(remove));
    await database.write((tx) => tx.insertInto('consultancies').values({ id: 'sample', createdAt: '' }).execute());
    for (let second = 0; second < 3; second++) {
      await database.read((tx) => tx.selectFrom('consultancies').select('id').execute());
      await vi.advanceTimersByTimeAsync(1000);
    }

    copyFileSync(file, copy);
    const alone = new Sqlite(copy);
    expect(alone.prepare('select id from consultancies').all()).toEqual([{ id: 'sample' }]);
    alone.close();
  });

  test('no query of a sync reads all of a consultancy’s records or jobs', async () => {
    const prepare = vi.spyOn(Sqlite.prototype, 'prepare');
    onTestFinished(() => prepare.mockRestore());
    const { office, ann, ben, jobId, testId } = await scene();
    await answer(ann, testId, 'q1', 'first');
    await answer(ann, testId, 'q1', 'second');
    await photograph(ann, testId);
    await finalise(ann, testId);
    await rebook(office, jobId, { analystId: ben.person.id });
    await sync(ann, office, ben);

    const queries = prepare.mock.calls
      .map(([sql], index) => ({ sql, connection: prepare.mock.contexts[index] }))
      .filter(({ sql }) => /^(select|update|with) .*"consultancyId"/.test(sql));
    const whole = queries.filter(({ sql, connection }) =>
      connection
        .prepare(`explain query plan ${sql}`)
        .all(sql.split('?').slice(1))
        .some(({ detail }) => /^(SCAN (versions|jobs)|SEARCH (versions|jobs) .*\(consultancyId=\?\))/.test(detail)),
    );
    expect(queries.length).toBeGreaterThan(20);
    expect(whole.map(({ sql }) => sql)).toEqual([]);
  });
});
