import { useContext, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { ReplicaSubscriptionContext } from '../../context/replicaSubscription';
import { useSyncClient } from '../../context/services';
import { findRecord, getCollection } from '../../domain/recordMaps';
import type { ReplicaState } from '../../store/replica';
import type { CollectionName, RecordOf } from '../../types/api';
import { pickFields } from '../../utils/objects';
import { useSyncStatus } from '../sync/useSyncStatus';

export function useReplicaState<Selection>(selectState: (state: ReplicaState) => Selection): Selection {
  const { store } = useSyncClient().replica;
  const subscribe = useContext(ReplicaSubscriptionContext) ?? store.subscribe;
  return useSyncExternalStore(subscribe, () => selectState(store.getState()));
}

/** False on a new device until the first sync has delivered every active record. */
export function useHasLoadedRecords(): boolean {
  return useReplicaState((state) => state.progress.hasAllActiveRecords);
}

/** Tells whether the device has neither active records nor stored history of `collection`. */
export function useIsCollectionEmpty(collection: CollectionName): boolean {
  return useReplicaState(({ view, chunkRanges }) => {
    const range = chunkRanges[collection];
    return getCollection(view.active, collection).size === 0 && range?.start === range?.end;
  });
}

/** Returns the active records of `collection` by id. Recently closed records can be among them. */
export function useRecordMap<Name extends CollectionName>(
  collection: Name,
): ReadonlyMap<string, RecordOf<Name>> {
  return useReplicaState((state) => getCollection(state.view.active, collection));
}

export function useRecords<Name extends CollectionName>(collection: Name): RecordOf<Name>[] {
  const recordsById = useRecordMap(collection);
  return useMemo(() => [...recordsById.values()], [recordsById]);
}

/** Returns one record that is already in memory. Use useRecordLookup for a record that can be history. */
export function useRecord<Name extends CollectionName>(
  collection: Name,
  id: string | null | undefined,
): RecordOf<Name> | undefined {
  return useReplicaState((state) => (id ? findRecord(state.view, collection, id) : undefined));
}

/** Like useRecord, for a component that must not render when other fields of the record change. */
export function useRecordFields<Name extends CollectionName, Field extends keyof RecordOf<Name>>(
  collection: Name,
  id: string,
  fields: readonly Field[],
): Pick<RecordOf<Name>, Field> | undefined {
  return useReplicaState(
    useShallow((state: ReplicaState) => {
      const record = findRecord(state.view, collection, id);
      return record && pickFields(record, fields);
    }),
  );
}

/** Returns one record, reading history if it is not active. It is gone if both fields are falsy. */
export function useRecordLookup<Name extends CollectionName>(
  collection: Name,
  id: string | null | undefined,
): { record: RecordOf<Name> | undefined; isLoading: boolean } {
  const record = useRecord(collection, id);
  const isDeleted = useReplicaState((state) => state.view.deletedIds.has(id ?? ''));
  const isMissing = Boolean(id) && !record && !isDeleted;
  const { replica } = useSyncClient();
  const lookupKey = `${id} ${useHistoryVersion(collection, isMissing)}`;
  const [finishedLookupKey, setFinishedLookupKey] = useState<string>();
  useEffect(() => {
    if (id && isMissing)
      void replica.loadHistoryRecord(collection, id).then(() => setFinishedLookupKey(lookupKey));
  }, [replica, collection, id, isMissing, lookupKey]);
  const isDownloading = useIsDownloadingHistory(isMissing);
  return { record, isLoading: isMissing && (finishedLookupKey !== lookupKey || isDownloading) };
}

/** Returns active records and the whole history, which arrives in batches. A long history needs useHistoryList. */
export function useRecordsWithHistory<Name extends CollectionName>(
  collection: Name,
  isEnabled = true,
): { records: RecordOf<Name>[]; isLoading: boolean } {
  const { replica } = useSyncClient();
  useEffect(() => {
    if (isEnabled) void replica.loadHistory(collection);
  }, [replica, collection, isEnabled]);
  const isReading = useReplicaState(({ loadedHistory }) => isEnabled && !loadedHistory.includes(collection));
  const isDownloading = useIsDownloadingHistory(isEnabled);
  return { records: useLoadedRecords(collection, isEnabled), isLoading: isReading || isDownloading };
}

/** Returns active records and, if `includesHistory`, the history records that are in memory. */
export function useLoadedRecords<Name extends CollectionName>(
  collection: Name,
  includesHistory: boolean,
): RecordOf<Name>[] {
  const active = useRecordMap(collection);
  const history = useReplicaState(({ view }) =>
    getCollection(includesHistory ? view.history : {}, collection),
  );
  const deletedIds = useReplicaState((state) => state.view.deletedIds);
  return useMemo(
    () => [
      ...active.values(),
      ...[...history.values()].filter(({ id }) => !active.has(id) && !deletedIds.has(id)),
    ],
    [active, history, deletedIds],
  );
}

/** Returns a value that changes, while `isEnabled`, whenever the stored history of `collection` does. */
export function useHistoryVersion(collection: CollectionName, isEnabled: boolean): string {
  return useReplicaState(({ chunkRanges }) =>
    isEnabled ? `${chunkRanges[collection]?.start}-${chunkRanges[collection]?.end}` : '',
  );
}

export function useIsDownloadingHistory(isEnabled: boolean): boolean {
  const isOnline = useSyncStatus((status) => isEnabled && status.isOnline);
  return useReplicaState(({ progress }) => isOnline && progress.hasMore);
}
