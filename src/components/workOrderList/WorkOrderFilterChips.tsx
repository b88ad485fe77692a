import type { ReactNode } from 'react';

import type { WorkOrderFilters } from '../../domain/workOrderList/listFilters';
import { PRIORITY_APPEARANCES, STATUS_APPEARANCES } from '../../domain/workOrders/presentation';
import { isClosed } from '../../domain/workOrders/transitions';
import { useAccessibleSites } from '../../hooks/organisation/useOrganisation';
import { useRecords } from '../../hooks/records/useRecords';
import type { ListTab } from '../../hooks/workOrderList/useWorkOrderRows';
import { compareText } from '../../utils/text';
import { FilterChip } from '../ui/FilterChip';
import { listEnumOptions, listRecordOptions } from '../ui/options';

type Props = { tab: ListTab; filters: WorkOrderFilters; onChange(filters: Partial<WorkOrderFilters>): void };

export function WorkOrderFilterChips({ tab, filters, onChange }: Props): ReactNode {
  const sites = useAccessibleSites();
  const memberOptions = useRecords('members')
    .map(({ id, displayName }) => ({ value: id, label: displayName }))
    .sort((left, right) => compareText(left.label, right.label));
  const statusOptions = listEnumOptions(STATUS_APPEARANCES).filter(
    ({ value }) => isClosed({ status: value }) === (tab === 'done'),
  );
  return (
    <>
      {sites.length > 1 && (
        <FilterChip
          label="Site"
          options={listRecordOptions(sites)}
          values={filters.siteIds}
          onChange={(siteIds) => onChange({ siteIds })}
        />
      )}
      <FilterChip
        label="Status"
        options={statusOptions}
        values={filters.statuses}
        onChange={(statuses) => onChange({ statuses })}
      />
      <FilterChip
        label="Priority"
        options={listEnumOptions(PRIORITY_APPEARANCES)}
        values={filters.priorities}
        onChange={(priorities) => onChange({ priorities })}
      />
      {tab !== 'mine' && (
        <FilterChip
          label="Assignee"
          options={memberOptions}
          values={filters.assigneeIds}
          onChange={(assigneeIds) => onChange({ assigneeIds })}
        />
      )}
    </>
  );
}
