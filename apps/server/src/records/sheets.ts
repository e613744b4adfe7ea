/** The tables of an export and of an assessor's pack. */
import {
  answerTo,
  calibrationsOf,
  dayOf,
  EQUIPMENT_KIND_NAMES,
  formatAnswer,
  formatTime,
  joined,
  METHOD_NAMES,
  OUTCOME_NAMES,
  ROLE_NAMES,
  SLIDE_KIND_NAMES,
  TEST_TYPE_NAMES,
  zoneName,
  type Appointment,
  type Calibration,
  type Equipment,
  type Instant,
  type Pump,
  type Slide,
  type SlideResult,
  type SyncRecord,
  type User,
} from '@airtest/domain';
import { workingOf } from '@airtest/domain/audit';
import type { ExportCell, ExportSheet } from '@airtest/sheets';
import { STANDING_NAMES } from '@airtest/sync';
import type { Certificate, HistoryEntry } from '@airtest/sync/api';
import type { Issued } from './lineage';

export interface Table<Source> {
  name: string;
  headings: string[];
  rowsOf(source: Source): ExportCell[][];
}

function table<Source, Item>(
  name: string,
  itemsOf: (source: Source) => Item[],
  columns: Record<string, (item: Item, source: Source) => ExportCell>,
): Table<Source> {
  const cells = Object.values(columns);
  return {
    name,
    headings: Object.keys(columns),
    rowsOf: (source) => itemsOf(source).map((item) => cells.map((cell) => cell(item, source))),
  };
}

export function sheetOf<Source>({ name, headings, rowsOf }: Table<Source>, sources: Source[]): ExportSheet {
  return { name, headings, rows: sources.flatMap(rowsOf) };
}

/** On a UK clock, and year first so that a column sorts. */
const time = (at: Instant | undefined): ExportCell => at && `${dayOf(at)} ${formatTime(at)} ${zoneName(at)}`;
const decimal = (value: string | undefined): ExportCell => (value ? { decimal: value } : null);
const yesNo = (value: boolean | undefined): string => (value ? 'Yes' : 'No');
const numberOf = (_: unknown, { certificate }: Issued): string => certificate.number;

export const CERTIFICATES = table('Certificates', (certificate: Certificate) => [certificate], {
  Certificate: ({ number }) => number,
  Revision: ({ revision }) => revision,
  Standing: ({ standing }) => STANDING_NAMES[standing],
  Issued: ({ issuedAt }) => time(issuedAt),
  'Test type': ({ testType }) => TEST_TYPE_NAMES[testType],
  Outcome: ({ outcome }) => OUTCOME_NAMES[outcome],
  Client: ({ client }) => client,
  Site: ({ siteName }) => siteName,
  Address: ({ siteAddress }) => siteAddress,
  'Job number': ({ jobNumber }) => jobNumber,
  Analyst: ({ analyst }) => analyst,
  'Test id': ({ testId }) => testId,
  'Appointment id': ({ appointmentId }) => appointmentId,
});

function slidesOf({ report }: Issued): { slide: Slide; pump?: Pump; result: SlideResult }[] {
  const { content, results } = report.snapshot;
  return results.slides.flatMap((result) => {
    const slide = content.slides.find(({ id }) => id === result.slideId);
    return slide ? { slide, result, pump: content.pumps.find(({ id }) => id === slide.pumpId) } : [];
  });
}

export const SAMPLES = table('Samples', slidesOf, {
  Certificate: numberOf,
  Standing: (_, { certificate }) => STANDING_NAMES[certificate.standing],
  Sample: ({ slide }) => slide.label,
  Kind: ({ slide }) => SLIDE_KIND_NAMES[slide.kind],
  Location: ({ pump }) => pump?.location,
  Wearer: ({ pump }, { report }) => report.snapshot.content.wearers.find(({ id }) => id === pump?.wearerId)?.name,
  Pump: ({ pump }) => pump?.equipmentRef,
  Start: ({ pump }) => time(pump?.startAt),
  End: ({ pump }) => time(pump?.endAt),
  Minutes: ({ result }) => result.minutes,
  'Start flow (l/min)': ({ pump }) => decimal(pump?.flowStartLpm),
  'End flow (l/min)': ({ pump }) => decimal(pump?.flowEndLpm),
  'Volume (l)': ({ result }) => decimal(result.volumeL),
  Fibres: ({ slide }) => decimal(slide.fibres),
  Fields: ({ slide }) => slide.fields,
  'Filter diameter (mm)': (_, { report }) => decimal(report.snapshot.content.setup.filterDiamMm),
  'Graticule diameter (µm)': (_, { report }) => decimal(report.snapshot.content.setup.graticuleDiamUm),
  Pool: ({ result }) => result.pool,
  'Calculated (f/ml)': ({ result }) => decimal(result.measurement?.calculated),
  'Limit (f/ml)': ({ result }) => decimal(result.measurement?.limit),
  Reported: ({ result }) => result.reported,
  Verdict: ({ result }) => result.verdict && OUTCOME_NAMES[result.verdict],
  Note: ({ slide, pump, result }) => joined([result.note, slide.comment, pump?.driftComment], '\n'),
  Counted: ({ slide }) => time(slide.countedAt),
  'Counted by': ({ slide }, { report }) => report.snapshot.people[slide.countedBy ?? ''],
  'Fibres in each field': ({ slide }) => slide.tally?.fields.join(' '),
  'Fields rejected': ({ slide }) => slide.tally?.rejected,
  Method: (_, { report }) => METHOD_NAMES[report.snapshot.content.test.method],
  Working: ({ result }, { report }) => workingOf(report.snapshot, result).join('\n'),
});

export const ANSWERS = table(
  'Answers',
  ({ report: { snapshot } }: Issued) =>
    snapshot.content.questionSet.questions.filter(({ id }) => snapshot.results.asked.includes(id)),
  {
    Certificate: numberOf,
    Stage: ({ stage }) => stage,
    Question: ({ text }) => text,
    Answer: (question, { report }) => {
      const value = answerTo(question, report.snapshot.content.answers);
      return value && formatAnswer(question, value);
    },
    'Answered by': ({ id }, { report: { snapshot } }) => snapshot.people[snapshot.content.answeredBy[id] ?? ''],
  },
);

const CALIBRATION_COLUMNS: Record<string, (calibration: Calibration) => ExportCell> = {
  'Diameter (µm)': ({ value }) => decimal(value),
  'Calibrated on': ({ calibratedOn }) => calibratedOn,
  'Calibrated until': ({ calibratedUntil }) => calibratedUntil,
  'Calibration certificate': ({ certificate }) => certificate,
};

export const CALIBRATION = table('Calibration', ({ report }: Issued) => report.snapshot.equipment, {
  Certificate: numberOf,
  Kind: ({ kind }) => EQUIPMENT_KIND_NAMES[kind],
  Reference: ({ ref }) => ref,
  ...CALIBRATION_COLUMNS,
  'In date on the day': ({ expired }) => yesNo(!expired),
});

/** Excel keeps the name "History" for itself. */
export const HISTORY = table('Change history', (entry: HistoryEntry & { appointmentId: string }) => entry.changes, {
  When: (_, { editedAt }) => time(editedAt),
  Who: (_, { who }) => who,
  Revision: (_, { revision }) => revision,
  What: (_, { subject }) => subject,
  Action: (_, { action }) => action,
  Value: ({ field }) => field,
  Before: ({ before }) => before,
  After: ({ after }) => after,
  Note: (_, { note }) => note,
  'Reached the server': (_, { receivedAt }) => time(receivedAt),
  'Test id': (_, { testId }) => testId,
  'Appointment id': (_, { appointmentId }) => appointmentId,
});

export const APPOINTMENTS = table(
  'Appointments',
  (record: SyncRecord<Appointment> & { analyst?: string }) => [record.data],
  {
    Start: ({ startsAt }) => time(startsAt),
    Minutes: ({ durationMin }) => durationMin,
    'Test type': ({ testType }) => TEST_TYPE_NAMES[testType],
    Client: ({ client }) => client,
    Site: ({ siteName }) => siteName,
    Address: ({ siteAddress }) => siteAddress,
    'Job number': ({ jobNumber }) => jobNumber,
    Analyst: (_, { analyst }) => analyst,
    'Site contact': ({ siteContact }) => siteContact,
    Notes: ({ notes }) => notes,
    Cancelled: ({ cancelled }) => yesNo(cancelled),
    Deleted: (_, { deleted }) => yesNo(deleted),
    'Appointment id': (_, { id }) => id,
  },
);

/** Every calibration of every item, which the register's own sheet leaves out so that it can be imported again. */
export const CALIBRATION_HISTORY = table('Calibration history', (item: Equipment) => calibrationsOf(item), {
  Kind: (_, { kind }) => EQUIPMENT_KIND_NAMES[kind],
  Reference: (_, { ref }) => ref,
  ...CALIBRATION_COLUMNS,
  Entered: ({ recordedOn }) => recordedOn,
  Retired: (_, { retired }) => yesNo(retired),
});

export const PEOPLE = table('People', ({ data }: SyncRecord<User>) => [data], {
  Name: ({ name }) => name,
  'E-mail': ({ email }) => email,
  Role: ({ role }) => ROLE_NAMES[role],
  Active: ({ active }) => yesNo(active),
  'User id': (_, { id }) => id,
});
