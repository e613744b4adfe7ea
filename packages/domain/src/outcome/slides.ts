import Big from 'big.js';
import { cached } from '../cached';
import { FIGURES } from '../method/figures';
import { driftPercent, measure, volumeL, type CountedRun, type Optics, type Run } from '../method/sample';
import type { Setup, TestContent } from '../records/content';
import type { Method } from '../records/kinds';
import type { Pump, Slide, WithId } from '../records/types';
import { minutesBetween } from '../time';
import { joined } from '../words';
import type { Measurement, SlideResult } from './results';

/** A pump's finished run, once it has an end and an end flow. */
export function runOf({ startAt, endAt, flowStartLpm, flowEndLpm }: Pump): Run | undefined {
  const minutes = endAt ? minutesBetween(startAt, endAt) : 0;
  return minutes > 0 && flowEndLpm ? { flowStartLpm, flowEndLpm, minutes } : undefined;
}

export function opticsOf({ filterDiamMm, graticuleDiamUm }: Setup): Optics | undefined {
  return filterDiamMm && graticuleDiamUm ? { filterDiamMm, graticuleDiamUm } : undefined;
}

export const isCounted = (slide: Slide): slide is Slide & Required<Pick<Slide, 'fibres' | 'fields'>> =>
  slide.fibres !== undefined && slide.fields !== undefined;

export const canPool = (run: Run | undefined): boolean => !run || new Big(volumeL(run)).lt(FIGURES.standardVolumeL);

interface Filter {
  slide: WithId<Slide>;
  pump?: Pump;
  run?: Run;
  counted?: CountedRun;
  /** Its own figures, whether or not it is pooled, void or replaced. */
  own?: Measurement;
}

const filterOf = cached((slide: WithId<Slide>, pump: Pump | undefined, setup: Setup, method: Method): Filter => {
  const run = pump && runOf(pump);
  const optics = opticsOf(setup);
  const counted = run && isCounted(slide) ? { ...run, fibres: slide.fibres, fields: slide.fields } : undefined;
  return { slide, pump, run, counted, own: counted && optics && measure([counted], optics, method) };
});

const isLive = (slide: Slide): boolean => slide.kind === 'sample' && !slide.voidReason;

/** The filters that are measured with this one, itself included. One that is void, dirty or has 480 l stands alone. */
export function poolOf({ slides, pumps }: Pick<TestContent, 'slides' | 'pumps'>, slideId?: string): WithId<Slide>[] {
  const name = slides.find(({ id }) => id === slideId)?.pool;
  if (!name) return [];
  const members = slides.filter((slide) => {
    if (slide.pool !== name || !isLive(slide)) return false;
    const pump = pumps.find(({ id }) => id === slide.pumpId);
    return canPool(pump && runOf(pump));
  });
  return members.length > 1 && members.some(({ id }) => id === slideId) ? members : [];
}

/** The slide that now stands in for this one: the end of its chain of replacements, if that is a live sample. */
function standIn(id: string, replacers: Map<string, WithId<Slide>>): WithId<Slide> | undefined {
  let slide = replacers.get(id);
  for (let steps = 0; slide && steps < replacers.size; steps += 1) {
    const next = replacers.get(slide.id);
    if (!next) return isLive(slide) ? slide : undefined;
    slide = next;
  }
  return undefined;
}

function awaiting({ pump, run, counted, own }: Filter): string {
  if (!pump) return 'no pump run';
  if (!run) return pump.endAt ? 'awaiting end flow' : 'pump running';
  if (!counted) return 'awaiting count';
  return own ? 'awaiting pool' : 'awaiting site setup';
}

function blankResult(slide: WithId<Slide>): SlideResult {
  const reported = isCounted(slide) ? `${slide.fibres} in ${slide.fields} fields` : 'not counted';
  return { slideId: slide.id, state: 'blank', reported, failingCount: false };
}

function resultOf(filter: Filter, measurement: Measurement | undefined, judged: boolean): SlideResult {
  const { slide, run, own } = filter;
  const fails = judged && measurement?.verdict === 'fail';
  const base = {
    slideId: slide.id,
    minutes: run?.minutes,
    volumeL: run && volumeL(run),
    driftPercent: run && driftPercent(run),
    measurement,
    failingCount: fails || (judged && own?.verdict === 'fail'),
  };
  // A failing count stands whatever else its record says, so that no merge of edits can hide it.
  if (slide.kind === 'dirty' && !fails)
    return { ...base, state: 'uncountable', reported: 'uncountable', verdict: 'fail' };
  if (slide.voidReason && !fails) {
    return { ...base, state: 'void', reported: 'void', verdict: 'inconclusive', note: `Void: ${slide.voidReason}` };
  }
  if (!measurement) return { ...base, state: 'awaiting', reported: awaiting(filter) };
  const judgement = judged && { verdict: measurement.verdict, note: measurement.reason };
  return { ...base, state: 'counted', reported: measurement.reported, ...judgement };
}

/** Each slide's result. `judged` is false for personal samples, which are not compared with the clearance indicator. */
export const evaluateSlides = cached(
  (slides: WithId<Slide>[], pumps: WithId<Pump>[], setup: Setup, method: Method, judged: boolean): SlideResult[] => {
    const pumpsById = new Map(pumps.map((pump) => [pump.id, pump]));
    const filters = slides.map((slide) => filterOf(slide, pumpsById.get(slide.pumpId ?? ''), setup, method));
    const replacers = new Map(slides.flatMap((slide) => (slide.replaces ? [[slide.replaces, slide] as const] : [])));
    const optics = opticsOf(setup);

    return filters.map((filter) => {
      if (filter.slide.kind === 'fieldBlank') return blankResult(filter.slide);
      const pool = judged && filter.slide.pool ? poolOf({ slides, pumps }, filter.slide.id) : [];
      const pooled = pool.length > 0;
      const members = pooled ? filters.filter(({ slide }) => pool.includes(slide)) : [filter];
      const runs = members.flatMap(({ counted }) => counted ?? []);
      const together = pooled && optics && runs.length === members.length ? measure(runs, optics, method) : undefined;
      const result = resultOf(filter, pooled ? together : filter.own, judged);
      if (pooled) result.pool = filter.slide.pool;

      // A pool is one measurement, so replacing one of its filters replaces them all.
      const replacement = members.map(({ slide }) => standIn(slide.id, replacers)).find(Boolean);
      const stands = result.state === 'counted' ? result.verdict === 'fail' : result.state === 'awaiting';
      if (!replacement || stands) return result;
      const note = joined([result.note?.replace(/\.?$/, '.'), `Replaced by ${replacement.label}.`], ' ');
      return { ...result, replacedBy: replacement.label, note };
    });
  },
);
