import type { ReactNode } from 'react';

import { createStylesHook } from '../../context/theme';
import { getRoleLabel, isManager } from '../../domain/permissions';
import { isClosed, isOverdue } from '../../domain/workOrders/transitions';
import { useOpenDestination } from '../../hooks/navigation/useDestinations';
import { useCurrentMember, useOrganisation } from '../../hooks/organisation/useOrganisation';
import { useHasLoadedRecords, useRecords } from '../../hooks/records/useRecords';
import { useNow } from '../../hooks/useNow';
import { radius, spacing } from '../../theme/tokens';
import type { RouteName } from '../../types/navigation';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { GradientHeader } from '../ui/GradientHeader';
import { Column, Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';

export function MenuHeader(): ReactNode {
  const styles = useStyles();
  const member = useCurrentMember();
  const organisation = useOrganisation();
  const openDestination = useOpenDestination();
  const hasLoadedRecords = useHasLoadedRecords();
  const now = useNow();
  const openWork = useRecords('workOrders').filter(
    (workOrder) => !isClosed(workOrder) && (isManager(member) || workOrder.assigneeIds.includes(member.id)),
  );
  const downCount = useRecords('assets').filter(({ status }) => status === 'down').length;

  function renderCount(count: number, label: string, routeName: RouteName): ReactNode {
    const text = hasLoadedRecords ? count.toLocaleString() : '—';
    return (
      <Touchable label={`${label}: ${text}`} onPress={() => openDestination(routeName)} style={styles.count}>
        <AppText variant="title" color="onFill">
          {text}
        </AppText>
        <AppText variant="caption" color="onFill" maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <GradientHeader>
      <Row gap="md">
        <Avatar name={member.displayName} size={52} />
        <Column grow>
          <AppText variant="title" color="onFill" role="heading" aria-level={1} numberOfLines={2}>
            {member.displayName}
          </AppText>
          <AppText variant="small" color="onFill" numberOfLines={2}>
            {[getRoleLabel(member), organisation?.name].filter(Boolean).join(' · ')}
          </AppText>
        </Column>
      </Row>
      <Row gap="sm" align="stretch">
        {renderCount(openWork.length, 'Open', 'WorkOrderList')}
        {renderCount(
          openWork.filter((workOrder) => isOverdue(workOrder, now)).length,
          'Overdue',
          'WorkOrderList',
        )}
        {renderCount(downCount, downCount === 1 ? 'Asset down' : 'Assets down', 'AssetList')}
      </Row>
    </GradientHeader>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  count: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 80,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.onFillShade,
  },
}));
