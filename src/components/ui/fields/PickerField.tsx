import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type TextStyle } from 'react-native';

import { useTheme } from '../../../context/theme';
import type { FieldBinding } from '../../../hooks/useForm';
import { radius, spacing } from '../../../theme/tokens';
import { Button } from '../Button';
import { Icon } from '../Icon';
import type { Option } from '../options';
import { Sheet } from '../Sheet';
import { FieldButton } from './FieldButton';
import { FieldFrame, useFieldStyles, type FieldFrameProps } from './FieldFrame';

type Props<Value extends string> = FieldFrameProps & FieldBinding<Value> & { options: Option<Value>[] };

/** The platform's picker: a wheel in a sheet on iOS, and a drop-down elsewhere. */
export function PickerField<Value extends string>(props: Props<Value>): ReactNode {
  return Platform.OS === 'ios' ? <WheelPickerField {...props} /> : <DropdownPickerField {...props} />;
}

function renderItems(options: Option[], style?: TextStyle): ReactNode {
  return options.map(({ value, label }) => (
    <Picker.Item key={value} value={value} label={label} style={style} />
  ));
}

function WheelPickerField<Value extends string>({
  options,
  value,
  onChange,
  ...frameProps
}: Props<Value>): ReactNode {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <FieldButton
      {...frameProps}
      text={options.find((option) => option.value === value)?.label}
      onPress={() => setIsOpen(true)}
    >
      {isOpen && (
        <Sheet
          title={frameProps.label}
          onClose={closeSheet}
          isScrollable={false}
          footer={<Button label="Done" onPress={closeSheet} />}
        >
          <Picker
            accessibilityLabel={frameProps.label}
            selectedValue={value}
            onValueChange={(next) => onChange(next)}
            itemStyle={{ color: colors.text }}
          >
            {renderItems(options)}
          </Picker>
        </Sheet>
      )}
    </FieldButton>
  );
}

function DropdownPickerField<Value extends string>({
  options,
  value,
  onChange,
  ...frameProps
}: Props<Value>): ReactNode {
  const fieldStyles = useFieldStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame {...frameProps}>
      <View
        style={[
          fieldStyles.control,
          frameProps.error !== undefined && fieldStyles.invalid,
          isFocused && fieldStyles.focused,
        ]}
      >
        <Picker
          mode="dropdown"
          accessibilityLabel={frameProps.label}
          selectedValue={value}
          onValueChange={(next) => onChange(next)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          dropdownIconColor={colors.textSecondary}
          style={[fieldStyles.input, styles.picker, { backgroundColor: colors.surface }]}
        >
          {/* Android colours the open list from the activity's theme, which can lag behind the palette. */}
          {renderItems(options, { color: colors.text, backgroundColor: colors.surface })}
        </Picker>
        {/* index.html removes the browser's own arrow. */}
        {Platform.OS === 'web' && (
          <View style={styles.chevron}>
            <Icon name="chevron-down" size={18} />
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  picker: {
    margin: 1,
    ...Platform.select({
      web: { paddingLeft: 13, paddingRight: 36 },
      default: { marginRight: spacing.md, paddingHorizontal: 9 },
    }),
    borderWidth: 0,
    borderRadius: radius.control,
  },
  chevron: { position: 'absolute', right: 14, pointerEvents: 'none' },
});
