import { setupQuantity } from '../method/quantities';
import { formatAnswer } from '../questions/answers';
import type { TestContent } from '../records/content';
import {
  METHOD_NAMES,
  OUTCOME_NAMES,
  SETUP_EQUIPMENT,
  SETUP_NAMES,
  SIGNER_NAMES,
  STAMP_NAMES,
  TEST_TYPE_NAMES,
  type SetupField,
  type Signer,
} from '../records/kinds';
import type { RecordData, RecordType } from '../records/types';
import { childKeyOf, type StoredRecord } from '../records/writes';
import { formatInstant } from '../time';
import { PHOTO, PUMP, SLIDE, WEARER, type Fields } from './fields';

/** What a record's ids refer to. */
interface Surroundings {
  content: TestContent;
  /** A person's name or an item of equipment's reference. */
  nameOf(id: string): string | undefined;
}

/** A record in people's words. A record that is one value has the one field `""`. */
export interface Description {
  subject: string;
  fields: Record<string, string | number | undefined>;
}

type Describe<T extends RecordType> = (data: RecordData[T], around: Surroundings, key: string) => Description;

const read = <T>(fields: Fields<T>, item: T, content: TestContent): Description['fields'] =>
  Object.fromEntries(Object.entries(fields).map(([name, valueOf]) => [name, valueOf(item, content)]));

const signed = (subject: string, { name, signedAt }: RecordData['signature']): Description => ({
  subject,
  fields: { '': `${name}, ${formatInstant(signedAt)}` },
});

/** Enough of a file's hash to tell two files apart. */
const fileMark = (file: string | undefined): string | undefined => file && `file ${childKeyOf(file).slice(0, 8)}`;

const DESCRIBE: { [T in RecordType]?: Describe<T> } = {
  appointment: (visit, { nameOf }) => ({
    subject: 'Appointment',
    fields: {
      site: visit.siteName,
      address: visit.siteAddress,
      client: visit.client,
      start: formatInstant(visit.startsAt),
      'test type': TEST_TYPE_NAMES[visit.testType],
      analyst: nameOf(visit.analystId),
      'job number': visit.jobNumber,
      minutes: visit.durationMin,
      'site contact': visit.siteContact,
      notes: visit.notes,
      follows: visit.previousAttempt?.number,
      cancelled: visit.cancelled ? 'Yes' : undefined,
    },
  }),
  test: ({ testType, method, amends, previousAttempt }, { content }) =>
    amends
      ? {
          subject: 'Reopened',
          fields: { replaces: amends.replaces.map(({ number }) => number).join(', '), reason: amends.reason },
        }
      : {
          subject: 'Test',
          fields: {
            type: TEST_TYPE_NAMES[testType],
            method: METHOD_NAMES[method],
            'question set': `version ${content.questionSet.version}`,
            follows: previousAttempt?.number,
          },
        },
  setup({ value }, { nameOf }, field) {
    const unit = value && setupQuantity(field)?.unit;
    return {
      subject: SETUP_NAMES[field as SetupField] ?? field,
      fields: { '': (field in SETUP_EQUIPMENT && nameOf(value)) || (unit ? `${value} ${unit}` : value) },
    };
  },
  answer({ value }, { content }, id) {
    const question = content.questionSet.questions.find((each) => each.id === id);
    return { subject: question?.text ?? id, fields: { '': value && question ? formatAnswer(question, value) : value } };
  },
  pump: (pump, { content }) => ({ subject: `Pump ${pump.equipmentRef}`, fields: read(PUMP, pump, content) }),
  slide: (slide, { content, nameOf }) => ({
    subject: `Slide ${slide.label}`,
    fields: {
      ...read(SLIDE, slide, content),
      counted: slide.countedAt && formatInstant(slide.countedAt),
      'counted by': slide.countedBy && nameOf(slide.countedBy),
    },
  }),
  wearer: (wearer, { content }) => ({ subject: `Wearer ${wearer.name}`, fields: read(WEARER, wearer, content) }),
  correction: ({ change, reason }) => ({ subject: 'Correction', fields: { change, reason } }),
  photo: (photo, { content }) => ({
    subject: 'Photo',
    fields: { ...read(PHOTO, photo, content), stage: photo.stage, picture: fileMark(photo.file) },
  }),
  shape: ({ type, stamp, text, x, y, w, h }) => ({
    subject: `Plan: ${stamp ? STAMP_NAMES[stamp] : type}`,
    fields: { text, position: `${x}, ${y}`, size: w || h ? `${w} × ${h}` : undefined },
  }),
  diagram: ({ background }) => ({ subject: 'Plan: traced picture', fields: { '': fileMark(background?.file) } }),
  signature: (signature, _, signer) => signed(`Signature: ${SIGNER_NAMES[signer as Signer] ?? signer}`, signature),
  signOff: (signature, _, stage) => signed(`Signature: stage ${stage}`, signature),
  acceptance: ({ comment }, _, key) => ({
    subject: 'Warning accepted',
    fields: { warning: key.replace(/-[0-9a-f-]{36}$/, '').replaceAll('-', ' '), comment },
  }),
  report: ({ number, outcome }) => ({
    subject: 'Certificate issued',
    fields: { number, outcome: OUTCOME_NAMES[outcome] },
  }),
};

/** An appointment, a test or one of its records, as people read it. Other types have no description. */
export function describeRecord({ type, id, data }: StoredRecord, around: Surroundings): Description | undefined {
  const describe = DESCRIBE[type as RecordType] as
    ((data: object, around: Surroundings, key: string) => Description) | undefined;
  return describe?.(data, around, childKeyOf(id));
}

export interface ValueChange {
  field: string;
  before: string;
  after: string;
}

/** The values that differ. A record that is new has no `before`, and one that was deleted no `after`. */
export function changedValues(before: Description | undefined, after: Description | undefined): ValueChange[] {
  return Object.keys({ ...before?.fields, ...after?.fields })
    .map((field) => ({ field, before: String(before?.fields[field] ?? ''), after: String(after?.fields[field] ?? '') }))
    .filter((change) => change.before !== change.after);
}
