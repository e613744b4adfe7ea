import {
  EQUIPMENT_KIND_NAMES,
  formatDay,
  QUANTITIES,
  recalibrate,
  saveEquipment,
  type Equipment,
  type EquipmentKind,
  type TypedCalibration,
  type WithId,
} from '@airtest/domain';
import type { ReactElement } from 'react';
import { useWorkspace } from '../../data';
import {
  Columns,
  DateField,
  FormSheet,
  NumberField,
  optionsOf,
  Select,
  showToast,
  TextField,
  useForm,
  type Form,
} from '../../ui';

type CalibrationValues = Required<TypedCalibration>;

function CalibrationFields(props: { kind: EquipmentKind; field: Form<CalibrationValues>['field'] }): ReactElement {
  const { kind, field } = props;
  return (
    <>
      <Columns min={200}>
        <DateField label="Calibrated on" {...field('calibratedOn')} />
        <DateField label="Calibrated until" required {...field('calibratedUntil')} />
      </Columns>
      <Columns min={200}>
        <TextField
          label="Certificate number"
          autoCapitalize="characters"
          autoCorrect={false}
          {...field('certificate')}
        />
        {kind === 'graticule' && (
          <NumberField label="Graticule diameter" quantity={QUANTITIES.graticuleDiamUm} {...field('value')} />
        )}
      </Columns>
    </>
  );
}

interface EquipmentSheetProps {
  /** The item to correct. Without one, the sheet adds an item. */
  item?: WithId<Equipment>;
  kind?: EquipmentKind;
  onClose(): void;
}

export function EquipmentSheet({ item, kind = 'pump', onClose }: EquipmentSheetProps): ReactElement {
  const { store, actor } = useWorkspace();
  const initial = {
    kind: item?.kind ?? kind,
    ref: item?.ref ?? '',
    description: item?.description ?? '',
    calibratedOn: item?.calibratedOn ? formatDay(item.calibratedOn) : '',
    calibratedUntil: item ? formatDay(item.calibratedUntil) : '',
    certificate: item?.certificate ?? '',
    value: item?.value ?? '',
  };
  const form = useForm(initial, async (values) => {
    const typed = { ...values, value: values.kind === 'graticule' ? values.value : initial.value };
    const write = saveEquipment(await store.list('equipment'), typed, actor, item);
    await store.write([write]);
    onClose();
    showToast(`${EQUIPMENT_KIND_NAMES[write.data.kind]} ${write.data.ref} ${item ? 'saved' : 'added'}.`);
  });
  return (
    <FormSheet
      title={item ? `Edit ${item.ref}` : 'Add equipment'}
      subtitle={item && 'For corrections. When it has been calibrated again, record a new calibration.'}
      form={form}
      action="Save"
      onClose={onClose}
    >
      <Columns min={200}>
        {!item && <Select label="Kind" options={optionsOf(EQUIPMENT_KIND_NAMES)} {...form.choice('kind')} />}
        <TextField
          label="Reference"
          required
          placeholder="As on its label"
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.field('ref')}
        />
      </Columns>
      <TextField label="Description" placeholder="Make, model or serial number" {...form.field('description')} />
      <CalibrationFields kind={form.values.kind} field={form.field} />
    </FormSheet>
  );
}

export function CalibrationSheet({ item, onClose }: { item: WithId<Equipment>; onClose(): void }): ReactElement {
  const { store, actor } = useWorkspace();
  const initial = {
    calibratedOn: formatDay(actor.now()),
    calibratedUntil: '',
    certificate: '',
    value: item.value ?? '',
  };
  const form = useForm(initial, async (values) => {
    await store.write([recalibrate(item, values, actor)]);
    onClose();
    const { id, ...data } = item;
    showToast('Calibration recorded.', { undo: () => store.write([{ type: 'equipment', id, data }]) });
  });
  return (
    <FormSheet
      title="Record calibration"
      subtitle={`${EQUIPMENT_KIND_NAMES[item.kind]} ${item.ref}`}
      form={form}
      action="Save"
      onClose={onClose}
    >
      <CalibrationFields kind={item.kind} field={form.field} />
    </FormSheet>
  );
}
