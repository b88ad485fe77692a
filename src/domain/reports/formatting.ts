import type { Tone } from '../../theme/palettes';
import type { Comparison, MeasureName, ReportRecord } from '../../types/reports';
import { formatMinutes } from '../../utils/duration';
import { formatMoney, formatNumber } from '../../utils/numbers';
import { formatCount } from '../../utils/text';

export type Trend = { label: string; tone: Tone };

export const NO_DATA = '—';
const NO_COMPARISON: Trend = { label: 'No comparison', tone: 'grey' };
const NO_CHANGE: Trend = { label: 'No change', tone: 'grey' };

/** Rounds down, so that 100% always means every one. */
export function formatPercent(value: number | null): string {
  return value === null ? NO_DATA : `${Math.floor(value + 1e-9)}%`;
}

export function formatHours(value: number | null): string {
  if (value === null) return NO_DATA;
  return `${formatNumber(Number(value.toFixed(value < 100 ? 1 : 0)))} h`;
}

/** For a percentage, where higher is better. */
export function describePointTrend({ value, previousValue }: Comparison): Trend {
  if (value === null || previousValue === null) return NO_COMPARISON;
  const points = Math.round(value - previousValue);
  if (points === 0) return NO_CHANGE;
  const amount = formatCount(Math.abs(points), 'point');
  return points > 0 ? { label: `${amount} up`, tone: 'green' } : { label: `${amount} down`, tone: 'amber' };
}

/** For a duration in hours, where shorter is better. */
export function describeDurationTrend({ value, previousValue }: Comparison): Trend {
  if (value === null || previousValue === null) return NO_COMPARISON;
  const minutes = Math.round((value - previousValue) * 60);
  if (minutes === 0) return NO_CHANGE;
  const amount = formatMinutes(Math.abs(minutes));
  return minutes > 0
    ? { label: `${amount} slower`, tone: 'amber' }
    : { label: `${amount} faster`, tone: 'green' };
}

/** For a total, where lower is better. */
export function describeTotalTrend({ value, previousValue }: Comparison): Trend {
  if (value === null || !previousValue) return NO_COMPARISON;
  const percent = Math.round((100 * (value - previousValue)) / Math.abs(previousValue));
  if (percent === 0) return NO_CHANGE;
  return percent > 0
    ? { label: `${percent}% more`, tone: 'amber' }
    : { label: `${-percent}% less`, tone: 'green' };
}

/** Describes what one record contributes to its figure, or returns null if it only counts. */
export function describeContribution(
  measure: MeasureName,
  { value, recordId }: ReportRecord,
  currency: string,
): Trend | null {
  switch (measure) {
    case 'on_time':
      return value > 0
        ? { label: 'On time', tone: 'green' }
        : { label: recordId ? 'Late' : 'Missed', tone: 'red' };
    case 'inspections':
      return value > 0 ? { label: 'Passed', tone: 'green' } : { label: 'Failed', tone: 'red' };
    case 'cost':
      return { label: formatMoney(value, currency), tone: 'grey' };
    case 'hours':
    case 'planned_hours':
    case 'repair_time':
    case 'downtime':
      return { label: formatMinutes(value * 60), tone: 'grey' };
    default:
      return null;
  }
}
