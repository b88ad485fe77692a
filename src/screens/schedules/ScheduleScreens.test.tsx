import { act, screen } from '@testing-library/react-native';

import { buildAsset } from '../../../dev/factories/assets';
import { OPERATOR } from '../../../dev/factories/organisation';
import { buildMeter, buildSchedule } from '../../../dev/factories/planning';
import { fillField, pressControl, renderApp, type RenderedApp } from '../../../dev/jest/renderApp';

jest.useFakeTimers();

const records = {
  assets: [buildAsset()],
  schedules: [buildSchedule({ assigneeIds: ['former-member', OPERATOR.id] })],
};

function findRequestBody({ server }: RenderedApp, route: string) {
  return server.requests.find((request) => request.route === route)?.body;
}

it('requires an asset', async () => {
  await renderApp({ records, path: 'schedules/new' });

  await pressControl('Create schedule');

  expect(screen.getByText('Choose at least one asset')).toBeOnTheScreen();
});

it("creates a meter schedule on the asset's counter without a calendar rule", async () => {
  const app = await renderApp({
    records: { ...records, meters: [buildMeter()] },
    path: 'schedules/new?assetId=asset-1&title=Service',
  });

  await pressControl('By meter', 'radio');
  await fillField('Meter interval', '500');
  await pressControl('Create schedule');

  expect(findRequestBody(app, 'POST /schedules')).toMatchObject({
    title: 'Service',
    basis: 'completion',
    intervalCount: null,
    firstDueAt: null,
    meterInterval: 500,
    targets: [{ assetId: 'asset-1', meterId: 'meter-1' }],
  });
});

it('selects a counter that is added from the form', async () => {
  await renderApp({ records, path: 'schedules/new?assetId=asset-1' });
  await pressControl('By meter', 'radio');
  await pressControl(/has no counter/);
  await fillField('Name', 'Run hours');
  await fillField('Unit', 'h');

  await pressControl('Save meter');

  expect(await screen.findByRole('radio', { name: 'Run hours' })).toBeChecked();
});

it('previews no dates for a from-completion schedule that has begun', async () => {
  const schedule = buildSchedule({ basis: 'completion', firstDueAt: '2020-01-08T15:00:00.000Z' });

  await renderApp({ records: { ...records, schedules: [schedule] }, path: 'schedules/schedule-1/edit' });

  expect(await screen.findByText(/Each asset counts from its last completion/)).toBeOnTheScreen();
  expect(screen.queryByText('Next dates')).toBeNull();
});

it('drops an assignee who has left when the schedule is saved', async () => {
  const app = await renderApp({ records, path: 'schedules/schedule-1/edit' });

  await pressControl('Save schedule');

  expect(findRequestBody(app, 'PUT /schedules/schedule-1')).toMatchObject({ assigneeIds: [OPERATOR.id] });
});

it('disables Create now while offline and says why', async () => {
  const { server } = await renderApp({ records, path: 'schedules/schedule-1' });

  await act(async () => server.setOnline(false));

  expect(screen.getByRole('button', { name: 'Create now' })).toBeDisabled();
  expect(screen.getByText('Changing a schedule needs a connection')).toBeOnTheScreen();
});

it('shows an operator the rule without its controls', async () => {
  await renderApp({ member: OPERATOR, records, path: 'schedules/schedule-1' });

  expect(await screen.findByText('Every week')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Create now|Pause|More actions/ })).toBeNull();
});
