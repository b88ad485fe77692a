import type { MicrophoneCapture, StartCapture } from './microphoneTypes';
import { MAX_VOICE_NOTE_SECONDS } from '../../domain/media/voiceNotes';
import { encodeWav } from '../../domain/media/wav';

/** Enough for speech: 9.6 MB for five minutes. */
const SAMPLE_RATE = 16_000;

/** Browsers record WebM or Ogg, which iOS cannot play. */
async function convertToWav(recording: Blob): Promise<Blob> {
  const context = new OfflineAudioContext(1, 1, SAMPLE_RATE);
  const audio = await context.decodeAudioData(await recording.arrayBuffer());
  const samples = audio.getChannelData(0).subarray(0, MAX_VOICE_NOTE_SECONDS * SAMPLE_RATE);
  return new Blob([encodeWav(samples, SAMPLE_RATE)], { type: 'audio/wav' });
}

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
  const recorder = new MediaRecorder(stream);
  const recording = new Promise<Blob>((resolve) =>
    recorder.addEventListener('dataavailable', ({ data }) => resolve(data)),
  );
  recorder.start();
  const startedAt = performance.now();
  return {
    readStatus: () => ({
      isRecording: recorder.state === 'recording',
      durationMs: performance.now() - startedAt,
      decibels: readPeakDecibels(analyser),
    }),
    async stopCapture() {
      recorder.stop();
      stream.getTracks().forEach((track) => track.stop());
      await context.close();
      const blob = await convertToWav(await recording);
      return { uri: URL.createObjectURL(blob), mimeType: blob.type, blob };
    },
  };
}

export function useMicrophone(): StartCapture {
  return startCapture;
}
