import { useMediaLoader } from './useMediaFile';
import { shareFile } from '../../services/files/shareFile';
import { getFileExtension } from '../../services/media/fileExtensions';
import { readFileBytes } from '../../services/media/localFile';

/** Returns a function that shares a file on a phone, or downloads it on desktop. */
export function useShareMedia(): (mediaId: string, name: string) => Promise<void> {
  const loadMedia = useMediaLoader();
  return async (mediaId, name) => {
    const file = await loadMedia(mediaId);
    const extension = getFileExtension(file.mimeType);
    await shareFile({
      name: name.toLowerCase().endsWith(extension) ? name : name + extension,
      mimeType: file.mimeType,
      bytes: await readFileBytes(file),
    });
  };
}
