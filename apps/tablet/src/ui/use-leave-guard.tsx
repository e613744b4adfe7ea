import { usePreventRemove } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { LeaveSheet } from './sheet';

interface LeaveGuard {
  /** Render this anywhere on the screen. */
  question: ReactNode;
  /** Call it before leaving after a save. */
  release(): void;
}

/** Asks before a screen with unsaved changes is left, by any route. */
export function useLeaveGuard(dirty: boolean): LeaveGuard {
  const [blocked, setBlocked] = useState<{ repeat(): void }>();
  const [released, setReleased] = useState(false);
  const disablePrevention = usePreventRemove(dirty && !released, setBlocked);
  const stay = (): void => setBlocked(undefined);

  function release(): void {
    setReleased(true);
    disablePrevention();
  }

  function discard(): void {
    setReleased(true);
    stay();
    blocked?.repeat();
  }

  return {
    release,
    question: blocked && <LeaveSheet onKeep={stay} onDiscard={discard} />,
  };
}
