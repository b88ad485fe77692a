import { useState, type ReactNode } from 'react';

import { CorrectionsStep } from '../../components/imports/CorrectionsStep';
import { ImportJobFooter } from '../../components/imports/ImportJobFooter';
import { ImportSteps, type ImportStep } from '../../components/imports/ImportSteps';
import { OfflineImportNotice } from '../../components/imports/OfflineImportNotice';
import { PreviewStep } from '../../components/imports/PreviewStep';
import { ResultStep } from '../../components/imports/ResultStep';
import { EmptyState, ErrorState } from '../../components/ui/EmptyState';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { useConfirmation } from '../../context/confirmation';
import { IMPORT_KIND_APPEARANCES } from '../../domain/imports/presentation';
import type { ImportJob } from '../../domain/imports/types';
import { useImportJob } from '../../hooks/imports/useImportJob';
import { useRecord } from '../../hooks/records/useRecords';
import { useIsOnline } from '../../hooks/sync/useSyncStatus';
import type { ScreenPropsOf } from '../../types/navigation';
import { formatCount } from '../../utils/text';

function getStep({ status }: ImportJob, isPreviewOpen: boolean): ImportStep {
  if (status === 'error') return 'File';
  if (status === 'running' || status === 'done') return 'Import';
  return status === 'ready' && isPreviewOpen ? 'Preview' : 'Columns';
}

export function ImportJobScreen({ route }: ScreenPropsOf<'ImportJob'>): ReactNode {
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirmation();
  const { job, failure, reloadJob, updateOptions, commitJob } = useImportJob(route.params.id);
  const site = useRecord('sites', job?.siteId);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);

  if (!job && failure && !failure.isMissing) {
    return (
      <Screen title="Import">
        <ErrorState message={failure.message} onRetry={reloadJob} />
      </Screen>
    );
  }
  if (!job || failure?.isMissing) return <MissingRecordScreen title="Import" isLoading={!failure} />;

  async function confirmCommit({ createdCount, updatedCount, fileName }: ImportJob): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Import ${fileName}?`,
      message: `This saves ${formatCount(createdCount + updatedCount, 'row')} for your whole team. An import cannot be undone in one step.`,
      confirmLabel: 'Import now',
    });
    if (isConfirmed) commitJob();
  }

  const step = getStep(job, isPreviewOpen);
  return (
    <Screen
      key={step}
      title={`Import ${IMPORT_KIND_APPEARANCES[job.kind].label.toLowerCase()}`}
      subtitle={[job.fileName, site?.name].filter(Boolean).join(' · ')}
      isNarrow
      footer={
        job.status !== 'running' && (
          <ImportJobFooter
            job={job}
            step={step}
            onPreviewChange={setIsPreviewOpen}
            onCommit={() => confirmCommit(job)}
          />
        )
      }
    >
      <ImportSteps currentStep={step} />
      {!isOnline && <OfflineImportNotice />}
      {isOnline && failure && (
        <Notice
          tone="red"
          icon="refresh"
          title="Tap to retry."
          message={failure.message}
          onPress={reloadJob}
        />
      )}
      {step === 'File' && (
        <EmptyState
          icon="alert-circle"
          tone="red"
          title="Nothing was imported"
          message={job.message ?? ''}
          action={{ label: 'Retry', icon: 'refresh', variant: 'secondary', onPress: () => updateOptions({}) }}
        />
      )}
      {step === 'Columns' && <CorrectionsStep job={job} onChange={updateOptions} />}
      {step === 'Preview' && <PreviewStep job={job} />}
      {step === 'Import' && <ResultStep job={job} />}
    </Screen>
  );
}
