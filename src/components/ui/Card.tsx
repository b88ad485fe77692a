import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Row } from './Layout';
import { Touchable, type TouchableProps } from './Touchable';
import { createStylesHook } from '../../context/theme';
import { radius, spacing } from '../../theme/tokens';

type Props = { title?: string; accessory?: ReactNode; style?: StyleProp<ViewStyle>; children?: ReactNode };

export function Card({ title, accessory, style, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && (
        <Row gap="md" justify="space-between">
          <AppText variant="heading" role="heading" aria-level={2}>
            {title}
          </AppText>
          {accessory && (
            <Row gap="md" justify="flex-end" style={styles.accessory}>
              {accessory}
            </Row>
          )}
        </Row>
      )}
      {children}
    </View>
  );
}

export function PressableCard({
  isSelected,
  style,
  ...props
}: TouchableProps & { isSelected?: boolean }): ReactNode {
  const styles = useStyles();
  const isOpenRecord = isSelected && props.role !== 'checkbox';
  return (
    <Touchable
      {...props}
      aria-current={isOpenRecord || undefined}
      style={[styles.card, isSelected && styles.selected, style]}
    />
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  // The negative margin keeps a 48-point button from making the title row taller.
  accessory: { flexGrow: 1, marginVertical: -spacing.md },
  selected: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
}));
