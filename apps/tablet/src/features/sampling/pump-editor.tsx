import {
  dayOf,
  entryDays,
  formatTime,
  isAhead,
  previewPump,
  QUANTITIES,
  removePump,
  restored,
  runProgress,
  savePumpEntry,
  type PumpEntry,
} from '@airtest/domain';
import { useEffect, type ReactElement } from 'react';
import { useEquipment, useWorkspace } from '../../data';
import {
  Button,
  Columns,
  DateField,
  Group,
  IconButton,
  Notice,
  NumberField,
  Select,
  showToast,
  TextField,
  TimeField,
  useForm,
} from '../../ui';
import { useHub } from '../hub/hub-context';
import { useAct } from '../hub/use-act';
import { useMinute } from '../hub/use-minute';
import { EquipmentSelect } from '../site-setup/equipment-select';
import { useVisit } from '../visit/use-visit';
import { DriftComment } from './drift-comment';
import { LiveForm } from './live-form';
import { runningPumps } from './running-pumps';
import type { EditorProps } from './use-editing';

const AHEAD = 'That time has not come yet. Check the date.';

export function PumpEditor({ entry, recovered, keep, onClose }: EditorProps<PumpEntry>): ReactElement {
  const { actor } = useWorkspace();
  const { content, appointment, save } = useHub();
  const { act, correctionSheet } = useAct(content.id);
  const register = useEquipment() ?? [];
  const visit = useVisit(appointment.id);
  const now = useMinute();
  const form = useForm(entry, async (typed) => {
    await act((latest, correction) => savePumpEntry(latest, { ...typed, ...correction }, register, actor));
    onClose();
  });
  const { values, dirty } = form;
  useEffect(() => {
    if (dirty) keep({ type: 'pump', entry: values });
  }, [dirty, values, keep]);

  const saved = content.pumps.find(({ id }) => id === entry.id);
  const personal = content.test.testType === 'personal';
  const preview = previewPump(content, values, now);
  const { pump } = preview;
  const days = entryDays(values, now);
  const progress = pump && runProgress(content, pump, now);
  const others = (visit ? runningPumps(visit) : []).filter((running) => running.pump.id !== entry.id);
  const enough = !pump?.endAt && progress?.need;

  // Enter in one of these would start the pump when the analyst only meant to go on to the next field.
  const early: typeof form.field = (name) => ({ ...form.field(name), onSubmit: () => undefined });

  async function remove(id: string): Promise<void> {
    const writes = await act((latest) => removePump(latest, id));
    onClose();
    showToast('Pump deleted.', { undo: () => save(restored(writes)) });
  }

  return (
    <LiveForm
      title={saved ? `Pump ${saved.equipmentRef}` : 'Add pump'}
      {...{ content, preview, onClose }}
      dirty={dirty || !!recovered}
      actions={saved && <IconButton icon="delete" label="Delete pump" color="fail" onPress={() => remove(saved.id)} />}
      footer={
        <Button
          label={values.startAt || values.endAt ? 'Save pump' : 'Start now'}
          icon={values.startAt || values.endAt ? undefined : 'start'}
          variant="primary"
          busy={form.busy}
          onPress={form.submit}
        />
      }
    >
      <Group padded>
        <Columns>
          <EquipmentSelect
            kind="pump"
            register={register}
            day={dayOf(pump?.endAt ?? pump?.startAt ?? now)}
            inUse={
              values.endAt ? undefined : new Map(others.map((other) => [other.pump.equipmentId, other.pump.location]))
            }
            {...form.choice('equipmentId')}
          />
          <TextField label="Location" {...early('location')} />
        </Columns>
        {personal && (
          <Columns>
            <Select
              label="Wearer"
              options={content.wearers.map(({ id, name }) => ({ value: id, label: name }))}
              {...form.choice('wearerId')}
            />
            <TextField label="Task" {...early('task')} />
          </Columns>
        )}
      </Group>
      <Group padded>
        <Columns min={200}>
          <NumberField
            label="Start flow"
            quantity={QUANTITIES.flowLpm}
            hint={enough ? `${enough.litres} l at ${formatTime(enough.at)}` : undefined}
            {...early('flowStartLpm')}
          />
          <TimeField
            label="Start time"
            day={days.start}
            hint={values.startAt ? undefined : 'Leave empty to start now.'}
            warning={isAhead(pump?.startAt, now) ? AHEAD : undefined}
            {...early('startAt')}
          />
          <DateField label="Start date" placeholder="Today" {...early('startDay')} />
        </Columns>
      </Group>
      <Group padded>
        <Columns min={200}>
          <NumberField label="End flow" quantity={QUANTITIES.flowLpm} {...form.field('flowEndLpm')} />
          <TimeField
            label="End time"
            day={days.end}
            hint={values.endAt ? undefined : 'Leave empty while it runs.'}
            warning={!isAhead(pump?.startAt, now) && isAhead(pump?.endAt, now) ? AHEAD : undefined}
            {...form.field('endAt')}
          />
          <DateField label="End date" placeholder="Follows start" {...form.field('endDay')} />
        </Columns>
        <DriftComment form={form} preview={preview} />
      </Group>
      {pump?.endAt && preview.run && progress?.cost && <Notice tone="warn" message={progress.cost} />}
      {preview.leavesPool && <Notice tone="warn" message={preview.leavesPool} />}
      {correctionSheet}
    </LiveForm>
  );
}
