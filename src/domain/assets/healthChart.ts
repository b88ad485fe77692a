import type { Asset } from '../../types/api';
import { getLocalDate, getWeekStart } from '../../utils/calendarDates';

type WeeklyDowntime = Asset['health']['weeklyDowntime'];

// 90 days overlap at most 14 calendar weeks.
const WEEK_COUNT = 14;

/** Lists every week up to the current one in `timezone`, with 0 for the weeks that the server omits. */
export function fillDowntimeWeeks(
  weeklyDowntime: WeeklyDowntime,
  timezone: string,
  now: number,
): WeeklyDowntime {
  const today = getLocalDate(now, timezone);
  return Array.from({ length: WEEK_COUNT }, (_, index) => {
    const weekStart = getWeekStart(today, index + 1 - WEEK_COUNT);
    return weeklyDowntime.find((week) => week.weekStart === weekStart) ?? { weekStart, minutes: 0 };
  });
}
