import type { PdfViewer } from './pdfViewerTypes';
import { useMediaLoader } from '../../hooks/media/useMediaFile';
import { useShareMedia } from '../../hooks/media/useShareMedia';

/** Opens a PDF in a new tab. Downloads it if the browser has no viewer or blocks the tab. */
export function usePdfViewer(mediaId: string, name: string): PdfViewer {
  const loadMedia = useMediaLoader();
  const shareMedia = useShareMedia();

  async function openPdf(): Promise<void> {
    const { uri } = await loadMedia(mediaId);
    const tab = navigator.pdfViewerEnabled ? window.open(uri) : null;
    if (!tab) await shareMedia(mediaId, name);
  }

  return { openPdf, modal: null };
}
