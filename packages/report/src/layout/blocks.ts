import type { Block } from '../content/certificate';
import { sampleTables } from '../content/samples';
import { INK, TONES } from './colours';
import type { Design } from './design';
import { answers, grid, list, notes, prose } from './facts';
import { photos, plan, signatures } from './figures';
import { keptWithNext, spaced, type Slab } from './flow';
import { row } from './row';
import { isBoxed, labelFill, ruled } from './ruling';
import { table } from './table';

type Subheading = Extract<Block, { kind: 'subheading' }>;

function subheading(design: Design, { text, verdict, minor }: Subheading): Slab[] {
  const { type, width, body, accent, leading } = design;
  const style = { size: minor ? body.size : body.size + 1.25, colour: minor ? accent : INK, bold: true };
  const tone = TONES[verdict?.tone ?? 'n/a'];
  const fill = verdict ? tone.soft : labelFill(design);
  const result = { ...style, colour: tone.strong, align: 'right' } as const;
  const side = verdict ? type.width(verdict.value, result) + 24 : 0;
  const cells = [
    { x: 0, w: width - side, runs: [{ text, style }], fill },
    ...(verdict ? [{ x: width - side, w: side, runs: [{ text: verdict.value, style: result }], fill }] : []),
  ];
  const open = { leading, padY: verdict ? 5 : 1.5, padX: verdict ? 8 : 0 };
  const slabs = row(type, cells, isBoxed(design) ? { ...ruled(design), ...(verdict && { padY: 5 }) } : open);
  return slabs.map((slab) => ({ ...slab, keep: true }));
}

function set(design: Design, block: Block): Slab[] {
  switch (block.kind) {
    case 'subheading':
      return subheading(design, block);
    case 'grid':
      return grid(design, block.facts);
    case 'answers':
      return answers(design, block.facts);
    case 'notes':
      return notes(design, block.facts);
    case 'list':
      return list(design, block.facts);
    case 'aside':
      return block.facts.flatMap(({ value }) => prose(design, value, design.label));
    case 'prose':
      return prose(design, block.text, design.body);
    case 'table':
      return table(design, block.columns, block.rows);
    case 'samples':
      return setBlocks(design, sampleTables(block.samples, design.columns, block.omit));
    case 'plan':
      return plan(design, block.plan);
    case 'photos':
      return photos(design, block.photos);
    case 'signatures':
      return signatures(design, block.signatures);
  }
}

const FIGURES: Block['kind'][] = ['plan', 'photos', 'signatures'];

function gapAbove(design: Design, block: Block, previous: Block | undefined): number {
  if (FIGURES.includes(block.kind)) return 6;
  if (!previous || block.kind === 'aside') return 0;
  if (block.kind === 'subheading' && !block.minor) return 14;
  if (isBoxed(design)) return previous.kind === 'subheading' || previous.kind === 'answers' ? 0 : 7;
  return previous.kind === 'subheading' && previous.minor ? 1 : previous.kind === 'subheading' ? 5 : 9;
}

/** What finishes the block before it, and would make no sense alone at the top of a page. */
const CLOSES: Block['kind'][] = ['aside', 'signatures'];

export function setBlocks(design: Design, blocks: Block[]): Slab[] {
  return blocks.flatMap((block, i) => {
    const slabs = spaced(gapAbove(design, block, blocks[i - 1]), set(design, block));
    const next = blocks[i + 1];
    return next && CLOSES.includes(next.kind) ? keptWithNext(slabs) : slabs;
  });
}
