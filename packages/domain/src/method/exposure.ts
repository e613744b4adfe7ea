import Big from 'big.js';
import type { Unsampled } from '../records/kinds';
import type { Decimal } from '../records/types';
import { FIGURES } from './figures';
import { quotient, sum } from './sample';

/** A concentration over the minutes from `start` up to `end`. */
export interface Exposure {
  start: number;
  end: number;
  fml: Decimal;
}

/** The same time without overlaps. Where two samples ran together, the higher stands. */
export function withoutOverlaps(exposures: Exposure[]): Exposure[] {
  const edges = [...new Set(exposures.flatMap(({ start, end }) => [start, end]))].sort((a, b) => a - b);
  return edges.flatMap((start, index) => {
    const end = edges[index + 1] ?? start;
    const [highest] = exposures
      .filter((each) => each.start <= start && each.end > start)
      .sort((a, b) => new Big(b.fml).cmp(a.fml));
    return highest ? [{ start, end, fml: highest.fml }] : [];
  });
}

export const minutesOf = (exposures: Exposure[]): number =>
  exposures.reduce((total, { start, end }) => total + end - start, 0);

const doseOf = (exposures: Exposure[]): Big =>
  sum(exposures.map(({ start, end, fml }) => new Big(fml).times(end - start)));

/**
 * The average over the worst continuous period of this length. The period stays between the first sample's start and
 * the last one's end where it fits. Unsampled minutes count as nothing, or as the mean of the sampled ones.
 */
export function worstAverage(exposures: Exposure[], periodMin: number, unsampled: Unsampled): Decimal {
  const spans = withoutOverlaps(exposures);
  const first = spans[0]?.start ?? 0;
  const latestStart = Math.max(first, (spans.at(-1)?.end ?? 0) - periodMin);
  const sampledMin = Math.max(1, minutesOf(spans));
  const wholeDose = unsampled === 'same' ? doseOf(spans) : new Big(0);

  // The average changes linearly between edges, so the worst period starts or ends on one.
  const starts = spans.flatMap(({ start, end }) => [start, end, start - periodMin, end - periodMin]);
  let worst = new Big(0);
  for (const from of new Set(starts.map((start) => Math.min(Math.max(start, first), latestStart)))) {
    const inside = spans
      .map((span) => ({ ...span, start: Math.max(span.start, from), end: Math.min(span.end, from + periodMin) }))
      .filter(({ start, end }) => end > start);
    // Scaled by the sampled minutes, so that the only division is the last.
    const dose = doseOf(inside)
      .times(sampledMin)
      .plus(wholeDose.times(periodMin - minutesOf(inside)));
    if (dose.gt(worst)) worst = dose;
  }
  return quotient(worst, sampledMin * periodMin, FIGURES.decimalPlaces, Big.roundHalfUp).toFixed(FIGURES.decimalPlaces);
}
