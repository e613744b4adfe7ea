import Big from 'big.js';
import { FIGURES } from '../method/figures';
import { bestLimit, quotient, sum, volumeL } from '../method/sample';
import { poolOf, runOf } from '../outcome/slides';
import type { TestContent } from '../records/content';
import type { Decimal, Instant, Pump, WithId } from '../records/types';
import { addMinutes, formatTime, minutesBetween } from '../time';

/** How far a run has got. Until the end flow is known, the litres assume that the start flow has held. */
export interface RunProgress {
  minutes: number;
  litres: Decimal;
  /** Absent for a sample that is taken for information, or whose partners already have the air, and so has no least volume. */
  need?: { litres: Decimal; at: Instant; minutesLeft: number };
  /** What stopping at this point costs, when it is short. */
  cost?: string;
}

const SHORT_PERIOD_MIN = 10;

const roundedUp = (top: Big, bottom: Big.BigSource): Big => quotient(top, bottom, 0, Big.roundUp);

/** The other runs whose air counts towards the same measurement: the wearer's, or the pool's. */
function partners({ pumps, slides }: TestContent, pump: WithId<Pump>): Pump[] {
  const pool = poolOf({ pumps, slides }, slides.find(({ pumpId }) => pumpId === pump.id)?.id);
  return pumps.filter((other) => {
    const slide = slides.find(({ pumpId }) => pumpId === other.id);
    if (other.id === pump.id || slide?.voidReason || slide?.kind === 'dirty') return false;
    return pump.wearerId ? other.wearerId === pump.wearerId : pool.some((member) => member === slide);
  });
}

/** This run's part of a total: what finished partners have left over, shared with those still running. */
function shareOf(totalL: number, others: Pump[]): Big {
  const taken = sum(others.flatMap((other) => runOf(other) ?? []).map(volumeL));
  const left = new Big(totalL).minus(taken);
  return left.gt(0) ? roundedUp(left, 1 + others.filter(({ endAt }) => !endAt).length) : new Big(0);
}

function neededL(content: TestContent, pump: WithId<Pump>, flowLpm: Big): Big | undefined {
  if (content.test.testType !== 'personal') return shareOf(FIGURES.standardVolumeL, partners(content, pump));
  const purpose = content.wearers.find(({ id }) => id === pump.wearerId)?.purpose;
  if (purpose === 'fourHour') return shareOf(FIGURES.fourHourMinVolumeL, partners(content, pump));
  if (purpose !== 'tenMinute') return undefined;
  // The whole period, and enough air for the sample's own limit to be within the exposure limit.
  const forLimit = roundedUp(
    new Big(FIGURES.clearanceIndicatorFml).times(FIGURES.standardLitreFields),
    new Big(FIGURES.tenMinuteLimitFml).times(FIGURES.personalStopFields),
  );
  const forPeriod = flowLpm.times(SHORT_PERIOD_MIN);
  return forLimit.gt(forPeriod) ? forLimit : forPeriod;
}

function consequence(content: TestContent, pump: WithId<Pump>, litres: Big): string {
  if (content.test.method === 'fixedLimit') return 'Under the fixed limit this does not change the verdict.';
  if (content.test.testType === 'personal') return 'The wearer may need a further sample before the result can pass.';
  if (partners(content, pump).length > 0) return 'The other filters of the pool must make it up.';
  if (litres.eq(0)) return 'No air has been sampled yet.';
  const limit = `The lowest result that it can report is <${bestLimit(litres.toFixed())} f/ml`;
  return content.test.testType === 'background' ? `${limit}.` : `${limit}, so it cannot pass unless it is pooled.`;
}

/** A run's progress at its end, or at `now` while it has none. */
export function runProgress(content: TestContent, pump: WithId<Pump>, now: Date): RunProgress {
  const minutes = Math.max(0, minutesBetween(pump.startAt, pump.endAt ?? now));
  const flowLpm = new Big(pump.flowStartLpm).plus(pump.flowEndLpm ?? pump.flowStartLpm).times('0.5');
  const litres = flowLpm.times(minutes);
  const needed = neededL(content, pump, flowLpm);
  if (!needed || needed.eq(0)) return { minutes, litres: litres.toFixed() };

  const neededMin = roundedUp(needed, flowLpm).toNumber();
  const minutesLeft = Math.max(0, neededMin - minutes);
  const need = { litres: needed.toFixed(), at: addMinutes(pump.startAt, neededMin), minutesLeft };
  if (minutesLeft === 0) return { minutes, litres: litres.toFixed(), need };
  const cost = [
    `This is ${needed.minus(litres).toFixed()} l short of ${need.litres} l.`,
    consequence(content, pump, litres),
    `It has enough at ${formatTime(need.at)}, ${minutesLeft} min later.`,
  ].join(' ');
  return { minutes, litres: litres.toFixed(), need, cost };
}
