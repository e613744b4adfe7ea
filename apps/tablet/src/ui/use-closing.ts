import { useState } from 'react';
import { dismissFailureSince, toastState } from './toasts';

interface Closing {
  /** The user is being asked whether to discard what they typed. */
  asking: boolean;
  /** Closes, or asks first. While it is asking, it withdraws the question. */
  close(): void;
  keep(): void;
  discard(): void;
}

/** How the user leaves a modal task without finishing it. Any failure that it showed goes with it. */
export function useClosing(dirty: boolean | undefined, onClose: () => void): Closing {
  const [asking, setAsking] = useState(false);
  const [earlier] = useState(() => toastState().toast);
  function discard(): void {
    dismissFailureSince(earlier);
    onClose();
  }
  return { asking, close: () => (dirty ? setAsking(!asking) : discard()), keep: () => setAsking(false), discard };
}
