import type { Route } from '@playwright/test';

import { getButton, getField, getText, signIn } from '../support/actions';
import { expect, test } from '../support/fixtures';

test('10: Copilot shows a loading indicator, then an answer with sources and confirmable actions', async ({
  page,
  plant,
}) => {
  const { manager, siteId } = plant;
  const assetId = await manager.createAsset({
    siteId,
    name: 'Cooling water pump',
    safety: 'Isolate at panel MCC-4.',
  });
  const id = await manager.createWorkOrder({ siteId, assetId, title: 'Seal leaking at drive end' });
  await manager.applyMutations(
    { type: 'work_order.start', payload: { id } },
    {
      type: 'work_order.complete',
      payload: { id, signature: { signerName: 'Dana' }, completionNotes: 'Coupling was out of line.' },
    },
  );
  const loadingIndicator = getText(page, 'Finding sources and actions…');
  // Holds the real response until the indicator has been observed.
  const pendingPoll = new Promise<Route>((resolve) =>
    page.route('**/copilot/requests/*', resolve, { times: 1 }),
  );
  await signIn(page, plant.operator, `/assets/${assetId}`);

  await getButton(page, 'Copilot').click();
  await getField(page, 'Ask about this asset').fill('The seal drips. Seen this before?');
  await getButton(page, 'Send').click();
  await expect(loadingIndicator).toBeVisible();
  await (await pendingPoll).continue();

  await expect(getText(page, /“Coupling was out of line.”/)).toBeVisible();
  await expect(loadingIndicator).toBeHidden();
  await expect(getButton(page, /^#1 Seal leaking at drive end/)).toBeVisible();
  await expect(getButton(page, /^Safety protocols/)).toBeVisible();

  await getButton(page, 'Create work order').click();
  expect(await manager.listRecords('workOrders')).toHaveLength(1);
  await getButton(page, 'Create').click();
  await expect
    .poll(() => manager.listRecords('workOrders'))
    .toContainEqual(expect.objectContaining({ title: 'The seal drips', assetId }));
});
