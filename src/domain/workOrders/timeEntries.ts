import type { Mutation, Schemas, WorkOrder } from '../../types/api';
import { compareTimestamps } from '../../utils/dates';
import { MINUTE_MS } from '../../utils/duration';
import type { MutationContext } from '../mutationDefinition';

export type TimeEntry = Schemas['TimeEntryRecord'];

type TimedWork = Pick<WorkOrder, 'timeEntries'>;

export function isRunning(entry: TimeEntry): boolean {
  return entry.endedAt === null;
}

export function findRunningTimer({ timeEntries }: TimedWork, userId: string): TimeEntry | undefined {
  return timeEntries.find((entry) => entry.userId === userId && isRunning(entry));
}

export function listMemberEntries({ timeEntries }: TimedWork, userId: string): TimeEntry[] {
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
  workOrder: TimedWork,
  { mutationId, userId, occurredAt }: Omit<MutationContext, 'orgId'>,
): TimeEntry[] {
  if (findRunningTimer(workOrder, userId)) return workOrder.timeEntries;
  const entry = { id: mutationId, userId, startedAt: occurredAt, endedAt: null, isManual: false };
  return [...workOrder.timeEntries, entry];
}

/** Stops the timers of `userIds`, or all timers. */
export function stopTimers({ timeEntries }: TimedWork, stoppedAt: string, userIds?: string[]): TimeEntry[] {
  return timeEntries.map((entry) =>
    isRunning(entry) && (userIds?.includes(entry.userId) ?? true)
      ? { ...entry, endedAt: stoppedAt > entry.startedAt ? stoppedAt : entry.startedAt }
      : entry,
  );
}

/** Derives the periods that `userId`'s `mutations` of one work order would have recorded. */
export function deriveTimeEntries(mutations: Mutation[], userId: string): TimeEntry[] {
  let timeEntries: TimeEntry[] = [];
  for (const { id: mutationId, type, occurredAt } of mutations) {
    if (type === 'work_order.start' || type === 'work_order.resume')
      timeEntries = startTimer({ timeEntries }, { mutationId, userId, occurredAt });
    if (type === 'work_order.pause' || type === 'work_order.complete')
      timeEntries = stopTimers({ timeEntries }, occurredAt);
  }
  return timeEntries;
}

/** Lists the work orders on which `userId`'s timer is running, the latest start first. */
export function listRunningJobs(workOrders: WorkOrder[], userId: string): WorkOrder[] {
  const getStart = (workOrder: WorkOrder): string => findRunningTimer(workOrder, userId)?.startedAt ?? '';
  return workOrders
    .filter(getStart)
    .sort((left, right) => compareTimestamps(getStart(right), getStart(left)));
}
