import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import {
  describeDurationTrend,
  describePointTrend,
  describeTotalTrend,
  formatHours,
  formatPercent,
  NO_DATA,
  type Trend,
} from '../../domain/reports/formatting';
import { MEASURE_TEXTS } from '../../domain/reports/measures';
import { countOpenWorkOrders } from '../../domain/reports/totals';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { spacing } from '../../theme/tokens';
import type { MeasureName, OpenReportRecords, Report } from '../../types/reports';
import { formatNumber } from '../../utils/numbers';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { PressableCard } from '../ui/Card';
import { Row } from '../ui/Layout';

type Figure = [measure: MeasureName, value: string, trend: Trend];

function listFigures(report: Report): Figure[] {
  const { onTimePercent, plannedPercent, meanRepairHours, downtimeHours, inspectionPassPercent } = report;
  const openCount = countOpenWorkOrders(report);
  return [
    ['on_time', formatPercent(onTimePercent.value), describePointTrend(onTimePercent)],
    ['planned_hours', formatPercent(plannedPercent.value), describePointTrend(plannedPercent)],
    ['repair_time', formatHours(meanRepairHours.value), describeDurationTrend(meanRepairHours)],
    ['downtime', formatHours(downtimeHours.value), describeTotalTrend(downtimeHours)],
    ['inspections', formatPercent(inspectionPassPercent.value), describePointTrend(inspectionPassPercent)],
    [
      'overdue',
      openCount > 0 ? formatNumber(report.overdueCount) : NO_DATA,
      { label: openCount > 0 ? `of ${formatNumber(openCount)} open` : 'No open work', tone: 'grey' },
    ],
  ];
}

export function useFigureTileStyle(): StyleProp<ViewStyle> {
  const { isPhone, isDesktop } = useBreakpoint();
  return [styles.tile, isPhone && styles.phoneTile, isDesktop && styles.desktopTile];
}

export function HeadlineFigures({
  report,
  onOpen,
}: {
  report: Report;
  onOpen: OpenReportRecords;
}): ReactNode {
  const tileStyle = useFigureTileStyle();
  return (
    <Row gap="md" align="stretch" wrap>
      {listFigures(report).map(([measure, value, trend]) => (
        <PressableCard
          key={measure}
          label={`${MEASURE_TEXTS[measure].title}: ${value}, ${trend.label}`}
          onPress={() => onOpen(measure)}
          style={tileStyle}
        >
          <AppText variant="caption" color="textSecondary" style={styles.title}>
            {MEASURE_TEXTS[measure].title}
          </AppText>
          <AppText variant="display">{value}</AppText>
          <Badge {...trend} />
        </PressableCard>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '30%', alignItems: 'flex-start', gap: spacing.xs, padding: 14 },
  phoneTile: { flexBasis: '40%', paddingLeft: spacing.md, paddingRight: spacing.sm },
  desktopTile: { flexBasis: '15%' },
  title: { flexGrow: 1 },
});
