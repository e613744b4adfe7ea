import {
  answerTo,
  applyRecords,
  askedQuestions,
  assembleTest,
  saveAnswer,
  sectionsOf,
  type Actor,
  type QuestionDraft,
  type Stage,
  type TestContent,
} from '@airtest/domain';
import { useState, type ReactElement } from 'react';
import { useWorkspace } from '../../data';
import { Column, Sheet, Text } from '../../ui';
import { QuestionField } from '../questions/question-field';
import { StagePicker } from './stage-picker';

/** A test that is never stored, so that the draft is asked by the same rules as on site. */
function trialTest(draft: QuestionDraft, actor: Actor): TestContent {
  const [id, now] = [actor.newId(), actor.now().toISOString()];
  const test = {
    appointmentId: id,
    questionSetId: id,
    testType: draft.testType,
    method: 'hsg248',
    eightyPercentRule: false,
    startedAt: now,
    startedBy: actor.userId,
  } as const;
  return assembleTest(id, test, { ...draft, version: 0, publishedAt: now }, []);
}

export function PreviewSheet(props: { draft: QuestionDraft; stage?: Stage; onClose(): void }): ReactElement {
  const { actor } = useWorkspace();
  const [content, setContent] = useState(() => trialTest(props.draft, actor));
  const [stage, setStage] = useState(props.stage);
  const asked = askedQuestions(content, content.answers.airTestOmitted !== 'yes');

  async function answer(questionId: string, text: string): Promise<void> {
    const writes = saveAnswer(content, questionId, text, actor);
    setContent((latest) => applyRecords(latest, writes));
  }

  return (
    <Sheet
      title="Preview"
      subtitle="As the analyst will see it. These answers are not kept."
      width="wide"
      onClose={props.onClose}
    >
      {stage && <StagePicker hideLabel value={stage} onChange={setStage} />}
      {sectionsOf(asked.filter((question) => question.stage === stage)).map(({ id, title, questions }) => (
        <Column key={id} gap={20} style={{ paddingTop: 8 }}>
          {title && (
            <Text variant="label" color="muted" heading={3}>
              {title}
            </Text>
          )}
          {questions.map((question) => (
            <QuestionField
              key={question.id}
              question={question}
              value={answerTo(question, content.answers)}
              onSave={(text) => answer(question.id, text)}
            />
          ))}
        </Column>
      ))}
    </Sheet>
  );
}
