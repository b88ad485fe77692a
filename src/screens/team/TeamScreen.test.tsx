import { act, screen } from '@testing-library/react-native';

import { ADMIN, buildMember, MANAGER, OPERATOR, SYNCED_FIELDS } from '../../../dev/factories/organisation';
import { buildEditCounter } from '../../../dev/factories/team';
import { buildWorkOrder } from '../../../dev/factories/workOrders';
import { fillField, pressControl, renderApp } from '../../../dev/jest/renderApp';
import { DAY_MS } from '../../utils/duration';

jest.useFakeTimers();

const OPERATOR_PATH = `team/members/${OPERATOR.id}`;

it('shows only today’s edits against the limit', async () => {
  await renderApp({
    path: 'team',
    records: { editCounters: [buildEditCounter(50, Date.now() - DAY_MS), buildEditCounter(12)] },
  });

  expect(await screen.findByText('12 of 50')).toBeOnTheScreen();
});

it('reassigns the open work of a deactivated member', async () => {
  const assigneeIds = [OPERATOR.id];
  const workOrders = [
    buildWorkOrder({ assigneeIds }),
    buildWorkOrder({ id: 'closed', status: 'done', assigneeIds }),
  ];
  const { server } = await renderApp({ member: ADMIN, path: OPERATOR_PATH, records: { workOrders } });
  const patchMember = jest.fn();
  server.handleRoute(`PATCH /members/${OPERATOR.id}`, ({ body }) => patchMember(body));

  await pressControl(/^Deactivate member/);
  await pressControl(/^Give 1 open work order to/);
  await pressControl('Dana Okafor', 'radio');
  await pressControl('Deactivate');

  expect(patchMember).toHaveBeenCalledWith({ isActive: false });
  expect(server.appliedMutations).toMatchObject([
    { payload: { id: 'work-order-1', fields: { assigneeIds: [MANAGER.id] } } },
  ]);
});

it('hides admin controls from a manager', async () => {
  await renderApp({ path: OPERATOR_PATH });
  await screen.findByRole('button', { name: 'Edit' });

  expect(screen.queryByRole('button', { name: /Deactivate|Reset password|the limit/ })).toBeNull();
});

it('assigns only the active members of a team who work at the site', async () => {
  const members = [
    OPERATOR,
    buildMember('remote', { siteIds: ['site-2'] }),
    buildMember('inactive', { isActive: false }),
  ];
  const team = { ...SYNCED_FIELDS, id: 'team-1', name: 'Mechanical', memberIds: members.map(({ id }) => id) };
  const { server } = await renderApp({ path: 'work-orders/new', records: { members, teams: [team] } });

  await fillField('Title', 'Replace seal');
  await pressControl(/^Assignees/);
  await pressControl('Team Mechanical', 'checkbox');
  await pressControl('Done');
  await pressControl('Create work order');

  expect(server.appliedMutations).toMatchObject([{ payload: { assigneeIds: [OPERATOR.id] } }]);
});

it.each(['teams', 'sites'])('shows a failed first sync on the %s tab', async (tab) => {
  await renderApp({ path: `team?tab=${tab}`, configureServer: (server) => server.setOnline(false) });

  expect(await screen.findByText('Could not load this')).toBeOnTheScreen();
});

it('shows the offline banner above the members', async () => {
  const { server } = await renderApp({ path: 'team' });

  act(() => server.setOnline(false));

  expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
});
