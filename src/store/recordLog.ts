import type { RecordChanges } from './recordChanges';
import {
  readJson,
  readJsonItems,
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

function listChunkKeys(logName: string, { start, end }: ChunkRange): string[] {
  return Array.from({ length: end - start }, (_, offset) => `${logName}/${start + offset}`);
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

  readChunks(logName: LogName, range: ChunkRange): Promise<RecordChanges[]> {
    return readJsonItems(this.storage, listChunkKeys(logName, range));
  }

  async appendChunks(manifest: Manifest, chunks: Chunk[]): Promise<Manifest> {
    const nextManifest = { ...manifest, ranges: { ...manifest.ranges } };
    const entries: StorageEntry[] = [];
    for (const { logName, changes } of chunks) {
      const { start, end } = getRange(nextManifest, logName);
      entries.push([`${logName}/${end}`, JSON.stringify(changes)]);
      nextManifest.ranges[logName] = { start, end: end + 1 };
    }
    if (entries.length > 0) await this.storage.setItems(entries);
    await writeJson(this.storage, MANIFEST_KEY, nextManifest);
    return nextManifest;
  }

  async removeUnreferencedChunks(manifest: Manifest): Promise<void> {
    const chunkKeys = Object.entries(manifest.ranges).flatMap(([logName, range]) =>
      listChunkKeys(logName, range),
    );
    const referencedKeys = new Set([MANIFEST_KEY, ...chunkKeys]);
    const storedKeys = await this.storage.listKeys('');
    await this.storage.removeItems(storedKeys.filter((key) => !referencedKeys.has(key)));
  }
}
