import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../../theme/palettes';
import { spacing } from '../../theme/tokens';
import { formatCount } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DividedList } from '../ui/Divider';
import { Column, Row } from '../ui/Layout';

const INITIAL_ENTRY_COUNT = 3;
const PAGE_ENTRY_COUNT = 25;

export type RowEntry = { rowNumber: number; title: string; description: string };

type Props = {
  title: string;
  tone: Tone;
  /** The entries of the first rows, out of `rowCount` rows. */
  entries: RowEntry[];
  rowCount: number;
  children?: ReactNode;
};

export function RowListCard({ title, tone, entries, rowCount, children }: Props): ReactNode {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ENTRY_COUNT);
  const visibleEntries = entries.slice(0, visibleCount);
  const visibleRowCount = new Set(visibleEntries.map(({ rowNumber }) => rowNumber)).size;
  if (rowCount === 0) return null;
  return (
    <Card
      title={title}
      accessory={
        <AppText variant="caption" color="textSecondary">
          {visibleRowCount < rowCount && `${visibleRowCount} of `}
          {formatCount(rowCount, 'row')}
        </AppText>
      }
    >
      <DividedList>
        {visibleEntries.map((entry) => (
          <Column key={`${entry.rowNumber} ${entry.title}`} gap="xs" style={styles.entry}>
            <Row gap="sm" align="flex-start">
              <AppText variant="bodyStrong" grow>
                {entry.title}
              </AppText>
              <Badge label={`Row ${entry.rowNumber}`} tone={tone} />
            </Row>
            {entry.description !== '' && (
              <AppText variant="small" color="textSecondary">
                {entry.description}
              </AppText>
            )}
          </Column>
        ))}
      </DividedList>
      {visibleCount < entries.length && (
        <Button
          variant="link"
          label="Show more"
          accessibilityLabel={`Show more: ${title}`}
          onPress={() => setVisibleCount(visibleCount + PAGE_ENTRY_COUNT)}
        />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ entry: { paddingVertical: spacing.md } });
