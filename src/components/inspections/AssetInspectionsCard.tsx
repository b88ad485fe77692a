import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  getDueRowAppearance,
  listDueRows,
  needsAttention,
  type DueRow,
} from '../../domain/inspections/dueList';
import { useDueEntries } from '../../hooks/inspections/useDueEntries';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DividedList } from '../ui/Divider';
import { Column, Row } from '../ui/Layout';

/** Offers the inspections that cover an asset. It renders nothing if there are none. */
export function AssetInspectionsCard({ assetId }: { assetId: string }): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const entries = useDueEntries().filter(({ target }) => target.assetId === assetId);
  if (entries.length === 0) return null;

  function renderRow(row: DueRow): ReactNode {
    const { template, draft } = row.entry;
    const label = draft ? 'Continue' : 'Start';
    return (
      <Row key={template.id} gap="md" style={styles.row}>
        <Column grow gap="xs" align="flex-start">
          <AppText variant="bodyStrong">{template.name}</AppText>
          <Badge {...getDueRowAppearance(row, now)} />
        </Column>
        <Button
          variant={needsAttention(row.entry, now) ? 'primary' : 'secondary'}
          label={label}
          accessibilityLabel={`${label} ${template.name}`}
          onPress={() => navigation.navigate('InspectionRun', { templateId: template.id, assetId })}
        />
      </Row>
    );
  }

  return (
    <Card
      title="Inspections"
      accessory={
        <Button
          variant="link"
          label="Records"
          accessibilityLabel="Inspection records"
          onPress={() => navigation.navigate('InspectionRecords', { assetId })}
        />
      }
    >
      <DividedList>{listDueRows(entries, now).map(renderRow)}</DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.sm } });
