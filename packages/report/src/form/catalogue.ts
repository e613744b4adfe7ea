/** Everything that can be put on a form, for the designer to offer. */
import {
  COLUMN_IDS,
  COLUMN_NAMES,
  formatAnswer,
  NOT_APPLICABLE,
  OUTCOME_NAMES,
  SIGNER_NAMES,
  SIGNERS,
  TEST_TYPE_NAMES,
  type Question,
  type Snapshot,
} from '@airtest/domain';
import { factsOf } from '../content/certificate';
import { compose } from '../content/compose';
import { fieldsOf, LISTS } from './fields';

export interface FormItem {
  /** A placement's `item`. */
  id: string;
  label: string;
  group: string;
  /** The values for which it can be a tick box. */
  ticks?: { value: string; label: string }[];
  /** For what is drawn rather than written: the size of a new box, in points. */
  drawn?: { w: number; h: number };
}

const ticksOf = (names: Record<string, string>): FormItem['ticks'] =>
  Object.entries(names).map(([value, label]) => ({ value, label }));

const { 'n/a': _, ...VERDICT_NAMES } = OUTCOME_NAMES;

function ticksFor(id: string): FormItem['ticks'] {
  if (id === 'testType') return ticksOf(TEST_TYPE_NAMES);
  if (id.endsWith('outcome')) return ticksOf(OUTCOME_NAMES);
  return id === 'column:verdict' || id.startsWith('stage:') ? ticksOf(VERDICT_NAMES) : undefined;
}

function questionItem(question: Question): FormItem {
  const { id, text, kind, stage, options = [], allowNotApplicable } = question;
  const values = [...(kind === 'yesNo' ? ['yes', 'no'] : options), ...(allowNotApplicable ? [NOT_APPLICABLE] : [])];
  const ticks = values.map((value) => ({ value, label: formatAnswer(question, value) }));
  const group = stage ? `Stage ${stage} questions` : 'Questions';
  return { id: `answer:${id}`, label: text, group, ticks: ticks.length > 0 ? ticks : undefined };
}

const signatureItems = (id: string, who: string): FormItem[] => [
  { id, label: `${who}: signature`, group: 'Signatures', drawn: { w: 160, h: 48 } },
  { id: `${id}:name`, label: `${who}: name`, group: 'Signatures' },
  { id: `${id}:time`, label: `${who}: date and time signed`, group: 'Signatures' },
];

const HEAD = ['title', 'number', 'outcome', 'statement', 'findings', 'deviations', 'changes', 'verifyUrl'];

/** `sample` is a complete test of the type that the form is for. */
export function formItems(sample: Snapshot): FormItem[] {
  const certificate = compose(sample);
  const fields = fieldsOf(certificate);
  const item = (id: string, label: string, group: string): FormItem => ({ id, label, group, ticks: ticksFor(id) });
  const elsewhere = ['answer', ...Object.keys(LISTS)];
  const [job = [], ...others] = certificate.sections.map((section) =>
    factsOf({ ...certificate, lead: [], sections: [section] })
      .filter(({ id }) => !elsewhere.includes(id.split(':')[0]!))
      .map(({ id, label }) =>
        item(id, id.startsWith('wearer') ? `Wearer: ${label.toLowerCase()}` : label, section.title),
      ),
  );
  return [
    ...HEAD.map((id) => item(id, fields.get(id)!.label, 'Certificate')),
    item('page', 'Page x of y', 'Certificate'),
    { id: 'code', label: 'QR code', group: 'Certificate', drawn: { w: 72, h: 72 } },
    { id: 'plan', label: 'Site plan', group: 'Certificate', drawn: { w: 340, h: 240 } },
    ...job,
    ...COLUMN_IDS.map((id) => item(`column:${id}`, COLUMN_NAMES[id], 'Results row')),
    ...SIGNERS.flatMap((signer) => signatureItems(`signature:${signer}`, SIGNER_NAMES[signer])),
    ...sample.results.stages.flatMap(({ stage }) => signatureItems(`signature:stage${stage}`, `Stage ${stage}`)),
    ...sample.content.questionSet.questions.map(questionItem),
    ...others.flat(),
  ];
}
