import { array, object, string } from 'yup';

import type { TargetDraft, Trigger } from './formValues';
import type { IntervalUnit } from './types';
import { positiveQuantitySchema } from '../inventory/quantities';
import { createNameSchema, durationSchema, longTextSchema } from '../validation';
import { checklistSchema } from '../workOrderEditor/formValues';

const MAX_TARGET_COUNT = 200;
const MAX_EXPECTED_PART_COUNT = 50;
const MAX_LEAD_DAYS = 365;
const MAX_INTERVAL_COUNTS: Record<IntervalUnit, number> = { day: 7300, week: 1040, month: 240, year: 20 };

const usesCalendar = (trigger: Trigger): boolean => trigger !== 'meter';
const usesMeter = (trigger: Trigger): boolean => trigger !== 'calendar';

export const timingSchema = object({
  intervalCount: string().when('trigger', {
    is: usesCalendar,
    then: (schema) =>
      schema
        .trim()
        .required('Enter a number')
        .matches(/^0*[1-9]\d*$/, 'Enter a whole number from 1')
        .test(
          'maximum',
          'Enter at most 20 years',
          (text, { parent }) => !(Number(text) > MAX_INTERVAL_COUNTS[parent.intervalUnit as IntervalUnit]),
        ),
  }),
  firstDueAt: string()
    .nullable()
    .when('trigger', { is: usesCalendar, then: (schema) => schema.required('Choose the first due date') }),
  meterInterval: string().when('trigger', { is: usesMeter, then: () => positiveQuantitySchema }),
});

export const scheduleSchema = timingSchema.shape({
  title: createNameSchema('Enter a title'),
  description: longTextSchema,
  estimatedTime: durationSchema,
  checklist: checklistSchema,
  targets: array()
    .min(1, 'Choose at least one asset')
    .max(MAX_TARGET_COUNT, `Choose at most ${MAX_TARGET_COUNT} assets`)
    .test(
      'meters',
      'Choose a counter for each asset',
      (targets: TargetDraft[] = [], { parent }) =>
        !usesMeter(parent.trigger) || targets.every(({ meterId }) => meterId),
    ),
  expectedParts: array(object({ qty: positiveQuantitySchema })).max(
    MAX_EXPECTED_PART_COUNT,
    `Choose at most ${MAX_EXPECTED_PART_COUNT} parts`,
  ),
  leadDays: string()
    .trim()
    .test(
      'range',
      `Enter a whole number up to ${MAX_LEAD_DAYS}`,
      (text = '') => /^\d*$/.test(text) && Number(text) <= MAX_LEAD_DAYS,
    ),
});
