import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';

import { useColorStyles, type ColorProps } from './AppText';
import type { IconName } from '../../theme/appearance';

type Props = ColorProps & { name: IconName; size?: number };

const stylesBySize: Record<number, TextStyle> = {};

function getGlyphStyle(fontSize: number): TextStyle {
  return (stylesBySize[fontSize] ??= StyleSheet.create({
    glyph: { fontFamily: Ionicons.getFontFamily(), fontSize, userSelect: 'none' },
  }).glyph);
}

/**
 * A decorative icon. The control or text beside it carries the accessible name.
 * AppLauncher waits for the font, so this omits the Ionicons component's loading state.
 */
export const Icon = memo(function Icon({ name, size = 20, color = 'textSecondary', tone }: Props): ReactNode {
  const colorStyles = useColorStyles();
  return (
    <Text aria-hidden allowFontScaling={false} style={[getGlyphStyle(size), colorStyles[tone ?? color]]}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
});
