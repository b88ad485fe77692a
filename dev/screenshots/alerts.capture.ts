import { randomUUID } from 'node:crypto';

import { captureScreen, signInToDemo, test } from './capture';
import { openPath } from './navigation';
import { getButton, signIn } from '../../e2e/support/actions';

test('alerts', async ({ page }) => {
  await signInToDemo(page, 'dana', '/alerts');
  await getButton(page, 'Mark all read').waitFor();
  await captureScreen(page, 'alerts');
  await getButton(page, 'E-mail alerts').click();
  await getButton(page, 'Save').waitFor();
  await captureScreen(page, 'alerts-email');
  await openPath(page, '/settings/delete-account');
  await captureScreen(page, 'account-delete-only-admin');
});

test('edit limit and live alert', async ({ page, plant: { manager, operator, siteId } }) => {
  await manager.api.sendRequest('patch', '/organisation', { body: { dailyEditLimit: 2 } });
  const checklist = ['Lock out', 'Drain'].map((text) => ({ id: randomUUID(), text, mandatory: false }));
  const id = await manager.createWorkOrder({ siteId, title: 'Replace leaking seal', checklist });
  await signIn(page, operator, `/work-orders/${id}`);
  await getButton(page, 'Start').click();
  await manager.createWorkOrder({
    siteId,
    title: 'Conveyor 3 has stopped',
    priority: 'urgent',
    assigneeIds: [operator.member.id],
  });
  await getButton(page, /^New alert/).waitFor();
  await captureScreen(page, 'alerts-banner');
  await getButton(page, /^New alert/).waitFor({ state: 'hidden' });
  for (const { text } of checklist) await page.getByRole('checkbox', { name: text }).click();
  await getButton(page, /^Daily edit limit reached/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'edit-limit-reached');
});
