import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook } from '../../context/theme';
import { useMediaFile } from '../../hooks/media/useMediaFile';
import type { MediaSize } from '../../types/media';
import { Icon } from '../ui/Icon';

type FrameProps = { label: string; style?: StyleProp<ViewStyle> };

/** An uploaded or queued image, cropped to fill `style`. It stays available offline once it has been shown. */
export function MediaImage({
  mediaId,
  size = 'thumbnail',
  ...frameProps
}: FrameProps & { mediaId: string; size?: MediaSize }): ReactNode {
  const { file, errorMessage } = useMediaFile(mediaId, size);
  return <FramedImage {...frameProps} uri={file?.uri} errorMessage={errorMessage} />;
}

export function FramedImage({
  uri,
  errorMessage,
  label,
  style,
}: FrameProps & { uri: string | undefined; errorMessage?: string | null }): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={errorMessage ? `${label}. ${errorMessage}` : label}
      style={[styles.frame, style]}
    >
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          contentFit="cover"
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={errorMessage ? 'cloud-offline-outline' : 'image-outline'} size={24} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: tones.grey.tint,
  },
}));
