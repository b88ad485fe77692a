import { File, Paths } from 'expo-file-system';

import { parseAdts, SAMPLES_PER_FRAME } from '../../domain/media/adts';
import { encodeM4a } from '../../domain/media/m4a';
import type { RecordedAudio } from '../../types/media';
import { StorageWriteError } from '../storage/keyValueStorage';

/** `recordingKey` is a path inside the document directory, because an iOS update moves that directory. */
function getRecordingFile(recordingKey: string): File {
  return new File(Paths.document, recordingKey);
}

function getConvertedFile(recordingKey: string): File {
  return new File(Paths.cache, `${getRecordingFile(recordingKey).name}.m4a`);
}

/** Converts the recorder's ADTS stream to M4A, in which every player can seek. Null if it has no audio. */
export async function readRecording(recordingKey: string): Promise<RecordedAudio | null> {
  const recordingFile = getRecordingFile(recordingKey);
  const audio = recordingFile.exists ? parseAdts(await recordingFile.bytes()) : null;
  if (!audio) return null;
  const bytes = encodeM4a(audio);
  const file = getConvertedFile(recordingKey);
  try {
    file.create({ overwrite: true });
    file.write(bytes);
  } catch (error) {
    throw new StorageWriteError(error);
  }
  const durationSec = (audio.frames.length * SAMPLES_PER_FRAME) / audio.sampleRate;
  return { file: { uri: file.uri, mimeType: 'audio/mp4' }, durationSec };
}

export async function removeRecording(recordingKey: string): Promise<void> {
  for (const file of [getRecordingFile(recordingKey), getConvertedFile(recordingKey)])
    if (file.exists) file.delete();
}
