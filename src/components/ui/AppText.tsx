import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useTheme } from '../../context/theme';
import type { ColorName, Tone } from '../../theme/palettes';
import { typography, type TextVariant } from '../../theme/tokens';

export type ColorProps = {
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: Tone;
};

type Props = TextProps &
  ColorProps & { variant?: TextVariant; align?: 'left' | 'center' | 'right'; grow?: boolean };

export function useForegroundColor({ color = 'text', tone }: ColorProps): string {
  const { colors, tones } = useTheme();
  return tone ? tones[tone].text : colors[color];
}

export const AppText = memo(function AppText({
  variant = 'body',
  color,
  tone,
  align,
  grow,
  style,
  ...props
}: Props): ReactNode {
  const textColor = useForegroundColor({ color, tone });
  return (
    <Text
      {...props}
      style={[
        styles[variant],
        grow ? styles.grow : styles.shrink,
        { color: textColor, textAlign: align },
        style,
      ]}
    />
  );
});

const styles = StyleSheet.create({
  ...typography,
  grow: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
});
