import { randomUUID } from 'node:crypto';

import { getButton, signIn } from '../support/actions';
import { expect, test } from '../support/fixtures';

test('7: an unticked mandatory item blocks completion and is highlighted', async ({ page, plant }) => {
  const checklist = [{ id: randomUUID(), text: 'Run and check for leaks', mandatory: true }];
  const id = await plant.manager.createWorkOrder({ siteId: plant.siteId, title: 'Replace seal', checklist });
  await signIn(page, plant.operator, `/work-orders/${id}`);
  await getButton(page, 'Start').click();

  await getButton(page, 'Complete').click();

  await expect(page.getByRole('checkbox', { name: 'Run and check for leaks' })).toContainText(
    'Tick this step before completing',
  );
  await expect(getButton(page, 'Sign and complete')).toBeHidden();
});
