import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

const TITLE = 'No assets in service';

export function EmptyAssetList({ canManage }: { canManage: boolean }): ReactNode {
  const navigation = useNavigation();
  if (!canManage)
    return (
      <EmptyState
        icon="cube"
        title={TITLE}
        message="The machines that a manager adds to your sites appear here."
      />
    );
  return (
    <>
      <EmptyState
        icon="cube"
        title={TITLE}
        message="Add a machine to give it a QR label, a history and a health score."
        action={{ label: 'Create an asset', icon: 'add', onPress: () => navigation.navigate('NewAsset') }}
      />
      <Button
        variant="link"
        label="Import from a spreadsheet"
        onPress={() => navigation.navigate('Import')}
      />
    </>
  );
}
