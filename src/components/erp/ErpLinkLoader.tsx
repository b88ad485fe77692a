import { useCallback, useEffect, type ReactNode } from 'react';

import { useSyncClient } from '../../context/services';
import type { ErpLink } from '../../domain/inventory/erpLink';
import { useRecords } from '../../hooks/records/useRecords';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { ErrorState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { SkeletonCards } from '../ui/Skeleton';

type Props = {
  /** Reloads the link whenever sync reports that it changed. */
  isLive?: boolean;
  renderLink(link: ErpLink | null): ReactNode;
};

/** Loads the organisation's ERP link, and shows a loading or error screen until it has. */
export function ErpLinkLoader({ isLive, renderLink }: Props): ReactNode {
  const { api } = useSyncClient();
  const { value, errorMessage, reloadValue } = useAsyncValue(
    useCallback(() => api.sendRequest('get', '/erp-link'), [api]),
  );
  const changeSequence = useRecords('erpLinks')[0]?.changeSequence;
  useEffect(() => {
    if (isLive) reloadValue();
  }, [isLive, changeSequence, reloadValue]);

  if (value !== undefined) return renderLink(value);
  return (
    <Screen isNarrow title="ERP link">
      {errorMessage ? (
        <ErrorState message={errorMessage} onRetry={reloadValue} />
      ) : (
        <SkeletonCards count={3} />
      )}
    </Screen>
  );
}
