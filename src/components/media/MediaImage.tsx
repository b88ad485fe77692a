import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook } from '../../context/theme';
import { useMediaFile } from '../../hooks/media/useMediaFile';
import { Icon } from '../ui/Icon';

type FrameProps = { label: string; style?: StyleProp<ViewStyle> };

/** The thumbnail of an uploaded or queued image, cropped to fill `style`. It is cached for offline use. */
export function MediaImage({ mediaId, ...frameProps }: FrameProps & { mediaId: string }): ReactNode {
  const { file, errorMessage } = useMediaFile(mediaId, 'thumbnail');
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
