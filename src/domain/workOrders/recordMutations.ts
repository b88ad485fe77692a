import type { PayloadOf, WorkOrder } from '../../types/api';
import {
  UNSYNCED_RECORD_FIELDS,
  type MutationContext,
  type MutationDefinitions,
} from '../mutationDefinition';
import { EMPTY_COMPLETION } from './statusMutations';
import { stopTimers } from './timeEntries';
import {
  applyUnfinishedWorkOrderEffect,
  describeWorkOrder,
  getWorkOrderTarget,
  listFieldChanges,
} from './workOrderEffects';

/** Builds the record that the server will create. Its number is 0 until the server assigns one. */
export function buildNewWorkOrder(
  payload: PayloadOf<'work_order.create'>,
  context: MutationContext,
): WorkOrder {
  const { mutationId, occurredAt, userId, orgId } = context;
  return {
    ...UNSYNCED_RECORD_FIELDS,
    ...EMPTY_COMPLETION,
    orgId,
    number: 0,
    assetId: null,
    description: '',
    type: 'corrective',
    priority: 'medium',
    status: 'open',
    assigneeIds: [],
    dueAt: null,
    estimatedMinutes: null,
    createdBy: userId,
    createdAt: occurredAt,
    updatedAt: occurredAt,
    startedAt: null,
    inspectionRunId: null,
    attachments: [],
    partUsages: [],
    timeEntries: [],
    ...payload,
    checklist: (payload.checklist ?? []).map((item, order) => ({
      mandatory: false,
      ...item,
      done: false,
      order,
    })),
    activity: [{ id: mutationId, kind: 'created', userId, occurredAt, details: {} }],
  };
}

export const recordMutations: MutationDefinitions<`work_order.${'create' | 'update' | 'delete'}`> = {
  'work_order.create': {
    getTarget: getWorkOrderTarget,
    getCreatedIds: ({ id }) => [id],
    describeChange: ({ title }) => `Created “${title}”`,
    applyEffect: (draft, payload, context) =>
      draft.insertRecord('workOrders', buildNewWorkOrder(payload, context)),
  },
  'work_order.update': {
    getTarget: getWorkOrderTarget,
    describeChange: ({ id }, draft) => `Edited ${describeWorkOrder(draft, id)}`,
    applyEffect(draft, { id, fields }, context) {
      applyUnfinishedWorkOrderEffect(draft, id, context, (workOrder) => {
        const { assigneeIds = workOrder.assigneeIds } = fields;
        const removedIds = workOrder.assigneeIds.filter((userId) => !assigneeIds.includes(userId));
        return {
          fields: { ...fields, timeEntries: stopTimers(workOrder, context.occurredAt, removedIds) },
          kind: 'updated',
          details: { changes: listFieldChanges(workOrder, fields) },
        };
      });
    },
  },
  'work_order.delete': {
    getTarget: getWorkOrderTarget,
    describeChange: ({ id }, draft) => `Deleted ${describeWorkOrder(draft, id)}`,
    applyEffect: (draft, { id }) => draft.deleteRecord('workOrders', id),
  },
};
