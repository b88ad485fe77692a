import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildPart, buildPartUsage, buildStockLevel } from '../../../dev/factories/inventory';
import { CREATED_AT, MANAGER, OPERATOR } from '../../../dev/factories/organisation';
import {
  buildActivityEntry,
  buildChecklistItem,
  buildRunningTimer,
  buildWorkOrder,
} from '../../../dev/factories/workOrders';
import { openWorkOrder } from '../../../dev/jest/openWorkOrder';
import { fillField, flushPromises, pressControl, renderApp } from '../../../dev/jest/renderApp';

jest.useFakeTimers();

function buildRunningJob(...userIds: string[]) {
  return {
    status: 'in_progress' as const,
    timeEntries: userIds.map((userId) => buildRunningTimer(userId, 47)),
  };
}

describe('status actions', () => {
  it.each([
    ['Start', { status: 'open' as const }, 'work_order.start'],
    ['Join', buildRunningJob(OPERATOR.id), 'work_order.start'],
    ['Resume', { status: 'on_hold' as const }, 'work_order.resume'],
    ['Reopen', { status: 'done' as const }, 'work_order.reopen'],
  ])('%s sends its command', async (label, fields, type) => {
    const { server } = await openWorkOrder(fields, MANAGER);

    await pressControl(label);

    expect(server.appliedMutations).toMatchObject([{ type }]);
  });

  it('pauses with a reason in one tap', async () => {
    const { server } = await openWorkOrder(buildRunningJob(OPERATOR.id));

    await pressControl('Pause');
    await pressControl('Waiting for parts');

    expect(server.appliedMutations).toMatchObject([
      { type: 'work_order.pause', payload: { reason: 'Waiting for parts' } },
    ]);
  });

  it('stays in progress after a pause while another timer runs', async () => {
    await openWorkOrder(buildRunningJob(OPERATOR.id, MANAGER.id));

    await pressControl('Pause');
    await pressControl('Break');

    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
    expect(screen.getByText('In progress')).toBeOnTheScreen();
  });

  it('lets a manager without a timer put the work on hold with a typed reason', async () => {
    await openWorkOrder(buildRunningJob(OPERATOR.id), MANAGER);

    await pressControl('More actions');
    await pressControl('Put on hold');
    await pressControl('Another reason');
    await fillField('Reason', 'Production needs the line');
    await pressControl('Pause work');

    expect(screen.getByText(/^Production needs the line\s+Dana Okafor/)).toBeOnTheScreen();
  });

  it('cancels with a reason', async () => {
    const { server } = await openWorkOrder({}, MANAGER);

    await pressControl('More actions');
    await pressControl('Cancel work order');
    await fillField('Reason (optional)', 'Duplicate');
    await pressControl('Cancel work order');

    expect(server.appliedMutations).toMatchObject([
      { type: 'work_order.cancel', payload: { reason: 'Duplicate' } },
    ]);
  });

  it('hides Reopen from an operator', async () => {
    await openWorkOrder({ status: 'done' });
    await screen.findByText('Replace leaking seal');

    expect(screen.queryByRole('button', { name: 'Reopen' })).toBeNull();
  });

  it('deletes the work order after a confirmation', async () => {
    const { server } = await openWorkOrder({}, MANAGER);

    await pressControl('More actions');
    await pressControl('Delete work order');
    await pressControl('Delete');

    await screen.findByRole('heading', { name: 'Work orders' });
    expect(server.appliedMutations).toMatchObject([{ type: 'work_order.delete' }]);
  });
});

describe('completion', () => {
  it('highlights an unticked mandatory item instead of completing', async () => {
    await openWorkOrder({ status: 'in_progress', checklist: [buildChecklistItem({ mandatory: true })] });

    await pressControl('Complete');

    expect(screen.getByText('Tick this step before completing')).toBeOnTheScreen();
  });

  it('completes with the notes and the signed-in member as signer', async () => {
    const { server } = await openWorkOrder({ status: 'in_progress' });

    await pressControl('Complete');
    await fillField('What did you do?', 'Fitted a new seal');
    await pressControl('Sign and complete');

    expect(server.appliedMutations).toMatchObject([
      {
        type: 'work_order.complete',
        payload: { completionNotes: 'Fitted a new seal', signature: { signerName: 'Luis Moreno' } },
      },
    ]);
  });

  it('names the parts that leave stock', async () => {
    const workOrder = buildWorkOrder({ status: 'in_progress', partUsages: [buildPartUsage()] });
    await renderApp({
      records: { workOrders: [workOrder], parts: [buildPart()], stockLevels: [buildStockLevel()] },
      path: `work-orders/${workOrder.id}`,
    });

    await pressControl('Complete');

    expect(screen.getByText('Taken from stock: Shaft seal (2 each)')).toBeOnTheScreen();
  });

  it('keeps the typed notes as a comment when another member completes first', async () => {
    const { server } = await openWorkOrder({ status: 'in_progress' });
    await pressControl('Complete');
    await fillField('What did you do?', 'Fitted a new seal');

    await act(async () => server.setRecords({ workOrders: [buildWorkOrder({ status: 'done' })] }));
    await pressControl('Keep notes as a comment');

    expect(server.appliedMutations).toMatchObject([
      { type: 'comment.add', payload: { text: 'Fitted a new seal' } },
    ]);
  });

  it('keeps the typed notes when the work order is deleted', async () => {
    const { server } = await openWorkOrder({ status: 'in_progress' });
    await pressControl('Complete');
    await fillField('What did you do?', 'Fitted a new seal');

    await act(async () => server.deleteRecord('workOrders', buildWorkOrder().id));

    await screen.findByText(/no longer in progress/);
    expect(screen.getByDisplayValue('Fitted a new seal')).toBeOnTheScreen();
  });

  it('shows the earlier signature after a reopen', async () => {
    const signature = { signerName: 'Luis Moreno', svgPath: 'M1 1L9 9' };
    await openWorkOrder(
      { status: 'done', signature, activity: [buildActivityEntry('completed', { details: { signature } })] },
      MANAGER,
    );

    await pressControl('Reopen');

    expect(screen.getByRole('img', { name: 'Drawn signature' })).toBeOnTheScreen();
  });
});

describe('time on the job', () => {
  it('shows only the member’s own time on Pause', async () => {
    await openWorkOrder(buildRunningJob(OPERATOR.id, MANAGER.id));

    expect(await screen.findByText('Pause · 0:47')).toBeOnTheScreen();
  });

  it('logs a correction with the previous duration', async () => {
    const entry = { ...buildRunningTimer(OPERATOR.id, 0), startedAt: CREATED_AT, endedAt: CREATED_AT };
    await openWorkOrder({ status: 'on_hold', timeEntries: [entry] });

    await pressControl('Luis Moreno, 0 min');
    await fillField(/^From /, '1,5 h');
    await pressControl('Save time');

    expect(screen.getByText('Luis Moreno: 0 min → 1 h 30 min')).toBeOnTheScreen();
  });

  it('adds time that no timer recorded', async () => {
    await openWorkOrder();

    await pressControl('Add time');
    await fillField('Time spent', '20');
    await pressControl('Save time');

    expect(screen.getByRole('button', { name: 'Luis Moreno, 20 min · edited' })).toBeOnTheScreen();
  });

  it('leads from Home back to the running job', async () => {
    await renderApp({
      member: OPERATOR,
      records: { workOrders: [buildWorkOrder(buildRunningJob(OPERATOR.id))] },
    });

    await pressControl(/^Back to Replace leaking seal/);

    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });
});

it('sends a comment with the member chosen for a mention', async () => {
  const { server } = await openWorkOrder();

  await pressControl('Comment');
  await fillField('Your comment', 'Please check @da');
  await pressControl('Mention Dana Okafor');
  await pressControl('Send');

  expect(server.appliedMutations).toMatchObject([
    { payload: { text: 'Please check @Dana Okafor', mentionedIds: [MANAGER.id] } },
  ]);
});

it('disables the PDF while offline and says why', async () => {
  const { server } = await openWorkOrder();
  await act(async () => server.setOnline(false));

  await pressControl('More actions');

  expect(screen.getByText('This needs a connection')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Save as PDF/ })).toBeNull();
});

it('ticks each item once when taps arrive before the first is stored', async () => {
  const { server } = await openWorkOrder({
    checklist: [buildChecklistItem({ id: 'first' }), buildChecklistItem({ id: 'second', text: 'Drain' })],
  });
  const firstItem = await screen.findByRole('checkbox', { name: 'Lock out the motor' });

  fireEvent.press(firstItem);
  fireEvent.press(firstItem);
  fireEvent.press(screen.getByRole('checkbox', { name: 'Drain' }));
  await flushPromises();

  expect(server.appliedMutations).toMatchObject([
    { payload: { id: 'first', done: true } },
    { payload: { id: 'second', done: true } },
  ]);
});

it('leaves an item unticked and says why when storage is full', async () => {
  const { services } = await openWorkOrder({ checklist: [buildChecklistItem()] });
  services.storage.isFull = true;

  await pressControl('Lock out the motor', 'checkbox');

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Lock out the motor' })).not.toBeChecked();
});
