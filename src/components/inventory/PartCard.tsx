import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PartBadges } from './PartBadges';
import { StockTable } from './StockTable';
import { hasLowStock, type InventoryItem } from '../../domain/inventory/inventoryItems';
import { formatNumber } from '../../utils/numbers';
import { AppText } from '../ui/AppText';
import { PressableCard } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';

export function describeInventoryItem({ part, stock }: Pick<InventoryItem, 'part' | 'stock'>): string {
  const quantities = stock.map(
    ({ qty, siteName, isLow }) => `${formatNumber(qty)} at ${siteName}${isLow ? ', low stock' : ''}`,
  );
  return [part.name, ...quantities].join(', ');
}

export function PartCard({ item, hasErpColumn }: { item: InventoryItem; hasErpColumn: boolean }): ReactNode {
  const navigation = useNavigation();
  const { part, stock } = item;
  const isLow = hasLowStock(item);
  return (
    <PressableCard
      label={describeInventoryItem(item)}
      onPress={() => navigation.navigate('PartDetail', { id: part.id })}
    >
      <Row gap="md" align="flex-start">
        <IconTile icon="cog" tone={isLow ? 'red' : 'grey'} size={40} />
        <Row grow wrap gap="xs">
          <Column style={styles.title}>
            <AppText variant="bodyStrong">{part.name}</AppText>
            <AppText variant="caption" color="textSecondary">
              {`${part.sku} · ${part.unit} · min ${formatNumber(part.minQty)}`}
            </AppText>
          </Column>
          <PartBadges part={part} isLow={isLow} />
        </Row>
      </Row>
      <StockTable stock={stock} hasErpColumn={hasErpColumn} />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
