import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ITEM_TYPE_APPEARANCES } from '../../../domain/inspections/presentation';
import {
  findItemErrors,
  MAX_LABEL_LENGTH,
  type ItemFormValues,
} from '../../../domain/inspections/templateForm';
import { MAX_UNIT_LENGTH } from '../../../domain/measurements';
import type { FieldBinding } from '../../../hooks/useForm';
import { TOUCH_TARGET } from '../../../theme/tokens';
import { Card } from '../../ui/Card';
import { FieldRow } from '../../ui/fields/FieldRow';
import { NumberField } from '../../ui/fields/NumberField';
import { PickerField } from '../../ui/fields/PickerField';
import { TextField } from '../../ui/fields/TextField';
import { Column, Row } from '../../ui/Layout';
import { listEnumOptions } from '../../ui/options';

type Props = FieldBinding<ItemFormValues> & { label: string; autoFocus: boolean; reorderControls: ReactNode };

export function TemplateItemCard({
  value: item,
  onChange,
  submitCount,
  label,
  autoFocus,
  reorderControls,
}: Props): ReactNode {
  const errors = submitCount ? findItemErrors(item) : {};

  function bindField(name: 'label' | 'unit' | 'min' | 'max', error?: string): FieldBinding<string> {
    return { value: item[name], onChange: (text) => onChange({ ...item, [name]: text }), error, submitCount };
  }

  return (
    <Card>
      <TextField
        multiline
        label={label}
        placeholder="What to check"
        autoFocus={autoFocus}
        maxLength={MAX_LABEL_LENGTH}
        style={styles.label}
        {...bindField('label', errors.label)}
      />
      <Row wrap gap="xs" justify="flex-end">
        <Column style={styles.type}>
          <PickerField
            isLabelHidden
            label={`${label} type`}
            options={listEnumOptions(ITEM_TYPE_APPEARANCES)}
            value={item.type}
            onChange={(type) => onChange({ ...item, type })}
          />
        </Column>
        {reorderControls}
      </Row>
      {item.type === 'number' && (
        <FieldRow minFieldWidth={130}>
          <NumberField
            isSigned
            label="Lowest allowed"
            placeholder="No limit"
            {...bindField('min', errors.min)}
          />
          <NumberField
            isSigned
            label="Highest allowed"
            placeholder="No limit"
            {...bindField('max', errors.max)}
          />
          <TextField
            label="Unit"
            placeholder="For example bar"
            autoCapitalize="none"
            maxLength={MAX_UNIT_LENGTH}
            {...bindField('unit')}
          />
        </FieldRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { minHeight: TOUCH_TARGET },
  type: { flexGrow: 1, flexBasis: 150 },
});
