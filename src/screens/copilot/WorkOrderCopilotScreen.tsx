import type { ReactNode } from 'react';

import { CopilotPanel } from '../../components/copilot/CopilotPanel';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { useRecordLookup } from '../../hooks/records/useRecords';
import type { ScreenPropsOf } from '../../types/navigation';

export function WorkOrderCopilotScreen({ route }: ScreenPropsOf<'WorkOrderCopilot'>): ReactNode {
  const { record: workOrder, isLoading } = useRecordLookup('workOrders', route.params.id);
  if (!workOrder) return <MissingRecordScreen title="Work order" isLoading={isLoading} />;
  return (
    <CopilotPanel
      key={workOrder.id}
      contextType="work_order"
      contextId={workOrder.id}
      recordName={workOrder.title}
    />
  );
}
