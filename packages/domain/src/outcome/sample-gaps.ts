import Big from 'big.js';
import { cached } from '../cached';
import { FIGURES } from '../method/figures';
import type { Pump, Slide, Test, WithId } from '../records/types';
import type { Gap } from './gap';
import type { Place, SlideResult } from './results';
import { runOf } from './slides';

export const pumpName = ({ equipmentRef, location }: Pump): string => `Pump ${equipmentRef} (${location})`;

/** One result for each measurement that counts: a pool once, and no blank, void, dirty or replaced slide. */
function measurements(results: SlideResult[]): SlideResult[] {
  const live = results.filter(({ state, replacedBy }) => !replacedBy && (state === 'counted' || state === 'awaiting'));
  return live.filter((result) => !result.pool || live.find(({ pool }) => pool === result.pool) === result);
}

function meetsEightyPercentRule(taken: SlideResult[], all: SlideResult[]): boolean {
  const { looseRuleMinSamples, looseRulePercent, looseRuleCeilingFml, clearanceIndicatorFml } = FIGURES;
  const below = (fml: string): number =>
    taken.filter(({ measurement }) => measurement && new Big(measurement.calculated).lt(fml)).length;
  return (
    taken.length >= looseRuleMinSamples &&
    taken.every(({ measurement }) => measurement?.limit === clearanceIndicatorFml) &&
    !all.some(({ driftPercent, replacedBy }) => driftPercent && !replacedBy) &&
    below(looseRuleCeilingFml) === taken.length &&
    below(clearanceIndicatorFml) * 100 >= taken.length * looseRulePercent
  );
}

function slideGap(slide: WithId<Slide>, result: SlideResult): Omit<Gap, 'place'> | undefined {
  const name = result.pool ? `Pool ${result.pool}` : `Sample ${slide.label}`;
  switch (result.state) {
    case 'uncountable':
      return { verdict: 'fail', text: `Slide ${slide.label} is too dirty to count and has not been replaced.` };
    case 'void':
      return { verdict: 'inconclusive', text: `${name} is void and has not been replaced.` };
    case 'awaiting':
      return { verdict: 'inconclusive', text: `Sample ${slide.label}: ${result.reported}.`, blocks: true };
    case 'counted':
      if (result.verdict === 'inconclusive') return { verdict: 'inconclusive', text: `${name}: ${result.note}` };
      if (result.verdict !== 'fail') return undefined;
      return {
        verdict: 'fail',
        text: `${name} is calculated at ${result.measurement?.calculated} f/ml, which is not below ${FIGURES.clearanceIndicatorFml} f/ml.`,
      };
    case 'blank':
      return undefined;
  }
}

function pumpGap(pump: WithId<Pump>, slides: WithId<Slide>[]): Omit<Gap, 'place'> | undefined {
  const name = pumpName(pump);
  const mounted = slides.filter(({ pumpId }) => pumpId === pump.id);
  if (!pump.endAt) return { verdict: 'inconclusive', text: `${name} is still running.`, blocks: true };
  // A pump that failed has no end flow to give.
  if (!runOf(pump) && !mounted.some(({ voidReason }) => voidReason)) {
    return { verdict: 'inconclusive', text: `${name} has no end flow.`, blocks: true };
  }
  // It must not block: two tablets may each have added one that can never be deleted.
  if (mounted.length > 1)
    return { verdict: 'inconclusive', text: `${name} has more than one slide.`, warningKey: `two-slides-${pump.id}` };
  if (mounted.length === 0)
    return { verdict: 'inconclusive', text: `${name} has no slide.`, warningKey: `no-slide-${pump.id}` };
  return undefined;
}

/** What the pumps and slides fail on, or lack. */
export const sampleGaps = cached(
  (
    results: SlideResult[],
    slides: WithId<Slide>[],
    pumps: WithId<Pump>[],
    test: Test,
  ): { gaps: Gap[]; taken: number; tolerated: boolean } => {
    const placeOf = (id: string): Place => ({
      step: 'sampling',
      id,
      ...(test.testType === 'fourStage' && { stage: 3 }),
    });
    const taken = measurements(results);
    const tolerated =
      test.testType === 'fourStage' &&
      test.eightyPercentRule &&
      taken.some(({ verdict }) => verdict === 'fail') &&
      meetsEightyPercentRule(taken, results);

    const ofPumps = pumps.flatMap((pump) => {
      const gap = pumpGap(pump, slides);
      return gap ? { ...gap, place: placeOf(pump.id) } : [];
    });
    const ofSlides = slides.flatMap((slide, index) => {
      const result = results[index];
      if (!result || result.replacedBy) return [];
      if (result.state === 'counted' && (tolerated || !taken.includes(result))) return [];
      if (result.state === 'awaiting' && ofPumps.some(({ place }) => place.id === slide.pumpId)) return [];
      const gap = slideGap(slide, result);
      const place: Place =
        result.reported === 'awaiting site setup' ? { step: 'setup', id: 'graticuleDiamUm' } : placeOf(slide.id);
      return gap ? { ...gap, place: { ...placeOf(slide.id), ...place } } : [];
    });
    return { gaps: [...ofPumps, ...ofSlides], taken: taken.length, tolerated };
  },
);
