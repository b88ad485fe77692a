import type { WorkOrder } from '../../types/api';
import { useAttachFiles } from '../media/useAttachFiles';
import { useRecordGesture, type RecordGesture } from '../media/useRecordGesture';
import { useVoiceRecorder, type VoiceRecorder } from '../media/useVoiceRecorder';

/** Records voice notes onto `workOrder`. `label` and `pressProps` belong to the record button. */
export function useVoiceNoteRecorder(
  workOrder: WorkOrder,
): RecordGesture & { recorder: VoiceRecorder; label: string } {
  const attachFiles = useAttachFiles();
  const recorder = useVoiceRecorder((note) => attachFiles(workOrder, [{ ...note, kind: 'voice' }]));
  const gesture = useRecordGesture(recorder);
  return {
    ...gesture,
    recorder,
    label: recorder.progress ? 'Stop recording voice note' : 'Record voice note',
  };
}
