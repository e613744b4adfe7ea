import type { Shape } from '@airtest/domain';
import { withText } from '@airtest/domain/plan-editing';
import type { ReactElement } from 'react';
import { Button, Sheet, TextField, useForm } from '../../ui';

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
    <Sheet
      title={`${label} on the plan`}
      width="narrow"
      dirty={form.dirty}
      onClose={onClose}
      footer={<Button label="Put on plan" variant="primary" onPress={form.submit} />}
    >
      <TextField label={label} autoFocus autoComplete="off" {...form.field('text')} />
    </Sheet>
  );
}
