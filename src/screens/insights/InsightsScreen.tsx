import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AssetAttentionCard } from '../../components/insights/AssetAttentionCard';
import { EmptyState, ErrorState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { SkeletonCards } from '../../components/ui/Skeleton';
import { useColumnStyle } from '../../components/ui/useColumnStyle';
import { VirtualList } from '../../components/ui/VirtualList';
import { useInsights } from '../../hooks/insights/useInsights';
import { useRecord } from '../../hooks/records/useRecords';
import { spacing } from '../../theme/tokens';
import type { ScreenPropsOf } from '../../types/navigation';
import { groupItems } from '../../utils/arrays';
import { formatCount } from '../../utils/text';

export function InsightsScreen({ route }: ScreenPropsOf<'Insights'>): ReactNode {
  const columnStyle = useColumnStyle({ isNarrow: true });
  const siteId = route.params?.siteId;
  const site = useRecord('sites', siteId);
  const { value: insights, errorMessage, isLoading, reloadValue } = useInsights({ siteId });
  const assetGroups = [...groupItems(insights ?? [], (insight) => insight.assetId)];
  const summary =
    assetGroups.length > 0 && `${formatCount(assetGroups.length, 'asset needs', 'assets need')} attention`;

  function renderEmptyState(): ReactElement {
    if (insights === null)
      return (
        <EmptyState
          icon="cloud-offline"
          tone="amber"
          title="Insights need a connection"
          message="They load as soon as you are back online."
        />
      );
    if (errorMessage) return <ErrorState message={errorMessage} onRetry={reloadValue} />;
    if (!insights) return <SkeletonCards />;
    return (
      <EmptyState
        icon="checkmark-circle"
        tone="green"
        title="No asset needs attention"
        message="Warning signs appear here as your team completes work, runs inspections and records readings."
      />
    );
  }

  return (
    <Screen
      title="Insights"
      subtitle={[site?.name, summary].filter(Boolean).join(' · ') || undefined}
      isScrollable={false}
    >
      <VirtualList
        data={assetGroups}
        keyExtractor={([assetId]) => assetId}
        renderItem={({ item: [assetId, assetInsights] }) => (
          <AssetAttentionCard assetId={assetId} insights={assetInsights} />
        )}
        ListEmptyComponent={renderEmptyState()}
        refreshing={isLoading && Boolean(insights)}
        onRefresh={reloadValue}
        contentContainerStyle={{ ...columnStyle, ...styles.content }}
      />
    </Screen>
  );
}

// The bottom padding keeps the last card clear of the home indicator.
const styles = StyleSheet.create({ content: { paddingTop: spacing.lg, paddingBottom: 2 * spacing.xl } });
