import { useState, type ReactNode } from 'react';

import { IMPORT_KIND_APPEARANCES } from '../../domain/imports/presentation';
import type { ImportKind } from '../../domain/imports/types';
import { useIsOnline } from '../../hooks/sync/useSyncStatus';
import { useAction } from '../../hooks/useAction';
import { useFileDownload } from '../../hooks/useFileDownload';
import { FileFormatSheet, type FileFormat } from '../exports/FileFormatSheet';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

export function TemplateCard({ kind }: { kind: ImportKind }): ReactNode {
  const isOnline = useIsOnline();
  const downloadFile = useFileDownload();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = `${IMPORT_KIND_APPEARANCES[kind].label} template`;
  const { runAction: downloadTemplate, isRunning } = useAction((format: FileFormat) =>
    downloadFile(`${title}.${format}`, { url: `/imports/templates/${kind}`, params: { format } }),
  );

  return (
    <Card title="Use the file you already have">
      <AppText variant="small" color="textSecondary">
        Excel or CSV, including exports from MaintainX, Limble and Atlas. You check everything before it is
        saved.
      </AppText>
      <Button
        variant="secondary"
        icon="download-outline"
        label="Download a template"
        isLoading={isRunning}
        disabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <FileFormatSheet title={title} onSelect={downloadTemplate} onClose={() => setIsSheetOpen(false)} />
      )}
    </Card>
  );
}
