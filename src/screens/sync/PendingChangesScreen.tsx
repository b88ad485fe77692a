import { useState, type ReactNode } from 'react';

import { ExpiredSessionNotice } from '../../components/accounts/ExpiredSessionNotice';
import { UploadList } from '../../components/media/UploadList';
import { ConflictActions } from '../../components/sync/ConflictActions';
import { ConflictCard } from '../../components/sync/ConflictCard';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListCard, ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { useSyncClient } from '../../context/services';
import { useOpenDestination } from '../../hooks/navigation/useDestinations';
import { useReplicaState } from '../../hooks/records/useRecords';
import { useConflictCount, usePendingCount } from '../../hooks/sync/useQueue';
import { useIsOnline, useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { useLastSyncLabel } from '../../hooks/sync/useSyncSummary';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { groupConflicts } from '../../store/conflictGroups';
import { isPending } from '../../store/mutationQueue';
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

  return (
    <Screen
      isNarrow
      title="Your changes"
      subtitle={useLastSyncLabel()}
      headerActions={
        <Button variant="link" label="Sync now" isLoading={sync.isRunning} onPress={sync.runAction} />
      }
      footer={groups.length > 1 && <ConflictActions isForAll conflicts={groups.flat()} />}
    >
      <SyncProblemNotice />
      {groups.length > 0 && <SectionHeading title="Needs your attention" count={conflictCount} tone="red" />}
      {groups.slice(0, visibleCount).map((group) => (
        <ConflictCard key={group[0].mutation.id} group={group} />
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
      <UploadList />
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
        message="Your changes are safe on this device and are sent by themselves."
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
