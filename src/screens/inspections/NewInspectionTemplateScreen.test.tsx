import { screen } from '@testing-library/react-native';

import { buildInspectionTemplate } from '../../../dev/factories/inspections';
import { fillField, pressControl, renderApp } from '../../../dev/jest/renderApp';

jest.useFakeTimers();

async function openTemplates(inspectionTemplates = [buildInspectionTemplate()]) {
  const receiveBody = jest.fn();
  const { server } = await renderApp({ records: { inspectionTemplates }, path: 'inspections/templates' });
  server.handleRoute('POST /inspection-templates', ({ body }) => receiveBody(body));
  server.handleRoute('PUT /inspection-templates/template-1', ({ body }) => receiveBody(body));
  return receiveBody;
}

it('creates a template from a starter', async () => {
  const receiveBody = await openTemplates([]);

  await pressControl(/^Fire extinguisher check/);
  await pressControl('Create template');

  expect(receiveBody).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'Fire extinguisher check', intervalDays: 30 }),
  );
});

it('duplicates a template with its limits', async () => {
  const receiveBody = await openTemplates();

  await pressControl('More actions');
  await pressControl('Duplicate');
  await pressControl('Create template');

  expect(receiveBody.mock.lastCall).toMatchObject([
    { name: 'Freezer check (copy)', items: [{}, { min: -25, max: -18, unit: '°C' }] },
  ]);
});

it('saves the items in their new order', async () => {
  const receiveBody = await openTemplates();
  await pressControl(/^Freezer check/);

  await pressControl('Move item 2 up');
  await pressControl('Save template');

  expect(receiveBody.mock.lastCall).toMatchObject([{ items: [{ id: 'temperature' }, { id: 'seal' }] }]);
});

it('refuses a highest value below the lowest', async () => {
  const receiveBody = await openTemplates();
  await pressControl(/^Freezer check/);

  await fillField('Highest allowed', '-30');
  await pressControl('Save template');

  expect(screen.getByText('Must not be below the lowest')).toBeOnTheScreen();
  expect(receiveBody).not.toHaveBeenCalled();
});
