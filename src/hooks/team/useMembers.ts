import { useMemo } from 'react';

import { getCurrentEditCount } from '../../domain/editLimits/editQuota';
import { isManager } from '../../domain/permissions';
import { formatMemberSites, isMemberInScope } from '../../domain/team/members';
import { isClosed } from '../../domain/workOrders/transitions';
import type { Member, WorkOrder } from '../../types/api';
import { compareText } from '../../utils/text';
import { useCurrentMember } from '../organisation/useOrganisation';
import { useRecordMap, useRecords } from '../records/useRecords';
import { useNow } from '../useNow';

export type MemberRow = Member & {
  siteNames: string;
  managerName: string | undefined;
  /** Null for a member whom the daily edit limit does not apply to. */
  editCount: number | null;
};

/** Returns the members of the current manager's sites and those who report to them, by name. */
export function useScopedMembers(): Member[] {
  const viewer = useCurrentMember();
  const members = useRecords('members');
  return useMemo(
    () =>
      members
        .filter((member) => isMemberInScope(viewer, member))
        .sort((left, right) => compareText(left.displayName, right.displayName)),
    [members, viewer],
  );
}

export function useMemberRows(): MemberRow[] {
  const members = useRecordMap('members');
  const sites = useRecordMap('sites');
  const counters = useRecords('editCounters');
  const now = useNow();
  return useScopedMembers().map((member) => ({
    ...member,
    siteNames: formatMemberSites(member, sites),
    managerName: members.get(member.managerId ?? '')?.displayName,
    editCount: member.isActive && !isManager(member) ? getCurrentEditCount(counters, member.id, now) : null,
  }));
}

export function useAssignedWorkOrders(assigneeId: string): WorkOrder[] {
  const workOrders = useRecords('workOrders');
  return useMemo(
    () =>
      workOrders
        .filter((workOrder) => !isClosed(workOrder) && workOrder.assigneeIds.includes(assigneeId))
        .sort((left, right) => left.number - right.number),
    [workOrders, assigneeId],
  );
}
