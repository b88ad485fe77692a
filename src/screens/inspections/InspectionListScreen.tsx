import { useNavigation } from '@react-navigation/native';
import { useState, useMemo, type ReactNode } from 'react';

import { DueList } from '../../components/inspections/DueList';
import { NoTemplatesState } from '../../components/inspections/NoTemplatesState';
import { InspectionRecordList } from '../../components/inspections/records/InspectionRecordList';
import { RecordFilterChips } from '../../components/inspections/records/RecordFilterChips';
import { SiteFilterChip } from '../../components/organisation/SiteFilterChip';
import { Chip } from '../../components/ui/Chip';
import { NoMatchesState } from '../../components/ui/EmptyState';
import { ListScreen } from '../../components/ui/ListScreen';
import { filterDueEntries, needsAttention } from '../../domain/inspections/dueList';
import { NO_RECORD_FILTERS } from '../../domain/inspections/recordFilters';
import { isManager } from '../../domain/permissions';
import { useDueEntries } from '../../hooks/inspections/useDueEntries';
import { useCurrentMember } from '../../hooks/organisation/useOrganisation';
import { useNow } from '../../hooks/useNow';

type InspectionTab = 'due' | 'records';

export function InspectionListScreen(): ReactNode {
  const navigation = useNavigation();
  const member = useCurrentMember();
  const now = useNow();
  const allEntries = useDueEntries();
  const [tab, setTab] = useState<InspectionTab>('due');
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_RECORD_FILTERS);
  const { siteIds } = filters;
  const entries = useMemo(
    () => filterDueEntries(allEntries, { query, siteIds }),
    [allEntries, query, siteIds],
  );

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    setTab('due');
  }

  function changeTab(nextTab: InspectionTab): void {
    setQuery('');
    setTab(nextTab);
  }

  function clearFilters(): void {
    setQuery('');
    setFilters(NO_RECORD_FILTERS);
  }

  const dueChips = allEntries.length > 0 && (
    <>
      <SiteFilterChip values={siteIds} onChange={(ids) => setFilters({ ...filters, siteIds: ids })} />
      {isManager(member) && (
        <Chip
          label="Templates"
          trailingIcon="chevron-forward"
          onPress={() => navigation.navigate('InspectionTemplateList')}
        />
      )}
    </>
  );
  return (
    <ListScreen<InspectionTab>
      title="Inspections"
      overline="Safety and compliance"
      search={{ label: 'Find an inspection to do', value: query, onChange: changeQuery }}
      tabs={{
        tabs: [
          {
            value: 'due',
            label: 'To do',
            count: entries.filter((entry) => needsAttention(entry, now)).length,
          },
          { value: 'records', label: 'Records' },
        ],
        value: tab,
        onChange: changeTab,
      }}
      filters={tab === 'due' ? dueChips : <RecordFilterChips filters={filters} onChange={setFilters} />}
      createAction={
        isManager(member) && tab === 'due'
          ? { label: 'New template', onPress: () => navigation.navigate('NewInspectionTemplate') }
          : undefined
      }
    >
      {tab === 'due' ? (
        <DueList
          entries={entries}
          now={now}
          emptyState={
            allEntries.length > 0 ? <NoMatchesState onClear={clearFilters} /> : <NoTemplatesState />
          }
        />
      ) : (
        <InspectionRecordList filters={filters} onClearFilters={clearFilters} />
      )}
    </ListScreen>
  );
}
