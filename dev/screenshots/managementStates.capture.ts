import { randomUUID } from 'node:crypto';

import { captureScreen, captureScreens, failRequests, signInToDemo, stallRequests, test } from './capture';
import { getButton, getText, signIn } from '../../e2e/support/actions';

const UNKNOWN_ID = randomUUID();

const SYNCED_LISTS = {
  inventory: '/inventory',
  schedules: '/schedules',
  requests: '/requests',
  planner: '/planner',
  team: '/team',
  'team-teams': '/team?tab=teams',
  'team-sites': '/team?tab=sites',
};

const RECORD_SCREENS = {
  part: `/inventory/${UNKNOWN_ID}`,
  schedule: `/schedules/${UNKNOWN_ID}`,
  meter: `/assets/meters/${UNKNOWN_ID}`,
  request: `/requests/${UNKNOWN_ID}`,
  member: `/team/members/${UNKNOWN_ID}`,
};

const ONLINE_SCREENS = {
  reports: '/reports',
  'report-records': '/reports/downtime?startDate=2026-01-01&endDate=2026-03-31',
  'erp-link': '/organisation/erp',
  'request-links': '/requests/links',
  'team-invites': '/team?tab=invites',
  'import-job': `/import/${UNKNOWN_ID}`,
};

const FIRST_SYNC_SCREENS = { ...SYNCED_LISTS, ...RECORD_SCREENS, organisation: '/organisation' };
const ONLINE_URL_PATTERN = '**/api/v1/{reports,insights,erp-link,work-request-links,invites,imports}{*,/*}';

test('management screens while loading', async ({ page, plant }) => {
  await stallRequests(page, '**/sync/pull*');
  await stallRequests(page, ONLINE_URL_PATTERN);
  await signIn(page, plant.manager);
  await captureScreens(page, 'loading', { ...FIRST_SYNC_SCREENS, ...ONLINE_SCREENS });
});

test('management screens after a server error', async ({ page, plant }) => {
  await failRequests(page, '**/sync/pull*');
  await failRequests(page, ONLINE_URL_PATTERN);
  await signIn(page, plant.manager);
  await captureScreens(page, 'error', { ...FIRST_SYNC_SCREENS, ...ONLINE_SCREENS });
});

test('management screens offline', async ({ page }) => {
  await signInToDemo(page, 'dana', '/inventory');
  await getButton(page, /^Air filter element, /)
    .first()
    .waitFor();
  await page.context().setOffline(true);
  await captureScreens(page, 'offline', {
    inventory: '/inventory',
    schedules: '/schedules',
    'schedule-editor': '/schedules/new',
    requests: '/requests',
    planner: '/planner',
    team: '/team',
    'team-new-invite': '/team/invite',
    organisation: '/organisation',
    import: '/import',
    reports: '/reports',
  });
});

test('management records that do not exist', async ({ page, plant }) => {
  await signIn(page, plant.manager, '/inventory');
  await getText(page, 'No parts yet').waitFor();
  await captureScreens(page, 'missing', {
    ...RECORD_SCREENS,
    'import-job': ONLINE_SCREENS['import-job'],
    'report-records': '/reports/unknown',
  });
});

test('management screens for an operator', async ({ page }) => {
  await signInToDemo(page, 'luis', '/inventory');
  await getButton(page, /^Air filter element, /)
    .first()
    .click();
  await captureScreen(page, 'part-operator');
  await captureScreens(page, 'forbidden', { requests: '/requests', organisation: '/organisation' });
});
