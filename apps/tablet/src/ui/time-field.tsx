import { DAY_MIN, repeatedTime, typedTime, ZONES, type Day } from '@airtest/domain';
import { useState, type ReactElement } from 'react';
import { Button, IconButton } from './button';
import { Segmented, type Option } from './choice';
import { Column, Inline } from './layout';
import { Sheet } from './sheet';
import { Text } from './text';
import { pick, TextField, type TextFieldProps } from './text-field';

const twoDigits = (count: number): string => String(count).padStart(2, '0');
const steps = (count: number, step: number): Option<string>[] =>
  Array.from({ length: count }, (_, index) => ({ value: twoDigits(index * step), label: twoDigits(index * step) }));
const HOURS = steps(24, 1);
const MINUTES = steps(12, 5);

interface TimeFieldProps extends TextFieldProps {
  /** False where the present moment is an unlikely answer, as in a booking. */
  now?: boolean;
  /** The day that the time is on. In the hour that happens twice, the field then offers BST and GMT. */
  day?: Day;
}

/** Its value is text, which `instantAt` reads. */
export function TimeField({ now = true, day, ...props }: TimeFieldProps): ReactElement {
  const [open, setOpen] = useState(false);
  const repeated = day ? repeatedTime(day, props.value) : undefined;
  return (
    <>
      <TextField
        placeholder="hh:mm"
        inputMode="decimal"
        autoComplete="off"
        selectTextOnFocus
        trailing={
          <>
            {now && <Button label="Now" variant="plain" onPress={() => pick(props, typedTime(new Date()))} />}
            <IconButton icon="clock" label="Open clock" onPress={() => setOpen(true)} />
          </>
        }
        below={
          repeated && (
            <Segmented
              label={`${props.label}: BST or GMT`}
              hideLabel
              hint="The clocks go back that night. BST is before the change, and GMT after it."
              options={ZONES.map((zone) => ({ value: zone as string, label: zone }))}
              value={repeated.zone}
              onChange={(zone) => pick(props, `${repeated.clock} ${zone}`)}
            />
          )
        }
        {...props}
      />
      {open && (
        <Clock
          title={props.label}
          time={props.value}
          onPick={(time) => pick(props, time)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

interface ClockProps {
  title: string;
  time: string;
  onPick(time: string): void;
  onClose(): void;
}

function Clock({ title, time, onPick, onClose }: ClockProps): ReactElement {
  const [minuteOfDay, setMinuteOfDay] = useState(() => {
    const [, hours, minutes] = /^(\d\d):(\d\d)/.exec(time) ?? /^(\d\d):(\d\d)/.exec(typedTime(new Date())) ?? [];
    return (Number(hours) * 60 + Number(minutes)) % DAY_MIN;
  });
  const hour = twoDigits(Math.floor(minuteOfDay / 60));
  const minute = twoDigits(minuteOfDay % 60);
  const nudge = (by: number): void => setMinuteOfDay((minuteOfDay + by + DAY_MIN) % DAY_MIN);
  const done = (): void => {
    onPick(`${hour}:${minute}`);
    onClose();
  };
  return (
    <Sheet
      title={title}
      width="narrow"
      onClose={onClose}
      footer={<Button label="Set time" variant="primary" onPress={done} />}
    >
      <Inline>
        <IconButton icon="minus" label="A minute earlier" variant="secondary" onPress={() => nudge(-1)} />
        <Column grow>
          <Text variant="figure" align="center" aria-live="polite">{`${hour}:${minute}`}</Text>
        </Column>
        <IconButton icon="add" label="A minute later" variant="secondary" onPress={() => nudge(1)} />
      </Inline>
      <Segmented
        label="Hour"
        perRow={6}
        options={HOURS}
        value={hour}
        onChange={(next) => setMinuteOfDay(Number(next) * 60 + Number(minute))}
      />
      <Segmented
        label="Minute"
        perRow={6}
        options={MINUTES}
        value={minute}
        onChange={(next) => setMinuteOfDay(Number(hour) * 60 + Number(next))}
      />
    </Sheet>
  );
}
