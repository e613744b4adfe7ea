import type { Shape } from '@airtest/domain';
import { withText } from '@airtest/domain/plan-editing';
import type { ReactElement } from 'react';
import { FormSheet, TextField, useForm } from '../../ui';

export function TextSheet({
  shape,
  onDone,
  onClose,
}: {
  shape: Shape;
  onDone(shape: Shape): void;
  onClose(): void;
}): ReactElement {
  const label = shape.type === 'text' ? 'Text' : 'Label';
  const form = useForm({ text: shape.text ?? '' }, ({ text }) => {
    onDone(withText(shape, text));
    onClose();
  });
  return (
    <FormSheet title={`${label} on the plan`} width="narrow" form={form} action="Put on plan" onClose={onClose}>
      <TextField label={label} autoFocus autoComplete="off" {...form.field('text')} />
    </FormSheet>
  );
}
