import { LIST_PARTS, type TestContent } from '../records/content';
import type { RecordData, WithId } from '../records/types';
import { childKeyOf, childWrite, Refusal, type Write } from '../records/writes';

type ListType = keyof typeof LIST_PARTS;

export function itemOf<T extends ListType>(content: TestContent, type: T, id: string): WithId<RecordData[T]> {
  const item = (content[LIST_PARTS[type]] as { id: string }[]).find((each) => each.id === id);
  if (!item) throw new Refusal(`That ${type} is no longer in this test.`);
  return item as WithId<RecordData[T]>;
}

/** The write that stores an item of one of a test's lists. */
export function itemWrite<T extends ListType>(testId: string, type: T, { id, ...data }: WithId<RecordData[T]>): Write {
  return childWrite(testId, type, id, data as unknown as RecordData[T]) as Write;
}

export function itemRemoval(content: TestContent, type: ListType, id: string): Write {
  return { ...itemWrite(content.id, type, itemOf(content, type, id)), deleted: true };
}

/** Undoes removals. */
export const restored = (removals: Write[]): Write[] =>
  removals.filter(({ deleted }) => deleted).map(({ deleted, ...write }) => write);

/** The id of the item that an action's first write stores. */
export const savedId = (writes: Write[]): string => childKeyOf(writes[0]?.id ?? '');
