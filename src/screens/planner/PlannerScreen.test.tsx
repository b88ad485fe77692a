import { screen } from '@testing-library/react-native';

import { OPERATOR } from '../../../dev/factories/organisation';
import { buildWorkOrder } from '../../../dev/factories/workOrders';
import { pressControl, renderApp } from '../../../dev/jest/renderApp';

jest.useFakeTimers();

it.each([
  [390, 'Agenda', /^Sun \d+ · 1 job · 1.5 h$/],
  [820, 'Week', '1 h 30 min'],
])('at width %d, moves undated work into the %s tab', async (width, tabName, expectedText) => {
  const workOrder = buildWorkOrder({ assigneeIds: [OPERATOR.id], estimatedMinutes: 90 });
  await renderApp({ width, records: { workOrders: [workOrder] }, path: 'planner' });

  await pressControl('To plan 1', 'tab');
  await pressControl(/^Replace leaking seal.*Luis$/);
  await pressControl(/^Sun/, 'radio');
  await pressControl('Save');
  await pressControl(tabName, 'tab');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
