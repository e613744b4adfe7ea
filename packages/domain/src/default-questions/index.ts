import type { TestType } from '../records/kinds';
import type { Instant, PhotoPreset, Question, QuestionSet } from '../records/types';
import { FOUR_STAGE_PHOTOS, FOUR_STAGE_QUESTIONS } from './four-stage';
import { CLEANLINESS_PHOTOS, CLEANLINESS_QUESTIONS, DCU_PHOTOS, DCU_QUESTIONS } from './inspections';
import * as monitoring from './monitoring';

const DEFAULTS: Record<TestType, [Question[], PhotoPreset[]]> = {
  fourStage: [FOUR_STAGE_QUESTIONS, FOUR_STAGE_PHOTOS],
  dcu: [DCU_QUESTIONS, DCU_PHOTOS],
  background: [monitoring.BACKGROUND_QUESTIONS, monitoring.AREA_PHOTOS],
  leak: [monitoring.LEAK_QUESTIONS, monitoring.LEAK_PHOTOS],
  reassurance: [monitoring.REASSURANCE_QUESTIONS, monitoring.AREA_PHOTOS],
  personal: [monitoring.PERSONAL_QUESTIONS, monitoring.PERSONAL_PHOTOS],
  cleanliness: [CLEANLINESS_QUESTIONS, CLEANLINESS_PHOTOS],
};

/** Version 1, which the server publishes for a new consultancy. Editing these lists changes no existing consultancy. */
export function defaultQuestionSet(testType: TestType, publishedAt: Instant): QuestionSet {
  const [questions, photoPresets] = DEFAULTS[testType];
  return { testType, version: 1, publishedAt, questions, photoPresets };
}
