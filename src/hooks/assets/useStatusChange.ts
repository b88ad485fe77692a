import { useToast } from '../../context/toast';
import { buildAssetStatusMutation } from '../../domain/assets/assetMutations';
import type { Asset } from '../../types/api';
import { useSaveMutations } from '../sync/useSaveMutations';
import { useAction } from '../useAction';

/** Returns a function that saves an asset's status and confirms it with a toast. */
export function useStatusChange(assetId: string): (status: Asset['status']) => Promise<void> {
  const saveMutations = useSaveMutations();
  const showToast = useToast();
  return useAction(async (status: Asset['status']) => {
    await saveMutations(buildAssetStatusMutation(assetId, status));
    showToast(`Marked as ${status}`);
  }).runAction;
}
