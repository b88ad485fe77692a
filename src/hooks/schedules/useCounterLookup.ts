import { useMemo } from 'react';

import type { Meter } from '../../domain/meters/types';
import { groupItems } from '../../utils/arrays';
import { useRecords } from '../records/useRecords';

/** Returns a function that lists the cumulative meters of an asset. */
export function useCounterLookup(): (assetId: string) => Meter[] {
  const meters = useRecords('meters');
  const countersByAssetId = useMemo(
    () =>
      groupItems(
        meters.filter(({ kind }) => kind === 'cumulative'),
        ({ assetId }) => assetId,
      ),
    [meters],
  );
  return (assetId) => countersByAssetId.get(assetId) ?? [];
}
