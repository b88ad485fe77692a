import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { ExportButton } from '../../components/exports/ExportButton';
import { InventoryFilterChips } from '../../components/inventory/InventoryFilterChips';
import { InventoryTable } from '../../components/inventory/InventoryTable';
import { PartCard } from '../../components/inventory/PartCard';
import { Button } from '../../components/ui/Button';
import { EmptyState, NoMatchesState } from '../../components/ui/EmptyState';
import { FilteredListLayout } from '../../components/ui/FilteredListLayout';
import { IconButton } from '../../components/ui/IconButton';
import { RecordList } from '../../components/ui/RecordList';
import { Screen } from '../../components/ui/Screen';
import {
  EMPTY_INVENTORY_FILTERS,
  filterBySites,
  groupByTab,
  searchInventory,
} from '../../domain/inventory/inventoryItems';
import { isManager } from '../../domain/permissions';
import { useErpSyncLabel } from '../../hooks/inventory/useErpSyncLabel';
import { useInventoryItems } from '../../hooks/inventory/useInventoryItems';
import { useCurrentMember } from '../../hooks/organisation/useOrganisation';
import { useHasLoadedRecords } from '../../hooks/records/useRecords';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import type { ScreenPropsOf } from '../../types/navigation';

export function InventoryScreen({ navigation }: ScreenPropsOf<'Inventory'>): ReactNode {
  const { isPhone } = useBreakpoint();
  const canManage = isManager(useCurrentMember());
  const hasLoadedRecords = useHasLoadedRecords();
  const erpSyncLabel = useErpSyncLabel();
  const allItems = useInventoryItems();
  const [filters, setFilters] = useState(EMPTY_INVENTORY_FILTERS);
  const { query, siteIds, tab } = filters;
  const itemsByTab = useMemo(
    () => groupByTab(filterBySites(searchInventory(allItems, query), siteIds)),
    [allItems, query, siteIds],
  );
  // Parts load before their stock levels, and must not appear to have no stock meanwhile.
  const items = hasLoadedRecords ? itemsByTab[tab] : [];
  const hasErpColumn = erpSyncLabel !== undefined;
  const createAction = {
    icon: 'add',
    label: 'New part',
    onPress: () => navigation.navigate('NewPart'),
  } as const;

  function renderEmptyState(): ReactElement {
    if (allItems.length === 0) {
      const message = canManage
        ? 'Add the spares you keep, and track them at every site.'
        : 'Parts appear here when a manager adds them.';
      return (
        <EmptyState
          icon="cog"
          title="No parts yet"
          message={message}
          action={canManage ? createAction : undefined}
        />
      );
    }
    if (tab === 'low' && !query) {
      return (
        <EmptyState
          icon="checkmark-circle"
          tone="green"
          title="Nothing is low"
          message="Every stocked part is at or above its minimum."
        />
      );
    }
    return <NoMatchesState onClear={() => setFilters(EMPTY_INVENTORY_FILTERS)} />;
  }

  const exportedIds = items.length === allItems.length ? undefined : items.map(({ part }) => part.id);
  const headerActions = canManage && (
    <>
      {items.length > 0 && (
        <ExportButton
          kind="parts"
          filters={{ ids: exportedIds, siteIds }}
          variant={isPhone ? 'icon' : 'button'}
        />
      )}
      {isPhone ? <IconButton color="primary" {...createAction} /> : <Button {...createAction} />}
    </>
  );
  const search = {
    label: 'Search by name or SKU',
    value: query,
    onChange: (text: string) => setFilters({ ...filters, query: text }),
  };
  const chips = (
    <InventoryFilterChips
      filters={filters}
      itemsByTab={itemsByTab}
      hasCounts={hasLoadedRecords}
      onChange={setFilters}
    />
  );
  return (
    <Screen
      isTopLevel
      isScrollable={false}
      title="Inventory"
      subtitle={erpSyncLabel}
      headerActions={headerActions}
    >
      <FilteredListLayout search={search} chips={chips}>
        {isPhone ? (
          <RecordList
            data={items}
            keyExtractor={({ part }) => part.id}
            renderItem={({ item }) => <PartCard item={item} hasErpColumn={hasErpColumn} />}
            emptyState={renderEmptyState()}
          />
        ) : (
          <InventoryTable items={items} hasErpColumn={hasErpColumn} emptyState={renderEmptyState()} />
        )}
      </FilteredListLayout>
    </Screen>
  );
}
