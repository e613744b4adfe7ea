import Big from 'big.js';
import { cached } from '../cached';
import { minutesOf, withoutOverlaps, worstAverage, type Exposure } from '../method/exposure';
import { FIGURES } from '../method/figures';
import { sum } from '../method/sample';
import type { Method } from '../records/kinds';
import type { Pump, Slide, Wearer, WithId } from '../records/types';
import { minuteOf } from '../time';
import type { Average, Measurement, SlideResult, WearerResult } from './results';

interface WornSample {
  result: SlideResult;
  start: number;
}

const isQuantified = (measurement: Measurement): boolean => !measurement.reported.startsWith('<');
const counts = ({ state, replacedBy }: SlideResult): boolean => state === 'counted' && !replacedBy;

function exposures(samples: WornSample[], bound: 'lower' | 'upper'): Exposure[] {
  return samples.flatMap(({ result: { measurement, minutes = 0 }, start }) => {
    if (!measurement) return [];
    const belowLimit = bound === 'lower' ? '0' : measurement.limit;
    return { start, end: start + minutes, fml: isQuantified(measurement) ? measurement.calculated : belowLimit };
  });
}

function wearerResult(wearer: WithId<Wearer>, samples: WornSample[], unmounted: boolean, method: Method): WearerResult {
  const live = samples.filter(({ result }) => counts(result));
  const litres = sum(live.map(({ result }) => result.volumeL ?? 0));
  const base = {
    wearerId: wearer.id,
    volumeL: litres.toFixed(),
    sampledMinutes: minutesOf(withoutOverlaps(exposures(live, 'lower'))),
  };
  const average = (periodMin: number, limit: string): Average => {
    const over = (some: WornSample[], bound: 'lower' | 'upper'): string =>
      worstAverage(exposures(some, bound), periodMin, wearer.unsampled);
    // A breach shown by a count that was later voided or replaced is still a breach.
    const everything = over(samples, 'lower');
    const shown = new Big(everything).gt(limit) ? samples : live;
    return { lower: over(shown, 'lower'), upper: over(shown, 'upper'), limit };
  };
  const fourHour = average(240, FIGURES.fourHourLimitFml);
  const tenMinute = average(10, FIGURES.tenMinuteLimitFml);
  const periods = { fourHour: { name: '4-hour', ...fourHour }, tenMinute: { name: '10-minute', ...tenMinute } };

  const breaches = Object.values(periods)
    .filter(({ lower, limit }) => new Big(lower).gt(limit))
    .map(({ name, lower, limit }) => `The ${name} average of ${lower} f/ml is over the limit of ${limit} f/ml.`);
  if (breaches.length > 0) return { ...base, fourHour, tenMinute, outcome: 'fail', reason: breaches.join(' ') };

  const figures = live.length > 0 ? { ...base, fourHour, tenMinute } : base;
  if (wearer.purpose === 'activity' || wearer.purpose === 'respirator') return { ...figures, outcome: 'n/a' };

  const { name, upper, limit } = periods[wearer.purpose];
  const strict = method === 'hsg248' && live.length > 0;
  const reason = [
    live.length === 0 && 'No sample has been counted.',
    (unmounted || samples.some(({ result }) => !counts(result) && !result.replacedBy)) &&
      live.length > 0 &&
      'A sample has no result.',
    new Big(upper).gt(limit) &&
      `The ${name} average could be as high as ${upper} f/ml, against a limit of ${limit} f/ml.`,
    strict && live.some(({ result }) => result.driftPercent) && 'A flow drifted: needs a replacement sample.',
    strict &&
      wearer.purpose === 'fourHour' &&
      litres.lt(FIGURES.fourHourMinVolumeL) &&
      `Too little air: needs ${FIGURES.fourHourMinVolumeL} l in all.`,
  ]
    .filter(Boolean)
    .join(' ');
  return reason ? { ...figures, outcome: 'inconclusive', reason } : { ...figures, outcome: 'pass' };
}

/** Each wearer's averages, and the slides again with those that show a breach marked as failing counts. */
export const evaluateWearers = cached(
  (
    results: SlideResult[],
    slides: WithId<Slide>[],
    pumps: WithId<Pump>[],
    wearers: WithId<Wearer>[],
    method: Method,
  ): { slides: SlideResult[]; wearers: WearerResult[] } => {
    const failing = new Set<SlideResult>();
    const wearerResults = wearers.map((wearer) => {
      const samples = results.flatMap((result, index) => {
        const pump = pumps.find(({ id }) => id === slides[index]?.pumpId);
        return pump?.wearerId === wearer.id ? { result, start: minuteOf(pump.startAt) } : [];
      });
      const unmounted = pumps.some(
        ({ id, wearerId }) => wearerId === wearer.id && !slides.some(({ pumpId }) => pumpId === id),
      );
      const judged = wearerResult(wearer, samples, unmounted, method);
      for (const { result } of judged.outcome === 'fail' ? samples : []) {
        if (result.measurement && isQuantified(result.measurement)) failing.add(result);
      }
      return judged;
    });
    const asFailing = ({ replacedBy, verdict, note, ...result }: SlideResult): SlideResult => ({
      ...result,
      state: 'counted',
      reported: result.measurement?.reported ?? result.reported,
      failingCount: true,
    });
    return {
      wearers: wearerResults,
      slides: results.map((result) => (failing.has(result) ? asFailing(result) : result)),
    };
  },
);
