import { expect, it } from 'vitest';
import { drawPlan } from './draw-plan';
import { overlapArea } from './geometry';
import { textBox } from './pens';
import { Drafter } from './testing/drafter';

const marked = (...refIds: string[]) =>
  refIds.reduce((drafter, refId, i) => drafter.take({ name: 'marker', refId }).tap(200 * i, 0), new Drafter());

const wordsOn = (drafter: Drafter) =>
  drawPlan(drafter.content)!.marks.flatMap((mark) => (mark.kind === 'text' ? [mark.text] : []));

it('has nothing to draw for an empty plan', () => {
  expect(drawPlan(new Drafter().content)).toBeUndefined();
});

it('check 9: labels markers from their pumps and slides, and dashes the route', () => {
  const drafter = marked('slide1', 'pump2').take({ name: 'route' }).tap(0, 90).tap(300, 90);
  expect(wordsOn(drafter)).toEqual(['S1 · P01', 'P02']);
  expect(drawPlan(drafter.content)!.marks.filter((mark) => mark.kind === 'path' && mark.dash)).toHaveLength(1);
});

it('keys only what is on the plan', () => {
  const { content } = marked('pump2').take({ name: 'stamp', stamp: 'skip' }).tap(0, 200);
  expect(drawPlan(content)!.key.map(({ text }) => text)).toEqual(['Skip', 'P02: North wall']);
});

it('leaves out the marker of a deleted pump', () => {
  const drafter = marked('pump1', 'pump2');
  drafter.content = { ...drafter.content, pumps: drafter.content.pumps.slice(0, 1) };
  expect(wordsOn(drafter)).toEqual(['S1 · P01']);
});

it('keeps the proportions of a traced picture, and prints all of it', () => {
  const background = { file: 'test/plan.jpg', width: 900, height: 1200 };
  const plan = drawPlan({ ...new Drafter().content, diagram: { background } })!;
  expect(plan.background?.box).toEqual({ x: 0, y: 0, w: 750, h: 1000 });
  expect(plan.bounds).toEqual({ x: -12, y: -12, w: 774, h: 1024 });
});

it.each([
  [30, 0],
  [20, 25],
  [0, 35],
  [-20, -25],
])('keeps the labels of two markers %i across and %i down clear of both and of each other', (x, y) => {
  const drafter = marked('pump1').take({ name: 'marker', refId: 'pump2' }).tap(x, y);
  const labels = drawPlan(drafter.content)!.marks.flatMap((mark) => (mark.kind === 'text' ? [textBox(mark)] : []));
  const hidden = labels.flatMap((label) =>
    [...labels.filter((other) => other !== label), ...drafter.shapes].map((other) => overlapArea(label, other)),
  );
  expect(hidden).toEqual(Array(6).fill(0));
});
