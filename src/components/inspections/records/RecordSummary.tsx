import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { OUTCOME_APPEARANCES } from '../../../domain/inspections/presentation';
import {
  getOutcome,
  hasRecordFilters,
  isRun,
  type RecordFilters,
} from '../../../domain/inspections/recordFilters';
import type { InspectionRecord, Outcome } from '../../../domain/inspections/types';
import { spacing } from '../../../theme/tokens';
import { groupItems } from '../../../utils/arrays';
import { formatNumber } from '../../../utils/numbers';
import { ExportButton } from '../../exports/ExportButton';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';
import { PdfButton } from '../PdfButton';

const COUNTED_OUTCOMES: Outcome[] = ['pass', 'fail', 'missed', 'voided'];

export function RecordSummary({
  records,
  filters,
}: {
  records: InspectionRecord[];
  filters: RecordFilters;
}): ReactNode {
  const recordsByOutcome = useMemo(() => groupItems(records, getOutcome), [records]);
  const runIds = hasRecordFilters(filters) ? records.filter(isRun).map(({ id }) => id) : undefined;
  // A result that the filters exclude must not read as zero.
  const outcomes = filters.outcomes.length > 0 ? filters.outcomes : COUNTED_OUTCOMES;
  return (
    <Card style={styles.card}>
      <Row gap="sm" wrap>
        {outcomes.map((outcome) => (
          <Column key={outcome} accessible style={styles.count}>
            <AppText variant="title" tone={OUTCOME_APPEARANCES[outcome].tone}>
              {formatNumber(recordsByOutcome.get(outcome)?.length ?? 0)}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {OUTCOME_APPEARANCES[outcome].label}
            </AppText>
          </Column>
        ))}
      </Row>
      <Row gap="sm">
        <Column grow>
          <PdfButton
            subject="inspection records"
            request={{ method: 'post', url: '/inspection-records/pdf', data: filters }}
          />
        </Column>
        <ExportButton kind="inspection_runs" filters={{ ids: runIds }} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.sm },
  count: { flexGrow: 1 },
});
