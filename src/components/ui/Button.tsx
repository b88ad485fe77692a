import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppText, useForegroundColor, type ColorProps } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { createStylesHook } from '../../context/theme';
import type { IconName } from '../../theme/appearance';
import { radius, spacing, TOUCH_TARGET } from '../../theme/tokens';

const FOREGROUNDS = {
  primary: { color: 'onFill' },
  success: { color: 'onFill' },
  danger: { color: 'onFill' },
  secondary: { tone: 'blue' },
  outline: { tone: 'grey' },
  link: { color: 'primary' },
} satisfies Record<string, ColorProps>;

export type ButtonVariant = keyof typeof FOREGROUNDS;

export type ButtonProps = {
  label: string;
  onPress(): void;
  /** Overrides `label` as the accessible name, where several buttons share one label. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  /** Shares the width of a Row with its siblings. */
  grow?: boolean;
};

export function Button({
  label,
  accessibilityLabel,
  onPress,
  variant = 'primary',
  icon,
  isLoading,
  disabled,
  grow,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const foreground = FOREGROUNDS[variant];
  const spinnerColor = useForegroundColor(foreground);
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      onPress={onPress}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[styles.base, styles[variant], grow && styles.grow, disabled && styles.disabled]}
    >
      {isLoading ? (
        <ActivityIndicator color={spinnerColor} aria-hidden />
      ) : (
        icon && <Icon name={icon} {...foreground} />
      )}
      <AppText variant={variant === 'link' ? 'label' : 'bodyStrong'} align="center" {...foreground}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  base: {
    minHeight: TOUCH_TARGET + 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  primary: { backgroundColor: colors.primaryFill },
  success: { backgroundColor: colors.successFill },
  danger: { backgroundColor: colors.dangerFill },
  secondary: { backgroundColor: tones.blue.tint },
  outline: { borderWidth: 1, borderColor: colors.controlBorder },
  link: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, gap: spacing.xs, paddingHorizontal: spacing.sm },
  grow: { flexGrow: 1, flexShrink: 1, minWidth: 96 },
  disabled: { opacity: 0.45 },
}));
