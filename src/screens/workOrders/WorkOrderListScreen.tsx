import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { ExportButton } from '../../components/exports/ExportButton';
import { NoMatchesState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { ListScreen } from '../../components/ui/ListScreen';
import { RecordList } from '../../components/ui/RecordList';
import { SectionHeading } from '../../components/ui/SectionHeading';
import type { Tab } from '../../components/ui/Tabs';
import { BulkActionBar } from '../../components/workOrderList/BulkActionBar';
import { EmptyWorkOrderList } from '../../components/workOrderList/EmptyWorkOrderList';
import { WorkOrderCard } from '../../components/workOrderList/WorkOrderCard';
import { WorkOrderFilterChips } from '../../components/workOrderList/WorkOrderFilterChips';
import { RunningJobBanner } from '../../components/workOrders/RunningJobBanner';
import { useSelectedRecordId } from '../../context/selectedRecord';
import { isManager } from '../../domain/permissions';
import {
  hasActiveFilters,
  listTabStatuses,
  NO_FILTERS,
  type ListTab,
} from '../../domain/workOrderList/listFilters';
import { isSection, type ListRow } from '../../domain/workOrderList/listRows';
import { useCurrentMember } from '../../hooks/organisation/useOrganisation';
import { useIsCollectionEmpty } from '../../hooks/records/useRecords';
import { useListFilters } from '../../hooks/useListFilters';
import { useWorkOrderRows } from '../../hooks/workOrderList/useWorkOrderRows';
import { useWorkOrderSelection } from '../../hooks/workOrderList/useWorkOrderSelection';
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
  const { filters, chipFilters, changeQuery, changeChipFilters, clearFilters } = useListFilters(NO_FILTERS);
  const { rows, mineCount, teamCount, isLoading, loadMore, now } = useWorkOrderRows(tab, filters);
  const selection = useWorkOrderSelection(rows);
  const isFirstRun = useIsCollectionEmpty('workOrders');

  const openWorkOrder = useCallback(
    (id: string) => navigation.navigate('WorkOrderDetail', { id }),
    [navigation],
  );

  function changeTab(nextTab: ListTab): void {
    setTab(nextTab);
    changeChipFilters({ statuses: [], assigneeIds: [] });
    selection.stopSelecting();
  }

  function renderRow({ item }: { item: ListRow }): ReactElement {
    if (isSection(item)) {
      return (
        <SectionHeading
          title={item.title}
          count={item.isPartial ? undefined : item.workOrders.length}
          tone={item.tone}
        />
      );
    }
    return (
      <WorkOrderCard
        workOrder={item}
        now={now}
        isSelected={item.id === selectedId}
        isChecked={selection.checkedIds?.has(item.id)}
        onPress={selection.checkedIds ? selection.toggleId : openWorkOrder}
      />
    );
  }

  const tabs: Tab<ListTab>[] = [
    { value: 'mine', label: 'Mine', count: mineCount },
    ...(isManager(member) ? [{ value: 'team' as const, label: 'Team', count: teamCount }] : []),
    { value: 'done', label: 'Done' },
  ];
  const exportFilters = {
    ...filters,
    statuses: filters.statuses.length > 0 ? filters.statuses : listTabStatuses(tab),
  };
  const listActions = (
    <>
      {isManager(member) && tab !== 'done' && (
        <IconButton
          icon={selection.checkedIds ? 'checkbox' : 'checkbox-outline'}
          label={selection.checkedIds ? 'Stop selecting' : 'Select'}
          color="primary"
          onPress={selection.checkedIds ? selection.stopSelecting : selection.startSelecting}
        />
      )}
      {tab !== 'mine' && <ExportButton kind="work_orders" filters={exportFilters} />}
    </>
  );
  const createAction = useMemo(
    () =>
      isManager(member)
        ? { label: 'New work order', onPress: () => navigation.navigate('NewWorkOrder') }
        : {
            label: 'Report a problem',
            shortLabel: 'Report',
            onPress: () => navigation.navigate('ReportProblem'),
          },
    [member, navigation],
  );

  return (
    <ListScreen
      title="Work orders"
      overline={`${isFirstRun ? 'Welcome' : getGreeting(now)}, ${getFirstName(member.displayName)}`}
      search={{
        label: 'Search work orders',
        value: filters.query,
        onChange: changeQuery,
      }}
      tabs={{ tabs, value: tab, onChange: changeTab }}
      banner={<RunningJobBanner />}
      filters={
        !isFirstRun && <WorkOrderFilterChips tab={tab} filters={chipFilters} onChange={changeChipFilters} />
      }
      listActions={!isFirstRun && listActions}
      createAction={createAction}
      footer={
        selection.checkedIds && (
          <BulkActionBar
            workOrders={selection.checkedWorkOrders}
            onSelectAll={selection.selectAll}
            onClose={selection.stopSelecting}
          />
        )
      }
    >
      <RecordList
        key={tab}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => (isSection(row) ? row.title : row.id)}
        getItemType={(row) => (isSection(row) ? 'section' : 'workOrder')}
        isLoading={isLoading}
        onEndReached={loadMore}
        emptyState={
          hasActiveFilters(filters) ? (
            <NoMatchesState onClear={clearFilters} />
          ) : (
            <EmptyWorkOrderList tab={tab} isFirstRun={isFirstRun} onChangeTab={changeTab} />
          )
        }
      />
    </ListScreen>
  );
}
