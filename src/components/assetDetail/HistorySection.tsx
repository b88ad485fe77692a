import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { isClosed } from '../../domain/workOrders/transitions';
import { useHistoryList } from '../../hooks/records/useHistoryList';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme/tokens';
import type { Asset } from '../../types/api';
import { EmptyState } from '../ui/EmptyState';
import { RecordList } from '../ui/RecordList';
import { useColumnStyle } from '../ui/useColumnStyle';
import { WorkOrderCard } from '../workOrderList/WorkOrderCard';

export function HistorySection({ asset }: { asset: Asset }): ReactNode {
  const navigation = useNavigation();
  const columnStyle = useColumnStyle();
  const now = useNow();
  const query = useMemo(
    () => ({ collection: 'workOrders' as const, parentId: asset.id, isMatch: isClosed }),
    [asset.id],
  );
  const { records, isLoading, loadMore } = useHistoryList(query);
  const openWorkOrder = useCallback(
    (id: string) => navigation.navigate('WorkOrderDetail', { id }),
    [navigation],
  );
  return (
    <RecordList
      data={records}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <WorkOrderCard isAssetImplied workOrder={item} now={now} onPress={openWorkOrder} />
      )}
      isLoading={isLoading}
      onEndReached={loadMore}
      contentContainerStyle={{ ...columnStyle, ...styles.content }}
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
