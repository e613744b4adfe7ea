import type { SyncReport, SyncStatus } from '@airtest/sync';
import { useQuery, type RefetchOptions } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useWorkspace } from '../../data';

export function useSyncStatus(): SyncStatus {
  const { sync } = useWorkspace();
  return useSyncExternalStore(sync.subscribe, sync.status);
}

export function useSyncReport(): SyncReport | undefined {
  const { sync } = useWorkspace();
  const status = useSyncStatus();
  const { data, refetch } = useQuery({ queryKey: ['syncReport'], queryFn: () => sync.report(), gcTime: 0 });
  useEffect(() => void refetch(), [status, refetch]);
  return data;
}

/** Asks the server again after each sync, so that an open screen keeps up with other people's work. */
export function useRefetchAfterSync({
  refetch,
  isEnabled,
}: {
  refetch(options: RefetchOptions): unknown;
  isEnabled: boolean;
}): void {
  const { lastSyncAt } = useSyncStatus();
  useEffect(() => {
    if (isEnabled) refetch({ cancelRefetch: false });
  }, [isEnabled, lastSyncAt, refetch]);
}
