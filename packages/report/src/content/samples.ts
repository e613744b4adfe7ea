import {
  COLUMN_IDS,
  COLUMN_NAMES,
  dayOf,
  formatDay,
  formatTime,
  joined,
  OUTCOME_NAMES,
  zoneName,
  type ColumnId,
  type Instant,
  type Pump,
  type Slide,
  type SlideResult,
  type Snapshot,
  type TestContent,
  type Titled,
} from '@airtest/domain';
import { fact, type Block, type Column, type Sample } from './certificate';

const BLANK_ROW = Object.fromEntries(COLUMN_IDS.map((id) => [id, ''])) as Record<ColumnId, string>;

const sentence = (text: string | undefined): string | undefined => text && (/[.!?]$/.test(text) ? text : `${text}.`);

/** Prints times bare while they share one day and one zone, and in full when they do not. */
function clockFor(pumps: Pump[]): { zones: string[]; show(at: Instant | undefined): string } {
  const instants = pumps.flatMap(({ startAt, endAt }) => (endAt ? [startAt, endAt] : [startAt]));
  const zones = [...new Set(instants.map(zoneName))];
  const severalDays = new Set(instants.map(dayOf)).size > 1;
  const show = (at: Instant | undefined): string =>
    at ? joined([severalDays && formatDay(at), formatTime(at), zones.length > 1 && zoneName(at)], ' ') : '';
  return { zones, show };
}

function runValues({ wearers }: TestContent, pump: Pump, show: (at?: Instant) => string): Partial<Sample['values']> {
  const wearer = wearers.find(({ id }) => id === pump.wearerId);
  return {
    location: joined([...new Set([wearer?.name, pump.location, pump.task])], ', '),
    pump: pump.equipmentRef,
    start: show(pump.startAt),
    end: show(pump.endAt),
    flowStart: pump.flowStartLpm,
    flowEnd: pump.flowEndLpm ?? '',
  };
}

function noteOf({ content: { slides }, results }: Snapshot, slide: Slide, result: SlideResult): string {
  // From the results, because a filter that is void or dirty has dropped out of its pool.
  const pooled = slides
    .filter((_, i) => result.pool && results.slides[i]?.pool === result.pool)
    .map(({ label }) => label);
  const replaced = slides.find(({ id }) => id === slide.replaces);
  const total = result.measurement && ` of ${result.measurement.volumeL} l`;
  return joined(
    [
      pooled.length > 1 && `Pooled: ${pooled.join(', ')} are one measurement${total ?? ''}.`,
      replaced && `Replaces ${replaced.label}.`,
      result.state === 'uncountable' && 'Too dirty to count.',
      sentence(result.note),
      slide.comment,
    ],
    ' ',
  );
}

function samplesIn(snapshot: Snapshot, show: (at?: Instant) => string): Sample[] {
  const { content, results, people } = snapshot;
  const pumps = new Map(content.pumps.map((pump) => [pump.id, pump]));
  const slides = content.slides.map((slide, i): Sample => {
    const result = results.slides[i]!;
    const pump = pumps.get(slide.pumpId ?? '');
    const tone = result.replacedBy ? undefined : result.verdict;
    const when = slide.countedAt && `${formatDay(slide.countedAt)} ${formatTime(slide.countedAt)}`;
    const values = {
      ...BLANK_ROW,
      ...(pump ? runValues(content, pump, show) : { location: slide.kind === 'fieldBlank' ? 'Field blank' : '' }),
      sample: slide.label,
      minutes: String(result.minutes ?? ''),
      volume: result.volumeL ?? '',
      fibres: slide.fibres ?? '',
      fields: String(slide.fields ?? ''),
      calculated: result.measurement?.calculated ?? '',
      limit: result.measurement?.limit ?? '',
      reported: result.reported,
      verdict: result.replacedBy ? 'Replaced' : tone ? OUTCOME_NAMES[tone] : '',
      counted: joined([when, people[slide.countedBy ?? '']], ', '),
    };
    return { values, tone, note: noteOf(snapshot, slide, result) };
  });
  const used = new Set(content.slides.map(({ pumpId }) => pumpId));
  const bare = content.pumps.filter(({ id }) => !used.has(id));
  return [
    ...slides,
    ...bare.map((pump) => ({ values: { ...BLANK_ROW, ...runValues(content, pump, show), sample: 'No slide' } })),
  ];
}

export function sampleBlocks(snapshot: Snapshot): Block[] {
  const { samplesPrinted, samplesNeeded, samplesTaken } = snapshot.results;
  const { zones, show } = clockFor(snapshot.content.pumps);
  const samples = samplesPrinted ? samplesIn(snapshot, show) : [];
  if (samples.length === 0) {
    const text = samplesPrinted ? 'No air samples were taken.' : 'No air test forms part of this certificate.';
    return [{ kind: 'prose', text }];
  }
  const needed = (samplesNeeded ?? 0) > 1 && `Samples needed: ${samplesNeeded}. Valid samples: ${samplesTaken}.`;
  const times = zones.length > 0 && `Times are UK time (${zones.join(' and ')}).`;
  const key = 'f/ml is fibres per millilitre of air. A result with < is below the limit shown.';
  return [
    { kind: 'samples', samples },
    { kind: 'aside', facts: [fact('sampleKey', 'Key to the results', joined([needed, times, key], ' '))] },
  ];
}

const PROSE: ColumnId[] = ['location', 'counted'];
const WORDS: ColumnId[] = ['sample', 'pump', 'start', 'end', 'verdict'];
const STRONG: ColumnId[] = ['sample', 'reported', 'verdict'];

function table(samples: Sample[], chosen: Titled<ColumnId>[], withNotes: boolean): Block[] {
  const says = (sample: Sample, id: ColumnId): boolean => id !== 'sample' && sample.values[id] !== '';
  const rows = samples.filter((sample) => (withNotes && sample.note) || chosen.some(({ id }) => says(sample, id)));
  const columns = chosen.filter(({ id }) => id === 'sample' || rows.some((sample) => says(sample, id)));
  if (rows.length === 0) return [];
  return [
    {
      kind: 'table',
      columns: columns.map(({ id, title }): Column => ({
        title: title || COLUMN_NAMES[id],
        kind: PROSE.includes(id) ? 'prose' : WORDS.includes(id) ? undefined : 'figure',
        strong: STRONG.includes(id),
      })),
      rows: rows.map(({ values, tone, note }) => ({
        cells: columns.map(({ id }) => values[id] || '–'),
        tones: columns.map(({ id }) => (id === 'verdict' || (id === 'reported' && tone === 'fail') ? tone : undefined)),
        note: withNotes ? note : undefined,
      })),
    },
  ];
}

/** The results table in the template's columns, then a table of every column that it left out. */
export function sampleTables(samples: Sample[], wanted: Titled<ColumnId>[], omit: ColumnId[] = []): Block[] {
  const label = wanted.find(({ id }) => id === 'sample');
  const main = (label ? wanted : [{ id: 'sample' } as const, ...wanted]).filter(
    ({ id }) => id === 'sample' || !omit.includes(id),
  );
  const rest = COLUMN_IDS.filter((id) => !omit.includes(id) && !main.some((column) => column.id === id));
  const details = table(samples, [label ?? { id: 'sample' }, ...rest.map((id) => ({ id }))], false);
  const heading: Block[] = details.length > 0 ? [{ kind: 'subheading', text: 'Sampling details', minor: true }] : [];
  return [...table(samples, main, true), ...heading, ...details];
}
