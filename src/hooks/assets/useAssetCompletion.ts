import { useState } from 'react';

import { useOpenWorkOrders } from './useOpenWorkOrders';
import { buildAssetStatusMutation } from '../../domain/assets/assetMutations';
import { suggestDowntimeMinutes } from '../../domain/assets/downtime';
import type { Asset, MutationInput, WorkOrder } from '../../types/api';
import { formatMinutes } from '../../utils/duration';
import { useRecord, useRecordMap } from '../records/useRecords';

export type AssetCompletionValues = { isFailure: boolean; downtime: string; isAssetRunning: boolean };

export type AssetCompletion = {
  asset: Asset | undefined;
  /** Null when the asset was not marked down during this work order. */
  suggestedMinutes: number | null;
  initialValues: AssetCompletionValues;
  /** Lists the mutations to save together with the completion. */
  listMutations(values: AssetCompletionValues): MutationInput[];
};

/** The asset's part of the completion form, as of the moment when the form opens. */
export function useAssetCompletion(workOrder: WorkOrder): AssetCompletion {
  const activeWorkOrders = useRecordMap('workOrders');
  const [asset] = useState(useRecord('assets', workOrder.assetId));
  const [suggestedMinutes] = useState(() =>
    asset ? suggestDowntimeMinutes(asset, workOrder, activeWorkOrders, Date.now()) : null,
  );
  const isAwaitingRepair =
    useOpenWorkOrders(asset?.id).some(({ type }) => type === 'corrective') && workOrder.type !== 'corrective';
  return {
    asset,
    suggestedMinutes,
    initialValues: {
      isFailure: workOrder.type === 'corrective' && Boolean(suggestedMinutes),
      downtime: suggestedMinutes ? formatMinutes(suggestedMinutes) : '',
      isAssetRunning: !isAwaitingRepair,
    },
    listMutations: ({ isAssetRunning }) =>
      asset?.status === 'down' && isAssetRunning ? [buildAssetStatusMutation(asset.id, 'running')] : [],
  };
}
