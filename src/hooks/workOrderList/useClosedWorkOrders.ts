import { useMemo } from 'react';

import type { HistoryQuery } from '../../domain/historyIndexes';
import { createWorkOrderMatcher, type WorkOrderFilters } from '../../domain/workOrderList/listFilters';
import { isClosed } from '../../domain/workOrders/transitions';
import type { WorkOrder } from '../../types/api';
import { useHistoryList, type HistoryList } from '../records/useHistoryList';
import { useRecordMap } from '../records/useRecords';

/** Lists the closed work orders that match `filters`, most recently closed first. */
export function useClosedWorkOrders(filters: WorkOrderFilters, isEnabled = true): HistoryList<WorkOrder> {
  const assets = useRecordMap('assets');
  const query = useMemo((): HistoryQuery<'workOrders'> => {
    const matchesFilters = createWorkOrderMatcher(filters, assets);
    return {
      collection: 'workOrders',
      isMatch: (workOrder) => isClosed(workOrder) && matchesFilters(workOrder),
    };
  }, [filters, assets]);
  return useHistoryList(query, { isEnabled, resetKey: filters });
}
