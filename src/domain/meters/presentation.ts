import type { Meter } from './types';
import type { Appearance } from '../../theme/appearance';
import { formatNumber } from '../../utils/numbers';

export const METER_KIND_APPEARANCES: Record<Meter['kind'], Appearance> = {
  cumulative: { label: 'Counter', tone: 'blue', icon: 'timer' },
  gauge: { label: 'Gauge', tone: 'violet', icon: 'speedometer' },
};

export const OUTSIDE_LIMITS_APPEARANCE: Appearance = {
  label: 'Outside limits',
  tone: 'red',
  icon: 'warning',
};

export function formatMeterValue(value: number, unit: string): string {
  return `${formatNumber(value)} ${unit}`;
}

export function describeLimits({ minValue, maxValue, unit }: Meter): string {
  if (maxValue === null) return minValue === null ? 'None' : `At least ${formatMeterValue(minValue, unit)}`;
  const maximum = formatMeterValue(maxValue, unit);
  return minValue === null ? `At most ${maximum}` : `${formatNumber(minValue)} to ${maximum}`;
}
