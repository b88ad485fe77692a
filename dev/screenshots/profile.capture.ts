import { captureScreen, signInToDemo, test } from './capture';
import { getButton, getField, getText } from '../../e2e/support/actions';

test('account', async ({ page }) => {
  await page.goto('/reset-password');
  await getField(page, 'E-mail').fill('luis@example.com');
  await captureScreen(page, 'account-reset-request');
  await getButton(page, 'I have a code').click();
  await captureScreen(page, 'account-reset-password');
  await signInToDemo(page, 'luis', '/settings/profile');
  await getText(page, 'Dana Okafor').waitFor();
  await captureScreen(page, 'account-profile');
  await page.goto('/settings/password');
  await getButton(page, 'Change password').click();
  await captureScreen(page, 'account-change-password-invalid');
  await page.goto('/settings/delete-account');
  await getButton(page, 'Delete my account').waitFor();
  await captureScreen(page, 'account-delete');
});
