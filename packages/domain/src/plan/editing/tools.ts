/** What a tap or a drag does to the plan with each tool. Whatever a drag can do, taps can do too. */
import type { PlanStamp } from '../../records/kinds';
import type { Shape, WithId } from '../../records/types';
import type { PlanItem } from '../draw-plan';
import { pointsOf } from '../draw-shape';
import { contains, distance, lengthOf, type Point } from '../geometry';
import { added, altered, type PlanChange } from './changes';
import { handleAt, itemAround, itemAt } from './hit-test';
import { markerAt, routeAlong, shapeBetween, SNAP, stampAt, textAt, type TwoPointType } from './new-shapes';
import { centredOn, handlesOf, movedBy, withHandleAt } from './reshape';

export type PlanTool =
  /** `carrying` is the part of the selected shape, its body or a handle, that the next tap puts down. */
  | { name: 'select'; selectedId?: string; carrying?: 'body' | number }
  | { name: TwoPointType; from?: Point }
  /** `routeId` is the route that further taps extend. */
  | { name: 'route'; from?: Point; routeId?: string }
  | { name: 'text' }
  | { name: 'stamp'; stamp: PlanStamp }
  | { name: 'marker'; refId: string }
  /** Brings the tapped point to the middle of the screen. */
  | { name: 'centre' };

export interface PlanScene {
  items: readonly PlanItem[];
  /** A fingertip's radius, in plan units at the present zoom. */
  reach: number;
  newId(): string;
}

export interface ToolResult {
  tool: PlanTool;
  change?: PlanChange;
  /** A new text shape, which still needs its words. */
  awaitingText?: Shape;
  centreOn?: Point;
}

export const SELECT: PlanTool = { name: 'select' };

const byId = (items: readonly PlanItem[], id?: string): PlanItem | undefined =>
  id === undefined ? undefined : items.find(({ shape }) => shape.id === id);

export const selectedItem = (items: readonly PlanItem[], tool: PlanTool): PlanItem | undefined =>
  byId(items, tool.name === 'select' ? tool.selectedId : undefined);

const topOf = ({ items }: PlanScene): number => items.reduce((top, { shape }) => Math.max(top, shape.z), 0) + 1;

function reshaping(shape: WithId<Shape>, to: Shape): ToolResult {
  return { tool: { name: 'select', selectedId: shape.id }, change: altered(shape, to) };
}

function placing(scene: PlanScene, shape: Shape): ToolResult {
  const id = scene.newId();
  return { tool: { name: 'select', selectedId: id }, change: added(id, shape) };
}

/** The drawing tools stay in hand, since a plan has many walls. */
function drawing(scene: PlanScene, name: TwoPointType | 'route', shape: Shape): ToolResult {
  const tooShort = shape.points && lengthOf(pointsOf(shape)) < SNAP;
  return { tool: { name }, change: tooShort ? undefined : added(scene.newId(), shape) };
}

const markerOf = ({ items }: PlanScene, refId: string): PlanItem | undefined =>
  items.find(({ shape }) => shape.refId === refId);

function selectTap(scene: PlanScene, tool: Extract<PlanTool, { name: 'select' }>, at: Point): ToolResult {
  const shape = selectedItem(scene.items, tool)?.shape;
  if (shape && tool.carrying !== undefined)
    return reshaping(shape, tool.carrying === 'body' ? centredOn(shape, at) : withHandleAt(shape, tool.carrying, at));
  const handle = shape && handleAt(shape, at, scene.reach);
  if (handle !== undefined) return { tool: { ...tool, carrying: handle } };
  const item = itemAt(scene.items, at, scene.reach) ?? itemAround(scene.items, at);
  return { tool: { name: 'select', selectedId: item?.shape.id } };
}

function routeTap(scene: PlanScene, tool: Extract<PlanTool, { name: 'route' }>, at: Point): ToolResult {
  const route = byId(scene.items, tool.routeId)?.shape;
  if (route) return { tool, change: altered(route, routeAlong([...pointsOf(route), at], 0, route.z)) };
  if (!tool.from || distance(tool.from, at) < SNAP) return { tool: { name: 'route', from: at } };
  const routeId = scene.newId();
  return { tool: { name: 'route', routeId }, change: added(routeId, routeAlong([tool.from, at], 0, topOf(scene))) };
}

export function tapPlan(scene: PlanScene, tool: PlanTool, at: Point): ToolResult {
  switch (tool.name) {
    case 'select':
      return selectTap(scene, tool, at);
    case 'route':
      return routeTap(scene, tool, at);
    case 'text':
      return { tool: SELECT, awaitingText: textAt(at, topOf(scene)) };
    case 'stamp':
      return placing(scene, stampAt(tool.stamp, at, topOf(scene)));
    case 'marker': {
      // A pump stood in one place, so placing its marker again moves it.
      const placed = markerOf(scene, tool.refId)?.shape;
      return placed ? reshaping(placed, centredOn(placed, at)) : placing(scene, markerAt(tool.refId, at, topOf(scene)));
    }
    case 'centre':
      return { tool: SELECT, centreOn: at };
    default:
      return tool.from && distance(tool.from, at) >= SNAP
        ? drawing(scene, tool.name, shapeBetween(tool.name, tool.from, at, topOf(scene)))
        : { tool: { name: tool.name, from: at } };
  }
}

/** A drag in progress. `trail` is every point that the finger has passed, from the first. */
export interface PlanDrag {
  /** The stored item that the drag has picked up. */
  lifted?: PlanItem;
  shapeAlong(trail: readonly Point[]): Shape;
  drop(trail: readonly Point[]): ToolResult;
}

function selectDrag(scene: PlanScene, tool: PlanTool, from: Point): PlanDrag | undefined {
  const selected = selectedItem(scene.items, tool);
  const handle = selected && handleAt(selected.shape, from, scene.reach);
  const inSelected = selected && contains(selected.shape, from) ? selected : undefined;
  const lifted = handle === undefined ? (itemAt(scene.items, from, scene.reach) ?? inSelected) : selected;
  if (!lifted) return undefined;
  const { shape } = lifted;
  const shapeAlong = (trail: readonly Point[]): Shape => {
    const by = { x: trail.at(-1)!.x - from.x, y: trail.at(-1)!.y - from.y };
    if (handle === undefined) return movedBy(shape, by);
    const held = handlesOf(shape)[handle]!;
    return withHandleAt(shape, handle, { x: held.x + by.x, y: held.y + by.y });
  };
  return { lifted, shapeAlong, drop: (trail) => reshaping(shape, shapeAlong(trail)) };
}

/** Undefined when the drag has hold of nothing, and so pans the plan. */
export function dragPlan(scene: PlanScene, tool: PlanTool, from: Point): PlanDrag | undefined {
  const z = topOf(scene);
  const drop = (trail: readonly Point[]): ToolResult => tapPlan(scene, tool, trail.at(-1)!);
  switch (tool.name) {
    case 'select':
      return selectDrag(scene, tool, from);
    case 'text':
    case 'centre':
      return undefined;
    case 'stamp':
      return { shapeAlong: (trail) => stampAt(tool.stamp, trail.at(-1)!, z), drop };
    case 'marker':
      return {
        lifted: markerOf(scene, tool.refId),
        shapeAlong: (trail) => markerAt(tool.refId, trail.at(-1)!, z),
        drop,
      };
    default: {
      const { name } = tool;
      const shapeAlong = (trail: readonly Point[]): Shape =>
        name === 'route' ? routeAlong(trail, scene.reach / 8, z) : shapeBetween(name, from, trail.at(-1)!, z);
      return { shapeAlong, drop: (trail) => drawing(scene, name, shapeAlong(trail)) };
    }
  }
}
