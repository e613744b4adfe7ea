import { filesOf, resultsMatch, TEST_TYPES } from '@airtest/domain';
import { expect, onTestFinished, test } from 'vitest';
import { pullAll, startTestServer } from '../testing';

test('sample data holds a finalised test of each type with all its files, and open jobs, all named as samples', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const admin = await server.addConsultancy({ sampleData: true });
  const records = await pullAll(admin);
  const of = (wanted) => records.filter(({ type }) => type === wanted);

  const snapshots = of('report').map(({ data }) => data.snapshot);
  expect(snapshots.map(({ content }) => content.test.testType).sort()).toEqual([...TEST_TYPES].sort());
  expect(snapshots.filter((snapshot) => !resultsMatch(snapshot) || snapshot.deviations.length > 0)).toEqual([]);
  for (const ref of of('report').flatMap(filesOf))
    expect((await admin.get(`/media/${admin.user.consultancyId}/${ref}`)).status).toBe(200);

  expect(of('appointment').filter(({ data }) => data.analystId === admin.user.id)).toHaveLength(5);
  for (const { data } of [...of('appointment'), ...of('equipment')])
    expect(data.siteName ?? data.ref).toMatch(/sample/i);
});
