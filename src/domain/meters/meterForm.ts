import { object, string, type StringSchema } from 'yup';

import type { Meter } from './types';
import type { Schemas } from '../../types/api';
import { parseDecimal } from '../../utils/numbers';
import { findMeasurementError, MAX_UNIT_LENGTH } from '../measurements';
import { createNameSchema } from '../validation';

export type MeterFormValues = Pick<Meter, 'name' | 'unit' | 'kind'> & { minValue: string; maxValue: string };

const meterValueSchema = string()
  .trim()
  .test('measurement', (text, { createError }) => {
    const message = text ? findMeasurementError(text) : undefined;
    return !message || createError({ message });
  });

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
