import {
  dayOf,
  graticuleSetup,
  keysOf,
  saveSetup,
  SETUP_EQUIPMENT,
  SETUP_FIELDS,
  SETUP_NAMES,
  setupQuantity,
  type Setup,
  type SetupField,
  type Snapshot,
} from '@airtest/domain';
import type { ReactElement } from 'react';
import { useEquipment, useWorkspace } from '../../data';
import { Columns, Group, Row, SavedField } from '../../ui';
import { useHub } from '../hub/hub-context';
import { Spotlight } from '../hub/spotlight';
import { StepScreen } from '../hub/step-screen';
import { EquipmentSelect } from './equipment-select';

type EquipmentField = keyof typeof SETUP_EQUIPMENT;

const OTHER_EQUIPMENT = keysOf(SETUP_EQUIPMENT).filter((field) => field !== 'microscopeId' && field !== 'graticuleId');

export function SetupStep(): ReactElement {
  const { report } = useHub();
  return <StepScreen>{report ? <IssuedSetup {...report.snapshot} /> : <SetupFields />}</StepScreen>;
}

function SetupFields(): ReactElement {
  const { actor } = useWorkspace();
  const { content, wanted, act } = useHub();
  const register = useEquipment() ?? [];
  const { setup } = content;
  const save = (form: Setup): Promise<unknown> =>
    act((latest, correction) => saveSetup(latest, { ...form, ...correction }, actor));

  const typed = (field: SetupField, more: { hint?: string; placeholder?: string } = {}): ReactElement => (
    <Spotlight wanted={wanted?.id === field ? wanted : undefined}>
      <SavedField
        label={SETUP_NAMES[field]}
        quantity={setupQuantity(field)}
        value={setup[field] ?? ''}
        onSave={(text) => save({ [field]: text })}
        {...more}
      />
    </Spotlight>
  );
  const picked = (field: EquipmentField): ReactElement => (
    <Spotlight key={field} wanted={wanted?.id === field ? wanted : undefined}>
      <EquipmentSelect
        optional
        kind={SETUP_EQUIPMENT[field]}
        register={register}
        day={dayOf(content.test.startedAt)}
        value={setup[field]}
        onChange={(id) => {
          const graticule = register.find((item) => item.id === id && item.kind === 'graticule');
          return save(graticule ? graticuleSetup(graticule) : { [field]: id });
        }}
      />
    </Spotlight>
  );
  const others = OTHER_EQUIPMENT.filter(
    (field) => setup[field] || register.some(({ kind, retired }) => kind === SETUP_EQUIPMENT[field] && !retired),
  );

  return (
    <>
      <Group title="Conditions" padded>
        <Columns>
          {typed('tempC')}
          {typed('pressureHpa')}
        </Columns>
        {typed('slideStorage', { placeholder: 'Where the slides are kept' })}
      </Group>
      <Group title="Counting" padded>
        <Columns>
          {picked('microscopeId')}
          {picked('graticuleId')}
        </Columns>
        <Columns>
          {typed('graticuleDiamUm', { hint: 'From the register, or type what you measured.' })}
          {typed('filterDiamMm')}
        </Columns>
      </Group>
      {others.length > 0 && (
        <Group title="Other equipment" padded>
          <Columns min={260}>{others.map(picked)}</Columns>
        </Group>
      )}
    </>
  );
}

function IssuedSetup({ content: { setup }, equipment }: Snapshot): ReactElement {
  const shown = (field: SetupField, value: string): string =>
    equipment.find(({ id }) => id === value)?.ref ?? `${value} ${setupQuantity(field)?.unit ?? ''}`.trim();
  return (
    <Group>
      {SETUP_FIELDS.flatMap((field) => {
        const value = setup[field];
        return value ? <Row key={field} title={SETUP_NAMES[field]} value={shown(field, value)} /> : [];
      })}
    </Group>
  );
}
