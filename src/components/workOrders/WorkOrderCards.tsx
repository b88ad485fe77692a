import { memo, useDeferredValue, type ReactNode } from 'react';

import { ActivityCard } from './ActivityCard';
import { AttachmentsCard } from './AttachmentsCard';
import { ChecklistCard } from './ChecklistCard';
import { CompletionCard } from './CompletionCard';
import { StatusNotice } from './StatusNotice';
import { TimeCard } from './TimeCard';
import { WorkOrderFieldsCard } from './WorkOrderFieldsCard';
import type { SheetName } from './WorkOrderSheet';
import { isClosed } from '../../domain/workOrders/transitions';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import type { WorkOrder } from '../../types/api';
import { WorkOrderAssetCard } from '../assets/WorkOrderAssetCard';
import { WorkOrderSafetyNotice } from '../assets/WorkOrderSafetyNotice';
import { EditLimitNotice } from '../editLimits/EditLimitNotice';
import { FollowUpSourceCard } from '../inspections/FollowUpSourceCard';
import { PartsUsedCard } from '../inventory/PartsUsedCard';
import { RecordConflictNotice } from '../sync/RecordConflictNotice';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { SplitColumns } from '../ui/SplitColumns';

type Props = { workOrder: WorkOrder; blockedAttemptCount: number; onOpenSheet(name: SheetName): void };

/** The notices and cards of a work order, in the order in which a technician needs them. */
export function WorkOrderCards({ workOrder, blockedAttemptCount, onOpenSheet }: Props): ReactNode {
  const { isDesktop } = useBreakpoint();
  // On opening, the cards below the checklist render after it has been drawn.
  const hasSecondaryCards = useDeferredValue(true, false);
  const sideCards = hasSecondaryCards && <LogCards workOrder={workOrder} onOpenSheet={onOpenSheet} />;
  return (
    <>
      <RecordConflictNotice recordId={workOrder.id} />
      {!isClosed(workOrder) && <EditLimitNotice siteId={workOrder.siteId} />}
      <StatusNotice workOrder={workOrder} />
      {isDesktop ? (
        <WorkOrderFieldsCard workOrder={workOrder} hasAssetField />
      ) : (
        <WorkOrderAssetCard workOrder={workOrder} />
      )}
      <WorkOrderSafetyNotice workOrder={workOrder} />
      <SplitColumns side={sideCards}>
        <CompletionCard workOrder={workOrder} />
        {workOrder.description !== '' && (
          <Card title="Description">
            <AppText selectable>{workOrder.description}</AppText>
          </Card>
        )}
        {workOrder.inspectionRunId && <FollowUpSourceCard runId={workOrder.inspectionRunId} />}
        <ChecklistCard workOrderId={workOrder.id} blockedAttemptCount={blockedAttemptCount} />
        {hasSecondaryCards && <AttachmentAndPartCards workOrder={workOrder} onOpenSheet={onOpenSheet} />}
      </SplitColumns>
    </>
  );
}

type SecondaryCardProps = Omit<Props, 'blockedAttemptCount'>;

const AttachmentAndPartCards = memo(function AttachmentAndPartCards({
  workOrder,
  onOpenSheet,
}: SecondaryCardProps): ReactNode {
  const { isDesktop } = useBreakpoint();
  return (
    <>
      <AttachmentsCard workOrder={workOrder} hasRecordButton={isDesktop} />
      <PartsUsedCard workOrder={workOrder} onAddPart={() => onOpenSheet('part')} />
    </>
  );
});

const LogCards = memo(function LogCards({ workOrder, onOpenSheet }: SecondaryCardProps): ReactNode {
  const { isDesktop } = useBreakpoint();
  return (
    <>
      <TimeCard workOrder={workOrder} />
      {!isDesktop && <WorkOrderFieldsCard workOrder={workOrder} />}
      <ActivityCard workOrder={workOrder} onComment={() => onOpenSheet('comment')} />
    </>
  );
});
