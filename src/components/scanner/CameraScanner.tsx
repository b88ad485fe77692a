import { useState, type ReactNode } from 'react';

import { BarcodeCamera } from './BarcodeCamera';
import { CameraDeniedCard } from './CameraDeniedCard';
import { ScannerFrame } from './ScannerFrame';
import { UnknownCodeNotice } from './UnknownCodeNotice';
import { Viewfinder } from './Viewfinder';
import { useCameraPermission } from '../../hooks/assets/useCameraPermission';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { loadBarcodeDecoder } from '../../services/barcodeDecoder';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';

type Props = { isCodeUnknown: boolean; onScan(text: string): void };

export function CameraScanner({ isCodeUnknown, onScan }: Props): ReactNode {
  const permission = useCameraPermission();
  const decoder = useAsyncValue(loadBarcodeDecoder);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const hasFailed = hasCameraFailed || decoder.errorMessage !== null;
  const isScanning = permission.status === 'granted' && !decoder.isLoading && !hasFailed;

  function restartCamera(): void {
    setHasCameraFailed(false);
    decoder.reloadValue();
  }

  function renderState(): ReactNode {
    if (permission.status === 'denied') return <CameraDeniedCard onRetry={permission.requestPermission} />;
    if (!hasFailed)
      return <Viewfinder hint={isScanning ? 'Point at the label on the machine' : 'Starting the camera…'} />;
    return (
      <Card title="The scanner did not start">
        <AppText color="textSecondary">
          Close other apps that use the camera, or type the code instead.
        </AppText>
        <Button variant="secondary" icon="refresh" label="Retry" onPress={restartCamera} />
      </Card>
    );
  }

  const camera = (
    <BarcodeCamera isTorchOn={isTorchOn} onScan={onScan} onError={() => setHasCameraFailed(true)} />
  );
  const torchButton = (
    <IconButton
      isOnFill
      icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
      label={isTorchOn ? 'Turn the torch off' : 'Turn the torch on'}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
  return (
    <ScannerFrame
      background={isScanning && camera}
      headerAction={isScanning && torchButton}
      onEnterCode={onScan}
    >
      {renderState()}
      {isCodeUnknown && <UnknownCodeNotice />}
    </ScannerFrame>
  );
}
