import { appointmentWrite, formatDayAndTime, type Appointment, type WithId, type Write } from '@airtest/domain';
import { useWorkspace } from '../../data';
import { showToast } from '../../ui';
import { useNames } from '../people/use-team';

interface DiaryChanges {
  /** Saves a change to an appointment, says so, and offers to put it back as it was. */
  change(before: WithId<Appointment>, write: Write<'appointment'>, message: string): Promise<void>;
  move(before: WithId<Appointment>, write: Write<'appointment'>): Promise<void>;
}

export function useDiaryChanges(): DiaryChanges {
  const { store } = useWorkspace();
  const nameOf = useNames();
  const change: DiaryChanges['change'] = async (before, write, message) => {
    await store.write([write]);
    showToast(message, { undo: () => store.write([appointmentWrite(before)]) });
  };
  const move: DiaryChanges['move'] = (before, write) => {
    const { analystId, startsAt } = write.data;
    return change(before, write, `Moved to ${nameOf(analystId)}, ${formatDayAndTime(startsAt)}.`);
  };
  return { change, move };
}
