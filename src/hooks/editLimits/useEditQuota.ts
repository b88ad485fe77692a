import { useMemo } from 'react';

import { isCountedEdit } from '../../domain/editLimits/editQuota';
import { isManager } from '../../domain/permissions';
import { listLimitRejectedIds } from '../../store/editLimitConflicts';
import { listPendingMutations } from '../../store/pendingChanges';
import { getLocalDate } from '../../utils/calendarDates';
import { useCurrentMember, useOrganisation, useSiteTimezone } from '../organisation/useOrganisation';
import { useRecords, useReplicaState } from '../records/useRecords';
import { useNow } from '../useNow';

export type EditQuota = {
  /** Infinity for a manager. */
  limit: number;
  /** The edits that the server has counted on the site's current date. */
  countedEditCount: number;
  pendingEditCount: number;
  rejectedIds: string[];
};

export function useEditQuota(siteId: string): EditQuota {
  const member = useCurrentMember();
  const organisation = useOrganisation();
  const now = useNow();
  const timezone = useSiteTimezone(siteId);
  const siteDate = useMemo(() => getLocalDate(now, timezone), [now, timezone]);
  const counter = useRecords('editCounters').find(
    ({ userId, date }) => userId === member.id && date === siteDate,
  );
  const queue = useReplicaState((state) => state.queue);
  return {
    limit: organisation && !isManager(member) ? organisation.dailyEditLimit : Infinity,
    countedEditCount: counter?.count ?? 0,
    pendingEditCount: listPendingMutations(queue).filter(isCountedEdit).length,
    rejectedIds: listLimitRejectedIds(queue),
  };
}
