import { object } from 'yup';

import { buildAssetStatusMutation } from './assetMutations';
import type { Asset, MutationInput } from '../../types/api';
import type { MediaFile } from '../../types/media';
import { createNameSchema, longTextSchema } from '../validation';

export type ProblemReportValues = {
  assetId: string | null;
  /** Used when there is no asset. */
  siteId: string;
  title: string;
  description: string;
  photos: MediaFile[];
  isAssetDown: boolean;
};

export const problemReportSchema = object({
  title: createNameSchema('Say what is wrong'),
  description: longTextSchema,
});

/** The status change comes first, so that the managers' notification can say that the asset is down. */
export function buildReportMutations(
  workOrderId: string,
  values: ProblemReportValues,
  asset: Asset | undefined,
): MutationInput[] {
  const isGoingDown = asset?.status === 'running' && values.isAssetDown;
  const creation: MutationInput = {
    type: 'work_order.create',
    payload: {
      id: workOrderId,
      siteId: asset?.siteId ?? values.siteId,
      assetId: asset?.id ?? null,
      title: values.title.trim(),
      description: values.description.trim(),
      priority: isGoingDown || asset?.status === 'down' ? 'high' : 'medium',
    },
  };
  return isGoingDown ? [buildAssetStatusMutation(asset.id, 'down'), creation] : [creation];
}
