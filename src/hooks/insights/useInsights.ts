import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { useSyncClient } from '../../context/services';
import type { Insight } from '../../types/copilot';
import { useIsOnline } from '../sync/useSyncStatus';
import { useAsyncValue, type AsyncValue } from '../useAsyncValue';

/** Loads insights, and again whenever the screen regains focus. The value is null while offline. */
export function useInsights({
  assetId,
  siteId,
}: {
  assetId?: string;
  siteId?: string;
}): AsyncValue<Insight[] | null> {
  const { api } = useSyncClient();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const loadInsights = useCallback(async () => {
    if (!isOnline) return null;
    return (await api.sendRequest('get', '/insights', { query: { assetId, siteId } })).insights;
  }, [api, assetId, siteId, isOnline]);
  const insights = useAsyncValue(loadInsights);
  useEffect(() => navigation.addListener('focus', insights.reloadValue), [navigation, insights.reloadValue]);
  return insights;
}
