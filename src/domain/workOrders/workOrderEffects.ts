import type { ActivityEntry, Schemas, WorkOrder } from '../../types/api';
import { pickChangedFields } from '../../utils/objects';
import type { MutationContext, RecordReference } from '../mutationDefinition';
import type { RecordDraft } from '../recordDraft';
import { formatWorkOrderNumber } from './presentation';
import { isClosed } from './transitions';

type FieldChange = Schemas['FieldChange'];

export type WorkOrderEffect = {
  fields: Partial<WorkOrder>;
  kind: ActivityEntry['kind'];
  details?: ActivityEntry['details'];
};

export function getWorkOrderTarget({ id }: { id: string }): RecordReference {
  return { collection: 'workOrders', id };
}

export function getParentWorkOrderTarget({ workOrderId }: { workOrderId: string }): RecordReference {
  return { collection: 'workOrders', id: workOrderId };
}

export function describeWorkOrder(draft: RecordDraft, id: string): string {
  const workOrder = draft.getRecord('workOrders', id);
  if (!workOrder) return 'a work order';
  return workOrder.number > 0 ? formatWorkOrderNumber(workOrder) : `“${workOrder.title}”`;
}

/** Changes a work order and logs the activity entry, unless its log already has this mutation's entry. */
export function applyWorkOrderEffect(
  draft: RecordDraft,
  id: string,
  { mutationId, occurredAt, userId }: MutationContext,
  computeEffect: (workOrder: WorkOrder) => WorkOrderEffect | null,
): void {
  const workOrder = draft.getRecord('workOrders', id);
  if (!workOrder || workOrder.activity.some((entry) => entry.id === mutationId)) return;
  const effect = computeEffect(workOrder);
  if (!effect) return;
  const changedWorkOrder = { ...workOrder, ...effect.fields };
  draft.setRecord('workOrders', {
    ...changedWorkOrder,
    isHistory: isClosed(changedWorkOrder),
    updatedAt: occurredAt,
    activity: [
      ...workOrder.activity,
      { id: mutationId, kind: effect.kind, userId, occurredAt, details: effect.details ?? {} },
    ],
  });
}

/** Like applyWorkOrderEffect, but leaves a closed work order unchanged, as the server does. */
export function applyUnfinishedWorkOrderEffect(
  draft: RecordDraft,
  id: string,
  context: MutationContext,
  computeEffect: (workOrder: WorkOrder) => WorkOrderEffect | null,
): void {
  applyWorkOrderEffect(draft, id, context, (workOrder) =>
    isClosed(workOrder) ? null : computeEffect(workOrder),
  );
}

export function listFieldChanges<Field extends string>(
  record: Record<NoInfer<Field>, FieldChange['value']>,
  fields: Partial<Record<Field, FieldChange['value']>>,
): FieldChange[] {
  const changedFields = Object.keys(pickChangedFields(record, fields)) as Field[];
  return changedFields.map((field) => ({
    field,
    previousValue: record[field],
    value: fields[field] ?? null,
    isSuperseded: false,
  }));
}
