import { useMemo } from 'react';

import { listShortfalls, type StockShortfall } from '../../domain/inventory/usages';
import type { WorkOrder } from '../../types/api';
import { formatNumber } from '../../utils/numbers';
import { useRecordMap } from '../records/useRecords';

export type DescribedShortfall = StockShortfall & { partName: string; description: string };

/** Lists the parts of `workOrder` whose stock is too low to complete it. */
export function useStockShortfalls(
  workOrder: Pick<WorkOrder, 'number' | 'partUsages'> | undefined,
): DescribedShortfall[] {
  const levels = useRecordMap('stockLevels');
  const parts = useRecordMap('parts');
  const sites = useRecordMap('sites');
  const usages = workOrder?.partUsages;
  const subject = workOrder?.number ? `#${workOrder.number}` : 'This work order';
  const shortfalls = useMemo(
    () => (usages?.length ? listShortfalls(usages, [...levels.values()]) : []),
    [usages, levels],
  );

  return shortfalls.map((shortfall) => {
    const partName = parts.get(shortfall.partId)?.name ?? 'a part';
    const siteName = sites.get(shortfall.siteId)?.name ?? 'the site';
    const available = shortfall.onHandQty > 0 ? `only ${formatNumber(shortfall.onHandQty)}` : 'none';
    const required = `${formatNumber(shortfall.requiredQty)} × ${partName}`;
    return {
      ...shortfall,
      partName,
      description: `${subject} uses ${required}, but ${siteName} has ${available}.`,
    };
  });
}
