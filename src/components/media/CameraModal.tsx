import { CameraView } from 'expo-camera';
import { useRef, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { CameraDeniedCard } from './CameraDeniedCard';
import { FullScreenModal } from './FullScreenModal';
import { TorchButton } from './TorchButton';
import { createStylesHook } from '../../context/theme';
import { useCameraPermission } from '../../hooks/media/useCameraPermission';
import { useAction } from '../../hooks/useAction';
import { playSelectionHaptic } from '../../services/haptics';
import { takePhoto } from '../../services/media/photos';
import { radius, spacing } from '../../theme/tokens';
import type { LocalFile } from '../../types/media';
import { formatCount } from '../../utils/text';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { ErrorNotice } from '../ui/Notice';
import { Touchable } from '../ui/Touchable';

const SHUTTER_SIZE = 76;

type Props = {
  isMultiple: boolean;
  onCapture(photo: LocalFile): Promise<void>;
  onChooseFromGallery(): void;
  onClose(): void;
};

/** Hands over each shot at once, so that closing the camera or the app loses none. */
export function CameraModal({ isMultiple, onCapture, onChooseFromGallery, onClose }: Props): ReactNode {
  const styles = useStyles();
  const permission = useCameraPermission();
  const [hasFailed, setHasFailed] = useState(false);
  const [shotCount, setShotCount] = useState(0);

  async function handleCapture(photo: LocalFile): Promise<void> {
    await onCapture(photo);
    setShotCount((count) => count + 1);
    if (!isMultiple) onClose();
  }

  return (
    <FullScreenModal
      title="Camera"
      subtitle={shotCount > 0 ? `${formatCount(shotCount, 'photo')} added` : undefined}
      onClose={onClose}
    >
      {permission.status === 'granted' && !hasFailed ? (
        <Viewfinder onCapture={handleCapture} onClose={onClose} onError={() => setHasFailed(true)} />
      ) : (
        <Column grow gap="md" justify="center" style={styles.message}>
          {hasFailed && <ErrorNotice message="The camera could not start. Another app may be using it." />}
          {permission.status === 'denied' && (
            <CameraDeniedCard
              purpose="take photos"
              alternative="use the gallery"
              onRetry={permission.requestPermission}
            />
          )}
          {permission.status !== 'pending' && (
            <Button icon="images" label="Choose from gallery" onPress={onChooseFromGallery} />
          )}
        </Column>
      )}
    </FullScreenModal>
  );
}

function Viewfinder({
  onCapture,
  onClose,
  onError,
}: Pick<Props, 'onCapture' | 'onClose'> & { onError(): void }): ReactNode {
  const styles = useStyles();
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const capture = useAction(async () => {
    playSelectionHaptic();
    if (cameraRef.current) await onCapture(await takePhoto(cameraRef.current));
  });
  const isBusy = !isReady || capture.isRunning;
  return (
    <>
      <CameraView
        ref={cameraRef}
        facing="back"
        enableTorch={isTorchOn}
        onCameraReady={() => setIsReady(true)}
        onMountError={onError}
        style={styles.camera}
      />
      <Row gap="md" style={styles.controls}>
        <Column grow align="center">
          {Platform.OS !== 'web' && <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}
        </Column>
        <Touchable label="Take photo" disabled={isBusy} onPress={capture.runAction} style={styles.shutter}>
          <View style={[styles.shutterCore, isBusy && styles.busy]} />
        </Touchable>
        <Column grow align="center">
          <Button label="Done" onPress={onClose} />
        </Column>
      </Row>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  camera: { flex: 1 },
  message: { width: '100%', maxWidth: 480, alignSelf: 'center', padding: spacing.lg },
  controls: { padding: spacing.lg },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 4,
    borderRadius: radius.pill,
    borderColor: colors.onFill,
  },
  shutterCore: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.onFill },
  busy: { opacity: 0.35 },
}));
