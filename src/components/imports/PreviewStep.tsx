import type { ReactNode } from 'react';

import { RowCounts } from './RowCounts';
import { RowErrorsCard } from './RowErrorsCard';
import { RowListCard, type RowEntry } from './RowListCard';
import { listIgnoredHeaders } from '../../domain/imports/corrections';
import type { ImportJob } from '../../domain/imports/types';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';

function listSamples(job: ImportJob, action: ImportJob['samples'][number]['action']): RowEntry[] {
  return job.samples
    .filter((sample) => sample.action === action)
    .map(({ rowNumber, title, details }) => ({ rowNumber, title, description: details.join(' · ') }));
}

function listNotes(job: ImportJob): string[] {
  const headers = listIgnoredHeaders(job);
  return headers.length > 0 ? [...job.notes, `Columns left out: ${headers.join(', ')}`] : job.notes;
}

export function PreviewStep({ job }: { job: ImportJob }): ReactNode {
  const notes = listNotes(job);
  return (
    <>
      {job.message && <Notice tone="amber" icon="alert-circle" message={job.message} />}
      <RowCounts job={job} />
      {notes.length > 0 && (
        <Card title="Before you import">
          {notes.map((note) => (
            <Row key={note} gap="sm" align="flex-start">
              <Icon name="information-circle" size={20} tone="blue" />
              <AppText variant="small" grow>
                {note}
              </AppText>
            </Row>
          ))}
        </Card>
      )}
      <RowErrorsCard job={job} />
      <RowListCard
        title="To update"
        tone="blue"
        entries={listSamples(job, 'update')}
        rowCount={job.updatedCount}
      />
      <RowListCard
        title="To add"
        tone="green"
        entries={listSamples(job, 'create')}
        rowCount={job.createdCount}
      />
      <RowListCard
        title="To skip"
        tone="grey"
        entries={listSamples(job, 'skip')}
        rowCount={job.skippedCount}
      />
    </>
  );
}
