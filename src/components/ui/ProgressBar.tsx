import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, useTheme } from '../../context/theme';
import type { ColorName } from '../../theme/palettes';
import { radius } from '../../theme/tokens';

type Props = { label: string; fraction: number; color?: ColorName };

export function ProgressBar({ label, fraction, color = 'chart' }: Props): ReactNode {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[color];
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { flexGrow: 1, height: 6, maxHeight: 6, borderRadius: radius.pill, backgroundColor: colors.track },
  fill: { height: 6, borderRadius: radius.pill },
}));
