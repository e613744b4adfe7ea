import Big from 'big.js';
import type { Measurement } from '../outcome/results';
import type { Method } from '../records/kinds';
import type { Decimal } from '../records/types';
import { FIGURES } from './figures';

interface Flows {
  flowStartLpm: Decimal;
  flowEndLpm: Decimal;
}

export interface Run extends Flows {
  minutes: number;
}

export interface CountedRun extends Run {
  fibres: Decimal;
  fields: number;
}

export interface Optics {
  filterDiamMm: Decimal;
  graticuleDiamUm: Decimal;
}

/** Divides and rounds in one step, so that no intermediate rounding can tip a result. */
export function quotient(top: Big, bottom: Big.BigSource, places: number, mode: Big.RoundingMode): Big {
  const Exact = Big();
  Exact.DP = places;
  Exact.RM = mode;
  return new Big(new Exact(top.toFixed()).div(bottom.toString()).toFixed());
}

export const sum = (values: Big.BigSource[]): Big =>
  values.reduce<Big>((total, value) => total.plus(value), new Big(0));

export function volumeL({ flowStartLpm, flowEndLpm, minutes }: Run): Decimal {
  return new Big(flowStartLpm).plus(flowEndLpm).times('0.5').times(minutes).toFixed();
}

/** The drift as a percentage, when it is over the limit. It rounds up, so that it never reads as exactly the limit. */
export function driftPercent({ flowStartLpm, flowEndLpm }: Flows): Decimal | undefined {
  const change = new Big(flowEndLpm).minus(flowStartLpm).abs();
  if (change.lte(new Big(flowStartLpm).times(FIGURES.driftFraction))) return undefined;
  return quotient(change.times(100), flowStartLpm, 1, Big.roundUp).toFixed();
}

const ceiling = (top: number, bottom: Big.BigSource): number =>
  quotient(new Big(top), bottom, 0, Big.roundUp).toNumber();

/** The fields to count on a clearance-type sample of this volume. */
export function fieldsNeeded(litres: Decimal): number {
  return Math.max(FIGURES.minFields, ceiling(FIGURES.standardLitreFields, litres));
}

/** The limit of quantification for a sum of litres × credited fields. */
function limitFor(litreFields: Big): Big {
  const { clearanceIndicatorFml, standardLitreFields, decimalPlaces } = FIGURES;
  const limit = quotient(
    new Big(clearanceIndicatorFml).times(standardLitreFields),
    litreFields,
    decimalPlaces,
    Big.roundUp,
  );
  return limit.lt(clearanceIndicatorFml) ? new Big(clearanceIndicatorFml) : limit;
}

/** The lowest limit that this much air can give, however many fields are counted. */
export function bestLimit(litres: Decimal): Decimal {
  return limitFor(new Big(litres).times(FIGURES.maxFieldsCredited)).toFixed(FIGURES.decimalPlaces);
}

function shortfall(runs: CountedRun[], litres: Big): string {
  const { standardVolumeL, maxFieldsCredited } = FIGURES;
  if (litres.lt(standardVolumeL)) {
    const more = new Big(standardVolumeL).minus(litres).toFixed();
    return `Too little air: needs ${standardVolumeL} l (${more} l more) and ${maxFieldsCredited} fields.`;
  }
  const needed = fieldsNeeded(litres.toFixed());
  const more = runs.reduce((total, run) => total + Math.max(0, needed - run.fields), 0);
  return `Too few fields: needs ${needed}${runs.length > 1 ? ' on each filter' : ''} (${more} more).`;
}

/** The result of one filter, or of several pooled into one measurement. */
export function measure(runs: CountedRun[], optics: Optics, method: Method): Measurement {
  const { clearanceIndicatorFml, decimalPlaces, maxFieldsCredited } = FIGURES;
  const litreFields = (cap: number): Big =>
    sum(runs.map((run) => new Big(volumeL(run)).times(Math.min(run.fields, cap))));
  const litres = sum(runs.map(volumeL));
  const calculated = quotient(
    sum(runs.map((run) => run.fibres))
      .times(1000)
      .times(new Big(optics.filterDiamMm).pow(2)),
    litreFields(Infinity).times(new Big(optics.graticuleDiamUm).pow(2)),
    decimalPlaces,
    Big.roundHalfUp,
  );
  const limit = method === 'hsg248' ? limitFor(litreFields(maxFieldsCredited)) : new Big(clearanceIndicatorFml);
  const figures = {
    volumeL: litres.toFixed(),
    calculated: calculated.toFixed(decimalPlaces),
    limit: limit.toFixed(decimalPlaces),
    reported: calculated.lt(limit) ? `<${limit.toFixed(decimalPlaces)}` : calculated.toFixed(decimalPlaces),
  };
  if (calculated.gte(clearanceIndicatorFml)) return { ...figures, verdict: 'fail' };

  const drift = method === 'hsg248' ? runs.map(driftPercent).find(Boolean) : undefined;
  const reasons = [
    limit.gt(clearanceIndicatorFml) && shortfall(runs, litres),
    drift && `Flow drifted by ${drift}%: needs a replacement sample.`,
  ].filter(Boolean);
  return reasons.length > 0
    ? { ...figures, verdict: 'inconclusive', reason: reasons.join(' ') }
    : { ...figures, verdict: 'pass' };
}
