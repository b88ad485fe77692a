import type { Member } from '../types/api';

export type AccessLevel = 'member' | 'manager' | 'admin';

export function isManager(member: Member): boolean {
  return member.role === 'manager';
}

export function hasAccessLevel(member: Member, level: AccessLevel): boolean {
  return { member: true, manager: isManager(member), admin: member.isAdmin }[level];
}

export function canAccessSite(member: Member, siteId: string): boolean {
  return member.isAdmin || member.siteIds.includes(siteId);
}

export function getRoleLabel({ role, isAdmin }: Pick<Member, 'role' | 'isAdmin'>): string {
  if (isAdmin) return 'Admin';
  return role === 'manager' ? 'Manager' : 'Technician';
}
