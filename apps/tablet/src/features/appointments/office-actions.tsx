import { deleteAppointment, setCancelled } from '@airtest/domain';
import type { Job } from '@airtest/sync';
import { useState, type ReactElement } from 'react';
import { goBack, Group, Row, useMoveOn } from '../../ui';
import { CopySheet } from './copy-sheet';
import { MoveSheet } from './move-sheet';
import { useDiaryChanges } from './use-diary-changes';

export function OfficeActions({ job }: { job: Job }): ReactElement {
  const { appointment } = job;
  const { change } = useDiaryChanges();
  const moveOn = useMoveOn();
  const [sheet, setSheet] = useState<'move' | 'copy'>();
  const close = (): void => setSheet(undefined);
  const finalised = job.tests.some(({ reports }) => reports.length > 0);

  async function remove(): Promise<void> {
    await change(appointment, deleteAppointment(appointment, finalised), 'Appointment deleted.');
    moveOn(() => goBack('/'));
  }

  return (
    <>
      <Group
        title="Office"
        note={finalised ? 'It has a finalised test, so it cannot be cancelled or deleted.' : undefined}
      >
        <Row title="Move or reassign" icon="calendar" color="accent" onPress={() => setSheet('move')} />
        <Row title="Copy to further days" icon="copy" color="accent" onPress={() => setSheet('copy')} />
        {appointment.cancelled ? (
          <Row
            title="Reinstate appointment"
            icon="undo"
            color="accent"
            onPress={() => change(appointment, setCancelled(appointment, false), 'Appointment reinstated.')}
          />
        ) : (
          <Row
            title="Cancel appointment"
            icon="cancelled"
            color="accent"
            disabled={finalised}
            onPress={() => change(appointment, setCancelled(appointment, true), 'Appointment cancelled.')}
          />
        )}
        <Row title="Delete appointment" icon="delete" color="fail" disabled={finalised} onPress={remove} />
      </Group>
      {sheet === 'move' && <MoveSheet appointment={appointment} onClose={close} />}
      {sheet === 'copy' && <CopySheet appointment={appointment} onClose={close} />}
    </>
  );
}
