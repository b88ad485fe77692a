import { addDays, getLocalDate } from '../utils/calendarDates';
import { formatInstant } from '../utils/dates';

/** An inclusive range of YYYY-MM-DD dates. */
export type Period = { startDate: string; endDate: string };

export const PRESET_DAY_COUNTS = [7, 30, 90, 365];

/** Returns the `dayCount` days that end with today in `timezone`. */
export function getRecentPeriod(dayCount: number, now: number, timezone: string): Period {
  const endDate = getLocalDate(now, timezone);
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

export function formatPeriod({ startDate, endDate }: Period): string {
  return `${formatInstant(startDate, 'date', 'UTC')} – ${formatInstant(endDate, 'date', 'UTC')}`;
}
