import { act, screen, waitFor } from '@testing-library/react-native';

import { MANAGER } from '../../../dev/factories/organisation';
import { buildAttachment, buildWorkOrder } from '../../../dev/factories/workOrders';
import { FakeErrorResponse } from '../../../dev/fakes/FakeServer';
import { mockCamera } from '../../../dev/jest/cameraMocks';
import { acceptUploads, chooseFromGallery, stubGalleryPhotos } from '../../../dev/jest/mediaActions';
import { createCacheFile, mockMedia } from '../../../dev/jest/mediaMocks';
import { openWorkOrder } from '../../../dev/jest/openWorkOrder';
import { pressControl } from '../../../dev/jest/renderApp';

jest.useFakeTimers();

async function openCamera() {
  await pressControl('Photo');
  await pressControl('Take a photo');
}

beforeEach(() => stubGalleryPhotos());

it('uploads each camera shot under the id of its attachment', async () => {
  const { server } = await openWorkOrder();
  const uploadedIds = acceptUploads(server);
  mockCamera.takePictureAsync.mockImplementation(async () => ({ uri: createCacheFile() }));
  await openCamera();

  await pressControl('Take photo');
  await pressControl('Take photo');

  await screen.findByText('2 photos added');
  expect(server.appliedMutations).toMatchObject(
    uploadedIds.map((id) => ({ payload: { id, kind: 'photo' } })),
  );
});

it('offers settings when the camera is denied', async () => {
  mockCamera.isPermissionGranted = false;
  await openWorkOrder();

  await openCamera();

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

it('attaches a gallery photo when the camera is denied', async () => {
  mockCamera.isPermissionGranted = false;
  const { server } = await openWorkOrder();
  acceptUploads(server);
  await openCamera();

  await screen.findByText('Camera access is off');
  await pressControl('Choose from gallery');

  expect(await screen.findByRole('button', { name: /^Photo 1/ })).toBeOnTheScreen();
});

it('counts each offline photo as one pending change', async () => {
  const { server } = await openWorkOrder();
  await act(async () => server.setOnline(false));
  stubGalleryPhotos(2);

  await chooseFromGallery();
  await pressControl('Back');

  expect(await screen.findByText('Offline – 2 changes pending')).toBeOnTheScreen();
});

it('keeps the readable photos of a selection and reports the other', async () => {
  await openWorkOrder();
  mockMedia.galleryAssets?.unshift({ uri: createCacheFile(), mimeType: 'image/heic' });
  mockMedia.imageContext.renderAsync.mockRejectedValue(new Error('Cannot decode'));

  await chooseFromGallery();

  expect(screen.getByText(/^1 photo could not be read/)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Photo \d/ })).toHaveLength(1);
});

it('adds no photo and says why when storage is full', async () => {
  const { services } = await openWorkOrder();
  services.storage.isFull = true;

  await chooseFromGallery();

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Photo 1/ })).toBeNull();
});

it('deletes the member’s own photo from the viewer', async () => {
  const { server } = await openWorkOrder({ attachments: [buildAttachment()] });

  await pressControl('Photo 1');
  await pressControl('Delete photo');
  await pressControl('Delete');

  await screen.findByText('Deleted a photo');
  expect(server.appliedMutations).toMatchObject([{ type: 'attachment.delete' }]);
});

it('hides Delete on another member’s photo', async () => {
  await openWorkOrder({
    attachments: [buildAttachment(), buildAttachment({ id: 'media-2', createdBy: MANAGER.id })],
  });

  await pressControl('Photo 1');
  await pressControl('Next photo');

  expect(screen.queryByRole('button', { name: 'Delete photo' })).toBeNull();
});

it('attaches the photo of a deleted work order to another one', async () => {
  const { server } = await openWorkOrder();
  await act(async () =>
    server.setRecords({ workOrders: [buildWorkOrder({ id: 'work-order-2', title: 'Align coupling' })] }),
  );
  server.handleRoute('POST /media', () => Promise.reject(new FakeErrorResponse(410, 'media_deleted')));
  await chooseFromGallery();
  const uploadedIds = acceptUploads(server);
  await pressControl('Back');

  await pressControl('1 change needs your attention');
  await pressControl('Attach to another work order');
  await pressControl('Align coupling', 'radio');

  expect(server.appliedMutations.at(-1)).toMatchObject({
    payload: { id: uploadedIds[0], workOrderId: 'work-order-2' },
  });
});

it('sends all refused files again from the notice on their work order', async () => {
  const { server } = await openWorkOrder();
  server.handleRoute('POST /media', () => Promise.reject(new FakeErrorResponse(413, 'payload_too_large')));
  stubGalleryPhotos(2);
  await chooseFromGallery();
  const uploadedIds = acceptUploads(server);

  await pressControl(/^A file was refused/);
  await pressControl('Try all again');

  await waitFor(() => expect(uploadedIds).toHaveLength(2));
});

it('deletes the attachment when its refused file is discarded', async () => {
  const { server } = await openWorkOrder();
  server.handleRoute('POST /media', () =>
    Promise.reject(new FakeErrorResponse(415, 'unsupported_media_type')),
  );
  await chooseFromGallery();
  await pressControl('Back');
  await pressControl('1 change needs your attention');

  await pressControl(/^Discard: Photo/);
  await pressControl('Discard file');

  await waitFor(() => expect(server.appliedMutations.at(-1)?.type).toBe('attachment.delete'));
});
