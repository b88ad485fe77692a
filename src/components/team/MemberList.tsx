import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getMemberRowLabel, MemberCard } from './MemberCard';
import { MEMBER_COLUMNS } from './memberColumns';
import { canAccessSite } from '../../domain/permissions';
import { useMemberRows, type MemberRow } from '../../hooks/team/useMembers';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { spacing } from '../../theme/tokens';
import { createSearchMatcher, normaliseSearchText } from '../../utils/text';
import { SiteFilterChip } from '../organisation/SiteFilterChip';
import { Chip, ChipBar } from '../ui/Chip';
import { DataTable } from '../ui/DataTable';
import { NoMatchesState } from '../ui/EmptyState';
import { SearchField } from '../ui/fields/SearchField';
import { Column } from '../ui/Layout';
import { RecordList } from '../ui/RecordList';
import { SearchQueryContext } from '../ui/useListScrollReset';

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
  const { isPhone, isDesktop } = useBreakpoint();
  const members = useMemberRows();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const matches = filterMembers(members, filters);
  const inactiveCount = members.filter(({ isActive }) => !isActive).length;
  const emptyState = <NoMatchesState onClear={() => setFilters(DEFAULT_FILTERS)} />;
  const openMember = ({ id }: MemberRow): void => navigation.navigate('MemberDetail', { id });

  return (
    <Column grow style={!isPhone && styles.wide}>
      <Column gap="sm" style={styles.filters}>
        <SearchField
          label="Search by name or e-mail"
          value={filters.query}
          onChange={(query) => setFilters({ ...filters, query })}
        />
        <ChipBar>
          <SiteFilterChip
            values={filters.siteIds}
            onChange={(siteIds) => setFilters({ ...filters, siteIds })}
          />
          {inactiveCount > 0 && (
            <Chip
              role="checkbox"
              label={`Deactivated ${inactiveCount}`}
              isSelected={!filters.isActive}
              onPress={() => setFilters({ ...filters, isActive: !filters.isActive })}
            />
          )}
        </ChipBar>
      </Column>
      <SearchQueryContext value={filters.query}>
        {isDesktop ? (
          <Column grow style={styles.table}>
            <DataTable
              items={matches}
              columns={MEMBER_COLUMNS}
              getRowLabel={getMemberRowLabel}
              onPressRow={openMember}
              emptyState={emptyState}
            />
          </Column>
        ) : (
          <RecordList
            data={matches}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <MemberCard member={item} onPress={() => openMember(item)} />}
            emptyState={emptyState}
          />
        )}
      </SearchQueryContext>
    </Column>
  );
}

const styles = StyleSheet.create({
  wide: { paddingHorizontal: spacing.sm },
  filters: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  table: { padding: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xl },
});
