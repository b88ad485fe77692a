import { screen, waitFor } from '@testing-library/react-native';

import { buildAsset } from '../../../dev/factories/assets';
import { fillField, pressControl, renderApp } from '../../../dev/jest/renderApp';

jest.useFakeTimers();

const ASSETS = [
  buildAsset({ id: 'pump', previousCodes: ['P2'] }),
  buildAsset({ id: 'motor', name: 'Motor', code: 'MTR-1', parentId: 'pump' }),
  buildAsset({ id: 'fan', name: 'Fan', code: 'FAN-1', previousCodes: ['F1'] }),
];

function openEditor() {
  return renderApp({ records: { assets: ASSETS }, path: 'assets/pump/edit' });
}

it('saves only the changed fields', async () => {
  const { server } = await openEditor();

  await fillField('Location', 'Roof');
  await pressControl('Save changes');

  expect(server.appliedMutations.map(({ payload }) => payload)).toEqual([
    { id: 'pump', fields: { location: 'Roof' } },
  ]);
});

it.each(['fan-1', 'F1'])('names the asset that already has the code %s', async (code) => {
  await openEditor();

  await fillField('Code', code);
  await pressControl('Save changes');

  expect(await screen.findByText('This code is already in use by “Fan”')).toBeOnTheScreen();
});

it('offers no parent that would form a cycle', async () => {
  await openEditor();

  await pressControl('Parent asset: None');

  expect(screen.getByRole('radio')).toHaveAccessibleName('Fan');
});

it('releases a previous code after a confirmation', async () => {
  const { server } = await openEditor();

  await pressControl('Remove P2');
  await pressControl('Remove');
  await waitFor(() => expect(screen.queryByText('Earlier codes')).toBeNull());
  await pressControl('Save changes');

  expect(server.appliedMutations).toMatchObject([{ type: 'asset.release_code', payload: { code: 'P2' } }]);
});
