import type { ReactNode } from 'react';

import { useConfirmation } from '../../context/confirmation';
import type { Attachment } from '../../domain/workOrders/attachments';
import { useUpload } from '../../hooks/media/useUploads';
import { useVoicePlayback, type VoicePlayback } from '../../hooks/media/useVoicePlayback';
import { useCurrentMember } from '../../hooks/organisation/useOrganisation';
import { useAction } from '../../hooks/useAction';
import { useBylineFormatter } from '../../hooks/workOrders/useBylineFormatter';
import { useDeleteAttachment } from '../../hooks/workOrders/useDeleteAttachment';
import { UploadBadge } from '../media/UploadBadge';
import { VoiceNotePlayer } from '../media/VoiceNotePlayer';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';

export function VoiceNoteList({ notes, siteId }: { notes: Attachment[]; siteId: string }): ReactNode {
  const playback = useVoicePlayback();
  const formatByline = useBylineFormatter(siteId);
  return notes.map((note, index) => (
    <VoiceNoteRow
      key={note.id}
      note={note}
      name={`voice note ${index + 1}`}
      byline={formatByline(note.createdBy, note.createdAt)}
      playback={playback}
    />
  ));
}

type RowProps = { note: Attachment; name: string; byline: string; playback: VoicePlayback };

function VoiceNoteRow({ note, name, byline, playback }: RowProps): ReactNode {
  const { userId } = useCurrentMember();
  const upload = useUpload(note.id);
  const requestConfirmation = useConfirmation();
  const deleteAttachment = useDeleteAttachment();
  const deletion = useAction(async () => {
    if (playback.isPlaying && playback.mediaId === note.id) await playback.togglePlayback(note.id);
    const isConfirmed = await requestConfirmation({
      title: `Delete ${name}?`,
      message: `The recording (${byline}) is removed for everyone. This cannot be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await deleteAttachment(note.workOrderId, note.id);
  });
  return (
    <Row align="flex-start">
      <Column grow gap="xs">
        <VoiceNotePlayer note={note} name={name} playback={playback} />
        <Row gap="sm" wrap>
          <AppText variant="caption" color="textSecondary">
            {byline}
          </AppText>
          <UploadBadge upload={upload} />
        </Row>
      </Column>
      {note.createdBy === userId && (
        <IconButton icon="trash-outline" label={`Delete ${name}`} onPress={deletion.runAction} />
      )}
    </Row>
  );
}
