import { useState, type ReactNode } from 'react';

import { AssetForm } from '../../components/assets/AssetForm';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { buildNewAsset } from '../../domain/assets/assetMutations';
import { buildCreateMutation } from '../../domain/assets/formValues';
import { useCurrentMember, useDefaultSiteId } from '../../hooks/organisation/useOrganisation';
import { useHasLoadedRecords, useRecord } from '../../hooks/records/useRecords';
import type { ScreenPropsOf } from '../../types/navigation';
import { generateId } from '../../utils/ids';

export function NewAssetScreen({ navigation, route }: ScreenPropsOf<'NewAsset'>): ReactNode {
  const [id] = useState(generateId);
  const { orgId } = useCurrentMember();
  const hasLoadedRecords = useHasLoadedRecords();
  const defaultSiteId = useDefaultSiteId();
  const parent = useRecord('assets', route.params?.parentId);
  if (!hasLoadedRecords) return <MissingRecordScreen title="New asset" isLoading />;

  const placement = parent
    ? { parentId: parent.id, siteId: parent.siteId, location: parent.location }
    : { siteId: defaultSiteId };
  return (
    <AssetForm
      title="New asset"
      submitLabel="Create asset"
      initialAsset={buildNewAsset(
        { id, name: '', ...placement },
        { orgId, occurredAt: new Date().toISOString() },
      )}
      buildMutations={(_, values) => [buildCreateMutation(id, values)]}
      onSaved={() => navigation.replace('AssetDetail', { id })}
    />
  );
}
