import type { Day } from '@airtest/domain';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { DateField } from './date-field';
import { Icon } from './icon';
import { Inline } from './layout';
import { Text } from './text';
import { MINUS, NumberField, TextField, type NumberFieldProps } from './text-field';
import { TimeField } from './time-field';
import { saveFailure, showFailure } from './toasts';

const PAUSE_MS = 900;
const FIELDS = { text: TextField, number: NumberField, date: DateField, time: TimeField };

interface SavedFieldProps extends Omit<
  NumberFieldProps,
  'onChangeText' | 'onSubmit' | 'onPick' | 'onFocus' | 'onBlur' | 'status'
> {
  kind?: keyof typeof FIELDS;
  /** Of a time. */
  day?: Day;
  /** Resolves once the text is stored. It throws a `Refusal` for text that is not acceptable. */
  onSave(text: string): Promise<unknown>;
}

/**
 * Saves on a pause, on Enter, on leaving the field and on leaving the screen. What was typed stays until it is stored,
 * whatever `value` does meanwhile. Give it a `key` if one place on screen can show different records.
 */
export function SavedField({ kind, value, onSave, error, ...props }: SavedFieldProps): ReactElement {
  const [text, setText] = useState(value);
  const [followed, setFollowed] = useState(value);
  const [focused, setFocused] = useState(false);
  const [state, setState] = useState<'clean' | 'unsaved' | 'saved'>('clean');
  const [failure, setFailure] = useState<string>();
  const draft = useRef({
    onSave,
    label: props.label,
    edits: 0,
    mounted: true,
    unsent: undefined as string | undefined,
    timer: undefined as ReturnType<typeof setTimeout> | undefined,
    queue: Promise.resolve(),
  }).current;

  if (value !== followed && !focused && state !== 'unsaved') {
    setFollowed(value);
    setText(value);
  }

  const [commit] = useState(() => (): void => {
    clearTimeout(draft.timer);
    const { unsent, edits } = draft;
    if (unsent === undefined) return;
    draft.unsent = undefined;
    draft.queue = draft.queue.then(async () => {
      try {
        await draft.onSave(unsent);
        if (edits !== draft.edits) return;
        setFailure(undefined);
        setState('saved');
      } catch (cause) {
        if (edits !== draft.edits) return;
        draft.unsent = unsent;
        if (draft.mounted) setFailure(saveFailure(cause));
        else showFailure(`${draft.label}: "${unsent}" was not kept. ${saveFailure(cause)}`);
      }
    });
  });

  useEffect(() => {
    draft.onSave = onSave;
  });
  useEffect(() => {
    draft.mounted = true;
    return () => {
      draft.mounted = false;
      commit();
    };
  }, [draft, commit]);

  // A device may stop the app's timers, and then the app, once it is out of sight.
  const unsaved = state === 'unsaved';
  useEffect(() => {
    if (!unsaved) return;
    const watch = AppState.addEventListener('change', commit);
    return () => watch.remove();
  }, [unsaved, commit]);

  function change(typed: string): void {
    setText(typed);
    setState('unsaved');
    setFailure(undefined);
    draft.edits += 1;
    draft.unsent = typed;
    clearTimeout(draft.timer);
    if (typed !== MINUS) draft.timer = setTimeout(commit, PAUSE_MS);
  }

  const Field = FIELDS[kind ?? (props.quantity ? 'number' : 'text')];
  return (
    <Field
      {...props}
      value={text}
      error={failure ?? error}
      status={state === 'saved' && <SavedMark />}
      onChangeText={change}
      onSubmit={commit}
      onPick={commit}
      onFocus={() => setFocused(true)}
      onBlur={() => {
        setFocused(false);
        commit();
      }}
    />
  );
}

function SavedMark(): ReactElement {
  return (
    <Inline gap={4} role="status">
      <Icon name="check" color="muted" size={16} />
      <Text variant="caption" color="muted">
        Saved
      </Text>
    </Inline>
  );
}
