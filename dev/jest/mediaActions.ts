import { screen, waitFor } from '@testing-library/react-native';

import { createCacheFile, mockMedia } from './mediaMocks';
import { flushPromises, pressControl } from './renderApp';
import type { FakeServer } from '../fakes/FakeServer';

export function stubGalleryPhotos(photoCount = 1): void {
  mockMedia.galleryAssets = Array.from({ length: photoCount }, () => ({
    uri: createCacheFile(),
    mimeType: 'image/jpeg',
  }));
}

/** Picks the stubbed gallery photos through a photo strip's Add tile. */
export async function chooseFromGallery(): Promise<void> {
  await pressControl('Add photo');
  await pressControl('Choose from gallery');
  await waitFor(() => expect(screen.queryAllByText('Choose from gallery').length).toBe(0));
  await flushPromises();
}

/** Makes `server` accept uploads, and returns the list that collects their ids. */
export function acceptUploads(server: FakeServer): string[] {
  const uploadedIds: string[] = [];
  server.handleRoute('POST /media', ({ body }) => {
    uploadedIds.push(String((body as FormData).get('id')));
    return { storagePath: 'stored' };
  });
  return uploadedIds;
}
