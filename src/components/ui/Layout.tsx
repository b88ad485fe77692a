import type { ReactNode } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';

import { spacing, type Spacing } from '../../theme/tokens';

type Props = ViewProps & {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  grow?: boolean;
};

export function Column({ gap, align, justify, grow, style, ...props }: Props): ReactNode {
  return (
    <View
      {...props}
      style={[
        { gap: gap && spacing[gap], alignItems: align, justifyContent: justify },
        grow && styles.grow,
        style,
      ]}
    />
  );
}

export function Row({ align = 'center', wrap, style, ...props }: Props & { wrap?: boolean }): ReactNode {
  return <Column {...props} align={align} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
