import type { StoredRecord } from '@airtest/domain';
import { useQuery } from '@tanstack/react-query';
import { useWorkspace } from '../../data';
import { readWording, type Wording } from './wording';

/** Each item with the wording of its record. Empty while that is being read. */
export function useWorded<T>(items: T[], recordOf: (item: T) => StoredRecord): (T & { wording: Wording })[] {
  const { store } = useWorkspace();
  const { data } = useQuery({
    queryKey: ['wording', items],
    gcTime: 0,
    throwOnError: true,
    placeholderData: (previous) => previous,
    async queryFn() {
      const word = await readWording(store);
      const worded: (T & { wording: Wording })[] = [];
      for (const item of items) worded.push({ ...item, wording: await word(recordOf(item)) });
      return worded;
    },
  });
  return (data as (T & { wording: Wording })[] | undefined) ?? [];
}
