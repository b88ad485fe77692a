import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useConfirmation } from '../../context/confirmation';
import type { Part } from '../../domain/inventory/types';
import { useSaveMutations } from '../../hooks/sync/useSaveMutations';
import { useAction } from '../../hooks/useAction';
import { ActionMenu, type MenuAction } from '../ui/ActionMenu';

export function PartMenu({ part: { id, name, isArchived } }: { part: Part }): ReactNode {
  const navigation = useNavigation();
  const saveMutations = useSaveMutations();
  const requestConfirmation = useConfirmation();

  const archiveToggle = useAction(async () => {
    const isConfirmed =
      isArchived ||
      (await requestConfirmation({
        title: 'Archive this part?',
        message: `“${name}” can no longer be added to work orders. Its stock and history are kept.`,
        confirmLabel: 'Archive',
      }));
    if (isConfirmed)
      await saveMutations({ type: 'part.update', payload: { id, fields: { isArchived: !isArchived } } });
  });

  const actions: MenuAction[] = [
    { label: 'Edit', icon: 'create', onPress: () => navigation.navigate('PartEditor', { id }) },
    {
      label: isArchived ? 'Restore part' : 'Archive part',
      icon: 'archive',
      tone: 'amber',
      onPress: archiveToggle.runAction,
    },
  ];
  return <ActionMenu title="Part" actions={actions} />;
}
