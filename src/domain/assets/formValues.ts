import { object, string, type Schema } from 'yup';

import { deriveCode, findAssetByCode } from './codes';
import { assetErrorMessages } from './errorMessages';
import { listAssetPath, listDescendantLevels, MAX_HIERARCHY_DEPTH } from './hierarchy';
import type { Asset, MutationInput, PayloadOf, WorkOrder } from '../../types/api';
import type { MediaFile } from '../../types/media';
import { isEmptyObject, pickChangedFields } from '../../utils/objects';
import { createNameSchema, longTextSchema, shortTextSchema } from '../validation';
import { isClosed } from '../workOrders/transitions';

export type AssetFormValues = Pick<
  Asset,
  'name' | 'code' | 'previousCodes' | 'siteId' | 'parentId' | 'instructions' | 'safety'
> & {
  location: string;
  model: string;
  serial: string;
  /** A MediaFile until it is saved. */
  photo: MediaFile | { id: string } | null;
};

type EditableFields = Required<Omit<PayloadOf<'asset.update'>['fields'], 'status'>>;

export function convertToFormValues(asset: Asset): AssetFormValues {
  const { name, code, previousCodes, siteId, parentId, instructions, safety, photoId } = asset;
  return {
    name,
    code,
    previousCodes,
    siteId,
    parentId,
    instructions,
    safety,
    location: asset.location ?? '',
    model: asset.model ?? '',
    serial: asset.serial ?? '',
    photo: photoId ? { id: photoId } : null,
  };
}

function convertToFields(values: AssetFormValues): EditableFields {
  return {
    name: values.name.trim(),
    code: values.code.trim(),
    siteId: values.siteId,
    parentId: values.parentId,
    location: values.location.trim() || null,
    model: values.model.trim() || null,
    serial: values.serial.trim() || null,
    photoId: values.photo?.id ?? null,
    instructions: values.instructions.trim(),
    safety: values.safety.trim(),
  };
}

/** Omits an unedited generated code, so that the server resolves a collision instead of rejecting the asset. */
export function buildCreateMutation(id: string, values: AssetFormValues): MutationInput {
  const { code, ...fields } = convertToFields(values);
  return { type: 'asset.create', payload: { id, ...fields, ...(code !== deriveCode(id) && { code }) } };
}

export function buildEditMutations(original: Asset, values: AssetFormValues): MutationInput[] {
  const { id } = original;
  const fields = pickChangedFields(convertToFields(convertToFormValues(original)), convertToFields(values));
  const releases = original.previousCodes
    .filter((code) => !values.previousCodes.includes(code))
    .map((code): MutationInput => ({ type: 'asset.release_code', payload: { id, code } }));
  return isEmptyObject(fields) ? releases : [...releases, { type: 'asset.update', payload: { id, fields } }];
}

/** Checks the server's rules against the device's records, so that the error shows before the form closes. */
export function createAssetSchema(
  original: Asset,
  assets: ReadonlyMap<string, Asset>,
  workOrders: WorkOrder[],
): Schema {
  const otherAssets = [...assets.values()].filter(({ id }) => id !== original.id);
  const levels = [[original], ...listDescendantLevels(otherAssets, original.id)];
  const subtreeIds = new Set(levels.flat().map(({ id }) => id));
  const hasOpenWork = workOrders.some(
    (workOrder) => !isClosed(workOrder) && subtreeIds.has(workOrder.assetId ?? ''),
  );
  return object({
    name: createNameSchema('Enter a name'),
    code: createNameSchema('Enter a code').test('unique', (code, { createError }) => {
      const owner = code === original.code ? undefined : findAssetByCode(otherAssets, code ?? '');
      // A function, because yup would interpolate a string that contains the asset's name.
      return (
        !owner || createError({ message: () => `${assetErrorMessages.duplicate_code} by “${owner.name}”` })
      );
    }),
    siteId: string()
      .required('Choose a site')
      .test(
        'movable',
        'Close the open work on this asset and its sub-assets before moving it',
        (siteId) => siteId === original.siteId || !hasOpenWork,
      ),
    parentId: string()
      .nullable()
      .test(
        'acyclic',
        'An asset cannot be part of itself or of its own sub-asset',
        (id) => !subtreeIds.has(id ?? ''),
      )
      .test(
        'depth',
        `A hierarchy can have at most ${MAX_HIERARCHY_DEPTH} levels`,
        (id) => listAssetPath(assets, id ?? null).length + levels.length <= MAX_HIERARCHY_DEPTH,
      ),
    location: shortTextSchema,
    model: shortTextSchema,
    serial: shortTextSchema,
    instructions: longTextSchema,
    safety: longTextSchema,
  });
}
