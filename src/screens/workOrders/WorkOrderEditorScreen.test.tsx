import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildAsset } from '../../../dev/factories/assets';
import { OPERATOR } from '../../../dev/factories/organisation';
import { buildChecklistItem, buildWorkOrder } from '../../../dev/factories/workOrders';
import { fillField, flushPromises, pressControl, renderApp } from '../../../dev/jest/renderApp';

jest.useFakeTimers();

const workOrder = buildWorkOrder({
  checklist: [
    buildChecklistItem({ id: 'first', done: true }),
    buildChecklistItem({ id: 'second', text: 'Drain', order: 1 }),
  ],
});

function openEditor(path: string) {
  return renderApp({ records: { workOrders: [workOrder] }, path: `work-orders/${path}` });
}

it('requires a title', async () => {
  await openEditor('new');

  await pressControl('Create work order');

  expect(await screen.findByText('Enter a title')).toBeOnTheScreen();
});

it('makes a step of each pasted line', async () => {
  const { server } = await openEditor('new');
  await fillField('Title', 'Service');
  await pressControl('Add a step');

  await fillField('Step 1', '1. Isolate\r\n\r\n- Drain\n');
  await pressControl('Create work order');

  expect(server.appliedMutations).toMatchObject([
    { payload: { checklist: [{ text: 'Isolate' }, { text: 'Drain' }] } },
  ]);
});

it('creates one work order on a double tap', async () => {
  const { server } = await openEditor('new');
  await fillField('Title', 'Service');
  const button = screen.getByRole('button', { name: 'Create work order' });

  fireEvent.press(button);
  fireEvent.press(button);
  await flushPromises();

  expect(server.appliedMutations).toHaveLength(1);
});

it('starts from an earlier work order', async () => {
  const { server } = await openEditor('new');

  await pressControl('Start from an earlier one');
  await pressControl(workOrder.title, 'radio');
  await pressControl('Create work order');

  expect(server.appliedMutations).toMatchObject([
    { payload: { title: workOrder.title, checklist: [{ text: 'Lock out the motor' }, { text: 'Drain' }] } },
  ]);
});

it('asks before an earlier work order replaces typed text', async () => {
  await openEditor('new');
  await fillField('Title', 'Service');

  await pressControl('Start from an earlier one');

  expect(await screen.findByText('Replace what you typed?')).toBeOnTheScreen();
});

it('keeps the chosen asset when starting from an earlier work order', async () => {
  const asset = buildAsset();
  const { server } = await renderApp({
    records: { workOrders: [workOrder], assets: [asset] },
    path: `work-orders/new?assetId=${asset.id}`,
  });

  await pressControl('Start from an earlier one');
  await pressControl(workOrder.title, 'radio');
  await pressControl('Create work order');

  expect(server.appliedMutations).toMatchObject([{ payload: { assetId: asset.id } }]);
});

it('does not overwrite a field that changed while the form was open', async () => {
  const { server } = await openEditor(`${workOrder.id}/edit`);
  await fillField('Title', 'Replace both seals');
  await act(async () => server.setRecords({ workOrders: [{ ...workOrder, priority: 'urgent' }] }));

  await pressControl('Save changes');

  expect(server.appliedMutations.map(({ payload }) => payload)).toEqual([
    { id: workOrder.id, fields: { title: 'Replace both seals' } },
  ]);
});

it('saves a new order of steps', async () => {
  const { server } = await openEditor(`${workOrder.id}/edit`);

  await pressControl('Move step 2 up');
  await pressControl('Save changes');

  expect(server.appliedMutations).toMatchObject([
    { payload: { id: 'second', fields: { order: 0 } } },
    { payload: { id: 'first', fields: { order: 1 } } },
  ]);
});

it('asks before leaving an edited form', async () => {
  await openEditor('new');
  await fillField('Title', 'Service');

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('tells an operator that the editor is for managers', async () => {
  await renderApp({ member: OPERATOR, path: 'work-orders/new' });

  expect(await screen.findByText('This page is for managers')).toBeOnTheScreen();
});
