import { formatMinutes, MINUTE_MS } from '../../utils/duration';
import type { MutationDefinitions } from '../mutationDefinition';
import { isRunning, sumMinutes } from './timeEntries';
import { applyWorkOrderEffect, describeWorkOrder, getParentWorkOrderTarget } from './workOrderEffects';

function addMinutes(timestamp: string, minutes: number): string {
  return new Date(Date.parse(timestamp) + minutes * MINUTE_MS).toISOString();
}

export const timeMutations: MutationDefinitions<'time_entry.'> = {
  'time_entry.add': {
    getTarget: getParentWorkOrderTarget,
    getCreatedIds: ({ id }) => [id],
    describeChange: ({ workOrderId, minutes }, draft) =>
      `Added ${formatMinutes(minutes)} to ${describeWorkOrder(draft, workOrderId)}`,
    applyEffect(draft, { workOrderId, id, userId, minutes }, context) {
      const endedAt = context.occurredAt;
      const entry = { id, userId, startedAt: addMinutes(endedAt, -minutes), endedAt, isManual: true };
      applyWorkOrderEffect(draft, workOrderId, context, ({ timeEntries }) => ({
        fields: { timeEntries: [...timeEntries, entry] },
        kind: 'time_added',
        details: { memberId: userId, minutes },
      }));
    },
  },
  'time_entry.correct': {
    getTarget: getParentWorkOrderTarget,
    dependencyTypePrefixes: ['work_order.start', 'work_order.resume'],
    describeChange: ({ workOrderId, minutes }, draft) =>
      `Corrected time on ${describeWorkOrder(draft, workOrderId)} to ${formatMinutes(minutes)}`,
    applyEffect(draft, { workOrderId, id, minutes }, context) {
      applyWorkOrderEffect(draft, workOrderId, context, ({ timeEntries }) => {
        const entry = timeEntries.find((other) => other.id === id);
        if (!entry) return null;
        const period = isRunning(entry)
          ? { startedAt: addMinutes(context.occurredAt, -minutes) }
          : { endedAt: addMinutes(entry.startedAt, minutes) };
        const correctedEntry = { ...entry, ...period, isManual: true };
        const previousMinutes = sumMinutes([entry], Date.parse(context.occurredAt));
        return {
          fields: { timeEntries: timeEntries.map((other) => (other === entry ? correctedEntry : other)) },
          kind: 'time_corrected',
          details: { memberId: entry.userId, minutes, previousMinutes },
        };
      });
    },
  },
};
