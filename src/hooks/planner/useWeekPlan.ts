import { useMemo } from 'react';

import { listWeekDays } from '../../domain/planner/plannerDates';
import { buildWeekPlan, type WeekPlan } from '../../domain/planner/weekPlan';
import { matchesSelection } from '../../utils/arrays';
import { getLocalDate } from '../../utils/calendarDates';
import { DEVICE_TIMEZONE } from '../../utils/dates';
import { useAccessibleSites } from '../organisation/useOrganisation';
import { useRecordMap, useRecords } from '../records/useRecords';

/** Plans the week `weekOffset` weeks from now at `siteIds`, or at all the member's sites if it is empty. */
export function useWeekPlan(weekOffset: number, siteIds: string[], now: number): WeekPlan {
  const workOrders = useRecords('workOrders');
  const members = useRecordMap('members');
  const accessibleSites = useAccessibleSites();
  return useMemo(() => {
    const sites = accessibleSites.filter(({ id }) => matchesSelection(siteIds, id));
    const weekDays = listWeekDays(getLocalDate(now, sites[0]?.timezone ?? DEVICE_TIMEZONE), weekOffset);
    return buildWeekPlan({ workOrders, members, sites, weekDays, now });
  }, [workOrders, members, accessibleSites, siteIds, weekOffset, now]);
}
