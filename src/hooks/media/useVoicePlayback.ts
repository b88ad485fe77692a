import { useNavigation } from '@react-navigation/native';
import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect, useState } from 'react';

import { useMediaLoader } from './useMediaFile';

export type VoicePlayback = {
  /** The note that is loaded. The other fields describe it. */
  mediaId: string | null;
  isPlaying: boolean;
  hasFailed: boolean;
  positionSeconds: number;
  togglePlayback(mediaId: string): Promise<void>;
  seekTo(mediaId: string, positionSeconds: number): Promise<void>;
};

const END_TOLERANCE_SECONDS = 0.1;

/** One player for a list of voice notes, so that only one plays at a time. */
export function useVoicePlayback(): VoicePlayback {
  const navigation = useNavigation();
  const loadMedia = useMediaLoader();
  const player = useAudioPlayer(null, { updateInterval: 200 });
  const { playing, currentTime, duration, error } = useAudioPlayerStatus(player);
  const [loadedId, setLoadedId] = useState<string | null>(null);
  const isAtEnd = duration > 0 && currentTime >= duration - END_TOLERANCE_SECONDS;
  const isPlaying = playing && !isAtEnd;
  useEffect(() => navigation.addListener('blur', () => player.pause()), [navigation, player]);

  async function loadNote(mediaId: string): Promise<void> {
    const { uri } = await loadMedia(mediaId);
    player.replace({ uri });
    setLoadedId(mediaId);
  }

  return {
    mediaId: loadedId,
    isPlaying,
    hasFailed: Boolean(error),
    positionSeconds: isAtEnd ? 0 : currentTime,
    async togglePlayback(mediaId) {
      if (mediaId !== loadedId) await loadNote(mediaId);
      else if (isPlaying) return player.pause();
      else if (isAtEnd) await player.seekTo(0);
      await setAudioModeAsync({ playsInSilentMode: true });
      player.play();
    },
    async seekTo(mediaId, positionSeconds) {
      if (mediaId !== loadedId) await loadNote(mediaId);
      await player.seekTo(positionSeconds);
    },
  };
}
