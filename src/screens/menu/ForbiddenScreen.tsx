import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import type { AccessLevel } from '../../domain/permissions';

export function ForbiddenScreen({ requiredLevel }: { requiredLevel: AccessLevel }): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen title="No access">
      <EmptyState
        icon="lock-closed"
        tone="grey"
        title={requiredLevel === 'admin' ? 'This page is for admins' : 'This page is for managers'}
        message="Ask your manager if you need something here."
        action={{ label: 'Go back', variant: 'secondary', onPress: navigation.goBack }}
      />
    </Screen>
  );
}
