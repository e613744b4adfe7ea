import {
  calibrationsOf,
  calibrationStatusOn,
  dayOf,
  EQUIPMENT_KIND_NAMES,
  formatDay,
  joined,
  setRetired,
  type Equipment,
  type WithId,
} from '@airtest/domain';
import { useState, type ReactElement } from 'react';
import { useRecord, useWorkspace } from '../../data';
import { Button, Column, Columns, Empty, Figure, Group, Inline, Loading, Row, Screen, showToast } from '../../ui';
import { CalibrationChip, diameterText } from './equipment-row';
import { CalibrationSheet, EquipmentSheet } from './equipment-sheet';
import { TestsUsing } from './tests-using';

const REGISTER = '/office/equipment';

export function ItemScreen({ id }: { id: string }): ReactElement {
  const item = useRecord('equipment', id);
  if (item) return <Item item={item} />;
  return (
    <Screen title="Equipment" back={REGISTER}>
      {item === null ? <Empty icon="equipment" message="This item is not in the register." /> : <Loading />}
    </Screen>
  );
}

function Item({ item }: { item: WithId<Equipment> }): ReactElement {
  const { store, actor } = useWorkspace();
  const [sheet, setSheet] = useState<'edit' | 'calibration'>();
  const close = (): void => setSheet(undefined);

  async function retire(): Promise<void> {
    await store.write([setRetired(item, true)]);
    showToast(`${item.ref} is retired, and no longer offered on site.`, {
      undo: () => store.write([setRetired(item, false)]),
    });
  }

  return (
    <Screen
      title={item.ref}
      subtitle={joined([EQUIPMENT_KIND_NAMES[item.kind], diameterText(item.kind, item.value), item.description])}
      back={REGISTER}
      actions={<Button icon="edit" label="Edit" onPress={() => setSheet('edit')} />}
    >
      <Group padded>
        <Inline wrap>
          <Column style={{ flexGrow: 1 }}>
            <Figure label="Calibrated until" value={formatDay(item.calibratedUntil)} />
          </Column>
          <CalibrationChip status={calibrationStatusOn(dayOf(actor.now()))(item)} />
        </Inline>
        <Columns min={200} gap={8}>
          <Button label="Record calibration" variant="primary" onPress={() => setSheet('calibration')} />
          {item.retired ? (
            <Button label="Put back in use" large onPress={() => store.write([setRetired(item, false)])} />
          ) : (
            <Button label="Retire" large onPress={retire} />
          )}
        </Columns>
      </Group>
      <Group title="Calibration history">
        {calibrationsOf(item)
          .map(({ calibratedOn, calibratedUntil, recordedOn, certificate, value }, index) => (
            <Row
              key={index}
              title={`${calibratedOn ? `${formatDay(calibratedOn)} to` : 'Until'} ${formatDay(calibratedUntil)}`}
              subtitle={joined([
                certificate && `Certificate ${certificate}`,
                recordedOn && `Entered ${formatDay(recordedOn)}`,
              ])}
              value={diameterText(item.kind, value)}
            />
          ))
          .reverse()}
      </Group>
      <Group title="Tests that used it">
        <TestsUsing equipmentId={item.id} />
      </Group>
      {sheet === 'edit' && <EquipmentSheet item={item} onClose={close} />}
      {sheet === 'calibration' && <CalibrationSheet item={item} onClose={close} />}
    </Screen>
  );
}
