/** The calculation check as a dated record for a consultancy's quality file. */
import {
  DEFAULT_TEMPLATE,
  FIGURES_TO_CONFIRM,
  formatInstant,
  METHOD_NAMES,
  type Consultancy,
  type Instant,
} from '@airtest/domain';
import { CASES_NOTE, checkSummary, type CalculationCheck, type CheckedCase } from '@airtest/domain/calculation-check';
import { fact, type Block } from './content/certificate';
import type { ReadFont } from './fonts';
import { setBlocks } from './layout/blocks';
import { INK, LINE } from './layout/colours';
import { designOf, typefaceOf, type Design } from './layout/design';
import { flow, keptWithNext, spaced, type Slab } from './layout/flow';
import { A4, moved, rule, stacked, type Page } from './layout/items';
import { pageLine } from './layout/pages';
import { Typesetter } from './layout/typesetter';
import { pacer } from './pace';
import { writePdf } from './pdf/document';
import { openFaces } from './pdf/face';

interface CalculationRecord {
  /** A UUID for the file. */
  id: string;
  check: CalculationCheck;
  consultancy: Pick<Consultancy, 'name' | 'method'>;
  runAt: Instant;
  runBy: string;
  version: string;
}

const TITLE = 'Calculation check';
const FOOTER_PT = 24;

function casesTable(cases: CheckedCase[]): Block {
  return {
    kind: 'table',
    columns: [
      { title: 'Case' },
      { title: 'Inputs', kind: 'prose' },
      { title: 'Expected', kind: 'prose' },
      { title: 'Result', kind: 'prose' },
      { title: 'Agrees' },
    ],
    rows: cases.map(({ name, inputs, expected, found, agrees }) => ({
      cells: [name, inputs, expected, found, agrees ? 'Yes' : 'No'],
      tones: [undefined, undefined, undefined, undefined, agrees ? 'pass' : 'fail'],
    })),
  };
}

function signingLines({ type, width, label }: Design): Slab {
  const third = width / 3;
  const items = ['Technical manager', 'Signature', 'Date'].flatMap((text, place) => [
    rule(place * third, 36, third - 16, INK),
    type.line(text, label, place * third, 45),
  ]);
  return { h: 52, gap: 12, items };
}

function slabsOf(design: Design, { check, consultancy, runAt, runBy, version }: CalculationRecord): Slab[] {
  const { theme, type, width } = design;
  const agreed = check.disagreements === 0;
  const verdict = theme.verdict(
    design,
    {
      outcome: agreed ? 'pass' : 'fail',
      word: checkSummary(check),
      statement: agreed
        ? 'The installed software gave the expected result for every worked case.'
        : 'Do not issue certificates from this installation until the cause is known.',
      detail: CASES_NOTE,
    },
    width,
  );
  const facts = [
    fact('consultancy', 'Consultancy', consultancy.name),
    fact('runAt', 'Run', formatInstant(runAt)),
    fact('runBy', 'Run by', runBy),
    fact('version', 'Software', `airtest ${version}`),
    fact('method', 'Method in use', METHOD_NAMES[consultancy.method]),
  ];
  const section = (title: string, number: number, blocks: Block[]): Slab[] => [
    { ...theme.heading(design, title, number), gap: 16, keep: true },
    ...setBlocks(design, blocks),
  ];
  const toConfirm: Block[] = [
    { kind: 'prose', text: 'Compare each with the current edition of HSG248 and with your own procedures.' },
    {
      kind: 'table',
      columns: [
        { title: 'Topic', strong: true },
        { title: 'What the software applies', kind: 'prose' },
        { title: 'Initials' },
      ],
      rows: FIGURES_TO_CONFIRM.map(({ topic, rule: applied }) => ({ cells: [topic, applied, ''] })),
    },
  ];
  return [
    stacked(type.paragraph(TITLE, { size: 23, colour: INK, bold: true, leading: 26 }, width), 12, verdict),
    ...spaced(9, setBlocks(design, [{ kind: 'grid', facts }])),
    ...check.groups.flatMap(({ title, cases }, index) => section(title, index + 1, [casesTable(cases)])),
    ...keptWithNext(section('Figures for the technical manager to confirm', check.groups.length + 1, toConfirm)),
    signingLines(design),
  ];
}

function pagesOf(design: Design, record: CalculationRecord): Page[] {
  const { theme, type, width, label, margins } = design;
  const foot = A4.h - margins.bottom - 8;
  const span = { top: margins.firstTop, bottom: foot - FOOTER_PT };
  const columns = flow(slabsOf(design, record), span, span);
  const name = type.shortened(
    `${TITLE} · ${formatInstant(record.runAt)} · ${record.consultancy.name}`,
    label,
    width - 70,
  );
  return columns.map((column, index) => {
    const footer = [
      rule(0, foot - 10, width, LINE),
      type.line(name, label, 0, foot),
      type.line(pageLine(index + 1, columns.length), { ...label, align: 'right' }, 0, foot, width),
    ];
    return { ...A4, items: [...theme.ornament(design), moved(margins.left, 0, [...column, ...footer])] };
  });
}

export async function renderCalculationRecord(record: CalculationRecord, readFont: ReadFont): Promise<Uint8Array> {
  const { id, check, consultancy, runAt } = record;
  const type = new Typesetter(await openFaces(typefaceOf(DEFAULT_TEMPLATE), readFont));
  const design = designOf({ template: DEFAULT_TEMPLATE, consultancy, accredited: false }, type);
  const manuscript = {
    pages: pagesOf(design, record),
    faces: type.faces,
    title: `${TITLE}, ${formatInstant(runAt)}`,
    author: consultancy.name,
    id,
    date: new Date(runAt),
    resultsJson: JSON.stringify(check),
  };
  const noPictures = (file: string): Promise<never> => Promise.reject(new Error(`This record has no picture ${file}.`));
  return writePdf(manuscript, noPictures, pacer());
}
