import type { ReactNode } from 'react';

import type { StatusAction } from '../../domain/workOrders/transitions';
import { useSaveMutations } from '../../hooks/sync/useSaveMutations';
import { useAction } from '../../hooks/useAction';
import type { WorkOrder } from '../../types/api';
import { Button, type ButtonProps } from '../ui/Button';
import { Row } from '../ui/Layout';

const BUTTONS: Record<StatusAction, Omit<ButtonProps, 'onPress'>> = {
  start: { label: 'Start', icon: 'play' },
  join: { label: 'Join', icon: 'person-add', variant: 'secondary' },
  resume: { label: 'Resume', icon: 'play' },
  pause: { label: 'Pause', icon: 'pause', variant: 'secondary' },
  complete: { label: 'Complete', icon: 'checkmark-circle', variant: 'success' },
  reopen: { label: 'Reopen', icon: 'refresh', variant: 'secondary' },
};

type Props = { workOrder: WorkOrder; actions: StatusAction[]; onComplete(): void };

export function StatusActions({ workOrder: { id }, actions, onComplete }: Props): ReactNode {
  const saveMutations = useSaveMutations();
  const { runAction } = useAction(async (action: StatusAction) => {
    if (action === 'complete') onComplete();
    else await saveMutations({ type: `work_order.${action === 'join' ? 'start' : action}`, payload: { id } });
  });
  return (
    <Row gap="sm">
      {actions.map((action) => (
        <Button key={action} grow {...BUTTONS[action]} onPress={() => runAction(action)} />
      ))}
    </Row>
  );
}
