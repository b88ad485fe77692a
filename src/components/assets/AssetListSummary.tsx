import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import type { Asset } from '../../types/api';
import { formatCount } from '../../utils/text';
import { ExportButton } from '../exports/ExportButton';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';

type Props = { assets: Asset[]; isFiltered: boolean; canManage: boolean };

/** Counts the listed assets, and offers a manager's actions on many of them. */
export function AssetListSummary({ assets, isFiltered, canManage }: Props): ReactNode {
  const navigation = useNavigation();
  if (assets.length === 0) return null;
  const downCount = assets.filter(({ status }) => status === 'down').length;
  return (
    <Row style={canManage ? styles.withActions : styles.textOnly}>
      <AppText grow variant="captionStrong" color="textSecondary">
        {formatCount(assets.length, 'asset')}
        {downCount > 0 && (
          <AppText variant="captionStrong" tone="red">{` · ${downCount.toLocaleString()} down`}</AppText>
        )}
      </AppText>
      {canManage && (
        <Button
          variant="link"
          icon="print-outline"
          label="Labels"
          accessibilityLabel="Print labels"
          onPress={() => navigation.navigate('AssetLabels')}
        />
      )}
      <ExportButton kind="assets" filters={isFiltered ? { ids: assets.map(({ id }) => id) } : undefined} />
    </Row>
  );
}

const styles = StyleSheet.create({
  withActions: { marginTop: -spacing.sm },
  textOnly: { marginBottom: spacing.sm },
});
