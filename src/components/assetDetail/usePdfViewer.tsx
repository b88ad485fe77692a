import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { useState } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

import type { PdfViewer } from './pdfViewerTypes';
import { useMediaLoader } from '../../hooks/media/useMediaFile';
import { useShareMedia } from '../../hooks/media/useShareMedia';
import { FullScreenModal } from '../media/FullScreenModal';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** Shows a PDF in a web view on iOS. Android's web view cannot, so there the device's PDF app opens it. */
export function usePdfViewer(mediaId: string, name: string): PdfViewer {
  const loadMedia = useMediaLoader();
  const shareMedia = useShareMedia();
  const [shownUri, setShownUri] = useState<string | null>(null);

  async function openPdf(): Promise<void> {
    const { uri } = await loadMedia(mediaId);
    if (Platform.OS === 'ios') return setShownUri(uri);
    const intent = {
      data: new File(uri).contentUri,
      type: 'application/pdf',
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    };
    // The intent fails when no installed app shows PDFs.
    await startActivityAsync('android.intent.action.VIEW', intent).catch(() => shareMedia(mediaId, name));
  }

  const modal = shownUri !== null && (
    <FullScreenModal title={name} onClose={() => setShownUri(null)}>
      <WebView
        aria-label={`Pages of ${name}`}
        source={{ uri: shownUri }}
        originWhitelist={['file://*']}
        javaScriptEnabled={false}
      />
    </FullScreenModal>
  );
  return { openPdf, modal };
}
