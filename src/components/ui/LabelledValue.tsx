import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Column } from './Layout';
import type { Tone } from '../../theme/palettes';

type Props = { label: string; tone?: Tone; children: ReactNode };

/** One cell of a wrapping Row of read-only fields. */
export function LabelledValue({ label, tone, children }: Props): ReactNode {
  return (
    <Column gap="xs" style={styles.cell}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      {typeof children === 'string' ? (
        <AppText variant="bodyStrong" tone={tone}>
          {children}
        </AppText>
      ) : (
        children
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, flexBasis: 116 } });
