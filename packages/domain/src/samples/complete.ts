import { SIGNERS, type Stage, type TestType } from '../records/kinds';
import type { PhotoPreset, Picture } from '../records/types';
import { Scenario, type ScenarioOptions } from './scenario';

interface CompleteOptions extends ScenarioOptions {
  /** Supplies each expected photo. Without it, none is taken. */
  picture?: (preset: PhotoPreset, testId: string) => Picture;
}

const COUNTS = ['3.5', '6', '2', '4.5'];

function takeSamples(test: Scenario): void {
  const { testType } = test.content.test;
  const startAt = test.actor.now().toISOString();
  if (testType === 'cleanliness') return;
  if (testType === 'personal') {
    const run = { wearerId: test.wearer(), flowLpm: '2', location: 'Left shoulder' };
    test.sample({ fibres: '21.5', fields: '100' }, { ...run, minutes: 120, task: 'Lowering tiles' });
    test.sample({ fibres: '9', fields: '100' }, { ...run, minutes: 120, task: 'Bagging waste' });
  } else {
    const count = Math.max(test.results.samplesNeeded ?? 1, testType === 'dcu' ? 1 : 2);
    for (let index = 0; index < count; index += 1) {
      test.sample(
        { fibres: COUNTS[index % COUNTS.length] },
        { startAt, minutes: 41, flowStartLpm: '12.1', flowEndLpm: '11.9' },
      );
    }
  }
  test.slide({ kind: 'fieldBlank', fibres: '0', fields: '100' });
}

/** A test of this type that passes, signed by all three and ready to finalise. */
export function completeTest(testType: TestType, options: CompleteOptions = {}): Scenario {
  const test = new Scenario(testType, options);
  const work = (stage?: Stage): void => {
    test.actor.wait(stage === 2 ? 50 : 20);
    test.answerRest(stage);
    for (const preset of test.content.questionSet.photoPresets) {
      if (options.picture && preset.expected && preset.stage === stage)
        test.photo(options.picture(preset, test.content.id), preset);
    }
    if (!stage || stage === 3) takeSamples(test);
  };
  if (testType !== 'cleanliness') test.setUp();
  if (testType === 'fourStage') {
    for (const stage of [1, 2, 3, 4] as const) {
      work(stage);
      test.signStage(stage);
    }
  } else work();
  if (testType !== 'personal') test.drawPlan();
  test.actor.wait(10);
  for (const signer of SIGNERS) test.sign(signer);
  return test;
}
