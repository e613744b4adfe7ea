import { expect, test } from 'vitest';
import { summarise } from './summary';

const NOW = new Date('2027-01-06T12:00:00Z');
const COUNTS = {
  pendingChanges: 0,
  rejectedChanges: 0,
  pendingPhotos: 0,
  pendingFiles: 0,
  failedFiles: 0,
  conflicts: 0,
};
const SYNCED = {
  ...COUNTS,
  known: true,
  syncing: false,
  fetchingFiles: false,
  lostJobs: [],
  lastSyncAt: '2027-01-06T09:30:00Z',
};

test('F11: with the records sent and 2 photos not, the badge says so', () => {
  expect(summarise({ ...SYNCED, pendingPhotos: 2 }, NOW).headline).toBe('2 photos unsent');
});

test('it says "Synced" only when nothing is outstanding and the last attempt worked', () => {
  expect(summarise(SYNCED, NOW)).toMatchObject({ headline: 'Synced', lastSync: 'Last sync 09:30' });
  const others = [
    ...Object.keys(COUNTS).map((count) => ({ [count]: 1 })),
    ...(['offline', 'signIn', 'upgrade', 'failed'] as const).map((kind) => ({ problem: { kind, message: '' } })),
    { lastSyncAt: undefined },
    { fetchingFiles: true },
  ];
  for (const other of others) expect(summarise({ ...SYNCED, ...other }, NOW).headline).not.toBe('Synced');
});

test('a last sync before today shows its day', () => {
  expect(summarise(SYNCED, new Date('2027-01-07T12:00:00Z')).lastSync).toBe('Last sync 6 Jan, 09:30');
});
