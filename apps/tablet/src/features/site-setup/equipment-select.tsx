import {
  calibrationOn,
  EQUIPMENT_KIND_NAMES,
  formatDay,
  joined,
  type Day,
  type Equipment,
  type EquipmentKind,
  type WithId,
} from '@airtest/domain';
import type { ReactElement } from 'react';
import { Select, type Option } from '../../ui';

interface EquipmentSelectProps {
  kind: EquipmentKind;
  register: WithId<Equipment>[];
  /** The day of use, on which its calibration must hold. */
  day: Day;
  value: string | undefined;
  onChange(id: string): unknown;
  error?: string;
  attention?: number;
  /** Offers "None". */
  optional?: boolean;
  /** Where each item is in use already, by its id. */
  inUse?: Map<string, string>;
}

const byRef = new Intl.Collator('en-GB', { numeric: true });

/** An item of the register, with a warning when its calibration had ended. */
export function EquipmentSelect({
  kind,
  register,
  day,
  optional,
  inUse,
  ...choice
}: EquipmentSelectProps): ReactElement {
  const name = EQUIPMENT_KIND_NAMES[kind];
  const options = register
    .filter((item) => item.kind === kind && (!item.retired || item.id === choice.value))
    .sort((a, b) => byRef.compare(a.ref, b.ref))
    .map((item): Option<string> & { warning?: string } => {
      const { calibratedUntil, value } = calibrationOn(item, day);
      const until = formatDay(calibratedUntil);
      const expired = calibratedUntil < day && `Calibration expired on ${until}.`;
      const elsewhere = inUse?.has(item.id) && `In use: ${inUse.get(item.id)}.`;
      const warning = joined([expired, elsewhere], ' ');
      return {
        value: item.id,
        label: item.ref,
        detail: joined([value && `${value} µm`, item.description, warning || `Calibrated until ${until}`]),
        ...(warning && { warning, icon: 'warning', tone: 'warn' }),
      };
    });
  return (
    <Select
      {...choice}
      label={name}
      options={optional && choice.value ? [...options, { value: '', label: 'None' }] : options}
      warning={options.find(({ value }) => value === choice.value)?.warning}
      empty={`No ${name.toLowerCase()} is in the register. Ask the office to add one, then sync.`}
    />
  );
}
