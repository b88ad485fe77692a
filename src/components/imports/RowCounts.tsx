import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ImportJob } from '../../domain/imports/types';
import type { Tone } from '../../theme/palettes';
import { Column, Row } from '../ui/Layout';
import { StatTile } from '../ui/StatTile';

export function RowCounts({ job }: { job: ImportJob }): ReactNode {
  const { createdCount, updatedCount, skippedCount, errorCount } = job;
  return (
    <Row gap="sm" wrap>
      <Row gap="sm" style={styles.pair}>
        <CountTile count={createdCount} label="New" tone="green" />
        <CountTile count={updatedCount} label="Updated" tone="blue" />
      </Row>
      <Row gap="sm" style={styles.pair}>
        <CountTile count={skippedCount} label="Skipped" tone="grey" />
        <CountTile count={errorCount} label="Problems" tone="red" />
      </Row>
    </Row>
  );
}

function CountTile({ count, label, tone }: { count: number; label: string; tone: Tone }): ReactNode {
  return (
    <Column grow accessible role="group" aria-label={`${label}: ${count}`}>
      <StatTile value={count.toLocaleString()} label={label} tone={count > 0 ? tone : 'grey'} />
    </Column>
  );
}

const styles = StyleSheet.create({ pair: { flexGrow: 1, flexBasis: 240 } });
