import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, TOUCH_TARGET } from '../../../theme/tokens';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { TextField, type TextFieldProps } from './TextField';

/** Holds the typed text; read it with parseDecimal. The decimal keypad has no minus, so `isSigned` adds a button. */
export function NumberField({ isSigned, ...props }: TextFieldProps & { isSigned?: boolean }): ReactNode {
  const { value, onChange } = props;
  const signButton = isSigned && (
    <Touchable
      label="Switch between positive and negative"
      onPress={() => onChange(value.startsWith('-') ? value.slice(1) : `-${value}`)}
      style={styles.signButton}
    >
      <AppText variant="heading" color="primary">
        ±
      </AppText>
    </Touchable>
  );
  return (
    <TextField inputMode="decimal" returnKeyType="done" autoComplete="off" leading={signButton} {...props} />
  );
}

const styles = StyleSheet.create({
  signButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
