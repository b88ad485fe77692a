import type { ReactNode } from 'react';

import { ScreenContainer } from './ScreenContainer';
import { findScreen } from './screenRegistry';
import { EmptyState } from '../components/ui/EmptyState';
import { ErrorBoundary } from '../components/ui/ErrorBoundary';
import { Column } from '../components/ui/Layout';
import { ReplicaSubscriptionContext } from '../context/replicaSubscription';
import { hasAccessLevel } from '../domain/permissions';
import { useCurrentMember } from '../hooks/organisation/useOrganisation';
import { useScreenSubscription } from '../hooks/records/useScreenSubscription';
import { useBreakpoint } from '../hooks/useBreakpoint';
import { ForbiddenScreen } from '../screens/menu/ForbiddenScreen';

type Props = { route: { name: string; params?: { id?: string } }; children: ReactNode };

/** Shows a screen to members who may see it, and restarts it when its record id changes. */
export function ScreenGuard({ route, children }: Props): ReactNode {
  const member = useCurrentMember();
  const subscribeToReplica = useScreenSubscription();
  const { isPhone } = useBreakpoint();
  const { access = 'member', component, listPane } = findScreen(route.name) ?? {};
  const prompt = !isPhone && listPane?.component === component ? listPane?.prompt : undefined;

  function renderContent(): ReactNode {
    if (access !== 'signedOut' && !hasAccessLevel(member, access))
      return <ForbiddenScreen requiredLevel={access} />;
    if (!prompt) return <ErrorBoundary key={route.params?.id}>{children}</ErrorBoundary>;
    return (
      <Column grow justify="center">
        <EmptyState tone="grey" {...prompt} />
      </Column>
    );
  }

  const focusKey = component && !prompt ? (route.params?.id ?? route.name) : null;
  return (
    <ReplicaSubscriptionContext value={subscribeToReplica}>
      <ScreenContainer focusKey={focusKey}>{renderContent()}</ScreenContainer>
    </ReplicaSubscriptionContext>
  );
}
