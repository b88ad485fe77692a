import type { ReactNode } from 'react';

import { LedgerCard } from '../../components/inventory/LedgerCard';
import { PartBadges } from '../../components/inventory/PartBadges';
import { PartMenu } from '../../components/inventory/PartMenu';
import { PartWorkCard } from '../../components/inventory/PartWorkCard';
import { StockActions } from '../../components/inventory/StockActions';
import { StockTable } from '../../components/inventory/StockTable';
import { RecordConflictNotice } from '../../components/sync/RecordConflictNotice';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { LabelledValue } from '../../components/ui/LabelledValue';
import { Row } from '../../components/ui/Layout';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { Screen } from '../../components/ui/Screen';
import { SplitColumns } from '../../components/ui/SplitColumns';
import { hasLowStock, type InventoryItem } from '../../domain/inventory/inventoryItems';
import { formatQuantity } from '../../domain/inventory/presentation';
import { sumQuantities } from '../../domain/inventory/quantities';
import { isManager } from '../../domain/permissions';
import { useErpSyncLabel } from '../../hooks/inventory/useErpSyncLabel';
import { useInventoryItem } from '../../hooks/inventory/useInventoryItems';
import { useCurrency, useCurrentMember } from '../../hooks/organisation/useOrganisation';
import { useHasLoadedRecords } from '../../hooks/records/useRecords';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import type { ScreenPropsOf } from '../../types/navigation';
import { formatMoney } from '../../utils/numbers';

export function PartDetailScreen({ route }: ScreenPropsOf<'PartDetail'>): ReactNode {
  const item = useInventoryItem(route.params.id);
  const isLoading = !useHasLoadedRecords();
  return item && !isLoading ? (
    <PartDetail item={item} />
  ) : (
    <MissingRecordScreen title="Part" isLoading={isLoading} />
  );
}

function PartDetail({ item }: { item: InventoryItem }): ReactNode {
  const { part, stock } = item;
  const { isPhone } = useBreakpoint();
  const canManage = isManager(useCurrentMember());
  const currency = useCurrency();
  const erpSyncLabel = useErpSyncLabel();
  const totalQty = sumQuantities(stock.map(({ qty }) => qty));
  const stockActions = canManage && <StockActions item={item} />;
  return (
    <Screen
      title={part.name}
      subtitle={part.sku}
      headerActions={
        <>
          {!isPhone && stockActions}
          {canManage && <PartMenu part={part} />}
        </>
      }
      footer={isPhone && stockActions}
    >
      <RecordConflictNotice recordId={part.id} />
      <Card>
        <Row wrap gap="md" align="flex-start">
          <LabelledValue label="On hand, all sites">{formatQuantity(totalQty, part.unit)}</LabelledValue>
          <LabelledValue label="Minimum per site">{formatQuantity(part.minQty, part.unit)}</LabelledValue>
          {part.unitCost !== null && (
            <>
              <LabelledValue label="Unit cost">{formatMoney(part.unitCost, currency)}</LabelledValue>
              <LabelledValue label="Stock value">
                {formatMoney(part.unitCost * totalQty, currency)}
              </LabelledValue>
            </>
          )}
          {part.erpId !== null && <LabelledValue label="ERP item code">{part.erpId}</LabelledValue>}
        </Row>
      </Card>
      <SplitColumns side={<LedgerCard partId={part.id} />}>
        <Card>
          <Row wrap gap="xs">
            <AppText grow variant="heading" role="heading" aria-level={2}>
              Stock
            </AppText>
            <PartBadges part={part} isLow={hasLowStock(item)} />
          </Row>
          <StockTable stock={stock} hasBinLocations hasErpColumn={erpSyncLabel !== undefined} />
          {erpSyncLabel !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {erpSyncLabel}
            </AppText>
          )}
        </Card>
        <PartWorkCard part={part} />
      </SplitColumns>
    </Screen>
  );
}
