import type { ReactNode } from 'react';

import { KeptAttachment } from './KeptAttachment';
import { UploadBadge } from './UploadBadge';
import { useConfirmation } from '../../context/confirmation';
import { useShareMedia } from '../../hooks/media/useShareMedia';
import { useUploads, type Upload } from '../../hooks/media/useUploads';
import { useAction } from '../../hooks/useAction';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';

/** One card for each file that is waiting, being sent or refused. */
export function UploadList(): ReactNode {
  const { uploads, retryUpload, discardUpload } = useUploads();
  return uploads.map((upload) => (
    <UploadCard
      key={upload.id}
      upload={upload}
      onRetry={() => retryUpload(upload)}
      onDiscard={() => discardUpload(upload)}
    />
  ));
}

type CardProps = { upload: Upload; onRetry(): Promise<void>; onDiscard(): Promise<void> };

function UploadCard({ upload, onRetry, onDiscard }: CardProps): ReactNode {
  const { id, description, state, progress, errorMessage, attachmentFields } = upload;
  const requestConfirmation = useConfirmation();
  const shareMedia = useShareMedia();
  const sharing = useAction(() => shareMedia(id, description));
  const retry = useAction(onRetry);
  const discard = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this file?',
      message: `${description} will not be sent. This cannot be undone.`,
      confirmLabel: 'Discard file',
      isDestructive: true,
    });
    if (isConfirmed) await onDiscard();
  });
  const keepingActions = attachmentFields ? (
    <KeptAttachment attachment={{ ...attachmentFields, id }} />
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
