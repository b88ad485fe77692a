import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Finding } from '../../../domain/inspections/types';
import { formatLimits } from '../../../domain/measurements';
import type { FieldBinding } from '../../../hooks/useForm';
import { typography } from '../../../theme/tokens';
import { NumberField } from '../../ui/fields/NumberField';
import { Notice } from '../../ui/Notice';

type Props = FieldBinding<string> & { finding: Finding; onSubmit(): void };

export function ReadingField({ finding: { item, result }, onSubmit, ...binding }: Props): ReactNode {
  const limits = formatLimits(item);
  return (
    <>
      <NumberField
        isSigned
        autoFocus={binding.value === ''}
        label="Reading"
        hint={limits ? `Allowed: ${limits}` : undefined}
        trailing={item.unit}
        onSubmitEditing={onSubmit}
        style={styles.input}
        {...binding}
      />
      {limits !== null && result.value !== null && (
        <Notice
          tone={result.isFailed ? 'red' : 'green'}
          icon={result.isFailed ? 'close-circle' : 'checkmark-circle'}
          message={result.isFailed ? 'Outside the limits, so this item fails' : 'Within the limits'}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 76, fontFamily: typography.display.fontFamily, fontSize: typography.display.fontSize },
});
