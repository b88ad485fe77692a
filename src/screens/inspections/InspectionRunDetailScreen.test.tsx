import { screen } from '@testing-library/react-native';

import { buildFailedRun, MISSED_INSPECTION } from '../../../dev/factories/inspections';
import { MANAGER, OPERATOR } from '../../../dev/factories/organisation';
import { buildWorkOrder } from '../../../dev/factories/workOrders';
import { fillField, pressControl, renderApp } from '../../../dev/jest/renderApp';

jest.useFakeTimers();

function openFailedRun(member = MANAGER) {
  return renderApp({
    member,
    records: { inspectionRuns: [buildFailedRun()] },
    path: 'inspections/records/run-1',
  });
}

it('keeps a voided run on screen with who voided it', async () => {
  await openFailedRun();

  await pressControl('More actions');
  await pressControl('Void this record');
  await fillField('Reason', 'Wrong freezer');
  await pressControl('Void record');

  expect(await screen.findByText(/^Voided by Dana Okafor/)).toBeOnTheScreen();
});

it('hides voiding from an operator', async () => {
  await openFailedRun(OPERATOR);

  await pressControl('More actions');

  expect(screen.queryByRole('button', { name: 'Void this record' })).toBeNull();
});

it('creates a follow-up after the run was submitted', async () => {
  await openFailedRun(OPERATOR);

  await pressControl('Create follow-up work order');

  expect(screen.getByRole('button', { name: /^Follow-up work order, New/ })).toBeOnTheScreen();
});

it('lists a failure with the status of its follow-up', async () => {
  const workOrder = buildWorkOrder({ status: 'done' });
  const records = {
    inspectionRuns: [buildFailedRun({ followUpWorkOrderId: workOrder.id })],
    workOrders: [workOrder],
  };

  await renderApp({ records, path: 'inspections/records' });

  expect(await screen.findByText('Follow-up done')).toBeOnTheScreen();
});

it('lists a missed interval with its dates', async () => {
  await renderApp({ records: { missedInspections: [MISSED_INSPECTION] }, path: 'inspections/records' });

  expect(await screen.findByText(/\b6\b.* – .*\b12\b/)).toBeOnTheScreen();
});
