import type { ReactNode } from 'react';

import { PartForm } from '../../components/inventory/PartForm';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import {
  buildCreatePartMutations,
  buildPartFormValues,
  type PartFormValues,
} from '../../domain/inventory/partForm';
import { useAccessibleSites } from '../../hooks/organisation/useOrganisation';
import { useHasLoadedRecords } from '../../hooks/records/useRecords';
import { useSaveMutations } from '../../hooks/sync/useSaveMutations';
import type { ScreenPropsOf } from '../../types/navigation';
import { generateId } from '../../utils/ids';

export function NewPartScreen({ navigation }: ScreenPropsOf<'NewPart'>): ReactNode {
  const saveMutations = useSaveMutations();
  const sites = useAccessibleSites();
  if (!useHasLoadedRecords()) return <MissingRecordScreen title="New part" isLoading />;

  async function createPart(values: PartFormValues): Promise<void> {
    const id = generateId();
    await saveMutations(...buildCreatePartMutations(id, values));
    navigation.replace('PartDetail', { id });
  }

  return <PartForm initialValues={buildPartFormValues(sites)} onSubmit={createPart} />;
}
