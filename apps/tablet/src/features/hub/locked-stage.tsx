import type { StageResult } from '@airtest/domain';
import type { ReactElement } from 'react';
import { Button, Empty } from '../../ui';
import { useHub, type Hub } from './hub-context';
import { NextStep, StepScreen } from './step-screen';
import { currentStage } from './steps';

/** The locked stage that this step belongs to. Samples already taken stay in reach, so that a pump can be stopped. */
export function lockOf({ content, results, step, stage }: Hub): StageResult | undefined {
  const sampling = step === 'sampling' && content.pumps.length + content.slides.length === 0;
  const result = results.stages.find((each) => each.stage === (sampling ? 3 : stage));
  return result?.locked ? result : undefined;
}

export function LockedStage({ lock }: { lock: StageResult }): ReactElement {
  const { results, readOnly, done, go } = useHub();
  const stage = currentStage(results);
  const over = !readOnly && done.questions;
  return (
    <StepScreen
      footer={
        <>
          <Button
            label={`Go to stage ${stage}`}
            variant={over ? 'secondary' : 'primary'}
            large
            onPress={() => go({ step: 'questions', stage })}
          />
          {over && <NextStep />}
        </>
      }
    >
      {readOnly ? (
        <Empty icon="lock" title={`Stage ${lock.stage} was not reached`} />
      ) : (
        <Empty icon="lock" title={`Stage ${lock.stage} is locked`} message={lock.locked} />
      )}
    </StepScreen>
  );
}
