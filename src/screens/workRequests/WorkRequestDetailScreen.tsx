import { useState, type ReactNode } from 'react';

import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { LabelledValue } from '../../components/ui/LabelledValue';
import { Row } from '../../components/ui/Layout';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { ApprovalSheet } from '../../components/workRequests/ApprovalSheet';
import { DecisionNotice } from '../../components/workRequests/DecisionNotice';
import { DeclineSheet } from '../../components/workRequests/DeclineSheet';
import { RequestPhoto } from '../../components/workRequests/RequestPhoto';
import { useSiteTimezone } from '../../hooks/organisation/useOrganisation';
import { useNameLookup } from '../../hooks/records/useNameLookup';
import { useRecordLookup } from '../../hooks/records/useRecords';
import { useIsOnline } from '../../hooks/sync/useSyncStatus';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { useNow } from '../../hooks/useNow';
import type { ScreenPropsOf } from '../../types/navigation';
import { formatDayAndTime } from '../../utils/dates';

export function WorkRequestDetailScreen({ route }: ScreenPropsOf<'WorkRequestDetail'>): ReactNode {
  const { record: request, isLoading } = useRecordLookup('workRequests', route.params.id);
  const timezone = useSiteTimezone(request?.siteId);
  const getName = useNameLookup();
  const { isDesktop } = useBreakpoint();
  const isOnline = useIsOnline();
  const now = useNow();
  const [openSheet, setOpenSheet] = useState<'approval' | 'decline' | null>(null);
  if (!request) return <MissingRecordScreen title="Request" isLoading={isLoading} />;

  const isPending = request.status === 'pending';
  const buttons = isPending && (
    <Row gap="sm">
      <Button
        variant="outline"
        label="Decline"
        disabled={!isOnline}
        onPress={() => setOpenSheet('decline')}
      />
      <Button
        grow
        variant="success"
        icon="checkmark-circle"
        label="Approve"
        disabled={!isOnline}
        onPress={() => setOpenSheet('approval')}
      />
    </Row>
  );

  return (
    <Screen
      isTopLevel
      title={`Request from ${request.requesterName}`}
      subtitle={formatDayAndTime(request.createdAt, timezone, now)}
      headerActions={isDesktop && buttons}
      footer={!isDesktop && buttons}
    >
      {isPending && !isOnline && (
        <Notice tone="grey" icon="cloud-offline" message="Answering a request needs a connection" />
      )}
      <DecisionNotice request={request} now={now} />
      <Card>
        <Row gap="md" align="flex-start" wrap>
          <LabelledValue label="Where">{request.location}</LabelledValue>
          <LabelledValue label="Site">{getName(request.siteId)}</LabelledValue>
        </Row>
      </Card>
      <Card title="What is wrong">
        <AppText selectable>{request.description}</AppText>
        {request.photoId !== null && <RequestPhoto mediaId={request.photoId} />}
      </Card>
      {openSheet === 'approval' && <ApprovalSheet request={request} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'decline' && <DeclineSheet request={request} onClose={() => setOpenSheet(null)} />}
    </Screen>
  );
}
