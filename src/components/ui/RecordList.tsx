import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';

import { FirstSyncState } from './FirstSyncState';
import { VirtualList } from './VirtualList';
import type { VirtualListProps } from './virtualListProps';
import { useSyncClient } from '../../context/services';
import { useTheme } from '../../context/theme';
import { useHasLoadedRecords } from '../../hooks/records/useRecords';
import { spacing } from '../../theme/tokens';

type Props<Item> = Omit<VirtualListProps<Item>, 'ListEmptyComponent'> & {
  emptyState: ReactElement;
  isLoading?: boolean;
  skeleton?: ReactNode;
};

/** A virtualised list of synced records, with pull to refresh and the states of a first sync. */
export function RecordList<Item>({
  emptyState,
  isLoading,
  skeleton,
  contentContainerStyle,
  ...listProps
}: Props<Item>): ReactNode {
  const { scheduler } = useSyncClient();
  const hasLoadedRecords = useHasLoadedRecords();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshRecords(): Promise<void> {
    setIsRefreshing(true);
    await scheduler.requestSync();
    setIsRefreshing(false);
  }

  return (
    <VirtualList
      ItemSeparatorComponent={ItemGap}
      keyboardShouldPersistTaps="handled"
      // The web blurs the input on every scroll event, including those that filtering causes.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      ListFooterComponent={isLoading && listProps.data?.length ? LoadingFooter : null}
      {...listProps}
      contentContainerStyle={StyleSheet.flatten([styles.content, contentContainerStyle])}
      ListEmptyComponent={
        isLoading || !hasLoadedRecords ? <FirstSyncState skeleton={skeleton} /> : emptyState
      }
      refreshing={isRefreshing}
      onRefresh={refreshRecords}
    />
  );
}

// The list passes the neighbouring items as props, which the gap ignores.
const ItemGap = memo(
  function ItemGap(): ReactNode {
    return <View style={styles.gap} />;
  },
  () => true,
);

function LoadingFooter(): ReactNode {
  return (
    <ActivityIndicator aria-label="Loading more" color={useTheme().colors.primary} style={styles.footer} />
  );
}

const styles = StyleSheet.create({
  // The bottom padding keeps the last row clear of a floating button.
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: 96 },
  footer: { paddingTop: spacing.lg },
  gap: { height: spacing.sm },
});
