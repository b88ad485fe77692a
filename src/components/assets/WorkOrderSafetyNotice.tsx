import type { ReactNode } from 'react';

import { SafetyNotice } from './SafetyNotice';
import { isClosed } from '../../domain/workOrders/transitions';
import { useRecord } from '../../hooks/records/useRecords';
import type { WorkOrder } from '../../types/api';

/** The safety text of a work order's asset, until the work order is closed. */
export function WorkOrderSafetyNotice({ workOrder }: { workOrder: WorkOrder }): ReactNode {
  const asset = useRecord('assets', workOrder.assetId);
  return asset && !isClosed(workOrder) ? <SafetyNotice asset={asset} /> : null;
}
