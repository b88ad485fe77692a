import { useCallback, useEffect } from 'react';

import { useSyncClient } from '../../context/services';
import { hasErrorCode, NETWORK_ERROR_CODE } from '../../services/apiError';
import { UserFacingError } from '../../services/describeError';
import type { LocalFile, MediaSize } from '../../types/media';
import { useAsyncValue } from '../useAsyncValue';

type MediaFileState = { file: LocalFile | undefined; errorMessage: string | null; isLoading: boolean };

/** Returns a function that gives a file from the device, downloading it first if necessary. */
export function useMediaLoader(): (mediaId: string, size?: MediaSize) => Promise<LocalFile> {
  const { media } = useSyncClient();
  return useCallback(
    async (mediaId, size) => {
      const file = await media.getFile(mediaId, size).catch((error: unknown) => {
        if (!hasErrorCode(error, NETWORK_ERROR_CODE)) throw error;
        throw new UserFacingError('This file is not on this device yet. Connect to download it.');
      });
      if (!file) throw new UserFacingError('This file has not arrived yet from the device that added it');
      return file;
    },
    [media],
  );
}

/** Loads a file. After a failure it tries again whenever a sync cycle succeeds. */
export function useMediaFile(mediaId: string, size: MediaSize = 'full'): MediaFileState {
  const { replica } = useSyncClient();
  const loadMedia = useMediaLoader();
  const {
    value: file,
    errorMessage,
    isLoading,
    reloadValue,
  } = useAsyncValue(useCallback(() => loadMedia(mediaId, size), [loadMedia, mediaId, size]));
  const isMissing = file === undefined;
  useEffect(() => {
    if (!isMissing) return;
    return replica.store.subscribe(({ progress }, previousState) => {
      if (progress.lastSyncedAt !== previousState.progress.lastSyncedAt) reloadValue();
    });
  }, [replica, isMissing, reloadValue]);
  return { file, errorMessage, isLoading };
}
