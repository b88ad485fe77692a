import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { NO_DATA, type Trend } from '../../domain/reports/formatting';
import { MEASURE_TEXTS } from '../../domain/reports/measures';
import { radius, spacing, TOUCH_TARGET } from '../../theme/tokens';
import type { MeasureName, OpenReportRecords } from '../../types/reports';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Touchable } from '../ui/Touchable';

export type RankingRow = { key: string; label: string; value: number; detail?: string };

type Props = {
  measure: MeasureName;
  title?: string;
  rows: RankingRow[];
  total: number | null;
  trend?: Trend;
  formatValue(value: number): string;
  onOpen: OpenReportRecords;
  children?: ReactNode;
};

const COLLAPSED_ROW_COUNT = 5;

export function RankingCard({
  measure,
  title = MEASURE_TEXTS[measure].title,
  rows,
  total,
  trend,
  formatValue,
  onOpen,
  children,
}: Props): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const largestValue = Math.max(...rows.map(({ value }) => value));

  function renderRow({ key, label, value, detail }: RankingRow): ReactNode {
    return (
      <Touchable
        key={key}
        label={`${title}, ${label}: ${formatValue(value)}`}
        onPress={() => onOpen(measure, key)}
        style={styles.row}
      >
        <Row gap="sm">
          <AppText grow variant="small">
            {label}
          </AppText>
          <AppText variant="label">{formatValue(value)}</AppText>
        </Row>
        <ProgressBar label={label} fraction={value / largestValue} />
        {detail !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        )}
      </Touchable>
    );
  }

  return (
    <Card
      title={title}
      style={styles.card}
      accessory={
        total !== null && (
          <Button
            variant="link"
            label="See all"
            accessibilityLabel={`See all: ${title}`}
            onPress={() => onOpen(measure)}
          />
        )
      }
    >
      <Row gap="sm" wrap>
        <AppText variant="title">{total === null ? NO_DATA : formatValue(total)}</AppText>
        {trend && total !== null && <Badge {...trend} />}
      </Row>
      {total === null && (
        <AppText variant="caption" color="textSecondary">
          {MEASURE_TEXTS[measure].definition}
        </AppText>
      )}
      {children}
      <Column>{rows.slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT).map(renderRow)}</Column>
      {rows.length > COLLAPSED_ROW_COUNT && (
        <Button
          variant="link"
          label={isExpanded ? 'Show fewer' : 'Show more'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
  row: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    gap: spacing.xs,
    marginHorizontal: -spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.small,
  },
});
