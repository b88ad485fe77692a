import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

const SCANNER_SETTINGS: BarcodeSettings = {
  barcodeTypes: [
    'qr',
    'datamatrix',
    'code128',
    'code39',
    'code93',
    'codabar',
    'ean13',
    'ean8',
    'itf14',
    'upc_a',
    'upc_e',
  ],
};

type Props = { isTorchOn: boolean; onScan(text: string): void; onError(): void };

/** Fills its parent with the camera's picture. `onScan` repeats while a code stays in view. */
export function BarcodeCamera({ isTorchOn, onScan, onError }: Props): ReactNode {
  // On the web, CameraView keeps the first onBarcodeScanned closure.
  const onScanRef = useRef(onScan);
  useEffect(() => {
    onScanRef.current = onScan;
  });
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScanRef.current(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
