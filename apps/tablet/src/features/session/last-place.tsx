import type { LocalStore } from '@airtest/sync';
import { router, useSegments, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useRef } from 'react';
import { OPEN_ROUTES } from './open-routes';

const KEY = 'lastPlace';
const FRAME = '(main)';

let launching = true;

/**
 * A tablet often kills the app while the camera is up, and starts it again at the diary. This goes back to the
 * full-screen work that was open: a test at its step and stage, the counter, or the pump board.
 */
export function LastPlace({ store }: { store: LocalStore }): null {
  const href = useUnstableGlobalHref();
  const [top = FRAME] = useSegments() as string[];
  const latest = useRef(href);

  useEffect(() => {
    latest.current = href;
    const reopen = launching && href === '/';
    launching = false;
    if (OPEN_ROUTES.includes(top)) return;
    const keep = async (): Promise<void> => {
      if (!reopen) return store.device.set(KEY, top === FRAME ? undefined : href);
      const place = await store.device.get<string>(KEY);
      if (place && latest.current === href) router.push(place);
    };
    // A device too full to note its place says so when it matters, at the next save.
    keep().catch(() => undefined);
  }, [href, top, store]);

  return null;
}
