import dayjs, { extend, type Dayjs } from 'dayjs';
import timezonePlugin from 'dayjs/plugin/timezone';
import utcPlugin from 'dayjs/plugin/utc';

import { DAY_MS, HOUR_MS, MINUTE_MS } from './duration';
import { compareKeys } from './text';

extend(utcPlugin);
extend(timezonePlugin);

/** An ISO 8601 timestamp, or milliseconds since the epoch. */
export type Instant = string | number;

// A 24-hour clock keeps its leading zero, because "0:30" reads as a duration.
const HOUR_FORMAT = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12
  ? 'numeric'
  : '2-digit';

const FORMAT_OPTIONS = {
  time: { hour: HOUR_FORMAT, minute: '2-digit' },
  dayMonth: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  dateTime: { day: 'numeric', month: 'short', year: 'numeric', hour: HOUR_FORMAT, minute: '2-digit' },
  month: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const RELATIVE_DAYS = [
  { label: 'Today', offsetDays: 0 },
  { label: 'Tomorrow', offsetDays: 1 },
  { label: 'Yesterday', offsetDays: -1 },
];
const MAX_DAYS_WITHOUT_YEAR = 180;

const YEAR_MS = 365.25 * DAY_MS;
/** Largest first. Months and years start at two, so that "45 d" is not rounded down to one month. */
const ELAPSED_UNITS = [
  { label: 'years', unitMs: YEAR_MS, minCount: 2 },
  { label: 'months', unitMs: YEAR_MS / 12, minCount: 2 },
  { label: 'd', unitMs: DAY_MS, minCount: 1 },
  { label: 'h', unitMs: HOUR_MS, minCount: 1 },
  { label: 'min', unitMs: MINUTE_MS, minCount: 1 },
];

export const DEVICE_TIMEZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

// Creating a formatter or converting between time zones costs far more than rendering a list row.
const formatters = new Map<string, Intl.DateTimeFormat>();
const dayStarts = new Map<string, number>();
const latestDates = new Map<string, { now: number; date: string }>();

/** Formats `instant` in the device's locale and in `timezone`. */
export function formatInstant(
  instant: Instant,
  style: keyof typeof FORMAT_OPTIONS,
  timezone: string,
): string {
  const key = `${style} ${timezone}`;
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(undefined, { ...FORMAT_OPTIONS[style], timeZone: timezone });
  formatters.set(key, formatter);
  return formatter.format(new Date(instant));
}

export function convertToZonedTime(instant: Instant, timezone: string): Dayjs {
  return dayjs(instant).tz(timezone);
}

/** Converts a wall-clock time in `timezone`, such as "2027-01-14T15:00", to an ISO timestamp. */
export function parseZonedTime(localTime: string, timezone: string): string {
  return dayjs.tz(localTime, timezone).toISOString();
}

/** Every row of a list asks for the date of the same `now`, so the latest result is kept for each `timezone`. */
function formatCurrentDate(now: number, timezone: string): string {
  const latest = latestDates.get(timezone);
  if (latest?.now === now) return latest.date;
  const date = formatInstant(now, 'date', timezone);
  latestDates.set(timezone, { now, date });
  return date;
}

/** Returns the midnight in `timezone` that starts the day `offsetDays` after `now`, in epoch milliseconds. */
export function getDayStart(now: number, timezone: string, offsetDays = 0): number {
  const key = `${formatCurrentDate(now, timezone)} ${timezone} ${offsetDays}`;
  let dayStart = dayStarts.get(key);
  if (dayStart === undefined) {
    const today = convertToZonedTime(now, timezone).format('YYYY-MM-DD');
    dayStart = Date.parse(
      parseZonedTime(dayjs.utc(today).add(offsetDays, 'day').format('YYYY-MM-DD'), timezone),
    );
    dayStarts.set(key, dayStart);
  }
  return dayStart;
}

/** Formats a day as "Today", "Thu 14 Jan" or, when far from `now`, "14 Jan 2025". */
export function formatDay(instant: Instant, timezone: string, now: number): string {
  const time = new Date(instant).getTime();
  const relativeDay = RELATIVE_DAYS.find(
    ({ offsetDays }) =>
      time >= getDayStart(now, timezone, offsetDays) && time < getDayStart(now, timezone, offsetDays + 1),
  );
  const isNearby = Math.abs(time - now) < MAX_DAYS_WITHOUT_YEAR * DAY_MS;
  return relativeDay?.label ?? formatInstant(time, isNearby ? 'weekday' : 'date', timezone);
}

/** Like formatDay, with "today" in lower case. */
export function formatDayInSentence(instant: Instant, timezone: string, now: number): string {
  const day = formatDay(instant, timezone, now);
  return RELATIVE_DAYS.some(({ label }) => label === day) ? day.toLowerCase() : day;
}

/** Formats a time of day, naming `timezone` when the device's clock shows another time. */
export function formatTime(instant: Instant, timezone: string): string {
  const time = formatInstant(instant, 'time', timezone);
  return time === formatInstant(instant, 'time', DEVICE_TIMEZONE)
    ? time
    : `${time} (${getTimezoneCity(timezone)})`;
}

export function formatDayAndTime(instant: Instant, timezone: string, now: number): string {
  return `${formatDay(instant, timezone, now)} ${formatTime(instant, timezone)}`;
}

/** Formats a duration in its largest unit: "6 min", "2 h", "3 d", "4 months" or "2 years". */
export function formatElapsed(durationMs: number): string {
  const unit = ELAPSED_UNITS.find(({ unitMs, minCount }) => durationMs >= minCount * unitMs);
  return unit ? `${Math.floor(durationMs / unit.unitMs)} ${unit.label}` : '1 min';
}

export function formatTimeAgo(instant: Instant, now: number): string {
  const durationMs = now - new Date(instant).getTime();
  return durationMs < MINUTE_MS ? 'just now' : `${formatElapsed(durationMs)} ago`;
}

export function getTimezoneCity(timezone: string): string {
  return (timezone.split('/').at(-1) ?? timezone).replaceAll('_', ' ');
}

/** Orders wire timestamps, which share one format and therefore sort as strings. */
export const compareTimestamps = compareKeys;
