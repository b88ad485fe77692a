import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { listMemberEntries } from '../../domain/workOrders/timeEntries';
import type { StatusAction } from '../../domain/workOrders/transitions';
import { useCurrentMember } from '../../hooks/organisation/useOrganisation';
import { useSaveMutations } from '../../hooks/sync/useSaveMutations';
import { useAction } from '../../hooks/useAction';
import { useLoggedMinutes } from '../../hooks/workOrders/useLoggedMinutes';
import type { WorkOrder } from '../../types/api';
import { formatClock } from '../../utils/clock';
import { Button, type ButtonProps } from '../ui/Button';
import { Row } from '../ui/Layout';

const MIN_WIDTH_WITH_ICONS = 360;

const BUTTONS: Record<StatusAction, Omit<ButtonProps, 'onPress'>> = {
  start: { label: 'Start', icon: 'play' },
  join: { label: 'Join', icon: 'person-add', variant: 'secondary' },
  resume: { label: 'Resume', icon: 'play' },
  pause: { label: 'Pause', accessibilityLabel: 'Pause', icon: 'pause', variant: 'secondary' },
  complete: { label: 'Complete', icon: 'checkmark-circle', variant: 'success' },
  reopen: { label: 'Reopen', icon: 'refresh', variant: 'secondary' },
};

type Props = {
  workOrder: Pick<WorkOrder, 'id' | 'timeEntries'>;
  actions: StatusAction[];
  hasTimer: boolean;
  onPause(): void;
  onComplete(): void;
};

export function StatusActions({ workOrder, actions, hasTimer, onPause, onComplete }: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = actions.length === 1 || width / fontScale >= MIN_WIDTH_WITH_ICONS;
  const saveMutations = useSaveMutations();
  const ownEntries = listMemberEntries(workOrder, useCurrentMember().userId);
  const ownMinutes = useLoggedMinutes(ownEntries);
  const { runAction } = useAction(async (action: StatusAction) => {
    if (action === 'complete') onComplete();
    else if (action === 'pause') onPause();
    else
      await saveMutations({
        type: `work_order.${action === 'join' ? 'start' : action}`,
        payload: { id: workOrder.id },
      });
  });
  const getLabel = (action: StatusAction): string =>
    action === 'pause' && hasTimer && ownEntries.length > 0
      ? `Pause · ${formatClock(ownMinutes)}`
      : BUTTONS[action].label;
  return (
    <Row gap="sm" wrap>
      {actions.map((action) => (
        <Button
          key={action}
          grow
          {...BUTTONS[action]}
          icon={hasIcons ? BUTTONS[action].icon : undefined}
          label={getLabel(action)}
          onPress={() => runAction(action)}
        />
      ))}
    </Row>
  );
}
