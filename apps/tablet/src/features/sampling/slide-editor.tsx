import {
  describeStoppingRule,
  freePumps,
  mustSayIfReplacement,
  nextSlideLabel,
  previewSlide,
  QUANTITIES,
  removeSlide,
  replacementChoices,
  restored,
  saveSlideEntry,
  SLIDE_KIND_NAMES,
  stoppingRule,
  type SlideEntry,
  type SlideKind,
} from '@airtest/domain';
import { useEffect, type ReactElement } from 'react';
import { useWorkspace } from '../../data';
import {
  Button,
  Choice,
  Columns,
  Group,
  IconButton,
  Notice,
  NumberField,
  optionsOf,
  Segmented,
  Select,
  showToast,
  Switch,
  TextField,
  useForm,
} from '../../ui';
import { openCounter } from '../counting/open-counter';
import { useDailyFieldsWarning } from '../counting/use-daily-fields';
import { useHub } from '../hub/hub-context';
import { useAct } from '../hub/use-act';
import { LiveForm } from './live-form';
import { runSummary } from './pump-row';
import type { EditorProps } from './use-editing';

export function SlideEditor({ entry, recovered, keep, onClose }: EditorProps<SlideEntry>): ReactElement {
  const { actor } = useWorkspace();
  const { content, save } = useHub();
  const { act, correctionSheet } = useAct(content.id);
  const form = useForm(entry, async (typed) => {
    await act((latest, correction) => saveSlideEntry(latest, { ...typed, ...correction }, actor));
    onClose();
  });
  const { values, dirty } = form;
  useEffect(() => {
    if (dirty) keep({ type: 'slide', entry: values });
  }, [dirty, values, keep]);

  const { kind, label, id = '' } = values;
  const saved = content.slides.find((slide) => slide.id === id);
  const preview = previewSlide(content, { ...values, voidReason: values.voided ? values.voidReason : '' });
  const { slide, result } = preview;
  const tiredEyes = useDailyFieldsWarning(id, slide?.fibres === undefined ? 0 : (slide.fields ?? 0));
  const replacing = replacementChoices(content, values);

  function changeKind(next: SlideKind): void {
    const suggested = !saved && label === nextSlideLabel(content, kind);
    form.set({ kind: next, ...(suggested && { label: nextSlideLabel(content, next) }) });
  }

  async function count(): Promise<void> {
    if (await form.submit()) openCounter(content.id, id);
  }

  async function remove(): Promise<void> {
    const writes = await act((latest) => removeSlide(latest, id, actor));
    onClose();
    showToast('Slide deleted.', { undo: () => save(restored(writes)) });
  }

  return (
    <LiveForm
      title={saved ? `Slide ${saved.label}` : 'Add slide'}
      {...{ content, preview, onClose }}
      dirty={dirty || !!recovered}
      actions={saved && <IconButton icon="delete" label="Delete slide" color="fail" onPress={remove} />}
      footer={<Button label="Save slide" variant="primary" busy={form.busy} onPress={form.submit} />}
    >
      <Group padded>
        <Segmented
          label="Slide kind"
          hideLabel
          options={optionsOf(SLIDE_KIND_NAMES)}
          value={kind}
          onChange={changeKind}
        />
        <Columns>
          <TextField label="Label" autoCapitalize="characters" {...form.field('label')} />
          {kind !== 'fieldBlank' && (
            <Select
              label="Pump"
              options={freePumps(content, id).map((pump) => ({
                value: pump.id,
                label: `${pump.equipmentRef} · ${pump.location}`,
                detail: runSummary(pump),
              }))}
              empty="Every pump run has its slide. Add the pump first."
              {...form.choice('pumpId')}
            />
          )}
        </Columns>
        {replacing.length > 0 && (
          <Choice
            label="Replacement"
            options={[
              ...replacing.map((each) => ({ value: each.id, label: `Replaces ${each.label}` })),
              { value: '', label: 'Not a replacement' },
            ]}
            {...form.choice('replaces')}
            value={mustSayIfReplacement(content, values) ? undefined : (values.replaces ?? '')}
          />
        )}
      </Group>
      {kind === 'dirty' ? (
        <Notice
          tone="warn"
          message="A dirty slide is reported as uncountable. The test fails until another sample is recorded as its replacement."
        />
      ) : (
        <Group padded>
          <Columns min={140}>
            <NumberField
              label="Fibres"
              quantity={QUANTITIES.fibres}
              hint={values.fibres ? undefined : 'Leave empty until it is counted.'}
              {...form.field('fibres')}
            />
            <NumberField
              label="Fields"
              quantity={QUANTITIES.fields}
              hint={describeStoppingRule(stoppingRule(content, slide ?? {}))}
              {...form.field('fields')}
            />
          </Columns>
          {tiredEyes && <Notice tone="warn" message={tiredEyes} />}
          <Button label="Use the counter" icon="microscope" onPress={count} />
          {result?.state === 'counted' && result.note && <Notice tone="warn" message={result.note} />}
        </Group>
      )}
      <Group padded>
        <TextField label="Comment" {...form.field('comment')} />
        {kind === 'sample' && (
          <Switch
            label="Void sample"
            hint="For a pump that failed or a flow that drifted."
            {...form.choice('voided')}
          />
        )}
        {kind === 'sample' && values.voided && (
          <TextField label="Why it is void" required autoFocus={!entry.voided} {...form.field('voidReason')} />
        )}
      </Group>
      {correctionSheet}
    </LiveForm>
  );
}
