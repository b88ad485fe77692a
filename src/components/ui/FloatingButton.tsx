import { memo, type ReactNode } from 'react';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { createStylesHook } from '../../context/theme';
import { spacing } from '../../theme/tokens';

export const FloatingButton = memo(function FloatingButton({
  label,
  onPress,
}: {
  label: string;
  onPress(): void;
}): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Icon name="add" size={30} color="onFill" />
    </Touchable>
  );
});

const useStyles = createStylesHook(({ colors, shadows }) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: 58,
    height: 58,
    borderRadius: 18,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryFill,
    boxShadow: shadows.floating,
  },
}));
