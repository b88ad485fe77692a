import type { ReactNode } from 'react';

import { listAvailableAssignees } from '../../domain/planner/weekPlan';
import { formatWorkOrderNumber, PRIORITY_APPEARANCES } from '../../domain/workOrders/presentation';
import { isOverdue } from '../../domain/workOrders/transitions';
import { useSiteTimezone } from '../../hooks/organisation/useOrganisation';
import { useNameLookup } from '../../hooks/records/useNameLookup';
import { useRecordMap } from '../../hooks/records/useRecords';
import type { WorkOrder } from '../../types/api';
import { formatDay } from '../../utils/dates';
import { formatMinutes } from '../../utils/duration';
import { getFirstName } from '../../utils/text';
import { SyncBadge } from '../sync/SyncBadge';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { PressableCard } from '../ui/Card';
import { Column, Row } from '../ui/Layout';

type Props = {
  workOrder: WorkOrder;
  now: number;
  isDateShown?: boolean;
  onSelect(workOrder: WorkOrder): void;
};

export function PlannerCard({ workOrder, now, isDateShown, onSelect }: Props): ReactNode {
  const { title, dueAt, estimatedMinutes, priority } = workOrder;
  const getName = useNameLookup();
  const timezone = useSiteTimezone(workOrder.siteId);
  const assignees = listAvailableAssignees(workOrder, useRecordMap('members'));
  const assigneeNames =
    assignees.map(({ displayName }) => getFirstName(displayName)).join(', ') || 'Unassigned';
  const subtitle = `${formatWorkOrderNumber(workOrder)} · ${getName(workOrder.assetId ?? workOrder.siteId)}`;
  const isLate = isOverdue(workOrder, now);
  return (
    <PressableCard label={[title, subtitle, assigneeNames].join(', ')} onPress={() => onSelect(workOrder)}>
      <Column>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </Column>
      <Row gap="xs" wrap>
        <Badge icon="person" tone={assignees.length > 0 ? 'blue' : 'amber'} label={assigneeNames} />
        {estimatedMinutes !== null && (
          <Badge icon="hourglass-outline" tone="grey" label={formatMinutes(estimatedMinutes)} />
        )}
        {dueAt !== null && (isDateShown || isLate) && (
          <Badge
            icon="time-outline"
            tone={isLate ? 'red' : 'grey'}
            label={isDateShown ? formatDay(dueAt, timezone, now) : 'Overdue'}
          />
        )}
        {(priority === 'urgent' || priority === 'high') && <Badge {...PRIORITY_APPEARANCES[priority]} />}
        <SyncBadge recordId={workOrder.id} isHiddenWhenSynced />
      </Row>
    </PressableCard>
  );
}
