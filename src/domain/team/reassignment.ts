import type { Member, MutationInput, WorkOrder } from '../../types/api';
import { canAccessSite } from '../permissions';

/** Removes `userId` from each of `workOrders`, and adds `replacement` where they can access its site. */
export function buildReassignments(
  workOrders: WorkOrder[],
  userId: string,
  replacement: Member | undefined,
): MutationInput[] {
  return workOrders.map(({ id, siteId, assigneeIds }) => {
    const nextIds = new Set(assigneeIds);
    nextIds.delete(userId);
    if (replacement && canAccessSite(replacement, siteId)) nextIds.add(replacement.id);
    return { type: 'work_order.update', payload: { id, fields: { assigneeIds: [...nextIds] } } };
  });
}
