import { isRunning, sumMinutes, type TimeEntry } from '../../domain/workOrders/timeEntries';
import { useNow } from '../useNow';

const RUNNING_REFRESH_MS = 1000;

/** Sums `entries`, and keeps the sum current while one of them is running. */
export function useLoggedMinutes(entries: TimeEntry[]): number {
  return sumMinutes(entries, useNow(entries.some(isRunning) ? RUNNING_REFRESH_MS : undefined));
}
