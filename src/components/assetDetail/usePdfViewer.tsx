import type { PdfViewer } from './pdfViewerTypes';
import { useShareMedia } from '../../hooks/media/useShareMedia';

/** Hands a PDF to the system, which offers the apps that can show it. */
export function usePdfViewer(mediaId: string, name: string): PdfViewer {
  const shareMedia = useShareMedia();
  return { openPdf: () => shareMedia(mediaId, name), modal: null };
}
