import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatInterval } from '../../../domain/inspections/presentation';
import { isInService } from '../../../domain/inspections/templateForm';
import type { InspectionTemplate } from '../../../domain/inspections/types';
import { useTemplateArchiving } from '../../../hooks/inspections/useTemplateArchiving';
import { useNameLookup } from '../../../hooks/records/useNameLookup';
import { useRecordMap } from '../../../hooks/records/useRecords';
import { spacing } from '../../../theme/tokens';
import { formatCount } from '../../../utils/text';
import { ActionMenu, type MenuAction } from '../../ui/ActionMenu';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';

export function TemplateCard({ template }: { template: InspectionTemplate }): ReactNode {
  const navigation = useNavigation();
  const getName = useNameLookup();
  const assets = useRecordMap('assets');
  const toggleArchived = useTemplateArchiving(template);
  const { id, name, items, assetIds, siteId, isArchived } = template;
  const openEditor = (): void => navigation.navigate('InspectionTemplateEditor', { id });

  const actions: MenuAction[] = [
    { label: 'Edit', icon: 'create', onPress: openEditor },
    {
      label: 'Duplicate',
      icon: 'copy',
      onPress: () => navigation.navigate('NewInspectionTemplate', { sourceId: id }),
    },
    {
      label: 'See its records',
      icon: 'list',
      onPress: () => navigation.navigate('InspectionRecords', { templateId: id }),
    },
    { label: isArchived ? 'Restore' : 'Archive', icon: 'archive', tone: 'amber', onPress: toggleArchived },
  ];
  const inactiveCount = assetIds.filter((assetId) => !isInService(assets.get(assetId), siteId)).length;
  const coverage = assetIds.length > 0 ? formatCount(assetIds.length, 'asset') : 'Whole site';
  return (
    <Card style={styles.card}>
      <Row gap="sm">
        <Column grow>
          <ListRow
            icon={isArchived ? 'archive' : 'shield-checkmark'}
            tone={isArchived ? 'grey' : 'green'}
            title={name}
            subtitle={`${getName(siteId)} · ${coverage}\n${formatCount(items.length, 'item')} · ${formatInterval(template.intervalDays)}`}
            trailing={false}
            onPress={openEditor}
          />
        </Column>
        <ActionMenu title={name} actions={actions} />
      </Row>
      {inactiveCount > 0 && !isArchived && (
        <AppText variant="caption" tone="amber" style={styles.warning}>
          {formatCount(inactiveCount, 'asset is', 'assets are')} not inspected: retired, moved or deleted.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs, paddingRight: spacing.xs },
  warning: { paddingBottom: spacing.sm },
});
