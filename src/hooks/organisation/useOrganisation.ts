import { useMemo } from 'react';

import { useSignedInMember } from '../../context/services';
import { canAccessSite } from '../../domain/permissions';
import type { Member, Organisation, Site } from '../../types/api';
import { DEVICE_TIMEZONE } from '../../utils/dates';
import { sortByName } from '../../utils/sorting';
import { compareText } from '../../utils/text';
import { useRecord, useRecords } from '../records/useRecords';

export function useCurrentMember(): Member {
  const { member } = useSignedInMember();
  return useRecord('members', member.id) ?? member;
}

export function useOrganisation(): Organisation | undefined {
  return useRecord('organisations', useSignedInMember().member.orgId);
}

export function useCurrency(): string {
  return useOrganisation()?.currency ?? 'USD';
}

/** Returns the sites that the current member works at, by name. */
export function useAccessibleSites(): Site[] {
  const member = useCurrentMember();
  const sites = useRecords('sites');
  return useMemo(() => sortByName(sites.filter((site) => canAccessSite(member, site.id))), [sites, member]);
}

/** Returns the site that a new record starts with: the first one that the member was given. */
export function useDefaultSiteId(): string {
  const { siteIds } = useCurrentMember();
  const [firstSite] = useAccessibleSites();
  return siteIds[0] ?? firstSite?.id ?? '';
}

/** Returns the active members who can be assigned work at `siteId`, by name. */
export function useSiteMembers(siteId: string): Member[] {
  const members = useRecords('members');
  return useMemo(
    () =>
      members
        .filter((member) => member.isActive && canAccessSite(member, siteId))
        .sort((left, right) => compareText(left.displayName, right.displayName)),
    [members, siteId],
  );
}

export function useSiteTimezone(siteId: string | null | undefined): string {
  return useRecord('sites', siteId)?.timezone ?? DEVICE_TIMEZONE;
}
