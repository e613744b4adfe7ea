import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { applyRecords } from '../../records/content';
import { PLAN_STAMPS } from '../../records/kinds';
import { drawPlan } from '../draw-plan';
import { pointsOf } from '../draw-shape';
import { contains, toPoints } from '../geometry';
import { Drafter } from '../testing/drafter';
import {
  doing,
  dragPlan,
  followingFingers,
  grownBy,
  redoing,
  removed,
  savePlanPicture,
  SELECT,
  toPlan,
  turned,
  undoing,
  withText,
  zoomedAbout,
  type PlanTool,
} from '.';

const at = (x: number, y: number) => ({ x, y });
const room = () => new Drafter().take({ name: 'rectangle' }).drag(at(2, 3), at(398, 297)).take(SELECT);

describe('drawing', () => {
  it('snaps a rectangle to the grid, whichever corner it starts from', () => {
    const backwards = new Drafter().take({ name: 'rectangle' }).drag(at(398, 297), at(2, 3));
    expect(room().shapes).toMatchObject([{ type: 'rectangle', x: 0, y: 0, w: 400, h: 300 }]);
    expect(backwards.shapes).toEqual(room().shapes);
  });

  it('levels a line that is nearly level', () => {
    expect(new Drafter().take({ name: 'line' }).drag(at(0, 0), at(300, 18)).shapes[0]).toMatchObject({ w: 300, h: 0 });
  });

  it('extends one route with each further tap', () => {
    const { shapes } = new Drafter().take({ name: 'route' }).tap(0, 0).tap(100, 0).tap(100, 80);
    expect(shapes.map(pointsOf)).toEqual([[at(0, 0), at(100, 0), at(100, 80)]]);
  });

  it('moves a marker that is placed a second time', () => {
    const marker: PlanTool = { name: 'marker', refId: 'pump1' };
    expect(new Drafter().take(marker).tap(50, 50).take(marker).tap(214, 114).shapes).toMatchObject([
      { x: 200, y: 100 },
    ]);
  });

  it('refuses empty text, and takes the label off a room', () => {
    const [text] = new Drafter().take({ name: 'text' }).tap(0, 0).shapes;
    const [rectangle] = room().shapes;
    expect(() => withText(text!, '  ')).toThrow('Type the text');
    expect(withText(withText(rectangle!, 'Hall'), '')).toEqual(rectangle);
  });
});

describe('selecting', () => {
  it('prefers what stands in a room to the room', () => {
    const drafter = room().take({ name: 'marker', refId: 'pump1' }).tap(200, 150).take(SELECT);
    expect(drafter.tap(205, 155).selected?.type).toBe('marker');
    expect(drafter.tap(80, 80).selected?.type).toBe('rectangle');
    expect(drafter.tap(600, 80).selected).toBeUndefined();
  });

  it('pans from the floor of a room until the room is selected', () => {
    const drafter = room();
    expect(dragPlan(drafter.scene, drafter.tool, at(200, 150))).toBeUndefined();
    expect(drafter.tap(200, 150).drag(at(200, 150), at(241, 150)).shapes).toMatchObject([{ x: 40, y: 0 }]);
  });

  it('resizes by a handle, dragged or tapped', () => {
    const dragged = room().tap(200, 150).drag(at(400, 300), at(500, 340));
    expect(dragged.shapes).toMatchObject([{ x: 0, y: 0, w: 500, h: 340 }]);
    expect(room().tap(200, 150).tap(400, 300).tap(500, 340).shapes).toEqual(dragged.shapes);
  });

  it('turns and grows by steps', () => {
    const [rectangle] = room().shapes;
    expect(turned(rectangle!)).toMatchObject({ x: 50, y: -50, w: 300, h: 400 });
    expect(grownBy(rectangle!, at(10, 0))).toMatchObject({ x: 0, w: 410, h: 300 });
  });

  it('drops the saved picture at the next change', () => {
    const drafter = room();
    drafter.content = applyRecords(drafter.content, savePlanPicture(drafter.content, 'test/plan.png'));
    expect(drafter.tap(200, 150).content.diagram.png).toBe('test/plan.png');
    expect(drafter.drag(at(200, 150), at(260, 150)).content.diagram).toEqual({});
  });
});

describe('any work on a plan', () => {
  const seeded = { seed: 248, numRuns: 200 };
  const point = fc.record({ x: fc.integer({ min: -300, max: 300 }), y: fc.integer({ min: -300, max: 300 }) });
  const twoPointTool = fc.constantFrom<PlanTool>(
    { name: 'rectangle' },
    { name: 'ellipse' },
    { name: 'line' },
    { name: 'arrow' },
  );
  const tool = fc.oneof(
    twoPointTool,
    fc.constantFrom<PlanTool>({ name: 'route' }, { name: 'text' }, { name: 'marker', refId: 'pump1' }),
    fc.constantFrom(...PLAN_STAMPS).map((stamp): PlanTool => ({ name: 'stamp', stamp })),
    fc.constant(SELECT),
  );
  const work = fc
    .array(fc.tuple(fc.option(tool), fc.array(point, { minLength: 1, maxLength: 5 }), fc.nat(9)), {
      maxLength: 40,
      size: 'max',
    })
    .map((moves) => () => {
      const drafter = new Drafter();
      for (const [next, trail, chance] of moves) {
        if (next) drafter.take(next);
        if (trail.length === 1) drafter.tap(trail[0]!.x, trail[0]!.y);
        else drafter.drag(...trail);
        if (chance === 0 && drafter.selected) drafter.step(doing(drafter.history, removed(drafter.selected)));
      }
      return drafter;
    });

  it('undoes to an empty plan and redoes to the same one', () => {
    fc.assert(
      fc.property(work, (doWork) => {
        const drafter = doWork();
        const { shapes } = drafter;
        while (drafter.history.done.length) drafter.step(undoing(drafter.history));
        expect(drafter.shapes).toEqual([]);
        while (drafter.history.undone.length) drafter.step(redoing(drafter.history));
        expect(drafter.shapes).toEqual(shapes);
      }),
      seeded,
    );
  });

  it('F14: lies wholly inside the bounds that are printed', () => {
    fc.assert(
      fc.property(work, (doWork) => {
        const { marks = [], bounds } = drawPlan(doWork().content) ?? {};
        const points = marks.flatMap((mark) =>
          mark.kind === 'text'
            ? [mark]
            : toPoints(
                mark.d
                  .replace(/[MLCZ]/g, '')
                  .trim()
                  .split(/\s+/)
                  .map(Number),
              ),
        );
        expect(points.filter((each) => !contains(bounds!, each))).toEqual([]);
      }),
      seeded,
    );
  });

  it('draws the same by two taps as by a drag', () => {
    fc.assert(
      fc.property(twoPointTool, point, point, (chosen, from, to) => {
        fc.pre(Math.hypot(from.x - to.x, from.y - to.y) >= 10);
        const tapped = new Drafter().take(chosen).tap(from.x, from.y).tap(to.x, to.y);
        expect(tapped.shapes).toEqual(new Drafter().take(chosen).drag(from, to).shapes);
      }),
      seeded,
    );
  });

  it('keeps the plan under the pointer through a zoom or a pinch', () => {
    const view = { x: 40, y: -20, scale: 1.5 };
    const near = ({ x, y }: { x: number; y: number }) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });
    fc.assert(
      fc.property(point, fc.integer({ min: 1, max: 900 }), (pixel, percent) => {
        expect(toPlan(zoomedAbout(view, pixel, percent / 100), pixel)).toEqual(near(toPlan(view, pixel)));
      }),
      seeded,
    );
    const pinched = followingFingers(view, [at(100, 100), at(200, 100)], [at(80, 150), at(280, 150)]);
    expect(pinched.scale).toBe(3);
    expect(toPlan(pinched, at(80, 150))).toEqual(near(toPlan(view, at(100, 100))));
  });
});
