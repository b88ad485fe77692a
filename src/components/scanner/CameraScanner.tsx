import { useState, type ReactNode } from 'react';

import { BarcodeCamera } from './BarcodeCamera';
import { ScannerFrame } from './ScannerFrame';
import { UnknownCodeNotice } from './UnknownCodeNotice';
import { Viewfinder } from './Viewfinder';
import { useCameraPermission } from '../../hooks/media/useCameraPermission';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { loadBarcodeDecoder } from '../../services/barcodeDecoder';
import { CameraDeniedCard } from '../media/CameraDeniedCard';
import { TorchButton } from '../media/TorchButton';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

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
    if (permission.status === 'denied')
      return (
        <CameraDeniedCard
          purpose="read asset labels"
          alternative="type the code"
          onRetry={permission.requestPermission}
        />
      );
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
  const torchButton = <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />;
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
