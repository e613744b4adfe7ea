import { currentQuestionSet, type QuestionDraft, type QuestionSet, type TestType, type WithId } from '@airtest/domain';
import { draftWrite, questionDraftId } from '@airtest/domain/question-editing';
import { useStoreQuery, useWorkspace } from '../../data';
import { dismissToast, showToast } from '../../ui';

export interface Drafting {
  /** Newest first. */
  versions: WithId<QuestionSet>[];
  current: WithId<QuestionSet>;
  /** The current version, until someone edits it. */
  draft: QuestionDraft;
}

/** Saves an edit to the draft. With `done`, it says so and offers to take it back. */
export type EditDraft = (change: (draft: QuestionDraft) => QuestionDraft, done?: string) => Promise<void>;

/** Null until this device has a set of that type. */
export function useDrafting(testType: TestType): Drafting | null | undefined {
  return useStoreQuery(
    ['drafting', testType],
    async (store) => {
      const sets = await store.list('questionSet');
      const current = currentQuestionSet(sets, testType);
      if (!current) return null;
      const versions = sets
        .filter((set) => set.testType === testType)
        .sort((a, b) => b.version - a.version || Date.parse(b.publishedAt) - Date.parse(a.publishedAt));
      return { versions, current, draft: (await store.get('questionDraft', questionDraftId(testType))) ?? current };
    },
    ['questionSet', 'questionDraft'],
  );
}

export function useEditDraft(current: QuestionSet): EditDraft {
  const { store } = useWorkspace();
  return async (change, done) => {
    // Read afresh: a second tap can come before the screen has shown the first.
    const before = (await store.get('questionDraft', questionDraftId(current.testType))) ?? current;
    await store.write([draftWrite(change(before))]);
    if (done) showToast(done, { undo: () => store.write([draftWrite(before)]) });
    // An Undo left over from an earlier edit would take this one with it.
    else dismissToast();
  };
}
