import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/theme';
import type { ColorName } from '../../theme/palettes';
import { radius } from '../../theme/tokens';
import { Row } from '../ui/Layout';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 28;

type Props = { levels: number[]; filledFraction: number; color?: ColorName };

export function Waveform({ levels, filledFraction, color = 'primary' }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Row aria-hidden justify="space-between" style={styles.bars}>
      {levels.map((level, index) => {
        const height = MIN_BAR_HEIGHT + ((MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * level) / 100;
        const backgroundColor = colors[index < filledFraction * levels.length ? color : 'controlBorder'];
        return <View key={index} style={[styles.bar, { height, backgroundColor }]} />;
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bars: { height: MAX_BAR_HEIGHT, gap: 1, pointerEvents: 'none' },
  bar: { width: 3, flexShrink: 1, borderRadius: radius.pill },
});
