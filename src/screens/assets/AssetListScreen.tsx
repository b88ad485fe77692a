import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { AssetCard } from '../../components/assets/AssetCard';
import { AssetFilterChips } from '../../components/assets/AssetFilterChips';
import { AssetListSummary } from '../../components/assets/AssetListSummary';
import { EmptyAssetList } from '../../components/assets/EmptyAssetList';
import { NoMatchesState } from '../../components/ui/EmptyState';
import { ListScreen } from '../../components/ui/ListScreen';
import { RecordList } from '../../components/ui/RecordList';
import {
  filterAssets,
  hasAssetFilters,
  listAssetRows,
  NO_ASSET_FILTERS,
  sortAssets,
  type AssetRow,
} from '../../domain/assets/listRows';
import { isManager } from '../../domain/permissions';
import { useCurrentMember } from '../../hooks/organisation/useOrganisation';
import { useRecords } from '../../hooks/records/useRecords';
import { useListFilters } from '../../hooks/useListFilters';
import { useNow } from '../../hooks/useNow';
import { toggleItem } from '../../utils/arrays';

export function AssetListScreen(): ReactNode {
  const navigation = useNavigation();
  const canManage = isManager(useCurrentMember());
  const now = useNow();
  const records = useRecords('assets');
  const { filters, chipFilters, changeQuery, changeChipFilters, clearFilters } =
    useListFilters(NO_ASSET_FILTERS);
  const [collapsedIds, setCollapsedIds] = useState<string[]>([]);
  const toggleAsset = useCallback((id: string) => setCollapsedIds((ids) => toggleItem(ids, id)), []);
  const openNewAsset = useCallback(() => navigation.navigate('NewAsset'), [navigation]);
  const assets = useMemo(() => sortAssets(records), [records]);
  const matches = useMemo(() => filterAssets(assets, filters), [assets, filters]);
  const rows = useMemo(() => listAssetRows(matches, filters, collapsedIds), [matches, filters, collapsedIds]);
  const isFiltered = hasAssetFilters(filters);

  function renderRow({ item }: { item: AssetRow }): ReactElement {
    return (
      <AssetCard
        {...item}
        now={now}
        isCollapsed={collapsedIds.includes(item.asset.id)}
        onToggle={toggleAsset}
      />
    );
  }

  return (
    <ListScreen
      title="Assets"
      search={{
        label: 'Search assets',
        value: filters.query,
        onChange: changeQuery,
      }}
      filters={assets.length > 0 && <AssetFilterChips filters={chipFilters} onChange={changeChipFilters} />}
      createAction={canManage ? { label: 'New asset', onPress: openNewAsset } : undefined}
    >
      <RecordList
        data={rows}
        keyExtractor={({ asset }) => asset.id}
        renderItem={renderRow}
        ListHeaderComponent={
          <AssetListSummary assets={matches} isFiltered={isFiltered} canManage={canManage} />
        }
        emptyState={
          isFiltered ? <NoMatchesState onClear={clearFilters} /> : <EmptyAssetList canManage={canManage} />
        }
      />
    </ListScreen>
  );
}
