import type { ReactNode } from 'react';

import { RejectedAttachment } from './RejectedAttachment';
import { UploadBadge } from './UploadBadge';
import { useConfirmation } from '../../context/confirmation';
import { useSyncClient } from '../../context/services';
import { useShareMedia } from '../../hooks/media/useShareMedia';
import { useDiscardUpload, type Upload } from '../../hooks/media/useUploads';
import { useAction } from '../../hooks/useAction';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';

/** A file that is waiting, being sent or refused. */
export function UploadCard({ upload }: { upload: Upload }): ReactNode {
  const { id, description, state, progress, errorMessage, attachmentFields } = upload;
  const client = useSyncClient();
  const discardUpload = useDiscardUpload();
  const requestConfirmation = useConfirmation();
  const shareMedia = useShareMedia();
  const sharing = useAction(() => shareMedia(id, description));
  const retry = useAction(() => client.retryUpload(id));
  const discard = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this file?',
      message: `${description} will not be sent. This cannot be undone.`,
      confirmLabel: 'Discard file',
      isDestructive: true,
    });
    if (isConfirmed) await discardUpload(upload);
  });
  const keepingActions = attachmentFields ? (
    <RejectedAttachment attachment={{ ...attachmentFields, id }} />
  ) : (
    <Button variant="link" icon="share-outline" label="Save or share" onPress={sharing.runAction} />
  );
  return (
    <Card>
      <Row gap="md">
        <AppText grow variant="bodyStrong">
          {description}
        </AppText>
        <UploadBadge upload={upload} />
      </Row>
      {state === 'sending' && <ProgressBar label={`Sending ${description}`} fraction={progress} />}
      {errorMessage !== null && (
        <>
          <AppText variant="small" tone={state === 'rejected' ? 'red' : 'grey'}>
            {state === 'rejected' ? errorMessage : `Tappet keeps trying. ${errorMessage}`}
          </AppText>
          {state === 'rejected' && keepingActions}
          <Row gap="sm">
            <Button
              grow
              variant="outline"
              label="Discard"
              accessibilityLabel={`Discard: ${description}`}
              onPress={discard.runAction}
            />
            <Button
              grow
              variant="secondary"
              label="Try again"
              accessibilityLabel={`Try again: ${description}`}
              onPress={retry.runAction}
            />
          </Row>
        </>
      )}
    </Card>
  );
}
