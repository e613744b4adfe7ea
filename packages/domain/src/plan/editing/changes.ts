import type { TestContent } from '../../records/content';
import type { Picture, Shape, WithId } from '../../records/types';
import { childWrite, DIAGRAM_KEY, Refusal, type Write } from '../../records/writes';
import { PLAN_LIMITS } from './new-shapes';

/** One step of work on the plan. It holds both sides, so that undoing it is just another write. */
export type PlanChange =
  { of: 'shape'; id: string; before?: Shape; after?: Shape } | { of: 'background'; before?: Picture; after?: Picture };

type Plan = Pick<TestContent, 'id' | 'shapes' | 'diagram'>;

const dataOf = ({ id, ...shape }: Shape & { id?: string }): Shape => shape;

export const added = (id: string, shape: Shape): PlanChange => ({ of: 'shape', id, after: shape });

export const removed = (shape: WithId<Shape>): PlanChange => ({ of: 'shape', id: shape.id, before: dataOf(shape) });

/** Undefined when nothing moved, so that it is neither stored nor a step to undo. */
export function altered(shape: WithId<Shape>, to: Shape): PlanChange | undefined {
  const [before, after] = [dataOf(shape), dataOf(to)];
  return JSON.stringify(before) === JSON.stringify(after) ? undefined : { of: 'shape', id: shape.id, before, after };
}

const inverseOf = (change: PlanChange): PlanChange =>
  ({ ...change, before: change.after, after: change.before }) as PlanChange;

/** Every change also drops the captured PNG, which no longer shows the plan. */
export function changePlan({ id: testId, shapes, diagram }: Plan, change: PlanChange): Write[] {
  const background = change.of === 'background' ? change.after : diagram.background;
  const diagramWrite = childWrite(testId, 'diagram', DIAGRAM_KEY, background ? { background } : {});
  if (change.of === 'background') return [diagramWrite];

  if (!change.before && shapes.length >= PLAN_LIMITS.shapes)
    throw new Refusal(`A plan holds at most ${PLAN_LIMITS.shapes} shapes. Delete some first.`);
  const shapeWrite = childWrite(testId, 'shape', change.id, (change.after ?? change.before)!);
  return [change.after ? shapeWrite : { ...shapeWrite, deleted: true }, ...(diagram.png ? [diagramWrite] : [])];
}

export const savePlanPicture = ({ id, diagram }: Plan, png: string): Write[] => [
  childWrite(id, 'diagram', DIAGRAM_KEY, { ...diagram, png }),
];

export interface PlanHistory {
  done: readonly PlanChange[];
  undone: readonly PlanChange[];
}

/** What to write, and the history once it is written. */
export interface HistoryStep {
  change: PlanChange;
  history: PlanHistory;
}

export const NO_HISTORY: PlanHistory = { done: [], undone: [] };

export const doing = ({ done }: PlanHistory, change: PlanChange): HistoryStep => ({
  change,
  history: { done: [...done, change], undone: [] },
});

export function undoing({ done, undone }: PlanHistory): HistoryStep | undefined {
  const last = done.at(-1);
  return last && { change: inverseOf(last), history: { done: done.slice(0, -1), undone: [...undone, last] } };
}

export function redoing({ done, undone }: PlanHistory): HistoryStep | undefined {
  const next = undone.at(-1);
  return next && { change: next, history: { done: [...done, next], undone: undone.slice(0, -1) } };
}
