import type { Asset } from '../../types/api';
import { groupItems, matchesSelection } from '../../utils/arrays';
import { compareText, createSearchMatcher, normaliseSearchText } from '../../utils/text';

export type AssetFilters = {
  query: string;
  siteIds: string[];
  statuses: Asset['status'][];
  badges: Asset['health']['badge'][];
};

export type AssetRow = { asset: Asset; depth: number; childCount: number };

export const NO_ASSET_FILTERS: AssetFilters = { query: '', siteIds: [], statuses: [], badges: [] };

export function sortAssets(assets: Asset[]): Asset[] {
  return [...assets].sort(
    (left, right) => compareText(left.name, right.name) || compareText(left.code, right.code),
  );
}

/** Tells whether the filters select single assets rather than whole hierarchies. */
function isFlatSelection({ query, statuses, badges }: AssetFilters): boolean {
  return query.trim() !== '' || statuses.length > 0 || badges.length > 0;
}

export function hasAssetFilters(filters: AssetFilters): boolean {
  return isFlatSelection(filters) || filters.siteIds.length > 0;
}

// Records are immutable, so a search text stays valid for as long as its record does.
const searchTexts = new WeakMap<Asset, string>();

function getSearchText(asset: Asset): string {
  const cachedText = searchTexts.get(asset);
  if (cachedText !== undefined) return cachedText;
  const { name, code, previousCodes, location, model, serial } = asset;
  const text = normaliseSearchText([name, code, ...previousCodes, location, model, serial].join(' '));
  searchTexts.set(asset, text);
  return text;
}

/** Retired assets match only a search or the status filter. */
export function filterAssets(assets: Asset[], { query, siteIds, statuses, badges }: AssetFilters): Asset[] {
  const matchesQuery = createSearchMatcher(query);
  const isSearching = query.trim() !== '';
  return assets.filter(
    (asset) =>
      matchesSelection(siteIds, asset.siteId) &&
      matchesSelection(statuses, asset.status) &&
      matchesSelection(badges, asset.health.badge) &&
      (isSearching ? matchesQuery(getSearchText(asset)) : asset.status !== 'retired' || statuses.length > 0),
  );
}

/** Lists the result of filterAssets in its order, each asset under its parent unless the selection is flat. */
export function listAssetRows(matches: Asset[], filters: AssetFilters, collapsedIds: string[]): AssetRow[] {
  if (isFlatSelection(filters)) return matches.map((asset) => ({ asset, depth: 0, childCount: 0 }));

  const matchIds = new Set(matches.map(({ id }) => id));
  const childrenByParentId = groupItems(matches, ({ parentId }) =>
    matchIds.has(parentId ?? '') ? parentId : null,
  );
  function listSubtreeRows(parentId: string | null, depth: number): AssetRow[] {
    return (childrenByParentId.get(parentId) ?? []).flatMap((asset) => [
      { asset, depth, childCount: childrenByParentId.get(asset.id)?.length ?? 0 },
      ...(collapsedIds.includes(asset.id) ? [] : listSubtreeRows(asset.id, depth + 1)),
    ]);
  }
  return listSubtreeRows(null, 0);
}
