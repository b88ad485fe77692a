import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';

import { CameraScanner } from '../../components/scanner/CameraScanner';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { findScannedAsset, parseScannedText } from '../../domain/assets/codes';
import { useHasLoadedRecords, useRecords } from '../../hooks/records/useRecords';
import { playSuccessHaptic, playWarningHaptic } from '../../services/haptics';
import type { ScreenPropsOf } from '../../types/navigation';

/** Opens the asset of a scanned or typed code, or of the link that the phone's own camera followed. */
export function ScannerScreen(props: ScreenPropsOf<'Scanner'>): ReactNode {
  // A link that arrives while the scanner is open replaces the last scan.
  return <Scanner key={JSON.stringify(props.route.params)} {...props} />;
}

function Scanner({ navigation, route }: ScreenPropsOf<'Scanner'>): ReactNode {
  const isFocused = useIsFocused();
  const assets = useRecords('assets');
  const hasLoadedRecords = useHasLoadedRecords();
  const [scannedText, setScannedText] = useState<string | null>(null);

  const { orgId, code } = scannedText === null ? (route.params ?? {}) : parseScannedText(scannedText);
  const hasCode = typeof code === 'string';
  const assetId = hasCode ? findScannedAsset(assets, { orgId, code })?.id : undefined;
  const isUnknown = hasCode && !assetId && hasLoadedRecords;

  useEffect(() => {
    if (!assetId) return;
    playSuccessHaptic();
    navigation.replace('AssetDetail', { id: assetId });
  }, [assetId, navigation]);
  useEffect(() => {
    if (isUnknown) playWarningHaptic();
  }, [isUnknown, code]);

  // One frame can contain several barcodes, such as a label beside a nameplate. The asset's takes precedence.
  function recordScan(text: string): void {
    setScannedText((previousText) =>
      previousText !== null && findScannedAsset(assets, parseScannedText(previousText)) ? previousText : text,
    );
  }

  if (hasCode && !isUnknown) return <MissingRecordScreen title="Asset" isLoading />;
  if (!isFocused) return null;
  return <CameraScanner isCodeUnknown={isUnknown} onScan={recordScan} />;
}
