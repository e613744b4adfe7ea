import { useRef, useState } from 'react';
import { showFailure } from './toasts';

interface Action<Args extends unknown[]> {
  run(...args: Args): void;
  busy: boolean;
}

/** Runs a handler, ignoring further calls until its promise settles, and shows the user any failure. */
export function useAction<Args extends unknown[]>(handler?: (...args: Args) => unknown): Action<Args> {
  const running = useRef(false);
  const withdrawFailure = useRef<() => void>(undefined);
  const [busy, setBusy] = useState(false);

  function run(...args: Args): void {
    if (running.current) return;
    withdrawFailure.current?.();
    const fail = (error: unknown): void => void (withdrawFailure.current = showFailure(error));
    try {
      const result = handler?.(...args);
      if (!(result instanceof Promise)) return;
      running.current = true;
      setBusy(true);
      void result.catch(fail).finally(() => {
        running.current = false;
        setBusy(false);
      });
    } catch (error) {
      fail(error);
    }
  }

  return { run, busy };
}
