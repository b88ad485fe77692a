import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { PartUsageSheet } from './PartUsageSheet';
import { formatQuantity } from '../../domain/inventory/presentation';
import { hasStockKey } from '../../domain/inventory/stockLevels';
import type { PartUsage } from '../../domain/inventory/types';
import { listCurrentUsages } from '../../domain/inventory/usages';
import { canAccessSite } from '../../domain/permissions';
import { isClosed } from '../../domain/workOrders/transitions';
import { useStockShortfalls } from '../../hooks/inventory/useStockShortfalls';
import { useCurrency, useCurrentMember } from '../../hooks/organisation/useOrganisation';
import { useNameLookup } from '../../hooks/records/useNameLookup';
import { useRecordMap } from '../../hooks/records/useRecords';
import type { WorkOrder } from '../../types/api';
import { formatMoney, formatNumber } from '../../utils/numbers';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DividedList } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';

type Props = { workOrder: WorkOrder; onAddPart(): void };

export function PartsUsedCard({ workOrder, onAddPart }: Props): ReactNode {
  const navigation = useNavigation();
  const member = useCurrentMember();
  const parts = useRecordMap('parts');
  const getName = useNameLookup();
  const currency = useCurrency();
  const isEditable = !isClosed(workOrder);
  const shortfalls = useStockShortfalls(isEditable ? workOrder : undefined);
  const [editedUsage, setEditedUsage] = useState<PartUsage | null>(null);
  const editedPart = editedUsage && parts.get(editedUsage.partId);
  const usages = listCurrentUsages(workOrder);
  if (usages.length === 0 && !isEditable) return null;

  function renderUsage(usage: PartUsage): ReactNode {
    const part = parts.get(usage.partId);
    if (!part) return null;
    const shortfall = shortfalls.find((other) => hasStockKey(other, usage));
    const details = [
      formatQuantity(usage.qty, part.unit),
      usage.siteId === workOrder.siteId ? part.sku : `from ${getName(usage.siteId)}`,
      usage.unitCost !== null && formatMoney(usage.qty * usage.unitCost, currency),
    ];
    const canEdit = isEditable && canAccessSite(member, usage.siteId);
    return (
      <ListRow
        key={usage.id}
        icon="cog"
        tone={shortfall ? 'red' : 'orange'}
        title={part.name}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={
          shortfall && (
            <Badge tone="red" icon="alert-circle" label={`${formatNumber(shortfall.shortfallQty)} short`} />
          )
        }
        onPress={() => (canEdit ? setEditedUsage(usage) : navigation.navigate('PartDetail', { id: part.id }))}
      />
    );
  }

  return (
    <Card
      title="Parts used"
      accessory={
        isEditable && (
          <Button
            variant="link"
            icon="add"
            label="Add"
            accessibilityLabel="Add a used part"
            onPress={onAddPart}
          />
        )
      }
    >
      {usages.length > 0 ? (
        <DividedList>{usages.map(renderUsage)}</DividedList>
      ) : (
        <AppText variant="small" color="textSecondary">
          None yet. Parts leave stock when the work is completed.
        </AppText>
      )}
      {isEditable && usages.length > 0 && (
        <AppText variant="caption" color="textSecondary">
          These leave stock when the work is completed.
        </AppText>
      )}
      {editedPart && (
        <PartUsageSheet usage={editedUsage} part={editedPart} onClose={() => setEditedUsage(null)} />
      )}
    </Card>
  );
}
