import {
  calibrationStatusOn,
  DUE_SOON_DAYS,
  EQUIPMENT_KIND_NAMES,
  inRegisterOrder,
  type CalibrationStatus,
  type EquipmentKind,
} from '@airtest/domain';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useEquipment } from '../../data';
import {
  Button,
  Columns,
  Empty,
  IconButton,
  Loading,
  optionsOf,
  Screen,
  SearchField,
  Segmented,
  Select,
  useLayout,
} from '../../ui';
import { LongList } from '../../ui/long-list';
import { useToday } from '../diary/use-today';
import { CalibrationChip, EquipmentRow } from './equipment-row';
import { EquipmentSheet } from './equipment-sheet';
import { shareRegister } from './share-register';

const VIEWS = {
  inUse: { statuses: ['inDate', 'dueSoon', 'expired'], empty: 'Nothing is in use.' },
  due: { statuses: ['dueSoon', 'expired'], empty: `Nothing falls due in the next ${DUE_SOON_DAYS} days.` },
  retired: { statuses: ['retired'], empty: 'Nothing has been retired.' },
} satisfies Record<string, { statuses: CalibrationStatus[]; empty: string }>;
type View = keyof typeof VIEWS;

const KINDS = [{ value: undefined, label: 'All kinds' }, ...optionsOf(EQUIPMENT_KIND_NAMES)];

export function RegisterScreen(): ReactElement {
  const today = useToday();
  const { phone } = useLayout();
  const equipment = useEquipment();
  const [view, setView] = useState<View>('inUse');
  const [kind, setKind] = useState<EquipmentKind>();
  const [search, setSearch] = useState('');
  const [adding, setAdding] = useState(false);

  const statusOf = useMemo(() => calibrationStatusOn(today), [today]);
  const register = useMemo(() => inRegisterOrder(equipment ?? []), [equipment]);
  const wanted = search.trim().toLowerCase();
  const matches = register.filter(
    (item) =>
      (!kind || item.kind === kind) &&
      (!wanted || `${item.ref} ${item.description ?? ''} ${item.certificate ?? ''}`.toLowerCase().includes(wanted)),
  );
  const within = (name: View): typeof matches =>
    matches.filter((item) => (VIEWS[name].statuses as CalibrationStatus[]).includes(statusOf(item)));
  const due = within('due').sort((a, b) => Date.parse(a.calibratedUntil) - Date.parse(b.calibratedUntil));
  const shown = view === 'due' ? due : within(view);

  const add = (): void => setAdding(true);
  const startImport = (): void => router.push('/office/equipment/import');
  const views = [
    { value: 'inUse', label: 'In use' },
    { value: 'due', label: `${phone ? 'Due' : `Due in ${DUE_SOON_DAYS} days`} (${due.length})` },
    { value: 'retired', label: 'Retired' },
  ] as const;

  const actions = phone ? (
    <>
      <IconButton icon="download" label="Export" onPress={() => shareRegister(shown)} />
      <IconButton icon="upload" label="Import" onPress={startImport} />
      <IconButton icon="add" label="Add equipment" variant="primary" onPress={add} />
    </>
  ) : (
    <>
      <Button icon="download" label="Export" variant="plain" onPress={() => shareRegister(shown)} />
      <Button icon="upload" label="Import" onPress={startImport} />
      <Button icon="add" label="Add equipment" variant="primary" large={false} onPress={add} />
    </>
  );
  const toolbar = (
    <>
      <Segmented<View> label="Show" hideLabel options={views} value={view} onChange={setView} />
      <Columns min={150} gap={12}>
        <SearchField label="Search" value={search} onChangeText={setSearch} />
        <Select label="Kind shown" hideLabel options={KINDS} value={kind} onChange={setKind} />
      </Columns>
    </>
  );

  return (
    <Screen
      title="Equipment"
      back="/office"
      width="wide"
      scroll={false}
      {...(register.length > 0 && { actions, toolbar })}
    >
      {!equipment ? (
        <Loading />
      ) : register.length === 0 ? (
        <Empty
          icon="equipment"
          title="No equipment yet"
          message="Add your pumps, microscopes and graticules, or import the register that you keep in a spreadsheet."
        >
          <Button icon="add" label="Add equipment" variant="primary" onPress={add} />
          <Button icon="upload" label="Import" variant="plain" onPress={startImport} />
        </Empty>
      ) : (
        <LongList
          items={shown}
          keyOf={(item) => item.id}
          renderItem={(item) => (
            <EquipmentRow
              item={item}
              chip={statusOf(item) !== 'inDate' && <CalibrationChip status={statusOf(item)} />}
              onPress={() => router.push(`/office/equipment/${item.id}`)}
            />
          )}
          empty={<Empty icon="search" message={wanted || kind ? 'Nothing here matches.' : VIEWS[view].empty} />}
        />
      )}
      {adding && <EquipmentSheet kind={kind} onClose={() => setAdding(false)} />}
    </Screen>
  );
}
