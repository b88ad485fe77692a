import { RecordingPresets, setAudioModeAsync, useAudioRecorder, type RecordingOptions } from 'expo-audio';
import { File } from 'expo-file-system';

import type { StartCapture } from './microphoneTypes';

/**
 * Mono AAC, 2.4 MB for five minutes. An ADTS stream is readable wherever it ends, while an MP4 file is not
 * until the recorder closes it. iOS chooses the container by the extension.
 */
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  directory: 'document',
  extension: '.aac',
  android: { outputFormat: 'aac_adts', audioEncoder: 'aac' },
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

export function useMicrophone(): StartCapture {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  return async () => {
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
    // Without options, iOS would overwrite the previous recording, which may be unsaved.
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    if (!recorder.uri) throw new Error('recorder.uri is empty after prepareToRecordAsync');
    const file = new File(recorder.uri);
    recorder.record();
    return {
      recordingKey: `${file.parentDirectory.name}/${file.name}`,
      readStatus() {
        const { isRecording, durationMillis, metering } = recorder.getStatus();
        return { isRecording, durationMs: durationMillis, decibels: metering };
      },
      async stopCapture() {
        await recorder.stop();
        // While recording is allowed, iOS plays through the quiet earpiece.
        await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
      },
    };
  };
}
