import {
  entryDays,
  previewPump,
  pumpName,
  QUANTITIES,
  runProgress,
  savePumpEntry,
  stoppingEntry,
} from '@airtest/domain';
import { useState, type ReactElement } from 'react';
import { useWorkspace } from '../../data';
import { Button, Columns, DateField, Figure, Notice, NumberField, Sheet, TimeField, useForm } from '../../ui';
import { useAct } from '../hub/use-act';
import { DriftComment } from './drift-comment';
import type { RunningPump } from './running-pumps';

/** Stops a pump at the minute of the tap, or at a typed one, and says first what stopping early costs. */
export function StopSheet({ content, pump, onClose }: RunningPump & { onClose(): void }): ReactElement {
  const { actor } = useWorkspace();
  const { act, correctionSheet } = useAct(content.id);
  const [opened] = useState(() => ({ at: actor.now(), entry: stoppingEntry(pump, actor.now()) }));
  const form = useForm(opened.entry, async (typed) => {
    await act((latest, correction) => savePumpEntry(latest, { ...typed, ...correction }, [], actor));
    onClose();
  });
  const preview = previewPump(content, form.values, opened.at);
  const { litres, minutes, cost } = runProgress(content, preview.pump ?? pump, opened.at);
  return (
    <Sheet
      title="Stop pump"
      subtitle={pumpName(pump)}
      dirty={form.dirty}
      onClose={onClose}
      footer={
        <Columns min={160} gap={8}>
          {cost && <Button label="Keep it running" variant="primary" onPress={onClose} />}
          <Button
            label={cost ? 'Stop early' : 'Stop pump'}
            icon="stop"
            variant={cost ? 'destructive' : 'primary'}
            large
            busy={form.busy}
            onPress={form.submit}
          />
        </Columns>
      }
    >
      <Columns min={120}>
        <Figure label="Volume" value={litres} unit="litres" />
        <Figure label="Run time" value={String(minutes)} unit="min" />
      </Columns>
      {cost && <Notice tone="warn" title="It does not have enough air yet" message={cost} />}
      {preview.leavesPool && <Notice tone="warn" message={preview.leavesPool} />}
      <Columns min={200}>
        <NumberField
          label="End flow"
          quantity={QUANTITIES.flowLpm}
          hint={`It started at ${pump.flowStartLpm} l/min.`}
          {...form.field('flowEndLpm')}
        />
        <TimeField label="End time" day={entryDays(form.values, opened.at).end} {...form.field('endAt')} />
        {opened.entry.endDay !== '' && <DateField label="End date" {...form.field('endDay')} />}
      </Columns>
      <DriftComment form={form} preview={preview} />
      {correctionSheet}
    </Sheet>
  );
}
