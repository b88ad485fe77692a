import { useMemo } from 'react';

import { useClosedWorkOrders } from './useClosedWorkOrders';
import {
  createWorkOrderMatcher,
  getSearchText,
  type ListTab,
  type WorkOrderFilters,
} from '../../domain/workOrderList/listFilters';
import {
  compareByDueDate,
  flattenSections,
  groupByClosedDate,
  groupByDueDate,
  type ListRow,
} from '../../domain/workOrderList/listRows';
import { isClosed } from '../../domain/workOrders/transitions';
import { DEVICE_TIMEZONE } from '../../utils/dates';
import { createSearchMatcher } from '../../utils/text';
import { useCurrentMember } from '../organisation/useOrganisation';
import { useRecordMap, useRecords } from '../records/useRecords';
import { useNow } from '../useNow';

type WorkOrderRows = {
  rows: ListRow[];
  mineCount: number;
  teamCount: number;
  isLoading: boolean;
  loadMore(): void;
  now: number;
};

export function useWorkOrderRows(tab: ListTab, filters: WorkOrderFilters): WorkOrderRows {
  const { userId } = useCurrentMember();
  const now = useNow();
  const sites = useRecordMap('sites');
  const assets = useRecordMap('assets');
  const activeRecords = useRecords('workOrders');
  const { records: closedWork, isLoading, hasMore, loadMore } = useClosedWorkOrders(filters, tab === 'done');

  const openWork = useMemo(
    () => activeRecords.filter((workOrder) => !isClosed(workOrder)).sort(compareByDueDate),
    [activeRecords],
  );
  const isSearching = filters.query !== '';
  // A keystroke scans these texts, and touches only the records that match.
  const searchTexts = useMemo(
    () => (isSearching ? openWork.map((workOrder) => getSearchText(workOrder, assets)) : null),
    [isSearching, openWork, assets],
  );
  const teamWork = useMemo(() => {
    const matchesQuery = createSearchMatcher(filters.query);
    const matches = searchTexts
      ? openWork.filter((_, index) => matchesQuery(searchTexts[index] ?? ''))
      : openWork;
    return matches.filter(createWorkOrderMatcher({ ...filters, query: '' }, assets));
  }, [openWork, searchTexts, filters, assets]);
  const ownWork = useMemo(
    () => teamWork.filter(({ assigneeIds }) => assigneeIds.includes(userId)),
    [teamWork, userId],
  );

  const rows = useMemo(() => {
    const clock = { now, getTimezone: (siteId: string) => sites.get(siteId)?.timezone ?? DEVICE_TIMEZONE };
    if (tab === 'done') return flattenSections(groupByClosedDate(closedWork, clock, hasMore));
    if (tab === 'team') return flattenSections(groupByDueDate(teamWork, clock));
    const unassignedWork = teamWork.filter(({ assigneeIds }) => assigneeIds.length === 0);
    return flattenSections([
      ...groupByDueDate(ownWork, clock),
      { title: 'Unassigned', workOrders: unassignedWork },
    ]);
  }, [tab, now, sites, closedWork, hasMore, teamWork, ownWork]);

  return { rows, mineCount: ownWork.length, teamCount: teamWork.length, isLoading, loadMore, now };
}
