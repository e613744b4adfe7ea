import {
  PURPOSE_NAMES,
  removeWearer,
  restored,
  saveWearer,
  UNSAMPLED_NAMES,
  type Wearer,
  type WearerForm,
} from '@airtest/domain';
import type { ReactElement } from 'react';
import { useWorkspace } from '../../data';
import {
  Button,
  Choice,
  Columns,
  FormSheet,
  Group,
  optionsOf,
  OutcomeChip,
  Row,
  showToast,
  TextField,
  useForm,
} from '../../ui';
import { useHub } from '../hub/hub-context';
import { useAct } from '../hub/use-act';

/** A gang shares its employer, work and protection, so a new wearer starts from the last. */
export function newWearer(last: Wearer | undefined, contractor = ''): WearerForm {
  return { employer: contractor, ...last, id: undefined, name: '' };
}

export function WearerGroup({ onEdit, onAdd }: { onEdit(wearer: WearerForm): void; onAdd(): void }): ReactElement {
  const { content, results, readOnly } = useHub();
  return (
    <Group title="Wearers">
      {content.wearers.map((wearer, index) => {
        const result = results.wearers[index];
        return (
          <Row
            key={wearer.id}
            icon="person"
            title={wearer.name}
            subtitle={`${wearer.employer} · ${PURPOSE_NAMES[wearer.purpose]}`}
            trailing={result?.fourHour && <OutcomeChip outcome={result.outcome} />}
            onPress={readOnly ? undefined : () => onEdit(wearer)}
          />
        );
      })}
      {!readOnly && <Row title="Add wearer" icon="add" color="accent" onPress={onAdd} />}
    </Group>
  );
}

export function WearerSheet({ wearer, onClose }: { wearer: WearerForm; onClose(): void }): ReactElement {
  const { actor } = useWorkspace();
  const { content, save } = useHub();
  const { act, correctionSheet } = useAct(content.id);
  const form = useForm(wearer, async (typed) => {
    await act((latest, correction) => saveWearer(latest, { ...typed, ...correction }, actor));
    onClose();
  });
  const { id } = wearer;

  async function remove(wearerId: string): Promise<void> {
    const writes = await act((latest) => removeWearer(latest, wearerId));
    onClose();
    showToast('Wearer removed.', { undo: () => save(restored(writes)) });
  }

  return (
    <FormSheet title={id ? 'Wearer' : 'Add wearer'} width="wide" form={form} action="Save wearer" onClose={onClose}>
      <Columns min={260}>
        <TextField label="Name" required autoCapitalize="words" autoComplete="off" {...form.field('name')} />
        <TextField label="Employer" required {...form.field('employer')} />
      </Columns>
      <Columns min={260}>
        <TextField label="Tasks" required {...form.field('tasks')} />
        <TextField label="Material" {...form.field('material')} />
      </Columns>
      <Columns min={260}>
        <TextField label="Controls" {...form.field('controls')} />
        <TextField label="Respirator" {...form.field('respirator')} />
      </Columns>
      <Columns min={260}>
        <Choice label="Purpose" required options={optionsOf(PURPOSE_NAMES)} {...form.choice('purpose')} />
        <Choice
          label="Unsampled time"
          required
          hint="What the wearer breathed while no pump ran."
          options={optionsOf(UNSAMPLED_NAMES)}
          {...form.choice('unsampled')}
        />
      </Columns>
      {id && <Button label="Remove wearer" variant="destructive" onPress={() => remove(id)} />}
      {correctionSheet}
    </FormSheet>
  );
}
