import { usePreventRemove } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { LeaveSheet } from './sheet';
import { useMoveOn } from './use-move-on';

interface LeaveGuard {
  /** Render this anywhere on the screen. */
  question: ReactNode;
  /** Leaves after a save, with no question. */
  leave(navigate: () => void): void;
}

/** Asks before a screen with unsaved changes is left, by any route. */
export function useLeaveGuard(dirty: boolean): LeaveGuard {
  const [blocked, setBlocked] = useState<{ repeat(): void }>();
  const [released, setReleased] = useState(false);
  const disablePrevention = usePreventRemove(dirty && !released, setBlocked);
  const moveOn = useMoveOn();
  const stay = (): void => setBlocked(undefined);

  function leave(navigate: () => void): void {
    setReleased(true);
    disablePrevention();
    moveOn(navigate);
  }

  function discard(): void {
    setReleased(true);
    stay();
    blocked?.repeat();
  }

  return {
    leave,
    question: blocked && <LeaveSheet onKeep={stay} onDiscard={discard} />,
  };
}
