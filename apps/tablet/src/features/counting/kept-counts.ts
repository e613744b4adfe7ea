import { tallyOf, unfinishedPresses, type KeptCount, type Tally, type TestContent } from '@airtest/domain';
import type { LocalStore } from '@airtest/sync';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useWorkspace } from '../../data';
import { showFailure } from '../../ui';

export const countKey = (testId: string, slideId: string): string => `count/${testId}/${slideId}`;

/** The counts that were left unfinished on this device, by slide id. */
export async function unfinishedCounts(
  { device }: LocalStore,
  { id, slides }: Pick<TestContent, 'id' | 'slides'>,
): Promise<Map<string, Tally>> {
  const kept = await Promise.all(slides.map((slide) => device.get<KeptCount>(countKey(id, slide.id))));
  return new Map(
    slides.flatMap((slide, index) => {
      const presses = unfinishedPresses(slide, kept[index]);
      return presses ? [[slide.id, tallyOf(presses)] as const] : [];
    }),
  );
}

/** They are read again on coming back from the counter. It is `undefined` until the first reading. */
export function useUnfinishedCounts({ id, slides }: TestContent): Map<string, Tally> | undefined {
  const { store } = useWorkspace();
  const [counts, setCounts] = useState<Map<string, Tally>>();
  useFocusEffect(
    useCallback(() => {
      let current = true;
      unfinishedCounts(store, { id, slides }).then(
        (read) => current && setCounts((held) => (held?.size === 0 && read.size === 0 ? held : read)),
        showFailure,
      );
      return () => void (current = false);
    }, [store, id, slides]),
  );
  return counts;
}
