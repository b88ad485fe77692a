import { File } from 'expo-file-system';

import { createFileStore } from './fileStore';
import { createCacheFile } from '../../../dev/jest/mediaMocks';
import { StorageWriteError } from '../storage/keyValueStorage';

function copyPhoto(uri = createCacheFile()) {
  return createFileStore('member-1').copyFile('media-1', { uri, mimeType: 'image/jpeg' });
}

it('keeps a copy after the system clears the source', async () => {
  const sourceUri = createCacheFile('photo');
  await copyPhoto(sourceUri);

  new File(sourceUri).delete();

  const file = await createFileStore('member-1').findFile('media-1');
  expect(new File(String(file?.uri)).textSync()).toBe('photo');
});

it('hides one member’s files from another', async () => {
  await copyPhoto();

  expect(await createFileStore('member-2').findFile('media-1')).toBeNull();
});

it('stores nothing when the disk fills during a write', async () => {
  const fileStore = createFileStore('member-1');
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });

  await expect(fileStore.writeFile('media-1', new Uint8Array(1), 'image/jpeg')).rejects.toThrow(
    StorageWriteError,
  );

  expect(await fileStore.listFiles()).toEqual([]);
});
