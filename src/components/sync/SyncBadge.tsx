import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useRecordSyncState } from '../../hooks/sync/useQueue';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';

// One element, which React skips when a recycled row gets another record.
const SYNCED_MARK = (
  <View accessible role="img" aria-label="Synced">
    <Icon name="cloud-done-outline" />
  </View>
);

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
  return isHiddenWhenSynced ? null : SYNCED_MARK;
}
