import { describePartQuantity } from './stockEffects';
import type { PartUsage } from './types';
import { listCurrentUsages } from './usages';
import type { MutationContext, MutationDefinitions } from '../mutationDefinition';
import type { RecordDraft } from '../recordDraft';
import {
  applyUnfinishedWorkOrderEffect,
  describeWorkOrder,
  getParentWorkOrderTarget,
} from '../workOrders/workOrderEffects';

type UsageChange = { workOrderId: string; id: string; qty: number };

/** Sets the quantity of a usage. A `qty` of 0 removes it. */
function setUsageQty(
  draft: RecordDraft,
  { workOrderId, id, qty }: UsageChange,
  context: MutationContext,
): void {
  applyUnfinishedWorkOrderEffect(draft, workOrderId, context, (workOrder) => {
    const usage = listCurrentUsages(workOrder).find((other) => other.id === id);
    if (!usage) return null;
    const partUsages = workOrder.partUsages
      .map((other) => (other === usage ? { ...usage, qty } : other))
      .filter((other) => other.qty > 0 || other.deductedQty > 0);
    const isRemoval = qty === 0;
    return {
      fields: { partUsages },
      kind: isRemoval ? 'part_removed' : 'part_updated',
      details: { text: describePartQuantity(draft, usage.partId, isRemoval ? usage.qty : qty) },
    };
  });
}

export const usageMutations: MutationDefinitions<'part_usage.'> = {
  'part_usage.add': {
    getTarget: getParentWorkOrderTarget,
    getCreatedIds: ({ id }) => [id],
    describeChange: ({ workOrderId, partId, qty }, draft) =>
      `Added ${describePartQuantity(draft, partId, qty)} to ${describeWorkOrder(draft, workOrderId)}`,
    applyEffect(draft, payload, context) {
      const unitCost = draft.getRecord('parts', payload.partId)?.unitCost ?? null;
      const usage: PartUsage = { ...payload, deductedQty: 0, unitCost };
      applyUnfinishedWorkOrderEffect(draft, payload.workOrderId, context, ({ partUsages }) => ({
        fields: { partUsages: [...partUsages, usage] },
        kind: 'part_added',
        details: { text: describePartQuantity(draft, usage.partId, usage.qty) },
      }));
    },
  },
  'part_usage.update': {
    getTarget: getParentWorkOrderTarget,
    describeChange: ({ workOrderId, qty }, draft) =>
      `Changed a part’s quantity to ${qty} on ${describeWorkOrder(draft, workOrderId)}`,
    applyEffect: setUsageQty,
  },
  'part_usage.remove': {
    getTarget: getParentWorkOrderTarget,
    describeChange: ({ workOrderId }, draft) =>
      `Removed a part from ${describeWorkOrder(draft, workOrderId)}`,
    applyEffect: (draft, payload, context) => setUsageQty(draft, { ...payload, qty: 0 }, context),
  },
};
