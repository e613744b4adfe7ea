import type { ReactElement } from 'react';

export interface KeyListenerProps {
  /** `key` is a character or a name such as `Enter`. Returns whether the key meant something. */
  onKey(key: string): boolean;
}

/** Hears a keyboard, or a foot pedal that acts as one, for as long as it is rendered. It draws nothing. */
export type KeyListenerComponent = (props: KeyListenerProps) => ReactElement | null;
