import { STAMP_NAMES, type Shape } from '@airtest/domain';
import type { PlanTool } from '@airtest/domain/plan-editing';

/** What the next touch will do. */
export function hintFor(tool: PlanTool, selected: Shape | undefined, blank: boolean): string | undefined {
  switch (tool.name) {
    case 'select':
      if (!selected) return blank ? 'Start with a stamp or a rectangle, or trace the contractor’s plan.' : undefined;
      return tool.carrying === undefined
        ? undefined
        : `Tap where ${tool.carrying === 'body' ? 'it' : 'this point'} should go.`;
    case 'rectangle':
    case 'ellipse':
      return tool.from ? 'Tap the opposite corner.' : 'Drag, or tap two corners.';
    case 'line':
    case 'arrow':
      return tool.from ? 'Tap the other end.' : 'Drag, or tap each end.';
    case 'route':
      return tool.from || tool.routeId ? 'Tap the next turn.' : 'Draw the route, or tap each turn.';
    case 'text':
      return 'Tap where the text should start.';
    case 'stamp':
      return `${STAMP_NAMES[tool.stamp]}: tap where it stands.`;
    case 'marker':
      return 'Tap where the sample was taken.';
    case 'centre':
      return 'Tap the point to bring to the middle.';
  }
}
