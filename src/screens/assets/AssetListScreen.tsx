import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';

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
import { useNow } from '../../hooks/useNow';
import { toggleItem } from '../../utils/arrays';

export function AssetListScreen(): ReactNode {
  const navigation = useNavigation();
  const canManage = isManager(useCurrentMember());
  const now = useNow();
  const records = useRecords('assets');
  const [filters, setFilters] = useState(NO_ASSET_FILTERS);
  const [collapsedIds, setCollapsedIds] = useState<string[]>([]);
  // Typing in the search field renders before the list does.
  const listFilters = useDeferredValue(filters);
  const assets = useMemo(() => sortAssets(records), [records]);
  const matches = useMemo(() => filterAssets(assets, listFilters), [assets, listFilters]);
  const rows = useMemo(
    () => listAssetRows(matches, listFilters, collapsedIds),
    [matches, listFilters, collapsedIds],
  );
  const isFiltered = hasAssetFilters(listFilters);

  function renderRow({ item }: { item: AssetRow }): ReactElement {
    const { id } = item.asset;
    return (
      <AssetCard
        {...item}
        now={now}
        isCollapsed={collapsedIds.includes(id)}
        onToggle={() => setCollapsedIds(toggleItem(collapsedIds, id))}
      />
    );
  }

  return (
    <ListScreen
      title="Assets"
      search={{
        label: 'Search assets',
        value: filters.query,
        onChange: (query) => setFilters({ ...filters, query }),
      }}
      filters={assets.length > 0 && <AssetFilterChips filters={filters} onChange={setFilters} />}
      createAction={
        canManage ? { label: 'New asset', onPress: () => navigation.navigate('NewAsset') } : undefined
      }
    >
      <RecordList
        data={rows}
        keyExtractor={({ asset }) => asset.id}
        renderItem={renderRow}
        ListHeaderComponent={
          <AssetListSummary assets={matches} isFiltered={isFiltered} canManage={canManage} />
        }
        emptyState={
          isFiltered ? (
            <NoMatchesState onClear={() => setFilters(NO_ASSET_FILTERS)} />
          ) : (
            <EmptyAssetList canManage={canManage} />
          )
        }
      />
    </ListScreen>
  );
}
