import { act, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import { buildAsset } from '../../../dev/factories/assets';
import { OPERATOR } from '../../../dev/factories/organisation';
import { mockCamera } from '../../../dev/jest/cameraMocks';
import { fillField, pressControl, renderApp } from '../../../dev/jest/renderApp';
import { buildScanLink } from '../../domain/assets/codes';
import { Replica } from '../../store/replica';

jest.useFakeTimers();

const ASSET = buildAsset({ code: 'Kühl/pump 2' });
const ASSET_HEADING = { name: ASSET.name };

function openScanner(path = 'scan') {
  return renderApp({ member: OPERATOR, records: { assets: [ASSET] }, path });
}

function scanBarcodes(...texts: string[]) {
  return act(async () => texts.forEach((data) => mockCamera.viewProps?.onBarcodeScanned?.({ data })));
}

it('keeps scanning after an unrelated code', async () => {
  await openScanner();
  await scanBarcodes('https://example.com/menu');
  await screen.findByText('Not an asset in your organisation');

  await scanBarcodes(buildScanLink(ASSET));

  expect(await screen.findByRole('heading', ASSET_HEADING)).toBeOnTheScreen();
});

it('opens the asset when an unrelated barcode is in the same frame', async () => {
  await openScanner();

  await scanBarcodes(buildScanLink(ASSET), '4006381333931');

  expect(await screen.findByRole('heading', ASSET_HEADING)).toBeOnTheScreen();
});

it('reads no history from a scan to a sent problem report', async () => {
  const runHistoryScan = jest.spyOn(Replica.prototype, 'runHistoryScan');
  await openScanner();

  await scanBarcodes(buildScanLink(ASSET));
  await pressControl('Report a problem');
  await fillField('What is wrong?', 'Motor tripped');
  await pressControl('Send report');

  await screen.findByRole('heading', { name: 'Motor tripped' });
  expect(runHistoryScan).not.toHaveBeenCalled();
});

it('stops the camera once an asset is open', async () => {
  await openScanner();

  await scanBarcodes(buildScanLink(ASSET));

  await screen.findByRole('heading', ASSET_HEADING);
  expect(mockCamera.viewProps).toBeNull();
});

it('opens the asset of a link that launched the app', async () => {
  await openScanner(buildScanLink(ASSET).replace('tappet://', ''));

  expect(await screen.findByRole('heading', ASSET_HEADING)).toBeOnTheScreen();
});

it('turns the torch on', async () => {
  await openScanner();

  await pressControl('Turn the torch on');

  expect(mockCamera.viewProps?.enableTorch).toBe(true);
});

describe('with the camera permission denied', () => {
  beforeEach(async () => {
    mockCamera.isPermissionGranted = false;
    await openScanner();
  });

  it('links to the settings', async () => {
    await pressControl('Open settings');

    expect(openSettings).toHaveBeenCalled();
  });

  it('opens the asset of a typed code', async () => {
    await pressControl('Type the asset code');
    await fillField('Asset code', 'KÜHL/PUMP 2');
    await pressControl('Open asset');

    expect(await screen.findByRole('heading', ASSET_HEADING)).toBeOnTheScreen();
  });
});
