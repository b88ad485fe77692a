import { useCallback, type ReactNode } from 'react';

import { useSyncClient } from '../../context/services';
import type { ScheduleTiming } from '../../domain/schedules/types';
import { useSiteTimezone } from '../../hooks/organisation/useOrganisation';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useNow } from '../../hooks/useNow';
import { formatDay } from '../../utils/dates';
import { Badge } from '../ui/Badge';
import { FieldFrame } from '../ui/fields/FieldFrame';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { SkeletonBlock } from '../ui/Skeleton';

export function DatePreview({ siteId, timing }: { siteId: string; timing: ScheduleTiming }): ReactNode {
  const { api } = useSyncClient();
  const timezone = useSiteTimezone(siteId);
  const now = useNow();
  // A string compares by value, so typing in another field of the form sends no request.
  const bodyJson = JSON.stringify({ siteId, ...timing });
  const { value, errorMessage, reloadValue } = useAsyncValue(
    useCallback(
      () => api.sendRequest('post', '/schedules/preview', { body: JSON.parse(bodyJson) }),
      [api, bodyJson],
    ),
  );

  if (errorMessage)
    return (
      <Notice
        tone="grey"
        icon="refresh"
        title="Could not load the next dates."
        message={errorMessage}
        onPress={reloadValue}
      />
    );
  return (
    <FieldFrame
      label="Next dates"
      hint={timing.basis === 'completion' ? 'If each one is done on its due date' : undefined}
    >
      <Row gap="xs" wrap>
        {value?.dueTimes.map((dueAt) => (
          <Badge key={dueAt} tone="blue" icon="calendar-outline" label={formatDay(dueAt, timezone, now)} />
        )) ?? <SkeletonBlock width="100%" height={24} />}
      </Row>
    </FieldFrame>
  );
}
