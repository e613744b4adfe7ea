import { childKeyOf, dailyFieldsWarning, dayOf, fieldsCountedOn, startOfDay } from '@airtest/domain';
import { useStoreQuery, useWorkspace } from '../../data';

/** The warning for an analyst whose day, with these fields on this slide, passes the daily limit. */
export function useDailyFieldsWarning(slideId: string, fields: number): string | undefined {
  const { user, actor } = useWorkspace();
  const today = dayOf(actor.now());
  const others = useStoreQuery(
    ['fieldsCounted', today, slideId],
    async (store) => {
      const records = await store.editedSince('slide', startOfDay(today));
      const slides = records
        .map(({ id, data }) => ({ ...data, id: childKeyOf(id) }))
        .filter(({ id }) => id !== slideId);
      return fieldsCountedOn(today, user.id, slides);
    },
    ['slide'],
  );
  return dailyFieldsWarning((others ?? 0) + fields);
}
