import type {
  Consultancy,
  Equipment,
  QuestionSet,
  RecordData,
  RecordType,
  Template,
  User,
  WithId,
} from '@airtest/domain';
import type { LocalStore } from '@airtest/sync';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryOf, recordsRead, type ChangedBy, type StoreRead } from './store-queries';
import { useWorkspace } from './use-workspace';

/** It is `undefined` only until the first read has ended. A read that fails goes to the error boundary. */
export const useStoreRead = <T extends NonNullable<unknown> | null>(read: StoreRead<T>): T | undefined =>
  useQuery(queryOf(useWorkspace().store, read)).data;

/** The same, for a read that one screen alone makes. */
export const useStoreQuery = <T extends NonNullable<unknown> | null>(
  key: readonly unknown[],
  read: (store: LocalStore) => Promise<T>,
  changedBy: ChangedBy,
): T | undefined => useStoreRead({ key, read, changedBy });

/** A call to the server, for the screens that work only online. `null` asks for nothing yet. */
export function useApiQuery<T>(path: string | null): UseQueryResult<T> {
  const { api } = useWorkspace();
  return useQuery({ queryKey: ['api', path], queryFn: () => api.get<T>(path!), enabled: path !== null });
}

export function useRecords<T extends RecordType>(type: T): WithId<RecordData[T]>[] | undefined {
  return useStoreRead(recordsRead(type));
}

/** `null` when the device does not hold it, or it has been deleted. */
export function useRecord<T extends RecordType>(type: T, id: string): WithId<RecordData[T]> | null | undefined {
  return useStoreQuery(
    ['record', type, id],
    async (store) => (await store.get(type, id)) ?? null,
    (record) => record.id === id && record.type === type,
  );
}

export const useConsultancy = (): WithId<Consultancy> | undefined => useRecords('consultancy')?.[0];
export const useUsers = (): WithId<User>[] | undefined => useRecords('user');
export const useEquipment = (): WithId<Equipment>[] | undefined => useRecords('equipment');
export const useQuestionSets = (): WithId<QuestionSet>[] | undefined => useRecords('questionSet');
export const useTemplates = (): WithId<Template>[] | undefined => useRecords('template');
