import type { PumpEntry, SlideEntry } from '@airtest/domain';
import { useCallback, useEffect, useState } from 'react';
import { useWorkspace } from '../../data';

export type Editing = { type: 'pump'; entry: PumpEntry } | { type: 'slide'; entry: SlideEntry };

export interface EditorProps<Entry> {
  entry: Entry;
  /** It was typed before the app was closed, and never saved. */
  recovered?: boolean;
  /** Notes what has been typed so far. */
  keep(typed: Editing): void;
  onClose(): void;
}

interface Editor extends Omit<EditorProps<unknown>, 'entry'> {
  editing?: Editing;
  open(editing: Editing): void;
}

/** The pump or slide that is being edited. What is typed is noted on the device, and comes back after a kill. */
export function useEditing(testId: string): Editor {
  const { device } = useWorkspace().store;
  const key = `editing/${testId}`;
  const [state, setState] = useState<{ editing?: Editing; recovered?: boolean }>({});
  // A device too full for the note says so when it matters, at the save.
  const keep = useCallback((typed?: Editing) => device.set(key, typed).catch(() => undefined), [device, key]);

  useEffect(() => {
    void device
      .get<Editing>(key)
      .then((editing) => editing && setState((now) => (now.editing ? now : { editing, recovered: true })));
  }, [device, key]);

  return {
    ...state,
    keep,
    open: (editing) => setState({ editing }),
    onClose() {
      // The note goes first, or a kill just after a save would bring the form back.
      void keep(undefined).then(() => setState({}));
    },
  };
}
