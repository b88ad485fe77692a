import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { findScreen } from './screenRegistry';
import { EmptyState } from '../components/ui/EmptyState';
import { ErrorBoundary } from '../components/ui/ErrorBoundary';
import { Column } from '../components/ui/Layout';
import { hasAccessLevel } from '../domain/permissions';
import { useCurrentMember } from '../hooks/organisation/useOrganisation';
import { useBreakpoint } from '../hooks/useBreakpoint';
import { ForbiddenScreen } from '../screens/menu/ForbiddenScreen';

type Props = { route: { name: string; params?: { id?: string } }; children: ReactNode };

/** Shows a screen to members who may see it, and restarts it when its record id changes. */
export function ScreenGuard({ route, children }: Props): ReactNode {
  const member = useCurrentMember();
  const { isPhone } = useBreakpoint();
  const isFocused = useIsFocused();
  const { access = 'member', component, listPane } = findScreen(route.name) ?? {};

  function renderContent(): ReactNode {
    if (access !== 'signedOut' && !hasAccessLevel(member, access))
      return <ForbiddenScreen requiredLevel={access} />;
    if (isPhone || !listPane || listPane.component !== component)
      return <ErrorBoundary key={route.params?.id}>{children}</ErrorBoundary>;
    return (
      <Column grow justify="center">
        <EmptyState tone="grey" {...listPane.prompt} />
      </Column>
    );
  }

  // On the web an inactive tab only lies behind the active one, where the Tab key would still reach it.
  return (
    <Column grow style={Platform.OS === 'web' && !isFocused && styles.hidden}>
      {renderContent()}
    </Column>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
