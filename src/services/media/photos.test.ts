import { File } from 'expo-file-system';

import { preparePhoto } from './photos';
import { createCacheFile, mockMedia } from '../../../dev/jest/mediaMocks';

const TEN_MEGABYTES = 10 * 1024 * 1024;

it('leaves a JPEG of 10 MB unchanged', async () => {
  const photo = { uri: createCacheFile(new Uint8Array(TEN_MEGABYTES)), mimeType: 'image/jpeg' };

  expect(await preparePhoto(photo)).toMatchObject(photo);
});

it.each([
  ['a JPEG over 10 MB', 'image/jpeg', TEN_MEGABYTES + 1],
  ['a small HEIC', 'image/heic', 100],
])('converts %s to a compressed JPEG', async (_name, mimeType, byteCount) => {
  const photo = await preparePhoto({ uri: createCacheFile(new Uint8Array(byteCount)), mimeType });

  expect([photo.mimeType, new File(photo.uri).textSync()]).toEqual(['image/jpeg', 'converted']);
});

it('limits the longer side of a converted portrait photo to 3200 pixels', async () => {
  await preparePhoto({ uri: createCacheFile(), mimeType: 'image/heic' });

  expect(mockMedia.imageContext.resize).toHaveBeenCalledWith({ width: 2400 });
});
