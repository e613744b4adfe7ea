import { evaluateTest } from '../outcome/evaluate';
import { isCounted } from '../outcome/slides';
import { applyRecords, type TestContent } from '../records/content';
import type { Slide } from '../records/types';
import { childWrite, Refusal, type Actor, type Write } from '../records/writes';
import { requiredText } from './typed-text';

/** The field of the refusal that asks for a correction's reason. Show an input for it, and call the action again. */
export const CORRECTION_REASON = 'correctionReason';

export interface Correctable {
  correctionReason?: string;
}

const countOf = (slide: Slide): string =>
  isCounted(slide) ? `${slide.fibres} fibres in ${slide.fields} fields` : 'no count';

/**
 * Every edit that can move a result passes through here. A failing count may not be removed or set aside, and any
 * other change to it (its count, its pump's figures, the diameters) needs a reason, which is kept and printed.
 */
export function guardFailingCounts(
  content: TestContent,
  writes: Write[],
  { correctionReason }: Correctable,
  actor: Actor,
): Write[] {
  const failing = evaluateTest(content).slides.filter(({ failingCount }) => failingCount);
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
  if (changes.length === 0) return writes;

  const reason = requiredText(
    correctionReason,
    CORRECTION_REASON,
    'This changes a failing result. Give the reason for the correction.',
    'long',
  );
  const correction = { reason, at: actor.now().toISOString(), by: actor.userId };
  return [
    ...writes,
    ...changes.map((change) => childWrite(content.id, 'correction', actor.newId(), { change, ...correction })),
  ];
}
