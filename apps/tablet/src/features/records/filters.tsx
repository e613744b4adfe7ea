import { formatDay, OUTCOME_NAMES, TEST_TYPE_NAMES } from '@airtest/domain';
import type { CertificateFilter } from '@airtest/sync/api';
import { useState, type ReactElement } from 'react';
import { Button, Chip, DaySheet, Inline, OptionSheet, optionsOf, type Option } from '../../ui';
import { useTeam } from '../people/use-team';

type Field = Exclude<keyof CertificateFilter, 'text'>;

const LABELS: Record<Field, string> = {
  testType: 'Test type',
  outcome: 'Outcome',
  analystId: 'Analyst',
  from: 'From',
  to: 'To',
};
const FIELDS = Object.keys(LABELS) as Field[];

interface FiltersProps {
  filter: CertificateFilter;
  onChange(filter: CertificateFilter): void;
}

/** One chip for each way to narrow the search. A chip that is in use shows its value. */
export function Filters({ filter, onChange }: FiltersProps): ReactElement {
  const [open, setOpen] = useState<Field>();
  const options: Partial<Record<Field, Option<string>[]>> = {
    testType: optionsOf(TEST_TYPE_NAMES),
    outcome: optionsOf(OUTCOME_NAMES),
    analystId: useTeam().map(({ id, name }) => ({ value: id, label: name })),
  };

  function labelOf(field: Field): string {
    const value = filter[field];
    if (!value) return LABELS[field];
    return options[field]?.find((option) => option.value === value)?.label ?? `${LABELS[field]} ${formatDay(value)}`;
  }

  const sheet = (field: Field): ReactElement => {
    const set = (value: string | undefined): void => onChange({ ...filter, [field]: value });
    const close = (): void => setOpen(undefined);
    const choices = options[field];
    return choices ? (
      <OptionSheet<string | undefined>
        label={LABELS[field]}
        options={[{ value: undefined, label: 'Any' }, ...choices]}
        value={filter[field]}
        onChange={set}
        onClose={close}
      />
    ) : (
      <DaySheet
        title={field === 'from' ? 'Issued from' : 'Issued up to'}
        day={filter[field]}
        onPick={set}
        onClose={close}
      />
    );
  };

  return (
    <Inline wrap>
      {FIELDS.map((field) => (
        <Chip
          key={field}
          label={labelOf(field)}
          icon={options[field] ? 'down' : 'calendar'}
          selected={!!filter[field]}
          onPress={() => setOpen(field)}
        />
      ))}
      {FIELDS.some((field) => filter[field]) && (
        <Button label="Clear filters" variant="plain" onPress={() => onChange({ text: filter.text })} />
      )}
      {open && sheet(open)}
    </Inline>
  );
}
