import { captureScreen, signInToDemo, test } from './capture';
import { openPath } from './navigation';
import { getButton, getField, getText } from '../../e2e/support/actions';

test('account', async ({ page }) => {
  await page.goto('/reset-password');
  await getField(page, 'E-mail').fill('luis@example.com');
  await captureScreen(page, 'account-reset-request');
  await getButton(page, 'I have a code').click();
  await captureScreen(page, 'account-reset-password');
  await getButton(page, 'Save and sign in').click();
  await captureScreen(page, 'account-reset-password-invalid');
  await signInToDemo(page, 'luis', '/settings/profile');
  await getText(page, 'Dana Okafor').waitFor();
  await captureScreen(page, 'account-profile');
  await openPath(page, '/settings/password');
  await getButton(page, 'Change password').click();
  await captureScreen(page, 'account-change-password-invalid');
  await openPath(page, '/settings/delete-account');
  await getButton(page, 'Delete my account').waitFor();
  await captureScreen(page, 'account-delete');
  await getField(page, 'Password').fill('not the password');
  await getButton(page, 'Delete my account').click();
  await captureScreen(page, 'account-delete-confirmation');
});
