export type MicrophoneStatus = { isRecording: boolean; durationMs: number; decibels: number | undefined };

export type MicrophoneCapture = {
  /** Identifies the audio to `readRecording`. It is written as it is captured, so it survives a crash. */
  recordingKey: string;
  /** `isRecording` is false after an interruption. */
  readStatus(): MicrophoneStatus;
  stopCapture(): Promise<void>;
};

export type StartCapture = () => Promise<MicrophoneCapture>;
