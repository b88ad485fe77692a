import type { ReactNode } from 'react';

import { ErrorState } from './EmptyState';
import { SkeletonCards } from './Skeleton';
import { useSyncClient } from '../../context/services';
import { useReplicaState } from '../../hooks/records/useRecords';
import { useIsOnline, useSyncStatus } from '../../hooks/sync/useSyncStatus';

/** Stands in for records that are still loading: a skeleton, or the error and Retry if their download failed. */
export function FirstSyncState({ skeleton = <SkeletonCards /> }: { skeleton?: ReactNode }): ReactNode {
  const { scheduler } = useSyncClient();
  const isOnline = useIsOnline();
  const errorMessage = useSyncStatus((status) => status.errorMessage);
  // Offline, history is read from storage without waiting for the rest of it.
  const needsDownload = useReplicaState(
    ({ progress }) => !progress.hasAllActiveRecords || (progress.hasMore && isOnline),
  );
  if (!needsDownload || errorMessage === null) return skeleton;
  return <ErrorState message={errorMessage} onRetry={() => scheduler.requestSync()} />;
}
