import { memo, type ReactNode } from 'react';

import { listTabStatuses, type ListTab, type WorkOrderFilters } from '../../domain/workOrderList/listFilters';
import { PRIORITY_APPEARANCES, STATUS_APPEARANCES } from '../../domain/workOrders/presentation';
import { useRecords } from '../../hooks/records/useRecords';
import { compareText } from '../../utils/text';
import { SiteFilterChip } from '../organisation/SiteFilterChip';
import { FilterChip } from '../ui/FilterChip';
import { listEnumOptions, listRecordOptions } from '../ui/options';

type Props = {
  tab: ListTab;
  filters: Omit<WorkOrderFilters, 'query'>;
  onChange(filters: Partial<WorkOrderFilters>): void;
};

export const WorkOrderFilterChips = memo(function WorkOrderFilterChips({
  tab,
  filters,
  onChange,
}: Props): ReactNode {
  const statusOptions = listEnumOptions(STATUS_APPEARANCES).filter(({ value }) =>
    listTabStatuses(tab).includes(value),
  );
  return (
    <>
      <SiteFilterChip values={filters.siteIds} onChange={(siteIds) => onChange({ siteIds })} />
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
        <AssigneeChips
          assigneeIds={filters.assigneeIds}
          onChange={(assigneeIds) => onChange({ assigneeIds })}
        />
      )}
    </>
  );
});

/** Choosing a team filters by its members. */
function AssigneeChips({
  assigneeIds,
  onChange,
}: {
  assigneeIds: string[];
  onChange(ids: string[]): void;
}): ReactNode {
  const teams = useRecords('teams').filter(({ memberIds }) => memberIds.length > 0);
  const selectedTeam = teams.find(({ memberIds }) => memberIds.join() === assigneeIds.join());
  const memberOptions = useRecords('members')
    .map(({ id, displayName }) => ({ value: id, label: displayName }))
    .sort((left, right) => compareText(left.label, right.label));
  return (
    <>
      <FilterChip label="Assignee" options={memberOptions} values={assigneeIds} onChange={onChange} />
      {teams.length > 0 && (
        <FilterChip
          label="Team"
          isMultiple={false}
          options={listRecordOptions(teams)}
          values={selectedTeam ? [selectedTeam.id] : []}
          onChange={([teamId]) => onChange(teams.find(({ id }) => id === teamId)?.memberIds ?? [])}
        />
      )}
    </>
  );
}
