import { circlePath, type Box, type Outcome } from '@airtest/domain';
import type { Design } from '../design';
import { moved, type Align, type Item } from '../items';

/** In a square from -10 to 10. Their shapes tell the outcomes apart on a black-and-white copy. */
const SYMBOLS: Record<Outcome, string> = {
  pass: 'M-4.6 0.4 L-1.4 3.6 L4.8 -3.4',
  fail: 'M-3.8 -3.8 L3.8 3.8 M3.8 -3.8 L-3.8 3.8',
  inconclusive: 'M0 -4.8 L0 1.2 M0 4.8 L0 4.9',
  'n/a': 'M0 -4.9 L0 -4.8 M0 -1.2 L0 4.8',
};

export function outcomeDisc(outcome: Outcome, x: number, y: number, radius: number, disc: string, pen: string): Item {
  const scale = radius / 10;
  const items: Item[] = [
    { kind: 'path', d: circlePath({ x: 0, y: 0 }, 10), fill: disc },
    { kind: 'path', d: SYMBOLS[outcome], stroke: pen, width: 2 },
  ];
  return moved(x, y, [{ kind: 'group', x: 0, y: 0, matrix: [scale, 0, 0, scale], items }]);
}

export const logoIn = ({ logo }: Design, box: Box, align: Align): Item[] =>
  logo ? [{ kind: 'picture', file: logo, ...box, align, name: 'The logo' }] : [];
