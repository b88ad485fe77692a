import type { ReactNode } from 'react';

import { PartForm } from '../../components/inventory/PartForm';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import {
  buildEditPartMutations,
  buildPartFormValues,
  type PartFormValues,
} from '../../domain/inventory/partForm';
import { useInventoryItem } from '../../hooks/inventory/useInventoryItems';
import { useAccessibleSites } from '../../hooks/organisation/useOrganisation';
import { useHasLoadedRecords } from '../../hooks/records/useRecords';
import { useSaveMutations } from '../../hooks/sync/useSaveMutations';
import type { ScreenPropsOf } from '../../types/navigation';

export function PartEditorScreen({ navigation, route }: ScreenPropsOf<'PartEditor'>): ReactNode {
  const { id } = route.params;
  const saveMutations = useSaveMutations();
  const sites = useAccessibleSites();
  const item = useInventoryItem(id);
  const isLoading = !useHasLoadedRecords();
  if (isLoading || !item) return <MissingRecordScreen title="Part" isLoading={isLoading} />;

  async function updatePart(values: PartFormValues, initialValues: PartFormValues): Promise<void> {
    await saveMutations(...buildEditPartMutations(id, initialValues, values));
    navigation.popTo('PartDetail', { id });
  }

  return (
    <PartForm
      partId={id}
      initialValues={buildPartFormValues(sites, item.part, item.stock)}
      onSubmit={updatePart}
    />
  );
}
