import { VIEWPORTS } from '../dev/playwrightConfig';
import { getButton, getField, getText, signIn } from './support/actions';
import { expect, test } from './support/fixtures';
import { createStockedPart } from './support/inventory';

test.use({ viewport: VIEWPORTS.desktop });

test('Shift+Tab from an opened record returns to its row', async ({ page, plant: { manager, siteId } }) => {
  for (const name of ['Boiler', 'Pump']) await manager.createAsset({ siteId, name });
  await signIn(page, manager, '/assets');
  await getButton(page, /^Boiler/).press('Enter');
  await getButton(page, 'Show QR').waitFor();

  await page.keyboard.press('Shift+Tab');

  await expect(getButton(page, /^Boiler/)).toBeFocused();
});

test('a sidebar item passes focus to its list', async ({ page, plant }) => {
  await signIn(page, plant.manager);
  await getButton(page, 'Schedules').press('Enter');
  await getText(page, 'No schedules yet').waitFor();

  await page.keyboard.press('Tab');

  await expect(getButton(page, 'New schedule')).toBeFocused();
});

test('Back returns focus to the row that opened the screen', async ({ page, plant }) => {
  await createStockedPart(plant);
  await signIn(page, plant.manager, '/inventory');
  await getButton(page, /^Shaft seal/).press('Enter');

  await getButton(page, 'Back').press('Enter');

  await expect(getButton(page, /^Shaft seal/)).toBeFocused();
});

test('a dialog opens with focus on its Close button', async ({ page, plant }) => {
  await signIn(page, plant.manager, '/organisation');

  await getButton(page, 'Add a site').press('Enter');

  await expect(getButton(page, 'Close')).toBeFocused();
});

test('focus follows work that the planner moves', async ({ page, plant: { manager, operator, siteId } }) => {
  await manager.createWorkOrder({ siteId, title: 'Replace seal', assigneeIds: [operator.member.id] });
  await signIn(page, manager, '/planner');
  await getButton(page, 'Next week').press('Enter');
  await getButton(page, /^Replace seal/).press('Enter');
  await page.getByRole('radio', { name: /^Wed/ }).press('Space');

  await getField(page, 'Due date').press('Enter');

  const cell = page.getByRole('group', { name: /^Luis Moreno, Wed/ });
  await expect(getButton(cell, /^Replace seal/)).toBeFocused();
});

test('Enter in a field submits the form and keeps focus when it is refused', async ({ page, plant }) => {
  await signIn(page, plant.manager, '/schedules/new');

  await getField(page, 'Lead time').press('Enter');

  await expect(getText(page, 'Enter a title')).toBeVisible();
  await expect(getField(page, 'Lead time')).toBeFocused();
});
