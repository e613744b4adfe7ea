import { FIGURES, type Preview, type PumpEntry } from '@airtest/domain';
import type { ReactElement } from 'react';
import { TextField, type Form } from '../../ui';

/** Appears when the flows differ by more than the method allows. */
export function DriftComment({ form, preview }: { form: Form<PumpEntry>; preview: Preview }): ReactElement | null {
  const field = form.field('driftComment');
  if (!preview.driftPercent && !field.value && !field.error) return null;
  const warning =
    preview.driftPercent &&
    `Flow drift of ${preview.driftPercent}% is over ${Number(FIGURES.driftFraction) * 100}%. Say what happened: it prints as a deviation.`;
  return <TextField label="Drift comment" required={!!warning} warning={warning} {...field} />;
}
