import { array, object, ValidationError, type Schema } from 'yup';

import { parseQuantity, quantitySchema } from './quantities';
import type { Part, StockLevel } from './types';
import type { MutationInput, PayloadOf, Site } from '../../types/api';
import { parseDecimal } from '../../utils/numbers';
import { isEmptyObject, pickChangedFields } from '../../utils/objects';
import { createNameSchema, shortTextSchema } from '../validation';

export type PartSiteValues = { siteId: string; siteName: string; binLocation: string; openingQty: string };

export type PartFormValues = {
  name: string;
  sku: string;
  unit: string;
  minQty: string;
  unitCost: string;
  erpId: string;
  sites: PartSiteValues[];
};

const partSiteSchemas = { binLocation: shortTextSchema, openingQty: quantitySchema };

export type PartSiteField = keyof typeof partSiteSchemas;

export function findSiteFieldError(site: PartSiteValues, name: PartSiteField): string | undefined {
  try {
    partSiteSchemas[name].validateSync(site[name]);
    return undefined;
  } catch (error) {
    if (error instanceof ValidationError) return error.message;
    throw error;
  }
}

export function createPartSchema(otherParts: Part[]): Schema {
  const usedSkus = new Set(otherParts.map(({ sku }) => sku.toLowerCase()));
  return object({
    name: createNameSchema('Enter a name'),
    sku: createNameSchema('Enter a SKU').test(
      'unique',
      'Another part has this SKU',
      (sku = '') => !usedSkus.has(sku.toLowerCase()),
    ),
    unit: createNameSchema('Enter a unit'),
    minQty: quantitySchema,
    unitCost: quantitySchema,
    erpId: shortTextSchema,
    sites: array(object(partSiteSchemas)),
  });
}

export function buildPartFormValues(sites: Site[], part?: Part, levels: StockLevel[] = []): PartFormValues {
  return {
    name: part?.name ?? '',
    sku: part?.sku ?? '',
    unit: part?.unit ?? 'each',
    minQty: String(part?.minQty ?? ''),
    unitCost: String(part?.unitCost ?? ''),
    erpId: part?.erpId ?? '',
    sites: sites.map(({ id, name }) => ({
      siteId: id,
      siteName: name,
      binLocation: levels.find(({ siteId }) => siteId === id)?.binLocation ?? '',
      openingQty: '',
    })),
  };
}

function convertToPartFields(values: PartFormValues): Omit<PayloadOf<'part.create'>, 'id'> {
  return {
    name: values.name.trim(),
    sku: values.sku.trim(),
    unit: values.unit.trim(),
    minQty: parseQuantity(values.minQty),
    unitCost: parseDecimal(values.unitCost),
    erpId: values.erpId.trim() || null,
  };
}

function buildBinMutation(partId: string, { siteId, binLocation }: PartSiteValues): MutationInput {
  return {
    type: 'stock.set_bin_location',
    payload: { partId, siteId, binLocation: binLocation.trim() || null },
  };
}

function buildOpeningCountMutation(partId: string, { siteId, openingQty }: PartSiteValues): MutationInput {
  return { type: 'stock.count', payload: { partId, siteId, qty: parseQuantity(openingQty) } };
}

export function buildCreatePartMutations(id: string, values: PartFormValues): MutationInput[] {
  return [
    { type: 'part.create', payload: { id, ...convertToPartFields(values) } },
    ...values.sites.filter((site) => site.binLocation.trim()).map((site) => buildBinMutation(id, site)),
    ...values.sites
      .filter((site) => site.openingQty.trim())
      .map((site) => buildOpeningCountMutation(id, site)),
  ];
}

/** Builds mutations for the changed fields only, so that concurrent edits of other fields survive. */
export function buildEditPartMutations(
  id: string,
  initialValues: PartFormValues,
  values: PartFormValues,
): MutationInput[] {
  const fields = pickChangedFields(convertToPartFields(initialValues), convertToPartFields(values));
  const binMutations = values.sites
    .filter((site, index) => site.binLocation !== initialValues.sites[index]?.binLocation)
    .map((site) => buildBinMutation(id, site));
  return isEmptyObject(fields)
    ? binMutations
    : [{ type: 'part.update', payload: { id, fields } }, ...binMutations];
}
