import { useState, type ReactNode } from 'react';

import { FileFormatSheet } from './FileFormatSheet';
import { useToast } from '../../context/toast';
import { buildExportFileName } from '../../domain/exports/fileNames';
import { isManager } from '../../domain/permissions';
import { useCurrentMember } from '../../hooks/organisation/useOrganisation';
import { useIsOnline } from '../../hooks/sync/useSyncStatus';
import { useAction } from '../../hooks/useAction';
import { useFileDownload } from '../../hooks/useFileDownload';
import type { Schemas } from '../../types/api';
import type { MenuAction } from '../ui/ActionMenu';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

type ExportRequest = Schemas['ExportRequest'];
type ExportSelection = Omit<ExportRequest, 'format'>;

const SUBJECTS: Record<ExportRequest['kind'], string> = {
  work_orders: 'work orders',
  assets: 'assets',
  parts: 'parts',
  stock_movements: 'stock history',
  inspection_runs: 'inspection records',
};

type Props = ExportSelection & { variant?: 'icon' | 'button' };

/** Downloads the records that match `filters`. It renders nothing for an operator. */
export function ExportButton({ kind, filters, variant = 'icon' }: Props): ReactNode {
  const member = useCurrentMember();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const downloadFile = useFileDownload();
  const [selection, setSelection] = useState<ExportSelection | null>(null);
  const label = `Export ${SUBJECTS[kind]}`;

  const { runAction: exportRecords, isRunning } = useAction(async (data: ExportRequest) => {
    if (variant === 'icon') showToast('Preparing your file…');
    const fileName = buildExportFileName(SUBJECTS[data.kind], data.format);
    await downloadFile(fileName, { method: 'post', url: '/exports', data });
  });

  function openSheet(): void {
    if (isOnline) setSelection({ kind, filters });
    else showToast('Export needs a connection', 'error');
  }

  const stockHistoryAction: MenuAction = {
    label: 'Stock history instead',
    description: 'Every stock change of these parts',
    icon: 'time',
    tone: 'amber',
    onPress: () =>
      setSelection({
        kind: 'stock_movements',
        filters: { partIds: filters?.ids ?? [], siteIds: filters?.siteIds },
      }),
  };

  if (!isManager(member)) return null;
  return (
    <>
      {variant === 'icon' ? (
        <IconButton
          icon="download-outline"
          label={label}
          color="primary"
          disabled={isRunning}
          onPress={openSheet}
        />
      ) : (
        <Button
          variant="secondary"
          icon="download-outline"
          label="Export"
          accessibilityLabel={label}
          isLoading={isRunning}
          onPress={openSheet}
        />
      )}
      {selection && (
        <FileFormatSheet
          key={selection.kind}
          title={`Export ${SUBJECTS[selection.kind]}`}
          extraActions={selection.kind === 'parts' ? [stockHistoryAction] : []}
          onSelect={(format) => exportRecords({ ...selection, format })}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
}
