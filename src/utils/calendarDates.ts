/** A calendar date is a "YYYY-MM-DD" string, which has no timezone. */
import { convertToZonedTime, parseZonedTime, type Instant } from './dates';
import { DAY_MS } from './duration';

export function getLocalDate(instant: Instant, timezone: string): string {
  return convertToZonedTime(instant, timezone).format('YYYY-MM-DD');
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Monday is 0. */
export function getWeekdayIndex(date: string): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

/** Returns the Monday of the week that is `weekOffset` weeks after the week of `date`. */
export function getWeekStart(date: string, weekOffset: number): string {
  return addDays(date, 7 * weekOffset - getWeekdayIndex(date));
}

/** Returns the ISO timestamp of the last millisecond of `date` in `timezone`. */
export function getDateEnd(date: string, timezone: string): string {
  return parseZonedTime(`${date}T23:59:59.999`, timezone);
}
