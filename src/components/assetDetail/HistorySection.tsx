import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { compareByClosedDate } from '../../domain/workOrderList/listRows';
import { isClosed } from '../../domain/workOrders/transitions';
import { useRecordsWithHistory } from '../../hooks/records/useRecords';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme/tokens';
import type { Asset } from '../../types/api';
import { EmptyState } from '../ui/EmptyState';
import { RecordList } from '../ui/RecordList';
import { WorkOrderCard } from '../workOrderList/WorkOrderCard';

export function HistorySection({ asset }: { asset: Asset }): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const { records, isLoading } = useRecordsWithHistory('workOrders');
  const closedWork = useMemo(
    () =>
      records
        .filter((workOrder) => workOrder.assetId === asset.id && isClosed(workOrder))
        .sort(compareByClosedDate),
    [records, asset.id],
  );
  const openWorkOrder = (id: string): void => navigation.navigate('WorkOrderDetail', { id });
  return (
    <RecordList
      data={closedWork}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <WorkOrderCard isAssetImplied workOrder={item} now={now} onPress={openWorkOrder} />
      )}
      isLoading={isLoading}
      contentContainerStyle={styles.content}
      emptyState={
        <EmptyState
          icon="time"
          tone="grey"
          title="No history yet"
          message="Work orders for this asset appear here once they are closed."
        />
      }
    />
  );
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.lg } });
