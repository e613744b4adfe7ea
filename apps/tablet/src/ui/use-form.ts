import { Refusal } from '@airtest/domain';
import { useRef, useState } from 'react';
import { dismissFailureSince, saveFailure, showFailure, toastState } from './toasts';

type TextKey<Values> = { [K in keyof Values]-?: string extends Values[K] ? K : never }[keyof Values];

interface Refused {
  error?: string;
  attention?: number;
}

interface Chosen<Value> extends Refused {
  value: Value;
  onChange(value: Value): void;
}

export interface Form<Values> {
  values: Values;
  dirty: boolean;
  busy: boolean;
  set(change: Partial<Values>): void;
  /** Starts again from these values, or from the first ones. */
  reset(values?: Values): void;
  /** Resolves to whether it was saved. A refusal goes beside its field; any other failure is shown as "Not saved". */
  submit(): Promise<boolean>;
  /** Props for a text, number, date or time field. */
  field(name: TextKey<Values>): Refused & { value: string; onChangeText(text: string): void; onSubmit(): void };
  /** Props for a `Segmented`, `Choice`, `Select` or `Switch`. */
  choice<K extends keyof Values>(name: K): Chosen<Values[K]>;
}

/**
 * A form whose rules live in the action that `save` calls, which throws `Refusal(message, field)`. `save` is also given
 * just the values that were edited, so that it can keep what someone else changed while the form was open.
 */
export function useForm<Values extends object>(
  initial: Values,
  save: (values: Values, edits: Partial<Values>) => unknown,
): Form<Values> {
  const [clean, setClean] = useState(initial);
  const [values, setValues] = useState(initial);
  const [refused, setRefused] = useState<{ field: string; message: string; attempt: number }>();
  const [busy, setBusy] = useState(false);
  const progress = useRef({ running: false, attempts: 0, earlierToast: toastState().toast }).current;

  const edits = Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(clean[name as keyof Values]),
    ),
  ) as Partial<Values>;

  function set(change: Partial<Values>): void {
    setValues((current) => ({ ...current, ...change }));
    setRefused((current) => (current && current.field in change ? undefined : current));
  }

  function reset(next = clean): void {
    setClean(next);
    setValues(next);
    setRefused(undefined);
  }

  async function submit(): Promise<boolean> {
    if (progress.running) return false;
    progress.running = true;
    dismissFailureSince(progress.earlierToast);
    setBusy(true);
    try {
      await save(values, edits);
      setClean(values);
      setRefused(undefined);
      return true;
    } catch (error) {
      const field = error instanceof Refusal && error.field;
      const message = saveFailure(error);
      const beside = field && shown.has(field);
      setRefused(field ? { field, message, attempt: ++progress.attempts } : undefined);
      if (!beside) showFailure(message);
      return false;
    } finally {
      progress.running = false;
      setBusy(false);
    }
  }

  // A refusal that names a field which is not on screen must still be seen.
  const shown = new Set<PropertyKey>();
  function choice<K extends keyof Values>(name: K): Chosen<Values[K]> {
    shown.add(name);
    return {
      value: values[name],
      onChange: (value) => set({ [name]: value } as unknown as Partial<Values>),
      ...(refused?.field === name && { error: refused.message, attention: refused.attempt }),
    };
  }

  const field: Form<Values>['field'] = (name) => {
    const { value, onChange, ...refusal } = choice(name);
    return {
      value: (value as string | undefined) ?? '',
      onChangeText: onChange as (text: string) => void,
      onSubmit: () => void submit(),
      ...refusal,
    };
  };

  return { values, dirty: Object.keys(edits).length > 0, busy, set, reset, submit, field, choice };
}
