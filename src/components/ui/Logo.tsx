import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../context/theme';

export function Logo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Path
        d="M32 4 56 18v28L32 60 8 46V18Z"
        fill={colors.onFill}
        stroke={colors.onFill}
        strokeWidth={5}
        strokeLinejoin="round"
      />
      <Path
        d="m21 33 8 8 15-17"
        fill="none"
        stroke={colors.primaryFill}
        strokeWidth={6.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
