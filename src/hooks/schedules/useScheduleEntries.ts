import { useMemo } from 'react';

import { listScheduleEntries, type ScheduleEntry } from '../../domain/schedules/scheduleList';
import { useRecordMap, useRecords } from '../records/useRecords';

export function useScheduleEntries(): ScheduleEntry[] {
  const schedules = useRecords('schedules');
  const assets = useRecordMap('assets');
  const workOrders = useRecordMap('workOrders');
  return useMemo(() => listScheduleEntries(schedules, assets, workOrders), [schedules, assets, workOrders]);
}
