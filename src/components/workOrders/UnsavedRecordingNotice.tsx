import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useSyncClient } from '../../context/services';
import { useToast } from '../../context/toast';
import { useAction } from '../../hooks/useAction';
import { getVoiceRecordings, type Recording } from '../../sync/voiceRecordings';
import { Notice } from '../ui/Notice';

export function UnsavedRecordingNotice({ workOrderId }: { workOrderId: string }): ReactNode {
  const showToast = useToast();
  const recordings = getVoiceRecordings(useSyncClient());
  const recording = useStore(recordings.store, (recordingsById) =>
    Object.values(recordingsById).find((other) => other?.workOrder.id === workOrderId),
  );
  const saving = useAction(async (unsavedRecording: Recording) => {
    if (await recordings.recoverRecording(unsavedRecording)) showToast('Voice note saved');
  });
  if (!recording) return null;
  return (
    <Notice
      tone="red"
      icon="mic"
      title="A voice note is not saved yet."
      message="Free some space, then tap here to save it."
      onPress={() => saving.runAction(recording)}
    />
  );
}
