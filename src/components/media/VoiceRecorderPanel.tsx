import type { ReactNode } from 'react';

import { PermissionNotice } from './PermissionNotice';
import { Waveform } from './Waveform';
import { createStylesHook } from '../../context/theme';
import { MAX_VOICE_NOTE_SECONDS, WAVEFORM_BAR_COUNT } from '../../domain/media/voiceNotes';
import type { MicrophonePermission } from '../../hooks/media/useMicrophonePermission';
import type { HoldState } from '../../hooks/media/useRecordGesture';
import type { VoiceRecorder } from '../../hooks/media/useVoiceRecorder';
import { radius, spacing } from '../../theme/tokens';
import { formatClock } from '../../utils/clock';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';

const SILENT_LEVELS = Array<number>(WAVEFORM_BAR_COUNT).fill(0);
const HOLD_HINTS = { holding: 'Release to save. Slide up to cancel.', cancelling: 'Release to cancel' };

/** The elapsed time, level meter and controls of a running recording. */
export function VoiceRecorderPanel({
  recorder,
  holdState,
}: {
  recorder: VoiceRecorder;
  holdState: HoldState;
}): ReactNode {
  const styles = useStyles();
  if (!recorder.progress) return null;
  const { elapsedSeconds, levels } = recorder.progress;
  return (
    <Column gap="md" style={styles.panel}>
      <Row gap="md">
        <Icon name={holdState === 'cancelling' ? 'trash' : 'mic'} tone="red" />
        <Column grow>
          <Waveform
            levels={[...SILENT_LEVELS, ...levels].slice(-WAVEFORM_BAR_COUNT)}
            filledFraction={1}
            color="danger"
          />
        </Column>
        <AppText role="timer" variant="label" tone="red" style={styles.time}>
          {`${formatClock(elapsedSeconds)} / ${formatClock(MAX_VOICE_NOTE_SECONDS)}`}
        </AppText>
      </Row>
      {holdState === 'released' ? (
        <Row gap="sm">
          <Button
            grow
            variant="outline"
            label="Cancel"
            accessibilityLabel="Cancel recording"
            onPress={recorder.cancelRecording}
          />
          <Button
            grow
            variant="danger"
            icon="stop"
            label="Save"
            accessibilityLabel="Save recording"
            onPress={recorder.saveRecording}
          />
        </Row>
      ) : (
        <AppText variant="label" tone="red" align="center">
          {HOLD_HINTS[holdState]}
        </AppText>
      )}
    </Column>
  );
}

export function MicrophoneNotice({ denial, requestPermission }: MicrophonePermission): ReactNode {
  if (!denial) return null;
  return (
    <PermissionNotice
      message="Voice notes need the microphone."
      onRequest={denial.canAskAgain ? requestPermission : undefined}
    />
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  panel: {
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: tones.red.tint,
    userSelect: 'none',
  },
  time: { fontVariant: ['tabular-nums'] },
}));
