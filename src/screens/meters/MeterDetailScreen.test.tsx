import { act, screen, waitFor } from '@testing-library/react-native';

import { OPERATOR } from '../../../dev/factories/organisation';
import { buildMeter, buildReading } from '../../../dev/factories/planning';
import { fillField, pressControl, renderApp } from '../../../dev/jest/renderApp';
import type { Member } from '../../types/api';

jest.useFakeTimers();

function openMeter(member?: Member) {
  return renderApp({ member, records: { meters: [buildMeter()] }, path: 'assets/meters/meter-1' });
}

async function enterReading(text: string) {
  await pressControl('Add reading');
  await fillField('Reading', text);
  await pressControl('Save reading');
}

it('saves a reading typed with a decimal comma', async () => {
  const { server } = await openMeter(OPERATOR);

  await enterReading('1250,5');

  expect(server.appliedMutations).toMatchObject([{ type: 'meter_reading.add', payload: { value: 1250.5 } }]);
});

it('asks before it saves a lower cumulative reading', async () => {
  const { server } = await openMeter(OPERATOR);

  await enterReading('120');

  expect(screen.getByText('Lower than the last reading')).toBeOnTheScreen();
  expect(server.appliedMutations).toEqual([]);
});

it('saves a lower reading once it is confirmed', async () => {
  const { server } = await openMeter(OPERATOR);
  await enterReading('120');

  await pressControl('Save anyway');

  await waitFor(() => expect(server.appliedMutations).toMatchObject([{ payload: { value: 120 } }]));
});

it('shows the original value after a manager corrects a reading', async () => {
  await openMeter();

  await pressControl('Correct 1,200 h');
  await fillField('Correct value', '1020');
  await pressControl('Save correction');

  expect(screen.getByText(/Corrected from 1,200 h by Dana Okafor/)).toBeOnTheScreen();
});

it('offers an operator no correction', async () => {
  await openMeter(OPERATOR);

  expect(await screen.findByText('Recent readings')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Correct/ })).toBeNull();
});

it('does not overwrite a field that changed while the editor was open', async () => {
  const { server } = await openMeter();
  await pressControl('More actions');
  await pressControl('Edit meter');
  await fillField('Name', 'Motor hours');

  await act(async () => server.setRecords({ meters: [buildMeter({ unit: 'hours' })] }));
  await pressControl('Save meter');

  expect(server.appliedMutations.map(({ payload }) => payload)).toEqual([
    { id: 'meter-1', fields: { name: 'Motor hours' } },
  ]);
});

it('draws no trend for a single reading', async () => {
  const meters = [buildMeter({ readings: [buildReading(1200)] })];
  await renderApp({ records: { meters }, path: 'assets/meters/meter-1' });
  await screen.findByText('Recent readings');

  expect(screen.queryByText('Trend')).toBeNull();
});
