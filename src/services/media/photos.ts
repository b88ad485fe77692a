import type { CameraView } from 'expo-camera';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { readFileSize } from './localFile';
import type { LocalFile, MediaFile } from '../../types/media';
import { generateId } from '../../utils/ids';
import { UserFacingError } from '../describeError';

const MAX_UNCOMPRESSED_BYTES = 10 * 1024 * 1024;
const MAX_COMPRESSED_SIDE_PIXELS = 3200;
const MAX_SELECTION_COUNT = 20;
const UPLOADABLE_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const JPEG_QUALITY = 0.8;
const FIRST_FRAME_TIMEOUT_MS = 5000;

/** A browser reports its camera as ready before the first frame arrives, so an early shot waits for it. */
export async function takePhoto(camera: CameraView): Promise<LocalFile> {
  const deadline = Date.now() + FIRST_FRAME_TIMEOUT_MS;
  for (;;) {
    try {
      const { uri } = await camera.takePictureAsync({ quality: JPEG_QUALITY, imageType: 'jpg' });
      return { uri, mimeType: 'image/jpeg' };
    } catch (cause) {
      const isStarting = cause instanceof Error && 'code' in cause && cause.code === 'ERR_CAMERA_NOT_READY';
      if (!isStarting || Date.now() > deadline)
        throw new UserFacingError('No photo was taken. Try again.', { cause });
      await new Promise((resolve) => requestAnimationFrame(resolve));
    }
  }
}

/** Opens the system's photo picker, which needs no permission. Resolves to no files if the user cancels. */
export async function pickGalleryPhotos(isMultiple: boolean): Promise<LocalFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: isMultiple,
    selectionLimit: isMultiple ? MAX_SELECTION_COUNT : 1,
  });
  return (assets ?? []).map(({ uri, mimeType = '', file }) => ({ uri, mimeType, blob: file }));
}

/** Converts a photo that is over 10 MB, or in a format such as HEIC, to JPEG. The server removes metadata. */
export async function preparePhoto(photo: LocalFile): Promise<MediaFile> {
  const isUploadable =
    UPLOADABLE_MIME_TYPES.includes(photo.mimeType) && (await readFileSize(photo)) <= MAX_UNCOMPRESSED_BYTES;
  return { id: generateId(), ...(isUploadable ? photo : await compressPhoto(photo)) };
}

/** Decoding applies the EXIF orientation, so the result is upright. */
async function compressPhoto(photo: LocalFile): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(photo.uri);
  let image = await context.renderAsync();
  const scale = MAX_COMPRESSED_SIDE_PIXELS / Math.max(image.width, image.height);
  if (scale < 1) image = await context.resize({ width: Math.round(image.width * scale) }).renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return { uri, mimeType: 'image/jpeg' };
}
