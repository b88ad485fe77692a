import type { Asset, Schemas, WorkOrder } from '../../types/api';
import { compareTimestamps } from '../../utils/dates';
import { MINUTE_MS } from '../../utils/duration';

type RecordedDowntime = Schemas['RecordedDowntime'];

function sumOutageMinutes(outages: Asset['outages'], untilTime: number): number {
  const durationsMs = outages.map(({ startedAt, endedAt }) => {
    const endTime = endedAt === null ? untilTime : Math.min(untilTime, Date.parse(endedAt));
    return Math.max(0, endTime - Date.parse(startedAt));
  });
  return durationsMs.reduce((sum, durationMs) => sum + durationMs, 0) / MINUTE_MS;
}

/** Lists the downtime that the server knows of, corrected by the device's pending completions and reopenings. */
function listRecordedDowntime(
  asset: Asset,
  activeWorkOrders: ReadonlyMap<string, WorkOrder>,
): RecordedDowntime[] {
  const syncedEntries = asset.health.recentDowntime.filter(
    ({ workOrderId }) => !activeWorkOrders.has(workOrderId),
  );
  const localEntries = [...activeWorkOrders.values()].flatMap(
    ({ id, assetId, completedAt, downtimeMinutes }) =>
      assetId === asset.id && completedAt && downtimeMinutes
        ? [{ workOrderId: id, completedAt, minutes: downtimeMinutes }]
        : [],
  );
  return [...syncedEntries, ...localEntries].sort((left, right) =>
    compareTimestamps(left.completedAt, right.completedAt),
  );
}

/**
 * Returns the minutes of the outages that overlap the life of `workOrder`, less what other work orders
 * have recorded for them. Returns null when there is no such outage.
 */
export function suggestDowntimeMinutes(
  asset: Asset,
  workOrder: WorkOrder,
  activeWorkOrders: ReadonlyMap<string, WorkOrder>,
  now: number,
): number | null {
  const outages = asset.outages.filter(({ endedAt }) => endedAt === null || endedAt > workOrder.createdAt);
  if (outages.length === 0) return null;
  // A completion cannot account for more of these outages than had elapsed at that time.
  const recordedMinutes = listRecordedDowntime(asset, activeWorkOrders).reduce(
    (sum, { completedAt, minutes }) =>
      Math.min(sum + minutes, sumOutageMinutes(outages, Date.parse(completedAt))),
    0,
  );
  return Math.max(0, Math.round(sumOutageMinutes(outages, now) - recordedMinutes));
}
