import { memo, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { QuickActionBar } from './QuickActionBar';
import { StatusActions } from './StatusActions';
import { WorkOrderBadges } from './WorkOrderBadges';
import { WorkOrderCards } from './WorkOrderCards';
import { WorkOrderHeading } from './WorkOrderHeading';
import { WorkOrderMenu } from './WorkOrderMenu';
import type { SheetName } from './WorkOrderSheet';
import { useSyncClient } from '../../context/services';
import { findRecord } from '../../domain/recordMaps';
import { formatWorkOrderNumber, TYPE_APPEARANCES } from '../../domain/workOrders/presentation';
import { listBlockingItems, listStatusActions } from '../../domain/workOrders/transitions';
import { useStockShortfalls } from '../../hooks/inventory/useStockShortfalls';
import { useCurrentMember } from '../../hooks/organisation/useOrganisation';
import { useRecord, useRecordFields } from '../../hooks/records/useRecords';
import { useRecordSyncState } from '../../hooks/sync/useQueue';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { playWarningHaptic } from '../../services/haptics';
import type { WorkOrder } from '../../types/api';
import { CopilotButton } from '../copilot/CopilotButton';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Screen } from '../ui/Screen';

/** Below this width the sidebar and the list leave the header no room for the status buttons. */
const MIN_WIDTH_FOR_HEADER_ACTIONS = 1400;
const STATUS_ACTION_FIELDS = ['id', 'number', 'status', 'assigneeIds', 'timeEntries', 'partUsages'] as const;

type Props = { workOrder: WorkOrder; onOpenSheet(name: SheetName): void };

export const WorkOrderDetail = memo(function WorkOrderDetail({ workOrder, onOpenSheet }: Props): ReactNode {
  const { isDesktop } = useBreakpoint();
  const hasHeaderActions = useWindowDimensions().width >= MIN_WIDTH_FOR_HEADER_ACTIONS;
  const hasStatusActions = listStatusActions(workOrder, useCurrentMember()).length > 0;
  const [blockedAttemptCount, setBlockedAttemptCount] = useState(0);

  const caption = <HeaderCaption workOrder={workOrder} />;
  const statusActions = hasStatusActions && (
    <CurrentStatusActions
      workOrderId={workOrder.id}
      hasTimer={!hasHeaderActions}
      onOpenSheet={onOpenSheet}
      onCompletionBlocked={() => setBlockedAttemptCount(blockedAttemptCount + 1)}
    />
  );
  const touchFooter = (
    <>
      <QuickActionBar
        workOrder={workOrder}
        onAddPart={() => onOpenSheet('part')}
        onComment={() => onOpenSheet('comment')}
      />
      {statusActions}
    </>
  );
  return (
    <Screen
      isTopLevel
      title={isDesktop ? workOrder.title : formatWorkOrderNumber(workOrder)}
      subtitle={isDesktop ? <WorkOrderBadges workOrder={workOrder}>{caption}</WorkOrderBadges> : caption}
      headerActions={
        <>
          {hasHeaderActions && statusActions}
          <CopilotButton contextType="work_order" contextId={workOrder.id} />
          <WorkOrderMenu
            workOrder={workOrder}
            onPause={() => onOpenSheet('pause')}
            onCancel={() => onOpenSheet('cancel')}
          />
        </>
      }
      footer={isDesktop ? !hasHeaderActions && statusActions : touchFooter}
    >
      {!isDesktop && <WorkOrderHeading workOrder={workOrder} />}
      <WorkOrderCards
        workOrder={workOrder}
        blockedAttemptCount={blockedAttemptCount}
        onOpenSheet={onOpenSheet}
      />
    </Screen>
  );
});

type StatusActionProps = Pick<Props, 'onOpenSheet'> & {
  workOrderId: string;
  hasTimer: boolean;
  onCompletionBlocked(): void;
};

function CurrentStatusActions({
  workOrderId,
  hasTimer,
  onOpenSheet,
  onCompletionBlocked,
}: StatusActionProps): ReactNode {
  const member = useCurrentMember();
  const workOrder = useRecordFields('workOrders', workOrderId, STATUS_ACTION_FIELDS);
  const { store } = useSyncClient().replica;
  const hasShortfall = useStockShortfalls(workOrder).length > 0;
  if (!workOrder) return null;

  const requestCompletion = (): void => {
    const currentRecord = findRecord(store.getState().view, 'workOrders', workOrderId);
    if (currentRecord && listBlockingItems(currentRecord).length === 0)
      return onOpenSheet(hasShortfall ? 'shortfall' : 'completion');
    playWarningHaptic();
    onCompletionBlocked();
  };

  return (
    <StatusActions
      workOrder={workOrder}
      actions={listStatusActions(workOrder, member)}
      hasTimer={hasTimer}
      onPause={() => onOpenSheet('pause')}
      onComplete={requestCompletion}
    />
  );
}

/** Stays one line high, so that the pending state never moves the checklist under the user's finger. */
function HeaderCaption({ workOrder }: { workOrder: WorkOrder }): ReactNode {
  const { isDesktop } = useBreakpoint();
  const site = useRecord('sites', workOrder.siteId);
  const isPending = useRecordSyncState(workOrder.id) === 'pending';
  const typeLabel = TYPE_APPEARANCES[workOrder.type].label;
  const segments = isDesktop ? [formatWorkOrderNumber(workOrder), typeLabel] : [typeLabel, site?.name];
  return (
    <Row gap="xs" grow={isDesktop}>
      {isPending && <Icon name="cloud-upload-outline" size={15} />}
      <AppText variant={isPending ? 'captionStrong' : 'caption'} color="textSecondary" numberOfLines={1}>
        {isPending ? 'Pending' : segments.filter(Boolean).join(' · ')}
      </AppText>
    </Row>
  );
}
