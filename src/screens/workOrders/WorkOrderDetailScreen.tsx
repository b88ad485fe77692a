import { useCallback, useDeferredValue, useState, type ReactNode } from 'react';

import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { WorkOrderDetail } from '../../components/workOrders/WorkOrderDetail';
import { WorkOrderSheet, type SheetName } from '../../components/workOrders/WorkOrderSheet';
import { useRecordLookup } from '../../hooks/records/useRecords';
import { useRecordSyncState } from '../../hooks/sync/useQueue';
import type { WorkOrder } from '../../types/api';
import type { ScreenPropsOf } from '../../types/navigation';

export function WorkOrderDetailScreen({ route }: ScreenPropsOf<'WorkOrderDetail'>): ReactNode {
  const { record, isLoading } = useRecordLookup('workOrders', route.params.id);
  // The checklist and the status buttons show a change first, and the rest of the screen after them.
  const deferredRecord = useDeferredValue(record);
  const workOrder = record && (deferredRecord ?? record);
  const syncState = useRecordSyncState(route.params.id);
  // A sheet holds its own copy of the work order, so that a deletion by someone else loses no typed text.
  const [sheet, setSheet] = useState<{ name: SheetName; workOrder: WorkOrder } | null>(null);
  const openSheet = useCallback(
    (name: SheetName) => setSheet(workOrder ? { name, workOrder } : null),
    [workOrder],
  );
  return (
    <>
      {workOrder ? (
        <WorkOrderDetail key={workOrder.id} workOrder={workOrder} onOpenSheet={openSheet} />
      ) : (
        <MissingRecordScreen
          title="Work order"
          isLoading={isLoading}
          hasConflicts={syncState === 'conflict'}
        />
      )}
      {sheet?.workOrder.id === route.params.id && (
        <WorkOrderSheet
          name={sheet.name}
          workOrder={record ?? sheet.workOrder}
          onOpenSheet={openSheet}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
