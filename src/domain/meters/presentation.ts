import type { Meter } from './types';
import type { Appearance } from '../../theme/appearance';
import { formatLimits } from '../measurements';

export const METER_KIND_APPEARANCES: Record<Meter['kind'], Appearance> = {
  cumulative: { label: 'Counter', tone: 'blue', icon: 'timer' },
  gauge: { label: 'Gauge', tone: 'violet', icon: 'speedometer' },
};

export const OUTSIDE_LIMITS_APPEARANCE: Appearance = {
  label: 'Outside limits',
  tone: 'red',
  icon: 'warning',
};

export function describeLimits({ minValue: min, maxValue: max, unit }: Meter): string {
  const text = formatLimits({ min, max, unit }) ?? 'none';
  return text.charAt(0).toUpperCase() + text.slice(1);
}
