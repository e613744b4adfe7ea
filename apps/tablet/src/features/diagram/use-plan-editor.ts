import {
  applyRecords,
  markerSourcesByRef,
  planItems,
  type MarkerSource,
  type PlanItem,
  type TestContent,
  type Write,
} from '@airtest/domain';
import {
  changePlan,
  doing,
  NO_HISTORY,
  redoing,
  SELECT,
  undoing,
  type HistoryStep,
  type PlanChange,
  type PlanTool,
} from '@airtest/domain/plan-editing';
import { useMemo, useState } from 'react';
import { saveFailure, showFailure } from '../../ui';

export interface PlanEditor {
  /** With the edits that are still being stored, so that nothing jumps back while it is. */
  content: TestContent;
  items: PlanItem[];
  tool: PlanTool;
  /** By each id that a marker may name. */
  sources: ReadonlyMap<string, MarkerSource>;
  take(tool: PlanTool): void;
  change(change: PlanChange | undefined): void;
  undo?(): void;
  redo?(): void;
}

/** Stores each edit at once. One that cannot be stored is taken off the plan again, with the reason. */
export function usePlanEditor(stored: TestContent, save: (writes: Write[]) => Promise<void>): PlanEditor {
  const [tool, take] = useState(SELECT);
  const [history, setHistory] = useState(NO_HISTORY);
  const [unstored, setUnstored] = useState<Write[]>([]);
  const content = useMemo(() => applyRecords(stored, unstored), [stored, unstored]);
  const { shapes, pumps, slides } = content;
  const sources = useMemo(() => markerSourcesByRef({ pumps, slides }), [pumps, slides]);
  const items = useMemo(() => planItems(shapes, sources), [shapes, sources]);

  async function store(step: HistoryStep): Promise<void> {
    const writes = changePlan(content, step.change);
    setHistory(step.history);
    setUnstored((current) => [...current, ...writes]);
    await save(writes).finally(() => setUnstored((current) => current.filter((write) => !writes.includes(write))));
  }

  function apply(step: HistoryStep): void {
    store(step).catch((error: unknown) => {
      setHistory((current) => (current === step.history ? history : current));
      showFailure(saveFailure(error));
    });
  }

  const [back, forward] = [undoing(history), redoing(history)];
  return {
    content,
    items,
    tool,
    sources,
    take,
    change: (change) => change && apply(doing(history, change)),
    undo: back && (() => apply(back)),
    redo: forward && (() => apply(forward)),
  };
}
