import { filterAssets, listAssetRows, NO_ASSET_FILTERS, sortAssets, type AssetFilters } from './listRows';
import { buildAsset, buildHealth } from '../../../dev/factories/assets';

const ASSETS = sortAssets([
  buildAsset({ id: 'line', name: 'Line 1' }),
  buildAsset({ id: 'filler', name: 'Füller', parentId: 'line', health: buildHealth({ badge: 'poor' }) }),
  buildAsset({ id: 'boiler', name: 'Boiler', status: 'retired' }),
  buildAsset({ id: 'pump', name: 'Pump', parentId: 'boiler', serial: '22-40871' }),
]);

function listIndentedIds(changes: Partial<AssetFilters>, collapsedIds: string[] = []) {
  const filters = { ...NO_ASSET_FILTERS, ...changes };
  return listAssetRows(filterAssets(ASSETS, filters), filters, collapsedIds).map(
    ({ asset, depth }) => '-'.repeat(depth) + asset.id,
  );
}

it('lists assets in service under their parents', () => {
  expect(listIndentedIds({})).toEqual(['line', '-filler', 'pump']);
});

it('hides the children of a collapsed asset', () => {
  expect(listIndentedIds({}, ['line'])).toEqual(['line', 'pump']);
});

it.each<[string, Partial<AssetFilters>, string]>([
  ['name, ignoring case and accents', { query: 'FULLER' }, 'filler'],
  ['serial number', { query: '40871' }, 'pump'],
  ['name when it is retired', { query: 'boil' }, 'boiler'],
  ['status', { statuses: ['retired'] }, 'boiler'],
  ['health badge', { badges: ['poor'] }, 'filler'],
])('finds an asset by %s', (_, filters, expectedId) => {
  expect(listIndentedIds(filters)).toEqual([expectedId]);
});
