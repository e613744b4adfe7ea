import { replaceableSlides, saveSlide, slideForm, type SlideForm } from '../actions/slides';
import { requiredText } from '../actions/typed-text';
import { isCounted } from '../outcome/slides';
import type { TestContent } from '../records/content';
import type { Pump, Slide, WithId } from '../records/types';
import { Refusal, type Actor, type Write } from '../records/writes';

/** A slide as it stands in its form. `replaces` is empty once the analyst has said that it replaces nothing. */
export interface SlideEntry extends SlideForm {
  voided?: boolean;
}

export const slideEntry = (slide: WithId<Slide>): SlideEntry => ({
  ...slideForm(slide),
  voided: slide.voidReason !== undefined,
  replaces: slide.replaces ?? '',
});

/** The slides that this one may replace, with the one that it does. Once it is counted, it can take on no other. */
export function replacementChoices(content: TestContent, { id, kind }: SlideEntry): WithId<Slide>[] {
  if (kind === 'fieldBlank') return [];
  const saved = content.slides.find((slide) => slide.id === id);
  const open = saved && isCounted(saved) ? [] : replaceableSlides(content);
  return [...open, ...content.slides.filter((slide) => slide.id === saved?.replaces)].filter(
    (slide) => slide.id !== id,
  );
}

/** A sample taken after one that needs replacing is probably its replacement, and after its count it is too late to say. */
export function mustSayIfReplacement(content: TestContent, entry: SlideEntry): boolean {
  const runOf = ({ pumpId }: Pick<Slide, 'pumpId'>): Pump | undefined => content.pumps.find(({ id }) => id === pumpId);
  const own = runOf(entry);
  if (entry.replaces !== undefined || !own) return false;
  return replacementChoices(content, entry)
    .map(runOf)
    .some((earlier) => earlier && earlier.wearerId === own.wearerId && earlier.startAt < own.startAt);
}

export function saveSlideEntry(content: TestContent, { voided, ...entry }: SlideEntry, actor: Actor): Write[] {
  if (mustSayIfReplacement(content, entry)) throw new Refusal('Say whether this sample is a replacement.', 'replaces');
  const voidReason =
    voided && entry.kind === 'sample'
      ? requiredText(entry.voidReason, 'voidReason', 'Say why the sample is void.', 'long')
      : '';
  return saveSlide(content, { ...entry, voidReason }, actor);
}
