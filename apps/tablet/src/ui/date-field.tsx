import { dayOf, formatDay, parseDay, type Day } from '@airtest/domain';
import { useState, type ReactElement } from 'react';
import { Button, IconButton } from './button';
import { Calendar } from './calendar';
import { Sheet } from './sheet';
import { pick, TextField, type TextFieldProps } from './text-field';

/** The day that half-typed text stands for, if it stands for one yet. */
export function dayTyped(text: string): Day | undefined {
  try {
    return parseDay(text);
  } catch {
    return undefined;
  }
}

/** Its value is text, which `parseDay` reads. */
export function DateField(props: TextFieldProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <TextField
        placeholder="dd/mm/yyyy"
        autoComplete="off"
        autoCorrect={false}
        selectTextOnFocus
        trailing={<IconButton icon="calendar" label="Open calendar" onPress={() => setOpen(true)} />}
        {...props}
      />
      {open && (
        <DaySheet
          title={props.label}
          day={dayTyped(props.value)}
          onPick={(day) => pick(props, formatDay(day))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

interface DaySheetProps {
  title: string;
  day?: Day;
  onPick(day: Day): void;
  onClose(): void;
}

export function DaySheet({ title, day, onPick, onClose }: DaySheetProps): ReactElement {
  const choose = (picked: Day): void => {
    onPick(picked);
    onClose();
  };
  return (
    <Sheet
      title={title}
      width="narrow"
      onClose={onClose}
      footer={<Button label="Today" onPress={() => choose(dayOf(new Date()))} />}
    >
      <Calendar selected={day ? [day] : []} onPick={choose} />
    </Sheet>
  );
}
