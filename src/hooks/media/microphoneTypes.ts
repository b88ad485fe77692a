import type { LocalFile } from '../../types/media';

export type MicrophoneStatus = { isRecording: boolean; durationMs: number; decibels: number | undefined };

export type MicrophoneCapture = {
  /** `isRecording` is false after an interruption. */
  readStatus(): MicrophoneStatus;
  /** Resolves to a file that plays on iOS, on Android and in browsers. */
  stopCapture(): Promise<LocalFile>;
};

export type StartCapture = () => Promise<MicrophoneCapture>;
