import type { ReactNode } from 'react';

import { buildExportFileName } from '../../domain/exports/fileNames';
import { useIsOnline } from '../../hooks/sync/useSyncStatus';
import { useAction } from '../../hooks/useAction';
import { useFileDownload } from '../../hooks/useFileDownload';
import { Button } from '../ui/Button';

type Props = { subject: string; request: Parameters<ReturnType<typeof useFileDownload>>[1] };

export function PdfButton({ subject, request }: Props): ReactNode {
  const isOnline = useIsOnline();
  const downloadFile = useFileDownload();
  const download = useAction(() => downloadFile(buildExportFileName(subject, 'pdf'), request));
  return (
    <Button
      variant="secondary"
      icon={isOnline ? 'document-text-outline' : 'cloud-offline-outline'}
      label={isOnline ? 'Save as PDF' : 'PDF needs a connection'}
      disabled={!isOnline}
      isLoading={download.isRunning}
      onPress={download.runAction}
    />
  );
}
