import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { SkeletonCards } from './Skeleton';

/** Stands in for a detail screen whose record is loading, deleted or out of reach. */
export function MissingRecordScreen({ title, isLoading }: { title: string; isLoading: boolean }): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen title={title} isTopLevel>
      {isLoading ? (
        <SkeletonCards count={3} />
      ) : (
        <EmptyState
          icon="help-circle"
          tone="grey"
          title={`${title} not found`}
          message="It was deleted, or it belongs to a site you cannot see."
          action={{ label: 'Go back', variant: 'secondary', onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
