/** What differs between two versions of a question set, in an admin's words. */
import { QUESTION_KIND_NAMES } from '../../records/kinds';
import type { PhotoPreset, Question, QuestionDraft } from '../../records/types';
import { NOT_APPLICABLE } from '../rule-questions';

export const SET_CHANGE_NAMES = { added: 'Added', changed: 'Changed', moved: 'Moved', removed: 'Removed' } as const;

export interface SetChange {
  id: string;
  part: 'question' | 'photo';
  change: keyof typeof SET_CHANGE_NAMES;
  subject: string;
  details: { name: string; before: string; after: string }[];
}

const ANSWER_NAMES = new Map([
  ['yes', 'Yes'],
  ['no', 'No'],
  [NOT_APPLICABLE, 'Not applicable'],
]);

export const fixedAnswerName = (answer: string): string => ANSWER_NAMES.get(answer) ?? answer;

export const eitherOf = (answers: string[] = []): string => answers.map(fixedAnswerName).join(' or ');

export function conditionText({ when }: Question, questions: Question[]): string | undefined {
  return when && `"${questions.find(({ id }) => id === when.questionId)?.text}" is ${eitherOf(when.is)}`;
}

type Facts = Record<string, string | number | boolean | undefined>;

const shown = (fact: Facts[string]): string =>
  typeof fact === 'boolean' ? (fact ? 'Yes' : 'No') : String(fact || 'None');

const questionFacts = (question: Question, wording: Question[]): Facts => ({
  Wording: question.text,
  Type: QUESTION_KIND_NAMES[question.kind],
  Options: question.options?.join('; '),
  Unit: question.unit,
  Required: question.required,
  '"Not applicable" offered': Boolean(question.allowNotApplicable),
  'Failing answer': eitherOf(question.failsOn),
  Condition: conditionText(question, wording),
  'Only when air is sampled': Boolean(question.air),
  Stage: question.stage,
  Heading: question.section,
  Hint: question.hint,
});

const presetFacts = ({ description, expected, stage }: PhotoPreset): Facts => ({
  Description: description,
  Expected: expected,
  Stage: stage,
});

/** The most items that kept their order, so that moving one question reports that one and not all that it passed. */
function unmoved(before: string[], after: string[]): Set<string> {
  const runs: { place: number; ids: string[] }[] = [];
  const longest = (among: typeof runs): string[] =>
    among.reduce<string[]>((best, { ids }) => (ids.length > best.length ? ids : best), []);
  for (const id of after) {
    const place = before.indexOf(id);
    if (place >= 0) runs.push({ place, ids: [...longest(runs.filter((run) => run.place < place)), id] });
  }
  return new Set(longest(runs));
}

function listChanges<T extends { id: string }>(
  part: SetChange['part'],
  before: T[],
  after: T[],
  subjectOf: (item: T) => string,
  factsOf: (item: T) => Facts,
): SetChange[] {
  const [oldIds, newIds] = [before.map(({ id }) => id), after.map(({ id }) => id)];
  const still = unmoved(oldIds, newIds);
  const entry = (item: T, change: SetChange['change'], details: SetChange['details'] = []): SetChange => ({
    id: item.id,
    part,
    change,
    subject: subjectOf(item),
    details,
  });
  const present = after.flatMap((item, place) => {
    const oldPlace = oldIds.indexOf(item.id);
    const old = before[oldPlace];
    if (!old) return [entry(item, 'added')];
    const oldFacts = factsOf(old);
    const edits = Object.entries(factsOf(item))
      .map(([name, fact]) => ({ name, before: shown(oldFacts[name]), after: shown(fact) }))
      .filter((detail) => detail.before !== detail.after);
    const move = still.has(item.id) ? [] : [{ name: 'Position', before: `${oldPlace + 1}`, after: `${place + 1}` }];
    if (edits.length + move.length === 0) return [];
    return [entry(item, edits.length > 0 ? 'changed' : 'moved', [...edits, ...move])];
  });
  return [...present, ...before.filter(({ id }) => !newIds.includes(id)).map((item) => entry(item, 'removed'))];
}

export function setChanges(before: QuestionDraft, after: QuestionDraft): SetChange[] {
  // Conditions on both sides are put in the newer wording, so that rewording one question is one change.
  const wording = [...after.questions, ...before.questions];
  return [
    ...listChanges(
      'question',
      before.questions,
      after.questions,
      ({ text }) => text,
      (question) => questionFacts(question, wording),
    ),
    ...listChanges('photo', before.photoPresets, after.photoPresets, ({ description }) => description, presetFacts),
  ];
}
