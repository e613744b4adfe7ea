import type { SetupField, Signer, Stage } from './kinds';
import type {
  Acceptance,
  Answer,
  Correction,
  Diagram,
  Photo,
  Pump,
  QuestionSet,
  Shape,
  Signature,
  Slide,
  Test,
  Value,
  Wearer,
  WithId,
} from './types';
import { childKeyOf, type StoredRecord } from './writes';

export type Setup = Partial<Record<SetupField, string>>;

/** All the records of one test, put together. Never changed in place: caches rely on the identity of its parts. */
export interface TestContent {
  id: string;
  test: Test;
  questionSet: QuestionSet;
  setup: Setup;
  answers: Record<string, string>;
  /** Who gave each answer. */
  answeredBy: Record<string, string>;
  pumps: WithId<Pump>[];
  slides: WithId<Slide>[];
  wearers: WithId<Wearer>[];
  corrections: WithId<Correction>[];
  photos: WithId<Photo>[];
  shapes: WithId<Shape>[];
  diagram: Diagram;
  signatures: Partial<Record<Signer, Signature>>;
  signOffs: Partial<Record<Stage, Signature>>;
  acceptances: Record<string, Acceptance>;
}

/** The record types that are lists, each with the part of the content that holds it. */
export const LIST_PARTS = {
  pump: 'pumps',
  slide: 'slides',
  wearer: 'wearers',
  correction: 'corrections',
  photo: 'photos',
  shape: 'shapes',
} as const;
type ListPart = (typeof LIST_PARTS)[keyof typeof LIST_PARTS];

const MAP_PARTS = {
  setup: 'setup',
  answer: 'answers',
  signature: 'signatures',
  signOff: 'signOffs',
  acceptance: 'acceptances',
} as const;

/** Pads runs of digits, so that S2 sorts before S10 alike on every platform. */
export const natural = (label: string): string =>
  label.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(9, '0'));

const ORDER: { [P in ListPart]: (item: TestContent[P][number]) => string | number } = {
  pumps: (pump) => `${Date.parse(pump.startAt)} ${natural(pump.equipmentRef)}`,
  slides: (slide) => `${slide.kind === 'fieldBlank' ? 1 : 0} ${natural(slide.label)}`,
  wearers: (wearer) => natural(wearer.name),
  corrections: (correction) => Date.parse(correction.at),
  photos: (photo) => Date.parse(photo.takenAt),
  shapes: (shape) => shape.z,
};

function changedList(part: ListPart, list: { id: string }[], records: StoredRecord[]): { id: string }[] {
  const items = new Map(list.map((item) => [item.id, item]));
  for (const record of records) {
    const id = childKeyOf(record.id);
    if (record.deleted) items.delete(id);
    else items.set(id, { ...record.data, id });
  }
  const rankOf = ORDER[part] as (item: object) => string | number;
  return [...items.values()]
    .map((item) => ({ item, rank: rankOf(item) }))
    .sort((a, b) => (a.rank === b.rank ? (a.item.id < b.item.id ? -1 : 1) : a.rank < b.rank ? -1 : 1))
    .map(({ item }) => item);
}

function changedMap<V>(
  map: Record<string, V>,
  records: StoredRecord[],
  valueOf: (record: StoredRecord) => V | undefined,
): Record<string, V> {
  const entries = new Map(Object.entries(map));
  for (const record of records) {
    const value = record.deleted ? undefined : valueOf(record);
    if (value) entries.set(childKeyOf(record.id), value);
    else entries.delete(childKeyOf(record.id));
  }
  return Object.fromEntries(entries);
}

/** The content after these records or writes. Parts that they do not touch keep their identity. */
export function applyRecords(content: TestContent, records: readonly StoredRecord[]): TestContent {
  const byType = new Map<string, StoredRecord[]>();
  for (const record of records) {
    if (!record.id.startsWith(content.id)) continue;
    if (!byType.get(record.type)?.push(record)) byType.set(record.type, [record]);
  }
  if (byType.size === 0) return content;

  const parts: Partial<Record<keyof TestContent, object>> = {};
  for (const [type, part] of Object.entries(LIST_PARTS)) {
    const changes = byType.get(type);
    if (changes) parts[part] = changedList(part, content[part], changes);
  }
  for (const [type, part] of Object.entries(MAP_PARTS)) {
    const changes = byType.get(type);
    const isValue = type === 'setup' || type === 'answer';
    if (changes)
      parts[part] = changedMap<unknown>(content[part], changes, ({ data }) => (isValue ? (data as Value).value : data));
  }
  const answers = byType.get('answer');
  if (answers)
    parts.answeredBy = changedMap(
      content.answeredBy,
      answers,
      ({ data, author }) => (data as Answer).givenBy ?? author,
    );
  const diagram = byType.get('diagram')?.at(-1);
  if (diagram) parts.diagram = diagram.deleted ? {} : diagram.data;
  const test = byType.get('test')?.at(-1);
  if (test) parts.test = test.data;
  return { ...content, ...parts } as TestContent;
}

export function assembleTest(
  id: string,
  test: Test,
  questionSet: QuestionSet,
  records: readonly StoredRecord[],
): TestContent {
  const empty: TestContent = {
    id,
    test,
    questionSet,
    setup: {},
    answers: {},
    answeredBy: {},
    pumps: [],
    slides: [],
    wearers: [],
    corrections: [],
    photos: [],
    shapes: [],
    diagram: {},
    signatures: {},
    signOffs: {},
    acceptances: {},
  };
  return applyRecords(empty, records);
}
