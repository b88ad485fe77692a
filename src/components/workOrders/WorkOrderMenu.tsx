import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useConfirmation } from '../../context/confirmation';
import { useSyncClient } from '../../context/services';
import { isManager } from '../../domain/permissions';
import { isClosed, listStatusActions } from '../../domain/workOrders/transitions';
import { useCurrentMember } from '../../hooks/organisation/useOrganisation';
import { useSaveMutations } from '../../hooks/sync/useSaveMutations';
import { useIsOnline } from '../../hooks/sync/useSyncStatus';
import { useAction } from '../../hooks/useAction';
import { useFileDownload } from '../../hooks/useFileDownload';
import type { WorkOrder } from '../../types/api';
import { ActionMenu, type MenuAction } from '../ui/ActionMenu';

type Props = { workOrder: WorkOrder; onPause(): void; onCancel(): void };

export function WorkOrderMenu({ workOrder, onPause, onCancel }: Props): ReactNode {
  const { id, title, number, status } = workOrder;
  const navigation = useNavigation();
  const { scheduler } = useSyncClient();
  const member = useCurrentMember();
  const isOnline = useIsOnline();
  const saveMutations = useSaveMutations();
  const downloadFile = useFileDownload();
  const requestConfirmation = useConfirmation();

  const printing = useAction(async () => {
    // The server prints its own copy, so pending changes go first.
    await scheduler.requestSync();
    await downloadFile(`Work order ${number || title}.pdf`, { url: `/work-orders/${id}/pdf` });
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

  const canManage = isManager(member);
  const canEdit = canManage && !isClosed(workOrder);
  const canPutOnHold =
    canManage && status === 'in_progress' && !listStatusActions(workOrder, member).includes('pause');
  const actions: (MenuAction | false)[] = [
    canEdit && {
      label: 'Edit',
      icon: 'create',
      onPress: () => navigation.navigate('WorkOrderEditor', { id }),
    },
    canManage && {
      label: 'Copy to a new work order',
      icon: 'copy',
      onPress: () => navigation.navigate('NewWorkOrder', { sourceId: id }),
    },
    {
      label: 'Save as PDF',
      disabledReason: isOnline ? undefined : 'This needs a connection',
      icon: 'document-text',
      onPress: printing.runAction,
    },
    canPutOnHold && { label: 'Put on hold', icon: 'pause', tone: 'amber', onPress: onPause },
    canEdit && { label: 'Cancel work order', icon: 'close-circle', tone: 'amber', onPress: onCancel },
    canManage && { label: 'Delete work order', icon: 'trash', tone: 'red', onPress: deletion.runAction },
  ];
  return <ActionMenu title="Work order" actions={actions.filter((action) => action !== false)} />;
}
