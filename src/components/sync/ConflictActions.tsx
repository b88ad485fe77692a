import type { ReactNode } from 'react';

import { useConfirmation } from '../../context/confirmation';
import { useSyncClient } from '../../context/services';
import { useDiscardUpload } from '../../hooks/media/useUploads';
import { useAction } from '../../hooks/useAction';
import { listMutationIds } from '../../store/conflictGroups';
import type { Conflict } from '../../store/mutationQueue';
import type { UploadEntry } from '../../store/uploadQueue';
import { formatCount } from '../../utils/text';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';

type Props = { conflicts: Conflict[]; uploads?: UploadEntry[]; isForAll?: boolean };

export function ConflictActions({ conflicts, uploads = [], isForAll }: Props): ReactNode {
  const client = useSyncClient();
  const discardUpload = useDiscardUpload();
  const requestConfirmation = useConfirmation();
  const mutationIds = listMutationIds(conflicts);
  const retry = useAction(async () => {
    await client.retryConflicts(mutationIds);
    for (const { id } of uploads) await client.retryUpload(id);
  });
  const discard = useAction(async () => {
    const changes = [...conflicts, ...uploads];
    const others = changes.length > 1 ? `, and ${changes.length - 1} more` : '';
    const isConfirmed = await requestConfirmation({
      title: `Discard ${formatCount(changes.length, 'change')}?`,
      message: `${changes[0]?.description}${others}. What you entered is deleted for good.`,
      confirmLabel: 'Discard for good',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await client.replica.discardConflicts(mutationIds);
    await client.uploads.removeEntries(
      conflicts.flatMap(({ mutation }) => (mutation.type === 'attachment.add' ? mutation.payload.id : [])),
    );
    for (const upload of uploads) await discardUpload(upload);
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
