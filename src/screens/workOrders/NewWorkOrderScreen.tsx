import type { ReactNode } from 'react';

import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { WorkOrderForm } from '../../components/workOrderEditor/WorkOrderForm';
import {
  buildCreateMutation,
  copyJobValues,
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
  const source = useRecordLookup('workOrders', sourceId);
  const asset = useRecord('assets', assetId ?? source.record?.assetId);
  if (!hasLoadedRecords || source.isLoading) return <MissingRecordScreen title="New work order" isLoading />;

  async function createWorkOrder(values: WorkOrderFormValues): Promise<void> {
    const id = generateId();
    await saveMutations(buildCreateMutation(id, values));
    navigation.replace('WorkOrderDetail', { id });
  }

  const initialValues = {
    ...EMPTY_FORM_VALUES,
    title,
    assetId: asset && asset.status !== 'retired' ? asset.id : null,
    siteId: asset?.siteId ?? source.record?.siteId ?? defaultSiteId,
    ...(source.record && copyJobValues(source.record, generateId)),
  };
  return <WorkOrderForm isNew initialValues={initialValues} onSubmit={createWorkOrder} />;
}
