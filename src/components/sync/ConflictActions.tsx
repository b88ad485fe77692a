import type { ReactNode } from 'react';

import { useConfirmation } from '../../context/confirmation';
import { useSyncClient } from '../../context/services';
import { useAction } from '../../hooks/useAction';
import { listMutationIds } from '../../store/conflictGroups';
import type { Conflict } from '../../store/mutationQueue';
import { formatCount } from '../../utils/text';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';

export function ConflictActions({
  conflicts,
  isForAll,
}: {
  conflicts: Conflict[];
  isForAll?: boolean;
}): ReactNode {
  const client = useSyncClient();
  const requestConfirmation = useConfirmation();
  const mutationIds = listMutationIds(conflicts);
  const retry = useAction(() => client.retryConflicts(mutationIds));
  const discard = useAction(async () => {
    const others = conflicts.length > 1 ? `, and ${conflicts.length - 1} more` : '';
    const isConfirmed = await requestConfirmation({
      title: `Discard ${formatCount(conflicts.length, 'change')}?`,
      message: `${conflicts[0]?.description}${others}. What you entered is deleted for good.`,
      confirmLabel: 'Discard for good',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await client.replica.discardConflicts(mutationIds);
    await client.uploads.removeEntries(
      conflicts.flatMap(({ mutation }) => (mutation.type === 'attachment.add' ? mutation.payload.id : [])),
    );
  });
  return (
    <Row gap="sm" wrap>
      <Button
        grow
        variant="outline"
        label={isForAll ? 'Discard all' : 'Discard'}
        onPress={discard.runAction}
      />
      <Button
        grow
        variant={isForAll ? 'primary' : 'secondary'}
        label={isForAll ? 'Try all again' : 'Try again'}
        onPress={retry.runAction}
      />
    </Row>
  );
}
