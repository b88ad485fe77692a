import { useStore } from 'zustand';

import { useSyncClient } from '../../context/services';
import type { SyncStatus } from '../../sync/syncScheduler';

export function useSyncStatus<Selection>(selectStatus: (status: SyncStatus) => Selection): Selection {
  return useStore(useSyncClient().scheduler.store, selectStatus);
}

export function useIsOnline(): boolean {
  return useSyncStatus((status) => status.isOnline);
}
