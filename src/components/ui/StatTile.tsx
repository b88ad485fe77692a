import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import type { Tone } from '../../theme/palettes';
import { spacing } from '../../theme/tokens';

/** One figure in a wrapping Row of tiles. */
export function StatTile({ value, label, tone }: { value: string; label: string; tone?: Tone }): ReactNode {
  return (
    <Card style={styles.tile}>
      <AppText variant="title" tone={tone}>
        {value}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, minWidth: 80, gap: 0, padding: spacing.md } });
