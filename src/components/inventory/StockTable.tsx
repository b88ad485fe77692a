import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { SiteStock } from '../../domain/inventory/inventoryItems';
import { spacing } from '../../theme/tokens';
import { formatNumber } from '../../utils/numbers';
import { AppText } from '../ui/AppText';
import { DividedList } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';

type Props = { stock: SiteStock[]; hasErpColumn?: boolean; hasBinLocations?: boolean };

export function formatErpQty(erpQty: number | null | undefined): string {
  return typeof erpQty === 'number' ? formatNumber(erpQty) : '—';
}

/** The quantities of one part, with a row per site. */
export function StockTable({ stock, hasErpColumn, hasBinLocations }: Props): ReactNode {
  if (stock.length === 0) {
    return (
      <AppText variant="small" color="textSecondary">
        No stock recorded at any site
      </AppText>
    );
  }
  const quantityTitles = hasErpColumn ? ['On hand', 'ERP'] : ['On hand'];
  return (
    <Column>
      <Row gap="sm">
        <AppText grow variant="caption" color="textSecondary">
          Site
        </AppText>
        {quantityTitles.map((title) => (
          <AppText key={title} variant="caption" color="textSecondary" align="right" style={styles.quantity}>
            {title}
          </AppText>
        ))}
      </Row>
      <DividedList>
        {stock.map(({ siteId, siteName, binLocation, qty, erpQty, isLow }) => (
          <Row key={siteId} gap="sm" style={styles.row}>
            <Column grow>
              <AppText variant="small">{siteName}</AppText>
              {hasBinLocations && binLocation !== null && (
                <AppText variant="caption" color="textSecondary">{`Bin ${binLocation}`}</AppText>
              )}
            </Column>
            <Row gap="xs" justify="flex-end" style={styles.quantity}>
              {isLow && <Icon name="alert-circle" tone="red" size={14} />}
              <AppText variant="label" tone={isLow ? 'red' : undefined}>
                {formatNumber(qty)}
              </AppText>
            </Row>
            {hasErpColumn && (
              <AppText variant="small" align="right" style={styles.quantity}>
                {formatErpQty(erpQty)}
              </AppText>
            )}
          </Row>
        ))}
      </DividedList>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs + 1 },
  quantity: { minWidth: 60, flexShrink: 0 },
});
