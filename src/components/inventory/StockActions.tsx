import { useState, type ReactNode } from 'react';

import { AdjustStockSheet } from './AdjustStockSheet';
import { TransferStockSheet } from './TransferStockSheet';
import type { InventoryItem } from '../../domain/inventory/inventoryItems';
import { useAccessibleSites } from '../../hooks/organisation/useOrganisation';
import { useRecordMap } from '../../hooks/records/useRecords';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';

/** An adjustment starts at the member's site with the least stock, and a transfer at the one with the most. */
export function StockActions({ item }: { item: InventoryItem }): ReactNode {
  const sites = useAccessibleSites();
  const canTransfer = useRecordMap('sites').size > 1;
  const [openSheet, setOpenSheet] = useState<'adjust' | 'transfer' | null>(null);
  const [firstSite] = sites;
  if (!firstSite) return null;

  const closeSheet = (): void => setOpenSheet(null);
  const siteIdsByQty = item.stock
    .filter(({ siteId }) => sites.some(({ id }) => id === siteId))
    .sort((left, right) => left.qty - right.qty)
    .map(({ siteId }) => siteId);
  return (
    <>
      <Row gap="sm">
        {canTransfer && (
          <Button
            grow
            variant="secondary"
            icon="swap-horizontal"
            label="Transfer"
            onPress={() => setOpenSheet('transfer')}
          />
        )}
        <Button grow label="Adjust stock" onPress={() => setOpenSheet('adjust')} />
      </Row>
      {openSheet === 'adjust' && (
        <AdjustStockSheet item={item} initialSiteId={siteIdsByQty[0] ?? firstSite.id} onClose={closeSheet} />
      )}
      {openSheet === 'transfer' && (
        <TransferStockSheet
          item={item}
          initialSiteId={siteIdsByQty.at(-1) ?? firstSite.id}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
