import { useEffect } from 'react';

import { useSyncClient } from '../../context/services';
import { useToast } from '../../context/toast';
import { describeError } from '../../services/describeError';
import { getVoiceRecordings, type Recording } from '../../sync/voiceRecordings';

/** Saves the voice notes that were running or unsaved when the app last closed. */
export function useRecordingRecovery(): void {
  const recordings = getVoiceRecordings(useSyncClient());
  const showToast = useToast();
  useEffect(() => {
    async function recoverRecording(recording: Recording): Promise<void> {
      if (await recordings.recoverRecording(recording))
        showToast(`Your interrupted voice note was saved to “${recording.workOrder.title}”`);
    }
    recordings
      .listRecordings()
      .then((storedRecordings) => Promise.all(storedRecordings.map(recoverRecording)))
      .catch((error: unknown) => showToast(describeError(error), 'error'));
  }, [recordings, showToast]);
}
