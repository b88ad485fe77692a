import type { Schedule } from './types';
import type { Asset, WorkOrder } from '../../types/api';
import { compareText } from '../../utils/text';

/** `dueTime` is when the schedule's open or next work is due, or Infinity if it has no date. */
export type ScheduleEntry = { schedule: Schedule; assetNames: string[]; dueTime: number };

/** Lists `schedules` by due time, with the paused ones last. */
export function listScheduleEntries(
  schedules: Schedule[],
  assets: ReadonlyMap<string, Asset>,
  workOrders: ReadonlyMap<string, WorkOrder>,
): ScheduleEntry[] {
  function buildEntry(schedule: Schedule): ScheduleEntry {
    const dueTimes = schedule.targets
      .filter(({ assetId }) => !schedule.isPaused && assets.get(assetId)?.status !== 'retired')
      .map(({ hasOpenWorkOrder, workOrderId, nextDueAt }) =>
        hasOpenWorkOrder ? workOrders.get(workOrderId ?? '')?.dueAt : nextDueAt,
      )
      .map((dueAt) => (dueAt ? Date.parse(dueAt) : Infinity));
    const assetNames = schedule.targets.flatMap(({ assetId }) => assets.get(assetId)?.name ?? []);
    return { schedule, assetNames: assetNames.sort(compareText), dueTime: Math.min(...dueTimes) };
  }

  return schedules
    .map(buildEntry)
    .sort(
      (left, right) =>
        Number(left.schedule.isPaused) - Number(right.schedule.isPaused) ||
        left.dueTime - right.dueTime ||
        compareText(left.schedule.title, right.schedule.title),
    );
}
