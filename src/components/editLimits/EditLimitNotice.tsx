import type { ReactNode } from 'react';

import { useSyncClient } from '../../context/services';
import { hasFewEditsLeft } from '../../domain/editLimits/editQuota';
import { useEditQuota } from '../../hooks/editLimits/useEditQuota';
import { useAction } from '../../hooks/useAction';
import { formatCount } from '../../utils/text';
import { Notice } from '../ui/Notice';

/** Shows an operator's remaining edits at `siteId` when few are left, and retries the rejected ones. */
export function EditLimitNotice({ siteId }: { siteId: string }): ReactNode {
  const client = useSyncClient();
  const { limit, countedEditCount, pendingEditCount, rejectedIds } = useEditQuota(siteId);
  const retry = useAction(() => client.retryConflicts(rejectedIds));
  const editCount = countedEditCount + pendingEditCount;

  if (editCount >= limit) {
    const managerNote = countedEditCount >= limit ? 'Your manager has been told. ' : '';
    return (
      <Notice
        tone="orange"
        icon="hand-left"
        title="No edits left today."
        message={`${managerNote}Further edits are kept, for you to send after midnight.`}
      />
    );
  }
  if (rejectedIds.length > 0) {
    return (
      <Notice
        tone="green"
        icon="refresh"
        title="You can edit again."
        message={`Send ${formatCount(rejectedIds.length, 'refused change')} now`}
        onPress={retry.runAction}
      />
    );
  }
  if (!hasFewEditsLeft(editCount, limit)) return null;
  return (
    <Notice
      tone="amber"
      icon="speedometer"
      title={`${formatCount(limit - editCount, 'edit')} left today.`}
      message="Photos, comments and parts do not count."
    />
  );
}
