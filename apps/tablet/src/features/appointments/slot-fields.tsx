import type { TypedSlot } from '@airtest/domain';
import type { ReactElement } from 'react';
import { Columns, DateField, dayTyped, Select, TimeField, type Form } from '../../ui';
import { useTeamOptions } from '../people/use-team';

export function SlotFields({ form }: { form: Pick<Form<TypedSlot>, 'field' | 'choice' | 'values'> }): ReactElement {
  return (
    <>
      <Columns min={150}>
        <DateField label="Date" {...form.field('date')} />
        <TimeField label="Time" now={false} day={dayTyped(form.values.date)} {...form.field('time')} />
      </Columns>
      <Select label="Analyst" options={useTeamOptions(form.values.analystId)} {...form.choice('analystId')} />
    </>
  );
}
