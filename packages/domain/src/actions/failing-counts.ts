import { FIGURES } from '../method/figures';
import { evaluateTest } from '../outcome/evaluate';
import type { SlideResult } from '../outcome/results';
import { isCounted, opticsOf } from '../outcome/slides';
import { applyRecords, type TestContent } from '../records/content';
import type { Slide } from '../records/types';
import { childWrite, Refusal, type Actor, type Write } from '../records/writes';
import { requiredText } from './typed-text';

/** The field of the refusal that asks for a correction's reason. Show an input for it, and call the action again. */
export const CORRECTION_REASON = 'correctionReason';

export interface Correctable {
  correctionReason?: string;
}

/** Records each change with its reason, or refuses with `message` when there is a change and no reason. */
export function correctionWrites(
  content: TestContent,
  changes: string[],
  { correctionReason }: Correctable,
  message: string,
  actor: Actor,
): Write[] {
  return changes.map((change) =>
    childWrite(content.id, 'correction', actor.newId(), {
      change,
      reason: requiredText(correctionReason, CORRECTION_REASON, message, 'long'),
      at: actor.now().toISOString(),
      by: actor.userId,
    }),
  );
}

export const countOf = (slide: Slide): string =>
  isCounted(slide) ? `${slide.fibres} fibres in ${slide.fields} fields` : 'no count';

const hasEnded = ({ pumps }: TestContent, { pumpId }: Slide): boolean =>
  pumps.some(({ id, endAt }) => id === pumpId && endAt);

/** The slides' results if each missing diameter or end flow turns out to be the usual one. */
function likelyResults(content: TestContent): SlideResult[] {
  const { setup, pumps } = content;
  if (opticsOf(setup) && pumps.every(({ endAt, flowEndLpm }) => !endAt || flowEndLpm))
    return evaluateTest(content).slides;
  return evaluateTest({
    ...content,
    setup: { filterDiamMm: FIGURES.defaultFilterDiamMm, graticuleDiamUm: FIGURES.nominalGraticuleDiamUm, ...setup },
    pumps: pumps.map((pump) => ({ flowEndLpm: pump.flowStartLpm, ...pump })),
  }).slides;
}

/**
 * Every edit that can move a result passes through here. A failing count may not be removed or set aside, and any
 * other change to it (its count, its pump's figures, the diameters) needs a reason, which is kept and printed.
 * A high count is guarded from the moment it is saved, even while a figure that its result needs is still to come.
 */
export function guardFailingCounts(content: TestContent, writes: Write[], form: Correctable, actor: Actor): Write[] {
  const likely = likelyResults(content);
  const failing = evaluateTest(content).slides.filter(
    ({ failingCount, measurement }, index) => failingCount || (!measurement && likely[index]?.failingCount),
  );
  if (failing.length === 0) return writes;
  const next = applyRecords(content, writes);
  const after = evaluateTest(next).slides;

  const changes = failing.flatMap((before) => {
    const was = content.slides.find(({ id }) => id === before.slideId);
    const slide = next.slides.find(({ id }) => id === before.slideId);
    const now = after.find(({ slideId }) => slideId === before.slideId);
    if (!was) return [];
    if (!slide || !now || slide.kind !== was.kind || slide.voidReason !== was.voidReason || !isCounted(slide)) {
      throw new Refusal(
        `${was.label} has a failing count, so it cannot be voided, marked dirty, cleared or deleted. Correct it if it was mistyped, or make a new attempt.`,
      );
    }
    if (!hasEnded(next, slide))
      throw new Refusal(`${was.label} has a failing count, so its pump run must keep its end.`);
    // Entering the figure that it was waiting for is no correction.
    if (!before.failingCount && countOf(slide) === countOf(was)) return [];
    const moved = before.measurement !== undefined && before.measurement.calculated !== now.measurement?.calculated;
    if (now.failingCount && !moved && countOf(slide) === countOf(was)) return [];
    // Counting the rest of a pool settles a filter that failed alone; that is no correction.
    if (!before.measurement && now.measurement && countOf(slide) === countOf(was) && now.volumeL === before.volumeL)
      return [];
    const figures = (counted: Slide, result: typeof before): string =>
      [
        countOf(counted),
        result.volumeL && `${result.volumeL} l`,
        result.measurement && `${result.measurement.calculated} f/ml`,
      ]
        .filter(Boolean)
        .join(', ');
    const [from, to] = [figures(was, before), figures(slide, now)];
    return from === to
      ? `${was.label} (${from}) no longer shows a failure`
      : `${was.label} was corrected from ${from} to ${to}`;
  });
  const message = 'This changes a failing result. Give the reason for the correction.';
  return [...writes, ...correctionWrites(content, changes, form, message, actor)];
}
