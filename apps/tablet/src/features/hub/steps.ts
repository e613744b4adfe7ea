import { assessTest, joined, type Place, type Stage, type Step, type TestResults } from '@airtest/domain';
import type { IconName } from '../../ui';
import type { Hub } from './hub-context';

export const STEP_LOOKS: Record<Step, { name: string; icon: IconName }> = {
  setup: { name: 'Site setup', icon: 'thermometer' },
  questions: { name: 'Questions', icon: 'questions' },
  sampling: { name: 'Pumps & slides', icon: 'pump' },
  photos: { name: 'Photos', icon: 'camera' },
  diagram: { name: 'Diagram', icon: 'plan' },
  results: { name: 'Results', icon: 'calculator' },
  signatures: { name: 'Signatures', icon: 'signature' },
  report: { name: 'Report', icon: 'document' },
};
export const STEPS = Object.keys(STEP_LOOKS) as Step[];

export const isStaged = (step: Step): boolean => step === 'questions' || step === 'photos';

/** The site, for a screen with no room for the chip that says an amendment is open. */
export const placeCaption = ({ content, appointment, readOnly }: Hub): string =>
  joined([!readOnly && content.test.amends && 'Amendment', appointment.siteName]);

/** The first stage of a clearance that has not passed, or the last. */
export const currentStage = ({ stages }: TestResults): Stage | undefined =>
  (stages.find(({ verdict }) => verdict !== 'pass') ?? stages.at(-1))?.stage;

/** Where the work goes on from here: the next unticked step, by way of any stage that is still open. */
export function nextPlace({ content, results, step, done }: Hub): Place {
  const stage = results.stages.find(({ verdict }) => verdict !== 'pass');
  if (stage && stage.evidence !== 'fail' && (step === 'sampling' || step === 'photos' || step === 'diagram')) {
    const left = assessTest(content).gaps.find(({ blocks, place }) => blocks && place.stage === stage.stage);
    const onlySamplesLeft = left?.place.step === 'sampling';
    return step !== 'sampling' && onlySamplesLeft ? { step: 'sampling' } : { step: 'questions', stage: stage.stage };
  }
  const unfinished = step === 'results' && assessTest(content).gaps.find(({ blocks }) => blocks);
  if (unfinished) return { step: unfinished.place.step, stage: unfinished.place.stage };
  if (step === 'results' && stage && stage.evidence !== 'inconclusive' && !stage.signed)
    return { step: 'questions', stage: stage.stage };
  // Results are there to be read before anyone signs, so a tick does not skip them.
  const later = STEPS.slice(STEPS.indexOf(step) + 1);
  return { step: later.find((each) => !done[each] || each === 'results') ?? 'report' };
}
