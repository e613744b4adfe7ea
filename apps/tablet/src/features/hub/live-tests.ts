/**
 * Keeps open tests up to date from the store's changes, without reading them again. Every screen shares one copy of a
 * test, and the parts that a change does not touch keep their identity, so nothing is worked out or drawn twice.
 */
import { applyRecords, type Report, type SyncRecord } from '@airtest/domain';
import type { LocalStore, StoredTest } from '@airtest/sync';
import { useEffect, useState } from 'react';
import { useWorkspace } from '../../data';

interface Watch {
  /** `null` when the device does not hold the test. */
  test?: StoredTest | null;
  error?: unknown;
  listeners: Set<() => void>;
  stop(): void;
}

const watchesByStore = new WeakMap<LocalStore, Map<string, Watch>>();

function updated({ content, reports }: StoredTest, records: SyncRecord[]): StoredTest {
  const issued = records
    .filter(({ type }) => type === 'report')
    .map(({ data }) => data as Report)
    .filter(({ reportId }) => !reports.some((known) => known.reportId === reportId));
  return { content: applyRecords(content, records), reports: issued.length > 0 ? [...reports, ...issued] : reports };
}

function startWatch(store: LocalStore, testId: string): Watch {
  let duringRead: SyncRecord[] | undefined;
  const publish = (change: Partial<Watch>): void => {
    Object.assign(watch, change);
    watch.listeners.forEach((listener) => listener());
  };
  const read = async (): Promise<void> => {
    const missed: SyncRecord[] = (duringRead = []);
    const test = await store.test(testId);
    if (duringRead !== missed) return;
    duringRead = undefined;
    publish({ test: test ? updated(test, missed) : null });
  };
  const reread = (): void => void read().catch((error: unknown) => publish({ error }));

  const stop = store.subscribe((records) => {
    const own = records.filter(({ id }) => id.startsWith(testId));
    duringRead?.push(...own);
    if (watch.test && own.length > 0) publish({ test: updated(watch.test, own) });
    else if (!watch.test && records.some(({ id, type }) => id === testId || type === 'questionSet')) reread();
  });
  const watch: Watch = { listeners: new Set(), stop };
  reread();
  return watch;
}

function watchTest(store: LocalStore, testId: string, listener: () => void): () => void {
  const watches = watchesByStore.get(store) ?? new Map<string, Watch>();
  const watch = watches.get(testId) ?? startWatch(store, testId);
  watchesByStore.set(store, watches.set(testId, watch));
  watch.listeners.add(listener);
  return () => {
    watch.listeners.delete(listener);
    if (watch.listeners.size > 0) return;
    watch.stop();
    watches.delete(testId);
  };
}

const watchOf = (store: LocalStore, testId: string): Watch | undefined => watchesByStore.get(store)?.get(testId);

/** The test as it is now, whatever a screen last drew. */
export const latestTest = async (store: LocalStore, testId: string): Promise<StoredTest | undefined> =>
  watchOf(store, testId)?.test ?? store.test(testId);

/** Those of the tests that the device holds. It is `undefined` until the first of them have been read. */
export function useLiveTests(testIds: string[] | undefined): StoredTest[] | undefined {
  const { store } = useWorkspace();
  const [state, setState] = useState<{ tests?: StoredTest[]; error?: unknown }>({});
  const wanted = JSON.stringify(testIds ?? null);

  useEffect(() => {
    const ids = JSON.parse(wanted) as string[] | null;
    if (!ids) return;
    const show = (): void => {
      const watches = ids.map((id) => watchOf(store, id));
      const error = watches.find((watch) => watch?.error)?.error;
      if (error) setState({ error });
      else if (watches.every((watch) => watch?.test !== undefined))
        setState({ tests: watches.flatMap((watch) => watch?.test ?? []) });
    };
    const stops = ids.map((id) => watchTest(store, id, show));
    show();
    return () => stops.forEach((stop) => stop());
  }, [store, wanted]);

  if (state.error) throw state.error;
  return state.tests;
}

/** `undefined` while it is being read, and `null` when the device does not hold it. */
export function useLiveTest(testId: string): StoredTest | null | undefined {
  const tests = useLiveTests([testId]);
  return tests && (tests[0] ?? null);
}
