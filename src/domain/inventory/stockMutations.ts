import { computeCountDelta } from './adjustments';
import { applyMovements, describePart, describePartQuantity, getOrBuildStockLevel } from './stockEffects';
import { getOnHandQty, hasStockKey } from './stockLevels';
import { computeTakenQty, listShortfalls } from './usages';
import type { MutationDefinitions, RecordReference } from '../mutationDefinition';
import { getParentWorkOrderTarget } from '../workOrders/workOrderEffects';

function getPartTarget({ partId }: { partId: string }): RecordReference {
  return { collection: 'parts', id: partId };
}

export const stockMutations: MutationDefinitions<'stock.'> = {
  'stock.adjust': {
    getTarget: getPartTarget,
    describeChange: ({ partId, delta }, draft) =>
      `Adjusted the stock of ${describePart(draft, partId)} by ${delta}`,
    applyEffect: (draft, payload, context) => applyMovements(draft, [payload], context),
  },
  'stock.count': {
    getTarget: getPartTarget,
    describeChange: ({ partId, qty }, draft) => `Counted ${describePartQuantity(draft, partId, qty)}`,
    applyEffect(draft, { qty, note = null, ...key }, context) {
      const delta = computeCountDelta(qty, {
        onHandQty: getOnHandQty(draft.listActiveRecords('stockLevels'), key),
        takenQty: computeTakenQty(draft.listActiveRecords('workOrders'), key),
      });
      if (draft.getRecord('stockMovements', context.mutationId)) return;
      applyMovements(draft, [{ ...key, delta, note, reason: 'counted' }], context);
      draft.setRecord('stockLevels', { ...getOrBuildStockLevel(draft, key), countedAt: context.occurredAt });
    },
  },
  'stock.transfer': {
    getTarget: getPartTarget,
    describeChange({ partId, qty, destinationSiteId }, draft) {
      const siteName = draft.getRecord('sites', destinationSiteId)?.name ?? 'another site';
      return `Transferred ${describePartQuantity(draft, partId, qty)} to ${siteName}`;
    },
    applyEffect(draft, { partId, sourceSiteId, destinationSiteId, qty, note = null }, context) {
      const transfer = { partId, note, reason: 'transfer' as const };
      const outgoing = { ...transfer, siteId: sourceSiteId, transferSiteId: destinationSiteId, delta: -qty };
      const incoming = { ...transfer, siteId: destinationSiteId, transferSiteId: sourceSiteId, delta: qty };
      applyMovements(draft, [outgoing, incoming], context);
    },
  },
  'stock.record_found': {
    getTarget: getParentWorkOrderTarget,
    dependencyTypePrefixes: ['part_usage.'],
    describeChange: ({ partId, qty }, draft) =>
      `Recorded ${describePartQuantity(draft, partId, qty)} as found stock`,
    applyEffect(draft, { workOrderId, qty, ...key }, context) {
      const workOrder = draft.getRecord('workOrders', workOrderId);
      if (!workOrder) return;
      const usages = workOrder.partUsages.filter((usage) => hasStockKey(usage, key));
      const [shortfall] = listShortfalls(usages, draft.listActiveRecords('stockLevels'));
      if (!shortfall) return;
      const delta = Math.min(qty, shortfall.shortfallQty);
      const workOrderNumber = workOrder.number;
      applyMovements(draft, [{ ...key, delta, reason: 'found', workOrderId, workOrderNumber }], context);
    },
  },
  'stock.set_bin_location': {
    getTarget: getPartTarget,
    describeChange: ({ partId }, draft) => `Changed the bin of ${describePart(draft, partId)}`,
    applyEffect(draft, { binLocation, ...key }) {
      draft.setRecord('stockLevels', { ...getOrBuildStockLevel(draft, key), binLocation, isStocked: true });
    },
  },
};
