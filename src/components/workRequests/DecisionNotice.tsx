import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { REQUEST_STATUS_APPEARANCES, type WorkRequest } from '../../domain/workRequests/presentation';
import { useNameLookup } from '../../hooks/records/useNameLookup';
import { formatTimeAgo } from '../../utils/dates';
import { Notice } from '../ui/Notice';

function describeOutcome({ status, declineReason, workOrderId }: WorkRequest): string {
  if (status === 'declined') return declineReason ?? 'No reason was given.';
  return workOrderId ? 'Open the work order.' : 'Its work order was deleted.';
}

export function DecisionNotice({ request, now }: { request: WorkRequest; now: number }): ReactNode {
  const navigation = useNavigation();
  const getName = useNameLookup();
  const { decidedBy, decidedAt, workOrderId } = request;
  if (decidedBy === null || decidedAt === null) return null;

  const { label, icon, tone } = REQUEST_STATUS_APPEARANCES[request.status];
  return (
    <Notice
      icon={icon}
      tone={tone}
      title={`${label} by ${getName(decidedBy)} ${formatTimeAgo(decidedAt, now)}.`}
      message={describeOutcome(request)}
      onPress={workOrderId ? () => navigation.navigate('WorkOrderDetail', { id: workOrderId }) : undefined}
    />
  );
}
