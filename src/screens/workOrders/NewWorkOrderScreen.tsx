import type { ReactNode } from 'react';

import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { WorkOrderForm } from '../../components/workOrderEditor/WorkOrderForm';
import {
  buildCreateMutation,
  EMPTY_FORM_VALUES,
  type WorkOrderFormValues,
} from '../../domain/workOrderEditor/formValues';
import { useAccessibleSites } from '../../hooks/organisation/useOrganisation';
import { useHasLoadedRecords, useRecord } from '../../hooks/records/useRecords';
import { useSaveMutations } from '../../hooks/sync/useSaveMutations';
import type { ScreenPropsOf } from '../../types/navigation';
import { generateId } from '../../utils/ids';

export function NewWorkOrderScreen({ navigation, route }: ScreenPropsOf<'NewWorkOrder'>): ReactNode {
  const saveMutations = useSaveMutations();
  const hasLoadedRecords = useHasLoadedRecords();
  const [firstSite] = useAccessibleSites();
  const asset = useRecord('assets', route.params?.assetId);
  if (!hasLoadedRecords) return <MissingRecordScreen title="New work order" isLoading />;

  async function createWorkOrder(values: WorkOrderFormValues): Promise<void> {
    const id = generateId();
    await saveMutations(buildCreateMutation(id, values));
    navigation.replace('WorkOrderDetail', { id });
  }

  const initialValues = {
    ...EMPTY_FORM_VALUES,
    title: route.params?.title ?? '',
    assetId: asset?.id ?? null,
    siteId: asset?.siteId ?? firstSite?.id ?? '',
  };
  return (
    <WorkOrderForm
      title="New work order"
      submitLabel="Create work order"
      initialValues={initialValues}
      onSubmit={createWorkOrder}
    />
  );
}
