import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AssetFilterChips } from '../../components/assets/AssetFilterChips';
import { EmptyAssetList } from '../../components/assets/EmptyAssetList';
import { LabelOptionsSheet } from '../../components/assets/LabelOptionsSheet';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { PressableCard } from '../../components/ui/Card';
import { CheckboxMark } from '../../components/ui/CheckboxMark';
import { ChipBar } from '../../components/ui/Chip';
import { NoMatchesState } from '../../components/ui/EmptyState';
import { SearchField } from '../../components/ui/fields/SearchField';
import { Column } from '../../components/ui/Layout';
import { ErrorNotice } from '../../components/ui/Notice';
import { RecordList } from '../../components/ui/RecordList';
import { Screen } from '../../components/ui/Screen';
import { useColumnStyle } from '../../components/ui/useColumnStyle';
import { SearchQueryContext } from '../../components/ui/useListScrollReset';
import { MAX_LABEL_COUNT } from '../../domain/assets/labelSheets';
import { filterAssets, hasAssetFilters, NO_ASSET_FILTERS, sortAssets } from '../../domain/assets/listRows';
import { formatAssetCaption } from '../../domain/assets/presentation';
import { useRecords } from '../../hooks/records/useRecords';
import { useListFilters } from '../../hooks/useListFilters';
import { spacing } from '../../theme/tokens';
import type { Asset } from '../../types/api';
import type { ScreenPropsOf } from '../../types/navigation';
import { toggleItem } from '../../utils/arrays';
import { formatCount } from '../../utils/text';

export function AssetLabelsScreen({ route }: ScreenPropsOf<'AssetLabels'>): ReactNode {
  const columnStyle = useColumnStyle({ isNarrow: true });
  const records = useRecords('assets');
  const { filters, chipFilters, changeQuery, changeChipFilters, clearFilters } =
    useListFilters(NO_ASSET_FILTERS);
  const [checkedIds, setCheckedIds] = useState(new Set(route.params?.assetId ? [route.params.assetId] : []));
  const [isPrinting, setIsPrinting] = useState(false);
  const assets = useMemo(() => sortAssets(records), [records]);
  const matches = useMemo(() => filterAssets(assets, filters), [assets, filters]);
  const assetIds = assets.map(({ id }) => id).filter((id) => checkedIds.has(id));
  const areAllChecked = matches.length > 0 && matches.every(({ id }) => checkedIds.has(id));
  const isOverLimit = assetIds.length > MAX_LABEL_COUNT;

  function toggleAll(): void {
    setCheckedIds(new Set(areAllChecked ? [] : [...checkedIds, ...matches.map(({ id }) => id)]));
  }

  function renderRow({ item: asset }: { item: Asset }): ReactElement {
    const isChecked = checkedIds.has(asset.id);
    return (
      <PressableCard
        role="checkbox"
        aria-checked={isChecked}
        label={`${asset.name}, ${asset.code}`}
        onPress={() => setCheckedIds(new Set(toggleItem([...checkedIds], asset.id)))}
        style={styles.row}
      >
        <CheckboxMark isChecked={isChecked} />
        <Column grow>
          <AppText variant="bodyStrong">{asset.name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {formatAssetCaption(asset)}
          </AppText>
        </Column>
      </PressableCard>
    );
  }

  return (
    <Screen
      isNarrow
      title="Print labels"
      subtitle={`${assetIds.length.toLocaleString()} selected`}
      isScrollable={false}
      headerActions={
        <Button variant="link" label={areAllChecked ? 'Select none' : 'Select all'} onPress={toggleAll} />
      }
      toolbar={
        <Column gap="sm" style={[columnStyle, styles.toolbar]}>
          <SearchField label="Find assets to label" value={filters.query} onChange={changeQuery} />
          <ChipBar>
            <AssetFilterChips filters={chipFilters} onChange={changeChipFilters} />
          </ChipBar>
        </Column>
      }
      footer={
        <>
          {isOverLimit && (
            <ErrorNotice message={`Print at most ${formatCount(MAX_LABEL_COUNT, 'label')} at a time`} />
          )}
          <Button
            icon="print"
            label={
              assetIds.length === 0
                ? 'Select assets to print'
                : `Print ${formatCount(assetIds.length, 'label')}`
            }
            disabled={assetIds.length === 0 || isOverLimit}
            onPress={() => setIsPrinting(true)}
          />
        </>
      }
    >
      <SearchQueryContext value={filters.query}>
        <RecordList
          data={matches}
          keyExtractor={({ id }) => id}
          renderItem={renderRow}
          contentContainerStyle={columnStyle}
          emptyState={
            hasAssetFilters(filters) ? (
              <NoMatchesState onClear={clearFilters} />
            ) : (
              <EmptyAssetList canManage />
            )
          }
        />
      </SearchQueryContext>
      {isPrinting && <LabelOptionsSheet assetIds={assetIds} onClose={() => setIsPrinting(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingTop: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
