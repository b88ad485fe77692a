import { useIsFocused } from '@react-navigation/native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStylesHook } from '../../context/theme';
import { useAction } from '../../hooks/useAction';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { preparePhoto, takePhoto } from '../../services/media/photos';
import { radius, spacing } from '../../theme/tokens';
import type { MediaFile } from '../../types/media';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

type Props = { isEnabled: boolean; onCapture(photo: MediaFile): void; fallback: ReactNode };

/** Takes a photo with one tap. It never requests the permission, and shows `fallback` when it has no camera. */
export function InlineCamera({ isEnabled, onCapture, fallback }: Props): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { isDesktop } = useBreakpoint();
  const [permission] = useCameraPermissions();
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const [isClosed, setIsClosed] = useState(false);
  const capture = useAction(async () => {
    if (cameraRef.current) onCapture(await preparePhoto(await takePhoto(cameraRef.current)));
  });
  if (!isEnabled || !permission?.granted || !isFocused || isDesktop || isClosed) return fallback;

  const closeCamera = (): void => setIsClosed(true);
  return (
    <View style={styles.frame}>
      <CameraView
        ref={cameraRef}
        facing="back"
        onCameraReady={() => setIsReady(true)}
        onMountError={closeCamera}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.closeButton}>
        <IconButton icon="close" label="Close camera" color="onFill" onPress={closeCamera} />
      </View>
      <Button
        icon="camera"
        label="Take photo"
        isLoading={!isReady || capture.isRunning}
        onPress={capture.runAction}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    minHeight: 200,
    alignItems: 'center',
    justifyContent: 'space-between',
    overflow: 'hidden',
    padding: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.viewerBackground,
  },
  closeButton: { alignSelf: 'flex-end', borderRadius: radius.pill, backgroundColor: colors.backdrop },
}));
