import { PAD, toFlat, type Ink, type Point } from '@airtest/domain';
import { useState } from 'react';
import type { ViewProps } from 'react-native';
import { ARROWS } from '../drawing/arrows';

const STEP = 20;
const START = { x: 80, y: 160 };

const within = (value: number, most: number): number => Math.min(most, Math.max(0, value));

/** Lets someone with no pointer make their mark: an arrow key draws, and with Shift it moves the pen without drawing. */
export function useKeyPen(ink: Ink, onChange: (ink: Ink) => void): { pen?: Point; keys: ViewProps } {
  const [at, setAt] = useState(START);
  const [held, setHeld] = useState(false);

  const onKeyDown: ViewProps['onKeyDown'] = (event) => {
    const { key, shiftKey } = event.nativeEvent;
    const arrow = ARROWS[key];
    if (!arrow) return;
    event.preventDefault();
    const next = { x: within(at.x + arrow.x * STEP, PAD.w), y: within(at.y + arrow.y * STEP, PAD.h) };
    setHeld(true);
    setAt(next);
    if (shiftKey) return;
    const last = ink.at(-1);
    const carriesOn = last?.at(-2) === at.x && last.at(-1) === at.y;
    onChange(carriesOn ? [...ink.slice(0, -1), [...last, ...toFlat([next])]] : [...ink, toFlat([at, next])]);
  };

  return {
    pen: held ? at : undefined,
    keys: {
      tabIndex: 0,
      onKeyDown,
      // Tab comes up on whatever it has reached, and a click on the pad shows no pen.
      onKeyUp: () => setHeld(true),
      onBlur: () => setHeld(false),
    },
  };
}
