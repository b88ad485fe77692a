import { useMemo } from 'react';

import { compareByDueDate } from '../../domain/workOrderList/listRows';
import { isClosed } from '../../domain/workOrders/transitions';
import type { WorkOrder } from '../../types/api';
import { useRecords } from '../records/useRecords';

/** Returns the unfinished work orders of one asset, by due date. */
export function useOpenWorkOrders(assetId: string | undefined): WorkOrder[] {
  const workOrders = useRecords('workOrders');
  return useMemo(
    () =>
      workOrders
        .filter((workOrder) => workOrder.assetId === assetId && !isClosed(workOrder))
        .sort(compareByDueDate),
    [workOrders, assetId],
  );
}
