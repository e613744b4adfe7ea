import type { KeyboardEvent } from 'react';
import type { RadioKeys } from './types';

const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** An arrow moves without choosing, because a choice is saved at once, and may fail a stage or close a sheet. */
function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
  const step = STEPS[event.key];
  if (!step || event.altKey || event.ctrlKey || event.metaKey) return;
  event.preventDefault();
  const radios = [...event.currentTarget.querySelectorAll<HTMLElement>('[role=radio]')];
  radios.at((radios.indexOf(event.target as HTMLElement) + step) % radios.length)?.focus();
}

export const radioKeys: RadioKeys = { group: { onKeyDown }, radio: (isStop) => ({ tabIndex: isStop ? 0 : -1 }) };
