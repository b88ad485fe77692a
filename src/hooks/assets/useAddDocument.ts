import { MAX_NAME_LENGTH } from '../../domain/validation';
import { UserFacingError } from '../../services/describeError';
import type { PickedDocument } from '../../services/files/fileTypes';
import { pickDocument } from '../../services/files/pickDocument';
import { readFileSize } from '../../services/media/localFile';
import { preparePhoto } from '../../services/media/photos';
import type { Asset } from '../../types/api';
import type { MediaFile } from '../../types/media';
import { generateId } from '../../utils/ids';
import { useSaveWithFiles } from '../media/useSaveWithFiles';

const PDF_MIME_TYPE = 'application/pdf';
const MAX_PDF_MEGABYTES = 50;

async function prepareDocument({ uri, mimeType, blob }: PickedDocument): Promise<MediaFile> {
  const file = { uri, mimeType, blob };
  if (mimeType !== PDF_MIME_TYPE) {
    return preparePhoto(file).catch(() => {
      throw new UserFacingError('This file could not be read. Choose a PDF, JPEG or PNG.');
    });
  }
  if ((await readFileSize(file)) > MAX_PDF_MEGABYTES * 1024 * 1024)
    throw new UserFacingError(`A document can be at most ${MAX_PDF_MEGABYTES} MB`);
  return { ...file, id: generateId() };
}

/** Returns a function that lets the user pick a PDF or an image, and queues it as a document of `asset`. */
export function useAddDocument(asset: Asset): () => Promise<void> {
  const saveWithFiles = useSaveWithFiles();
  return async () => {
    const pickedDocument = await pickDocument([PDF_MIME_TYPE, 'image/*']);
    if (!pickedDocument) return;
    const file = await prepareDocument(pickedDocument);
    const name = [...pickedDocument.name].slice(0, MAX_NAME_LENGTH).join('');
    const kind = file.mimeType === PDF_MIME_TYPE ? 'pdf' : 'image';
    await saveWithFiles([{ file, description: `“${name}” for ${asset.name}`, recordId: asset.id }], {
      type: 'asset_document.add',
      payload: { id: file.id, assetId: asset.id, name, kind },
    });
  };
}
