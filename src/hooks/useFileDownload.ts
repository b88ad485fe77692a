import type { AxiosRequestConfig } from 'axios';

import { useSyncClient } from '../context/services';
import { shareFile } from '../services/files/shareFile';
import { MINUTE_MS } from '../utils/duration';

const DOWNLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

type DownloadRequest = Pick<AxiosRequestConfig, 'method' | 'url' | 'params' | 'data'>;

/** Returns a function that fetches a generated file and shares it on a phone, or downloads it on desktop. */
export function useFileDownload(): (fileName: string, request: DownloadRequest) => Promise<void> {
  const { api } = useSyncClient();
  return async (fileName, request) => {
    const response = await api.http.request<ArrayBuffer>({
      ...request,
      responseType: 'arraybuffer',
      timeout: DOWNLOAD_TIMEOUT_MS,
    });
    const [mimeType = ''] = String(response.headers['content-type']).split(';');
    await shareFile({ name: fileName, mimeType, bytes: new Uint8Array(response.data) });
  };
}
