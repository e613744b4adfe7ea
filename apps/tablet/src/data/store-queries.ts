import type { RecordData, RecordType, SyncRecord, WithId } from '@airtest/domain';
import type { LocalStore } from '@airtest/sync';
import type { Query, QueryClient, UseQueryOptions } from '@tanstack/react-query';

/** The record types that a query reads, or a test of whether one changed record matters to it. */
export type ChangedBy = readonly RecordType[] | ((record: SyncRecord) => boolean);

/** A read of the local store, which is repeated whenever a matching record changes. It gives `null` for nothing. */
export interface StoreRead<T> {
  key: readonly unknown[];
  read(store: LocalStore): Promise<T>;
  changedBy: ChangedBy;
}

export const recordsRead = <T extends RecordType>(type: T): StoreRead<WithId<RecordData[T]>[]> => ({
  key: ['records', type],
  read: (store) => store.list(type),
  changedBy: [type],
});

export const queryOf = <T>(store: LocalStore, { key, read, changedBy }: StoreRead<T>): UseQueryOptions<T> => ({
  queryKey: ['store', ...key],
  queryFn: () => read(store),
  staleTime: Infinity,
  throwOnError: true,
  meta: { changedBy },
});

function isChanged({ meta }: Query, records: SyncRecord[]): boolean {
  const changedBy = meta?.changedBy as ChangedBy | undefined;
  if (!changedBy) return false;
  return records.some(
    typeof changedBy === 'function' ? changedBy : ({ type }) => changedBy.includes(type as RecordType),
  );
}

/** Keeps the queries in step with the store. Returns how to stop. */
export function followStore(queries: QueryClient, store: LocalStore): () => void {
  return store.subscribe((records) => {
    for (const query of queries.getQueryCache().getAll()) {
      if (!isChanged(query, records)) continue;
      // A form that opened on an old value would save it back, so what no screen is showing is dropped.
      if (query.getObserversCount() === 0 && query.state.fetchStatus === 'idle') queries.getQueryCache().remove(query);
      else {
        // A read that is under way may have begun before the change.
        const only = { predicate: (other: Query): boolean => other === query };
        void queries.cancelQueries(only).then(() => queries.invalidateQueries(only));
      }
    }
  });
}
