import type { SyncStatus } from '@airtest/sync';
import { useSyncExternalStore } from 'react';
import { useWorkspace } from '../../data';

export function useSyncStatus(): SyncStatus {
  const { sync } = useWorkspace();
  return useSyncExternalStore(sync.subscribe, sync.status);
}
