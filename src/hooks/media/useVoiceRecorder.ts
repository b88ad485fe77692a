import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';

import type { MicrophoneCapture } from './microphoneTypes';
import { useMicrophone } from './useMicrophone';
import { useMicrophonePermission, type MicrophonePermission } from './useMicrophonePermission';
import { useToast } from '../../context/toast';
import { buildWaveform, convertDecibelsToLevel, MAX_VOICE_NOTE_SECONDS } from '../../domain/media/voiceNotes';
import { UserFacingError } from '../../services/describeError';
import { playSelectionHaptic } from '../../services/haptics';
import { removeRecording } from '../../services/media/recordingFiles';
import type { RunningRecording } from '../../sync/voiceRecordings';
import { useAction } from '../useAction';
import { useAppStateListener } from '../useAppStateListener';

const SAMPLE_INTERVAL_MS = 100;
const MIN_DURATION_SECONDS = 0.5;

type Capture = MicrophoneCapture & RunningRecording;

export type RecordingProgress = { elapsedSeconds: number; levels: number[] };

export type VoiceRecorder = {
  permission: MicrophonePermission;
  /** Null unless a recording is running. */
  progress: RecordingProgress | null;
  startRecording(): Promise<void>;
  saveRecording(): Promise<void>;
  cancelRecording(): Promise<void>;
};

/** Records voice notes. The time limit, an interruption and leaving the screen or the app all save the note. */
export function useVoiceRecorder(
  beginRecording: (recordingKey: string) => Promise<RunningRecording>,
): VoiceRecorder {
  const navigation = useNavigation();
  const showToast = useToast();
  const startCapture = useMicrophone();
  const permission = useMicrophonePermission();
  const captureRef = useRef<Capture | null>(null);
  const isMountedRef = useRef(false);
  const [progress, setProgress] = useState<RecordingProgress | null>(null);
  const isRecording = progress !== null;

  /** Rejects if storage is already full, before the user has said anything. */
  async function beginCapture(): Promise<Capture> {
    const microphone = await startCapture().catch((cause: unknown) => {
      throw new UserFacingError('The microphone could not start. Another app may be using it.', { cause });
    });
    try {
      return { ...microphone, ...(await beginRecording(microphone.recordingKey)) };
    } catch (error) {
      await stopMicrophone(microphone);
      await removeRecording(microphone.recordingKey);
      throw error;
    }
  }

  const starting = useAction(async () => {
    if (captureRef.current || !(await permission.requestPermission())) return;
    const capture = await beginCapture();
    if (!isMountedRef.current) return discardCapture(capture);
    captureRef.current = capture;
    setProgress({ elapsedSeconds: 0, levels: [] });
    playSelectionHaptic();
  });

  const stopping = useAction(async (outcome: 'save' | 'cancel') => {
    const capture = captureRef.current;
    if (!capture || !progress) return;
    setProgress(null);
    try {
      await (outcome === 'save' ? saveCapture(capture, progress) : discardCapture(capture));
    } finally {
      captureRef.current = null;
    }
  });
  const saveRecording = (): Promise<void> => stopping.runAction('save');

  async function saveCapture(capture: Capture, { elapsedSeconds, levels }: RecordingProgress): Promise<void> {
    if (elapsedSeconds < MIN_DURATION_SECONDS) {
      await discardCapture(capture);
      throw new UserFacingError('Too short to save. Keep holding while you speak, or tap once to start.');
    }
    await stopMicrophone(capture);
    if (!(await capture.saveNote(buildWaveform(levels))))
      throw new UserFacingError('The microphone recorded nothing. Try again.');
    showToast('Voice note saved');
  }

  const sampleCapture = useEffectEvent(() => {
    const status = captureRef.current?.readStatus();
    if (!status?.isRecording || status.durationMs >= MAX_VOICE_NOTE_SECONDS * 1000)
      return void saveRecording();
    const level = convertDecibelsToLevel(status.decibels);
    setProgress(
      (previous) =>
        previous && { elapsedSeconds: status.durationMs / 1000, levels: [...previous.levels, level] },
    );
  });
  useEffect(() => {
    if (!isRecording) return;
    const timer = setInterval(() => sampleCapture(), SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRecording]);

  const handleExit = useEffectEvent(() => void saveRecording());
  useAppStateListener('background', saveRecording);
  useEffect(() => navigation.addListener('blur', () => handleExit()), [navigation]);
  usePreventRemove(
    isRecording,
    ({ data }) => void saveRecording().then(() => navigation.dispatch(data.action)),
  );
  // A layout effect is cleaned up before useMicrophone releases the recorder.
  useLayoutEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      handleExit();
    };
  }, []);

  return {
    permission,
    progress,
    startRecording: starting.runAction,
    saveRecording,
    cancelRecording: () => stopping.runAction('cancel'),
  };
}

/** Stopping fails after a very short capture or a failed write. The audio that was written stays readable. */
async function stopMicrophone(capture: MicrophoneCapture): Promise<void> {
  await Promise.allSettled([capture.stopCapture()]);
}

async function discardCapture(capture: Capture): Promise<void> {
  await stopMicrophone(capture);
  await capture.discardNote();
}
