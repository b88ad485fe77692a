import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing, type Spacing } from '../../theme/tokens';
import { mapValues } from '../../utils/objects';

type Props = ViewProps & {
  gap?: Spacing;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
  grow?: boolean;
};

function listLayoutStyles({ gap, align, justify, grow }: Props): ViewProps['style'] {
  return [
    gap && gapStyles[gap],
    align && alignStyles[align],
    justify && justifyStyles[justify],
    grow && styles.grow,
  ];
}

export function Column({ gap, align, justify, grow, style, ...props }: Props): ReactNode {
  return <View {...props} style={[listLayoutStyles({ gap, align, justify, grow }), style]} />;
}

export function Row({
  gap,
  align = 'center',
  justify,
  grow,
  wrap,
  style,
  ...props
}: Props & { wrap?: boolean }): ReactNode {
  return (
    <View
      {...props}
      style={[listLayoutStyles({ gap, align, justify, grow }), styles.row, wrap && styles.wrap, style]}
    />
  );
}

// A style sheet is compiled once, and an inline style at every render.
const gapStyles = StyleSheet.create(mapValues(spacing, (gap) => ({ gap })));

const alignStyles = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
  center: { alignItems: 'center' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
});

const justifyStyles = StyleSheet.create({
  'flex-start': { justifyContent: 'flex-start' },
  'flex-end': { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
  'space-between': { justifyContent: 'space-between' },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
