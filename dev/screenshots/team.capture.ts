import { captureScreen, signInToDemo, test } from './capture';
import { closeDialog, openPath } from './navigation';
import { getButton, getField, getText, signIn } from '../../e2e/support/actions';

test('team', async ({ page }) => {
  await signInToDemo(page, 'dana', '/team');
  await getButton(page, /^Tom Becker/).waitFor();
  await captureScreen(page, 'team-members');
  await page.getByRole('tab', { name: 'Teams' }).click();
  await captureScreen(page, 'team-teams');
  await getButton(page, /^Mechanical/).click();
  await captureScreen(page, 'team-editor');
  await getButton(page, 'Delete team').click();
  await captureScreen(page, 'team-delete');
  await closeDialog(page);
  await closeDialog(page);
  await page.getByRole('tab', { name: 'Invites' }).click();
  await getButton(page, /^sam@example.com/).waitFor();
  await captureScreen(page, 'team-invites');
  await getButton(page, /^sam@example.com/).click();
  await captureScreen(page, 'team-invite');
  await closeDialog(page);
  await getButton(page, 'Invite').click();
  await getButton(page, 'Create invite').click();
  await captureScreen(page, 'team-new-invite-invalid');
  await getButton(page, 'Back').click();

  await page.getByRole('tab', { name: 'Members' }).click();
  await getButton(page, /^Tom Becker/).click();
  await getButton(page, 'Reassign all').waitFor();
  await captureScreen(page, 'member');
  await getButton(page, 'Edit').click();
  await captureScreen(page, 'member-access');
  await closeDialog(page);
  await page.context().setOffline(true);
  await getButton(page, /^Deactivate member/).click();
  await captureScreen(page, 'member-deactivate-offline');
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
  await getButton(page, 'Invite').click();
  await getButton(page, 'Create invite').click();
  await getButton(page, 'Copy link').waitFor();
  await captureScreen(page, 'team-invite-ready');
  await openPath(page, `/team/members/${plant.operator.member.id}`);
  await getButton(page, /^Reset password/).click();
  await getButton(page, 'Create code').click();
  await getButton(page, 'Copy code').waitFor();
  await captureScreen(page, 'member-reset-code');
});
