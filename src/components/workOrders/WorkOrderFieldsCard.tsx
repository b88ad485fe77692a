import type { ReactNode } from 'react';

import { isOverdue } from '../../domain/workOrders/transitions';
import { useSiteTimezone } from '../../hooks/organisation/useOrganisation';
import { useRecord, useRecordMap } from '../../hooks/records/useRecords';
import { useNow } from '../../hooks/useNow';
import type { WorkOrder } from '../../types/api';
import { formatDayAndTime } from '../../utils/dates';
import { formatMinutes } from '../../utils/duration';
import { Card } from '../ui/Card';
import { LabelledValue } from '../ui/LabelledValue';
import { Row } from '../ui/Layout';

export function WorkOrderFieldsCard({ workOrder }: { workOrder: WorkOrder }): ReactNode {
  const now = useNow();
  const timezone = useSiteTimezone(workOrder.siteId);
  const asset = useRecord('assets', workOrder.assetId);
  const members = useRecordMap('members');
  const assigneeNames = workOrder.assigneeIds.flatMap((id) => members.get(id)?.displayName ?? []);
  return (
    <Card>
      <Row gap="lg" align="flex-start" wrap>
        <LabelledValue label="Asset">{asset?.name ?? 'No asset'}</LabelledValue>
        <LabelledValue label="Assigned to">{assigneeNames.join(', ') || 'Unassigned'}</LabelledValue>
        <LabelledValue label="Due" tone={isOverdue(workOrder, now) ? 'red' : undefined}>
          {workOrder.dueAt ? formatDayAndTime(workOrder.dueAt, timezone, now) : 'No due date'}
        </LabelledValue>
        {workOrder.estimatedMinutes !== null && (
          <LabelledValue label="Estimated time">{formatMinutes(workOrder.estimatedMinutes)}</LabelledValue>
        )}
      </Row>
    </Card>
  );
}
