import { useSyncClient } from '../../context/services';
import { getVoiceRecordings } from '../../sync/voiceRecordings';
import type { WorkOrder } from '../../types/api';
import { generateId } from '../../utils/ids';
import { useRecordGesture, type RecordGesture } from '../media/useRecordGesture';
import { useVoiceRecorder, type VoiceRecorder } from '../media/useVoiceRecorder';

/** Records voice notes onto a work order. `label` and `pressProps` belong to the record button. */
export function useVoiceNoteRecorder({
  id,
  title,
}: WorkOrder): RecordGesture & { recorder: VoiceRecorder; label: string } {
  const recordings = getVoiceRecordings(useSyncClient());
  const recorder = useVoiceRecorder((recordingKey) =>
    recordings.beginRecording({ id: generateId(), recordingKey, workOrder: { id, title } }),
  );
  const gesture = useRecordGesture(recorder);
  return {
    ...gesture,
    recorder,
    label: recorder.progress ? 'Stop recording voice note' : 'Record voice note',
  };
}
