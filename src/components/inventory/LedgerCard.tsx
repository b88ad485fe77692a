import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';

import { describeMovement, formatDelta, MOVEMENT_APPEARANCES } from '../../domain/inventory/presentation';
import type { StockMovement } from '../../domain/inventory/types';
import { useSiteTimezone } from '../../hooks/organisation/useOrganisation';
import { useHistoryList } from '../../hooks/records/useHistoryList';
import { useNameLookup } from '../../hooks/records/useNameLookup';
import { useNow } from '../../hooks/useNow';
import { formatDayAndTime } from '../../utils/dates';
import { formatNumber } from '../../utils/numbers';
import { ExportButton } from '../exports/ExportButton';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DividedList } from '../ui/Divider';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { SkeletonBlock } from '../ui/Skeleton';

export function LedgerCard({ partId }: { partId: string }): ReactNode {
  const query = useMemo(() => ({ collection: 'stockMovements' as const, parentId: partId }), [partId]);
  const { records: movements, isLoading, hasMore, loadMore } = useHistoryList(query);
  const now = useNow();
  return (
    <Card
      title="Stock history"
      accessory={<ExportButton kind="stock_movements" filters={{ partIds: [partId] }} />}
    >
      <DividedList>
        {movements.map((movement) => (
          <LedgerRow key={movement.id} movement={movement} now={now} />
        ))}
      </DividedList>
      {isLoading && <SkeletonBlock width="100%" height={56} />}
      {!isLoading && movements.length === 0 && (
        <AppText variant="small" color="textSecondary">
          No stock has moved at your sites yet.
        </AppText>
      )}
      {hasMore && <Button variant="link" label="Show older" onPress={loadMore} />}
    </Card>
  );
}

function LedgerRow({ movement, now }: { movement: StockMovement; now: number }): ReactNode {
  const { reason, delta, balance, siteId, userId, occurredAt, note, workOrderId } = movement;
  const navigation = useNavigation();
  const getName = useNameLookup();
  const time = formatDayAndTime(occurredAt, useSiteTimezone(siteId), now);
  const { icon, tone } = MOVEMENT_APPEARANCES[reason];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={describeMovement(movement, getName)}
      subtitle={[`${getName(siteId)} · ${getName(userId)}`, time, note].filter(Boolean).join('\n')}
      trailing={
        <Column align="flex-end">
          <AppText variant="bodyStrong" tone={delta > 0 ? 'green' : undefined}>
            {formatDelta(delta)}
          </AppText>
          <AppText variant="caption" color="textSecondary">{`${formatNumber(balance)} left`}</AppText>
        </Column>
      }
      onPress={workOrderId ? () => navigation.navigate('WorkOrderDetail', { id: workOrderId }) : undefined}
    />
  );
}
