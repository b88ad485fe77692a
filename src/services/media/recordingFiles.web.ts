import { createStore, del, get, set } from 'idb-keyval';

import { MAX_VOICE_NOTE_SECONDS } from '../../domain/media/voiceNotes';
import { encodeWav } from '../../domain/media/wav';
import type { RecordedAudio } from '../../types/media';

/** Enough for speech: 9.6 MB for five minutes. */
const SAMPLE_RATE = 16_000;

const store = createStore('tappet-recordings', 'recordings');
const recordingsInMemory = new Map<string, Blob>();

/** Stores the audio so far. While storage is full, the copy in memory is the only complete one. */
export async function writeRecording(recordingKey: string, recording: Blob): Promise<void> {
  recordingsInMemory.set(recordingKey, recording);
  await Promise.allSettled([set(recordingKey, recording, store)]);
}

/** Resolves to null if `recording` ends before its first audio frame. */
async function decodeRecording(recording: Blob): Promise<AudioBuffer | null> {
  try {
    return await new OfflineAudioContext(1, 1, SAMPLE_RATE).decodeAudioData(await recording.arrayBuffer());
  } catch (error) {
    if (error instanceof DOMException && error.name === 'EncodingError') return null;
    throw error;
  }
}

/** Converts to WAV, because browsers record WebM or Ogg, which iOS cannot play. Null if it has no audio. */
export async function readRecording(recordingKey: string): Promise<RecordedAudio | null> {
  const recording = recordingsInMemory.get(recordingKey) ?? (await get<Blob>(recordingKey, store));
  const audio = recording && (await decodeRecording(recording));
  if (!audio) return null;
  const samples = audio.getChannelData(0).subarray(0, MAX_VOICE_NOTE_SECONDS * SAMPLE_RATE);
  const blob = new Blob([encodeWav(samples, SAMPLE_RATE)], { type: 'audio/wav' });
  return { file: { uri: URL.createObjectURL(blob), mimeType: blob.type, blob }, durationSec: audio.duration };
}

export async function removeRecording(recordingKey: string): Promise<void> {
  recordingsInMemory.delete(recordingKey);
  await del(recordingKey, store);
}
