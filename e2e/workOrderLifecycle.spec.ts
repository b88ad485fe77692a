import { getButton, getField, getText, signIn } from './support/actions';
import { expect, test } from './support/fixtures';
import { VIEWPORTS } from '../dev/playwrightConfig';

test('a manager assigns work on desktop and sees a technician complete it on a phone', async ({
  page: phone,
  openDevice,
  plant,
}) => {
  const desktop = await openDevice({ viewport: VIEWPORTS.desktop });
  await signIn(phone, plant.operator);
  await signIn(desktop, plant.manager);

  await getButton(desktop, 'New work order').click();
  await getField(desktop, 'Title').fill('Replace leaking seal');
  await getButton(desktop, /^Assignees/).click();
  await desktop.getByRole('checkbox', { name: 'Luis Moreno' }).click();
  await getButton(desktop, 'Done').click();
  await getButton(desktop, 'Add a step').click();
  await getField(desktop, 'Step 1').fill('Lock out the motor');
  await getField(desktop, 'Step 1 is required').click();
  await getButton(desktop, 'Create work order').click();

  await getButton(phone, /^Replace leaking seal, #1/).click();
  await getButton(phone, 'Start').click();
  await phone.getByRole('checkbox', { name: 'Lock out the motor' }).click();
  await expect(phone.getByRole('checkbox', { name: 'Lock out the motor' })).toBeChecked();
  await getButton(phone, 'Complete').click();
  await getField(phone, 'What did you do?').fill('Fitted a new seal');
  await getButton(phone, 'Sign and complete').click();

  await expect(getText(desktop, 'Fitted a new seal').first()).toBeVisible();
  await expect(getButton(desktop, 'Reopen')).toBeVisible();
});
