import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/theme';
import { formatWorkOrderNumber, STATUS_APPEARANCES } from '../../domain/workOrders/presentation';
import { isOverdue } from '../../domain/workOrders/transitions';
import { useRecord } from '../../hooks/records/useRecords';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import type { Appearance } from '../../theme/appearance';
import { radius, TOUCH_TARGET } from '../../theme/tokens';
import type { WorkOrder } from '../../types/api';
import { formatMinutes } from '../../utils/duration';
import { SyncBadge } from '../sync/SyncBadge';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';

const OVERDUE_APPEARANCE: Appearance = { label: 'Overdue', tone: 'red', icon: 'time' };

type Props = { workOrder: WorkOrder; now: number; onSelect(workOrder: WorkOrder): void };

/** A work order in a cell of the week grid. */
export function PlannerTile({ workOrder, now, onSelect }: Props): ReactNode {
  const { title, estimatedMinutes } = workOrder;
  const { isDesktop } = useBreakpoint();
  const asset = useRecord('assets', workOrder.assetId);
  const { label, tone, icon } = isOverdue(workOrder, now)
    ? OVERDUE_APPEARANCE
    : STATUS_APPEARANCES[workOrder.status];
  const estimate = estimatedMinutes === null ? 'No estimate' : formatMinutes(estimatedMinutes);
  return (
    <Touchable
      label={[title, formatWorkOrderNumber(workOrder), label, estimate].join(', ')}
      onPress={() => onSelect(workOrder)}
      style={[styles.tile, { backgroundColor: useTheme().tones[tone].tint }]}
    >
      <AppText variant={isDesktop ? 'captionStrong' : 'badge'} numberOfLines={3}>
        {title}
      </AppText>
      {asset && (
        <AppText variant="caption" tone={tone} numberOfLines={1}>
          {asset.code}
        </AppText>
      )}
      <Row gap="xs">
        <Icon name={icon} tone={tone} size={12} />
        <AppText variant="badge" tone={tone} numberOfLines={1}>
          {estimatedMinutes === null ? label : estimate}
        </AppText>
      </Row>
      <SyncBadge recordId={workOrder.id} isHiddenWhenSynced />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { minHeight: TOUCH_TARGET, gap: 2, padding: 6, borderRadius: radius.small },
});
