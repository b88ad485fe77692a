import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { listFailures, listRunFindings } from '../../domain/inspections/evaluation';
import { buildFollowUpMutation } from '../../domain/inspections/followUp';
import { getOutcome } from '../../domain/inspections/recordFilters';
import type { InspectionRun } from '../../domain/inspections/types';
import { formatWorkOrderNumber, STATUS_APPEARANCES } from '../../domain/workOrders/presentation';
import { useNameLookup } from '../../hooks/records/useNameLookup';
import { useRecordLookup } from '../../hooks/records/useRecords';
import { useSaveMutations } from '../../hooks/sync/useSaveMutations';
import { useAction } from '../../hooks/useAction';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { ListCard, ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { SkeletonCards } from '../ui/Skeleton';

/** Links a failed run to its follow-up work order, or offers to create one. */
export function FollowUpCard({ run }: { run: InspectionRun }): ReactNode {
  const navigation = useNavigation();
  const getName = useNameLookup();
  const saveMutations = useSaveMutations();
  const { record: workOrder, isLoading } = useRecordLookup('workOrders', run.followUpWorkOrderId);
  const creation = useAction(() =>
    saveMutations(buildFollowUpMutation(run.id, run.templateName, listFailures(listRunFindings(run)))),
  );

  if (run.followUpWorkOrderId === null) {
    if (getOutcome(run) !== 'fail') return null;
    return (
      <Button
        icon="construct"
        label="Create follow-up work order"
        isLoading={creation.isRunning}
        onPress={creation.runAction}
      />
    );
  }
  if (!workOrder) {
    return isLoading ? (
      <SkeletonCards count={1} />
    ) : (
      <Notice
        tone="grey"
        icon="construct"
        message="The follow-up work order is not available on this device."
      />
    );
  }
  return (
    <ListCard>
      <ListRow
        icon="construct"
        tone="orange"
        title="Follow-up work order"
        subtitle={`${formatWorkOrderNumber(workOrder)} · ${workOrder.assigneeIds.map(getName).join(', ') || 'Not assigned'}`}
        trailing={
          <Column>
            <Badge {...STATUS_APPEARANCES[workOrder.status]} />
          </Column>
        }
        onPress={() => navigation.navigate('WorkOrderDetail', { id: workOrder.id })}
      />
    </ListCard>
  );
}
