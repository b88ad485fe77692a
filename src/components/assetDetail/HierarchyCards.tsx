import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { sortAssets } from '../../domain/assets/listRows';
import { listAssetBadges } from '../../domain/assets/presentation';
import { useRecord, useRecords } from '../../hooks/records/useRecords';
import { useNow } from '../../hooks/useNow';
import type { Asset } from '../../types/api';
import { AssetThumbnail } from '../assets/AssetThumbnail';
import { PagedRows } from '../assets/PagedRows';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

/** The asset's children and parent. */
export function HierarchyCards({ asset }: { asset: Asset }): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const parent = useRecord('assets', asset.parentId);
  const children = sortAssets(useRecords('assets').filter(({ parentId }) => parentId === asset.id));

  function renderRow(relatedAsset: Asset): ReactNode {
    const { id, name, code } = relatedAsset;
    return (
      <ListRow
        key={id}
        title={name}
        subtitle={[code, ...listAssetBadges(relatedAsset, now).map(({ label }) => label)].join(' · ')}
        leading={<AssetThumbnail asset={relatedAsset} />}
        onPress={() => navigation.dispatch(StackActions.push('AssetDetail', { id }))}
      />
    );
  }

  return (
    <>
      {children.length > 0 && (
        <Card title="Sub-assets">
          <PagedRows items={children} renderRow={renderRow} />
        </Card>
      )}
      {parent && <Card title="Part of">{renderRow(parent)}</Card>}
    </>
  );
}
