import { applyRecords, assembleTest, type TestContent } from '../../records/content';
import type { QuestionSet, Test } from '../../records/types';
import { childWrite } from '../../records/writes';
import { planItems } from '../draw-plan';
import * as editing from '../editing';
import type { Point } from '../geometry';
import { markerSourcesByRef } from '../markers';

const TEST_ID = '00000000-0000-4000-8000-000000000001';

/** An analyst at the diagram of a test with two pump runs, the first of which has its slide. */
export class Drafter {
  tool: editing.PlanTool = editing.SELECT;
  history = editing.NO_HISTORY;
  private ids = 0;
  content: TestContent = assembleTest(TEST_ID, {} as Test, {} as QuestionSet, [
    ...['Airlock', 'North wall'].map((location, i) =>
      childWrite(TEST_ID, 'pump', `pump${i + 1}`, {
        equipmentId: `e${i}`,
        equipmentRef: `P0${i + 1}`,
        location,
        startAt: '2027-01-06T09:00:00.000Z',
        flowStartLpm: '8',
      }),
    ),
    childWrite(TEST_ID, 'slide', 'slide1', { kind: 'sample', label: 'S1', pumpId: 'pump1' }),
  ]);

  get shapes() {
    return this.content.shapes;
  }

  get scene(): editing.PlanScene {
    const items = planItems(this.shapes, markerSourcesByRef(this.content));
    return { items, reach: 20, newId: () => `shape${++this.ids}` };
  }

  get selected() {
    return editing.selectedItem(this.scene.items, this.tool)?.shape;
  }

  take(tool: editing.PlanTool) {
    this.tool = tool;
    return this;
  }

  tap(x: number, y: number) {
    return this.finish(editing.tapPlan(this.scene, this.tool, { x, y }));
  }

  drag(...trail: Point[]) {
    const drag = editing.dragPlan(this.scene, this.tool, trail[0]!);
    return drag ? this.finish(drag.drop(trail)) : this;
  }

  step(step: editing.HistoryStep | undefined) {
    if (!step) return this;
    this.content = applyRecords(this.content, editing.changePlan(this.content, step.change));
    this.history = step.history;
    return this;
  }

  private finish({ tool, change, awaitingText }: editing.ToolResult) {
    this.tool = tool;
    const made = awaitingText
      ? editing.added(this.scene.newId(), editing.withText(awaitingText, 'Boiler room'))
      : change;
    return this.step(made && editing.doing(this.history, made));
  }
}
