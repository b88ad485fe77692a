import type { ReactNode } from 'react';

import type { InventoryFilters, InventoryItem, InventoryTab } from '../../domain/inventory/inventoryItems';
import { useSortedSites } from '../../hooks/inventory/useSortedSites';
import { Chip } from '../ui/Chip';
import { FilterChip } from '../ui/FilterChip';
import { listRecordOptions } from '../ui/options';

type Props = {
  filters: InventoryFilters;
  itemsByTab: Record<InventoryTab, InventoryItem[]>;
  hasCounts: boolean;
  onChange(filters: InventoryFilters): void;
};

const TAB_LABELS: Record<InventoryTab, string> = { all: 'All', low: 'Low stock', archived: 'Archived' };

export function InventoryFilterChips({ filters, itemsByTab, hasCounts, onChange }: Props): ReactNode {
  const sites = useSortedSites();

  function renderTab(tab: InventoryTab): ReactNode {
    const label = hasCounts
      ? `${TAB_LABELS[tab]} ${itemsByTab[tab].length.toLocaleString()}`
      : TAB_LABELS[tab];
    return (
      <Chip
        role="radio"
        label={label}
        isSelected={filters.tab === tab}
        onPress={() => onChange({ ...filters, tab })}
      />
    );
  }

  return (
    <>
      {renderTab('all')}
      {renderTab('low')}
      {sites.length > 1 && (
        <FilterChip
          label="Site"
          emptyLabel="All sites"
          options={listRecordOptions(sites)}
          values={filters.siteIds}
          onChange={(siteIds) => onChange({ ...filters, siteIds })}
        />
      )}
      {(itemsByTab.archived.length > 0 || filters.tab === 'archived') && renderTab('archived')}
    </>
  );
}
