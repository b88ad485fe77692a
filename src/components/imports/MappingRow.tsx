import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoint } from '../../hooks/useBreakpoint';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { PickerField } from '../ui/fields/PickerField';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import type { Option } from '../ui/options';

const UNMAPPED_VALUE = '';

type Props = {
  /** What the file has. */
  source: string;
  description: string;
  pickerLabel: string;
  options: Option[];
  unmappedLabel: string;
  /** Whether a missing value is a problem. */
  isRequired?: boolean;
  value: string | null | undefined;
  onChange(value: string | undefined): void;
};

/** Pairs a header or a cell text of the file with its meaning in the app. */
export function MappingRow({
  source,
  description,
  pickerLabel,
  options,
  unmappedLabel,
  isRequired,
  value,
  onChange,
}: Props): ReactNode {
  const { isPhone } = useBreakpoint();
  return (
    <Row gap="sm" wrap style={styles.row}>
      <Row gap="sm" style={styles.cell}>
        {value ? (
          <Icon name="checkmark-circle" size={20} tone="green" />
        ) : (
          <Icon
            name={isRequired ? 'alert-circle' : 'remove-circle-outline'}
            size={20}
            tone={isRequired ? 'red' : 'grey'}
          />
        )}
        <Column grow>
          <AppText variant="bodyStrong">{source}</AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {description}
          </AppText>
        </Column>
        {!isPhone && <Icon name="arrow-forward" size={18} color="textSecondary" />}
      </Row>
      <View style={[styles.cell, styles.picker]}>
        <PickerField
          label={pickerLabel}
          isLabelHidden
          options={[{ value: UNMAPPED_VALUE, label: unmappedLabel }, ...options]}
          value={value || UNMAPPED_VALUE}
          onChange={(next) => onChange(next || undefined)}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  cell: { flexGrow: 1, flexBasis: 140 },
  picker: { flexBasis: 170 },
});
