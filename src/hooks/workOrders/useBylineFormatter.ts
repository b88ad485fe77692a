import { formatDayAndTime } from '../../utils/dates';
import { useSiteTimezone } from '../organisation/useOrganisation';
import { useNameLookup } from '../records/useNameLookup';
import { useNow } from '../useNow';

/** Returns a function that formats who did something and when, as "Luis Moreno · Today 09:36". */
export function useBylineFormatter(siteId: string): (userId: string | null, occurredAt: string) => string {
  const now = useNow();
  const timezone = useSiteTimezone(siteId);
  const getName = useNameLookup();
  return (userId, occurredAt) =>
    `${userId ? getName(userId) : 'Tappet'} · ${formatDayAndTime(occurredAt, timezone, now)}`;
}
