import type { ReactNode } from 'react';

import { QuickAction } from './QuickActionBar';
import { VoiceNoteList } from './VoiceNoteList';
import { createStylesHook } from '../../context/theme';
import { useAttachPhotos } from '../../hooks/media/useAttachPhotos';
import { useCurrentMember } from '../../hooks/organisation/useOrganisation';
import { useBylineFormatter } from '../../hooks/workOrders/useBylineFormatter';
import { useDeleteAttachment } from '../../hooks/workOrders/useDeleteAttachment';
import { useVoiceNoteRecorder } from '../../hooks/workOrders/useVoiceNoteRecorder';
import type { WorkOrder } from '../../types/api';
import { PhotoStrip } from '../media/PhotoStrip';
import { MicrophoneNotice, VoiceRecorderPanel } from '../media/VoiceRecorderPanel';
import { Card } from '../ui/Card';

/** `hasRecordButton` is for a layout without the quick action bar. */
export function AttachmentsCard({
  workOrder,
  hasRecordButton,
}: {
  workOrder: WorkOrder;
  hasRecordButton: boolean;
}): ReactNode {
  const { userId } = useCurrentMember();
  const attachPhotos = useAttachPhotos();
  const deleteAttachment = useDeleteAttachment();
  const formatByline = useBylineFormatter(workOrder.siteId);
  const voiceNotes = workOrder.attachments.filter(({ kind }) => kind === 'voice');
  const photos = workOrder.attachments
    .filter(({ kind }) => kind === 'photo')
    .map(({ id, createdBy, createdAt }) => ({
      id,
      caption: formatByline(createdBy, createdAt),
      isDeletable: createdBy === userId,
    }));
  return (
    <Card title="Photos and voice notes">
      <PhotoStrip
        photos={photos}
        onAdd={(files) => attachPhotos(workOrder, files)}
        onDelete={(id) => deleteAttachment(workOrder.id, id)}
      />
      {voiceNotes.length > 0 && <VoiceNoteList notes={voiceNotes} siteId={workOrder.siteId} />}
      {hasRecordButton && <RecordButton workOrder={workOrder} />}
    </Card>
  );
}

function RecordButton({ workOrder }: { workOrder: WorkOrder }): ReactNode {
  const styles = useStyles();
  const { recorder, holdState, label, pressProps } = useVoiceNoteRecorder(workOrder);
  return (
    <>
      <QuickAction
        icon="mic-outline"
        text={label}
        label={label}
        {...pressProps}
        style={styles.recordButton}
      />
      <VoiceRecorderPanel recorder={recorder} holdState={holdState} />
      <MicrophoneNotice {...recorder.permission} />
    </>
  );
}

const useStyles = createStylesHook(({ tones }) => ({ recordButton: { backgroundColor: tones.blue.tint } }));
