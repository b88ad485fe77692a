import { useMemo } from 'react';

import {
  buildInventoryItem,
  buildInventoryItems,
  type InventoryItem,
} from '../../domain/inventory/inventoryItems';
import { sortByName } from '../../utils/sorting';
import { useRecord, useRecordMap, useRecords } from '../records/useRecords';

/** Returns every part with its stock, ordered by name. */
export function useInventoryItems(): InventoryItem[] {
  const parts = useRecords('parts');
  const levels = useRecords('stockLevels');
  const sites = useRecordMap('sites');
  const sortedParts = useMemo(() => sortByName(parts), [parts]);
  return useMemo(() => buildInventoryItems(sortedParts, levels, sites), [sortedParts, levels, sites]);
}

export function useInventoryItem(partId: string | undefined): InventoryItem | undefined {
  const part = useRecord('parts', partId);
  const levels = useRecords('stockLevels');
  const sites = useRecordMap('sites');
  return useMemo(() => {
    const partLevels = levels.filter((level) => level.partId === part?.id);
    return part && buildInventoryItem(part, partLevels, sites);
  }, [part, levels, sites]);
}
