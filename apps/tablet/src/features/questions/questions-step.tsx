import { answerTo, formatAnswer, saveAnswer, sectionsOf, stageOf, type Place, type Question } from '@airtest/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '../../data';
import { Detail, Empty, Group } from '../../ui';
import { useHub } from '../hub/hub-context';
import { Spotlight } from '../hub/spotlight';
import { StepScreen } from '../hub/step-screen';
import type { Act } from '../hub/use-act';
import { Findings } from '../results/findings';
import { QuestionField } from './question-field';
import { QuestionsFooter } from './questions-footer';
import { StageSignOff } from './stage-sign-off';

interface AskedProps {
  question: Question;
  value: string | undefined;
  wanted: Place | undefined;
  act: Act;
}

/** Memoised, so that an answer draws its own question again and no other. */
const Asked = memo(function Asked({ question, value, wanted, act }: AskedProps): ReactElement {
  const { actor } = useWorkspace();
  return (
    <View style={styles.asked}>
      <Spotlight wanted={wanted}>
        <QuestionField
          question={question}
          value={value}
          onSave={(text) => act((content, correction) => saveAnswer(content, question.id, text, actor, correction))}
        />
      </Spotlight>
    </View>
  );
});

export function QuestionsStep(): ReactElement {
  const { content, results, stage, readOnly, wanted, act } = useHub();
  const result = stage && results.stages[stage - 1];
  const asked = new Set(results.asked);
  const sections = sectionsOf(content.questionSet.questions.filter((question) => !stage || stageOf(question) === stage))
    .map((section) => ({ ...section, questions: section.questions.filter(({ id }) => asked.has(id)) }))
    .filter(({ questions }) => questions.length > 0);
  const findings = results.findings.filter(
    ({ verdict, place }) => stage && place.stage === stage && (verdict === 'fail' || place.step !== 'questions'),
  );

  return (
    <StepScreen footer={readOnly ? null : <QuestionsFooter />}>
      {sections.length === 0 && <Empty message="There are no questions to answer here." />}
      {sections.map(({ id, title, questions }) => (
        <Group key={id} title={title}>
          {questions.map((question) => {
            const value = answerTo(question, content.answers);
            return readOnly ? (
              <Detail key={question.id} label={question.text}>
                {value ? formatAnswer(question, value) : 'Not answered'}
              </Detail>
            ) : (
              <Asked
                key={question.id}
                {...{ question, value, act }}
                wanted={wanted?.id === question.id ? wanted : undefined}
              />
            );
          })}
        </Group>
      ))}
      <Findings title={`Why stage ${stage} does not pass`} findings={findings} />
      {result && <StageSignOff result={result} />}
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  asked: { paddingHorizontal: 16, paddingVertical: 14 },
});
