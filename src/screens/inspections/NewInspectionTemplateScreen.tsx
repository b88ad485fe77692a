import type { ReactNode } from 'react';

import { TemplateForm } from '../../components/inspections/templates/TemplateForm';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { useToast } from '../../context/toast';
import { STARTER_TEMPLATES, type TemplateSource } from '../../domain/inspections/starterTemplates';
import {
  buildTemplateContent,
  buildTemplateFormValues,
  isInService,
  type TemplateFormValues,
} from '../../domain/inspections/templateForm';
import { useDefaultSiteId } from '../../hooks/organisation/useOrganisation';
import { useHasLoadedRecords, useRecord, useRecordMap } from '../../hooks/records/useRecords';
import { useOnlineWrite } from '../../hooks/sync/useOnlineWrite';
import type { ScreenPropsOf } from '../../types/navigation';

const BLANK_TEMPLATE: TemplateSource = { name: '', intervalDays: null, items: [{ label: '' }] };

export function NewInspectionTemplateScreen({
  navigation,
  route,
}: ScreenPropsOf<'NewInspectionTemplate'>): ReactNode {
  const writeOnline = useOnlineWrite();
  const showToast = useToast();
  const hasLoadedRecords = useHasLoadedRecords();
  const defaultSiteId = useDefaultSiteId();
  const original = useRecord('inspectionTemplates', route.params?.sourceId);
  const assets = useRecordMap('assets');
  if (!hasLoadedRecords) return <MissingRecordScreen title="New template" isLoading />;

  async function createTemplate(values: TemplateFormValues): Promise<void> {
    const body = { ...buildTemplateContent(values), siteId: values.siteId };
    await writeOnline((api) => api.sendRequest('post', '/inspection-templates', { body }));
    showToast('Template created');
    navigation.goBack();
  }

  const starter = STARTER_TEMPLATES.find(({ key }) => key === route.params?.starterKey);
  const source = original ? { ...original, name: `${original.name} (copy)` } : (starter ?? BLANK_TEMPLATE);
  const siteId = original?.siteId ?? defaultSiteId;
  const assetIds = original?.assetIds.filter((id) => isInService(assets.get(id), siteId)) ?? [];
  const initialValues = buildTemplateFormValues(source, { siteId, assetIds });
  return (
    <TemplateForm
      key={original?.id ?? starter?.key}
      isNew
      initialValues={initialValues}
      onSubmit={createTemplate}
    />
  );
}
