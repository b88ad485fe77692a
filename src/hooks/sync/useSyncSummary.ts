import { useConflictCount, usePendingCount } from './useQueue';
import { useIsOnline, useSyncStatus } from './useSyncStatus';
import type { Appearance } from '../../theme/appearance';
import { DEVICE_TIMEZONE, formatDayAndTime } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import { useReplicaState } from '../records/useRecords';
import { useNow } from '../useNow';

export function formatOfflineLabel(pendingCount: number): string {
  return `Offline – ${formatCount(pendingCount, 'change')} pending`;
}

export function formatConflictLabel(conflictCount: number): string {
  return `${formatCount(conflictCount, 'change needs', 'changes need')} your attention`;
}

export function useLastSyncLabel(): string {
  const now = useNow();
  const isOnline = useIsOnline();
  const { lastSyncedAt, hasMore } = useReplicaState((state) => state.progress);
  if (hasMore && isOnline) return 'Downloading records for offline use…';
  return lastSyncedAt
    ? `Last synced: ${formatDayAndTime(lastSyncedAt, DEVICE_TIMEZONE, now)}`
    : 'Not synced yet';
}

/** Summarises the device's sync state in one line. */
export function useSyncSummary(): Appearance {
  const isOnline = useIsOnline();
  const hasFailed = useSyncStatus((status) => status.errorMessage !== null);
  const pendingCount = usePendingCount();
  const conflictCount = useConflictCount();

  if (conflictCount > 0) return { label: `${conflictCount} not accepted`, tone: 'red', icon: 'alert-circle' };
  if (!isOnline) return { label: 'Working offline', tone: 'grey', icon: 'cloud-offline' };
  if (hasFailed) return { label: 'Not syncing', tone: 'amber', icon: 'warning' };
  if (pendingCount > 0)
    return { label: `Sending ${formatCount(pendingCount, 'change')}`, tone: 'blue', icon: 'cloud-upload' };
  return { label: 'All changes saved', tone: 'green', icon: 'cloud-done' };
}
