import { useToast } from '../../context/toast';
import { canAccessSite } from '../../domain/permissions';
import { buildPlanMutations, reassignWork, type PlannerItem } from '../../domain/planner/planChanges';
import { moveDueTime } from '../../domain/planner/plannerDates';
import type { Member } from '../../types/api';
import { useRecordMap } from '../records/useRecords';
import { useSaveMutations } from '../sync/useSaveMutations';
import { useAction } from '../useAction';

export type MoveWork = (item: PlannerItem, member: Member, date: string) => Promise<void>;

/** Returns a function that gives a work order to `member` on `date`. */
export function useMoveWork(): MoveWork {
  const workOrders = useRecordMap('workOrders');
  const sites = useRecordMap('sites');
  const saveMutations = useSaveMutations();
  const showToast = useToast();

  return useAction(async (item: PlannerItem, member: Member, date: string) => {
    const workOrder = workOrders.get(item.workOrderId);
    const site = sites.get(workOrder?.siteId ?? '');
    if (!workOrder || !site) return;
    if (!canAccessSite(member, site.id))
      return showToast(`${member.displayName} does not work at ${site.name}`, 'error');
    await saveMutations(
      ...buildPlanMutations(workOrder, {
        assigneeIds: reassignWork(workOrder.assigneeIds, member.id, item.memberId),
        dueAt: moveDueTime(workOrder.dueAt, date, site.timezone, Date.now()),
      }),
    );
  }).runAction;
}
