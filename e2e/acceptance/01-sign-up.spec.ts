import { getButton, getField } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { generateEmail, PASSWORD } from '../support/memberApi';

test('1: a new account signs up, creates a site and reaches an empty Home', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Create an organisation').click();
  await getField(page, 'Organisation name').fill('Clearwater Bottling');
  await getField(page, 'Your name').fill('Dana Okafor');
  await getField(page, 'E-mail').fill(generateEmail());
  await getField(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Create organisation').click();

  await getField(page, 'Site name').fill('Riverside');
  await getButton(page, 'Create site').click();

  await expect(getButton(page, /^Create your first asset/)).toBeVisible();
  await expect(getButton(page, /^Create a work order/)).toBeVisible();
  await expect(getButton(page, /#\d+/)).toHaveCount(0);
});
