/** The office's own records in the words of its screens, so that an admin can choose between two versions of one. */
import {
  COLUMN_NAMES,
  counted,
  digest,
  EQUIPMENT_KIND_NAMES,
  formatDay,
  keysOf,
  LAYOUT_NAMES,
  MARGIN_RANGES,
  METHOD_NAMES,
  SECTION_NAMES,
  TEST_TYPE_NAMES,
  TEST_TYPES,
  TYPEFACE_NAMES,
  type FormTemplate,
  type HouseTemplate,
  type QuestionDraft,
  type RecordData,
  type RecordType,
  type StoredRecord,
} from '@airtest/domain';
import type { Description, ValueChange } from '@airtest/domain/audit';
import { setChanges } from '@airtest/domain/question-editing';

type Fields = Description['fields'];
type NameOf = (id: string) => string | undefined;

const yesNo = (value: boolean | undefined): string => (value ? 'Yes' : 'No');

/** A picture or a drawing cannot be shown in words, so it gets a mark that tells two of them apart. */
const mark = (value: object | string | undefined): string | undefined =>
  value && `version ${digest([value]).slice(0, 4)}`;

const forEachType = (what: string, valueOf: (type: (typeof TEST_TYPES)[number]) => string | undefined): Fields =>
  Object.fromEntries(TEST_TYPES.map((type) => [`${TEST_TYPE_NAMES[type]} ${what}`, valueOf(type)]));

const houseFields = (house: HouseTemplate): Fields => ({
  'first page': mark(house.firstPage),
  'following pages': mark(house.nextPages),
  ...Object.fromEntries(
    keysOf(MARGIN_RANGES).map((side) => [
      `margin, ${MARGIN_RANGES[side].name.toLowerCase()}`,
      `${house.marginsMm[side]} mm`,
    ]),
  ),
  sections: house.sections.map(({ id, title }) => title ?? SECTION_NAMES[id]).join(', '),
  columns: house.columns.map(({ id, title }) => title ?? COLUMN_NAMES[id]).join(', '),
  'photos across': house.photosAcross,
  ...forEachType('title', (type) => house.titles?.[type]),
  'opening words': house.opening,
  'closing words': house.closing,
  'form code': house.formCode,
  'form issue': house.formIssue,
});

const formFields = ({ file, testType, placements, rows }: FormTemplate): Fields => ({
  'blank form': mark(file),
  'questions from': TEST_TYPE_NAMES[testType],
  boxes: `${placements.length}, ${mark([placements, rows])}`,
});

const DESCRIBE: { [T in RecordType]?: (data: RecordData[T], nameOf: NameOf) => Description } = {
  consultancy: (firm, nameOf) => ({
    subject: 'Consultancy details',
    fields: {
      name: firm.name,
      address: firm.address,
      phone: firm.phone,
      'e-mail': firm.email,
      'accreditation number': firm.accreditationNo,
      'accredited for': firm.accreditedTypes?.map((type) => TEST_TYPE_NAMES[type]).join(', '),
      logo: mark(firm.logo),
      'reporting method': METHOD_NAMES[firm.method],
      '80% rule': yesNo(firm.eightyPercentRule),
      'public address': firm.publicUrl,
      'default template': nameOf(firm.templateId ?? ''),
      ...forEachType('template', (type) => nameOf(firm.templateByType?.[type] ?? '')),
    },
  }),
  equipment: (item) => ({
    subject: `${EQUIPMENT_KIND_NAMES[item.kind]} ${item.ref}`,
    fields: {
      reference: item.ref,
      description: item.description,
      'calibrated on': item.calibratedOn && formatDay(item.calibratedOn),
      'calibrated until': formatDay(item.calibratedUntil),
      certificate: item.certificate,
      value: item.value,
      'earlier calibrations': item.history?.length,
      retired: yesNo(item.retired),
    },
  }),
  template: (template) => ({
    subject: `Template: ${template.name}`,
    fields: {
      name: template.name,
      colour: template.colour,
      'footer text': template.footer,
      'accreditation mark': mark(template.accreditationMark),
      ...(template.kind !== 'form' && { layout: LAYOUT_NAMES[template.layout] }),
      ...(template.kind !== 'whiteLabel' && { typeface: TYPEFACE_NAMES[template.typeface] }),
      ...(template.kind === 'house' && houseFields(template)),
      ...(template.kind === 'form' && formFields(template)),
    },
  }),
  profile: ({ jobTitle, phone, signature }) => ({
    subject: 'Your profile',
    fields: { 'job title': jobTitle, phone, signature: mark(signature) },
  }),
  questionDraft: ({ testType, questions }) => ({
    subject: `Draft questions: ${TEST_TYPE_NAMES[testType]}`,
    fields: { '': counted(questions.length, 'question') },
  }),
  questionSet: ({ testType, version, questions }) => ({
    subject: `Questions: ${TEST_TYPE_NAMES[testType]}, version ${version}`,
    fields: { '': counted(questions.length, 'question') },
  }),
  resolution: () => ({ subject: 'Decision on a conflict', fields: {} }),
};

export function describeOffice({ type, data }: StoredRecord, nameOf: NameOf): Description {
  const describe = DESCRIBE[type as RecordType] as ((data: object, nameOf: NameOf) => Description) | undefined;
  return describe?.(data, nameOf) ?? { subject: 'Office record', fields: {} };
}

/** Two drafts of a question set, question by question. */
export const draftDifferences = (before: QuestionDraft, after: QuestionDraft): ValueChange[] =>
  setChanges(before, after).flatMap(({ subject, change, details }) =>
    change === 'added' || change === 'removed'
      ? {
          field: subject,
          before: change === 'added' ? 'Left out' : 'Included',
          after: change === 'added' ? 'Included' : 'Left out',
        }
      : details.map(({ name, ...values }) => ({ field: `${subject} (${name.toLowerCase()})`, ...values })),
  );
