/** A sheet of counts, by which a quality manager checks the product against the firm's own spreadsheet. */
import {
  endAfter,
  instantAt,
  measure,
  minutesBetween,
  parseInstant,
  parseQuantity,
  QUANTITIES,
  Refusal,
  requireQuantity,
  volumeL,
  type Decimal,
  type Method,
  type Optics,
  type Quantity,
  type Run,
  type Verdict,
} from '@airtest/domain';
import { sheetDay } from './dates';
import type { Column } from './headings';
import type { Row } from './row';
import { readTable, type Table, type TableFormat } from './table';

interface SampleCount extends Run, Optics {
  sample: string;
  /** Absent while the sample awaits its count. */
  count?: { fibres: Decimal; fields: number };
}

interface SampleResult {
  sample: string;
  volumeL: Decimal;
  calculated: Decimal | null;
  limit: Decimal | null;
  reported: string;
  verdict: Verdict;
  reason?: string;
}

const unitsOf = ({ unit, spellings = [] }: Quantity): string[] => [unit, ...spellings].filter(Boolean);

const flowHeadings = (...moments: string[]): string[] =>
  moments.flatMap((at) => [`flow ${at}`, `${at} flow`, `flow at ${at}`, `flow rate ${at}`, `${at} flow rate`]);

const COLUMNS = {
  sample: {
    headings: ['sample id', 'sample no', 'sample number', 'sample ref', 'sample name', 'slide', 'label', 'ref'],
  },
  flowStart: { headings: flowHeadings('start', 'initial', 'on'), units: unitsOf(QUANTITIES.flowLpm) },
  flowEnd: { headings: flowHeadings('end', 'final', 'finish', 'off'), units: unitsOf(QUANTITIES.flowLpm) },
  minutes: { headings: ['mins', 'duration', 'run time', 'sampling time'], units: unitsOf(QUANTITIES.minutes) },
  start: { headings: ['start time', 'start at', 'started', 'time on'], units: ['hh:mm'] },
  end: { headings: ['end time', 'end at', 'ended', 'finish', 'finish time', 'stop', 'time off'], units: ['hh:mm'] },
  date: { headings: ['sampling date', 'date sampled'] },
  fibres: { headings: ['fibers', 'fibre count', 'fiber count', 'fibres counted', 'no of fibres'], units: ['N'] },
  fields: { headings: ['fields counted', 'field count', 'no of fields', 'graticule areas'], units: ['n'] },
  filterDiamMm: {
    headings: ['effective filter diameter', 'filter diameter', 'filter diam', 'filter dia', 'filter'],
    units: unitsOf(QUANTITIES.filterDiamMm),
  },
  graticuleDiamUm: {
    headings: ['graticule diameter', 'graticule diam', 'graticule dia', 'WB diameter', 'graticule'],
    units: unitsOf(QUANTITIES.graticuleDiamUm),
  },
} satisfies Record<string, Column>;
type Key = keyof typeof COLUMNS;

const NEEDED: Key[] = ['sample', 'flowStart', 'flowEnd', 'fibres', 'fields', 'filterDiamMm', 'graticuleDiamUm'];
/** `0.25` is not one: it is 06:00 in a cell that has lost its format. */
const TIME_ALONE = /^(?!0\.)(\d{1,2}[:.]?\d{2})(?::\d{2})?( ?(?:GMT|BST))?$/i;
/** Times without a date are taken on a day when the clocks do not change. */
const ORDINARY_DAY = '2001-01-01';

function minutesFromTimes(row: Row<Key>): number {
  const timeAlone = (key: Key): string | undefined => TIME_ALONE.exec(row.value(key))?.slice(1).join('');
  const [startTime, endTime] = [timeAlone('start'), timeAlone('end')];
  const start = startTime
    ? instantAt(row.value('date') ? sheetDay(row.value('date'), 'date') : ORDINARY_DAY, startTime, 'start')
    : parseInstant(row.value('start'), 'start');
  const end = endTime ? endAfter(start, endTime, 'end') : parseInstant(row.value('end'), 'end');
  const minutes = minutesBetween(start, end);
  if (minutes <= 0) throw new Refusal('The end must be after the start.', 'end');
  return Number(requireQuantity(QUANTITIES.minutes, String(minutes), 'end'));
}

function minutesOf(row: Row<Key>): number {
  const stated = row.value('minutes');
  const timed = !row.has('minutes') || (row.value('start') !== '' && row.value('end') !== '');
  if (!timed) return Number(requireQuantity(QUANTITIES.minutes, stated, 'minutes'));
  const minutes = minutesFromTimes(row);
  if (stated && Number(requireQuantity(QUANTITIES.minutes, stated, 'minutes')) !== minutes)
    throw new Refusal(`This says ${stated}, but the start and end are ${minutes} minutes apart.`, 'minutes');
  return minutes;
}

const COUNTS: TableFormat<Key, SampleCount> = {
  columns: COLUMNS,
  label: 'sample',
  missing: (has) => [
    ...NEEDED.filter((key) => !has(key)),
    ...(has('minutes') || (has('start') && has('end')) ? [] : ['minutes (or start and end)']),
  ],
  read(row) {
    const number = (quantity: Quantity, key: Key): Decimal => requireQuantity(quantity, row.value(key), key);
    const sample = row.text('sample');
    if (!sample) throw new Refusal('The sample needs a name.', 'sample');
    const run = {
      flowStartLpm: number(QUANTITIES.flowLpm, 'flowStart'),
      flowEndLpm: number(QUANTITIES.flowLpm, 'flowEnd'),
      minutes: minutesOf(row),
    };
    const fibres = parseQuantity(QUANTITIES.fibres, row.value('fibres'), 'fibres');
    const fields = fibres || row.value('fields') ? number(QUANTITIES.fields, 'fields') : undefined;
    return {
      sample,
      ...run,
      ...(fibres && { count: { fibres, fields: Number(fields) } }),
      filterDiamMm: number(QUANTITIES.filterDiamMm, 'filterDiamMm'),
      graticuleDiamUm: number(QUANTITIES.graticuleDiamUm, 'graticuleDiamUm'),
    };
  },
};

export const readCounts = (bytes: Uint8Array): Promise<Table<SampleCount>> => readTable(bytes, COUNTS);

export function resultOf({ sample, count, ...run }: SampleCount, method: Method): SampleResult {
  if (count) return { sample, ...measure([{ ...run, ...count }], run, method) };
  const awaiting = { calculated: null, limit: null, reported: 'awaiting count', verdict: 'inconclusive' } as const;
  return { sample, volumeL: volumeL(run), ...awaiting };
}
