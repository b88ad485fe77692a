import { useScheduleEntries } from './useScheduleEntries';
import { DAY_MS } from '../../utils/duration';
import { useNow } from '../useNow';

/** Counts the schedules whose work is overdue or due within 7 days. */
export function useSchedulesDueCount(): number {
  const horizon = useNow() + 7 * DAY_MS;
  return useScheduleEntries().filter(({ dueTime }) => dueTime <= horizon).length;
}
