import type { RecordMaps } from '../domain/recordMaps';
import type { AnyRecord, CollectionName, Deletion } from '../types/api';

export type RecordLists = Partial<Record<CollectionName, AnyRecord[]>>;

/** The content of a sync response or of a stored chunk. */
export type RecordChanges = { records: RecordLists; deletions: Deletion[] };

export function listCollections<Value>(
  byCollection: Partial<Record<CollectionName, Value>>,
): [CollectionName, Value][] {
  return Object.entries(byCollection) as [CollectionName, Value][];
}

export function hasChanges({ records, deletions }: RecordChanges): boolean {
  return deletions.length > 0 || Object.values(records).some((list) => list.length > 0);
}

/**
 * Merges `changeSets` into `base`. The version with the higher changeSequence wins and a deletion wins
 * a tie, so their order does not matter. An unchanged collection keeps its identity.
 */
export function mergeChanges(base: RecordMaps, changeSets: RecordChanges[]): RecordMaps {
  const copies: Partial<Record<CollectionName, Map<string, AnyRecord>>> = {};
  const getSequence = (collection: CollectionName, id: string): number | undefined =>
    (copies[collection] ?? base[collection])?.get(id)?.changeSequence;
  const getCopy = (collection: CollectionName): Map<string, AnyRecord> =>
    (copies[collection] ??= new Map(base[collection]));

  for (const [collection, records] of changeSets.flatMap((changes) => listCollections(changes.records))) {
    for (const record of records) {
      if (record.changeSequence > (getSequence(collection, record.id) ?? -1))
        getCopy(collection).set(record.id, record);
    }
  }
  for (const deletion of changeSets.flatMap((changes) => changes.deletions)) {
    const collection = deletion.collection as CollectionName;
    if (deletion.changeSequence >= (getSequence(collection, deletion.id) ?? Infinity))
      getCopy(collection).delete(deletion.id);
  }
  return Object.keys(copies).length > 0 ? { ...base, ...copies } : base;
}
