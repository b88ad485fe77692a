import { formatNumber, parseDecimal } from '../utils/numbers';

/** The inclusive limits of a meter or an inspection item. Null means no limit. */
export type Limits = { min: number | null; max: number | null };

export const MAX_UNIT_LENGTH = 20;
const MAX_MEASUREMENT = 999_999_999;
const DECIMAL_PLACES = 3;

/** Returns why `text` is not a valid reading or limit, or undefined if it is valid. */
export function findMeasurementError(text: string): string | undefined {
  const value = parseDecimal(text);
  if (value === null) return 'Enter a number';
  if (Math.abs(value) > MAX_MEASUREMENT) return 'Use at most 9 digits';
  return Number(value.toFixed(DECIMAL_PLACES)) === value
    ? undefined
    : `Use at most ${DECIMAL_PLACES} decimals`;
}

export function isOutsideLimits({ min, max }: Limits, value: number): boolean {
  return value < (min ?? -Infinity) || value > (max ?? Infinity);
}

export function formatMeasurement(value: number, unit: string): string {
  return `${formatNumber(value)} ${unit}`.trim();
}

/** Formats limits such as "at least 2 bar" or "2 to 6 bar". Returns null if there are none. */
export function formatLimits({ min, max, unit }: Limits & { unit: string }): string | null {
  if (max === null) return min === null ? null : `at least ${formatMeasurement(min, unit)}`;
  return `${min === null ? 'at most' : `${formatNumber(min)} to`} ${formatMeasurement(max, unit)}`;
}
