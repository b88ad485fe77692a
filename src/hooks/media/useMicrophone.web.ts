import type { MicrophoneCapture, StartCapture } from './microphoneTypes';
import { writeRecording } from '../../services/media/recordingFiles.web';
import { generateId } from '../../utils/ids';

const WRITE_INTERVAL_MS = 1000;

function readPeakDecibels(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return 20 * Math.log10(Math.max(...samples.map(Math.abs)));
}

/** Uses MediaRecorder directly, because expo-audio's recorder drops the audio when the microphone is unplugged. */
async function startCapture(): Promise<MicrophoneCapture> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } });
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, { fftSize: 4096 });
  context.createMediaStreamSource(stream).connect(analyser);
  const recordingKey = generateId();
  const chunks: Blob[] = [];
  const recorder = new MediaRecorder(stream);
  recorder.addEventListener('dataavailable', ({ data }) => {
    chunks.push(data);
    void writeRecording(recordingKey, new Blob(chunks));
  });
  const stopEvent = new Promise((resolve) => recorder.addEventListener('stop', resolve));
  recorder.start(WRITE_INTERVAL_MS);
  const startedAt = performance.now();
  return {
    recordingKey,
    readStatus: () => ({
      isRecording: recorder.state === 'recording',
      durationMs: performance.now() - startedAt,
      decibels: readPeakDecibels(analyser),
    }),
    async stopCapture() {
      recorder.stop();
      stream.getTracks().forEach((track) => track.stop());
      await stopEvent;
      await context.close();
    },
  };
}

export function useMicrophone(): StartCapture {
  return startCapture;
}
