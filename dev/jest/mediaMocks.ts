/** Replaces the audio, gallery and image conversion modules. jest-expo provides an in-memory file system. */
import { File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';

import { buildAdtsStream } from '../factories/audio';

/** Creates a file as the camera or the gallery would, and returns its URI. */
export function createCacheFile(content: string | Uint8Array = 'content'): string {
  const file = new File(Paths.cache, randomUUID());
  file.create();
  file.write(content);
  return file.uri;
}

/** Creates the recorder's file with 42 seconds of audio, and returns its URI. */
function createRecordingFile(): string {
  const file = new File(Paths.document, 'Audio', `${randomUUID()}.aac`);
  file.create({ intermediates: true });
  file.write(buildAdtsStream(42 * 43));
  return file.uri;
}

function createRecorder() {
  const status = { isRecording: false, durationMillis: 0, metering: -30 };
  return {
    status,
    uri: null as string | null,
    async prepareToRecordAsync() {
      this.uri = createRecordingFile();
    },
    record: () => Object.assign(status, { isRecording: true }),
    stop: async () => Object.assign(status, { isRecording: false, durationMillis: 0 }),
    getStatus: () => status,
  };
}

function createImageContext() {
  const image = {
    width: 6000,
    height: 8000,
    saveAsync: jest.fn(async () => ({ uri: createCacheFile('converted') })),
    release: jest.fn(),
  };
  return { resize: jest.fn().mockReturnThis(), renderAsync: jest.fn(async () => image), release: jest.fn() };
}

function createMediaState() {
  return {
    microphoneStatus: 'granted' as 'granted' | 'denied' | 'undetermined',
    recorder: createRecorder(),
    player: { replace: jest.fn(), play: jest.fn(), pause: jest.fn(), seekTo: jest.fn() },
    playerStatus: { playing: false, currentTime: 0, duration: 0, error: null },
    galleryAssets: null as { uri: string; mimeType: string }[] | null,
    imageContext: createImageContext(),
  };
}

export const mockMedia = createMediaState();

function mockReadMicrophonePermission() {
  const status = mockMedia.microphoneStatus;
  return Promise.resolve({ status, granted: status === 'granted', canAskAgain: false });
}

jest.mock('expo-audio', () => ({
  RecordingPresets: {},
  setAudioModeAsync: jest.fn(),
  getRecordingPermissionsAsync: mockReadMicrophonePermission,
  requestRecordingPermissionsAsync: mockReadMicrophonePermission,
  useAudioRecorder: () => mockMedia.recorder,
  useAudioPlayer: () => mockMedia.player,
  useAudioPlayerStatus: () => mockMedia.playerStatus,
}));

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({ assets: mockMedia.galleryAssets }),
}));

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => mockMedia.imageContext },
}));

beforeEach(() => {
  Object.assign(mockMedia, createMediaState());
  Paths.document.list().forEach((entry) => entry.delete());
});
