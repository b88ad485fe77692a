import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { SiteFilterChip } from '../../components/organisation/SiteFilterChip';
import { ScheduleCard } from '../../components/schedules/ScheduleCard';
import { EmptyState, NoMatchesState } from '../../components/ui/EmptyState';
import { PaneListScreen } from '../../components/ui/PaneListScreen';
import { RecordList } from '../../components/ui/RecordList';
import { isManager } from '../../domain/permissions';
import { useAccessibleSites, useCurrentMember } from '../../hooks/organisation/useOrganisation';
import { useScheduleEntries } from '../../hooks/schedules/useScheduleEntries';
import { useNow } from '../../hooks/useNow';
import { matchesSelection } from '../../utils/arrays';
import { createSearchMatcher, normaliseSearchText } from '../../utils/text';

export function ScheduleListScreen(): ReactNode {
  const navigation = useNavigation();
  const sites = useAccessibleSites();
  const entries = useScheduleEntries();
  const now = useNow();
  const [query, setQuery] = useState('');
  const [siteIds, setSiteIds] = useState<string[]>([]);
  const createAction = isManager(useCurrentMember())
    ? { label: 'New schedule', onPress: () => navigation.navigate('NewSchedule') }
    : undefined;

  const matchesQuery = createSearchMatcher(query);
  const matches = entries.filter(
    ({ schedule, assetNames }) =>
      matchesSelection(siteIds, schedule.siteId) &&
      matchesQuery(normaliseSearchText([schedule.title, ...assetNames].join(' '))),
  );

  function clearFilters(): void {
    setQuery('');
    setSiteIds([]);
  }

  return (
    <PaneListScreen
      title="Schedules"
      search={{ label: 'Search schedules', value: query, onChange: setQuery }}
      filters={sites.length > 1 && <SiteFilterChip values={siteIds} onChange={setSiteIds} />}
      createAction={createAction}
    >
      <RecordList
        data={matches}
        keyExtractor={({ schedule }) => schedule.id}
        renderItem={({ item }) => <ScheduleCard entry={item} now={now} />}
        emptyState={
          entries.length > 0 ? (
            <NoMatchesState onClear={clearFilters} />
          ) : (
            <EmptyState
              icon="repeat"
              title="No schedules yet"
              message="A schedule creates work orders by date or by meter, before things break."
              action={createAction && { ...createAction, label: 'Create a schedule', icon: 'add' }}
            />
          )
        }
      />
    </PaneListScreen>
  );
}
