import { randomUUID } from 'node:crypto';

import { getButton, getField, getText, signIn } from '../support/actions';
import { expect, test } from '../support/fixtures';

const STEP_NAMES = ['Lock out', 'Drain', 'Fit seal', 'Refill'];

test.beforeEach('make 4 edits with a limit of 3', async ({ page, plant }) => {
  await plant.manager.api.sendRequest('patch', '/organisation', { body: { dailyEditLimit: 3 } });
  const checklist = STEP_NAMES.map((text) => ({ id: randomUUID(), text, mandatory: false }));
  const id = await plant.manager.createWorkOrder({ siteId: plant.siteId, title: 'Replace seal', checklist });
  await signIn(page, plant.operator, `/work-orders/${id}`);
  for (const name of STEP_NAMES) await page.getByRole('checkbox', { name }).click();
  await expect(getButton(page, /^Daily edit limit reached/)).toBeVisible();
});

test('6: the 4th edit is refused and the manager receives one alert', async ({ page, plant }) => {
  const [workOrder] = await plant.manager.listRecords('workOrders');

  await expect(page.getByRole('checkbox', { name: 'Refill' })).not.toBeChecked();
  expect(workOrder?.checklist.map(({ done }) => done)).toEqual([true, true, true, false]);
  expect(await plant.manager.listRecords('notifications')).toMatchObject([{ type: 'edit_limit' }]);
});

test('the alert leads to the limit, and one tap then sends the refused edit', async ({
  page,
  plant,
  openDevice,
}) => {
  const managerPage = await openDevice();
  await signIn(managerPage, plant.manager, '/alerts');
  await getButton(managerPage, /^Luis Moreno reached the daily edit limit/).click();
  await getButton(managerPage, 'Raise the limit').click();
  await getField(managerPage, 'Edits per day').fill('20');
  await getButton(managerPage, 'Save limit').click();

  await getButton(page, /Send 1 refused change now$/).click();

  await expect(getText(managerPage, '4 of 20')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Refill' })).toBeChecked();
});
