import { memo, type ReactNode } from 'react';

import type { AssetFilters } from '../../domain/assets/listRows';
import { ASSET_STATUS_APPEARANCES, HEALTH_APPEARANCES } from '../../domain/assets/presentation';
import { SiteFilterChip } from '../organisation/SiteFilterChip';
import { FilterChip } from '../ui/FilterChip';
import { listEnumOptions } from '../ui/options';

type Props = { filters: Omit<AssetFilters, 'query'>; onChange(changes: Partial<AssetFilters>): void };

export const AssetFilterChips = memo(function AssetFilterChips({ filters, onChange }: Props): ReactNode {
  return (
    <>
      <SiteFilterChip
        emptyLabel="Site"
        values={filters.siteIds}
        onChange={(siteIds) => onChange({ siteIds })}
      />
      <FilterChip
        label="Status"
        options={listEnumOptions(ASSET_STATUS_APPEARANCES)}
        values={filters.statuses}
        onChange={(statuses) => onChange({ statuses })}
      />
      <FilterChip
        label="Health"
        options={listEnumOptions(HEALTH_APPEARANCES)}
        values={filters.badges}
        onChange={(badges) => onChange({ badges })}
      />
    </>
  );
});
