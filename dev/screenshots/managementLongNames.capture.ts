import { randomUUID } from 'node:crypto';

import { captureScreen, test } from './capture';
import { openPath } from './navigation';
import { getButton, getText, signIn } from '../../e2e/support/actions';

const LONG_NAME =
  'Hochdruckreinigungsanlagenpumpe with stainless steel casing and replacement mechanical seal for the north filling line 2';

test('management screens with 120-character names', async ({ page, plant }) => {
  const { manager } = plant;
  const [partId, meterId, scheduleId] = [randomUUID(), randomUUID(), randomUUID()];
  const siteId = await manager.createSite(LONG_NAME);
  const { member } = await manager.addMember(LONG_NAME, { role: 'operator', siteIds: [siteId] });
  const assetId = await manager.createAsset({ siteId, name: LONG_NAME });
  const dueAt = new Date().toISOString();
  await manager.createWorkOrder({ siteId, assetId, title: LONG_NAME, assigneeIds: [member.id], dueAt });
  await manager.applyMutations(
    {
      type: 'part.create',
      payload: { id: partId, name: LONG_NAME, sku: 'HYD-0046-STAINLESS-316L-REV-C', unit: 'each', minQty: 4 },
    },
    { type: 'stock.adjust', payload: { partId, siteId, delta: 1_250_000.5, reason: 'received' } },
    {
      type: 'meter.create',
      payload: { id: meterId, assetId, name: LONG_NAME, unit: 'h', kind: 'cumulative' },
    },
    { type: 'meter_reading.add', payload: { id: randomUUID(), meterId, value: 1_250_000 } },
  );
  await manager.api.sendRequest('post', '/schedules', {
    body: {
      id: scheduleId,
      title: LONG_NAME,
      intervalCount: 1,
      firstDueAt: '2099-01-01T09:00:00Z',
      targets: [{ assetId }],
    },
  });
  await signIn(page, manager, '/inventory');
  await getText(page, LONG_NAME).first().waitFor();

  for (const [name, urlPath] of Object.entries({
    inventory: '/inventory',
    part: `/inventory/${partId}`,
    meter: `/assets/meters/${meterId}`,
    schedules: '/schedules',
    schedule: `/schedules/${scheduleId}`,
    planner: '/planner',
    'request-links': '/requests/links',
    organisation: '/organisation',
    team: '/team',
    member: `/team/members/${member.id}`,
  })) {
    await openPath(page, urlPath);
    await captureScreen(page, `${name}-long-name`);
  }
  await getButton(page, /^Deactivate member/).click();
  await captureScreen(page, 'member-deactivate-long-name');
});
