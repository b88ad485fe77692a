import { useState, type ReactNode } from 'react';

import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { WorkOrderForm } from '../../components/workOrderEditor/WorkOrderForm';
import { buildEditMutations, convertToFormValues } from '../../domain/workOrderEditor/formValues';
import { useRecordLookup } from '../../hooks/records/useRecords';
import { useSaveMutations } from '../../hooks/sync/useSaveMutations';
import type { ScreenPropsOf } from '../../types/navigation';

export function WorkOrderEditorScreen({ navigation, route }: ScreenPropsOf<'WorkOrderEditor'>): ReactNode {
  const saveMutations = useSaveMutations();
  const { record, isLoading } = useRecordLookup('workOrders', route.params.id);
  // The form compares against the version it opened, whatever sync delivers meanwhile.
  const [original, setOriginal] = useState(record);
  if (record && !original) setOriginal(record);
  if (!original) return <MissingRecordScreen title="Work order" isLoading={isLoading} />;

  return (
    <WorkOrderForm
      isNew={false}
      initialValues={convertToFormValues(original)}
      onSubmit={async (values) => {
        await saveMutations(...buildEditMutations(original, values));
        navigation.popTo('WorkOrderDetail', { id: original.id });
      }}
    />
  );
}
