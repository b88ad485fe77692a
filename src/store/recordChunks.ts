import { hasChanges, listCollections, type RecordChanges } from './recordChanges';
import type { Chunk, LogName } from './recordLog';
import type { RecordMaps } from '../domain/recordMaps';
import type { AnyRecord, CollectionName, Deletion } from '../types/api';
import { groupItems, splitIntoBatches } from '../utils/arrays';

const RECORDS_PER_ACTIVE_CHUNK = 500;
/** Reading one history record costs its whole chunk, and every chunk adds keys that a phone has to list. */
const RECORDS_PER_HISTORY_CHUNK = 250;
/** The most recently closed records stay in the active log, so opening one does not load history. */
const RECENT_HISTORY_COUNT = 200;

function buildChunks(logName: LogName, collection: CollectionName, records: AnyRecord[]): Chunk[] {
  const chunkSize = logName === 'active' ? RECORDS_PER_ACTIVE_CHUNK : RECORDS_PER_HISTORY_CHUNK;
  return splitIntoBatches(records, chunkSize).map((batch) => ({
    logName,
    changes: { records: { [collection]: batch }, deletions: [] },
  }));
}

/** Assigns `changes` to logs. A record in `activeRecords` stays in the active log, to supersede its old version. */
export function partitionChanges(changes: RecordChanges, activeRecords: RecordMaps): Chunk[] {
  const activeChanges: RecordChanges = { records: {}, deletions: changes.deletions };
  const chunks: Chunk[] = [];
  for (const [collection, records] of listCollections(changes.records)) {
    const groups = groupItems(records, ({ id, isHistory }) =>
      isHistory && !activeRecords[collection]?.has(id) ? 'history' : 'active',
    );
    if (groups.has('active')) activeChanges.records[collection] = groups.get('active');
    chunks.push(...buildChunks(collection, collection, groups.get('history') ?? []));
  }
  return hasChanges(activeChanges) ? [{ logName: 'active', changes: activeChanges }, ...chunks] : chunks;
}

/** Builds the replacement of the active log. Older closed records and all deletions move to the history logs. */
export function buildCompactedChunks(activeRecords: RecordMaps, deletions: Deletion[]): Chunk[] {
  const recordChunks = listCollections(activeRecords).flatMap(([collection, recordsById]) => {
    const records = [...recordsById.values()].sort(
      (left, right) => right.changeSequence - left.changeSequence,
    );
    const archivedRecords = new Set(records.filter((record) => record.isHistory).slice(RECENT_HISTORY_COUNT));
    const retainedRecords = records.filter((record) => !archivedRecords.has(record));
    return [
      ...buildChunks('active', collection, retainedRecords),
      ...buildChunks(collection, collection, [...archivedRecords]),
    ];
  });
  const deletionChunks = [...groupItems(deletions, (deletion) => deletion.collection as CollectionName)].map(
    ([logName, group]): Chunk => ({ logName, changes: { records: {}, deletions: group } }),
  );
  return [...recordChunks, ...deletionChunks];
}
