import Big from 'big.js';
import { FIGURES } from '../method/figures';
import { inRange } from '../method/quantities';
import type { TestContent } from '../records/content';
import type { Stage } from '../records/kinds';
import type { Question } from '../records/types';
import { formatDay, formatInstant, minutesBetween } from '../time';
import { NOT_APPLICABLE, quantityOf, type RuleQuestionId } from './rule-questions';

type Answers = TestContent['answers'];

function suits(question: Question, value: string): boolean {
  if (value === NOT_APPLICABLE && question.allowNotApplicable) return true;
  switch (question.kind) {
    case 'yesNo':
      return value === 'yes' || value === 'no';
    case 'choice':
      return question.options?.includes(value) ?? false;
    case 'number':
      return inRange(quantityOf(question), value);
    case 'date':
    case 'time':
      return /^\d{4}-\d\d-\d\d/.test(value) && !Number.isNaN(Date.parse(value));
    case 'text':
      return value.trim() !== '';
  }
}

/** The answer, if there is one that suits the question. Anything else counts as unanswered. */
export function answerTo(question: Question, answers: Answers): string | undefined {
  const value = answers[question.id];
  return typeof value === 'string' && suits(question, value) ? value : undefined;
}

export function ruleAnswer({ questionSet, answers }: TestContent, id: RuleQuestionId): string | undefined {
  const question = questionSet.questions.find((each) => each.id === id);
  return question && answerTo(question, answers);
}

export function answerFails(question: Question, value: string | undefined): boolean {
  if (value === undefined || value === NOT_APPLICABLE) return false;
  if (question.id === 'extraCleaningMin') return new Big(value).gt(FIGURES.maxExtraCleaningMin);
  return question.failsOn?.includes(value) ?? false;
}

/** An answer as people read it. */
export function formatAnswer(question: Question, value: string): string {
  if (value === NOT_APPLICABLE && question.allowNotApplicable) return 'Not applicable';
  switch (question.kind) {
    case 'yesNo':
      return value === 'yes' ? 'Yes' : 'No';
    case 'number':
      return question.unit ? `${value} ${question.unit}` : value;
    case 'date':
      return formatDay(value);
    case 'time':
      return formatInstant(value);
    default:
      return value;
  }
}

/** In a four-stage clearance, a question with no stage of its own belongs to the first. */
export const stageOf = (question: Question): Stage => question.stage ?? 1;

export function inspectionMinutes(content: TestContent): number | undefined {
  const start = ruleAnswer(content, 'inspectionStart');
  const end = ruleAnswer(content, 'inspectionEnd');
  return start && end ? minutesBetween(start, end) : undefined;
}

function inspectionStrays(content: TestContent): boolean {
  const estimate = ruleAnswer(content, 'estimatedInspectionMin');
  const minutes = inspectionMinutes(content);
  if (estimate === undefined || minutes === undefined) return false;
  return new Big(estimate).minus(minutes).abs().gt(new Big(estimate).times(FIGURES.inspectionTimeFraction));
}

/** The questions that apply. A condition holds only on the answer to a question that is itself asked. */
export function askedQuestions(content: TestContent, airTested: boolean): Question[] {
  const given = new Map<string, string | undefined>();
  return content.questionSet.questions.filter((question) => {
    const { when, air, id } = question;
    if (air && !airTested) return false;
    if (when && !when.is.includes(given.get(when.questionId) ?? '')) return false;
    if (id === 'inspectionTimeReason' && !inspectionStrays(content)) return false;
    given.set(id, answerTo(question, content.answers));
    return true;
  });
}
