import { useCallback, useEffect, useRef, useState } from 'react';

import { useSyncClient } from '../../context/services';
import { predictCorrection } from '../../domain/imports/corrections';
import type { ImportJob, ImportOptions } from '../../domain/imports/types';
import { hasErrorCode } from '../../services/apiError';
import { describeError } from '../../services/describeError';
import { useIsOnline } from '../sync/useSyncStatus';

const POLL_INTERVAL_MS = 400;

type Failure = { message: string; isMissing: boolean };

export type ImportJobState = {
  job: ImportJob | undefined;
  /** Set if the latest request failed. Polling stops until `reloadJob` or a reconnection. */
  failure: Failure | null;
  reloadJob(): void;
  updateOptions(options: ImportOptions): void;
  commitJob(): void;
};

/** Loads an import job, and polls it while the server works on it. */
export function useImportJob(id: string): ImportJobState {
  const { api, scheduler } = useSyncClient();
  const isOnline = useIsOnline();
  const [job, setJob] = useState<ImportJob>();
  const [failure, setFailure] = useState<Failure | null>(null);
  const latestRequest = useRef(Promise.resolve());

  // Requests run in order and only the latest one updates the job, so no response undoes a newer correction.
  const enqueueRequest = useCallback((sendRequest: () => Promise<ImportJob>) => {
    const request: Promise<void> = latestRequest.current.then(sendRequest).then(
      (response) => {
        if (latestRequest.current !== request) return;
        setFailure(null);
        setJob((current) => mergeResponse(current, response));
      },
      (error: unknown) =>
        setFailure({ message: describeError(error), isMissing: hasErrorCode(error, 'not_found') }),
    );
    latestRequest.current = request;
  }, []);

  const reloadJob = useCallback(
    () => enqueueRequest(() => api.sendRequest('get', '/imports/{id}', { path: { id } })),
    [api, id, enqueueRequest],
  );

  useEffect(() => reloadJob(), [reloadJob, isOnline]);

  useEffect(() => {
    if (job?.status === 'done') void scheduler.requestSync();
    if (failure || (job?.status !== 'validating' && job?.status !== 'running')) return undefined;
    const timer = setTimeout(reloadJob, POLL_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [job, failure, reloadJob, scheduler]);

  function updateOptions(options: ImportOptions): void {
    setJob((current) => current && predictCorrection(current, options));
    enqueueRequest(() => api.sendRequest('patch', '/imports/{id}', { path: { id }, body: options }));
  }

  function commitJob(): void {
    setJob((current) => current && { ...current, status: 'running', progress: 0 });
    enqueueRequest(() => api.sendRequest('post', '/imports/{id}/commit', { path: { id } }));
  }

  return { job, failure, reloadJob, updateOptions, commitJob };
}

/** A validating job still has the preview of its previous options, so the predicted one stays. */
function mergeResponse(current: ImportJob | undefined, response: ImportJob): ImportJob {
  const { status, progress } = response;
  return current && status === 'validating' ? { ...current, status, progress } : response;
}
