import type { ReactNode } from 'react';

import { ProgressCard } from './ProgressCard';
import { RowCounts } from './RowCounts';
import { RowErrorsCard } from './RowErrorsCard';
import type { ImportJob } from '../../domain/imports/types';
import { formatCount } from '../../utils/text';
import { EmptyState } from '../ui/EmptyState';

export function ResultStep({ job }: { job: ImportJob }): ReactNode {
  const rowCount = formatCount(job.createdCount + job.updatedCount, 'row');
  if (job.status === 'running') {
    const message =
      'They are saved together at the end. You can leave this screen and the import carries on.';
    return <ProgressCard title={`Importing ${rowCount}`} message={message} fraction={job.progress} />;
  }
  return (
    <>
      <EmptyState
        icon="checkmark-circle"
        tone="green"
        title={`${rowCount} imported`}
        message="Your team can use them now."
      />
      <RowCounts job={job} />
      <RowErrorsCard job={job} />
    </>
  );
}
