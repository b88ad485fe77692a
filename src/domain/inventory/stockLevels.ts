import type { Part, StockKey, StockLevel } from './types';

export function hasStockKey(record: StockKey, { partId, siteId }: StockKey): boolean {
  return record.partId === partId && record.siteId === siteId;
}

export function formatStockKey({ partId, siteId }: StockKey): string {
  return `${partId}/${siteId}`;
}

export function findStockLevel(levels: StockLevel[], key: StockKey): StockLevel | undefined {
  return levels.find((level) => hasStockKey(level, key));
}

export function getOnHandQty(levels: StockLevel[], key: StockKey): number {
  return findStockLevel(levels, key)?.qty ?? 0;
}

export function isLowStock(part: Part, level: StockLevel): boolean {
  return !part.isArchived && level.isStocked && level.qty < part.minQty;
}
