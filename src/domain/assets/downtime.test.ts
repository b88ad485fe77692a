import { suggestDowntimeMinutes } from './downtime';
import { buildAsset, buildHealth } from '../../../dev/factories/assets';
import { buildWorkOrder } from '../../../dev/factories/workOrders';
import type { Asset, WorkOrder } from '../../types/api';

const buildTimestamp = (time: string) => `2027-01-05T${time}:00.000Z`;

function buildOutage(start: string, end?: string) {
  return { startedAt: buildTimestamp(start), endedAt: end ? buildTimestamp(end) : null };
}

function buildHealthWithEntry(time: string, minutes: number) {
  return buildHealth({
    recentDowntime: [{ workOrderId: 'other', completedAt: buildTimestamp(time), minutes }],
  });
}

/** Suggests the downtime at 12:00 for a work order created at 09:00. */
function suggestMinutes(assetFields: Partial<Asset>, activeWorkOrders: WorkOrder[] = []) {
  return suggestDowntimeMinutes(
    buildAsset(assetFields),
    buildWorkOrder({ createdAt: buildTimestamp('09:00') }),
    new Map(activeWorkOrders.map((workOrder) => [workOrder.id, workOrder])),
    Date.parse(buildTimestamp('12:00')),
  );
}

it('counts a current outage from its start', () => {
  expect(suggestMinutes({ outages: [buildOutage('08:40')] })).toBe(200);
});

it('excludes the time that the asset ran between outages', () => {
  expect(suggestMinutes({ outages: [buildOutage('09:00', '09:30'), buildOutage('11:00', '11:15')] })).toBe(
    45,
  );
});

it('ignores an outage that ended before the work order was created', () => {
  expect(suggestMinutes({ outages: [buildOutage('07:00', '08:00')] })).toBeNull();
});

it('subtracts downtime that another work order recorded', () => {
  expect(suggestMinutes({ outages: [buildOutage('09:00')], health: buildHealthWithEntry('10:00', 45) })).toBe(
    135,
  );
});

it('subtracts no more than had elapsed when the other work order was completed', () => {
  expect(
    suggestMinutes({ outages: [buildOutage('09:00')], health: buildHealthWithEntry('10:00', 500) }),
  ).toBe(120);
});

it('subtracts the downtime of a completion that has not synced', () => {
  const completion = { status: 'done', completedAt: buildTimestamp('11:00'), downtimeMinutes: 120 } as const;
  const otherWorkOrder = buildWorkOrder({ id: 'other', assetId: 'asset-1', ...completion });

  expect(suggestMinutes({ outages: [buildOutage('09:00')] }, [otherWorkOrder])).toBe(60);
});

it('does not subtract the downtime of a reopened work order', () => {
  const assetFields = { outages: [buildOutage('09:00')], health: buildHealthWithEntry('10:00', 60) };

  expect(suggestMinutes(assetFields, [buildWorkOrder({ id: 'other', assetId: 'asset-1' })])).toBe(180);
});
