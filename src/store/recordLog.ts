import { buildChunkIndex, type ChunkIndex } from './chunkIndex';
import type { RecordChanges } from './recordChanges';
import { HISTORY_INDEX_VERSION } from '../domain/historyIndexes';
import {
  readJson,
  readJsonItems,
  StorageWriteError,
  writeJson,
  type KeyValueStorage,
  type StorageEntry,
} from '../services/storage/keyValueStorage';
import type { CollectionName } from '../types/api';

/** The log of active records, or the history log of one collection. */
export type LogName = 'active' | CollectionName;
export type Chunk = { logName: LogName; changes: RecordChanges };
/** Chunk indexes from `start` up to but not including `end`. */
export type ChunkRange = { start: number; end: number };

export type PullProgress = {
  cursor: string | null;
  hasAllActiveRecords: boolean;
  hasMore: boolean;
  lastSyncedAt: string | null;
};

export type Manifest = { progress: PullProgress; ranges: Partial<Record<LogName, ChunkRange>> };

const MANIFEST_KEY = 'manifest';
const INDEX_PARTS = ['header', 'summaries'] as const;
const NO_CHANGES: RecordChanges = { records: {}, deletions: [] };

export const EMPTY_MANIFEST: Manifest = {
  progress: { cursor: null, hasAllActiveRecords: false, hasMore: true, lastSyncedAt: null },
  ranges: {},
};

export function getRange(manifest: Manifest, logName: LogName): ChunkRange {
  return manifest.ranges[logName] ?? { start: 0, end: 0 };
}

/** Returns `manifest` with each of `logNames` emptied. Chunk indexes are never reused. */
export function truncateLogs(manifest: Manifest, logNames: LogName[]): Manifest {
  const ranges = { ...manifest.ranges };
  for (const logName of logNames) {
    const { end } = getRange(manifest, logName);
    ranges[logName] = { start: end, end };
  }
  return { ...manifest, ranges };
}

export function listChunkIndexes({ start, end }: ChunkRange): number[] {
  return Array.from({ length: end - start }, (_, offset) => start + offset);
}

function getChunkKey(logName: string, chunkIndex: number): string {
  return `${logName}/${chunkIndex}`;
}

function getIndexKey(chunkKey: string, part: keyof ChunkIndex): string {
  return `index-${HISTORY_INDEX_VERSION}/${chunkKey}/${part}`;
}

function listIndexEntries(chunkKey: string, index: ChunkIndex): StorageEntry[] {
  return INDEX_PARTS.map((part) => [getIndexKey(chunkKey, part), JSON.stringify(index[part])]);
}

/**
 * Stores server records as append-only logs of chunks, so a write costs only the size of the change.
 * Writing the manifest commits the chunks and the cursor together.
 */
export class RecordLog {
  constructor(private readonly storage: KeyValueStorage) {}

  async readManifest(): Promise<Manifest> {
    return (await readJson<Manifest>(this.storage, MANIFEST_KEY)) ?? EMPTY_MANIFEST;
  }

  readChunks(logName: LogName, chunkIndexes: number[]): Promise<RecordChanges[]> {
    return readJsonItems(
      this.storage,
      chunkIndexes.map((chunkIndex) => getChunkKey(logName, chunkIndex)),
    );
  }

  /** Reads the records and deletions with `ids` from history chunks, and keeps nothing else of a chunk in memory. */
  async readSelections(
    collection: CollectionName,
    chunkIndexes: number[],
    ids: ReadonlySet<string>,
  ): Promise<RecordChanges[]> {
    const values = await this.storage.getItems(
      chunkIndexes.map((chunkIndex) => getChunkKey(collection, chunkIndex)),
    );
    return values.map((value) => {
      const { records, deletions } = value ? (JSON.parse(value) as RecordChanges) : NO_CHANGES;
      return {
        records: { [collection]: records[collection]?.filter(({ id }) => ids.has(id)) ?? [] },
        deletions: deletions.filter(({ id }) => ids.has(id)),
      };
    });
  }

  /** Reads the JSON of `part` of the index of each history chunk, and builds the index of a chunk that has none. */
  async readIndexJson(
    collection: CollectionName,
    part: keyof ChunkIndex,
    chunkIndexes: number[],
  ): Promise<string[]> {
    if (chunkIndexes.length === 0) return [];
    const chunkKeys = chunkIndexes.map((chunkIndex) => getChunkKey(collection, chunkIndex));
    const values = await this.storage.getItems(chunkKeys.map((chunkKey) => getIndexKey(chunkKey, part)));
    const parts: string[] = [];
    for (const [offset, chunkKey] of chunkKeys.entries()) {
      parts.push(values[offset] ?? JSON.stringify((await this.indexChunk(collection, chunkKey))[part]));
    }
    return parts;
  }

  async appendChunks(manifest: Manifest, chunks: Chunk[]): Promise<Manifest> {
    const nextManifest = { ...manifest, ranges: { ...manifest.ranges } };
    const entries: StorageEntry[] = [];
    for (const { logName, changes } of chunks) {
      const { start, end } = getRange(nextManifest, logName);
      const chunkKey = getChunkKey(logName, end);
      entries.push([chunkKey, JSON.stringify(changes)]);
      if (logName !== 'active')
        entries.push(...listIndexEntries(chunkKey, buildChunkIndex(logName, changes)));
      nextManifest.ranges[logName] = { start, end: end + 1 };
    }
    if (entries.length > 0) await this.storage.setItems(entries);
    await writeJson(this.storage, MANIFEST_KEY, nextManifest);
    return nextManifest;
  }

  async removeUnreferencedChunks(manifest: Manifest): Promise<void> {
    const chunkKeys = Object.entries(manifest.ranges).flatMap(([logName, range]) =>
      listChunkIndexes(range).map((chunkIndex) => getChunkKey(logName, chunkIndex)),
    );
    const indexKeys = chunkKeys.flatMap((chunkKey) => INDEX_PARTS.map((part) => getIndexKey(chunkKey, part)));
    const referencedKeys = new Set([MANIFEST_KEY, ...chunkKeys, ...indexKeys]);
    const storedKeys = await this.storage.listKeys('');
    await this.storage.removeItems(storedKeys.filter((key) => !referencedKeys.has(key)));
  }

  private async indexChunk(collection: CollectionName, chunkKey: string): Promise<ChunkIndex> {
    const changes = await readJson<RecordChanges>(this.storage, chunkKey);
    const index = buildChunkIndex(collection, changes ?? NO_CHANGES);
    try {
      if (changes) await this.storage.setItems(listIndexEntries(chunkKey, index));
    } catch (error) {
      // History stays readable on a full device, which builds the index again at each read.
      if (!(error instanceof StorageWriteError)) throw error;
    }
    return index;
  }
}
