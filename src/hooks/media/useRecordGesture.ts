import { useRef, useState } from 'react';
import type { PressableProps } from 'react-native';

import type { VoiceRecorder } from './useVoiceRecorder';

const HOLD_DELAY_MS = 300;
const CANCEL_DISTANCE = 70;
/** Keeps the press alive wherever the finger slides. */
const PRESS_RETENTION_OFFSET = 2000;

export type HoldState = 'released' | 'holding' | 'cancelling';

export type RecordGesture = {
  holdState: HoldState;
  pressProps: Omit<PressableProps, 'style' | 'children' | 'onPress'> & { onPress(): void };
};

/** Hold to record, release to save, slide up to cancel. A tap starts, and a second tap saves. */
export function useRecordGesture(recorder: VoiceRecorder): RecordGesture {
  const [holdState, setHoldState] = useState<HoldState>('released');
  const startY = useRef(0);
  return {
    holdState,
    pressProps: {
      disabled: recorder.permission.denial !== null,
      delayLongPress: HOLD_DELAY_MS,
      pressRetentionOffset: PRESS_RETENTION_OFFSET,
      onPress: recorder.progress ? recorder.saveRecording : recorder.startRecording,
      onPressIn({ nativeEvent }) {
        startY.current = nativeEvent.pageY;
      },
      onLongPress() {
        setHoldState('holding');
        void recorder.startRecording();
      },
      onPressMove({ nativeEvent }) {
        if (holdState === 'released') return;
        setHoldState(startY.current - nativeEvent.pageY > CANCEL_DISTANCE ? 'cancelling' : 'holding');
      },
      onPressOut() {
        if (holdState === 'holding') void recorder.saveRecording();
        if (holdState === 'cancelling') void recorder.cancelRecording();
        setHoldState('released');
      },
    },
  };
}
