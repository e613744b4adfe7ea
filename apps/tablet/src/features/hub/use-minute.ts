import { MINUTE_MS, minuteOf } from '@airtest/domain';
import { useMemo, useSyncExternalStore } from 'react';

/** Short, because timers stop while a tablet sleeps and the first thing seen on waking must be right. */
const LOOK_EVERY_MS = 1000;

function subscribe(listener: () => void): () => void {
  const timer = setInterval(listener, LOOK_EVERY_MS);
  return () => clearInterval(timer);
}

/** The present minute. The screen is drawn again when it changes. */
export function useMinute(): Date {
  const minute = useSyncExternalStore(subscribe, () => minuteOf(new Date()));
  return useMemo(() => new Date(minute * MINUTE_MS), [minute]);
}
