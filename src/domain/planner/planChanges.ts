import type { MutationInput, Schemas, WorkOrder } from '../../types/api';
import { isEmptyObject, pickChangedFields } from '../../utils/objects';

/** A work order, and the member in whose row it is shown. */
export type PlannerItem = { workOrderId: string; memberId?: string };

/** Hands the share of `fromMemberId` to `toMemberId`. Without `fromMemberId`, a new assignee takes over alone. */
export function reassignWork(assigneeIds: string[], toMemberId: string, fromMemberId?: string): string[] {
  if (fromMemberId) return [...new Set(assigneeIds.map((id) => (id === fromMemberId ? toMemberId : id)))];
  return assigneeIds.includes(toMemberId) ? assigneeIds : [toMemberId];
}

/** Builds the update for those of `values` that differ from `workOrder`, if any do. */
export function buildPlanMutations(
  workOrder: WorkOrder,
  values: Schemas['WorkOrderFields'],
): MutationInput[] {
  const fields = pickChangedFields(workOrder, values);
  return isEmptyObject(fields) ? [] : [{ type: 'work_order.update', payload: { id: workOrder.id, fields } }];
}
