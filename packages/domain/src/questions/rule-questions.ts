import { QUANTITIES, type Quantity } from '../method/quantities';
import { TEST_TYPES, type TestType } from '../records/kinds';
import type { Question } from '../records/types';

export const NOT_APPLICABLE = 'n/a';

/** The id of the question whose "yes" a certificate may print only when the test has passed. */
export const FIT_TO_REOCCUPY = 'fitToReoccupy';

interface RuleQuestion extends Omit<Question, 'id' | 'text' | 'section' | 'hint'> {
  testTypes: readonly TestType[];
  quantity?: Quantity;
}

const fourStage = { testTypes: ['fourStage'], required: true } as const;

/** The questions that the method reads, by id. A consultancy may reword and move them, but not change or remove them. */
const RULES = {
  testSlideBand: {
    testTypes: TEST_TYPES,
    kind: 'choice',
    options: ['4 or lower', '5', '6', '7'],
    required: true,
    air: true,
  },
  handoverForm: { ...fourStage, stage: 1, kind: 'yesNo', failsOn: ['no'] },
  estimatedInspectionMin: { ...fourStage, stage: 1, kind: 'number', unit: 'minutes', quantity: QUANTITIES.duration },
  inspectionStart: { ...fourStage, stage: 2, kind: 'time' },
  inspectionEnd: { ...fourStage, stage: 2, kind: 'time' },
  /** Asked only when the inspection strays from its estimate. */
  inspectionTimeReason: { ...fourStage, stage: 2, kind: 'text' },
  extraCleaningMin: { ...fourStage, stage: 2, kind: 'number', unit: 'minutes', quantity: QUANTITIES.duration },
  airTestOmitted: { ...fourStage, stage: 3, kind: 'yesNo' },
  airTestOmittedReason: { ...fourStage, stage: 3, kind: 'text', when: { questionId: 'airTestOmitted', is: ['yes'] } },
  enclosureAreaM2: { ...fourStage, stage: 3, kind: 'number', unit: 'm²', air: true, quantity: QUANTITIES.size },
  enclosureHeightM: { ...fourStage, stage: 3, kind: 'number', unit: 'm', air: true, quantity: QUANTITIES.size },
  dcuAreaM2: { testTypes: ['dcu'], required: true, kind: 'number', unit: 'm²', air: true, quantity: QUANTITIES.size },
} satisfies Record<string, RuleQuestion>;

export type RuleQuestionId = keyof typeof RULES;

const ruleOf = (id: string): RuleQuestion | undefined =>
  Object.hasOwn(RULES, id) ? RULES[id as RuleQuestionId] : undefined;

export function ruleQuestionIds(testType: TestType): RuleQuestionId[] {
  return (Object.keys(RULES) as RuleQuestionId[]).filter((id) => ruleOf(id)?.testTypes.includes(testType));
}

/** A rule question in a consultancy's own words. */
export function ruleQuestion(
  testType: TestType,
  id: RuleQuestionId,
  words: Pick<Question, 'text' | 'section' | 'hint'>,
): Question {
  const { testTypes, quantity, ...fixed }: RuleQuestion = RULES[id];
  return { id, ...words, ...(testType === 'fourStage' && { stage: 3 }), ...fixed };
}

/** The range of a number question's answer. */
export function quantityOf(question: Question): Quantity {
  const open = question.unit === 'minutes' ? QUANTITIES.duration : QUANTITIES.number;
  const quantity: Quantity = ruleOf(question.id)?.quantity ?? open;
  return { ...quantity, unit: question.unit ?? '' };
}
