import { string, type StringSchema } from 'yup';

import { parseDecimal } from '../../utils/numbers';

const QUANTITY_SCALE = 1000;
const QUANTITY_LIMIT = 1_000_000_000;

/** Adds in thousandths, so that the sum equals the server's exact decimal sum. */
export function sumQuantities(quantities: number[]): number {
  return quantities.reduce((sum, qty) => sum + Math.round(qty * QUANTITY_SCALE), 0) / QUANTITY_SCALE;
}

export function subtractQuantities(minuend: number, subtrahend: number): number {
  return sumQuantities([minuend, -subtrahend]);
}

/** Parses the text of a quantity field. Empty or invalid text is 0. */
export function parseQuantity(text = ''): number {
  return parseDecimal(text) ?? 0;
}

export const quantitySchema = string()
  .trim()
  .test('format', 'Enter a number, such as 12 or 12.5', (text) => !text || parseDecimal(text) !== null)
  .test('sign', 'Enter a number without a minus sign', (text) => parseQuantity(text) >= 0)
  .test('limit', 'Enter a number below one billion', (text) => parseQuantity(text) < QUANTITY_LIMIT)
  .test('scale', 'Use at most 3 decimal places', (text) => {
    const qty = parseQuantity(text);
    return sumQuantities([qty]) === qty;
  });

export const positiveQuantitySchema = quantitySchema
  .required('Enter a quantity')
  .test('positive', 'Enter more than 0', (text) => parseDecimal(text ?? '') !== 0);

/** Creates the schema of a quantity that leaves stock. `getAvailableQty` receives the form's values. */
export function createWithdrawalSchema<Values>(getAvailableQty: (values: Values) => number): StringSchema {
  return positiveQuantitySchema.test(
    'available',
    'That is more than is on hand',
    (text, { parent }) => parseQuantity(text) <= getAvailableQty(parent as Values),
  );
}
