import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { useTheme } from '../../context/theme';
import type { Theme } from '../../theme/palettes';

const DIRECTIONS = {
  header: { start: { x: 0.2, y: 0 }, end: { x: 0.9, y: 1.2 } },
  sidebar: { start: { x: 0.5, y: 0 }, end: { x: 0.5, y: 1 } },
};

export function BrandGradient({
  variant = 'header',
  style,
  ...props
}: ViewProps & { variant?: keyof Theme['gradients'] }): ReactNode {
  const colors = useTheme().gradients[variant];
  return (
    <LinearGradient
      {...props}
      {...DIRECTIONS[variant]}
      colors={colors}
      style={[{ backgroundColor: colors[0] }, style]}
    />
  );
}
