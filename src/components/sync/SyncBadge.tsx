import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useRecordSyncState } from '../../hooks/sync/useQueue';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';

export function SyncBadge({
  recordId,
  isHiddenWhenSynced,
}: {
  recordId: string;
  isHiddenWhenSynced?: boolean;
}): ReactNode {
  const syncState = useRecordSyncState(recordId);
  if (syncState === 'conflict') return <Badge label="Needs attention" tone="red" icon="alert-circle" />;
  if (syncState === 'pending') return <Badge label="Pending" tone="grey" icon="cloud-upload-outline" />;
  if (isHiddenWhenSynced) return null;
  return (
    <View accessible role="img" aria-label="Synced">
      <Icon name="cloud-done-outline" />
    </View>
  );
}
