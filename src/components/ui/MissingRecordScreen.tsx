import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { ButtonProps } from './Button';
import { EmptyState } from './EmptyState';
import { FirstSyncState } from './FirstSyncState';
import { Screen } from './Screen';
import { useHasLoadedRecords } from '../../hooks/records/useRecords';

const CAUSE = 'It was deleted, or it belongs to a site you cannot see.';

type Props = { title: string; isLoading: boolean; hasConflicts?: boolean };

/** Stands in for a detail screen whose record is loading, deleted or out of reach. */
export function MissingRecordScreen({ title, isLoading, hasConflicts }: Props): ReactNode {
  const navigation = useNavigation();
  const hasLoadedRecords = useHasLoadedRecords();
  const action: ButtonProps = hasConflicts
    ? { label: 'See your changes', onPress: () => navigation.navigate('PendingChanges') }
    : { label: 'Go back', variant: 'secondary', onPress: navigation.goBack };
  return (
    <Screen title={title} isTopLevel>
      {isLoading || !hasLoadedRecords ? (
        <FirstSyncState />
      ) : (
        <EmptyState
          icon="help-circle"
          tone="grey"
          title={`${title} not found`}
          message={hasConflicts ? `${CAUSE} Your unsent changes are kept.` : CAUSE}
          action={action}
        />
      )}
    </Screen>
  );
}
