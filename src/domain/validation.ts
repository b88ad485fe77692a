import { string, type StringSchema } from 'yup';

import { parseMinutes } from '../utils/duration';

export const MAX_NAME_LENGTH = 120;
export const MAX_TEXT_LENGTH = 20_000;
export const MAX_CHECKLIST_ITEM_COUNT = 200;
const MAX_DURATION_MINUTES = 366 * 24 * 60;

export const shortTextSchema = string()
  .trim()
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`);
export const longTextSchema = string().max(
  MAX_TEXT_LENGTH,
  `Use at most ${MAX_TEXT_LENGTH.toLocaleString()} characters`,
);

export const durationSchema = string()
  .trim()
  .test('format', 'Enter a time such as 45 min or 1 h 30 min', (text) => !text || parseMinutes(text) !== null)
  .test('maximum', 'Enter at most a year', (text) => (parseMinutes(text ?? '') ?? 0) <= MAX_DURATION_MINUTES);

export function createNameSchema(requiredMessage: string): StringSchema<string> {
  return shortTextSchema.required(requiredMessage);
}
