import { useNavigation } from '@react-navigation/native';

import { useOpenWorkOrders } from './useOpenWorkOrders';
import { useStatusChange } from './useStatusChange';
import { useConfirmation } from '../../context/confirmation';
import type { Asset } from '../../types/api';
import { formatCount } from '../../utils/text';
import { useSaveMutations } from '../sync/useSaveMutations';
import { useAction } from '../useAction';

const RETIREMENT_EFFECT = 'A retired asset keeps its history and is no longer offered for new work.';

type AssetRemoval = { requestRetirement(): Promise<void>; requestDeletion(): Promise<void> };

/** Retires or deletes an asset after a confirmation. A deletion that open work blocks offers retiring. */
export function useAssetRemoval({ id, name, status }: Asset): AssetRemoval {
  const navigation = useNavigation();
  const saveMutations = useSaveMutations();
  const requestConfirmation = useConfirmation();
  const changeStatus = useStatusChange(id);
  const openWorkOrders = useOpenWorkOrders(id);

  async function confirmRetirement(title: string, message: string): Promise<void> {
    if (await requestConfirmation({ title, message, confirmLabel: 'Retire' })) await changeStatus('retired');
  }

  async function explainBlockedDeletion(workOrderId: string): Promise<void> {
    const title = 'This asset cannot be deleted';
    const reason = `“${name}” has ${formatCount(openWorkOrders.length, 'open work order')}.`;
    if (status !== 'retired')
      return confirmRetirement(title, `${reason} You can retire it instead. ${RETIREMENT_EFFECT}`);
    if (await requestConfirmation({ title, message: reason, confirmLabel: 'Show open work' }))
      navigation.navigate('WorkOrderDetail', { id: workOrderId });
  }

  const deletion = useAction(async () => {
    if (openWorkOrders[0]) return explainBlockedDeletion(openWorkOrders[0].id);
    const isConfirmed = await requestConfirmation({
      title: 'Delete this asset?',
      message: `“${name}” is removed for everyone, with its documents, meters and schedules. Its closed work orders, inspection records and sub-assets are kept. This cannot be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await saveMutations({ type: 'asset.delete', payload: { id } });
    navigation.navigate('Tabs', { screen: 'AssetList' }, { pop: true });
  });

  return {
    requestRetirement: () => confirmRetirement(`Retire “${name}”?`, RETIREMENT_EFFECT),
    requestDeletion: deletion.runAction,
  };
}
