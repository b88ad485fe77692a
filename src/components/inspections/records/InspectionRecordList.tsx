import { useMemo, type ReactNode } from 'react';

import { RecordCard } from './RecordCard';
import { RecordSummary } from './RecordSummary';
import {
  filterRecords,
  hasRecordFilters,
  isRun,
  type RecordFilters,
} from '../../../domain/inspections/recordFilters';
import { useAccessibleSites } from '../../../hooks/organisation/useOrganisation';
import { useRecordsWithHistory } from '../../../hooks/records/useRecords';
import { useNow } from '../../../hooks/useNow';
import { EmptyState, NoMatchesState } from '../../ui/EmptyState';
import { RecordList } from '../../ui/RecordList';

type Props = { filters: RecordFilters; onClearFilters(): void };

export function InspectionRecordList({ filters, onClearFilters }: Props): ReactNode {
  const now = useNow();
  const sites = useAccessibleSites();
  const runs = useRecordsWithHistory('inspectionRuns');
  const misses = useRecordsWithHistory('missedInspections');
  const records = useMemo(
    () => filterRecords([...runs.records, ...misses.records], filters, sites),
    [runs.records, misses.records, filters, sites],
  );
  const isLoading = runs.isLoading || misses.isLoading;
  return (
    <RecordList
      data={records}
      renderItem={({ item }) => <RecordCard record={item} now={now} />}
      keyExtractor={({ id }) => id}
      getItemType={(record) => (isRun(record) ? 'run' : 'miss')}
      isLoading={isLoading}
      ListHeaderComponent={
        records.length > 0 && !isLoading ? <RecordSummary records={records} filters={filters} /> : null
      }
      emptyState={
        hasRecordFilters(filters) ? (
          <NoMatchesState onClear={onClearFilters} />
        ) : (
          <EmptyState
            icon="document-text"
            title="No records yet"
            message="Every submitted or missed inspection is kept here."
          />
        )
      }
    />
  );
}
