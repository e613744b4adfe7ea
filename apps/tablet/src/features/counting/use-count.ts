import { resumedPresses, type KeptCount, type Presses, type Slide, type WithId } from '@airtest/domain';
import { useEffect, useRef, useState } from 'react';
import { useWorkspace } from '../../data';
import { playCue } from '../../platform/cues';
import { saveFailure } from '../../ui';
import { countKey } from './kept-counts';

export interface Count {
  presses: Presses;
  /** Set while the latest presses are not on the device. */
  failure?: string;
  /** The presses of this very moment, which a fast hand can make newer than the screen. */
  latest(): Presses;
  set(presses: Presses): void;
  forget(): Promise<void>;
}

/** A count in progress. Each press is stored on the device, so that a kill loses nothing. */
export function useCount(testId: string, slide: WithId<Slide>): Count | undefined {
  const { device } = useWorkspace().store;
  const [opened] = useState(slide);
  const key = countKey(testId, opened.id);
  const [presses, setPresses] = useState<Presses>();
  const [failure, setFailure] = useState<string>();
  const latest = useRef('');

  useEffect(() => {
    void device.get<KeptCount>(key).then((kept) => {
      latest.current = resumedPresses(opened, kept);
      setPresses(latest.current);
    });
  }, [device, key, opened]);

  if (presses === undefined) return undefined;
  return {
    presses,
    failure,
    latest: () => latest.current,
    set(next) {
      latest.current = next;
      // Shown only once the device has answered, so that whatever is on screen either survives a kill or says so.
      device.set(key, { presses: next, after: opened.countedAt } satisfies KeptCount).then(
        () => {
          setPresses(next);
          setFailure(undefined);
        },
        (cause: unknown) => {
          playCue('refused');
          setPresses(next);
          setFailure(saveFailure(cause));
        },
      );
    },
    forget: () => device.set(key, undefined),
  };
}
