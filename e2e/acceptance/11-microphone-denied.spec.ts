import { getButton, getText, signIn } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { denyCaptureDevices } from '../support/media';

test('11: with the microphone denied, recording is disabled and explained', async ({ page, plant }) => {
  const id = await plant.manager.createWorkOrder({ siteId: plant.siteId, title: 'Replace seal' });
  await denyCaptureDevices(page);

  await signIn(page, plant.operator, `/work-orders/${id}`);

  await expect(getButton(page, 'Record voice note')).toBeDisabled();
  await expect(getText(page, /^Voice notes need the microphone/)).toBeVisible();
});
