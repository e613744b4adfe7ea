import type { PhotoPreset } from '@airtest/domain';
import { movePhotoPreset, removePhotoPreset, savePhotoPreset } from '@airtest/domain/question-editing';
import { useState, type ReactElement } from 'react';
import { useWorkspace } from '../../data';
import { Button, Columns, Group, Row, Sheet, Switch, TextField, useForm } from '../../ui';
import { OrderedRow, type DraftListProps } from './ordered-row';
import { StagePicker } from './stage-picker';
import type { EditDraft } from './use-draft';

export function PhotoPresets({ draft, stage, changes, edit }: DraftListProps): ReactElement {
  const { actor } = useWorkspace();
  const [open, setOpen] = useState<PhotoPreset>();
  const add = (): void => setOpen({ id: actor.newId(), description: '', expected: true, stage });
  return (
    <>
      <Group
        title="Preset photo descriptions"
        note="Each new photo starts with one of these, which the analyst can edit."
      >
        {draft.photoPresets
          .filter((preset) => preset.stage === stage)
          .map((preset) => (
            <OrderedRow
              key={preset.id}
              id={preset.id}
              title={preset.description}
              subtitle={preset.expected ? 'Expected' : 'Optional'}
              among={draft.photoPresets}
              changes={changes.filter(({ part }) => part === 'photo')}
              onPress={() => setOpen(preset)}
              onStep={(step) => edit((latest) => movePhotoPreset(latest, preset.id, step))}
            />
          ))}
        <Row icon="add" title="Add photo description" color="accent" onPress={add} />
      </Group>
      {open && <PresetSheet preset={open} edit={edit} onClose={() => setOpen(undefined)} />}
    </>
  );
}

function PresetSheet({
  preset,
  edit,
  onClose,
}: {
  preset: PhotoPreset;
  edit: EditDraft;
  onClose(): void;
}): ReactElement {
  const exists = preset.description !== '';
  const form = useForm(preset, async (values) => {
    await edit((latest) => savePhotoPreset(latest, values));
    onClose();
  });

  async function remove(): Promise<void> {
    await edit((latest) => removePhotoPreset(latest, preset.id), 'Photo description removed.');
    onClose();
  }

  return (
    <Sheet
      title={exists ? 'Edit photo description' : 'Add photo description'}
      dirty={form.dirty}
      onClose={onClose}
      footer={
        <Columns min={140} gap={8}>
          {exists && <Button label="Remove" variant="destructive" large onPress={remove} />}
          <Button label="Save" variant="primary" busy={form.busy} onPress={form.submit} />
        </Columns>
      }
    >
      <TextField label="Description" required autoFocus={!exists} {...form.field('description')} />
      {preset.stage && <StagePicker {...form.choice('stage')} />}
      <Switch
        label="Expected"
        hint="The analyst is warned before issue if it has not been taken."
        {...form.choice('expected')}
      />
    </Sheet>
  );
}
