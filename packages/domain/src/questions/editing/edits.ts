/** An admin's edits to a draft. Each gives the whole new draft, or refuses one that could not be asked on site. */
import { typedLine } from '../../actions/typed-text';
import { STAGES, type Stage, type TestType } from '../../records/kinds';
import type { PhotoPreset, Question, QuestionDraft } from '../../records/types';
import { Refusal } from '../../records/writes';
import { NOT_APPLICABLE, ruleQuestion, ruleQuestionIds, type RuleQuestionId } from '../rule-questions';

const QUESTION_LIMITS = { questions: 300, photoPresets: 100, options: 30, text: 500, label: 120 } as const;

export const isRuleQuestion = (testType: TestType, id: string): id is RuleQuestionId =>
  ruleQuestionIds(testType).includes(id as RuleQuestionId);

/** A background test is a baseline, which no answer can fail. */
export const canFail = (testType: TestType): boolean => testType !== 'background';

/** The tests that can be issued with no air sampled. */
export const airIsOptional = (testType: TestType): boolean => ['fourStage', 'dcu', 'cleanliness'].includes(testType);

/** The answers that a condition or a failure can name. Only yes/no and choice questions have any. */
export function fixedAnswers({ kind, options = [] }: Pick<Question, 'kind' | 'options'>): string[] {
  return kind === 'yesNo' ? ['yes', 'no'] : kind === 'choice' ? options : [];
}

function checkOptions(typed: string[] = []): string[] {
  const options = typed.map((option) => typedLine(option, QUESTION_LIMITS.label, 'options')).filter(Boolean);
  const lower = options.map((option) => option.toLowerCase());
  const twice = options.find((_, index) => lower.indexOf(lower[index] as string) < index);
  if (twice) throw new Refusal(`"${twice}" is listed twice.`, 'options');
  if (lower.includes(NOT_APPLICABLE))
    throw new Refusal('Switch on "Not applicable" in place of this option.', 'options');
  if (options.length < 2 || options.length > QUESTION_LIMITS.options)
    throw new Refusal(`Give from 2 to ${QUESTION_LIMITS.options} options, one on each line.`, 'options');
  return options;
}

function checkStage(testType: TestType, stage: Stage | undefined): { stage?: Stage } {
  if (testType !== 'fourStage') return {};
  if (!stage || !STAGES.includes(stage)) throw new Refusal('Choose a stage.', 'stage');
  return { stage };
}

/** The question as it is kept: tidy, and with nothing that its type or its test has no use for. */
function checkQuestion(testType: TestType, typed: Question): Question {
  const { id, kind, required, allowNotApplicable, when, air } = typed;
  const text = typedLine(typed.text, QUESTION_LIMITS.text, 'text');
  if (!text) throw new Refusal('Type the question.', 'text');
  const section = typedLine(typed.section, QUESTION_LIMITS.label, 'section');
  const hint = typedLine(typed.hint, QUESTION_LIMITS.text, 'hint');
  const wording = { text, ...(section && { section }), ...(hint && { hint }) };
  if (isRuleQuestion(testType, id)) return ruleQuestion(testType, id, wording);

  const options = kind === 'choice' ? checkOptions(typed.options) : undefined;
  const unit = kind === 'number' && typedLine(typed.unit, QUESTION_LIMITS.label, 'unit');
  const answers = fixedAnswers({ kind, options });
  const failsOn = typed.failsOn ?? [];
  if (failsOn.length > 0) {
    const stray = failsOn.find((answer) => !answers.includes(answer));
    if (!canFail(testType)) throw new Refusal('A background test is a baseline, so no answer can fail it.', 'failsOn');
    if (stray) throw new Refusal(`"${stray}" failed the test and is no longer an answer. Choose again.`, 'failsOn');
    if (failsOn.length === answers.length) throw new Refusal('Leave at least one answer that passes.', 'failsOn');
  }
  if (when?.is.length === 0) throw new Refusal('Choose the answer that brings this question up.', 'when');
  return {
    id,
    ...wording,
    kind,
    required,
    ...checkStage(testType, typed.stage),
    ...(options && { options }),
    ...(unit && { unit }),
    ...(allowNotApplicable && { allowNotApplicable }),
    ...(when && { when }),
    ...(failsOn.length > 0 && { failsOn }),
    ...(air && { air }),
  };
}

function checkConditions(questions: Question[]): void {
  const earlier = new Map<string, Question>();
  for (const question of questions) {
    const { text, when } = question;
    if (when) {
      const named = questions.find(({ id }) => id === when.questionId);
      if (!named) throw new Refusal(`"${text}" depends on this question. Change its condition first.`);
      if (!earlier.has(named.id)) throw new Refusal(`"${text}" depends on "${named.text}", so it must come after it.`);
      const possible = [...fixedAnswers(named), ...(named.allowNotApplicable ? [NOT_APPLICABLE] : [])];
      const lost = when.is.find((answer) => !possible.includes(answer));
      if (lost) throw new Refusal(`"${text}" is asked after the answer "${lost}". Change its condition first.`);
    }
    earlier.set(question.id, question);
  }
}

function withQuestions(draft: QuestionDraft, questions: Question[]): QuestionDraft {
  if (questions.length > QUESTION_LIMITS.questions)
    throw new Refusal(`A set can have at most ${QUESTION_LIMITS.questions} questions.`);
  checkConditions(questions);
  return { ...draft, questions };
}

type Placed = Pick<Question, 'id' | 'stage' | 'section'>;

/** An item keeps its place while it keeps its stage and heading; otherwise it goes last under them. */
function placed<T extends Placed>(items: T[], item: T): T[] {
  const beside = (other: Placed): boolean => other.stage === item.stage && other.section === item.section;
  if (items.some((other) => other.id === item.id && beside(other)))
    return items.map((other) => (other.id === item.id ? item : other));
  const others = items.filter((other) => other.id !== item.id);
  const lastBeside = others.findLastIndex(beside);
  const last = lastBeside >= 0 ? lastBeside : others.findLastIndex((other) => (other.stage ?? 0) <= (item.stage ?? 0));
  return [...others.slice(0, last + 1), item, ...others.slice(last + 1)];
}

/** One step up or down within a stage. A step across a heading changes the heading and keeps the order. */
function stepped<T extends Placed>(items: T[], id: string, step: -1 | 1): T[] {
  const index = items.findIndex((item) => item.id === id);
  const [item, neighbour] = [items[index], items[index + step]];
  if (!item || !neighbour || neighbour.stage !== item.stage) return items;
  if (neighbour.section === item.section)
    return items.map((other) => (other === item ? neighbour : other === neighbour ? item : other));
  const { section, ...bare } = item;
  const moved = { ...bare, ...(neighbour.section && { section: neighbour.section }) } as T;
  return items.map((other) => (other === item ? moved : other));
}

export const canStep = (items: Placed[], id: string, step: -1 | 1): boolean => stepped(items, id, step) !== items;

/** The questions that the condition of this one, new or not, may name. */
export function conditionSources({ questions }: QuestionDraft, question: Placed): Question[] {
  const order = placed<Placed>(questions, question);
  const before = order.slice(0, order.indexOf(question)) as Question[];
  return before.filter((earlier) => fixedAnswers(earlier).length > 0);
}

/** Adds a question, or replaces the one with its id. Of a question that the method reads, only the wording is taken. */
export function saveQuestion(draft: QuestionDraft, typed: Question): QuestionDraft {
  return withQuestions(draft, placed(draft.questions, checkQuestion(draft.testType, typed)));
}

export function moveQuestion(draft: QuestionDraft, id: string, step: -1 | 1): QuestionDraft {
  return withQuestions(draft, stepped(draft.questions, id, step));
}

export function removeQuestion(draft: QuestionDraft, id: string): QuestionDraft {
  if (isRuleQuestion(draft.testType, id))
    throw new Refusal("The method's rules read this question. It can be reworded but not removed.");
  return withQuestions(
    draft,
    draft.questions.filter((question) => question.id !== id),
  );
}

export function savePhotoPreset(draft: QuestionDraft, { id, expected, ...typed }: PhotoPreset): QuestionDraft {
  const description = typedLine(typed.description, QUESTION_LIMITS.label, 'description');
  if (!description) throw new Refusal('Type the description.', 'description');
  const preset = { id, description, expected, ...checkStage(draft.testType, typed.stage) };
  const photoPresets = placed(draft.photoPresets, preset);
  if (photoPresets.length > QUESTION_LIMITS.photoPresets)
    throw new Refusal(`A set can have at most ${QUESTION_LIMITS.photoPresets} photo descriptions.`);
  return { ...draft, photoPresets };
}

export function movePhotoPreset(draft: QuestionDraft, id: string, step: -1 | 1): QuestionDraft {
  return { ...draft, photoPresets: stepped(draft.photoPresets, id, step) };
}

export function removePhotoPreset(draft: QuestionDraft, id: string): QuestionDraft {
  return { ...draft, photoPresets: draft.photoPresets.filter((preset) => preset.id !== id) };
}

/** Every rule above at once, for a draft that came from somewhere else. */
export function checkQuestionDraft({ testType, questions, photoPresets }: QuestionDraft): QuestionDraft {
  const ids = new Set(questions.map(({ id }) => id));
  if (ids.size < questions.length) throw new Refusal('Two questions have the same id.');
  const lacking = ruleQuestionIds(testType).find((id) => !ids.has(id));
  if (lacking) throw new Refusal(`The method's rules need the question "${lacking}".`);
  return withQuestions(
    { testType, questions, photoPresets },
    questions.map((question) => checkQuestion(testType, question)),
  );
}
