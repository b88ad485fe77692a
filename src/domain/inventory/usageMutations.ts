import { applyMovements, describePartQuantity } from './stockEffects';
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
    applyEffect(draft, { wasTakenBeforeCount, ...fields }, context) {
      const { workOrderId, partId, siteId, qty } = fields;
      const unitCost = draft.getRecord('parts', partId)?.unitCost ?? null;
      const usage: PartUsage = { ...fields, deductedQty: 0, isExpected: false, unitCost };
      applyUnfinishedWorkOrderEffect(draft, workOrderId, context, ({ partUsages }) => {
        // The count left these parts out, so they return to the balance until the completion deducts them.
        if (wasTakenBeforeCount)
          applyMovements(draft, [{ partId, siteId, delta: qty, reason: 'counted' }], context);
        return {
          fields: { partUsages: [...partUsages, usage] },
          kind: 'part_added',
          details: { text: describePartQuantity(draft, partId, qty) },
        };
      });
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
