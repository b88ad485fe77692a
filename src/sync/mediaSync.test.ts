import { AxiosError } from 'axios';

import { SyncClient } from './syncClient';
import { MANAGER, OPERATOR } from '../../dev/factories/organisation';
import { buildAttachment, buildWorkOrder } from '../../dev/factories/workOrders';
import { FakeErrorResponse, FakeServer } from '../../dev/fakes/FakeServer';
import { createFakeServices, type FakeServices } from '../../dev/fakes/fakeServices';
import { acceptUploads } from '../../dev/jest/mediaActions';
import { createCacheFile } from '../../dev/jest/mediaMocks';
import { createFileStore } from '../services/media/fileStore';
import { SessionStore } from '../store/sessionStore';

const WORK_ORDER = buildWorkOrder({ assigneeIds: [OPERATOR.id] });

let server: FakeServer;
let services: FakeServices;
let client: SyncClient;

async function launchClient() {
  const sessionStore = new SessionStore(services);
  await sessionStore.saveSession({ token: 'token', email: 'luis@example.com', member: OPERATOR });
  client = new SyncClient(services, sessionStore, OPERATOR);
  await client.replica.openStorage();
  client.startSyncing();
  await jest.advanceTimersByTimeAsync(0);
}

async function attachPhoto(id = 'media-1') {
  await client.saveWithFiles(
    [{ file: { id, uri: createCacheFile(), mimeType: 'image/jpeg' }, description: 'Photo' }],
    [{ type: 'attachment.add', payload: { id, workOrderId: WORK_ORDER.id, kind: 'photo' } }],
  );
  await jest.advanceTimersByTimeAsync(0);
}

function failUploads(status: number, code: string) {
  const handler = jest.fn().mockRejectedValue(new FakeErrorResponse(status, code));
  server.handleRoute('POST /media', handler);
  return handler;
}

function listQueuedIds() {
  return client.uploads.store.getState().entries.map(({ id }) => id);
}

async function listStoredKeys() {
  return (await createFileStore(OPERATOR.id).listFiles()).map(({ key }) => key);
}

beforeEach(async () => {
  jest.useFakeTimers();
  server = new FakeServer(OPERATOR);
  server.setRecords({ workOrders: [WORK_ORDER] });
  server.handleRoute('GET /media/media-1', () => new ArrayBuffer(8));
  services = createFakeServices(server);
  await launchClient();
});

afterEach(() => {
  client.stopSyncing();
  jest.useRealTimers();
});

describe('uploads', () => {
  it('sends a file that was queued before a restart', async () => {
    server.setOnline(false);
    await attachPhoto();
    client.stopSyncing();
    server.setOnline(true);
    const uploadedIds = acceptUploads(server);

    await launchClient();

    expect(uploadedIds).toEqual(['media-1']);
  });

  it('sends mutations while an upload hangs', async () => {
    server.handleRoute('POST /media', () => new Promise(() => {}));
    await attachPhoto();

    await client.saveMutations([{ type: 'work_order.start', payload: { id: WORK_ORDER.id } }]);
    await jest.advanceTimersByTimeAsync(0);

    expect(server.appliedMutations).toHaveLength(2);
  });

  it('backs off between failed attempts', async () => {
    const handler = failUploads(503, 'service_unavailable');
    await attachPhoto();

    await jest.advanceTimersByTimeAsync(15_000);

    expect(handler).toHaveBeenCalledTimes(5);
  });

  it.each([
    ['gets a server error', new FakeErrorResponse(500, 'server_error')],
    ['breaks the connection', new AxiosError('Network Error')],
  ])('sends later files although an earlier one always %s', async (_name, error) => {
    server.handleRoute('POST /media', ({ body }) =>
      (body as FormData).get('id') === 'media-1' ? Promise.reject(error) : { storagePath: 'stored' },
    );

    await attachPhoto('media-1');
    await attachPhoto('media-2');

    expect(listQueuedIds()).toEqual(['media-1']);
  });

  it('keeps the file when a Wi-Fi sign-in page answers 200', async () => {
    server.handleRoute('POST /media', () => '<html></html>');

    await attachPhoto();

    expect(listQueuedIds()).toEqual(['media-1']);
  });

  it('sends a refused file again only on request', async () => {
    const handler = failUploads(413, 'media_too_large');
    await attachPhoto();
    await jest.advanceTimersByTimeAsync(120_000);

    await client.retryUpload('media-1');
    await jest.advanceTimersByTimeAsync(0);

    expect(handler).toHaveBeenCalledTimes(2);
  });
});

describe('downloads', () => {
  it.each([
    ['fetches the media of the member’s own open work', {}, ['media-1']],
    ['skips another member’s work', { assigneeIds: [MANAGER.id] }, []],
    ['skips finished work', { status: 'done' as const }, []],
  ])('%s', async (_name, fields, expectedKeys) => {
    server.setRecords({ workOrders: [{ ...WORK_ORDER, attachments: [buildAttachment()], ...fields }] });

    await jest.advanceTimersByTimeAsync(30_000);

    expect(await listStoredKeys()).toEqual(expectedKeys);
  });

  it('gives an opened file again without a connection', async () => {
    await client.media.getFile('media-1');

    server.setOnline(false);

    expect(await client.media.getFile('media-1')).not.toBeNull();
  });
});

describe('sign-out', () => {
  it('removes downloads and keeps an unsent file', async () => {
    await client.media.getFile('media-1');
    failUploads(503, 'service_unavailable');
    await attachPhoto('unsent');

    await client.clearRecords();

    expect(await listStoredKeys()).toEqual(['unsent']);
  });

  it('keeps the uploaded file of a rejected attachment', async () => {
    server.getRejection = () => ({ code: 'not_found' });
    acceptUploads(server);
    await attachPhoto();

    await client.clearRecords();

    expect(await listStoredKeys()).toEqual(['media-1']);
  });
});
