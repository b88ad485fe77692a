import { captureScreen, failRequests, signInToDemo, stallRequests, test } from './capture';
import { closeDialog, openPath } from './navigation';
import { getButton, getField, getText, signIn } from '../../e2e/support/actions';
import { MemberApi } from '../../e2e/support/memberApi';

test('signed out', async ({ page, baseURL }) => {
  const admin = await MemberApi.signUp(String(baseURL));
  await page.goto('/');
  await getButton(page, 'Sign in').waitFor();
  await captureScreen(page, 'sign-in');
  await getField(page, 'E-mail').fill(admin.email);
  await getField(page, 'Password').fill('wrong password');
  await getButton(page, 'Sign in').click();
  await getText(page, 'Wrong e-mail or password').waitFor();
  await captureScreen(page, 'sign-in-invalid');
  await failRequests(page, '**/auth/sign-in');
  await getField(page, 'Password').fill(admin.password);
  await getButton(page, 'Sign in').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-error');
  await stallRequests(page, '**/auth/sign-in');
  await getButton(page, 'Sign in').click();
  await captureScreen(page, 'sign-in-submitting');
  await getButton(page, 'Create an organisation').click();
  await captureScreen(page, 'sign-up');
  await getButton(page, 'Create organisation').click();
  await captureScreen(page, 'sign-up-invalid');
  await openPath(page, '/join?code=7KQ2-M9XD-4HTB');
  await captureScreen(page, 'join');
  await getButton(page, 'Join').click();
  await captureScreen(page, 'join-invalid');
  await page.unrouteAll();
  await signIn(page, admin);
  await getText(page, 'Create your first site').waitFor();
  await captureScreen(page, 'first-site');
  await getButton(page, 'Create site').click();
  await page.context().setOffline(true);
  await captureScreen(page, 'first-site-invalid-offline');
  await getButton(page, /^Timezone/).click();
  await captureScreen(page, 'first-site-timezone');
});

test('menu and session', async ({ page }) => {
  await signInToDemo(page, 'dana', '/more');
  await getButton(page, /^Open: \d/).waitFor();
  await captureScreen(page, 'more');
  await openPath(page, '/changes');
  await captureScreen(page, 'changes-empty');
  await failRequests(page, '**/sync/pull*');
  await getButton(page, 'Sync now').click();
  await getText(page, /^Not syncing\. /).waitFor();
  await captureScreen(page, 'changes-error');
  await page.route('**/sync/pull*', (route) =>
    route.fulfill({ status: 401, json: { error: { code: 'unauthorized', message: '' } } }),
  );
  await getButton(page, 'Sync now').click();
  await getButton(page, /^Your session has ended/)
    .last()
    .click();
  await captureScreen(page, 'session-expired');
  await closeDialog(page);
  await page.context().setOffline(true);
  await openPath(page, '/settings');
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'sign-out-offline');
});
