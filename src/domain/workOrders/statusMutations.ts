import type { ActivityEntry, WorkOrder, WorkOrderStatus } from '../../types/api';
import { deductUsedParts } from '../inventory/stockEffects';
import type { MutationContext, MutationDefinitions } from '../mutationDefinition';
import type { RecordDraft } from '../recordDraft';
import { findRunningTimer, isRunning, startTimer, stopTimers } from './timeEntries';
import {
  applyUnfinishedWorkOrderEffect,
  applyWorkOrderEffect,
  describeWorkOrder,
  getWorkOrderTarget,
} from './workOrderEffects';

type StatusCommand = 'start' | 'resume' | 'pause' | 'complete' | 'cancel' | 'reopen';

export const EMPTY_COMPLETION = {
  completedAt: null,
  completedBy: null,
  completionNotes: null,
  isFailure: false,
  downtimeMinutes: null,
  signature: null,
} satisfies Partial<WorkOrder>;

const STATUS_MUTATION_TYPES = [
  'work_order.start',
  'work_order.resume',
  'work_order.pause',
  'work_order.complete',
  'work_order.reopen',
];
const START_ACTIVITY_KINDS: Partial<Record<WorkOrderStatus, ActivityEntry['kind']>> = {
  in_progress: 'joined',
  on_hold: 'resumed',
};

const STATUS_COMMAND = { getTarget: getWorkOrderTarget, dependencyTypePrefixes: STATUS_MUTATION_TYPES };

function appendReason(description: string, reason: string | null | undefined): string {
  return reason ? `${description}: ${reason}` : description;
}

function beginWork(draft: RecordDraft, { id }: { id: string }, context: MutationContext): void {
  applyUnfinishedWorkOrderEffect(draft, id, context, (workOrder) => ({
    kind: START_ACTIVITY_KINDS[workOrder.status] ?? 'started',
    fields: {
      status: 'in_progress',
      startedAt: workOrder.startedAt ?? context.occurredAt,
      assigneeIds: [...new Set([...workOrder.assigneeIds, context.userId])],
      timeEntries: startTimer(workOrder, context),
    },
  }));
}

export const statusMutations: MutationDefinitions<`work_order.${StatusCommand}`> = {
  'work_order.start': {
    ...STATUS_COMMAND,
    describeChange: ({ id }, draft) => `Started ${describeWorkOrder(draft, id)}`,
    applyEffect: beginWork,
  },
  'work_order.resume': {
    ...STATUS_COMMAND,
    describeChange: ({ id }, draft) => `Resumed ${describeWorkOrder(draft, id)}`,
    applyEffect: beginWork,
  },
  'work_order.pause': {
    ...STATUS_COMMAND,
    describeChange: ({ id, reason }, draft) => appendReason(`Paused ${describeWorkOrder(draft, id)}`, reason),
    applyEffect(draft, { id, reason }, context) {
      applyUnfinishedWorkOrderEffect(draft, id, context, (workOrder) => {
        const pausedUserIds = findRunningTimer(workOrder, context.userId) ? [context.userId] : undefined;
        const timeEntries = stopTimers(workOrder, context.occurredAt, pausedUserIds);
        return {
          fields: { status: timeEntries.some(isRunning) ? 'in_progress' : 'on_hold', timeEntries },
          kind: 'paused',
          details: { text: reason },
        };
      });
    },
  },
  'work_order.complete': {
    getTarget: getWorkOrderTarget,
    dependencyTypePrefixes: [...STATUS_MUTATION_TYPES, 'checklist_item.', 'part_usage.'],
    describeChange: ({ id }, draft) => `Completed ${describeWorkOrder(draft, id)}`,
    applyEffect(
      draft,
      { id, signature, completionNotes = null, isFailure = false, downtimeMinutes = null },
      context,
    ) {
      const result = { signature, isFailure, downtimeMinutes };
      applyUnfinishedWorkOrderEffect(draft, id, context, (workOrder) => ({
        fields: {
          ...result,
          timeEntries: stopTimers(workOrder, context.occurredAt),
          completionNotes,
          status: 'done',
          completedAt: context.occurredAt,
          completedBy: context.userId,
        },
        kind: 'completed',
        details: { ...result, text: completionNotes },
      }));
      deductUsedParts(draft, id, context);
    },
  },
  'work_order.cancel': {
    getTarget: getWorkOrderTarget,
    describeChange: ({ id, reason }, draft) =>
      appendReason(`Cancelled ${describeWorkOrder(draft, id)}`, reason),
    applyEffect(draft, { id, reason }, context) {
      applyUnfinishedWorkOrderEffect(draft, id, context, (workOrder) => ({
        fields: { status: 'cancelled', timeEntries: stopTimers(workOrder, context.occurredAt) },
        kind: 'cancelled',
        details: { text: reason },
      }));
    },
  },
  'work_order.reopen': {
    ...STATUS_COMMAND,
    describeChange: ({ id }, draft) => `Reopened ${describeWorkOrder(draft, id)}`,
    applyEffect(draft, { id }, context) {
      applyWorkOrderEffect(draft, id, context, ({ status }) =>
        status === 'done' ? { fields: { ...EMPTY_COMPLETION, status: 'open' }, kind: 'reopened' } : null,
      );
    },
  },
};
