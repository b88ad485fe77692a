import type { Part, StockKey, StockLevel } from './types';

export function findStockLevel(levels: StockLevel[], { partId, siteId }: StockKey): StockLevel | undefined {
  return levels.find((level) => level.partId === partId && level.siteId === siteId);
}

export function isLowStock(part: Part, level: StockLevel): boolean {
  return !part.isArchived && level.isStocked && level.qty < part.minQty;
}
