import { screen } from '@testing-library/react-native';

import { buildAsset } from '../../../dev/factories/assets';
import { MANAGER, OPERATOR, SITE } from '../../../dev/factories/organisation';
import { FakeErrorResponse, type FakeRequest } from '../../../dev/fakes/FakeServer';
import { pressControl, renderApp } from '../../../dev/jest/renderApp';
import type { Insight } from '../../types/copilot';

jest.useFakeTimers();

const ASSET = buildAsset();
const INSIGHT: Insight = {
  kind: 'recurring_fault',
  assetId: ASSET.id,
  evidence: '3 of the last 5 repairs were for “Seal leaking”.',
  sources: [{ type: 'work_order', id: 'repair-1', title: '#987 Seal leaking', subtitle: 'Done' }],
  action: {
    kind: 'schedule_check',
    label: 'Schedule a regular check',
    payload: { assetId: ASSET.id, title: 'Check: Seal leaking' },
  },
};

function openInsights(
  listInsights: (request: FakeRequest) => Insight[],
  { member = MANAGER, path = 'reports/insights' } = {},
) {
  return renderApp({
    member,
    path,
    records: { assets: [ASSET] },
    configureServer: (server) =>
      server.handleRoute('GET /insights', (request) => ({ insights: listInsights(request) })),
  });
}

it('lists the records behind an insight', async () => {
  await openInsights(() => [INSIGHT]);

  await pressControl(/See evidence/);

  expect(screen.getByRole('button', { name: /#987 Seal leaking/ })).toBeOnTheScreen();
});

it('opens a new schedule with the suggested title', async () => {
  await openInsights(() => [INSIGHT]);

  await pressControl('Schedule a regular check');

  expect(await screen.findByDisplayValue('Check: Seal leaking')).toBeOnTheScreen();
});

it('shows an operator the insight without the schedule action', async () => {
  await openInsights(() => [INSIGHT], { member: OPERATOR, path: `assets/${ASSET.id}?section=health` });

  expect(await screen.findByText('The same fault keeps coming back')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Schedule a regular check' })).toBeNull();
});

it('requests only the insights of the siteId parameter', async () => {
  const listInsights = jest.fn(() => [INSIGHT]);
  await openInsights(listInsights, { path: `reports/insights?siteId=${SITE.id}` });

  await screen.findByText(`${SITE.name} · 1 asset needs attention`);

  expect(listInsights).toHaveBeenCalledWith(expect.objectContaining({ query: { siteId: SITE.id } }));
});

it('says when no asset needs attention', async () => {
  await openInsights(() => []);

  expect(await screen.findByText('No asset needs attention')).toBeOnTheScreen();
});

it('shows a failed load as an error', async () => {
  await openInsights(() => {
    throw new FakeErrorResponse(503, 'service_unavailable');
  });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
