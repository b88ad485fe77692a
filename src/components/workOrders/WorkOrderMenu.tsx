import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useConfirmation } from '../../context/confirmation';
import { isManager } from '../../domain/permissions';
import { isClosed } from '../../domain/workOrders/transitions';
import { useCurrentMember } from '../../hooks/organisation/useOrganisation';
import { useSaveMutations } from '../../hooks/sync/useSaveMutations';
import { useAction } from '../../hooks/useAction';
import type { WorkOrder } from '../../types/api';
import { ActionMenu, type MenuAction } from '../ui/ActionMenu';

export function WorkOrderMenu({ workOrder }: { workOrder: WorkOrder }): ReactNode {
  const { id, title } = workOrder;
  const navigation = useNavigation();
  const member = useCurrentMember();
  const saveMutations = useSaveMutations();
  const requestConfirmation = useConfirmation();

  const cancellation = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Cancel this work order?',
      message: `“${title}” moves to Done as cancelled and cannot be reopened.`,
      confirmLabel: 'Cancel work order',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) await saveMutations({ type: 'work_order.cancel', payload: { id } });
  });
  const deletion = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this work order?',
      message: `“${title}” and its attachments are removed for everyone. This cannot be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await saveMutations({ type: 'work_order.delete', payload: { id } });
    navigation.goBack();
  });

  if (!isManager(member)) return null;
  const editAction: MenuAction = {
    label: 'Edit',
    icon: 'create',
    onPress: () => navigation.navigate('WorkOrderEditor', { id }),
  };
  const copyAction: MenuAction = {
    label: 'Copy to a new work order',
    icon: 'copy',
    onPress: () => navigation.navigate('NewWorkOrder', { sourceId: id }),
  };
  const cancelAction: MenuAction = {
    label: 'Cancel work order',
    icon: 'close-circle',
    tone: 'amber',
    onPress: cancellation.runAction,
  };
  const deleteAction: MenuAction = {
    label: 'Delete work order',
    icon: 'trash',
    tone: 'red',
    onPress: deletion.runAction,
  };
  return (
    <ActionMenu
      title="Work order"
      actions={
        isClosed(workOrder)
          ? [copyAction, deleteAction]
          : [editAction, copyAction, cancelAction, deleteAction]
      }
    />
  );
}
