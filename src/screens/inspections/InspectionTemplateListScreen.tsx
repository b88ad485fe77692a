import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { NoTemplatesState } from '../../components/inspections/NoTemplatesState';
import { StarterTemplateList } from '../../components/inspections/StarterTemplateList';
import { TemplateCard } from '../../components/inspections/templates/TemplateCard';
import { Chip } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Layout';
import { RecordList } from '../../components/ui/RecordList';
import { Screen } from '../../components/ui/Screen';
import { useRecords } from '../../hooks/records/useRecords';
import { spacing } from '../../theme/tokens';
import type { ScreenPropsOf } from '../../types/navigation';
import { sortByName } from '../../utils/sorting';

export function InspectionTemplateListScreen({
  navigation,
}: ScreenPropsOf<'InspectionTemplateList'>): ReactNode {
  const [tab, setTab] = useState<'active' | 'archived'>('active');
  const templates = sortByName(
    useRecords('inspectionTemplates').filter(({ isArchived }) => isArchived === (tab === 'archived')),
  );
  return (
    <Screen
      title="Inspection templates"
      isScrollable={false}
      headerActions={
        <IconButton
          icon="add"
          color="primary"
          label="Add a template"
          onPress={() => navigation.navigate('NewInspectionTemplate')}
        />
      }
    >
      <Row gap="sm" role="radiogroup" aria-label="Templates to show" style={styles.tabs}>
        <Chip role="radio" label="In use" isSelected={tab === 'active'} onPress={() => setTab('active')} />
        <Chip
          role="radio"
          label="Archived"
          isSelected={tab === 'archived'}
          onPress={() => setTab('archived')}
        />
      </Row>
      <RecordList
        data={templates}
        renderItem={({ item }) => <TemplateCard template={item} />}
        keyExtractor={({ id }) => id}
        ListFooterComponent={tab === 'active' && templates.length > 0 ? StarterTemplateList : null}
        ListFooterComponentStyle={styles.footer}
        emptyState={
          tab === 'active' ? (
            <NoTemplatesState />
          ) : (
            <EmptyState
              icon="archive"
              tone="grey"
              title="Nothing archived"
              message="Archive a template to stop it falling due. Its records are kept."
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  footer: { marginTop: spacing.xl },
});
