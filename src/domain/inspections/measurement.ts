import { parseDecimal } from '../../utils/numbers';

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
