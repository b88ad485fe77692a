import { useState, type ReactNode } from 'react';

import { AdjustStockSheet } from './AdjustStockSheet';
import { PartUsageSheet } from './PartUsageSheet';
import { formatStockKey, hasStockKey } from '../../domain/inventory/stockLevels';
import type { PartUsage } from '../../domain/inventory/types';
import { listCurrentUsages } from '../../domain/inventory/usages';
import { canAccessSite, isManager } from '../../domain/permissions';
import { useInventoryItem } from '../../hooks/inventory/useInventoryItems';
import { useStockShortfalls, type DescribedShortfall } from '../../hooks/inventory/useStockShortfalls';
import { useCurrentMember } from '../../hooks/organisation/useOrganisation';
import { useRecord } from '../../hooks/records/useRecords';
import { useSaveMutations } from '../../hooks/sync/useSaveMutations';
import { useAction } from '../../hooks/useAction';
import type { MutationInput, WorkOrder } from '../../types/api';
import { formatNumber } from '../../utils/numbers';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

type Props = {
  workOrder: WorkOrder;
  onClose(): void;
  /** Runs instead of `onClose` when the stock suffices and the sheet has left. */
  onResolved(): void;
};

/** Asks for a stock adjustment before a completion. Mount it only while it is open. */
export function StockShortfallSheet({ workOrder, onClose, onResolved }: Props): ReactNode {
  const member = useCurrentMember();
  const saveMutations = useSaveMutations();
  const shortfalls = useStockShortfalls(workOrder);
  const [isResolved, setIsResolved] = useState(false);
  const [adjustedShortfall, setAdjustedShortfall] = useState<DescribedShortfall | null>(null);
  const adjustedItem = useInventoryItem(adjustedShortfall?.partId);
  const [editedUsage, setEditedUsage] = useState<PartUsage>();
  const editedPart = useRecord('parts', editedUsage?.partId);
  const canRecordFoundStock =
    !isManager(member) && shortfalls.every(({ siteId }) => canAccessSite(member, siteId));

  const foundStock = useAction(async () => {
    const mutations = shortfalls.map<MutationInput>(({ partId, siteId, shortfallQty }) => ({
      type: 'stock.record_found',
      payload: { workOrderId: workOrder.id, partId, siteId, qty: shortfallQty },
    }));
    await saveMutations(...mutations);
    setIsResolved(true);
  });

  function renderShortfall(shortfall: DescribedShortfall): ReactNode {
    const { partName, shortfallQty, description, siteId } = shortfall;
    const usage = listCurrentUsages(workOrder).find((other) => hasStockKey(other, shortfall));
    const isAccessible = canAccessSite(member, siteId);
    return (
      <Card key={formatStockKey(shortfall)}>
        <Row gap="sm">
          <AppText grow variant="bodyStrong">
            {partName}
          </AppText>
          <Badge tone="red" icon="alert-circle" label={`${formatNumber(shortfallQty)} short`} />
        </Row>
        <AppText variant="small" color="textSecondary">
          {isAccessible ? description : `${description} Ask a manager of that site to adjust its stock.`}
        </AppText>
        {isAccessible && isManager(member) && (
          <Button
            variant="secondary"
            label="Adjust stock"
            accessibilityLabel={`Adjust stock of ${partName}`}
            onPress={() => setAdjustedShortfall(shortfall)}
          />
        )}
        {isAccessible && (
          <Button
            variant="outline"
            label="Used less or none"
            accessibilityLabel={`Used less or none of ${partName}`}
            onPress={() => setEditedUsage(usage)}
          />
        )}
      </Card>
    );
  }

  function renderFooter(): ReactNode {
    if (shortfalls.length === 0) return <Button label="Continue" onPress={() => setIsResolved(true)} />;
    if (!canRecordFoundStock) return null;
    return (
      <>
        <AppText variant="small" color="textSecondary">
          If the parts were there and you used them, record the difference. The site’s managers are told.
        </AppText>
        <Button
          label="Record as found stock"
          isLoading={foundStock.isRunning}
          onPress={foundStock.runAction}
        />
      </>
    );
  }

  return (
    <Sheet
      title="Adjust stock first"
      isVisible={!isResolved}
      onClose={onClose}
      onHidden={onResolved}
      footer={renderFooter()}
    >
      {shortfalls.map(renderShortfall)}
      {shortfalls.length === 0 && (
        <Notice tone="green" icon="checkmark-circle" message="There is enough stock now." />
      )}
      {adjustedShortfall && adjustedItem && (
        <AdjustStockSheet
          item={adjustedItem}
          initialSiteId={adjustedShortfall.siteId}
          initialQty={adjustedShortfall.shortfallQty}
          onClose={() => setAdjustedShortfall(null)}
        />
      )}
      {editedUsage && editedPart && (
        <PartUsageSheet usage={editedUsage} part={editedPart} onClose={() => setEditedUsage(undefined)} />
      )}
    </Sheet>
  );
}
