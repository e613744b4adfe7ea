import { v5 as uuidV5 } from 'uuid';
import type { TestType } from '../../records/kinds';
import type { QuestionDraft, QuestionSet } from '../../records/types';
import { Refusal, type Actor, type Write } from '../../records/writes';
import { setChanges } from './changes';
import { checkQuestionDraft } from './edits';

const DRAFT_NAMESPACE = 'b4a7e9d2-51c6-4f38-8d0b-7e3f9a1c6d45';

/** A test type has one draft, which all admins share. */
export const questionDraftId = (testType: TestType): string => uuidV5(testType, DRAFT_NAMESPACE);

export function draftWrite({ testType, questions, photoPresets }: QuestionDraft): Write<'questionDraft'> {
  return { type: 'questionDraft', id: questionDraftId(testType), data: { testType, questions, photoPresets } };
}

export const discardDraft = (draft: QuestionDraft): Write<'questionDraft'> => ({ ...draftWrite(draft), deleted: true });

/** A new set with an id of its own. Tests name their set by id, so those already started are untouched. */
export function publishDraft(draft: QuestionDraft, current: QuestionSet, actor: Actor): Write[] {
  const checked = checkQuestionDraft(draft);
  if (setChanges(current, checked).length === 0)
    throw new Refusal(`Nothing has changed since version ${current.version}.`);
  const data = { ...checked, version: current.version + 1, publishedAt: actor.now().toISOString() };
  return [{ type: 'questionSet', id: actor.newId(), data }, discardDraft(draft)];
}
