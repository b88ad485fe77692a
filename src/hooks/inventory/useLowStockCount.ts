import { useMemo } from 'react';

import { isLowStock } from '../../domain/inventory/stockLevels';
import { useRecordMap, useRecords } from '../records/useRecords';

/** Counts the parts that are low on stock at one or more sites. */
export function useLowStockCount(): number {
  const parts = useRecordMap('parts');
  const levels = useRecords('stockLevels');
  return useMemo(() => {
    const lowLevels = levels.filter((level) => {
      const part = parts.get(level.partId);
      return part && isLowStock(part, level);
    });
    return new Set(lowLevels.map(({ partId }) => partId)).size;
  }, [parts, levels]);
}
