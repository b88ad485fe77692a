import type { ReactNode } from 'react';

import { listCurrentUsages } from '../../domain/inventory/usages';
import { useLoggedMinutes } from '../../hooks/workOrders/useLoggedMinutes';
import type { WorkOrder } from '../../types/api';
import { formatMinutes } from '../../utils/duration';
import { formatCount } from '../../utils/text';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Layout';

export function CompletionSummary({ workOrder }: { workOrder: WorkOrder }): ReactNode {
  const stepCount = workOrder.checklist.length;
  const doneCount = workOrder.checklist.filter(({ done }) => done).length;
  const partCount = listCurrentUsages(workOrder).length;
  const minutes = useLoggedMinutes(workOrder.timeEntries);
  return (
    <Row gap="sm" wrap>
      {stepCount > 0 && (
        <Badge
          label={`${doneCount} of ${formatCount(stepCount, 'step')}`}
          tone={doneCount === stepCount ? 'green' : 'amber'}
          icon="checkmark"
        />
      )}
      <Badge label={formatMinutes(minutes)} tone="grey" icon="time-outline" />
      {partCount > 0 && <Badge label={formatCount(partCount, 'part')} tone="grey" icon="cog-outline" />}
    </Row>
  );
}
