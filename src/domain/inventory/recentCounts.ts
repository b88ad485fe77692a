import type { StockLevel } from './types';
import type { WorkOrder } from '../../types/api';
import { HOUR_MS } from '../../utils/duration';

/** Technicians can enter their parts as late as the end of a shift. */
const RECENT_COUNT_MS = 12 * HOUR_MS;

/** Returns the time of the latest count, if a part that is added now can have been taken before it. */
export function findRecentCountTime(
  level: StockLevel | undefined,
  { startedAt }: WorkOrder,
  now: number,
): string | null {
  if (!level?.countedAt) return null;
  const earliestTakenAt = Math.min(now - RECENT_COUNT_MS, startedAt ? Date.parse(startedAt) : now);
  return Date.parse(level.countedAt) > earliestTakenAt ? level.countedAt : null;
}
