import { FIGURES } from '../method/figures';
import { parseQuantity, QUANTITIES } from '../method/quantities';
import { evaluateTest } from '../outcome/evaluate';
import { canPool, isCounted, runOf } from '../outcome/slides';
import type { TestContent } from '../records/content';
import type { SlideKind } from '../records/kinds';
import type { Pump, Slide, WithId } from '../records/types';
import { Refusal, type Actor, type Write } from '../records/writes';
import { correctionWrites, guardFailingCounts, type Correctable } from './failing-counts';
import { itemOf, itemRemoval, itemWrite } from './items';
import { defined, optionalText, requiredText } from './typed-text';

/** A slide as typed. Without `id` it is a new one; with empty fibres it is awaiting its count. */
export interface SlideForm extends Correctable {
  id?: string;
  kind: SlideKind;
  label: string;
  pumpId?: string;
  fibres?: string;
  fields?: string;
  tally?: Slide['tally'];
  comment?: string;
  voidReason?: string;
  replaces?: string;
}

export const slideForm = (slide: WithId<Slide>): SlideForm => ({ ...slide, fields: slide.fields?.toString() });

/** The next free label: S1, S2… for samples and B1, B2… for blanks. */
export function nextSlideLabel({ slides }: TestContent, kind: SlideKind): string {
  const prefix = kind === 'fieldBlank' ? 'B' : 'S';
  const numbers = slides.map(({ label }) => Number(new RegExp(`^${prefix}(\\d{1,6})$`, 'i').exec(label)?.[1] ?? 0));
  return `${prefix}${Math.max(0, ...numbers) + 1}`;
}

/** The pump runs that a slide may take: those without one, and its own. */
export const freePumps = ({ pumps, slides }: TestContent, slideId?: string): WithId<Pump>[] =>
  pumps.filter((pump) => !slides.some(({ id, pumpId }) => pumpId === pump.id && id !== slideId));

/** The dirty, void and inconclusive slides that nothing replaces yet. */
export function replaceableSlides(content: TestContent): WithId<Slide>[] {
  const { slides } = evaluateTest(content);
  return content.slides.filter((slide, index) => {
    const result = slides[index];
    if (
      !result ||
      result.failingCount ||
      result.replacedBy ||
      content.slides.some(({ replaces }) => replaces === slide.id)
    )
      return false;
    const personalDrift = result.state === 'counted' && !result.verdict && result.driftPercent !== undefined;
    return result.state === 'uncountable' || result.verdict === 'inconclusive' || personalDrift;
  });
}

function countOf(form: SlideForm, earlier: Slide | undefined, actor: Actor): Partial<Slide> {
  if (form.kind === 'dirty') return {};
  const fibres = parseQuantity(QUANTITIES.fibres, form.fibres ?? '', 'fibres');
  const typedFields = parseQuantity(QUANTITIES.fields, form.fields ?? '', 'fields');
  const fields = typedFields === undefined ? undefined : Number(typedFields);
  if (fibres === undefined) return { fields };
  if (fields === undefined) throw new Refusal('Say how many fields were counted.', 'fields');

  const tallied =
    form.tally?.fields.length === fields && form.tally.fields.reduce((a, b) => a + b, 0) === Number(fibres);
  const same = earlier?.fibres === fibres && earlier.fields === fields;
  return {
    fibres,
    fields,
    tally: tallied ? form.tally : undefined,
    countedAt: same ? earlier.countedAt : actor.now().toISOString(),
    countedBy: same ? earlier.countedBy : actor.userId,
  };
}

function checkReplacement(content: TestContent, slide: WithId<Slide>, earlier: Slide | undefined): void {
  if (!slide.replaces || slide.replaces === earlier?.replaces) return;
  if (slide.replaces === slide.id || !replaceableSlides(content).some(({ id }) => id === slide.replaces)) {
    throw new Refusal('Only a dirty, void or inconclusive slide can be replaced, and only once.', 'replaces');
  }
  if (earlier && isCounted(earlier))
    throw new Refusal('A sample that has already been counted cannot become a replacement.', 'replaces');
  const wearerOf = ({ pumpId }: Slide): string | undefined => content.pumps.find(({ id }) => id === pumpId)?.wearerId;
  if (wearerOf(slide) !== wearerOf(itemOf(content, 'slide', slide.replaces))) {
    throw new Refusal('A replacement must be worn by the same person.', 'replaces');
  }
}

export function saveSlide(content: TestContent, form: SlideForm, actor: Actor): Write[] {
  const earlier = content.slides.find(({ id }) => id === form.id);
  const label = requiredText(form.label, 'label', 'Give the slide a label.');
  if (content.slides.some((other) => other.id !== form.id && other.label.toLowerCase() === label.toLowerCase())) {
    throw new Refusal(`Another slide is already labelled ${label}.`, 'label');
  }
  const blank = form.kind === 'fieldBlank';
  if (!blank && !freePumps(content, form.id).some(({ id }) => id === form.pumpId)) {
    const taken = content.pumps.some(({ id }) => id === form.pumpId);
    throw new Refusal(
      taken ? 'That pump run already has a slide.' : 'Choose the pump that took this sample.',
      'pumpId',
    );
  }
  const slide: WithId<Slide> = defined({
    id: form.id ?? actor.newId(),
    kind: form.kind,
    label,
    pumpId: blank ? undefined : form.pumpId,
    ...countOf(form, earlier, actor),
    comment: optionalText(form.comment, 'comment', 'long'),
    voidReason: form.kind === 'sample' ? optionalText(form.voidReason, 'voidReason', 'long') : undefined,
    replaces: blank ? undefined : form.replaces || undefined,
    pool: blank ? undefined : earlier?.pool,
  });
  checkReplacement(content, slide, earlier);
  const writes = guardFailingCounts(content, [itemWrite(content.id, 'slide', slide)], form, actor);
  if (earlier?.kind !== 'dirty' || slide.kind === 'dirty') return writes;
  // A dirty slide fails the test, so taking that back is a correction like any other.
  const message = `${earlier.label} is recorded as dirty. Give the reason for the correction.`;
  return [
    ...writes,
    ...correctionWrites(content, [`${earlier.label} had been recorded as dirty`], form, message, actor),
  ];
}

export function removeSlide(content: TestContent, slideId: string, actor: Actor): Write[] {
  const slide = itemOf(content, 'slide', slideId);
  if (slide.kind === 'dirty' || slide.voidReason || content.slides.some(({ replaces }) => replaces === slideId)) {
    throw new Refusal(`${slide.label} stays on the certificate. Record a replacement for it, or correct it.`);
  }
  if (slide.pool && isCounted(slide))
    throw new Refusal(`${slide.label} has been counted as part of a pool, so it cannot be deleted.`);
  return guardFailingCounts(content, [itemRemoval(content, 'slide', slideId)], {}, actor);
}

/** The slides that could join a pool: uncounted samples of under 480 l that are in none. */
export function poolableSlides(content: TestContent): WithId<Slide>[] {
  if (content.test.testType === 'personal') return [];
  return content.slides.filter((slide) => {
    const pump = content.pumps.find(({ id }) => id === slide.pumpId);
    return (
      slide.kind === 'sample' && !slide.voidReason && !slide.pool && !isCounted(slide) && pump && canPool(runOf(pump))
    );
  });
}

export function poolSlides(content: TestContent, slideIds: string[]): Write[] {
  const slides = poolableSlides(content).filter(({ id }) => slideIds.includes(id));
  if (slides.length < slideIds.length) {
    throw new Refusal(`A pool is declared before counting, and only of filters under ${FIGURES.standardVolumeL} l.`);
  }
  if (slides.length < 2) throw new Refusal('Choose at least two filters.');
  const pool = `P${Math.max(0, ...content.slides.map((slide) => Number(slide.pool?.slice(1)) || 0)) + 1}`;
  return slides.map((slide) => itemWrite(content.id, 'slide', { ...slide, pool }));
}

export function unpoolSlides(content: TestContent, name: string): Write[] {
  const slides = content.slides.filter(({ pool }) => pool === name);
  if (slides.some(isCounted)) throw new Refusal('A pool cannot be changed once one of its filters has been counted.');
  return slides.map(({ pool, ...slide }) => itemWrite(content.id, 'slide', slide));
}
