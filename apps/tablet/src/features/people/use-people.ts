import type { Person } from '@airtest/sync/api';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery, useWorkspace } from '../../data';

export interface People {
  query: UseQueryResult<Person[]>;
  /** Makes a change on the server, then brings the list and this device's copy of the team up to date. */
  send<T = void>(method: string, path: string, body?: object): Promise<T>;
}

export function usePeople(): People {
  const { api, sync } = useWorkspace();
  const query = useApiQuery<Person[]>('/api/people');
  return {
    query,
    async send<T>(method: string, path: string, body?: object) {
      const reply = await api.send<T>(method, path, body);
      void sync.syncNow();
      await query.refetch();
      return reply;
    },
  };
}
