import { useState, type ReactNode } from 'react';

import { FileFormatSheet, type FileFormat } from './FileFormatSheet';
import { useToast } from '../../context/toast';
import { buildExportFileName } from '../../domain/exports/fileNames';
import { useCurrentMember } from '../../hooks/organisation/useOrganisation';
import { useIsOnline } from '../../hooks/sync/useSyncStatus';
import { useAction } from '../../hooks/useAction';
import { useFileDownload } from '../../hooks/useFileDownload';
import type { Schemas } from '../../types/api';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

type ExportKind = Schemas['ExportRequest']['kind'];

const SUBJECTS: Record<ExportKind, string> = {
  work_orders: 'work orders',
  assets: 'assets',
  parts: 'parts',
  stock_movements: 'stock history',
  inspection_runs: 'inspection records',
};

type Props = {
  kind: ExportKind;
  filters?: Schemas['ExportFilters'];
  variant?: 'icon' | 'button';
  /** The visible text of the "button" variant. */
  label?: string;
  isOnFill?: boolean;
};

/** Downloads the records that match `filters`. It renders nothing for an operator. */
export function ExportButton({ kind, filters, variant = 'icon', label, isOnFill }: Props): ReactNode {
  const member = useCurrentMember();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const downloadFile = useFileDownload();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = `Export ${SUBJECTS[kind]}`;

  const { runAction: exportRecords, isRunning } = useAction(async (format: FileFormat) => {
    if (variant === 'icon') showToast('Preparing your file…');
    const request = { method: 'post', url: '/exports', data: { kind, format, filters } };
    await downloadFile(buildExportFileName(SUBJECTS[kind], format), request);
  });

  function openSheet(): void {
    if (isOnline) setIsSheetOpen(true);
    else showToast('Export needs a connection', 'error');
  }

  if (member.role !== 'manager') return null;
  return (
    <>
      {variant === 'icon' ? (
        <IconButton
          icon="download-outline"
          label={title}
          color={isOnFill ? undefined : 'primary'}
          isOnFill={isOnFill}
          disabled={isRunning}
          onPress={openSheet}
        />
      ) : (
        <Button
          variant="outline"
          icon="download-outline"
          label={label ?? 'Export'}
          accessibilityLabel={label ?? title}
          isLoading={isRunning}
          onPress={openSheet}
        />
      )}
      {isSheetOpen && (
        <FileFormatSheet title={title} onSelect={exportRecords} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
