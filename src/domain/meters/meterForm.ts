import { object, string, type StringSchema } from 'yup';

import type { Meter } from './types';
import type { Schemas } from '../../types/api';
import { parseDecimal } from '../../utils/numbers';
import { createNameSchema } from '../validation';

const MAX_UNIT_LENGTH = 20;
const VALUE_DIGITS_PATTERN = /^\d{1,9}(\.\d{1,3})?$/;

export type MeterFormValues = Pick<Meter, 'name' | 'unit' | 'kind'> & { minValue: string; maxValue: string };

const meterValueSchema = string()
  .trim()
  .test('number', 'Enter a number', (text) => !text || parseDecimal(text) !== null)
  .test('digits', 'Use at most 9 digits and 3 decimals', (text = '') =>
    VALUE_DIGITS_PATTERN.test(String(Math.abs(parseDecimal(text) ?? 0))),
  );

export const meterSchema = object({
  name: createNameSchema('Enter a name'),
  unit: string()
    .trim()
    .required('Enter a unit')
    .max(MAX_UNIT_LENGTH, `Use at most ${MAX_UNIT_LENGTH} characters`),
  minValue: meterValueSchema,
  maxValue: meterValueSchema.test(
    'order',
    'Enter at least the lower limit',
    (text = '', { parent }) =>
      (parseDecimal(text) ?? Infinity) >= (parseDecimal(parent.minValue ?? '') ?? -Infinity),
  ),
});

export function createReadingSchema({ kind }: Meter): StringSchema<string> {
  return meterValueSchema
    .required('Enter the reading')
    .test(
      'sign',
      'A counter cannot be negative',
      (text = '') => kind === 'gauge' || (parseDecimal(text) ?? 0) >= 0,
    );
}

export function convertToMeterFormValues(meter?: Meter): MeterFormValues {
  return {
    name: meter?.name ?? '',
    unit: meter?.unit ?? '',
    kind: meter?.kind ?? 'cumulative',
    minValue: String(meter?.minValue ?? ''),
    maxValue: String(meter?.maxValue ?? ''),
  };
}

export function convertToMeterFields(values: MeterFormValues): Required<Schemas['MeterFields']> {
  return {
    name: values.name.trim(),
    unit: values.unit.trim(),
    minValue: parseDecimal(values.minValue),
    maxValue: parseDecimal(values.maxValue),
  };
}
