import { listRequiredTerms } from './listFilters';
import { buildAsset } from '../../../dev/factories/assets';

const asset = buildAsset({ name: 'Kühlwasser pump', code: 'PMP-014' });
const assets = new Map([[asset.id, asset]]);

it.each([
  ['a word in any case', 'Seal', ['seal']],
  ['no word of an asset’s name', 'kuhl seal', ['seal']],
  ['no part of an asset’s code', 'pmp-014', []],
  ['a number without its sign', '#75', ['75']],
  ['no character that JSON escapes', '3/8"hose', ['3', '8', 'hose']],
  ['nothing for an empty query', ' ', []],
])('requires %s', (_description, query, expectedTerms) => {
  expect(listRequiredTerms(query, assets)).toEqual(expectedTerms);
});
