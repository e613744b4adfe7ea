import { useEffect, useEffectEvent } from 'react';
import { SystemModal } from './system-modal';
import type { ModalComponent } from './types';

declare const CloseWatcher: new () => { onclose: () => void; destroy(): void };

/** Safari has none, and no back button that would need one. */
const WATCHED = 'CloseWatcher' in globalThis;

/**
 * Android's back gesture would leave the screen beneath, and lose what was typed here. A close watcher turns it, and
 * Escape, into a request to close.
 */
export const Modal: ModalComponent = ({ onClose, ...props }) => {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (!WATCHED || props.covered) return;
    let watcher: InstanceType<typeof CloseWatcher>;
    const watch = (): void => {
      watcher = new CloseWatcher();
      // Each answers once, and the modal may stay open to ask about unsaved changes.
      watcher.onclose = () => {
        watch();
        close();
      };
    };
    watch();
    return () => watcher.destroy();
  }, [props.covered]);
  return <SystemModal {...props} onClose={WATCHED ? () => undefined : onClose} />;
};
