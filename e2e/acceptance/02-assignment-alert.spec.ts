import { getButton, getField, getText, signIn } from '../support/actions';
import { expect, test } from '../support/fixtures';

test('2: an urgent work order reaches its assignee’s Mine tab with an alert', async ({
  page,
  plant,
  openDevice,
}) => {
  await plant.manager.createAsset({ siteId: plant.siteId, name: 'Cooling water pump 2' });
  const operatorPage = await openDevice();
  await signIn(operatorPage, plant.operator, '/alerts');
  await expect(getText(operatorPage, 'No alerts')).toBeVisible();
  await signIn(page, plant.manager, '/work-orders/new');

  await getField(page, 'Title').fill('Replace leaking seal');
  await getButton(page, /^Asset\b/).click();
  await page.getByRole('radio', { name: 'Cooling water pump 2' }).click();
  await getField(page, 'Priority').selectOption('urgent');
  await getButton(page, /^Assignees/).click();
  await page.getByRole('checkbox', { name: 'Luis Moreno' }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Create work order').click();

  await expect(
    getButton(operatorPage, /^Urgent work assigned to you, #1 Replace leaking seal, .*unread$/),
  ).toBeVisible();
  await getButton(operatorPage, 'Back').click();
  await expect(operatorPage.getByRole('tab', { name: /^Mine/, selected: true })).toBeVisible();
  await expect(getButton(operatorPage, /^Replace leaking seal, #1/)).toContainText('Urgent');
});
