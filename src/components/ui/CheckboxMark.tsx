import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { createStylesHook } from '../../context/theme';
import { radius } from '../../theme/tokens';

/** The box of a checkbox. Its row is the control. */
export function CheckboxMark({ isChecked, hasError }: { isChecked: boolean; hasError?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.box, hasError && styles.invalid, isChecked && styles.checked]}>
      {isChecked && <Icon name="checkmark" size={18} color="onFill" />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  invalid: { borderColor: colors.danger },
  checked: { borderColor: colors.successFill, backgroundColor: colors.successFill },
}));
