import { useState, type ReactNode } from 'react';

import { PhotoStrip } from './PhotoStrip';
import { VoiceNotePlayer } from './VoiceNotePlayer';
import { useSyncClient } from '../../context/services';
import { useToast } from '../../context/toast';
import { ATTACHMENT_NOUNS } from '../../domain/workOrders/attachments';
import { formatWorkOrderNumber } from '../../domain/workOrders/presentation';
import { isClosed } from '../../domain/workOrders/transitions';
import { useAttachFiles } from '../../hooks/media/useAttachFiles';
import { useMediaLoader } from '../../hooks/media/useMediaFile';
import { useShareMedia } from '../../hooks/media/useShareMedia';
import { useVoicePlayback } from '../../hooks/media/useVoicePlayback';
import { useRecords } from '../../hooks/records/useRecords';
import { useAction } from '../../hooks/useAction';
import type { AttachmentFields } from '../../types/media';
import { generateId } from '../../utils/ids';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { OptionSheet } from '../ui/OptionSheet';

type Props = { attachment: AttachmentFields & { id: string }; onAttached?(): unknown };

/** A photo or voice note that its work order did not accept, with the ways to keep it. */
export function RejectedAttachment({ attachment, onAttached }: Props): ReactNode {
  const { id, kind, durationSec, levels } = attachment;
  const { uploads } = useSyncClient();
  const workOrders = useRecords('workOrders').filter((workOrder) => !isClosed(workOrder));
  const loadMedia = useMediaLoader();
  const shareMedia = useShareMedia();
  const attachFiles = useAttachFiles();
  const showToast = useToast();
  const [isChoosing, setIsChoosing] = useState(false);
  const sharing = useAction(() => shareMedia(id, ATTACHMENT_NOUNS[kind]));
  const attaching = useAction(async ([workOrderId]: string[]) => {
    const workOrder = workOrders.find((other) => other.id === workOrderId);
    if (!workOrder) return;
    // The server can have deleted the old id together with its work order.
    const file = { ...(await loadMedia(id)), id: generateId() };
    await attachFiles(workOrder, [{ file, kind, durationSec, levels }]);
    await uploads.removeEntries([id]);
    await onAttached?.();
    showToast(`Attached to “${workOrder.title}”`);
  });
  return (
    <Column gap="xs">
      {kind === 'photo' ? <PhotoStrip photos={[{ id }]} /> : <RejectedVoiceNote attachment={attachment} />}
      <Row wrap>
        <Button variant="link" icon="share-outline" label="Save or share" onPress={sharing.runAction} />
        <Button
          variant="link"
          icon="attach"
          label="Attach to another work order"
          isLoading={attaching.isRunning}
          onPress={() => setIsChoosing(true)}
        />
      </Row>
      {isChoosing && (
        <OptionSheet
          title="Attach to"
          options={workOrders.map((workOrder) => ({
            value: workOrder.id,
            label: workOrder.title,
            description: formatWorkOrderNumber(workOrder),
          }))}
          selectedValues={[]}
          emptyMessage="There are no open work orders"
          onChange={attaching.runAction}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Column>
  );
}

function RejectedVoiceNote({ attachment }: Pick<Props, 'attachment'>): ReactNode {
  return <VoiceNotePlayer note={attachment} name="voice note" playback={useVoicePlayback()} />;
}
