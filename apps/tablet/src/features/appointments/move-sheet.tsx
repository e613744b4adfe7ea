import { moveAppointment, typedSlot, type Appointment, type TypedSlot, type WithId } from '@airtest/domain';
import type { ReactElement } from 'react';
import { useWorkspace } from '../../data';
import { FormSheet, useForm } from '../../ui';
import { ClashNotice, useClashes } from './clashes';
import { SlotFields } from './slot-fields';
import { useDiaryChanges } from './use-diary-changes';

interface MoveSheetProps {
  appointment: WithId<Appointment>;
  /** Where it was dropped on the board. */
  to?: TypedSlot;
  onClose(): void;
}

export function MoveSheet({ appointment, to, onClose }: MoveSheetProps): ReactElement {
  const { actor } = useWorkspace();
  const { move } = useDiaryChanges();
  const form = useForm(to ?? typedSlot(appointment), async (slot) => {
    await move(appointment, moveAppointment(appointment, slot, actor));
    onClose();
  });
  const clashes = useClashes(form.values, appointment);
  return (
    <FormSheet
      title="Move or reassign"
      subtitle={appointment.siteName}
      form={form}
      action={clashes.length > 0 ? 'Move anyway' : 'Move'}
      onClose={onClose}
    >
      <SlotFields form={form} />
      <ClashNotice clashes={clashes} />
    </FormSheet>
  );
}
