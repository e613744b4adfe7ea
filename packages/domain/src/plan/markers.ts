import type { TestContent } from '../records/content';
import { SLIDE_KIND_NAMES } from '../records/kinds';

/** Something that can be marked on the plan. */
export interface MarkerSource {
  id: string;
  label: string;
  location: string;
}

/** A pump run and its slide were in one place, so they share one marker. A slide with no pump has its own. */
export function markerSources({ pumps, slides }: Pick<TestContent, 'pumps' | 'slides'>): MarkerSource[] {
  const labelByPump = new Map(slides.map((slide) => [slide.pumpId, slide.label]));
  return [
    ...pumps.map(({ id, equipmentRef, location }) => ({
      id,
      label: labelByPump.has(id) ? `${labelByPump.get(id)} · ${equipmentRef}` : equipmentRef,
      location,
    })),
    ...slides
      .filter((slide) => !slide.pumpId)
      .map(({ id, label, kind }) => ({ id, label, location: SLIDE_KIND_NAMES[kind] })),
  ];
}

/** Sources by each id that a marker's `refId` may hold. */
export function markerSourcesByRef(content: Pick<TestContent, 'pumps' | 'slides'>): Map<string, MarkerSource> {
  const sources = new Map(markerSources(content).map((source) => [source.id, source]));
  for (const { id, pumpId } of content.slides) {
    const ofPump = pumpId && sources.get(pumpId);
    if (ofPump) sources.set(id, ofPump);
  }
  return sources;
}
