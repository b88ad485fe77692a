import { captureScreen, signInToDemo, test } from './capture';
import { getButton, getField, getText, signIn } from '../../e2e/support/actions';
import { MemberApi } from '../../e2e/support/memberApi';

test('signed out', async ({ page, baseURL }) => {
  const admin = await MemberApi.signUp(String(baseURL));
  await page.goto('/');
  await getField(page, 'E-mail').fill(admin.email);
  await getField(page, 'Password').fill('wrong password');
  await getButton(page, 'Sign in').click();
  await getText(page, 'Wrong e-mail or password').waitFor();
  await captureScreen(page, 'sign-in');
  await getButton(page, 'Create an organisation').click();
  await captureScreen(page, 'sign-up');
  await page.goto('/join?code=7KQ2-M9XD-4HTB');
  await getButton(page, 'Join').click();
  await captureScreen(page, 'join-invalid');
  await signIn(page, admin);
  await getText(page, 'Create your first site').waitFor();
  await captureScreen(page, 'first-site');
});

test('menu and settings', async ({ page }) => {
  await signInToDemo(page, 'dana', '/more');
  await getText(page, /Clearwater Bottling/).waitFor();
  await captureScreen(page, 'more');
  await getButton(page, /^Settings/).click();
  await captureScreen(page, 'settings');
  await getButton(page, /Last synced/).click();
  await captureScreen(page, 'changes-empty');
});
