import type { ReactNode } from 'react';

/** The caller renders `modal`. */
export type PdfViewer = { openPdf(): Promise<void>; modal: ReactNode };
