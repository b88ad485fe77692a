import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AssetThumbnail } from './AssetThumbnail';
import { ASSET_STATUS_APPEARANCES, formatAssetCaption } from '../../domain/assets/presentation';
import { useRecord } from '../../hooks/records/useRecords';
import { spacing } from '../../theme/tokens';
import type { WorkOrder } from '../../types/api';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { PressableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Layout';

export function WorkOrderAssetCard({ workOrder }: { workOrder: WorkOrder }): ReactNode {
  const navigation = useNavigation();
  const asset = useRecord('assets', workOrder.assetId);
  if (!asset) return null;
  const caption = formatAssetCaption(asset);
  const status = ASSET_STATUS_APPEARANCES[asset.status];
  return (
    <PressableCard
      label={`${asset.name}, ${caption}, ${status.label}`}
      onPress={() => navigation.navigate('AssetDetail', { id: asset.id })}
      style={styles.card}
    >
      <AssetThumbnail asset={asset} />
      <Column grow>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {asset.name}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {caption}
        </AppText>
      </Column>
      {asset.status === 'running' ? <Icon name="chevron-forward" size={18} /> : <Badge {...status} />}
    </PressableCard>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md } });
