import type { ReactNode } from 'react';

import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { WorkOrderForm } from '../../components/workOrderEditor/WorkOrderForm';
import {
  buildCreateMutation,
  copyToFormValues,
  EMPTY_FORM_VALUES,
  type WorkOrderFormValues,
} from '../../domain/workOrderEditor/formValues';
import { useDefaultSiteId } from '../../hooks/organisation/useOrganisation';
import { useHasLoadedRecords, useRecord, useRecordLookup } from '../../hooks/records/useRecords';
import { useSaveMutations } from '../../hooks/sync/useSaveMutations';
import type { ScreenPropsOf } from '../../types/navigation';
import { generateId } from '../../utils/ids';

export function NewWorkOrderScreen({ navigation, route }: ScreenPropsOf<'NewWorkOrder'>): ReactNode {
  const { assetId, title = '', sourceId } = route.params ?? {};
  const saveMutations = useSaveMutations();
  const hasLoadedRecords = useHasLoadedRecords();
  const defaultSiteId = useDefaultSiteId();
  const asset = useRecord('assets', assetId);
  const source = useRecordLookup('workOrders', sourceId);
  if (!hasLoadedRecords || source.isLoading) return <MissingRecordScreen title="New work order" isLoading />;

  async function createWorkOrder(values: WorkOrderFormValues): Promise<void> {
    const id = generateId();
    await saveMutations(buildCreateMutation(id, values));
    navigation.replace('WorkOrderDetail', { id });
  }

  const initialValues = source.record
    ? copyToFormValues(source.record, generateId)
    : { ...EMPTY_FORM_VALUES, title, assetId: asset?.id ?? null, siteId: asset?.siteId ?? defaultSiteId };
  return <WorkOrderForm isNew initialValues={initialValues} onSubmit={createWorkOrder} />;
}
