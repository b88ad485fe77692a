import { isLowStock } from './stockLevels';
import type { Part, StockLevel } from './types';
import type { Site } from '../../types/api';
import { groupItems } from '../../utils/arrays';
import { compareText, createSearchMatcher, normaliseSearchText } from '../../utils/text';

export type SiteStock = StockLevel & { siteName: string; isLow: boolean };

/** A part with its stock, ordered by site name. */
export type InventoryItem = { part: Part; stock: SiteStock[]; searchText: string };

export type InventoryTab = 'all' | 'low' | 'archived';
export type InventoryFilters = { query: string; tab: InventoryTab; siteIds: string[] };

export const EMPTY_INVENTORY_FILTERS: InventoryFilters = { query: '', tab: 'all', siteIds: [] };

export function buildInventoryItem(
  part: Part,
  levels: StockLevel[],
  sites: ReadonlyMap<string, Site>,
): InventoryItem {
  const stock = levels
    .map((level) => ({
      ...level,
      siteName: sites.get(level.siteId)?.name ?? '',
      isLow: isLowStock(part, level),
    }))
    .filter(({ isStocked, erpQty }) => isStocked || erpQty !== null)
    .sort((left, right) => compareText(left.siteName, right.siteName));
  const searchTerms = [part.name, part.sku, part.erpId, ...stock.map(({ binLocation }) => binLocation)];
  return { part, stock, searchText: normaliseSearchText(searchTerms.join(' ')) };
}

export function buildInventoryItems(
  parts: Part[],
  levels: StockLevel[],
  sites: ReadonlyMap<string, Site>,
): InventoryItem[] {
  const levelsByPartId = groupItems(levels, ({ partId }) => partId);
  return parts.map((part) => buildInventoryItem(part, levelsByPartId.get(part.id) ?? [], sites));
}

export function hasLowStock({ stock }: InventoryItem): boolean {
  return stock.some(({ isLow }) => isLow);
}

export function searchInventory(items: InventoryItem[], query: string): InventoryItem[] {
  const matchesQuery = createSearchMatcher(query);
  return items.filter(({ searchText }) => matchesQuery(searchText));
}

/** Keeps the stock at `siteIds` and the parts that have some. An empty `siteIds` keeps everything. */
export function filterBySites(items: InventoryItem[], siteIds: string[]): InventoryItem[] {
  if (siteIds.length === 0) return items;
  return items
    .map((item) => ({ ...item, stock: item.stock.filter(({ siteId }) => siteIds.includes(siteId)) }))
    .filter(({ stock }) => stock.length > 0);
}

export function groupByTab(items: InventoryItem[]): Record<InventoryTab, InventoryItem[]> {
  const all = items.filter(({ part }) => !part.isArchived);
  return { all, low: all.filter(hasLowStock), archived: items.filter(({ part }) => part.isArchived) };
}

export function wasUsedOnAsset({ part }: InventoryItem, assetId: string | null): boolean {
  return assetId !== null && part.usedOnAssetIds.includes(assetId);
}

/** Lists the parts that can be added to a work order, with those used on `assetId` first. */
export function listPartChoices(items: InventoryItem[], assetId: string | null): InventoryItem[] {
  const getRank = (item: InventoryItem): number => (wasUsedOnAsset(item, assetId) ? 0 : 1);
  return items.filter(({ part }) => !part.isArchived).sort((left, right) => getRank(left) - getRank(right));
}
