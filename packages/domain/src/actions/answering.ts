import { parseQuantity, setupQuantity } from '../method/quantities';
import { answerTo } from '../questions/answers';
import { NOT_APPLICABLE, quantityOf } from '../questions/rule-questions';
import type { Setup, TestContent } from '../records/content';
import { SETUP_FIELDS, type SetupField } from '../records/kinds';
import type { Equipment, Question, WithId } from '../records/types';
import { childWrite, Refusal, type Actor, type Write } from '../records/writes';
import { parseDay } from '../time';
import { guardFailingCounts, type Correctable } from './failing-counts';
import { guardSignedFailures } from './signed-failures';
import { optionalText } from './typed-text';

function setupValue(field: SetupField, typed: string): string {
  const quantity = setupQuantity(field);
  return (quantity ? parseQuantity(quantity, typed, field) : optionalText(typed, field)) ?? '';
}

/** Saves the set-up fields that are given, as typed. */
export function saveSetup(content: TestContent, form: Setup & Correctable, actor: Actor): Write[] {
  const writes = SETUP_FIELDS.flatMap((field) => {
    const typed = form[field];
    if (typed === undefined) return [];
    const value = setupValue(field, typed);
    return value === (content.setup[field] ?? '') ? [] : childWrite(content.id, 'setup', field, { value });
  });
  return guardFailingCounts(content, writes, form, actor);
}

/** The set-up fields for a graticule picked from the register. */
export const graticuleSetup = (graticule: WithId<Equipment>): Setup => ({
  graticuleId: graticule.id,
  graticuleDiamUm: graticule.value,
});

function answerValue(question: Question, typed: string): string {
  const text = optionalText(typed, question.id, 'long');
  if (!text) return '';
  if (question.allowNotApplicable && text.toLowerCase() === NOT_APPLICABLE) return NOT_APPLICABLE;
  if (question.kind === 'number') return parseQuantity(quantityOf(question), text, question.id) ?? '';
  if (question.kind === 'date') return parseDay(text, question.id);
  if (answerTo(question, { [question.id]: text }) === undefined)
    throw new Refusal(`"${text}" is not an answer to this question.`, question.id);
  return text;
}

/** Saves an answer as typed or tapped. An empty one clears it. */
export function saveAnswer(
  content: TestContent,
  questionId: string,
  typed: string,
  actor: Actor,
  correction: Correctable = {},
): Write[] {
  const question = content.questionSet.questions.find(({ id }) => id === questionId);
  if (!question) throw new Refusal('This test does not ask that question.', questionId);
  const value = answerValue(question, typed);
  if (value === (content.answers[questionId] ?? '')) return [];
  return guardSignedFailures(content, [childWrite(content.id, 'answer', questionId, { value })], correction, actor);
}
