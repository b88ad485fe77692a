import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getClosedAt } from '../../domain/workOrderList/listRows';
import {
  formatWorkOrderNumber,
  PRIORITY_APPEARANCES,
  STATUS_APPEARANCES,
  TYPE_APPEARANCES,
} from '../../domain/workOrders/presentation';
import { isClosed, isOverdue } from '../../domain/workOrders/transitions';
import { useSiteTimezone } from '../../hooks/organisation/useOrganisation';
import { useRecord } from '../../hooks/records/useRecords';
import type { Appearance } from '../../theme/appearance';
import type { WorkOrder } from '../../types/api';
import { formatDay, formatElapsed, formatTime, getDayStart } from '../../utils/dates';
import { formatMinutes } from '../../utils/duration';
import { SyncBadge } from '../sync/SyncBadge';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { PressableCard } from '../ui/Card';
import { CheckboxMark } from '../ui/CheckboxMark';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';

type Props = {
  workOrder: WorkOrder;
  now: number;
  /** The work order is open beside the list. */
  isSelected?: boolean;
  /** Defined while the list is in multiple selection mode. */
  isChecked?: boolean;
  /** On an asset's own screen, shows the outcome in place of the asset's name. */
  isAssetImplied?: boolean;
  onPress(workOrderId: string): void;
};

function describeDate(workOrder: WorkOrder, timezone: string, now: number): string | null {
  if (isClosed(workOrder)) return formatDay(getClosedAt(workOrder), timezone, now);
  if (workOrder.dueAt === null) return null;
  const dueTime = Date.parse(workOrder.dueAt);
  if (dueTime < now) return `${formatElapsed(now - dueTime)} late`;
  return dueTime < getDayStart(now, timezone, 1)
    ? formatTime(dueTime, timezone)
    : formatDay(dueTime, timezone, now);
}

function describeOutcome({ downtimeMinutes, type }: WorkOrder): string {
  return downtimeMinutes ? `${formatMinutes(downtimeMinutes)} downtime` : TYPE_APPEARANCES[type].label;
}

export const WorkOrderCard = memo(function WorkOrderCard({
  workOrder,
  now,
  isSelected,
  isChecked,
  isAssetImplied,
  onPress,
}: Props): ReactNode {
  const asset = useRecord('assets', workOrder.assetId);
  const site = useRecord('sites', workOrder.siteId);
  const dateLabel = describeDate(workOrder, useSiteTimezone(workOrder.siteId), now);
  const subject = isAssetImplied ? describeOutcome(workOrder) : (asset?.name ?? site?.name);
  const subtitle = [formatWorkOrderNumber(workOrder), subject].filter(Boolean).join(' · ');
  const priority = PRIORITY_APPEARANCES[workOrder.priority];
  const status = STATUS_APPEARANCES[workOrder.status];
  return (
    <PressableCard
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      label={[workOrder.title, subtitle, priority.label, status.label, dateLabel].filter(Boolean).join(', ')}
      isSelected={isChecked ?? isSelected}
      onPress={() => onPress(workOrder.id)}
    >
      <Column>
        <Row gap="sm" align="flex-start">
          <AppText grow variant="bodyStrong">
            {workOrder.title}
          </AppText>
          {isChecked === undefined ? (
            <SyncBadge recordId={workOrder.id} />
          ) : (
            <CheckboxMark isChecked={isChecked} />
          )}
        </Row>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {subtitle}
        </AppText>
      </Column>
      {isAssetImplied && workOrder.completionNotes ? (
        <AppText variant="small" numberOfLines={3}>
          {workOrder.completionNotes}
        </AppText>
      ) : null}
      <CardFooter
        priority={priority}
        status={status}
        dateLabel={dateLabel}
        isPastDue={isOverdue(workOrder, now)}
      />
    </PressableCard>
  );
});

type FooterProps = { priority: Appearance; status: Appearance; dateLabel: string | null; isPastDue: boolean };

const CardFooter = memo(function CardFooter({
  priority,
  status,
  dateLabel,
  isPastDue,
}: FooterProps): ReactNode {
  const dateColor = isPastDue ? 'danger' : 'textSecondary';
  return (
    <Row gap="xs" justify="flex-end" wrap>
      <Row gap="xs" wrap style={styles.badges}>
        <Badge {...priority} />
        <Badge {...status} />
      </Row>
      {dateLabel !== null && (
        <Row gap="xs">
          <Icon name="time-outline" size={15} color={dateColor} />
          <AppText variant={isPastDue ? 'captionStrong' : 'caption'} color={dateColor}>
            {dateLabel}
          </AppText>
        </Row>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({ badges: { flexGrow: 1, flexShrink: 1 } });
