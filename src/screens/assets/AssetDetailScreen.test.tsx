import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

import { buildAsset } from '../../../dev/factories/assets';
import { MANAGER, OPERATOR } from '../../../dev/factories/organisation';
import { buildWorkOrder } from '../../../dev/factories/workOrders';
import { acceptUploads } from '../../../dev/jest/mediaHelpers';
import { createCacheFile } from '../../../dev/jest/mediaMocks';
import { fillField, pressControl, renderApp } from '../../../dev/jest/renderApp';
import type { Asset, Member } from '../../types/api';
import { HOUR_MS } from '../../utils/duration';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const OPEN_WORK_ORDER = buildWorkOrder({
  assetId: 'asset-1',
  status: 'in_progress',
  assigneeIds: [OPERATOR.id],
});

function openAsset(member: Member, fields: Partial<Asset> = {}) {
  return renderApp({
    member,
    records: { assets: [buildAsset(fields)], workOrders: [OPEN_WORK_ORDER] },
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
  async function openCompletion() {
    const app = await openAsset(OPERATOR, buildThreeHourOutage());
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

  it('leaves the asset down when it is not running yet', async () => {
    const { server } = await openCompletion();

    await pressControl('The asset is running again', 'switch');
    await pressControl('Sign and complete');

    expect(server.appliedMutations).toMatchObject([{ type: 'work_order.complete' }]);
  });
});
