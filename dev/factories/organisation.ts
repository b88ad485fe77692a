import type { Member, Organisation, Site } from '../../src/types/api';

export const CREATED_AT = '2026-01-05T08:00:00.000Z';
export const SYNCED_FIELDS = { changeSequence: 1, isHistory: false };

export const ORGANISATION: Organisation = {
  ...SYNCED_FIELDS,
  id: 'organisation-1',
  name: 'Clearwater Bottling',
  dailyEditLimit: 50,
  currency: 'GBP',
  hourlyRate: null,
  createdAt: CREATED_AT,
};

export const SITE: Site = {
  ...SYNCED_FIELDS,
  id: 'site-1',
  orgId: ORGANISATION.id,
  name: 'Riverside',
  timezone: 'UTC',
};

export function buildMember(id: string, fields: Partial<Member> = {}): Member {
  return {
    ...SYNCED_FIELDS,
    id,
    userId: id,
    orgId: ORGANISATION.id,
    displayName: 'Priya Nair',
    role: 'operator',
    isAdmin: false,
    isActive: true,
    siteIds: [SITE.id],
    managerId: null,
    email: `${id}@example.com`,
    ...fields,
  };
}

export const ADMIN = buildMember('admin-1', { displayName: 'Alex Admin', role: 'manager', isAdmin: true });
export const MANAGER = buildMember('manager-1', { displayName: 'Dana Okafor', role: 'manager' });
export const OPERATOR = buildMember('operator-1', { displayName: 'Luis Moreno', managerId: MANAGER.id });
