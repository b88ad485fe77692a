import { useCallback, type ReactNode } from 'react';

import { AppText } from '../../components/ui/AppText';
import { ErrorState } from '../../components/ui/EmptyState';
import { FirstSyncState } from '../../components/ui/FirstSyncState';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { SkeletonCards } from '../../components/ui/Skeleton';
import { RequestLinkCard } from '../../components/workRequests/RequestLinkCard';
import { useSyncClient } from '../../context/services';
import { useAccessibleSites } from '../../hooks/organisation/useOrganisation';
import { useIsOnline } from '../../hooks/sync/useSyncStatus';
import { useAsyncValue } from '../../hooks/useAsyncValue';

export function WorkRequestLinksScreen(): ReactNode {
  const { api } = useSyncClient();
  const sites = useAccessibleSites();
  const isOnline = useIsOnline();
  const loadLinks = useCallback(() => api.sendRequest('get', '/work-request-links'), [api]);
  const { value: links, errorMessage, reloadValue } = useAsyncValue(loadLinks);

  function renderLinks(): ReactNode {
    if (errorMessage) return <ErrorState message={errorMessage} onRetry={reloadValue} />;
    if (!links) return <SkeletonCards count={2} />;
    if (sites.length === 0) return <FirstSyncState />;
    return sites.map((site) => (
      <RequestLinkCard
        key={site.id}
        site={site}
        initialUrl={links.find(({ siteId }) => siteId === site.id)?.url}
      />
    ));
  }

  return (
    <Screen isTopLevel title="Links and posters">
      <AppText color="textSecondary">
        Anyone with a site’s link can report a problem, with no account. They see only the site’s name.
      </AppText>
      {links && !isOnline && (
        <Notice tone="grey" icon="cloud-offline" message="Changing or printing a link needs a connection" />
      )}
      {renderLinks()}
    </Screen>
  );
}
