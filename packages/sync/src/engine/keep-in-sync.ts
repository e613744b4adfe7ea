import type { SyncEngine } from './engine';

const SYNC_TIMING = {
  /** A run of edits goes in one push. */
  afterEditMs: 1500,
  pollMs: 30_000,
  firstRetryMs: 2000,
  longestRetryMs: 300_000,
} as const;

/** Doubles with each failure. The jitter keeps a fleet of tablets from returning to a restarted server in step. */
function retryDelayMs(failures: number, random: () => number): number {
  const delay = Math.min(SYNC_TIMING.firstRetryMs * 2 ** (failures - 1), SYNC_TIMING.longestRetryMs);
  return delay * (0.75 + random() / 4);
}

/**
 * Syncs now, soon after each edit, every so often, and whenever `onWake` calls back (the network has returned, or the
 * app has come to the front). Failures are retried with backoff. Returns how to stop.
 */
export function keepInSync(engine: SyncEngine, onWake: (listener: () => void) => () => void): () => void {
  let stopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let dueAt = Infinity;
  let failures = 0;
  let fileFailures = 0;
  let filesDueAt = 0;

  function schedule(delayMs: number): void {
    if (stopped || Date.now() + delayMs >= dueAt) return;
    clearTimeout(timer);
    dueAt = Date.now() + delayMs;
    timer = setTimeout(() => void run(), delayMs);
  }

  async function run(): Promise<void> {
    dueAt = Infinity;
    failures = (await engine.syncRecords()) ? 0 : failures + 1;
    schedule(failures > 0 ? retryDelayMs(failures, Math.random) : SYNC_TIMING.pollMs);
    if (stopped || failures > 0 || Date.now() < filesDueAt) return;

    fileFailures = (await engine.syncFiles()) ? 0 : fileFailures + 1;
    if (fileFailures === 0) return;
    const delayMs = retryDelayMs(fileFailures, Math.random);
    filesDueAt = Date.now() + delayMs;
    schedule(delayMs);
  }

  function wake(): void {
    failures = fileFailures = filesDueAt = 0;
    dueAt = Infinity;
    schedule(0);
  }

  const stops = [
    onWake(wake),
    engine.store.subscribe((_records, origin) => {
      if (origin === 'local' && failures === 0) schedule(SYNC_TIMING.afterEditMs);
    }),
  ];
  wake();

  return () => {
    stopped = true;
    clearTimeout(timer);
    for (const stop of stops) stop();
  };
}
