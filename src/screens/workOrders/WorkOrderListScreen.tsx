import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';

import { NoMatchesState } from '../../components/ui/EmptyState';
import { ListScreen } from '../../components/ui/ListScreen';
import { RecordList } from '../../components/ui/RecordList';
import { SectionHeading } from '../../components/ui/SectionHeading';
import type { Tab } from '../../components/ui/Tabs';
import { EmptyWorkOrderList } from '../../components/workOrderList/EmptyWorkOrderList';
import { WorkOrderCard } from '../../components/workOrderList/WorkOrderCard';
import { WorkOrderFilterChips } from '../../components/workOrderList/WorkOrderFilterChips';
import { useSelectedRecordId } from '../../context/selectedRecord';
import { isManager } from '../../domain/permissions';
import { hasActiveFilters, NO_FILTERS, type WorkOrderFilters } from '../../domain/workOrderList/listFilters';
import { isSection, type ListRow } from '../../domain/workOrderList/listRows';
import { useCurrentMember } from '../../hooks/organisation/useOrganisation';
import { useIsCollectionEmpty } from '../../hooks/records/useRecords';
import { useWorkOrderRows, type ListTab } from '../../hooks/workOrderList/useWorkOrderRows';
import { getFirstName } from '../../utils/text';

function getGreeting(now: number): string {
  const hour = new Date(now).getHours();
  if (hour < 12) return 'Good morning';
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

export function WorkOrderListScreen(): ReactNode {
  const navigation = useNavigation();
  const member = useCurrentMember();
  const selectedId = useSelectedRecordId();
  const [tab, setTab] = useState<ListTab>('mine');
  const [filters, setFilters] = useState(NO_FILTERS);
  const { rows, mineCount, teamCount, isLoading, now } = useWorkOrderRows(tab, filters);
  const isFirstRun = useIsCollectionEmpty('workOrders');

  const tabs: Tab<ListTab>[] = [
    { value: 'mine', label: 'Mine', count: mineCount },
    ...(isManager(member) ? [{ value: 'team' as const, label: 'Team', count: teamCount }] : []),
    { value: 'done', label: 'Done' },
  ];
  const changeFilters = (changes: Partial<WorkOrderFilters>): void => setFilters({ ...filters, ...changes });
  const openWorkOrder = useCallback(
    (id: string) => navigation.navigate('WorkOrderDetail', { id }),
    [navigation],
  );

  function changeTab(nextTab: ListTab): void {
    setTab(nextTab);
    changeFilters({ statuses: [], assigneeIds: [] });
  }

  function renderRow({ item }: { item: ListRow }): ReactElement {
    if (isSection(item))
      return <SectionHeading title={item.title} count={item.workOrders.length} tone={item.tone} />;
    return (
      <WorkOrderCard workOrder={item} now={now} isSelected={item.id === selectedId} onPress={openWorkOrder} />
    );
  }

  return (
    <ListScreen
      title="Work orders"
      overline={`${isFirstRun ? 'Welcome' : getGreeting(now)}, ${getFirstName(member.displayName)}`}
      search={{
        label: 'Search work orders',
        value: filters.query,
        onChange: (query) => changeFilters({ query }),
      }}
      tabs={{ tabs, value: tab, onChange: changeTab }}
      filters={!isFirstRun && <WorkOrderFilterChips tab={tab} filters={filters} onChange={changeFilters} />}
      createAction={
        isManager(member)
          ? { label: 'New work order', onPress: () => navigation.navigate('NewWorkOrder') }
          : undefined
      }
    >
      <RecordList
        key={tab}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => (isSection(row) ? row.title : row.id)}
        getItemType={(row) => (isSection(row) ? 'section' : 'workOrder')}
        isLoading={isLoading}
        emptyState={
          hasActiveFilters(filters) ? (
            <NoMatchesState onClear={() => setFilters(NO_FILTERS)} />
          ) : (
            <EmptyWorkOrderList tab={tab} isFirstRun={isFirstRun} onChangeTab={changeTab} />
          )
        }
      />
    </ListScreen>
  );
}
