import type { Asset } from '../../types/api';
import { convertToZonedTime } from '../../utils/dates';
import { DAY_MS } from '../../utils/duration';

type WeeklyDowntime = Asset['health']['weeklyDowntime'];

// 90 days overlap at most 14 calendar weeks.
const WEEK_COUNT = 14;

/** Lists every week up to the current one in `timezone`, with 0 for the weeks that the server omits. */
export function fillDowntimeWeeks(
  weeklyDowntime: WeeklyDowntime,
  timezone: string,
  now: number,
): WeeklyDowntime {
  const today = new Date(convertToZonedTime(now, timezone).format('YYYY-MM-DD'));
  const daysSinceMonday = (today.getUTCDay() + 6) % 7;
  return Array.from({ length: WEEK_COUNT }, (_, index) => {
    const daysAgo = daysSinceMonday + 7 * (WEEK_COUNT - 1 - index);
    const weekStart = new Date(today.getTime() - daysAgo * DAY_MS).toISOString().slice(0, 10);
    return weeklyDowntime.find((week) => week.weekStart === weekStart) ?? { weekStart, minutes: 0 };
  });
}
