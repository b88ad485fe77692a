import { act, fireEvent, screen } from '@testing-library/react-native';

import { MANAGER, OPERATOR } from '../../../dev/factories/organisation';
import { buildWorkOrder } from '../../../dev/factories/workOrders';
import { fillField, flushPromises, pressControl, renderApp } from '../../../dev/jest/renderApp';
import { FIRST_PAGE_SIZE } from '../../hooks/records/useHistoryList';

jest.useFakeTimers();

const workOrders = [
  buildWorkOrder({ id: 'unassigned', number: 1, title: 'Fix München dock door' }),
  buildWorkOrder({ id: 'undated', number: 2, title: 'Grease bearings', assigneeIds: [OPERATOR.id] }),
  buildWorkOrder({
    id: 'late',
    number: 3,
    title: 'Replace seal',
    priority: 'high',
    assigneeIds: [OPERATOR.id],
    dueAt: '2026-01-06T08:00:00.000Z',
  }),
  buildWorkOrder({ id: 'other', number: 4, title: 'Order belts', assigneeIds: [MANAGER.id] }),
  buildWorkOrder({ id: 'done', number: 5, title: 'Change oil', status: 'done' }),
];

function listTitles() {
  return screen
    .queryAllByRole('button', { name: /, #\d/ })
    .map((card) => card.props.accessibilityLabel.split(',')[0]);
}

it('lists own work by due date, then unassigned work', async () => {
  await renderApp({ member: OPERATOR, records: { workOrders } });

  expect(listTitles()).toEqual(['Replace seal', 'Grease bearings', 'Fix München dock door']);
});

it('hides the Team tab from an operator', async () => {
  await renderApp({ member: OPERATOR, records: { workOrders } });

  expect(screen.queryByRole('tab', { name: /^Team/ })).toBeNull();
});

it('lists closed history under Done', async () => {
  await renderApp({ records: { workOrders } });

  await pressControl('Done', 'tab');

  expect(listTitles()).toEqual(['Change oil']);
});

describe('with more history than one page', () => {
  const history = Array.from({ length: FIRST_PAGE_SIZE + 2 }, (_, index) =>
    buildWorkOrder({
      id: `closed-${index}`,
      number: index + 1,
      title: `Job ${index + 1}`,
      status: 'done',
      completedAt: '2025-01-06T08:00:00.000Z',
    }),
  );

  it('lists the rest and counts it once the user scrolls to the end', async () => {
    await renderApp({ records: { workOrders: history } });
    await pressControl('Done', 'tab');

    fireEvent(screen.getByRole('button', { name: /^Job 3,/ }), 'endReached');
    await flushPromises();

    expect(screen.getByRole('heading', { name: `Earlier · ${history.length}` })).toBeOnTheScreen();
  });

  it('finds the earliest work order offline', async () => {
    const { server } = await renderApp({
      records: { workOrders: [{ ...history[0]!, description: 'Burst hose' }, ...history.slice(1)] },
    });
    act(() => server.setOnline(false));
    await pressControl('Search');
    await fillField('Search work orders', 'burst');

    await pressControl('Done', 'tab');

    expect(listTitles()).toEqual(['Job 1']);
  });
});

it('searches without case or accents', async () => {
  await renderApp({ records: { workOrders } });

  await pressControl('Search');
  await fillField('Search work orders', 'DOOR munchen');

  expect(listTitles()).toEqual(['Fix München dock door']);
});

it('filters by priority', async () => {
  await renderApp({ member: OPERATOR, records: { workOrders } });

  await pressControl(/^Priority filter/);
  await pressControl('High', 'checkbox');
  await pressControl('Done');

  expect(listTitles()).toEqual(['Replace seal']);
});

it('shows the offline banner when the connection drops', async () => {
  const { server } = await renderApp({ records: { workOrders } });

  act(() => server.setOnline(false));

  expect(screen.getByText('Offline – 0 changes pending')).toBeOnTheScreen();
});

it('shows an error instead of an empty list when the first sync fails', async () => {
  await renderApp({ configureServer: (server) => server.setOnline(false) });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('assigns the selected work orders together', async () => {
  const { server } = await renderApp({ records: { workOrders } });
  await pressControl('Select');
  await pressControl('Select all');

  await pressControl('Assign');
  await pressControl(/^Assignees/);
  await pressControl('Luis Moreno', 'checkbox');
  await pressControl('Done');
  await pressControl('Save');

  const fields = { assigneeIds: [OPERATOR.id] };
  expect(server.appliedMutations.map(({ payload }) => payload)).toEqual([
    { id: 'other', fields },
    { id: 'unassigned', fields },
  ]);
});
