import type { ScheduleOccurrence, ScheduleTarget, ScheduleTiming } from './types';
import type { Appearance } from '../../theme/appearance';
import { formatDayAndTime } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import { formatMeasurement } from '../measurements';
import { STATUS_APPEARANCES } from '../workOrders/presentation';

/** Indexed like a schedule's weekdays. */
export const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

export const PAUSED_APPEARANCE: Appearance = { label: 'Paused', tone: 'amber', icon: 'pause' };

export const OUTCOME_APPEARANCES: Record<ScheduleOccurrence['outcome'], Appearance> = {
  open: STATUS_APPEARANCES.open,
  done: STATUS_APPEARANCES.done,
  cancelled: STATUS_APPEARANCES.cancelled,
  missed: { label: 'Missed', tone: 'red', icon: 'alert-circle' },
};

/** Describes a rule, such as "Every 2 weeks on Mon, Thu". */
export function describeTiming(timing: ScheduleTiming, meterUnit: string): string {
  const { intervalCount, intervalUnit, meterInterval, weekdays } = timing;
  const usage = meterInterval === null ? null : formatMeasurement(meterInterval, meterUnit);
  if (intervalCount === null) return `Every ${usage}`;
  const period = intervalCount === 1 ? intervalUnit : formatCount(intervalCount, intervalUnit);
  if (usage) return `Every ${period} or ${usage}, whichever comes first`;
  if (timing.basis === 'completion')
    return `${formatCount(intervalCount, intervalUnit)} after each completion`;
  if (weekdays.length === 0) return `Every ${period}`;
  return `Every ${period} on ${WEEKDAY_LABELS.filter((_, weekday) => weekdays.includes(weekday)).join(', ')}`;
}

export function describeNextDue(
  { nextDueAt, nextDueReading, hasOpenWorkOrder }: ScheduleTarget,
  { meterUnit, timezone, now }: { meterUnit: string; timezone: string; now: number },
): string {
  const conditions = [
    nextDueAt !== null && formatDayAndTime(nextDueAt, timezone, now),
    nextDueReading !== null && `at ${formatMeasurement(nextDueReading, meterUnit)}`,
  ].filter(Boolean);
  if (conditions.length > 0) return `Next: ${conditions.join(' or ')}`;
  return hasOpenWorkOrder
    ? 'The next one counts from when the open work is done'
    : 'Waiting for a first meter reading';
}
