import { dayOf, type Appointment, type Day } from '@airtest/domain';
import { useEffect, useRef, type RefCallback } from 'react';
import type { ViewInstance } from 'react-native';
import { ARROWS } from '../drawing/arrows';
import type { Place } from './use-moving';

export interface Aiming {
  /** Props for the button of a place that a job can be moved to. */
  target(place: Place): { ref: RefCallback<ViewInstance>; onFocus(): void };
  /** Focuses the next place in an arrow key's direction. Returns whether the key was an arrow. */
  step(key: string): boolean;
}

const keyOf = ({ day, analystId }: Partial<Place>): string => `${day} ${analystId}`;

/** The arrow keys, while a job is lifted. Tab alone would go through every job and place of the week. */
export function useAiming(lifted: Appointment | undefined, days: Day[], analystIds: string[]): Aiming {
  const buttons = useRef(new Map<string, ViewInstance | null>());
  const aim = useRef<Place>(undefined);
  useEffect(() => {
    aim.current = lifted && { day: dayOf(lifted.startsAt), analystId: lifted.analystId };
  }, [lifted]);

  return {
    target: (place) => ({
      ref: (button) => void buttons.current.set(keyOf(place), button),
      onFocus: () => void (aim.current = place),
    }),
    step(key) {
      const [arrow, from] = [ARROWS[key], aim.current];
      if (!lifted || !arrow || !from) return false;
      const day = days[Math.max(0, days.indexOf(from.day)) + arrow.y];
      const analystId = analystIds[Math.max(0, analystIds.indexOf(from.analystId)) + arrow.x];
      buttons.current.get(keyOf({ day, analystId }))?.focus();
      return true;
    },
  };
}
