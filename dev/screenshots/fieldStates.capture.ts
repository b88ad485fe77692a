import { randomUUID } from 'node:crypto';

import { captureScreen, captureScreens, failRequests, signInToDemo, stallRequests, test } from './capture';
import { openPath } from './navigation';
import { getButton, getText, signIn } from '../../e2e/support/actions';

const UNKNOWN_ID = randomUUID();
const LONG_TITLE =
  'Investigate the intermittent overload trip on the infeed conveyor drive of bottling line 2 after each product changeover';

const SYNCED_LISTS = {
  'asset-list': '/assets',
  'asset-labels': '/assets/labels',
  inspections: '/inspections',
  'inspection-records': '/inspections/records',
  'inspection-templates': '/inspections/templates',
  alerts: '/alerts',
  more: '/more',
};

const RECORD_SCREENS = {
  'work-order': `/work-orders/${UNKNOWN_ID}`,
  asset: `/assets/${UNKNOWN_ID}`,
  'inspection-record': `/inspections/records/${UNKNOWN_ID}`,
  'inspection-template': `/inspections/templates/${UNKNOWN_ID}`,
};

const LOADING_SCREENS = {
  home: '/work-orders',
  ...SYNCED_LISTS,
  ...RECORD_SCREENS,
  'alerts-email': '/alerts/email',
  insights: '/reports/insights',
};
const LOADING_URL_PATTERN = '**/api/v1/{sync/pull,insights,notification-preferences}*';

test('field screens while loading', async ({ page, plant }) => {
  await stallRequests(page, LOADING_URL_PATTERN);
  await signIn(page, plant.manager);
  await captureScreens(page, 'loading', LOADING_SCREENS);
});

test('field screens after a server error', async ({ page, plant }) => {
  await failRequests(page, LOADING_URL_PATTERN);
  await signIn(page, plant.manager);
  await captureScreens(page, 'load-error', LOADING_SCREENS);
});

test('field screens without records', async ({ page, plant }) => {
  await signIn(page, plant.manager);
  await getText(page, 'Riverside is ready').waitFor();
  await page.getByRole('tab', { name: 'Done' }).click();
  await captureScreen(page, 'home-done-empty');
  await captureScreens(page, 'empty', {
    ...SYNCED_LISTS,
    insights: '/reports/insights',
    'inspection-template': '/inspections/templates/new',
  });
  await captureScreens(page, 'missing', RECORD_SCREENS);
});

test('field screens for an operator', async ({ page }) => {
  await signInToDemo(page, 'luis');
  await getButton(page, /^Replace leaking mechanical seal, #/).waitFor();
  await captureScreens(page, 'operator', { home: '/work-orders', more: '/more' });
  await captureScreens(page, 'forbidden', { 'work-order-editor': '/work-orders/new' });
  await page.context().setOffline(true);
  await captureScreens(page, 'offline', {
    'asset-list': '/assets',
    'inspection-records': '/inspections/records',
    more: '/more',
    alerts: '/alerts',
    'alerts-email': '/alerts/email',
    'account-profile': '/settings/profile',
  });
});

test('field screens with long titles', async ({ page, plant: { manager, operator, siteId } }) => {
  const assetId = await manager.createAsset({ siteId, name: LONG_TITLE, location: LONG_TITLE });
  const items = [{ id: randomUUID(), label: LONG_TITLE, type: 'pass_fail' as const }];
  const template = await manager.api.sendRequest('post', '/inspection-templates', {
    body: { siteId, name: LONG_TITLE, intervalDays: 1, assetIds: [assetId], items },
  });
  const id = await manager.createWorkOrder({
    siteId,
    assetId,
    title: LONG_TITLE,
    assigneeIds: [operator.member.id],
    dueAt: '2008-08-08T08:00:00.000Z',
    checklist: [{ id: randomUUID(), text: LONG_TITLE }],
  });
  await signIn(page, operator, `/work-orders/${id}`);
  await getButton(page, 'Start').click();
  await captureScreens(page, 'long-title', {
    'work-order': `/work-orders/${id}`,
    copilot: `/work-orders/${id}/copilot`,
    home: '/work-orders',
    alerts: '/alerts',
    asset: `/assets/${assetId}`,
    inspections: '/inspections',
    'inspection-run': `/inspections/run/${template.id}/${assetId}`,
  });
  await openPath(page, `/assets/${assetId}`);
  await getButton(page, 'Show QR').click();
  await captureScreen(page, 'asset-qr-long-title');
});
