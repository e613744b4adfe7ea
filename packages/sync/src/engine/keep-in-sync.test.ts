import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { keepInSync, type Fetch } from '..';
import '../protocol/replies';
import { loneDevice, USER } from '../testing/device';

beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] }));
afterEach(() => void vi.useRealTimers());

async function running(reply: Fetch) {
  const calls: { path: string; atMs: number }[] = [];
  const start = Date.now();
  const fetch: Fetch = (url, init) => {
    calls.push({ path: new URL(url).pathname, atMs: Date.now() - start });
    return reply(url, init);
  };
  const device = await loneDevice({ fetch });
  const network = { returns: () => {} };
  onTestFinished(keepInSync(device.sync, (listener) => ((network.returns = listener), () => {})));
  return { ...device, calls, network };
}

test('a request is given up after 15 s', async () => {
  const { sync } = await running(
    (_url, { signal }) => new Promise((_, reject) => signal!.addEventListener('abort', () => reject(signal!.reason))),
  );
  await vi.advanceTimersByTimeAsync(14_900);
  expect(sync.status()).toMatchObject({ syncing: true, problem: undefined });
  await vi.advanceTimersByTimeAsync(200);
  expect(sync.status()).toMatchObject({ syncing: false, problem: { message: 'The server took too long to answer.' } });
});

test('failures are retried ever more slowly, up to five minutes, and at once when the network returns', async () => {
  const { calls, network } = await running(() => Promise.reject(new TypeError('Network request failed')));
  await vi.advanceTimersByTimeAsync(30 * 60_000);
  const gaps = calls.slice(1).map(({ atMs }, index) => atMs - calls[index]!.atMs);
  expect(gaps[0]).toBeLessThanOrEqual(2000);
  for (let index = 1; index < 8; index++) expect(gaps[index]).toBeGreaterThan(gaps[index - 1]!);
  expect(Math.max(...gaps)).toBeLessThanOrEqual(300_000);

  const before = calls.length;
  network.returns();
  await vi.advanceTimersByTimeAsync(1);
  expect(calls).toHaveLength(before + 1);
});

test('a run of edits goes in one push, soon after', async () => {
  const empty = { head: '0', cursor: '0', more: false, records: [], conflicts: [], current: [], rejected: [] };
  const { store, sync, calls } = await running(async () => Response.json({ ...empty, serverTime: new Date() }));
  await vi.advanceTimersByTimeAsync(1);
  await sync.syncNow();
  for (const phone of ['1', '12', '123']) await store.write([{ type: 'profile', id: USER.id, data: { phone } }]);
  await vi.advanceTimersByTimeAsync(1500);
  await vi.waitFor(() => expect(sync.status().pendingChanges).toBe(0));
  expect(calls.filter(({ path }) => path === '/sync/push')).toHaveLength(1);
});
