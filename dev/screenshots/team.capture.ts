import { randomUUID } from 'node:crypto';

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

test('assignee picker', async ({ page }) => {
  await signInToDemo(page, 'marta', '/work-orders/new');
  await getButton(page, /^Assignees/).click();
  await page.getByRole('checkbox', { name: 'Team Mechanical' }).click();
  await captureScreen(page, 'team-assignee-picker');
});

test('organisation settings', async ({ page }) => {
  await signInToDemo(page, 'dana', '/organisation');
  await getButton(page, /^Riverside/).waitFor();
  await captureScreen(page, 'organisation');
  await getButton(page, /^Currency and labour rate/).click();
  await captureScreen(page, 'organisation-details');
});

test('alerts', async ({ page }) => {
  await signInToDemo(page, 'dana', '/alerts');
  await getButton(page, 'Mark all read').waitFor();
  await captureScreen(page, 'alerts');
  await getButton(page, 'E-mail alerts').click();
  await getButton(page, 'Save').waitFor();
  await captureScreen(page, 'alerts-email');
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
  await page.goto('/alerts');
  await getText(page, 'No alerts').waitFor();
  await captureScreen(page, 'alerts-empty');
});
