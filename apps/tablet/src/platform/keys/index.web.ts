import { useEffect, useEffectEvent } from 'react';
import type { KeyListenerComponent } from './types';

export const KeyListener: KeyListenerComponent = ({ onKey }) => {
  const heard = useEffectEvent(onKey);
  useEffect(() => {
    // Enter and the space bar belong to the focused button only when Tab put the focus there.
    let tabbed = false;
    const untab = (): void => void (tabbed = false);
    const listen = (event: KeyboardEvent): void => {
      const { key, repeat, ctrlKey, metaKey, altKey } = event;
      if (key === 'Tab') tabbed = true;
      if (ctrlKey || metaKey || altKey || (tabbed && (key === 'Enter' || key === ' '))) return;
      // A pedal that is held down is one press.
      if (repeat ? key === 'Tab' : !heard(key)) return;
      untab();
      event.preventDefault();
      event.stopPropagation();
    };
    addEventListener('keydown', listen, true);
    addEventListener('pointerdown', untab, true);
    return () => {
      removeEventListener('keydown', listen, true);
      removeEventListener('pointerdown', untab, true);
    };
  }, []);
  return null;
};
