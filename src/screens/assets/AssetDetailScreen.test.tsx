import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';
import Svg from 'react-native-svg';

import { buildAsset } from '../../../dev/factories/assets';
import { MANAGER, OPERATOR } from '../../../dev/factories/organisation';
import { buildWorkOrder } from '../../../dev/factories/workOrders';
import { acceptUploads } from '../../../dev/jest/mediaActions';
import { createCacheFile } from '../../../dev/jest/mediaMocks';
import { fillField, pressControl, renderApp } from '../../../dev/jest/renderApp';
import { Replica } from '../../store/replica';
import type { Asset, Member } from '../../types/api';
import { HOUR_MS } from '../../utils/duration';

jest.useFakeTimers();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const OPEN_WORK_ORDER = buildWorkOrder({
  assetId: 'asset-1',
  status: 'in_progress',
  assigneeIds: [OPERATOR.id],
});

const runHistoryScan = jest.spyOn(Replica.prototype, 'runHistoryScan');

beforeEach(() => {
  runHistoryScan.mockClear();
});

function openAsset(member: Member, fields: Partial<Asset> = {}, workOrders = [OPEN_WORK_ORDER]) {
  return renderApp({
    member,
    records: { assets: [buildAsset(fields)], workOrders },
    path: 'assets/asset-1',
  });
}

function buildThreeHourOutage(): Partial<Asset> {
  return {
    status: 'down',
    outages: [{ startedAt: new Date(Date.now() - 3 * HOUR_MS).toISOString(), endedAt: null }],
  };
}

function buildStatusChange(status: Asset['status']) {
  return { type: 'asset.update', payload: { fields: { status } } };
}

it('shows a dash as the MTBF of an asset without failures', async () => {
  await openAsset(OPERATOR);

  await pressControl('Health', 'tab');

  expect(screen.getByText('—')).toBeOnTheScreen();
});

it.each([
  ['Health', 0],
  ['History', 1],
])('loads history only as the %s section needs it', async (section, expectedScanCount) => {
  await openAsset(MANAGER);

  await pressControl(section, 'tab');

  expect(runHistoryScan).toHaveBeenCalledTimes(expectedScanCount);
});

it.each(['open', 'in_progress', 'on_hold'] as const)(
  'shows the whole safety text on a work order with status %s',
  async (status) => {
    const records = {
      assets: [buildAsset({ safety: 'Isolate at panel MCC-4.' })],
      workOrders: [{ ...OPEN_WORK_ORDER, status }],
    };

    await renderApp({ member: OPERATOR, records, path: `work-orders/${OPEN_WORK_ORDER.id}` });

    expect(await screen.findByText(/Isolate at panel MCC-4/)).not.toHaveProp(
      'numberOfLines',
      expect.any(Number),
    );
  },
);

it('exports the label at a size that the drawing fills', async () => {
  await openAsset(OPERATOR);
  await pressControl('Show QR');
  const label = screen.getByRole('img', { name: /^QR code/ }).findByType(Svg).instance;
  const toDataURL = jest.spyOn(label, 'toDataURL').mockImplementation();

  await pressControl('Save or share label');

  const expectedSize = Platform.select({
    ios: { width: 272, height: 324 },
    default: { width: 1088, height: 1296 },
  });
  expect(toDataURL).toHaveBeenCalledWith(expect.any(Function), expectedSize);
});

it('hides the manager controls from an operator', async () => {
  await openAsset(OPERATOR);

  await pressControl('Documents', 'tab');

  expect(screen.queryByRole('button', { name: /More actions|Add a document|New work order/ })).toBeNull();
});

it('offers retiring instead of deleting an asset with open work', async () => {
  const { server } = await openAsset(MANAGER);

  await pressControl('More actions');
  await pressControl('Delete asset');
  await pressControl('Retire');

  await screen.findByText('Marked as retired');
  expect(server.appliedMutations).toMatchObject([buildStatusChange('retired')]);
});

it('records that the asset is running again without a completion', async () => {
  const { server } = await openAsset(OPERATOR, buildThreeHourOutage());

  await pressControl('Running again');

  expect(server.appliedMutations).toMatchObject([buildStatusChange('running')]);
});

it('opens an added PDF in the viewer of the platform', async () => {
  const file = {
    uri: createCacheFile('%PDF-1.4'),
    name: 'Manual.pdf',
    mimeType: 'application/pdf',
    lastModified: 0,
  };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [file] });
  acceptUploads((await openAsset(MANAGER)).server);
  await pressControl('Documents', 'tab');
  await pressControl('Add a document');

  await pressControl(/^Manual.pdf/);

  const expectViewer = Platform.select({
    ios: () =>
      expect(screen.getByLabelText('Pages of Manual.pdf')).toHaveProp('source', {
        uri: expect.stringMatching(/^file:.*[.]pdf$/),
      }),
    default: () =>
      expect(startActivityAsync).toHaveBeenCalledWith(
        'android.intent.action.VIEW',
        expect.objectContaining({ type: 'application/pdf' }),
      ),
  });
  await waitFor(expectViewer);
});

describe('reporting a problem', () => {
  it('lists the open work first', async () => {
    await openAsset(OPERATOR);

    await pressControl('Report a problem');

    await screen.findByText('Already reported?');
    expect(screen.getByRole('button', { name: /^Replace leaking seal/ })).toBeOnTheScreen();
  });

  it('marks the asset down together with the new work order', async () => {
    const { server } = await openAsset(OPERATOR);

    await pressControl('Report a problem');
    await fillField('What is wrong?', 'Motor tripped');
    await pressControl('The asset is down', 'switch');
    await pressControl('Send report');

    expect(server.appliedMutations).toMatchObject([
      buildStatusChange('down'),
      { type: 'work_order.create', payload: { title: 'Motor tripped', assetId: 'asset-1' } },
    ]);
  });
});

describe('completing work on an asset that is down', () => {
  async function openCompletion(workOrders = [OPEN_WORK_ORDER]) {
    const app = await openAsset(OPERATOR, buildThreeHourOutage(), workOrders);
    await pressControl(/^Replace leaking seal/);
    await pressControl('Complete');
    return app;
  }

  it('saves the suggested downtime and ends the outage', async () => {
    const { server } = await openCompletion();

    await pressControl('Sign and complete');

    expect(server.appliedMutations).toMatchObject([
      { type: 'work_order.complete', payload: { isFailure: true, downtimeMinutes: 180 } },
      buildStatusChange('running'),
    ]);
  });

  it('reads no history', async () => {
    await openCompletion();

    await pressControl('Sign and complete');

    await screen.findByText('Work order completed');
    expect(runHistoryScan).not.toHaveBeenCalled();
  });

  it('leaves the asset down after preventive work while its repair is open', async () => {
    const repair = buildWorkOrder({ id: 'repair', title: 'Motor tripped', assetId: 'asset-1' });
    const { server } = await openCompletion([{ ...OPEN_WORK_ORDER, type: 'preventive' }, repair]);

    await pressControl('Sign and complete');

    expect(server.appliedMutations).toMatchObject([{ type: 'work_order.complete' }]);
  });

  it('leaves the asset down when it is not running yet', async () => {
    const { server } = await openCompletion();

    await pressControl('The asset is running again', 'switch');
    await pressControl('Sign and complete');

    expect(server.appliedMutations).toMatchObject([{ type: 'work_order.complete' }]);
  });
});
