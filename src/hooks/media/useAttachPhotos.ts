import { useAttachFiles, type AttachFunction } from './useAttachFiles';
import type { MediaFile } from '../../types/media';

export function useAttachPhotos(): AttachFunction<MediaFile> {
  const attachFiles = useAttachFiles();
  return (workOrder, files, ...earlierInputs) =>
    attachFiles(
      workOrder,
      files.map((file) => ({ file, kind: 'photo' })),
      ...earlierInputs,
    );
}
