import { FIGURES } from '../method/figures';
import type { Day, Slide, WithId } from '../records/types';
import { dayOf } from '../time';

/** The fields that an analyst counted on a day. An amendment's copy of a slide has the same id, and counts once. */
export function fieldsCountedOn(day: Day, userId: string, slides: WithId<Slide>[]): number {
  const own = slides.filter(
    ({ countedBy, countedAt }) => countedBy === userId && countedAt && dayOf(countedAt) === day,
  );
  return [...new Map(own.map(({ id, fields = 0 }) => [id, fields])).values()].reduce((a, b) => a + b, 0);
}

export function dailyFieldsWarning(fields: number): string | undefined {
  if (fields <= FIGURES.dailyFields) return undefined;
  return `That is ${fields} fields today, which is past the ${FIGURES.dailyFields} that one analyst should count. Tired eyes miss fibres: rest, or hand over.`;
}
