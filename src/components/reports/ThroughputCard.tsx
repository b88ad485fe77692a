import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { NO_DATA } from '../../domain/reports/formatting';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import type { ColorName } from '../../theme/palettes';
import { radius, spacing, TOUCH_TARGET } from '../../theme/tokens';
import type { Comparison, MeasureName, OpenReportRecords, Report } from '../../types/reports';
import { formatInstant } from '../../utils/dates';
import { formatNumber } from '../../utils/numbers';
import { BarChart } from '../charts/BarChart';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';

const INTERVAL_NAMES: Record<number, string> = { 1: 'each day', 7: 'each week' };

export function ThroughputCard({ report, onOpen }: { report: Report; onOpen: OpenReportRecords }): ReactNode {
  const { throughput, intervalDays, createdCount, completedCount } = report;
  const { isDesktop } = useBreakpoint();
  const points = throughput.map(({ startDate, completedCount: value }) => ({
    label: formatInstant(startDate, intervalDays > 7 ? 'date' : 'dayMonth', 'UTC'),
    value,
  }));

  function renderTotal(
    measure: MeasureName,
    { value, previousValue }: Comparison,
    color: ColorName,
  ): ReactNode {
    const label = `${value === null ? NO_DATA : formatNumber(value)} ${measure}`;
    return (
      <Touchable label={label} onPress={() => onOpen(measure)} style={styles.total}>
        <Row gap="sm">
          <Icon name="square" size={14} color={color} />
          <AppText variant="heading">{label}</AppText>
        </Row>
        <AppText
          variant="caption"
          color="textSecondary"
        >{`Period before: ${previousValue === null ? NO_DATA : formatNumber(previousValue)}`}</AppText>
      </Touchable>
    );
  }

  return (
    <Card
      title={`Work orders ${INTERVAL_NAMES[intervalDays] ?? `every ${intervalDays / 7} weeks`}`}
      style={styles.card}
    >
      <Row wrap style={styles.totals}>
        {renderTotal('created', createdCount, 'controlBorder')}
        {renderTotal('completed', completedCount, 'chart')}
      </Row>

      {(createdCount.value !== null || completedCount.value !== null) && (
        <BarChart
          label="Work orders created and completed"
          points={points}
          comparisonValues={throughput.map((interval) => interval.createdCount)}
          minimumStep={1}
          height={isDesktop ? 220 : 140}
          formatValue={(value, index) => `${throughput[index]?.createdCount} created, ${value} completed`}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 2, flexShrink: 1, flexBasis: 612 },
  totals: { marginHorizontal: -spacing.sm },
  total: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.small,
  },
});
