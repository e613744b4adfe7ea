import { stageHash } from '../issue/hashes';
import type { TestContent } from '../records/content';
import { STAGES } from '../records/kinds';
import { worstOutcome, type Gap } from './gap';
import type { StageResult } from './results';

function lockMessage({ stage, evidence }: StageResult): string {
  if (evidence === 'fail')
    return `Stage ${stage} failed, so the later stages are locked. Issue the failed certificate, then start the next attempt.`;
  return evidence === 'pass' ? `Locked until stage ${stage} is signed.` : `Locked until stage ${stage} passes.`;
}

export function evaluateStages(content: TestContent, gaps: Gap[], airOmitted: boolean): StageResult[] {
  const stages: StageResult[] = [];
  for (const stage of STAGES) {
    const evidence =
      worstOutcome(gaps.filter(({ place }) => place.stage === stage).map(({ verdict }) => verdict)) ?? 'pass';
    const signOff = content.signOffs[stage];
    const signed = signOff !== undefined && signOff.hash === stageHash(content, stage);
    const holdUp = stages.find(({ verdict }) => verdict !== 'pass');
    // A locked stage is left off the certificate, unless that would hide a failure or samples that were taken.
    const matters = evidence === 'fail' || (stage === 3 && content.pumps.length > 0);
    stages.push({
      stage,
      evidence,
      signed,
      verdict: evidence === 'pass' && (!signed || holdUp) ? 'inconclusive' : evidence,
      locked: holdUp && lockMessage(holdUp),
      omitted: stage === 3 && airOmitted,
      printed: !holdUp || (matters && stages.every((earlier) => earlier.evidence !== 'fail')),
    });
  }
  return stages;
}

/** The gaps that bear on a clearance: those of the stages reached, and the stages that are unsigned or not reached. */
export function clearanceGaps(stages: StageResult[], gaps: Gap[]): Gap[] {
  const failed = stages.some(({ evidence }) => evidence === 'fail');
  return stages.flatMap(({ stage, locked, printed, evidence, signed }): Gap[] => {
    const place = { step: 'questions', stage } as const;
    const own = gaps.filter((gap) => gap.place.stage === stage);
    if (locked) {
      if (failed && !printed) return [];
      const failures = own.filter(({ verdict }) => verdict === 'fail');
      const ofSamples = own.filter(
        (gap) => gap.verdict !== 'fail' && gap.place.step !== 'questions' && (printed || gap.blocks),
      );
      const unreached: Gap[] = failed
        ? []
        : [{ verdict: 'inconclusive', text: `Stage ${stage} was not reached.`, place }];
      return [...failures, ...unreached, ...ofSamples];
    }
    if (evidence !== 'pass' || signed) return own;
    return [
      { verdict: 'inconclusive', text: `Stage ${stage} is not signed.`, place, warningKey: `unsigned-stage-${stage}` },
    ];
  });
}
