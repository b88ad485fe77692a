import { useState, type ReactNode } from 'react';

import { RecordConflictNotice } from '../../components/sync/RecordConflictNotice';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { Screen } from '../../components/ui/Screen';
import { SplitColumns } from '../../components/ui/SplitColumns';
import { ActivityCard } from '../../components/workOrders/ActivityCard';
import { ChecklistCard } from '../../components/workOrders/ChecklistCard';
import { CompletionCard } from '../../components/workOrders/CompletionCard';
import { CompletionSheet } from '../../components/workOrders/CompletionSheet';
import { StatusActions } from '../../components/workOrders/StatusActions';
import { WorkOrderBadges } from '../../components/workOrders/WorkOrderBadges';
import { WorkOrderFieldsCard } from '../../components/workOrders/WorkOrderFieldsCard';
import { WorkOrderMenu } from '../../components/workOrders/WorkOrderMenu';
import { formatWorkOrderNumber, TYPE_APPEARANCES } from '../../domain/workOrders/presentation';
import { listBlockingItems, listStatusActions } from '../../domain/workOrders/transitions';
import { useCurrentMember } from '../../hooks/organisation/useOrganisation';
import { useRecord, useRecordLookup } from '../../hooks/records/useRecords';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { playWarningHaptic } from '../../services/haptics';
import type { WorkOrder } from '../../types/api';
import type { ScreenPropsOf } from '../../types/navigation';

export function WorkOrderDetailScreen({ route }: ScreenPropsOf<'WorkOrderDetail'>): ReactNode {
  const { record, isLoading } = useRecordLookup('workOrders', route.params.id);
  return record ? (
    <WorkOrderDetail workOrder={record} />
  ) : (
    <MissingRecordScreen title="Work order" isLoading={isLoading} />
  );
}

function WorkOrderDetail({ workOrder }: { workOrder: WorkOrder }): ReactNode {
  const { isDesktop } = useBreakpoint();
  const site = useRecord('sites', workOrder.siteId);
  const actions = listStatusActions(workOrder, useCurrentMember());
  const [isCompleting, setIsCompleting] = useState(false);
  const [blockedAttemptCount, setBlockedAttemptCount] = useState(0);

  function requestCompletion(): void {
    if (listBlockingItems(workOrder).length === 0) return setIsCompleting(true);
    playWarningHaptic();
    setBlockedAttemptCount(blockedAttemptCount + 1);
  }

  const number = formatWorkOrderNumber(workOrder);
  const caption = [TYPE_APPEARANCES[workOrder.type].label, site?.name].filter(Boolean).join(' · ');
  const statusActions = actions.length > 0 && (
    <StatusActions workOrder={workOrder} actions={actions} onComplete={requestCompletion} />
  );
  return (
    <Screen
      isTopLevel
      title={isDesktop ? workOrder.title : number}
      subtitle={
        isDesktop ? <WorkOrderBadges workOrder={workOrder} caption={`${number} · ${caption}`} /> : caption
      }
      headerActions={
        <>
          {isDesktop && statusActions}
          <WorkOrderMenu workOrder={workOrder} />
        </>
      }
      footer={!isDesktop && statusActions}
    >
      {!isDesktop && (
        <AppText variant="title" role="heading" aria-level={2}>
          {workOrder.title}
        </AppText>
      )}
      {!isDesktop && <WorkOrderBadges workOrder={workOrder} />}
      <RecordConflictNotice recordId={workOrder.id} />
      <WorkOrderFieldsCard workOrder={workOrder} />
      <SplitColumns side={<ActivityCard workOrder={workOrder} />}>
        <CompletionCard workOrder={workOrder} />
        {workOrder.description !== '' && (
          <Card title="Description">
            <AppText selectable>{workOrder.description}</AppText>
          </Card>
        )}
        <ChecklistCard workOrder={workOrder} blockedAttemptCount={blockedAttemptCount} />
      </SplitColumns>
      {isCompleting && <CompletionSheet workOrder={workOrder} onClose={() => setIsCompleting(false)} />}
    </Screen>
  );
}
