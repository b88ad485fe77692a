import type { Appearance } from '../../theme/appearance';
import type { Member, Site } from '../../types/api';
import { canAccessSite, getRoleLabel, isManager } from '../permissions';

export type RoleChoice = Member['role'] | 'admin';

export function getRoleChoice({ role, isAdmin }: Member): RoleChoice {
  return isAdmin ? 'admin' : role;
}

export function parseRoleChoice(choice: RoleChoice): Pick<Member, 'role' | 'isAdmin'> {
  return { role: choice === 'operator' ? 'operator' : 'manager', isAdmin: choice === 'admin' };
}

export function getMemberAppearance(member: Member): Appearance {
  const label = getRoleLabel(member);
  if (!member.isActive) return { label: 'Deactivated', tone: 'grey', icon: 'ban' };
  if (member.isAdmin) return { label, tone: 'violet', icon: 'key' };
  return isManager(member)
    ? { label, tone: 'green', icon: 'briefcase' }
    : { label, tone: 'blue', icon: 'construct' };
}

export function formatMemberSites(member: Member, sites: ReadonlyMap<string, Site>): string {
  return member.isAdmin ? 'All sites' : formatSiteNames(member.siteIds, sites);
}

export function formatSiteNames(siteIds: string[], sites: ReadonlyMap<string, Site>): string {
  return siteIds.flatMap((id) => sites.get(id)?.name ?? []).join(', ') || 'No sites';
}

export function isMemberInScope(viewer: Member, member: Member): boolean {
  const sharesSite = member.isAdmin || member.siteIds.some((id) => canAccessSite(viewer, id));
  return viewer.isAdmin || sharesSite || [member.id, member.managerId].includes(viewer.id);
}

export function canChangeRole(viewer: Member, member: Member): boolean {
  if (viewer.isAdmin) return true;
  return (
    member.id !== viewer.id && !member.isAdmin && member.siteIds.every((id) => canAccessSite(viewer, id))
  );
}
