import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { createStylesHook, useTheme } from '../../context/theme';
import type { ColorName, Tone } from '../../theme/palettes';
import { typography, type TextVariant } from '../../theme/tokens';
import { mapValues } from '../../utils/objects';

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
  color = 'text',
  tone,
  align,
  grow,
  style,
  ...props
}: Props): ReactNode {
  const colorStyles = useColorStyles();
  return (
    <Text
      {...props}
      style={[
        styles[variant],
        grow ? styles.grow : styles.shrink,
        colorStyles[tone ?? color],
        align && styles[align],
        style,
      ]}
    />
  );
});

export const useColorStyles = createStylesHook(({ colors, tones }) => ({
  ...mapValues(colors, (color) => ({ color })),
  ...mapValues(tones, ({ text }) => ({ color: text })),
}));

const styles = StyleSheet.create({
  ...typography,
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  grow: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
});
