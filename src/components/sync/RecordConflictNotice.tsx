import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { getErrorMessage } from '../../domain/errorMessages';
import { getMutationTarget } from '../../domain/mutations';
import { useReplicaState } from '../../hooks/records/useRecords';
import { useUploadQueueState } from '../../hooks/sync/useQueue';
import { isConflict } from '../../store/mutationQueue';
import { isRejectedUpload } from '../../store/uploadQueue';
import { Notice } from '../ui/Notice';

/** Shows a record's first conflict or refused file on its detail screen, and leads to "Your changes". */
export function RecordConflictNotice({ recordId }: { recordId: string }): ReactNode {
  const navigation = useNavigation();
  const conflict = useReplicaState(({ queue }) =>
    queue.filter(isConflict).find(({ mutation }) => getMutationTarget(mutation).id === recordId),
  );
  const upload = useUploadQueueState(({ entries }) =>
    entries.filter(isRejectedUpload).find((entry) => entry.recordId === recordId),
  );
  const rejectedChange = conflict ?? upload;
  if (!rejectedChange) return null;
  return (
    <Notice
      tone="red"
      icon="alert-circle"
      title={conflict ? getErrorMessage(conflict.error) : 'A file was refused'}
      message={`– not applied yet: ${rejectedChange.description}`}
      onPress={() => navigation.navigate('PendingChanges')}
    />
  );
}
