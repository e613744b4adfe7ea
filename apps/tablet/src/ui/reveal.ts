import { createContext, useCallback, type ComponentRef, type RefObject } from 'react';
import type { ScrollView, ViewInstance } from 'react-native';

type Reveal = (view: ViewInstance) => void;

const MARGIN_PX = 48;

/** Scrolls the screen or sheet so that this view is in sight. */
export const RevealContext = createContext<Reveal>(() => undefined);

export function useRevealIn(
  scroller: RefObject<ComponentRef<typeof ScrollView> | null>,
  scrolls: boolean | undefined,
): Reveal {
  return useCallback(
    (view) => {
      const page = scrolls && scroller.current?.getInnerViewRef();
      if (page) view.measureLayout(page, (_x, y) => scroller.current?.scrollTo({ y: y - MARGIN_PX }));
    },
    [scroller, scrolls],
  );
}
