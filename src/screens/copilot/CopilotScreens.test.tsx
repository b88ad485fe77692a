import { act, screen, waitFor } from '@testing-library/react-native';

import { OPERATOR } from '../../../dev/factories/organisation';
import { buildWorkOrder } from '../../../dev/factories/workOrders';
import { fillField, pressControl, renderApp } from '../../../dev/jest/renderApp';
import type { CopilotRequest } from '../../types/copilot';

jest.useFakeTimers();

const WORK_ORDER = buildWorkOrder({ status: 'in_progress', assigneeIds: [OPERATOR.id] });
const EARLIER_REPAIR = buildWorkOrder({
  id: 'repair-1',
  status: 'done',
  description: 'Puddle under the pump',
});
const POLL_ROUTE = 'GET /copilot/requests/request-1';
const QUESTION = 'Has this happened before?';
const ACTION_LABEL = 'Add checklist item: Check alignment';

const DONE_REQUEST: CopilotRequest = {
  id: 'request-1',
  userId: OPERATOR.id,
  contextType: 'work_order',
  contextId: WORK_ORDER.id,
  prompt: QUESTION,
  status: 'done',
  answer: 'This has come up **once** on this asset. [1]',
  sources: [{ type: 'work_order', id: EARLIER_REPAIR.id, title: '#987 Seal leaking', subtitle: 'Done' }],
  actions: [
    {
      kind: 'add_checklist_item',
      label: ACTION_LABEL,
      payload: { workOrderId: WORK_ORDER.id, text: 'Check alignment' },
    },
  ],
};

function openCopilot() {
  return renderApp({
    member: OPERATOR,
    records: { workOrders: [WORK_ORDER, EARLIER_REPAIR] },
    path: `work-orders/${WORK_ORDER.id}/copilot`,
    configureServer(server) {
      server.handleRoute('POST /copilot/requests', () => ({
        ...DONE_REQUEST,
        status: 'pending',
        answer: null,
      }));
      server.handleRoute(POLL_ROUTE, () => DONE_REQUEST);
    },
  });
}

it('shows the loading indicator while the request is pending', async () => {
  const { server } = await openCopilot();
  server.handleRoute('POST /copilot/requests', () => new Promise(() => {}));

  await pressControl(QUESTION);

  expect(screen.getByRole('progressbar', { name: 'Finding sources and actions…' })).toBeOnTheScreen();
});

it('sends earlier prompts with a follow-up question', async () => {
  const { server } = await openCopilot();
  server.handleRoute('POST /copilot/requests', () => DONE_REQUEST);
  await pressControl(QUESTION);

  await fillField('Ask about this work order', 'What fixed it?');
  await pressControl('Send');

  expect(server.requests.at(-1)?.body).toMatchObject({
    prompt: 'What fixed it?',
    earlierPrompts: [QUESTION],
  });
});

it('opens a source', async () => {
  await openCopilot();
  await pressControl(QUESTION);

  await pressControl(/#987 Seal leaking/);

  expect(await screen.findByText('Puddle under the pump')).toBeOnTheScreen();
});

it('saves nothing until an action is confirmed', async () => {
  const { server } = await openCopilot();
  await pressControl(QUESTION);

  await pressControl(ACTION_LABEL);

  expect(screen.getByText('Add this to the checklist?')).toBeOnTheScreen();
  expect(server.appliedMutations).toEqual([]);
});

it('saves a confirmed action as an ordinary mutation', async () => {
  const { server } = await openCopilot();
  await pressControl(QUESTION);

  await pressControl(ACTION_LABEL);
  await pressControl('Add');

  await waitFor(() =>
    expect(server.appliedMutations).toMatchObject([
      { type: 'checklist_item.add', payload: { text: 'Check alignment' } },
    ]),
  );
});

it('shows that the edit limit refused an action', async () => {
  const { server } = await openCopilot();
  server.getRejection = () => ({ code: 'edit_limit_reached' });
  await pressControl(QUESTION);

  await pressControl(ACTION_LABEL);
  await pressControl('Add');

  expect(await screen.findByText(/Daily edit limit reached/)).toBeOnTheScreen();
});

it('retries a request that ended as an error', async () => {
  const { server } = await openCopilot();
  server.handleRoute(POLL_ROUTE, () => ({ ...DONE_REQUEST, status: 'error' }));
  await pressControl(QUESTION);
  await screen.findByText('Copilot could not finish this answer.');
  server.handleRoute(POLL_ROUTE, () => DONE_REQUEST);

  await pressControl('Retry');

  expect(await screen.findByText(/This has come up once on this asset/)).toBeOnTheScreen();
});

it('cannot be asked offline', async () => {
  const { server } = await openCopilot();
  await fillField('Ask about this work order', 'What fixed it?');

  await act(async () => server.setOnline(false));

  expect(screen.getByText('Copilot needs a connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
