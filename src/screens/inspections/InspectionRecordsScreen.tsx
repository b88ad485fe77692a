import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { InspectionRecordList } from '../../components/inspections/records/InspectionRecordList';
import { RecordFilterChips } from '../../components/inspections/records/RecordFilterChips';
import { ChipBar } from '../../components/ui/Chip';
import { Column } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { NO_RECORD_FILTERS, type RecordFilters } from '../../domain/inspections/recordFilters';
import { spacing } from '../../theme/tokens';
import type { ScreenPropsOf } from '../../types/navigation';

export function InspectionRecordsScreen({ route }: ScreenPropsOf<'InspectionRecords'>): ReactNode {
  const { assetId, templateId } = route.params ?? {};
  const [filters, setFilters] = useState<RecordFilters>({
    ...NO_RECORD_FILTERS,
    assetIds: assetId ? [assetId] : [],
    templateIds: templateId ? [templateId] : [],
  });
  return (
    <Screen title="Inspection records" isScrollable={false}>
      <Column style={styles.filters}>
        <ChipBar>
          <RecordFilterChips filters={filters} onChange={setFilters} />
        </ChipBar>
      </Column>
      <InspectionRecordList filters={filters} onClearFilters={() => setFilters(NO_RECORD_FILTERS)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm } });
