import { describeLimits } from './presentation';
import type { Meter, MeterReading } from './types';
import { formatElapsed } from '../../utils/dates';
import { HOUR_MS } from '../../utils/duration';
import { formatMeasurement, isOutsideLimits } from '../measurements';

export type ReadingWarning = { title: string; message: string };

const HOUR_UNIT_PATTERN = /^(h|hrs?|hours?)$/i;
const HOUR_ROUNDING_TOLERANCE = 1;
const IMPLAUSIBLE_FACTOR = 5;

export function isOutsideMeterLimits({ minValue: min, maxValue: max }: Meter, value: number): boolean {
  return isOutsideLimits({ min, max }, value);
}

function computeMaxPlausibleIncrease(
  { unit, readings }: Meter,
  latest: MeterReading,
  elapsedMs: number,
): number {
  if (HOUR_UNIT_PATTERN.test(unit)) return elapsedMs / HOUR_MS + HOUR_ROUNDING_TOLERANCE;
  const increases = readings.map(({ value }, index) =>
    Math.max(0, value - (readings[index + 1]?.value ?? value)),
  );
  const totalIncrease = increases.reduce((sum, increase) => sum + increase, 0);
  if (totalIncrease === 0) return IMPLAUSIBLE_FACTOR * latest.value || Infinity;
  const historyMs = Date.parse(latest.readAt) - Date.parse((readings.at(-1) ?? latest).readAt);
  const increaseAtUsualRate = (totalIncrease * elapsedMs) / Math.max(historyMs, HOUR_MS);
  return IMPLAUSIBLE_FACTOR * Math.max(increaseAtUsualRate, totalIncrease / (readings.length - 1));
}

/** Returns why `value`, read at `now`, needs the user's confirmation, or null if it is plausible. */
export function findReadingWarning(meter: Meter, value: number, now: number): ReadingWarning | null {
  const formatValue = (number: number): string => formatMeasurement(number, meter.unit);
  if (isOutsideMeterLimits(meter, value))
    return {
      title: `${formatValue(value)} is outside the limits`,
      message: `${describeLimits(meter)} is normal. Saving opens a work order, unless one is already open.`,
    };
  const [latest] = meter.readings;
  if (meter.kind === 'gauge' || !latest) return null;
  if (value < latest.value)
    return {
      title: 'Lower than the last reading',
      message: `The last reading was ${formatValue(latest.value)}. Save ${formatValue(value)} only if the counter was reset or that reading was wrong.`,
    };
  const elapsedMs = Math.max(0, now - Date.parse(latest.readAt));
  const increase = value - latest.value;
  if (increase <= computeMaxPlausibleIncrease(meter, latest, elapsedMs)) return null;
  return {
    title: 'That is a big jump',
    message: `${formatValue(value)} is ${formatValue(increase)} more than the reading ${formatElapsed(elapsedMs)} ago.`,
  };
}
