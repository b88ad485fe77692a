import type { ReactNode } from 'react';

import { AssetForm } from '../../components/assets/AssetForm';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { buildEditMutations } from '../../domain/assets/formValues';
import { useHasLoadedRecords, useRecord } from '../../hooks/records/useRecords';
import type { ScreenPropsOf } from '../../types/navigation';

export function AssetEditorScreen({ navigation, route }: ScreenPropsOf<'AssetEditor'>): ReactNode {
  const isLoading = !useHasLoadedRecords();
  const asset = useRecord('assets', route.params.id);
  if (!asset) return <MissingRecordScreen title="Asset" isLoading={isLoading} />;
  return (
    <AssetForm
      title="Edit asset"
      submitLabel="Save changes"
      initialAsset={asset}
      buildMutations={buildEditMutations}
      onSaved={() => navigation.popTo('AssetDetail', { id: asset.id }, { merge: true })}
    />
  );
}
