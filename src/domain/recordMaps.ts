import type { AnyRecord, CollectionName, RecordOf } from '../types/api';

/** Records by collection and id. Read it through getCollection, which restores the record type. */
export type RecordMaps = Partial<Record<CollectionName, ReadonlyMap<string, AnyRecord>>>;

/** The records that screens see. A record in `active` or `deletedIds` hides its version in `history`. */
export type RecordView = {
  active: RecordMaps;
  history: RecordMaps;
  deletedIds: ReadonlySet<string>;
};

const EMPTY_COLLECTION = new Map<string, never>();
export const NO_IDS: ReadonlySet<string> = new Set();

export function getCollection<Name extends CollectionName>(
  maps: RecordMaps,
  collection: Name,
): ReadonlyMap<string, RecordOf<Name>> {
  return (maps[collection] ?? EMPTY_COLLECTION) as ReadonlyMap<string, RecordOf<Name>>;
}

export function findRecord<Name extends CollectionName>(
  view: RecordView,
  collection: Name,
  id: string,
): RecordOf<Name> | undefined {
  if (view.deletedIds.has(id)) return undefined;
  return getCollection(view.active, collection).get(id) ?? getCollection(view.history, collection).get(id);
}
