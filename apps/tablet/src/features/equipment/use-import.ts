import { dayOf, planImport, type Equipment, type ImportPlan } from '@airtest/domain';
import { readEquipment, SHEET_TYPES, type Table } from '@airtest/sheets';
import { useState } from 'react';
import { useWorkspace } from '../../data';
import { pickDocument } from '../../platform/documents';
import { messageOf, saveFailure } from '../../ui';

export type ImportStep =
  | { name: 'choosing' }
  | { name: 'reading' | 'saving'; file: string; done: number; total: number }
  | { name: 'unreadable'; file: string; message: string }
  | { name: 'previewing'; file: string; table: Table<Equipment>; plan: ImportPlan; failure?: string };

const FRAME_MS = 50;

/** Choosing a file only reads it. `commit` then saves all of it or none, and resolves to what it did. */
export function useImport(): { step: ImportStep; choose(): Promise<void>; commit(): Promise<ImportPlan | undefined> } {
  const { store, actor } = useWorkspace();
  const [step, setStep] = useState<ImportStep>({ name: 'choosing' });

  const planFor = async ({ rows }: Table<Equipment>): Promise<ImportPlan> =>
    planImport(
      await store.list('equipment'),
      rows.map(({ value }) => value),
      actor,
    );

  async function choose(): Promise<void> {
    const picked = await pickDocument(SHEET_TYPES);
    if (!picked) return;
    const file = picked.name;
    let drawnAt = 0;
    async function show(done: number, total: number): Promise<void> {
      if (Date.now() - drawnAt < FRAME_MS) return;
      setStep({ name: 'reading', file, done, total });
      await new Promise((resolve) => setTimeout(resolve));
      drawnAt = Date.now();
    }
    try {
      await show(0, 0);
      const table = await readEquipment(picked.bytes, dayOf(actor.now()), show);
      setStep({ name: 'previewing', file, table, plan: await planFor(table) });
    } catch (error) {
      setStep({ name: 'unreadable', file, message: messageOf(error) });
    }
  }

  async function commit(): Promise<ImportPlan | undefined> {
    if (step.name !== 'previewing' || step.table.problems.length > 0) return undefined;
    try {
      // Planned again, because a sync may have changed the register since the preview.
      const plan = await planFor(step.table);
      const show = (done: number): void =>
        setStep({ name: 'saving', file: step.file, done, total: plan.writes.length });
      show(0);
      await store.write(plan.writes, show);
      return plan;
    } catch (error) {
      setStep({ ...step, failure: saveFailure(error) });
      return undefined;
    }
  }

  return { step, choose, commit };
}
