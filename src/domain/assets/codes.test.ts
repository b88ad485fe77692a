import { buildScanLink, findScannedAsset, parseScannedText } from './codes';
import { buildAsset } from '../../../dev/factories/assets';
import type { Asset } from '../../types/api';

function scanText(assets: Asset[], text: string) {
  return findScannedAsset(assets, parseScannedText(text));
}

it.each(['PMP-014', 'Pump 2', 'L1/PMP/2', 'Kühlpumpe-é', 'A+B&C=100%?#'])(
  'finds the asset from the label of code %s',
  (code) => {
    const asset = buildAsset({ code });

    expect(scanText([asset], buildScanLink(asset))).toBe(asset);
  },
);

it('finds the asset from a label with a previous code', () => {
  const asset = buildAsset({ code: 'CWP-2', previousCodes: ['PMP-014'] });

  expect(scanText([asset], buildScanLink({ ...asset, code: 'PMP-014' }))).toBe(asset);
});

it.each(['PMP-014', 'pmp-014', 'PMP-014\n'])('finds the asset from the plain barcode %j', (text) => {
  const asset = buildAsset({ code: 'PMP-014' });

  expect(scanText([asset], text)).toBe(asset);
});

it.each([
  ['another organisation', 'tappet://scan?orgId=organisation-2&code=PMP-014'],
  ['an unknown code', 'tappet://scan?orgId=organisation-1&code=PMP-999'],
  ['a malformed escape', 'tappet://scan?orgId=organisation-1&code=%E0%A4%A'],
  ['an unrelated link', 'https://example.com/?code=PMP-014'],
])('finds no asset for %s', (_, text) => {
  expect(scanText([buildAsset({ code: 'PMP-014' })], text)).toBeUndefined();
});
