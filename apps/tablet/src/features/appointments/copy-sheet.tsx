import {
  clashesWith,
  copyAppointment,
  counted,
  dayOf,
  formatTime,
  type Appointment,
  type Day,
  type WithId,
  type Write,
} from '@airtest/domain';
import { useState, type ReactElement } from 'react';
import { useWorkspace } from '../../data';
import { Button, Calendar, Sheet, showToast } from '../../ui';
import { ClashNotice, useAppointmentsRound } from './clashes';

export function CopySheet({
  appointment,
  onClose,
}: {
  appointment: WithId<Appointment>;
  onClose(): void;
}): ReactElement {
  const { store, actor } = useWorkspace();
  const [copies, setCopies] = useState<Write<'appointment'>[]>([]);
  const days = copies.map(({ data }) => dayOf(data.startsAt));
  const near = useAppointmentsRound([dayOf(appointment.startsAt), ...days]);

  function toggle(day: Day): void {
    const others = copies.filter((_, index) => days[index] !== day);
    setCopies(days.includes(day) ? others : [...others, copyAppointment(appointment, day, actor)]);
  }

  async function save(): Promise<void> {
    await store.write(copies);
    showToast(`Copied to ${counted(copies.length, 'day')}.`, {
      undo: () => store.write(copies.map((copy) => ({ ...copy, deleted: true }))),
    });
    onClose();
  }

  return (
    <Sheet
      title="Copy to further days"
      subtitle={`${appointment.siteName}, at ${formatTime(appointment.startsAt)} on each day chosen`}
      width="narrow"
      dirty={copies.length > 0}
      onClose={onClose}
      footer={
        <>
          <ClashNotice clashes={copies.flatMap(({ data }) => clashesWith(data, near))} />
          <Button
            label={copies.length > 0 ? `Copy to ${counted(copies.length, 'day')}` : 'Choose the days'}
            variant="primary"
            disabled={copies.length === 0}
            onPress={save}
          />
        </>
      }
    >
      <Calendar selected={days} around={dayOf(appointment.startsAt)} onPick={toggle} />
    </Sheet>
  );
}
