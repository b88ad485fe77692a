import { captureScreen, signInToDemo, test } from './capture';
import { getButton, getField, getText, signIn } from '../../e2e/support/actions';

test('team', async ({ page }) => {
  await signInToDemo(page, 'dana', '/team');
  await getButton(page, /^Tom Becker/).waitFor();
  await captureScreen(page, 'team-members');
  await page.getByRole('tab', { name: 'Teams' }).click();
  await getButton(page, /^Mechanical/).click();
  await captureScreen(page, 'team-editor');
  await page.keyboard.press('Escape');
  await page.getByRole('tab', { name: 'Invites' }).click();
  await getButton(page, /^sam@example.com/).click();
  await captureScreen(page, 'team-invite');
  await page.keyboard.press('Escape');
  await getButton(page, 'Invite').click();
  await getButton(page, 'Create invite').click();
  await captureScreen(page, 'team-new-invite-invalid');
});

test('member', async ({ page }) => {
  await signInToDemo(page, 'dana', '/team');
  await getButton(page, /^Tom Becker/).click();
  await getButton(page, 'Reassign all').waitFor();
  await captureScreen(page, 'member');
  await getButton(page, 'Edit').click();
  await captureScreen(page, 'member-access');
  await page.keyboard.press('Escape');
  await page.context().setOffline(true);
  await getButton(page, /^Deactivate member/).click();
  await captureScreen(page, 'member-deactivate-offline');
});

test('organisation settings', async ({ page }) => {
  await signInToDemo(page, 'dana', '/organisation');
  await getButton(page, /^Riverside/).waitFor();
  await captureScreen(page, 'organisation');
  await getButton(page, /^Currency and labour rate/).click();
  await captureScreen(page, 'organisation-details');
});

test('team of a new organisation', async ({ page, plant }) => {
  await signIn(page, plant.manager, '/team');
  await getField(page, 'Search by name or e-mail').fill('zz');
  await captureScreen(page, 'team-no-matches');
  await page.getByRole('tab', { name: 'Teams' }).click();
  await captureScreen(page, 'team-no-teams');
  await page.getByRole('tab', { name: 'Invites' }).click();
  await getText(page, 'No open invites').waitFor();
  await captureScreen(page, 'team-no-invites');
  await page.getByRole('tab', { name: 'Sites' }).click();
  await getButton(page, /^Riverside/).click();
  await captureScreen(page, 'team-site-editor');
  await page.goto(`/team/members/${plant.operator.member.id}`);
  await getButton(page, 'Change the limit').click();
  await captureScreen(page, 'edit-limit-editor');
  await page.keyboard.press('Escape');
  await getButton(page, /^Reset password/).click();
  await getButton(page, 'Create code').click();
  await getButton(page, 'Copy code').waitFor();
  await captureScreen(page, 'member-reset-code');
});
