import { array, object, string } from 'yup';

import type { Asset, Schemas } from '../../types/api';
import { generateId } from '../../utils/ids';
import { parseDecimal } from '../../utils/numbers';
import { createNameSchema, MAX_CHECKLIST_ITEM_COUNT } from '../validation';
import { formatInterval } from './presentation';
import type { TemplateSource } from './starterTemplates';
import type { InspectionItem } from './types';
import { findMeasurementError } from '../measurements';

export const MAX_LABEL_LENGTH = 500;
export const CUSTOM_INTERVAL = 'custom';
const NO_INTERVAL = 'none';
const MAX_INTERVAL_DAYS = 3660;

export const INTERVAL_OPTIONS = [
  ...[null, 1, 7, 30, 90, 365].map((days) => ({
    value: String(days ?? NO_INTERVAL),
    label: formatInterval(days),
  })),
  { value: CUSTOM_INTERVAL, label: 'Another interval' },
];

export type ItemFormValues = Omit<InspectionItem, 'min' | 'max'> & { min: string; max: string };
export type ItemErrors = { label?: string; min?: string; max?: string };

export type TemplateFormValues = {
  name: string;
  siteId: string;
  assetIds: string[];
  /** One of INTERVAL_OPTIONS. */
  interval: string;
  customIntervalDays: string;
  items: ItemFormValues[];
};

/** Tells whether a template of `siteId` can cover `asset`. */
export function isInService(asset: Asset | undefined, siteId: string): boolean {
  return asset?.siteId === siteId && asset.status !== 'retired';
}

export function buildItemFormValues(item: Partial<InspectionItem> = {}): ItemFormValues {
  const { id = generateId(), label = '', type = 'pass_fail', unit = '', min, max } = item;
  return { id, label, type, unit, min: String(min ?? ''), max: String(max ?? '') };
}

export function buildTemplateFormValues(
  { name, intervalDays, items }: TemplateSource,
  { siteId, assetIds }: Pick<TemplateFormValues, 'siteId' | 'assetIds'>,
): TemplateFormValues {
  const preset = INTERVAL_OPTIONS.find(({ value }) => value === String(intervalDays ?? NO_INTERVAL));
  return {
    name,
    siteId,
    assetIds,
    interval: preset?.value ?? CUSTOM_INTERVAL,
    customIntervalDays: preset ? '' : String(intervalDays),
    items: items.map(buildItemFormValues),
  };
}

export function findItemErrors(item: ItemFormValues): ItemErrors {
  const label = item.label.trim() === '' ? 'Say what to check' : undefined;
  if (item.type !== 'number') return { label };
  const findLimitError = (text: string): string | undefined =>
    text.trim() === '' ? undefined : findMeasurementError(text);
  const isReversed = (parseDecimal(item.min) ?? -Infinity) > (parseDecimal(item.max) ?? Infinity);
  return {
    label,
    min: findLimitError(item.min),
    max: isReversed ? 'Must not be below the lowest' : findLimitError(item.max),
  };
}

function isValidIntervalDays(text = ''): boolean {
  return /^\d+$/.test(text.trim()) && Number(text) >= 1 && Number(text) <= MAX_INTERVAL_DAYS;
}

/** Formik passes an empty string to the schema as undefined. */
function isValidItem({ label = '', unit = '', min = '', max = '', ...item }: ItemFormValues): boolean {
  return !Object.values(findItemErrors({ ...item, label, unit, min, max })).some(Boolean);
}

export const templateSchema = object({
  name: createNameSchema('Enter a name'),
  siteId: string().required('Choose a site'),
  customIntervalDays: string().when('interval', {
    is: CUSTOM_INTERVAL,
    then: (schema) =>
      schema.test('range', `Enter a whole number from 1 to ${MAX_INTERVAL_DAYS}`, isValidIntervalDays),
  }),
  items: array<object, ItemFormValues>()
    .min(1, 'Add at least one item')
    .max(MAX_CHECKLIST_ITEM_COUNT, `Use at most ${MAX_CHECKLIST_ITEM_COUNT} items`)
    .test('items', 'Correct the items marked above', (items = []) => items.every(isValidItem)),
});

function buildItemInput({ id, label, type, unit, min, max }: ItemFormValues): Schemas['InspectionItemInput'] {
  return type === 'number'
    ? { id, label, type, unit, min: parseDecimal(min), max: parseDecimal(max) }
    : { id, label, type };
}

export function buildTemplateContent(
  values: TemplateFormValues,
): Omit<Schemas['CreateInspectionTemplateRequest'], 'siteId'> {
  const { name, assetIds, interval, customIntervalDays, items } = values;
  const intervalDays = parseDecimal(interval === CUSTOM_INTERVAL ? customIntervalDays : interval);
  return { name, assetIds, intervalDays, items: items.map(buildItemInput) };
}
