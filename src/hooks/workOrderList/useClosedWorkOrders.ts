import { useMemo } from 'react';

import type { HistoryQuery } from '../../domain/historyIndexes';
import {
  createWorkOrderMatcher,
  listRequiredTerms,
  type WorkOrderFilters,
} from '../../domain/workOrderList/listFilters';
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
      requiredTerms: isEnabled ? listRequiredTerms(filters.query, assets) : [],
    };
  }, [filters, assets, isEnabled]);
  return useHistoryList(query, { isEnabled, resetKey: filters });
}
