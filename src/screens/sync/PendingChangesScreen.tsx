import { useState, type ReactNode } from 'react';

import { ExpiredSessionNotice } from '../../components/accounts/ExpiredSessionNotice';
import { UploadCard } from '../../components/media/UploadCard';
import { ConflictActions } from '../../components/sync/ConflictActions';
import { ConflictCard } from '../../components/sync/ConflictCard';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListCard, ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { useSyncClient } from '../../context/services';
import { useUploads } from '../../hooks/media/useUploads';
import { useOpenDestination } from '../../hooks/navigation/useDestinations';
import { useReplicaState } from '../../hooks/records/useRecords';
import { useConflictCount, usePendingCount } from '../../hooks/sync/useQueue';
import { useIsOnline, useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { useLastSyncLabel } from '../../hooks/sync/useSyncSummary';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { groupConflicts } from '../../store/conflictGroups';
import { isPending } from '../../store/mutationQueue';
import { isRejectedUpload } from '../../store/uploadQueue';
import { DEVICE_TIMEZONE, formatDayAndTime } from '../../utils/dates';

const PAGE_SIZE = 30;

export function PendingChangesScreen(): ReactNode {
  const { scheduler } = useSyncClient();
  const openDestination = useOpenDestination();
  const now = useNow();
  const queue = useReplicaState((state) => state.queue);
  const pendingCount = usePendingCount();
  const conflictCount = useConflictCount();
  const sync = useAction(() => scheduler.requestSync());
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const groups = groupConflicts(queue);
  const pendingEntries = queue.filter(isPending);
  const uploads = useUploads();
  const rejectedUploads = uploads.filter(isRejectedUpload);
  const pendingUploads = uploads.filter((upload) => !isRejectedUpload(upload));

  return (
    <Screen
      isNarrow
      title="Your changes"
      subtitle={useLastSyncLabel()}
      headerActions={
        <Button variant="link" label="Sync now" isLoading={sync.isRunning} onPress={sync.runAction} />
      }
      footer={
        groups.length + rejectedUploads.length > 1 && (
          <ConflictActions isForAll conflicts={groups.flat()} uploads={rejectedUploads} />
        )
      }
    >
      <SyncProblemNotice />
      {conflictCount > 0 && <SectionHeading title="Needs your attention" count={conflictCount} tone="red" />}
      {groups.slice(0, visibleCount).map((group) => (
        <ConflictCard key={group[0].mutation.id} group={group} />
      ))}
      {rejectedUploads.map((upload) => (
        <UploadCard key={upload.id} upload={upload} />
      ))}
      {pendingCount > 0 && <SectionHeading title="Waiting to send" count={pendingCount} />}
      {pendingEntries.length > 0 && (
        <ListCard>
          {pendingEntries.slice(0, visibleCount).map(({ mutation, description }) => (
            <ListRow
              key={mutation.id}
              icon="cloud-upload"
              title={description}
              subtitle={formatDayAndTime(mutation.occurredAt, DEVICE_TIMEZONE, now)}
            />
          ))}
        </ListCard>
      )}
      {Math.max(groups.length, pendingEntries.length) > visibleCount && (
        <Button variant="link" label="Show more" onPress={() => setVisibleCount(visibleCount * 3)} />
      )}
      {pendingUploads.map((upload) => (
        <UploadCard key={upload.id} upload={upload} />
      ))}
      {pendingCount + conflictCount === 0 && (
        <EmptyState
          icon="cloud-done"
          tone="green"
          title="Everything is sent"
          message="Changes that you make offline wait here until there is a connection."
          action={{
            label: 'Go to work orders',
            variant: 'secondary',
            onPress: () => openDestination('WorkOrderList'),
          }}
        />
      )}
    </Screen>
  );
}

function SyncProblemNotice(): ReactNode {
  const isOnline = useIsOnline();
  const errorMessage = useSyncStatus((status) => status.errorMessage);
  if (!isOnline) {
    return (
      <Notice
        tone="grey"
        icon="cloud-offline"
        title="No connection."
        message="Your changes are safe on this device and are sent when it returns."
      />
    );
  }
  return (
    <ExpiredSessionNotice
      fallback={
        errorMessage !== null && (
          <Notice tone="amber" icon="warning" title="Not syncing." message={errorMessage} />
        )
      }
    />
  );
}
