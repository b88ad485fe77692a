import { useState } from 'react';

import { useSyncClient } from '../../context/services';
import type { ImportJob, ImportKind } from '../../domain/imports/types';
import { hasErrorCode } from '../../services/apiError';
import { describeError, UserFacingError } from '../../services/describeError';
import type { PickedDocument } from '../../services/files/fileTypes';
import { appendDocument, pickDocument } from '../../services/files/pickDocument';
import { MINUTE_MS } from '../../utils/duration';
import { useAction } from '../useAction';

const MAX_FILE_MEGABYTES = 50;
const UPLOAD_TIMEOUT_MS = 10 * MINUTE_MS;
// Android and Windows each report a CSV file under another of these types.
const SPREADSHEET_TYPES = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.ms-excel',
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
];

type ImportUpload = {
  chooseFile(kind: ImportKind, siteId: string): Promise<void>;
  /** Null unless a file is being sent. */
  uploadFraction: number | null;
  errorMessage: string | null;
};

export function useImportUpload(onUploaded: (job: ImportJob) => void): ImportUpload {
  const { api } = useSyncClient();
  const [uploadFraction, setUploadFraction] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function uploadFile(file: PickedDocument, kind: ImportKind, siteId: string): Promise<ImportJob> {
    if ((file.size ?? 0) > MAX_FILE_MEGABYTES * 1024 * 1024)
      throw new UserFacingError(`This file is over ${MAX_FILE_MEGABYTES} MB. Split it into smaller files.`);
    const body = new FormData();
    body.append('kind', kind);
    body.append('siteId', siteId);
    appendDocument(body, 'file', file);
    const response = await api.http.postForm<ImportJob>('/imports', body, {
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) =>
        setUploadFraction((current) => (current === null ? null : progress)),
    });
    return response.data;
  }

  const { runAction: chooseFile } = useAction(async (kind: ImportKind, siteId: string) => {
    const file = await pickDocument(SPREADSHEET_TYPES);
    if (!file) return;
    setErrorMessage(null);
    setUploadFraction(0);
    await uploadFile(file, kind, siteId).then(onUploaded, (error) =>
      setErrorMessage(describeUploadError(error)),
    );
    setUploadFraction(null);
  });

  return { chooseFile, uploadFraction, errorMessage };
}

/** The server explains a refused file in the user's words. */
function describeUploadError(error: unknown): string {
  const isRefusal = hasErrorCode(error, 'unreadable_file') || hasErrorCode(error, 'import_limit_exceeded');
  return isRefusal ? error.message : describeError(error);
}
