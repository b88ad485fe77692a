import { ORGANISATION, SITE, SYNCED_FIELDS } from './organisation';
import type { Part, PartUsage, StockLevel } from '../../src/domain/inventory/types';

export function buildPart(fields: Partial<Part> = {}): Part {
  return {
    ...SYNCED_FIELDS,
    id: 'part-1',
    orgId: ORGANISATION.id,
    name: 'Shaft seal',
    sku: 'SEA-035',
    unit: 'each',
    minQty: 4,
    unitCost: null,
    erpId: null,
    isArchived: false,
    usedOnAssetIds: [],
    ...fields,
  };
}

export function buildStockLevel(fields: Partial<StockLevel> = {}): StockLevel {
  return {
    ...SYNCED_FIELDS,
    id: 'stock-level-1',
    partId: 'part-1',
    siteId: SITE.id,
    qty: 5,
    binLocation: null,
    isStocked: true,
    countedAt: null,
    erpQty: null,
    erpSyncedAt: null,
    ...fields,
  };
}

export function buildPartUsage(fields: Partial<PartUsage> = {}): PartUsage {
  return {
    id: 'part-usage-1',
    workOrderId: 'work-order-1',
    partId: 'part-1',
    siteId: SITE.id,
    qty: 2,
    deductedQty: 0,
    isExpected: false,
    unitCost: null,
    ...fields,
  };
}
