import type { ReactElement } from 'react';
import { Button } from './button';
import { Sheet, type SheetProps } from './sheet';
import type { Form } from './use-form';

interface FormSheetProps extends Omit<SheetProps, 'dirty' | 'footer'> {
  form: Pick<Form<object>, 'dirty' | 'busy' | 'submit'>;
  /** The words on the button that submits it. */
  action: string;
}

/** A sheet that holds one form, with its button at the foot. */
export function FormSheet({ form, action, ...sheet }: FormSheetProps): ReactElement {
  return (
    <Sheet
      {...sheet}
      dirty={form.dirty}
      footer={<Button label={action} variant="primary" busy={form.busy} onPress={form.submit} />}
    />
  );
}
