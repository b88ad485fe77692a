import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { MeterFormSheet } from './MeterFormSheet';
import { useConfirmation } from '../../context/confirmation';
import { useToast } from '../../context/toast';
import type { Meter } from '../../domain/meters/types';
import { useRecords } from '../../hooks/records/useRecords';
import { useSaveMutations } from '../../hooks/sync/useSaveMutations';
import { useAction } from '../../hooks/useAction';
import { ActionMenu } from '../ui/ActionMenu';

export function MeterMenu({ meter }: { meter: Meter }): ReactNode {
  const navigation = useNavigation();
  const saveMutations = useSaveMutations();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const [isEditing, setIsEditing] = useState(false);
  const schedule = useRecords('schedules').find(({ targets }) =>
    targets.some(({ meterId }) => meterId === meter.id),
  );
  const deletion = useAction(async () => {
    if (schedule)
      return showToast(`“${schedule.title}” repeats by this meter. Change that schedule first.`, 'error');
    const isConfirmed = await requestConfirmation({
      title: `Delete “${meter.name}”?`,
      message: 'All its readings are deleted too. This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await saveMutations({ type: 'meter.delete', payload: { id: meter.id } });
    navigation.goBack();
  });

  return (
    <>
      <ActionMenu
        title={meter.name}
        actions={[
          { label: 'Edit meter', icon: 'create', onPress: () => setIsEditing(true) },
          { label: 'Delete meter', icon: 'trash', tone: 'red', onPress: deletion.runAction },
        ]}
      />
      {isEditing && (
        <MeterFormSheet assetId={meter.assetId} meter={meter} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
