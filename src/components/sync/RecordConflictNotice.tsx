import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { getErrorMessage } from '../../domain/errorMessages';
import { getMutationTarget } from '../../domain/mutations';
import { useReplicaState } from '../../hooks/records/useRecords';
import { isConflict } from '../../store/mutationQueue';
import { Notice } from '../ui/Notice';

/** Shows the first conflict of a record on its detail screen, and leads to "Your changes". */
export function RecordConflictNotice({ recordId }: { recordId: string }): ReactNode {
  const navigation = useNavigation();
  const conflict = useReplicaState(({ queue }) =>
    queue.filter(isConflict).find(({ mutation }) => getMutationTarget(mutation).id === recordId),
  );
  if (!conflict) return null;
  return (
    <Notice
      tone="red"
      icon="alert-circle"
      title={getErrorMessage(conflict.error)}
      message={`– not applied yet: ${conflict.description}`}
      onPress={() => navigation.navigate('PendingChanges')}
    />
  );
}
