import { listMutationIds } from './conflictGroups';
import { MAX_ACTIVE_CHUNK_COUNT } from './recordCache';
import type { Replica } from './replica';
import { SITE } from '../../dev/factories/organisation';
import { openReplica } from '../../dev/factories/replica';
import { buildWorkOrder } from '../../dev/factories/workOrders';
import { FakeStorage } from '../../dev/fakes/FakeStorage';
import { findRecord } from '../domain/recordMaps';
import type { MutationInput, WorkOrder } from '../types/api';

const ID = 'work-order-1';
const PROGRESS = { cursor: 'cursor', hasAllActiveRecords: true, hasMore: false, lastSyncedAt: null };
const NO_CHANGES = { records: {}, deletions: [] };
const START: MutationInput = { type: 'work_order.start', payload: { id: ID } };
const CREATE: MutationInput = {
  type: 'work_order.create',
  payload: { id: ID, siteId: SITE.id, title: 'New' },
};

let memberStorage: FakeStorage;
let replica: Replica;

beforeEach(async () => {
  memberStorage = new FakeStorage();
  await restartReplica();
});

async function restartReplica() {
  replica = await openReplica({ memberStorage });
}

function pullWorkOrder(fields: Partial<WorkOrder> = {}) {
  return replica.storePullPage(
    { records: { workOrders: [buildWorkOrder(fields)] }, deletions: [] },
    PROGRESS,
  );
}

function getWorkOrder() {
  return findRecord(replica.store.getState().view, 'workOrders', ID);
}

function getQueue() {
  return replica.store.getState().queue;
}

function rejectQueue() {
  const error = { code: 'forbidden', message: '' };
  return replica.storePushResults(
    NO_CHANGES,
    listMutationIds(getQueue()).map((id) => ({ id, status: 'rejected', error })),
  );
}

async function forceCompaction() {
  for (let changeSequence = 10; changeSequence <= MAX_ACTIVE_CHUNK_COUNT + 10; changeSequence += 1) {
    await pullWorkOrder({ id: 'other', changeSequence });
  }
}

it('shows a pending mutation after a restart', async () => {
  await pullWorkOrder();
  await replica.saveMutations([START]);

  await restartReplica();

  expect(getWorkOrder()?.status).toBe('in_progress');
});

it('keeps a pending mutation on top of a newer server version', async () => {
  await pullWorkOrder();
  await replica.saveMutations([START]);

  await pullWorkOrder({ changeSequence: 2, title: 'Renamed' });

  expect(getWorkOrder()).toMatchObject({ title: 'Renamed', status: 'in_progress' });
});

it('keeps a server version that arrives while a save is being stored', async () => {
  await pullWorkOrder();
  const setItems = memberStorage.setItems.bind(memberStorage);
  jest.spyOn(memberStorage, 'setItems').mockImplementationOnce(async (entries) => {
    await pullWorkOrder({ changeSequence: 2, title: 'Renamed' });
    await setItems(entries);
  });

  await replica.saveMutations([START]);

  expect(getWorkOrder()).toMatchObject({ title: 'Renamed', status: 'in_progress' });
});

it('stores a save while the shared queue lock is held', async () => {
  await pullWorkOrder();

  await replica.runLocked('queue', () => replica.saveMutations([START]));

  await restartReplica();
  expect(getWorkOrder()?.status).toBe('in_progress');
});

it('keeps a save that overlaps a read of the queue', async () => {
  await pullWorkOrder();

  await Promise.all([replica.readStorage(), replica.saveMutations([START]), replica.readStorage()]);

  expect(getQueue()).toHaveLength(1);
});

it('ignores an older server version', async () => {
  await pullWorkOrder({ changeSequence: 2, title: 'Newer' });

  await pullWorkOrder({ changeSequence: 1, title: 'Older' });

  expect(getWorkOrder()?.title).toBe('Newer');
});

it('removes the effect of a rejected mutation', async () => {
  await pullWorkOrder();
  await replica.saveMutations([START]);

  await rejectQueue();

  expect(getWorkOrder()?.status).toBe('open');
});

it('makes a mutation depend on the pending creation of its record', async () => {
  await replica.saveMutations([CREATE]);

  await replica.saveMutations([START]);

  expect(getQueue()[1]?.mutation.dependsOn).toEqual([getQueue()[0]?.mutation.id]);
});

it('points the dependencies of retried mutations at their new ids', async () => {
  await replica.saveMutations([CREATE, START]);
  await rejectQueue();

  await replica.retryConflicts(listMutationIds(getQueue()));

  expect(getQueue()[1]).toMatchObject({ error: null, mutation: { dependsOn: [getQueue()[0]?.mutation.id] } });
});

it('queues one retry when two instances retry the same conflict', async () => {
  await replica.saveMutations([CREATE]);
  await rejectQueue();
  const conflictIds = listMutationIds(getQueue());
  const otherReplica = await openReplica({ memberStorage });

  await Promise.all([replica.retryConflicts(conflictIds), otherReplica.retryConflicts(conflictIds)]);

  await restartReplica();
  expect(getQueue()).toHaveLength(1);
});

it('reads no history at launch', async () => {
  await pullWorkOrder({ status: 'done' });

  await restartReplica();

  expect(getWorkOrder()).toBeUndefined();
});

it('reads history on request', async () => {
  await pullWorkOrder({ status: 'done' });

  await replica.loadHistory('workOrders');

  expect(getWorkOrder()?.status).toBe('done');
});

it('shows a pending reopen of a history record after a restart', async () => {
  await pullWorkOrder({ status: 'done' });
  await replica.saveMutations([{ type: 'work_order.reopen', payload: { id: ID } }]);

  await restartReplica();

  expect(getWorkOrder()?.status).toBe('open');
});

it('keeps a history record deleted through compaction', async () => {
  await pullWorkOrder({ status: 'done' });
  await replica.storePullPage(
    { records: {}, deletions: [{ collection: 'workOrders', id: ID, changeSequence: 2 }] },
    PROGRESS,
  );

  await forceCompaction();

  await replica.loadHistory('workOrders');
  expect(getWorkOrder()).toBeUndefined();
});

it('removes superseded chunks through compaction', async () => {
  await forceCompaction();

  expect(await memberStorage.listKeys('records/active/')).toHaveLength(1);
});

it('keeps the queue when all records are replaced', async () => {
  await replica.saveMutations([CREATE]);

  await replica.replaceRecords([]);

  expect(getWorkOrder()?.title).toBe('New');
});

it('refuses storage that a later release wrote', async () => {
  await memberStorage.setItems([['storageVersion', '99']]);

  await expect(restartReplica()).rejects.toThrow('Unsupported storageVersion 99');
});
