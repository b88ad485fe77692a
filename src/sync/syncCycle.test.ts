import { runSyncCycle } from './syncCycle';
import { MANAGER, SITE } from '../../dev/factories/organisation';
import { openReplica } from '../../dev/factories/replica';
import { buildWorkOrder } from '../../dev/factories/workOrders';
import { FakeErrorResponse, FakeServer } from '../../dev/fakes/FakeServer';
import { FakeStorage } from '../../dev/fakes/FakeStorage';
import { getCollection } from '../domain/recordMaps';
import { createApiClient } from '../services/apiClient';
import type { Replica } from '../store/replica';
import type { MutationInput, Schemas } from '../types/api';

const LAST_PAGE = {
  records: {},
  deletions: [],
  cursor: 'next',
  hasMore: false,
  hasAllActiveRecords: true,
  resetRequired: false,
};
const RESET_PAGE = { ...LAST_PAGE, resetRequired: true };

let server: FakeServer;
let replica: Replica;

beforeEach(async () => {
  server = new FakeServer(MANAGER);
  replica = await openReplica({ memberStorage: new FakeStorage() });
});

function runCycle() {
  return runSyncCycle({
    api: createApiClient({ serverUrl: '', adapter: server.adapter }),
    replica,
    getCurrentTime: Date.now,
  });
}

function buildCreations(count: number, description = ''): MutationInput[] {
  return Array.from({ length: count }, (_, index) => ({
    type: 'work_order.create',
    payload: { id: `new-${index}-id`, siteId: SITE.id, title: 'New', description },
  }));
}

function failPushWith(status: number) {
  server.handleRoute('POST /sync/push', () => {
    throw new FakeErrorResponse(status, 'failure');
  });
}

function answerPullsWith(pages: object[]) {
  server.handleRoute('GET /sync/pull', () => {
    if (pages.length === 0) throw new FakeErrorResponse(503, 'service_unavailable');
    return pages.shift();
  });
}

function listBatchSizes() {
  return server.requests
    .filter(({ route }) => route === 'POST /sync/push')
    .map(({ body }) => (body as Schemas['PushRequest']).mutations.length);
}

function listWorkOrderIds() {
  return [...getCollection(replica.store.getState().view.active, 'workOrders').keys()];
}

it.each([401, 429, 500, 503])('keeps a mutation pending when the push answers %i', async (status) => {
  await replica.saveMutations(buildCreations(1));
  failPushWith(status);

  await expect(runCycle()).rejects.toMatchObject({ status });

  expect(replica.store.getState().queue).toMatchObject([{ error: null }]);
});

it('treats a Wi-Fi sign-in page as a network error', async () => {
  await replica.saveMutations(buildCreations(1));
  server.handleRoute('POST /sync/push', () => '<html>');

  await expect(runCycle()).rejects.toMatchObject({ body: { code: 'network_error' } });
});

it('drops a pushed record that was deleted before the first pull', async () => {
  await replica.saveMutations(buildCreations(1));
  answerPullsWith([LAST_PAGE]);

  await runCycle();

  expect(listWorkOrderIds()).toEqual([]);
});

it('turns a mutation that is too large to send into a conflict', async () => {
  await replica.saveMutations(buildCreations(1));
  failPushWith(413);

  await runCycle();

  expect(replica.store.getState().queue).toMatchObject([{ error: { code: 'payload_too_large' } }]);
});

it('limits a batch by mutation count', async () => {
  await replica.saveMutations(buildCreations(201));

  await runCycle();

  expect(listBatchSizes()).toEqual([200, 1]);
});

it('limits a batch by size', async () => {
  await replica.saveMutations(buildCreations(3, 'x'.repeat(140_000)));

  await runCycle();

  expect(listBatchSizes()).toEqual([2, 1]);
});

describe('on a new device', () => {
  const firstPage = {
    ...LAST_PAGE,
    records: { workOrders: [buildWorkOrder({ id: 'first' })] },
    cursor: 'second',
    hasMore: true,
    hasAllActiveRecords: false,
  };

  it('pulls all active records in one cycle', async () => {
    answerPullsWith([firstPage, { ...LAST_PAGE, records: { workOrders: [buildWorkOrder({ id: 'last' })] } }]);

    await runCycle();

    expect(listWorkOrderIds()).toEqual(['first', 'last']);
  });

  it('keeps the cursor of a page when the download of the next one fails', async () => {
    answerPullsWith([firstPage]);

    await expect(runCycle()).rejects.toMatchObject({ status: 503 });

    expect(replica.store.getState().progress.cursor).toBe('second');
  });
});

describe('when the server requires a reset', () => {
  beforeEach(async () => {
    server.setRecords({ workOrders: [buildWorkOrder({ id: 'old' })] });
    await runCycle();
  });

  it('replaces the records', async () => {
    answerPullsWith([RESET_PAGE, { ...LAST_PAGE, records: { workOrders: [buildWorkOrder({ id: 'new' })] } }]);

    await runCycle();

    expect(listWorkOrderIds()).toEqual(['new']);
  });

  it('keeps the old records if the reload is interrupted', async () => {
    answerPullsWith([RESET_PAGE, { ...LAST_PAGE, hasMore: true, hasAllActiveRecords: false }]);

    await expect(runCycle()).rejects.toMatchObject({ status: 503 });

    expect(listWorkOrderIds()).toEqual(['old']);
  });
});
