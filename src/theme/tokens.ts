import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export type Spacing = keyof typeof spacing;

export const radius = { small: 8, control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const TOUCH_TARGET = 48;

const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
