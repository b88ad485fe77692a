import { useContext, useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { FormSubmitContext } from '../../../context/formSubmit';
import { useTheme } from '../../../context/theme';
import type { FieldBinding } from '../../../hooks/useForm';
import { spacing } from '../../../theme/tokens';
import { AppText } from '../AppText';
import { FieldFrame, useFieldStyles, type FieldFrameProps } from './FieldFrame';

export type TextFieldProps = FieldFrameProps &
  FieldBinding<string> &
  Omit<TextInputProps, 'value' | 'onChange' | 'onFocus' | 'onBlur'> & {
    ref?: Ref<TextInput>;
    leading?: ReactNode;
    /** A unit, or a control such as a clear button. */
    trailing?: ReactNode;
  };

export function TextField({
  label,
  isLabelHidden,
  labelAction,
  hint,
  error,
  submitCount,
  onChange,
  leading,
  trailing,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const fieldStyles = useFieldStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const submitForm = useContext(FormSubmitContext);
  const isSearch = inputProps.role === 'searchbox';
  return (
    <FieldFrame
      label={label}
      isLabelHidden={isLabelHidden}
      labelAction={labelAction}
      hint={hint}
      error={error}
      submitCount={submitCount}
    >
      <View
        style={[
          fieldStyles.control,
          error !== undefined && fieldStyles.invalid,
          isFocused && fieldStyles.focused,
        ]}
      >
        {leading}
        <TextInput
          onSubmitEditing={isSearch || inputProps.multiline ? undefined : submitForm}
          // A refused form keeps the keyboard focus. react-native-web lacks `submitBehavior`.
          blurOnSubmit={Platform.OS === 'web' && !isSearch ? false : undefined}
          {...inputProps}
          aria-label={label}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          placeholderTextColor={colors.textSecondary}
          style={[fieldStyles.input, inputProps.multiline && styles.multiline, style]}
        />
        {typeof trailing === 'string' ? (
          <AppText variant="caption" color="textSecondary" style={styles.unit}>
            {trailing}
          </AppText>
        ) : (
          trailing
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
  unit: { paddingRight: 14 },
});
