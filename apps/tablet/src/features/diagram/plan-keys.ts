import { centreOf } from '@airtest/domain';
import { altered, grownBy, movedBy, removed, SELECT, selectedItem, SNAP } from '@airtest/domain/plan-editing';
import type { KeyPress } from '../../platform/canvas-input/types';
import { ARROWS } from '../drawing/arrows';
import { ZOOM_STEP } from './canvas-controls';
import { TOOLS } from './tool-bar';
import type { PlanEditor } from './use-plan-editor';
import type { PlanViewport } from './use-viewport';

const PAN_STEP_PX = 40;

interface KeyTargets {
  editor: PlanEditor;
  viewport: PlanViewport;
  readOnly?: boolean;
  /** Does what a tap in the middle of the canvas would. */
  tapMiddle(): void;
}

type Command = (() => void) | undefined;

function viewCommand({ key }: KeyPress, { viewport }: KeyTargets): Command {
  const arrow = ARROWS[key];
  if (arrow)
    return () =>
      viewport.update(({ x, y, scale }) => ({
        scale,
        x: x + (arrow.x * PAN_STEP_PX) / scale,
        y: y + (arrow.y * PAN_STEP_PX) / scale,
      }));
  if (key === '+' || key === '=') return () => viewport.zoom(ZOOM_STEP);
  if (key === '-') return () => viewport.zoom(1 / ZOOM_STEP);
  return key === '0' ? () => viewport.fit() : undefined;
}

function editCommand({ key, shift }: KeyPress, { editor, viewport, tapMiddle }: KeyTargets): Command {
  const { items, tool, take, change } = editor;
  const selected = selectedItem(items, tool);
  const arrow = ARROWS[key];
  if (selected && arrow) {
    const step = { x: arrow.x * SNAP, y: arrow.y * SNAP };
    return () => change(altered(selected.shape, (shift ? grownBy : movedBy)(selected.shape, step)));
  }
  if (selected && (key === 'Delete' || key === 'Backspace')) return () => change(removed(selected.shape));
  if (key === 'Enter' || key === ' ') return tapMiddle;
  if (key === 'Escape') return () => take(SELECT);
  if (items.length > 0 && key.toLowerCase() === 'n') {
    const from = selected ? items.indexOf(selected) : shift ? 0 : -1;
    const { shape } = items.at((from + (shift ? -1 : 1)) % items.length)!;
    return () => {
      take({ name: 'select', selectedId: shape.id });
      viewport.centreOn(centreOf(shape));
    };
  }
  const named = TOOLS.find((each) => each.key === key);
  return named && (() => take({ name: named.name }));
}

/** What a key does while the canvas has the focus, if anything. */
export function commandFor(press: KeyPress, targets: KeyTargets): Command {
  if (!press.command)
    return (targets.readOnly ? undefined : editCommand(press, targets)) ?? viewCommand(press, targets);
  const key = press.key.toLowerCase();
  if (key === 'y' || (key === 'z' && press.shift)) return targets.editor.redo;
  return key === 'z' ? targets.editor.undo : undefined;
}
