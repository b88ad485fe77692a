import { mayContainId, type ChunkHeader } from './chunkIndex';
import { listCollections, mergeChanges, type RecordChanges } from './recordChanges';
import { EMPTY_MANIFEST, getRange, listChunkIndexes, type Manifest, type RecordLog } from './recordLog';
import {
  matchesHistoryQuery,
  mayMatchHistoryQuery,
  type HistoryQuery,
  type IndexedCollection,
  type SummaryOf,
} from '../domain/historyIndexes';
import type { RecordMaps } from '../domain/recordMaps';
import type { CollectionName, Deletion } from '../types/api';
import { splitIntoBatches } from '../utils/arrays';

export type RecordVersion = { id: string; changeSequence: number };
export type LocatedHeader = ChunkHeader & { chunkIndex: number };

const CHUNKS_PER_READ = 20;
const HEADERS_PER_READ = 200;

/** The history records that have been read from a RecordLog. Callers must not overlap its methods. */
export class HistoryCache {
  records: RecordMaps = {};
  /** Deletions stay in the active log until it is compacted, and apply to history too. */
  activeDeletions: Deletion[] = [];
  private manifest = EMPTY_MANIFEST;
  /** The index of the first unread chunk of each log that is being read whole. */
  private readonly positions = new Map<CollectionName, number>();
  private readonly headers = new Map<CollectionName, LocatedHeader[]>();

  constructor(private readonly log: RecordLog) {}

  /** Brings `records` up to date with the chunks that `manifest` adds or removes. */
  async applyManifest(manifest: Manifest): Promise<void> {
    const collections = new Set([
      ...listCollections(this.records).map(([collection]) => collection),
      ...this.positions.keys(),
      ...this.headers.keys(),
    ]);
    for (const collection of collections) {
      const knownRange = getRange(this.manifest, collection);
      const { start, end } = getRange(manifest, collection);
      if (start !== knownRange.start || end < knownRange.end) {
        this.records = { ...this.records, [collection]: new Map() };
        this.positions.delete(collection);
        this.headers.delete(collection);
      } else if (end > knownRange.end) {
        const newHeaders = await this.readStoredHeaders(collection, knownRange.end, end);
        await this.readVersions(collection, [...(this.records[collection]?.values() ?? [])], newHeaders);
      }
    }
    this.manifest = manifest;
  }

  addActiveDeletions(deletions: Deletion[]): void {
    this.activeDeletions = this.activeDeletions.concat(deletions);
    this.records = mergeChanges(this.records, [{ records: {}, deletions }]);
  }

  hasUnreadChunks(collection: CollectionName): boolean {
    return this.getPosition(collection) < getRange(this.manifest, collection).end;
  }

  async readChunkBatch(collection: CollectionName): Promise<void> {
    const start = this.getPosition(collection);
    const end = Math.min(start + CHUNKS_PER_READ, getRange(this.manifest, collection).end);
    this.mergeChunks(await this.log.readChunks(collection, listChunkIndexes({ start, end })));
    this.positions.set(collection, end);
  }

  /** Reads the latest version of each of `versions`, whose changeSequence is the lowest that is of interest. */
  async readRecords(collection: CollectionName, versions: RecordVersion[]): Promise<void> {
    await this.readVersions(collection, versions, await this.readHeaders(collection));
  }

  async readHeaders(collection: CollectionName): Promise<LocatedHeader[]> {
    const { start, end } = getRange(this.manifest, collection);
    const knownHeaders = this.headers.get(collection) ?? [];
    const headers = knownHeaders.concat(
      await this.readStoredHeaders(collection, start + knownHeaders.length, end),
    );
    this.headers.set(collection, headers);
    return headers;
  }

  /** Lists the summaries that match `query`, for each of `chunkIndexes`. */
  async readMatchingSummaries<Name extends IndexedCollection>(
    query: HistoryQuery<Name>,
    chunkIndexes: number[],
  ): Promise<SummaryOf<Name>[][]> {
    const values = await this.log.readIndexJson(query.collection, 'summaries', chunkIndexes);
    return values.map((json) =>
      mayMatchHistoryQuery(query, json)
        ? (JSON.parse(json) as SummaryOf<Name>[]).filter((summary) => matchesHistoryQuery(query, summary))
        : [],
    );
  }

  private async readStoredHeaders(
    collection: CollectionName,
    start: number,
    end: number,
  ): Promise<LocatedHeader[]> {
    const headers: ChunkHeader[] = [];
    for (const chunkIndexes of splitIntoBatches(listChunkIndexes({ start, end }), HEADERS_PER_READ)) {
      const values = await this.log.readIndexJson(collection, 'header', chunkIndexes);
      headers.push(...values.map((json) => JSON.parse(json) as ChunkHeader));
    }
    return headers.map((header, offset) => ({ ...header, chunkIndex: start + offset }));
  }

  private async readVersions(
    collection: CollectionName,
    versions: RecordVersion[],
    headers: LocatedHeader[],
  ): Promise<void> {
    const ids = new Set(versions.map(({ id }) => id));
    const selectedHeaders = headers.filter((header) =>
      versions.some(
        ({ id, changeSequence }) => header.maxSequence >= changeSequence && mayContainId(header, id),
      ),
    );
    const selections: RecordChanges[] = [];
    const selectedIndexes = selectedHeaders.map(({ chunkIndex }) => chunkIndex);
    for (const chunkIndexes of splitIntoBatches(selectedIndexes, CHUNKS_PER_READ)) {
      selections.push(...(await this.log.readSelections(collection, chunkIndexes, ids)));
    }
    // One merge, so that a version is never visible without the deletion or version that follows it.
    this.mergeChunks(selections);
  }

  private mergeChunks(chunks: RecordChanges[]): void {
    this.records = mergeChanges(this.records, [...chunks, { records: {}, deletions: this.activeDeletions }]);
  }

  private getPosition(collection: CollectionName): number {
    return this.positions.get(collection) ?? getRange(this.manifest, collection).start;
  }
}
