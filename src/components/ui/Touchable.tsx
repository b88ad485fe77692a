import { useState, type ReactNode, type Ref } from 'react';
import { Pressable, View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { getSpaceKeyProps } from './spaceKey';
import { createStylesHook } from '../../context/theme';

export type TouchableProps = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  /** The accessible name. */
  label: string;
  ref?: Ref<View>;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of every control: a role, a name, and hover, pressed and disabled states. */
export function Touchable({
  label,
  role = 'button',
  onPress,
  disabled,
  style,
  children,
  ...props
}: TouchableProps): ReactNode {
  const styles = useStyles();
  const [isHovered, setIsHovered] = useState(false);
  return (
    <Pressable
      {...props}
      {...getSpaceKeyProps(role, disabled ? undefined : onPress)}
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={onPress && (() => onPress())}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={({ pressed }) => [styles.base, style, pressed && styles.pressed]}
    >
      {children}
      {isHovered && !disabled && <View style={styles.hoverOverlay} />}
    </Pressable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // A click on selectable text makes a browser compute a caret position before and after the press.
  base: { overflow: 'hidden', userSelect: 'none' },
  pressed: { opacity: 0.7 },
  hoverOverlay: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.hoverOverlay,
    pointerEvents: 'none',
  },
}));
