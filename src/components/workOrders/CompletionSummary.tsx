import type { ReactNode } from 'react';

import { formatQuantity } from '../../domain/inventory/presentation';
import { listCurrentUsages, listUndeductedQuantities } from '../../domain/inventory/usages';
import { useRecordMap } from '../../hooks/records/useRecords';
import { useLoggedMinutes } from '../../hooks/workOrders/useLoggedMinutes';
import type { WorkOrder } from '../../types/api';
import { formatMinutes } from '../../utils/duration';
import { formatCount } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Column, Row } from '../ui/Layout';

export function CompletionSummary({ workOrder }: { workOrder: WorkOrder }): ReactNode {
  const stepCount = workOrder.checklist.length;
  const doneCount = workOrder.checklist.filter(({ done }) => done).length;
  const partCount = listCurrentUsages(workOrder).length;
  const minutes = useLoggedMinutes(workOrder.timeEntries);
  const parts = useRecordMap('parts');
  const deductions = listUndeductedQuantities(workOrder.partUsages).flatMap(({ partId, qty }) => {
    const part = parts.get(partId);
    return part && qty > 0 ? `${part.name} (${formatQuantity(qty, part.unit)})` : [];
  });
  return (
    <Column gap="sm">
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
      {deductions.length > 0 && (
        <AppText
          variant="caption"
          color="textSecondary"
        >{`Taken from stock: ${deductions.join(', ')}`}</AppText>
      )}
    </Column>
  );
}
