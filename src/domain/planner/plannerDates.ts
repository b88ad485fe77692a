import { addDays, getLocalDate, getWeekdayIndex, getWeekStart } from '../../utils/calendarDates';
import { convertToZonedTime, parseZonedTime } from '../../utils/dates';
import { WEEKDAY_LABELS } from '../schedules/presentation';

/** `date` is "YYYY-MM-DD". It has no time zone, so that each site's work falls on that site's own day. */
export type PlannerDay = { date: string; label: string; isToday: boolean };

const DEFAULT_DUE_TIME = '17:00';
const LAST_DUE_TIME = '23:59';

function listSevenDays(firstDate: string, today: string): PlannerDay[] {
  return Array.from({ length: 7 }, (_, index) => {
    const date = addDays(firstDate, index);
    const label = `${WEEKDAY_LABELS[getWeekdayIndex(date)]} ${new Date(date).getUTCDate()}`;
    return { date, label, isToday: date === today };
  });
}

/** Lists Monday to Sunday of the week that is `weekOffset` weeks after the week of `today`. */
export function listWeekDays(today: string, weekOffset: number): PlannerDay[] {
  return listSevenDays(getWeekStart(today, weekOffset), today);
}

/** Lists the days to which work can move: `weekDays`, or seven days from `today` if that week has begun. */
export function listPlannableDays(weekDays: PlannerDay[], today: string): PlannerDay[] {
  return weekDays.some(({ date }) => date < today) ? listSevenDays(today, today) : weekDays;
}

/** Moves `dueAt` to `date` at the same time of day, or to the end of today if that time has passed. */
export function moveDueTime(dueAt: string | null, date: string, timezone: string, now: number): string {
  if (dueAt && getLocalDate(dueAt, timezone) === date) return dueAt;
  const time = dueAt ? convertToZonedTime(dueAt, timezone).format('HH:mm') : DEFAULT_DUE_TIME;
  const movedDueAt = parseZonedTime(`${date}T${time}`, timezone);
  const hasPassedToday = Date.parse(movedDueAt) < now && date === getLocalDate(now, timezone);
  return hasPassedToday ? parseZonedTime(`${date}T${LAST_DUE_TIME}`, timezone) : movedDueAt;
}
