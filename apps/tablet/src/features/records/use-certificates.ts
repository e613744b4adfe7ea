import type { CertificateFilter, Certificates } from '@airtest/sync/api';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useWorkspace } from '../../data';
import { useRefetchAfterSync } from '../sync/use-sync-status';

export function queryOf(values: Record<string, string | undefined>): string {
  return Object.entries(values)
    .flatMap(([name, value]) => (value ? `${name}=${encodeURIComponent(value)}` : []))
    .join('&');
}

/** The certificates that match, a page at a time. The last results stay on screen while the next are fetched. */
export function useCertificates(filter: CertificateFilter): UseInfiniteQueryResult<InfiniteData<Certificates>> {
  const { api } = useWorkspace();
  const search = useInfiniteQuery({
    queryKey: ['api', 'certificates', filter],
    queryFn: ({ pageParam: after }) => api.get<Certificates>(`/api/certificates?${queryOf({ ...filter, after })}`),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    placeholderData: keepPreviousData,
  });
  useRefetchAfterSync(search);
  return search;
}
