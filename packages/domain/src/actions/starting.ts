import { FIGURES } from '../method/figures';
import { answerTo } from '../questions/answers';
import type { TestContent } from '../records/content';
import type { TestType } from '../records/kinds';
import type { Consultancy, QuestionSet, Report, ReportLink, Test, WithId } from '../records/types';
import { childWrite, DIAGRAM_KEY, Refusal, type Actor, type Write } from '../records/writes';
import { itemWrite } from './items';
import { defined } from './typed-text';

/** Facts about the job rather than findings, and so safe to carry from one test of a visit to the next. */
const CARRIED_ANSWERS = new Set([
  'workDescription',
  'contractor',
  'planOfWork',
  'licenceNumber',
  'supervisor',
  'appointedBy',
  'filterBatch',
  'countedWhere',
]);

/** A next attempt is on the same area and the same work, so these carry over to it as well. */
const REPEATED_ANSWERS = new Set(['areaCovered', 'workStarted', 'dcuMaker', 'dcuSerial', 'dcuAreaM2', 'enclosure']);

/** The set that new tests start on. Two sets can share a version number; the later published wins. */
export function currentQuestionSet(sets: WithId<QuestionSet>[], testType: TestType): WithId<QuestionSet> | undefined {
  return sets
    .filter((set) => set.testType === testType)
    .sort(
      (a, b) =>
        b.version - a.version || Date.parse(b.publishedAt) - Date.parse(a.publishedAt) || (a.id < b.id ? -1 : 1),
    )[0];
}

export const reportLink = ({ reportId, number, snapshot }: Report): ReportLink => ({
  testId: snapshot.content.id,
  reportId,
  number,
});

/** Copies a plan into a test. Markers stay behind, because they stand for the other test's samples. */
export function copyPlan(testId: string, { shapes, diagram }: Pick<TestContent, 'shapes' | 'diagram'>): Write[] {
  return [
    ...shapes.filter(({ type }) => type !== 'marker').map((shape) => itemWrite(testId, 'shape', shape)),
    ...(diagram.background ? [childWrite(testId, 'diagram', DIAGRAM_KEY, { background: diagram.background })] : []),
  ];
}

/** What a visit's tests, oldest first, hand on to the next: the latest of each value, and the latest plan. */
export function carriedOver(tests: TestContent[]): TestContent | undefined {
  const last = tests.at(-1);
  if (!last) return undefined;
  const { shapes, diagram } = tests.filter((test) => test.shapes.length > 0 || test.diagram.background).at(-1) ?? last;
  const merged = (part: 'setup' | 'answers'): Record<string, string> =>
    Object.fromEntries(tests.flatMap((test) => Object.entries(test[part])));
  return { ...last, setup: merged('setup'), answers: merged('answers'), shapes, diagram };
}

export interface TestStart {
  appointmentId: string;
  testType: TestType;
  consultancy: Consultancy;
  questionSets: WithId<QuestionSet>[];
  /** An earlier test of this visit, whose set-up, equipment, plan and job details carry over. */
  after?: TestContent;
  /** The certificate that did not pass, when this is the next attempt. Its test is then the one carried over. */
  previousAttempt?: Report;
  /** The same, when it was issued on another visit, which this device may not hold. Nothing carries over from it. */
  follows?: ReportLink;
}

export function startTest(start: TestStart, actor: Actor): { testId: string; writes: Write[] } {
  const { appointmentId, testType, consultancy, previousAttempt } = start;
  const questionSet = currentQuestionSet(start.questionSets, testType);
  if (!questionSet) throw new Refusal('This tablet has no questions for that test yet. Sync, then try again.');
  const testId = actor.newId();
  const test: Test = defined({
    appointmentId,
    testType,
    questionSetId: questionSet.id,
    method: consultancy.method,
    eightyPercentRule: consultancy.eightyPercentRule,
    startedAt: actor.now().toISOString(),
    startedBy: actor.userId,
    previousAttempt: previousAttempt ? reportLink(previousAttempt) : start.follows,
  });
  const source = previousAttempt?.snapshot.content ?? start.after;
  const setup = Object.entries({ filterDiamMm: FIGURES.defaultFilterDiamMm, ...source?.setup });
  const answers = questionSet.questions.flatMap((question) => {
    const carried = CARRIED_ANSWERS.has(question.id) || (previousAttempt && REPEATED_ANSWERS.has(question.id));
    const value = source && carried && answerTo(question, source.answers);
    return value ? childWrite(testId, 'answer', question.id, { value }) : [];
  });
  const writes: Write[] = [
    { type: 'test', id: testId, data: test },
    ...setup.map(([field, value]) => childWrite(testId, 'setup', field, { value })),
    ...answers,
    ...(source ? copyPlan(testId, source) : []),
  ];
  return { testId, writes };
}
