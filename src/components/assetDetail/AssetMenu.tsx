import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useAssetRemoval } from '../../hooks/assets/useAssetRemoval';
import type { Asset } from '../../types/api';
import { ActionMenu, type MenuAction } from '../ui/ActionMenu';

/** A manager's actions on an asset. */
export function AssetMenu({ asset }: { asset: Asset }): ReactNode {
  const { id } = asset;
  const navigation = useNavigation();
  const { requestRetirement, requestDeletion } = useAssetRemoval(asset);
  const inServiceActions: MenuAction[] = [
    {
      label: 'Report a problem',
      icon: 'megaphone',
      onPress: () => navigation.navigate('ReportProblem', { assetId: id }),
    },
    {
      label: 'Add a sub-asset',
      icon: 'git-branch',
      onPress: () => navigation.navigate('NewAsset', { parentId: id }),
    },
    {
      label: 'Print labels',
      icon: 'print',
      onPress: () => navigation.navigate('AssetLabels', { assetId: id }),
    },
    { label: 'Retire asset', icon: 'archive', tone: 'amber', onPress: requestRetirement },
  ];
  return (
    <ActionMenu
      title="Asset"
      actions={[
        { label: 'Edit', icon: 'create', onPress: () => navigation.navigate('AssetEditor', { id }) },
        ...(asset.status === 'retired' ? [] : inServiceActions),
        { label: 'Delete asset', icon: 'trash', tone: 'red', onPress: requestDeletion },
      ]}
    />
  );
}
