import { HistoryScan } from './historyScan';
import { MAX_ACTIVE_CHUNK_COUNT } from './recordCache';
import type { Replica } from './replica';
import { openReplica } from '../../dev/factories/replica';
import { buildWorkOrder } from '../../dev/factories/workOrders';
import { FakeStorage } from '../../dev/fakes/FakeStorage';
import type { HistoryQuery } from '../domain/historyIndexes';
import { findRecord, getCollection } from '../domain/recordMaps';
import type { WorkOrder } from '../types/api';

const PROGRESS = { cursor: 'cursor', hasAllActiveRecords: true, hasMore: false, lastSyncedAt: null };
const CHUNK_COUNT = 20;
const LATER_SEQUENCE = 1000;

let memberStorage: FakeStorage;
let replica: Replica;

/** Stores work orders 1 to 20, one in each chunk, newest first as a first sync does. */
beforeEach(async () => {
  memberStorage = new FakeStorage();
  await restartReplica();
  for (let number = CHUNK_COUNT; number > 0; number -= 1) await pullWorkOrder(number);
});

async function restartReplica() {
  replica = await openReplica({ memberStorage });
}

function getId(number: number) {
  return `work-order-${String(number).padStart(6, '0')}`;
}

function buildClosedWorkOrder(number: number, fields: Partial<WorkOrder> = {}) {
  return buildWorkOrder({
    id: getId(number),
    number,
    changeSequence: number,
    status: 'done',
    assetId: `asset-${number % 10}`,
    completedAt: new Date(Date.UTC(2026, 0, number)).toISOString(),
    ...fields,
  });
}

function pullWorkOrder(number: number, fields: Partial<WorkOrder> = {}) {
  const workOrders = [buildClosedWorkOrder(number, fields)];
  return replica.storePullPage({ records: { workOrders }, deletions: [] }, PROGRESS);
}

function pullDeletion(number: number) {
  const deletions = [{ collection: 'workOrders', id: getId(number), changeSequence: LATER_SEQUENCE }];
  return replica.storePullPage({ records: {}, deletions }, PROGRESS);
}

async function forceCompaction() {
  for (let offset = 0; offset <= MAX_ACTIVE_CHUNK_COUNT; offset += 1) {
    await pullWorkOrder(99, { status: 'open', changeSequence: 2 * LATER_SEQUENCE + offset });
  }
}

async function runScan(limit: number, query: Partial<HistoryQuery<'workOrders'>> = {}) {
  const scan = new HistoryScan({ collection: 'workOrders', ...query }, limit);
  await replica.runHistoryScan(scan);
  return scan;
}

function listLoadedNumbers() {
  const history = getCollection(replica.store.getState().view.history, 'workOrders');
  return [...history.values()].map(({ number }) => number).sort((left, right) => right - left);
}

function getWorkOrder(number: number) {
  return findRecord(replica.store.getState().view, 'workOrders', getId(number));
}

/** Returns a function that lists the keys of the history chunks that were read since this call. */
function recordChunkReads() {
  const getItems = jest.spyOn(memberStorage, 'getItems');
  return () => getItems.mock.calls.flat(2).filter((key) => key.startsWith('records/workOrders/'));
}

it('keeps only the most recently closed records in memory', async () => {
  await runScan(3);

  expect(listLoadedNumbers()).toEqual([20, 19, 18]);
});

it('orders by closing time, not by the order of arrival', async () => {
  await pullWorkOrder(21, { completedAt: '2020-01-01T00:00:00.000Z' });

  await runScan(1);

  expect(listLoadedNumbers()).toEqual([20]);
});

it('reads only the chunks that hold a match', async () => {
  const listReadKeys = recordChunkReads();

  await runScan(5, { parentId: 'asset-3' });

  expect(listReadKeys()).toEqual(['records/workOrders/7', 'records/workOrders/17']);
});

it('finds a match in the oldest chunk', async () => {
  await runScan(5, { isMatch: ({ number }) => number === 1 });

  expect(listLoadedNumbers()).toEqual([1]);
});

it('searches only the chunks that contain the required terms, without case or accents', async () => {
  await pullWorkOrder(21, { title: 'Fix MÜNCHEN dock door' });

  await runScan(5, { requiredTerms: ['munchen', 'dock'] });

  expect(listLoadedNumbers()).toEqual([21]);
});

it.each([
  [CHUNK_COUNT - 1, true],
  [CHUNK_COUNT + 1, false],
])('with a limit of %i, sets isTruncated to %s', async (limit, expected) => {
  const scan = await runScan(limit);

  expect(scan.isTruncated).toBe(expected);
});

it('loads the latest version when only an earlier one matches', async () => {
  await pullWorkOrder(3, { changeSequence: LATER_SEQUENCE, assetId: 'other' });

  await runScan(5, { parentId: 'asset-3' });

  expect(getWorkOrder(3)?.assetId).toBe('other');
});

it('fills the limit past a deleted record', async () => {
  await pullDeletion(20);

  await runScan(1);

  expect(listLoadedNumbers()).toEqual([19]);
});

it('fills the limit past a deleted record after compaction', async () => {
  await pullDeletion(20);
  await forceCompaction();

  await runScan(1);

  expect(listLoadedNumbers()).toEqual([19]);
});

it('fills the limit past a reopened record', async () => {
  await pullWorkOrder(20, { changeSequence: LATER_SEQUENCE, status: 'open' });

  await runScan(1);

  expect(listLoadedNumbers()).toContain(19);
});

it('continues with the chunks that were stored after it finished', async () => {
  const scan = await runScan(5, { parentId: 'asset-1' });
  await pullWorkOrder(21);

  await replica.runHistoryScan(scan);

  expect(listLoadedNumbers()).toEqual([21, 11, 1]);
});

it('reads one chunk to load one record', async () => {
  const listReadKeys = recordChunkReads();

  await replica.loadHistoryRecord('workOrders', getId(5));

  expect(listReadKeys()).toEqual(['records/workOrders/15']);
});

it('updates a loaded record when another instance stores a later version', async () => {
  await replica.loadHistoryRecord('workOrders', getId(5));
  const firstReplica = replica;
  await restartReplica();
  await pullWorkOrder(5, { changeSequence: LATER_SEQUENCE, title: 'Renamed' });
  replica = firstReplica;

  await replica.readStorage();

  expect(getWorkOrder(5)?.title).toBe('Renamed');
});

it('keeps loaded records through compaction', async () => {
  await runScan(1);

  await forceCompaction();

  expect(listLoadedNumbers()).toEqual([20]);
});

it('drops loaded records when all records are replaced', async () => {
  await runScan(1);

  await replica.replaceRecords([]);

  expect(listLoadedNumbers()).toEqual([]);
});

it('removes the index when all records are replaced', async () => {
  await replica.replaceRecords([]);

  expect(await memberStorage.listKeys('records/')).toEqual(['records/manifest']);
});

describe('on storage whose history has no index', () => {
  beforeEach(async () => {
    memberStorage = new FakeStorage();
    const buildChunk = (number: number) =>
      JSON.stringify({ records: { workOrders: [buildClosedWorkOrder(number)] }, deletions: [] });
    await memberStorage.setItems([
      ['storageVersion', '1'],
      [
        'records/manifest',
        JSON.stringify({ progress: PROGRESS, ranges: { workOrders: { start: 4, end: 6 } } }),
      ],
      ['records/workOrders/4', buildChunk(2)],
      ['records/workOrders/5', buildChunk(1)],
    ]);
    await restartReplica();
  });

  it('finds every record', async () => {
    await runScan(5);

    expect(listLoadedNumbers()).toEqual([2, 1]);
  });

  it('finds every record when the device is full', async () => {
    memberStorage.isFull = true;

    await runScan(5);

    expect(listLoadedNumbers()).toEqual([2, 1]);
  });

  it('builds the index once', async () => {
    await runScan(5);
    await restartReplica();
    const listReadKeys = recordChunkReads();

    await runScan(1);

    expect(listReadKeys()).toEqual(['records/workOrders/4']);
  });
});
