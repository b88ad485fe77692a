import { RecordingPresets, setAudioModeAsync, useAudioRecorder, type RecordingOptions } from 'expo-audio';

import type { StartCapture } from './microphoneTypes';

/** Mono AAC in an MP4 container on both platforms: 2.4 MB for five minutes. */
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

export function useMicrophone(): StartCapture {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  return async () => {
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
    await recorder.prepareToRecordAsync();
    const { uri } = recorder;
    if (!uri) throw new Error('recorder.uri is empty after prepareToRecordAsync');
    recorder.record();
    return {
      readStatus() {
        const { isRecording, durationMillis, metering } = recorder.getStatus();
        return { isRecording, durationMs: durationMillis, decibels: metering };
      },
      async stopCapture() {
        await recorder.stop();
        // While recording is allowed, iOS plays through the quiet earpiece.
        await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
        return { uri, mimeType: 'audio/mp4' };
      },
    };
  };
}
