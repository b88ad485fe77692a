import { filterRecords, NO_RECORD_FILTERS, type RecordFilters } from './recordFilters';
import { buildFailedRun, MISSED_INSPECTION } from '../../../dev/factories/inspections';
import { SITE } from '../../../dev/factories/organisation';

const SITES = [SITE, { ...SITE, id: 'tokyo', timezone: 'Asia/Tokyo' }];
const RECORDS = [
  buildFailedRun({ id: 'utc-run', at: '2026-01-05T16:00:00.000Z', assetId: 'asset-1' }),
  buildFailedRun({ id: 'tokyo-run', at: '2026-01-05T15:00:00.000Z', siteId: 'tokyo' }),
  buildFailedRun({ id: 'voided-run', voidedAt: '2026-01-06T08:00:00.000Z', templateId: 'template-2' }),
  MISSED_INSPECTION,
];

it.each<[Partial<RecordFilters>, string[]]>([
  [{}, ['miss-1', 'utc-run', 'tokyo-run', 'voided-run']],
  [{ siteIds: ['tokyo'] }, ['tokyo-run']],
  [{ assetIds: ['asset-1'] }, ['utc-run']],
  [{ templateIds: ['template-2'] }, ['voided-run']],
  [{ outcomes: ['fail'] }, ['utc-run', 'tokyo-run']],
  [{ startDate: '2026-01-06', endDate: '2026-01-12' }, ['miss-1', 'tokyo-run']],
  [{ endDate: '2026-01-05' }, ['utc-run', 'voided-run']],
])('filters by %j', (filters, expectedIds) => {
  const records = filterRecords(RECORDS, { ...NO_RECORD_FILTERS, ...filters }, SITES);

  expect(records.map(({ id }) => id)).toEqual(expectedIds);
});
