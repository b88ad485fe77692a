import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { getSliderStepProps } from './sliderSteps';
import { Waveform } from './Waveform';
import { createStylesHook } from '../../context/theme';
import { buildWaveform } from '../../domain/media/voiceNotes';
import type { VoicePlayback } from '../../hooks/media/useVoicePlayback';
import { useAction } from '../../hooks/useAction';
import { radius, TOUCH_TARGET } from '../../theme/tokens';
import { formatClock } from '../../utils/clock';
import { AppText } from '../ui/AppText';
import { FieldError } from '../ui/fields/FieldFrame';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';

const SEEK_STEP_SECONDS = 5;

type Props = {
  note: { id: string; durationSec?: number | null; levels?: number[] };
  /** Names the note in the labels of its controls, such as "voice note 2". */
  name: string;
  playback: VoicePlayback;
};

export function VoiceNotePlayer({ note, name, playback }: Props): ReactNode {
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(1);
  const durationSeconds = note.durationSec || 1;
  const isLoaded = playback.mediaId === note.id;
  const isPlaying = isLoaded && playback.isPlaying;
  const positionSeconds = isLoaded ? playback.positionSeconds : 0;
  const toggle = useAction(() => playback.togglePlayback(note.id));
  const seek = useAction((seconds: number) =>
    playback.seekTo(note.id, Math.min(durationSeconds, Math.max(0, seconds))),
  );
  const icon = isPlaying ? 'pause' : 'play';
  return (
    <>
      <Row gap="md">
        <Touchable
          label={`${isPlaying ? 'Pause' : 'Play'} ${name}`}
          aria-busy={toggle.isRunning}
          onPress={toggle.runAction}
          style={styles.button}
        >
          <Icon name={toggle.isRunning ? 'ellipsis-horizontal' : icon} color="onFill" />
        </Touchable>
        <View
          accessible
          role="slider"
          aria-label={`Position in ${name}`}
          aria-valuemin={0}
          aria-valuemax={durationSeconds}
          aria-valuenow={Math.floor(positionSeconds)}
          aria-valuetext={`${formatClock(positionSeconds)} of ${formatClock(durationSeconds)}`}
          {...getSliderStepProps((direction) =>
            seek.runAction(positionSeconds + direction * SEEK_STEP_SECONDS),
          )}
          onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderRelease={({ nativeEvent }) =>
            seek.runAction((nativeEvent.locationX / trackWidth) * durationSeconds)
          }
          style={styles.track}
        >
          <Waveform
            levels={buildWaveform(note.levels ?? [])}
            filledFraction={positionSeconds / durationSeconds}
          />
        </View>
        <AppText variant="caption" color="textSecondary" style={styles.time}>
          {formatClock(positionSeconds || durationSeconds)}
        </AppText>
      </Row>
      {isLoaded && playback.hasFailed && <FieldError message="This voice note could not be played" />}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryFill,
  },
  track: { flex: 1, height: TOUCH_TARGET, justifyContent: 'center', cursor: 'pointer' },
  time: { fontVariant: ['tabular-nums'] },
}));
