import type { ReactNode } from 'react';

import { RowListCard } from './RowListCard';
import type { ImportJob } from '../../domain/imports/types';
import { useIsOnline } from '../../hooks/sync/useSyncStatus';
import { useAction } from '../../hooks/useAction';
import { useFileDownload } from '../../hooks/useFileDownload';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

export function RowErrorsCard({ job }: { job: ImportJob }): ReactNode {
  const isOnline = useIsOnline();
  const downloadFile = useFileDownload();
  const { runAction: downloadErrors, isRunning } = useAction(() =>
    downloadFile(`${job.fileName.replace(/\.\w+$/, '')} problems.csv`, { url: `/imports/${job.id}/errors` }),
  );
  const entries = job.errors.map(({ rowNumber, columnName, message }) => ({
    rowNumber,
    title: columnName === null ? 'Whole row' : `Column “${columnName}”`,
    description: message,
  }));

  return (
    <RowListCard title="Problems" tone="red" entries={entries} rowCount={job.errorCount}>
      <Button
        variant="secondary"
        icon="download-outline"
        label="Download these rows"
        isLoading={isRunning}
        disabled={!isOnline}
        onPress={downloadErrors}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        They are left out. Correct them in that file, then import it.
      </AppText>
    </RowListCard>
  );
}
