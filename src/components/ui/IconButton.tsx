import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorProps } from './AppText';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { createStylesHook } from '../../context/theme';
import type { IconName } from '../../theme/appearance';
import { radius, TOUCH_TARGET } from '../../theme/tokens';

type Props = ColorProps & {
  icon: IconName;
  label: string;
  onPress(): void;
  /** For a button on the gradient header or another dark surface. */
  isOnFill?: boolean;
  badgeCount?: number;
  disabled?: boolean;
};

export const IconButton = memo(function IconButton({
  icon,
  label,
  onPress,
  isOnFill,
  badgeCount,
  disabled,
  color,
  tone,
}: Props): ReactNode {
  const styles = useStyles();
  const button = (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, isOnFill && styles.onFill, disabled && styles.disabled]}
    >
      <Icon name={icon} size={22} color={isOnFill ? 'onFill' : color} tone={tone} />
    </Touchable>
  );
  if (badgeCount === undefined) return button;
  return (
    <View>
      {button}
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  onFill: { backgroundColor: colors.onFillOverlay },
  disabled: { opacity: 0.35 },
  badge: { position: 'absolute', top: -2, right: -2, pointerEvents: 'none' },
}));
