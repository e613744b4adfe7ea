import { stageHash } from '../issue/hashes';
import { evaluateTest } from '../outcome/evaluate';
import type { Finding } from '../outcome/results';
import { applyRecords, type TestContent } from '../records/content';
import type { Actor, Write } from '../records/writes';
import { correctionWrites, type Correctable } from './failing-counts';

const failingAnswers = (content: TestContent): Finding[] =>
  evaluateTest(content).findings.filter(({ verdict, place }) => verdict === 'fail' && place.step === 'questions');

/**
 * A stage that was signed as failed takes a new attempt, so taking back its failing answer needs a reason, which
 * prints. Undoing a slip of the finger needs none, because it returns the stage to what was signed.
 */
export function guardSignedFailures(content: TestContent, writes: Write[], form: Correctable, actor: Actor): Write[] {
  const signed = failingAnswers(content).flatMap(({ text, place: { id, stage } }) =>
    stage && content.signOffs[stage] ? { text, id, stage } : [],
  );
  if (signed.length === 0) return writes;
  const next = applyRecords(content, writes);
  const standing = failingAnswers(next);
  const changes = signed
    .filter(({ id }) => !standing.some(({ place }) => place.id === id))
    .filter(({ stage }) => content.signOffs[stage]?.hash !== stageHash(next, stage))
    .map(({ stage, text }) => `After stage ${stage} was signed, this failing answer was taken back: "${text}"`);
  const message =
    'This takes back a failing answer of a stage that has been signed. Give the reason for the correction.';
  return [...writes, ...correctionWrites(content, changes, form, message, actor)];
}
