import { assessTest, counted, missingPhotos, type Stage } from '@airtest/domain';
import type { ReactElement } from 'react';
import { Button, Column, Text, useLayout } from '../../ui';
import { useHub } from '../hub/hub-context';
import { NextStep } from '../hub/step-screen';
import { STEP_LOOKS } from '../hub/steps';
import { SignStage } from './stage-sign-off';

/** The one thing to do next: answer what is missing, take the samples, sign the stage, or go on. */
export function QuestionsFooter(): ReactElement {
  const { phone } = useLayout();
  const { content, results, stage, go } = useHub();
  const gaps = assessTest(content).gaps.filter(({ place }) => place.stage === stage);
  const unanswered = gaps.filter(({ blocks, place }) => blocks && place.step === 'questions');
  const [first] = unanswered;
  if (first) {
    const left = `${unanswered.length} to answer`;
    return (
      <>
        {!phone && (
          <Column grow>
            <Text color="muted" tabular>
              {left}
            </Text>
          </Column>
        )}
        <Button
          label={phone ? `Next unanswered (${unanswered.length})` : 'Next unanswered'}
          variant="primary"
          onPress={() => go(first.place)}
        />
      </>
    );
  }

  const result = stage && results.stages[stage - 1];
  if (!stage || !result) return <NextStep />;
  const elsewhere = gaps.find(
    ({ blocks, place }) => place.step !== 'questions' && (blocks ?? result.evidence === 'inconclusive'),
  );
  if (elsewhere) {
    const { step } = elsewhere.place;
    return <Button label={`Next: ${STEP_LOOKS[step].name}`} variant="primary" onPress={() => go({ step })} />;
  }
  if (!result.signed && result.evidence !== 'inconclusive') {
    // Once the stage is over, what it looked like cannot be photographed.
    const photos = missingPhotos(content, stage).length;
    return (
      <>
        {photos > 0 && (
          <Button
            label={`${counted(photos, 'photo')} to take`}
            icon="camera"
            large
            onPress={() => go({ step: 'photos', stage })}
          />
        )}
        <SignStage stage={stage} fails={result.evidence === 'fail'} />
      </>
    );
  }
  if (result.verdict !== 'pass' || stage === 4) return <NextStep />;
  const next = (stage + 1) as Stage;
  return (
    <Button label={`Next: Stage ${next}`} variant="primary" onPress={() => go({ step: 'questions', stage: next })} />
  );
}
