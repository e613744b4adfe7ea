import { FIGURES } from '../method/figures';
import { answerFails, answerTo, formatAnswer, inspectionMinutes, ruleAnswer, stageOf } from '../questions/answers';
import type { TestContent } from '../records/content';
import type { Question } from '../records/types';
import type { Gap } from './gap';
import type { Place } from './results';

export const NOT_ANSWERED = 'Not answered:';

/** What the answers fail on, or lack. */
export function answerGaps(content: TestContent, asked: Question[], airTested: boolean): Gap[] {
  const staged = content.test.testType === 'fourStage';
  const gaps = asked.flatMap((question): Gap | [] => {
    const value = answerTo(question, content.answers);
    const place: Place = { step: 'questions', id: question.id, ...(staged && { stage: stageOf(question) }) };
    if (value === undefined) {
      return question.required
        ? { verdict: 'inconclusive', text: `${NOT_ANSWERED} ${question.text}`, place, blocks: true }
        : [];
    }
    if (answerFails(question, value)) {
      return {
        verdict: 'fail',
        text: `${question.text.replace(/[^?.:]$/, '$&:')} ${formatAnswer(question, value)}`,
        place,
      };
    }
    if (question.id === 'inspectionEnd' && (inspectionMinutes(content) ?? 1) <= 0) {
      return { verdict: 'inconclusive', text: 'The inspection must finish after it starts.', place, blocks: true };
    }
    return [];
  });

  // Checked whatever the question set says, so that no set can do without it.
  const band = ruleAnswer(content, 'testSlideBand');
  const alreadyAsked = gaps.some(({ place }) => place.id === 'testSlideBand');
  if (airTested && !alreadyAsked && !(Number.parseInt(band ?? '') >= FIGURES.minTestSlideBand)) {
    gaps.push({
      verdict: 'inconclusive',
      text: `The microscope check is not valid: band ${FIGURES.minTestSlideBand} of the test slide was not seen.`,
      place: { step: 'questions', id: 'testSlideBand', ...(staged && { stage: 3 }) },
      warningKey: 'microscope-check',
    });
  }
  return gaps;
}
