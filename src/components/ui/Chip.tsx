import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';
import { createStylesHook } from '../../context/theme';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import type { IconName } from '../../theme/appearance';
import { radius, spacing, TOUCH_TARGET } from '../../theme/tokens';

type Props = {
  label: string;
  accessibilityLabel?: string;
  isSelected?: boolean;
  trailingIcon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  onPress(): void;
};

export function Chip({
  label,
  accessibilityLabel,
  isSelected = false,
  trailingIcon,
  role = 'button',
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  const tone = isSelected ? 'blue' : 'grey';
  return (
    <Touchable
      role={role}
      label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={spacing.xs}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <AppText variant="label" tone={tone} numberOfLines={1}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={14} tone={tone} />}
    </Touchable>
  );
}

/** One line of chips that scrolls sideways on phones. It wraps on wider screens, where a mouse cannot swipe. */
export function ChipBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  if (!useBreakpoint().isPhone)
    return (
      <Row gap="sm" wrap style={styles.wrappingBar}>
        {children}
      </Row>
    );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  chip: {
    minHeight: TOUCH_TARGET - 2 * spacing.xs,
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: tones.blue.tint },
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  wrappingBar: { paddingVertical: spacing.xs },
  barContent: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
}));
