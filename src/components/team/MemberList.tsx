import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { getMemberRowLabel, MemberCard } from './MemberCard';
import { MEMBER_COLUMNS } from './memberColumns';
import { canAccessSite } from '../../domain/permissions';
import { useMemberRows, type MemberRow } from '../../hooks/team/useMembers';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { createSearchMatcher, normaliseSearchText } from '../../utils/text';
import { SiteFilterChip } from '../organisation/SiteFilterChip';
import { Chip } from '../ui/Chip';
import { DataTable } from '../ui/DataTable';
import { NoMatchesState } from '../ui/EmptyState';
import { FilteredListLayout } from '../ui/FilteredListLayout';
import { RecordList } from '../ui/RecordList';

type Filters = { query: string; siteIds: string[]; isActive: boolean };

const DEFAULT_FILTERS: Filters = { query: '', siteIds: [], isActive: true };

function filterMembers(members: MemberRow[], { query, siteIds, isActive }: Filters): MemberRow[] {
  const matchesQuery = createSearchMatcher(query);
  return members.filter(
    (member) =>
      member.isActive === isActive &&
      (siteIds.length === 0 || siteIds.some((siteId) => canAccessSite(member, siteId))) &&
      matchesQuery(normaliseSearchText(`${member.displayName} ${member.email ?? ''}`)),
  );
}

export function MemberList(): ReactNode {
  const navigation = useNavigation();
  const { isPhone } = useBreakpoint();
  const members = useMemberRows();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const matches = filterMembers(members, filters);
  const inactiveCount = members.filter(({ isActive }) => !isActive).length;
  const emptyState = <NoMatchesState onClear={() => setFilters(DEFAULT_FILTERS)} />;
  const openMember = ({ id }: MemberRow): void => navigation.navigate('MemberDetail', { id });

  const search = {
    label: 'Search by name or e-mail',
    value: filters.query,
    onChange: (query: string) => setFilters({ ...filters, query }),
  };
  const chips = (
    <>
      <SiteFilterChip values={filters.siteIds} onChange={(siteIds) => setFilters({ ...filters, siteIds })} />
      {inactiveCount > 0 && (
        <Chip
          role="checkbox"
          label={`Deactivated ${inactiveCount}`}
          isSelected={!filters.isActive}
          onPress={() => setFilters({ ...filters, isActive: !filters.isActive })}
        />
      )}
    </>
  );

  return (
    <FilteredListLayout search={search} chips={chips}>
      {isPhone ? (
        <RecordList
          data={matches}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <MemberCard member={item} onPress={() => openMember(item)} />}
          emptyState={emptyState}
        />
      ) : (
        <DataTable
          items={matches}
          columns={MEMBER_COLUMNS}
          getRowLabel={getMemberRowLabel}
          onPressRow={openMember}
          emptyState={emptyState}
        />
      )}
    </FilteredListLayout>
  );
}
