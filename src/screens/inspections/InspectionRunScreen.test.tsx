import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildAsset } from '../../../dev/factories/assets';
import {
  buildInspectionTarget,
  buildInspectionTemplate,
  SEAL_ITEM,
  TEMPERATURE_ITEM,
} from '../../../dev/factories/inspections';
import { OPERATOR } from '../../../dev/factories/organisation';
import { mockCamera } from '../../../dev/jest/cameraMocks';
import { createCacheFile } from '../../../dev/jest/mediaMocks';
import { fillField, pressControl, renderApp } from '../../../dev/jest/renderApp';
import type { InspectionItem } from '../../domain/inspections/types';

jest.useFakeTimers();

async function startRun(...items: InspectionItem[]) {
  const records = {
    inspectionTemplates: [buildInspectionTemplate({ items })],
    inspectionTargets: [buildInspectionTarget()],
  };
  const app = await renderApp({ member: OPERATOR, records, path: 'inspections' });
  await pressControl(/^Freezer check/);
  return app;
}

async function pressSubmit() {
  await screen.findByRole('button', { name: 'Submit', disabled: false });
  await pressControl('Submit');
}

async function failItem() {
  await pressControl('Fail', 'radio');
  await fillField('What is wrong?', 'Torn at the hinge');
}

it('advances to an unanswered item after Pass', async () => {
  await startRun(SEAL_ITEM, { ...SEAL_ITEM, id: 'light', label: 'Light works' });

  await pressControl('Pass', 'radio');

  await screen.findByRole('heading', { name: 'Light works' });
  expect(screen.getByRole('radio', { name: 'Pass' })).not.toBeChecked();
});

it.each([
  ['-18', 'Within the limits'],
  ['-17,5', 'Outside the limits, so this item fails'],
])('answers the reading %s with "%s"', async (reading, expectedText) => {
  await startRun(TEMPERATURE_ITEM);

  await fillField('Reading', reading);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('requires a comment for a reading outside its limits', async () => {
  await startRun(TEMPERATURE_ITEM);
  await fillField('Reading', '4');

  await pressControl('Review');

  expect(screen.getByText('A failed item needs a comment')).toBeOnTheScreen();
});

it('submits a failure with a follow-up that carries the comment', async () => {
  const { server } = await startRun(SEAL_ITEM);
  await failItem();

  await pressControl('Review');
  await pressSubmit();

  expect(server.appliedMutations).toMatchObject([
    { type: 'inspection_run.submit', payload: { results: [{ value: false, comment: 'Torn at the hinge' }] } },
    {
      type: 'inspection_run.create_follow_up',
      payload: { description: 'Door seal is intact: Fail\nTorn at the hinge' },
    },
  ]);
});

it('submits no follow-up when it is switched off', async () => {
  const { server } = await startRun(SEAL_ITEM);
  await failItem();

  await pressControl('Create follow-up work order', 'switch');
  await pressControl('Review');
  await pressSubmit();

  expect(server.appliedMutations).toMatchObject([{ type: 'inspection_run.submit' }]);
});

it('asks for an item that was added to the template during the run', async () => {
  const { server } = await startRun(SEAL_ITEM);
  await failItem();
  await pressControl('Review');

  await act(async () =>
    server.setRecords({ inspectionTemplates: [buildInspectionTemplate({ version: 2 })] }),
  );

  expect(await screen.findByRole('heading', { name: 'Temperature' })).toBeOnTheScreen();
});

it('keeps the answers when storage is full at submission', async () => {
  const { services } = await startRun(SEAL_ITEM);
  await failItem();
  await pressControl('Review');
  services.storage.isFull = true;

  await pressSubmit();

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByText('Torn at the hinge')).toBeOnTheScreen();
});

it('does not submit on a double tap of Review', async () => {
  await startRun(SEAL_ITEM);
  await failItem();

  fireEvent.press(screen.getByRole('button', { name: 'Review' }));

  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

it('lists an unfinished run as in progress', async () => {
  await startRun(SEAL_ITEM, TEMPERATURE_ITEM);
  await failItem();

  await pressControl('Back');

  expect(await screen.findByText('1 of 2 done')).toBeOnTheScreen();
});

describe('an unfinished run whose asset is deleted', () => {
  async function deleteAssetDuringRun() {
    const asset = buildAsset({ name: 'Freezer 2' });
    const target = buildInspectionTarget({ assetId: asset.id });
    const template = buildInspectionTemplate({ items: [SEAL_ITEM], assetIds: [asset.id] });
    const records = { assets: [asset], inspectionTemplates: [template], inspectionTargets: [target] };
    const { server } = await renderApp({ member: OPERATOR, records, path: 'inspections' });
    await pressControl(/^Freezer check/);
    await failItem();
    await pressControl('Back');
    await act(async () => {
      server.deleteRecord('inspectionTargets', target.id);
      server.deleteRecord('assets', asset.id);
    });
    return { server, asset };
  }

  it('can be submitted', async () => {
    const { server, asset } = await deleteAssetDuringRun();

    await pressControl(/^Freezer check, Freezer 2, 1 of 1 done/);
    await pressControl('Review');
    await pressSubmit();

    expect(server.appliedMutations[0]).toMatchObject({
      payload: { assetId: asset.id, results: [{ comment: 'Torn at the hinge' }] },
    });
  });

  it('leaves the list once it is discarded', async () => {
    await deleteAssetDuringRun();

    await pressControl(/^Freezer check/);
    await pressControl('Discard inspection');
    await pressControl('Discard');

    expect(screen.queryByRole('button', { name: /^Freezer check/ })).toBeNull();
  });
});

it('starts without answers after a run is discarded', async () => {
  await startRun(SEAL_ITEM);
  await failItem();

  await pressControl('Discard inspection');
  await pressControl('Discard');
  await pressControl(/^Freezer check, .*overdue/);

  expect(await screen.findByRole('radio', { name: 'Fail' })).not.toBeChecked();
});

it('does not count a camera shot that could not be stored', async () => {
  mockCamera.takePictureAsync.mockImplementation(async () => ({ uri: createCacheFile() }));
  const { services } = await startRun(SEAL_ITEM);
  await failItem();
  await pressControl('Add photo');
  await pressControl('Take a photo');
  services.storage.isFull = true;

  await pressControl('Take photo');

  await screen.findByText(/storage is full/);
  expect(screen.queryByText('1 photo added')).toBeNull();
});
