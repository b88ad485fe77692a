import { useMemo, type ReactNode } from 'react';

import { DateRangeChip } from './DateRangeChip';
import { OUTCOME_APPEARANCES } from '../../../domain/inspections/presentation';
import type { RecordFilters } from '../../../domain/inspections/recordFilters';
import { useNameLookup } from '../../../hooks/records/useNameLookup';
import { useRecords } from '../../../hooks/records/useRecords';
import { compareText } from '../../../utils/text';
import { SiteFilterChip } from '../../organisation/SiteFilterChip';
import { FilterChip } from '../../ui/FilterChip';
import { listEnumOptions, type Option } from '../../ui/options';

type Props = { filters: RecordFilters; onChange(filters: RecordFilters): void };

function sortOptions(options: Option[]): Option[] {
  return options.sort((left, right) => compareText(left.label, right.label));
}

export function RecordFilterChips({ filters, onChange }: Props): ReactNode {
  const getName = useNameLookup();
  const assets = useRecords('assets');
  const assetOptions = useMemo(
    () => sortOptions(assets.map(({ id, name, code }) => ({ value: id, label: name, description: code }))),
    [assets],
  );
  const templateOptions = sortOptions(
    useRecords('inspectionTemplates').map(({ id, name, siteId }) => ({
      value: id,
      label: name,
      description: getName(siteId),
    })),
  );
  const changeFilters = (changes: Partial<RecordFilters>): void => onChange({ ...filters, ...changes });
  return (
    <>
      <DateRangeChip range={filters} onChange={changeFilters} />
      <FilterChip
        label="Result"
        options={listEnumOptions(OUTCOME_APPEARANCES)}
        values={filters.outcomes}
        onChange={(outcomes) => changeFilters({ outcomes })}
      />
      <FilterChip
        label="Template"
        options={templateOptions}
        values={filters.templateIds}
        onChange={(templateIds) => changeFilters({ templateIds })}
      />
      <FilterChip
        label="Asset"
        options={assetOptions}
        values={filters.assetIds}
        onChange={(assetIds) => changeFilters({ assetIds })}
      />
      <SiteFilterChip values={filters.siteIds} onChange={(siteIds) => changeFilters({ siteIds })} />
    </>
  );
}
