import type { FileRef } from '@airtest/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useWorkspace } from '../../data';

/** A PDF's bytes, from the device or else the server. They are large, so they are let go once no screen needs them. */
export function usePdf(file: FileRef): UseQueryResult<Uint8Array> {
  const { files } = useWorkspace();
  return useQuery({ queryKey: ['pdf', file], queryFn: () => files.read(file), staleTime: Infinity, gcTime: 0 });
}
