import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AssetBadges } from './AssetBadges';
import { AssetThumbnail } from './AssetThumbnail';
import { useSelectedRecordId } from '../../context/selectedRecord';
import type { AssetRow } from '../../domain/assets/listRows';
import { formatAssetCaption, listAssetBadges } from '../../domain/assets/presentation';
import { radius, spacing, TOUCH_TARGET } from '../../theme/tokens';
import { formatCount } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { PressableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';

const MAX_INDENTED_DEPTH = 3;

type Props = AssetRow & { now: number; isCollapsed: boolean; onToggle(assetId: string): void };

export const AssetCard = memo(function AssetCard({
  asset,
  depth,
  childCount,
  now,
  isCollapsed,
  onToggle,
}: Props): ReactNode {
  const navigation = useNavigation();
  const isSelected = useSelectedRecordId() === asset.id;
  const caption = formatAssetCaption(asset);
  const badgeLabels = listAssetBadges(asset, now).map(({ label }) => label);
  return (
    <View style={depth > 0 && { marginLeft: Math.min(depth, MAX_INDENTED_DEPTH) * spacing.lg }}>
      <PressableCard
        label={[asset.name, caption, ...badgeLabels].join(', ')}
        isSelected={isSelected}
        onPress={() => navigation.navigate('AssetDetail', { id: asset.id })}
        style={[styles.card, childCount > 0 && styles.parentCard]}
      >
        <AssetThumbnail asset={asset} />
        <Column grow gap="sm">
          <Column>
            <AppText variant="bodyStrong">{asset.name}</AppText>
            <AppText variant="caption" color="textSecondary">
              {caption}
            </AppText>
          </Column>
          <AssetBadges asset={asset} now={now} />
        </Column>
      </PressableCard>
      {childCount > 0 && (
        <Touchable
          label={`${formatCount(childCount, 'sub-asset')} of ${asset.name}`}
          aria-expanded={!isCollapsed}
          onPress={() => onToggle(asset.id)}
          style={styles.toggle}
        >
          <AppText variant="captionStrong" color="textSecondary">
            {childCount}
          </AppText>
          <Icon name={isCollapsed ? 'chevron-down' : 'chevron-up'} size={18} />
        </Touchable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, padding: spacing.md },
  parentCard: { paddingRight: TOUCH_TARGET },
  toggle: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});
