import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatAnswer, getFindingAppearance } from '../../domain/inspections/presentation';
import type { Finding } from '../../domain/inspections/types';
import { spacing } from '../../theme/tokens';
import { PhotoStrip } from '../media/PhotoStrip';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';

type Props = { finding: Finding; error?: string; onPress?(): void };

const ERROR_APPEARANCE = { tone: 'amber', icon: 'alert-circle' } as const;

export function FindingRow({ finding, error, onPress }: Props): ReactNode {
  const { comment, photoIds } = finding.result;
  const { icon, tone } = error ? ERROR_APPEARANCE : getFindingAppearance(finding);
  return (
    <Column>
      <ListRow
        title={finding.item.label}
        subtitle={error ?? formatAnswer(finding)}
        leading={<Icon name={icon} tone={tone} size={spacing.xl} />}
        onPress={onPress}
      />
      {(comment !== '' || photoIds.length > 0) && (
        <Column gap="sm" style={styles.evidence}>
          {comment !== '' && <AppText selectable>{comment}</AppText>}
          {photoIds.length > 0 && <PhotoStrip photos={photoIds.map((id) => ({ id }))} />}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  evidence: { paddingLeft: spacing.xl + spacing.md, paddingBottom: spacing.md },
});
