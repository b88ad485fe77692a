import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { TemplateForm } from '../../components/inspections/templates/TemplateForm';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { useToast } from '../../context/toast';
import {
  buildTemplateContent,
  buildTemplateFormValues,
  type TemplateFormValues,
} from '../../domain/inspections/templateForm';
import type { InspectionTemplate } from '../../domain/inspections/types';
import { useHasLoadedRecords, useRecord } from '../../hooks/records/useRecords';
import { useOnlineWrite } from '../../hooks/sync/useOnlineWrite';
import type { ScreenPropsOf } from '../../types/navigation';

export function InspectionTemplateEditorScreen({
  route,
}: ScreenPropsOf<'InspectionTemplateEditor'>): ReactNode {
  const hasLoadedRecords = useHasLoadedRecords();
  const template = useRecord('inspectionTemplates', route.params.id);
  return template ? (
    <TemplateEditor template={template} />
  ) : (
    <MissingRecordScreen title="Template" isLoading={!hasLoadedRecords} />
  );
}

function TemplateEditor({ template }: { template: InspectionTemplate }): ReactNode {
  const navigation = useNavigation();
  const writeOnline = useOnlineWrite();
  const showToast = useToast();
  // The version that the form shows, so that the server detects another manager's edit.
  const [version] = useState(template.version);

  async function saveTemplate(values: TemplateFormValues): Promise<void> {
    const options = {
      path: { template_id: template.id },
      body: { ...buildTemplateContent(values), version },
    };
    await writeOnline((api) => api.sendRequest('put', '/inspection-templates/{template_id}', options));
    showToast('Template saved');
    navigation.goBack();
  }

  return (
    <TemplateForm
      isNew={false}
      initialValues={buildTemplateFormValues(template, template)}
      onSubmit={saveTemplate}
    />
  );
}
