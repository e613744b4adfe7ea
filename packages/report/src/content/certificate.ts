/** A certificate as words and pictures, before any template has a say in where they go. */
import type { ColumnId, Drawing, Outcome, Picture, PlanDrawing, SectionId } from '@airtest/domain';

/** One labelled value. An empty one is not printed. */
export interface Fact {
  /** What a box on a consultancy's own form names it by. */
  id: string;
  label: string;
  value: string;
  /** What a tick box compares with. A fact without it can only be written out. */
  raw?: string;
  tone?: Outcome;
}

export interface Column {
  title: string;
  /** Figures are set right; `prose` takes the width that the others leave. */
  kind?: 'figure' | 'prose';
  strong?: boolean;
}

export interface TableRow {
  cells: string[];
  /** The colour of each cell that has one, by its place in the row. */
  tones?: (Outcome | undefined)[];
  note?: string;
}

export interface Sample {
  values: Record<ColumnId, string>;
  tone?: Outcome;
  note?: string;
}

export interface Signed {
  id: string;
  role: string;
  name: string;
  signedAt: string;
  ink: Drawing;
}

export interface Captioned extends Picture {
  caption: string;
  detail: string;
}

export type Block =
  | { kind: 'subheading'; text: string; verdict?: Fact; minor?: boolean }
  /** Short values side by side; questions with their answers; paragraphs with a side heading; bullets; small print. */
  | { kind: 'grid' | 'answers' | 'notes' | 'list' | 'aside'; facts: Fact[] }
  | { kind: 'prose'; text: string }
  | { kind: 'table'; columns: Column[]; rows: TableRow[] }
  /** `omit` holds the columns that a form has already shown. */
  | { kind: 'samples'; samples: Sample[]; omit?: ColumnId[] }
  | { kind: 'plan'; plan: PlanDrawing }
  | { kind: 'photos'; photos: Captioned[] }
  | { kind: 'signatures'; signatures: Signed[] };

export interface Section {
  id: SectionId;
  title: string;
  blocks: Block[];
}

export interface Verdict {
  outcome: Outcome;
  word: string;
  /** What the outcome means for whoever holds the certificate. */
  statement: string;
  /** The figures behind it, and what the certificate is not. */
  detail: string;
}

export interface Certificate {
  title: string;
  /** Absent on a draft. */
  number?: string;
  /** `No. 270106-7K3M-9QXD, revision 2`, or `DRAFT`. */
  reference: string;
  verifyUrl?: string;
  verdict: Verdict;
  /** Straight after the verdict, whatever the order of the sections. */
  lead: Block[];
  sections: Section[];
}

export const fact = (id: string, label: string, value = ''): Fact => ({ id, label, value });

export const blocksOf = ({ lead, sections }: Certificate): Block[] => [
  ...lead,
  ...sections.flatMap((section) => section.blocks),
];

export const factsOf = (certificate: Certificate): Fact[] =>
  blocksOf(certificate).flatMap((block) =>
    'facts' in block ? block.facts : block.kind === 'subheading' && block.verdict ? [block.verdict] : [],
  );

export const samplesOf = (certificate: Certificate): Sample[] =>
  blocksOf(certificate).flatMap((block) => (block.kind === 'samples' ? block.samples : []));
