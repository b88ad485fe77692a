import type { Schemas, WorkOrder } from '../../types/api';
import { compareTimestamps } from '../../utils/dates';
import { MINUTE_MS } from '../../utils/duration';
import type { MutationContext } from '../mutationDefinition';

export type TimeEntry = Schemas['TimeEntryRecord'];

export function isRunning(entry: TimeEntry): boolean {
  return entry.endedAt === null;
}

export function findRunningTimer({ timeEntries }: WorkOrder, userId: string): TimeEntry | undefined {
  return timeEntries.find((entry) => entry.userId === userId && isRunning(entry));
}

export function listMemberEntries({ timeEntries }: WorkOrder, userId: string): TimeEntry[] {
  return timeEntries.filter((entry) => entry.userId === userId);
}

/** Sums `entries` in whole minutes. A running entry counts until `now`. */
export function sumMinutes(entries: TimeEntry[], now: number): number {
  const durationsMs = entries.map(({ startedAt, endedAt }) =>
    Math.max(0, (endedAt === null ? now : Date.parse(endedAt)) - Date.parse(startedAt)),
  );
  return Math.floor(durationsMs.reduce((sum, durationMs) => sum + durationMs, 0) / MINUTE_MS);
}

export function startTimer(
  workOrder: WorkOrder,
  { mutationId, userId, occurredAt }: MutationContext,
): TimeEntry[] {
  if (findRunningTimer(workOrder, userId)) return workOrder.timeEntries;
  const entry = { id: mutationId, userId, startedAt: occurredAt, endedAt: null, isManual: false };
  return [...workOrder.timeEntries, entry];
}

/** Stops the timers of `userIds`, or all timers. */
export function stopTimers({ timeEntries }: WorkOrder, stoppedAt: string, userIds?: string[]): TimeEntry[] {
  return timeEntries.map((entry) =>
    isRunning(entry) && (userIds?.includes(entry.userId) ?? true)
      ? { ...entry, endedAt: stoppedAt > entry.startedAt ? stoppedAt : entry.startedAt }
      : entry,
  );
}

/** Lists the work orders on which `userId`'s timer is running, the latest start first. */
export function listRunningJobs(workOrders: WorkOrder[], userId: string): WorkOrder[] {
  const getStart = (workOrder: WorkOrder): string => findRunningTimer(workOrder, userId)?.startedAt ?? '';
  return workOrders
    .filter(getStart)
    .sort((left, right) => compareTimestamps(getStart(right), getStart(left)));
}
