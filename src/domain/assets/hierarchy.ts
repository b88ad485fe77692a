import type { Asset } from '../../types/api';
import { groupItems } from '../../utils/arrays';

export const MAX_HIERARCHY_DEPTH = 20;

// A pending edit can form a cycle with another device's edit until the server rejects it, so both
// traversals stop at MAX_HIERARCHY_DEPTH.

/** Lists the children of `assetId`, then its grandchildren, and so on. */
export function listDescendantLevels(assets: Iterable<Asset>, assetId: string): Asset[][] {
  const childrenByParentId = groupItems(assets, (asset) => asset.parentId);
  const levels: Asset[][] = [];
  let level = childrenByParentId.get(assetId) ?? [];
  while (level.length > 0 && levels.length < MAX_HIERARCHY_DEPTH) {
    levels.push(level);
    level = level.flatMap(({ id }) => childrenByParentId.get(id) ?? []);
  }
  return levels;
}

/** Lists the assets from the top of the hierarchy down to `assetId`. */
export function listAssetPath(assetsById: ReadonlyMap<string, Asset>, assetId: string | null): Asset[] {
  const path: Asset[] = [];
  let asset = assetsById.get(assetId ?? '');
  while (asset && path.length < MAX_HIERARCHY_DEPTH) {
    path.unshift(asset);
    asset = assetsById.get(asset.parentId ?? '');
  }
  return path;
}
