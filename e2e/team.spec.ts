import { getButton, getField, getText, signIn } from './support/actions';
import { expect, test } from './support/fixtures';
import { generateEmail, PASSWORD } from './support/memberApi';

test('a copied invite link lets a new member join', async ({ page, plant, openDevice }) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, plant.manager, '/team');
  await getButton(page, 'Invite').click();
  await getButton(page, 'Create invite').click();
  await getButton(page, 'Copy link').click();
  await getButton(page, 'Done').click();
  const inviteUrl = await page.evaluate(() => navigator.clipboard.readText());

  const inviteePage = await openDevice();
  await inviteePage.goto(inviteUrl);
  await getField(inviteePage, 'Your name').fill('Sam Reed');
  await getField(inviteePage, 'E-mail').fill(generateEmail());
  await getField(inviteePage, 'Password').fill(PASSWORD);
  await getButton(inviteePage, 'Join').click();

  await expect(getButton(page, /^Sam Reed, Technician, Riverside/)).toBeVisible();
});

test('moving a member to another site replaces the records on their device', async ({
  page,
  plant,
  openDevice,
}) => {
  const { manager, operator, siteId } = plant;
  await manager.createAsset({ siteId, name: 'River pump' });
  await manager.createAsset({ siteId: await manager.createSite('North depot'), name: 'Depot forklift' });
  const operatorPage = await openDevice();
  await signIn(operatorPage, operator, '/assets');
  await expect(getText(operatorPage, 'River pump')).toBeVisible();

  await signIn(page, manager, `/team/members/${operator.member.id}`);
  await getButton(page, 'Edit').click();
  await getButton(page, /^Sites/).click();
  await page.getByRole('checkbox', { name: 'Riverside' }).click();
  await page.getByRole('checkbox', { name: 'North depot' }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();

  await expect(getText(operatorPage, 'Depot forklift')).toBeVisible();
  await expect(getText(operatorPage, 'River pump')).toBeHidden();
});

test('a code from an admin resets a password and signs in', async ({ page, plant, openDevice }) => {
  await signIn(page, plant.manager, `/team/members/${plant.operator.member.id}`);
  await getButton(page, /^Reset password/).click();
  await getButton(page, 'Create code').click();
  const code = await getText(page, /^\w{4}-\w{4}-\w{4}$/).innerText();

  const operatorPage = await openDevice();
  await operatorPage.goto('/reset-password');
  await getField(operatorPage, 'E-mail').fill(plant.operator.email);
  await getButton(operatorPage, 'I have a code').click();
  await getField(operatorPage, 'Reset code').fill(code);
  await getField(operatorPage, 'New password').fill('a different password');
  await getButton(operatorPage, 'Save and sign in').click();

  await expect(operatorPage.getByRole('heading', { name: 'Work orders', exact: true })).toBeVisible();
});
