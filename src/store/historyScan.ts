import { mayContainId } from './chunkIndex';
import type { HistoryCache, LocatedHeader, RecordVersion } from './historyCache';
import { HISTORY_INDEXES, type HistoryQuery, type IndexedCollection } from '../domain/historyIndexes';
import type { RecordView } from '../domain/recordMaps';
import { compareKeys } from '../utils/text';

type Candidate = RecordVersion & { sortKey: string; chunkIndex: number; isRead?: boolean };

/** A batch has as many chunks as all before it, within these limits, so a long scan needs few reads. */
const MIN_CHUNKS_PER_BATCH = 6;
const MAX_CHUNKS_PER_BATCH = 24;

/**
 * Reads the first `limit` history records that match `query` into a HistoryCache, newest first, and keeps no
 * others in memory. A finished scan can be continued to cover the chunks that were stored since.
 */
export class HistoryScan<Name extends IndexedCollection> {
  /** The best matches so far, at most `capacity` of them. A later version can have superseded any of them. */
  private candidates: Candidate[] = [];
  private capacity: number;
  private readChunkCount = 0;
  private readonly visitedChunks = new Set<number>();

  constructor(
    private readonly query: HistoryQuery<Name>,
    private readonly limit: number,
  ) {
    this.capacity = limit;
  }

  /** Whether storage can hold matches beyond those that were read. */
  get isTruncated(): boolean {
    return this.candidates.length === this.capacity;
  }

  /** Resolves to true while further batches remain. */
  async readBatch(history: HistoryCache, view: RecordView): Promise<boolean> {
    const headers = await history.readHeaders(this.query.collection);
    await this.visitChunks(history, this.selectHeaders(headers));
    const [nextHeader] = this.selectHeaders(headers);
    await this.readCandidates(history, nextHeader?.maxSortKey ?? '');
    if (nextHeader) return true;

    const currentCandidates = this.candidates.filter((candidate) => this.isCurrent(candidate, history, view));
    if (!this.isTruncated || currentCandidates.length >= this.limit) return false;
    this.capacity *= 2;
    this.candidates = [];
    this.visitedChunks.clear();
    return true;
  }

  /** Lists the next unvisited chunks that can hold a better match than the last candidate, newest first. */
  private selectHeaders(headers: LocatedHeader[]): LocatedHeader[] {
    const { parentId } = this.query;
    const minSortKey = this.candidates[this.capacity - 1]?.sortKey ?? '';
    const unvisitedHeaders = headers
      .filter(({ chunkIndex, maxSortKey }) => maxSortKey > minSortKey && !this.visitedChunks.has(chunkIndex))
      .sort((left, right) => compareKeys(right.maxSortKey, left.maxSortKey));
    const batchSize = Math.min(Math.max(this.readChunkCount, MIN_CHUNKS_PER_BATCH), MAX_CHUNKS_PER_BATCH);
    const selectedHeaders: LocatedHeader[] = [];
    for (const header of unvisitedHeaders) {
      if (selectedHeaders.length === batchSize) break;
      if (parentId === undefined || mayContainId(header, parentId)) selectedHeaders.push(header);
      else this.visitedChunks.add(header.chunkIndex);
    }
    return selectedHeaders;
  }

  private async visitChunks(history: HistoryCache, headers: LocatedHeader[]): Promise<void> {
    const { getSortKey } = HISTORY_INDEXES[this.query.collection];
    const chunkIndexes = headers.map(({ chunkIndex }) => chunkIndex);
    const summaryLists = await history.readMatchingSummaries(this.query, chunkIndexes);
    const matches = chunkIndexes.flatMap((chunkIndex, offset) =>
      (summaryLists[offset] ?? []).map((summary) => {
        const { id, changeSequence } = summary;
        return { id, changeSequence, sortKey: getSortKey(summary), chunkIndex };
      }),
    );
    this.candidates = [...this.candidates, ...matches]
      .sort((left, right) => compareKeys(right.sortKey, left.sortKey))
      .slice(0, this.capacity);
    for (const chunkIndex of chunkIndexes) this.visitedChunks.add(chunkIndex);
    this.readChunkCount += chunkIndexes.length;
  }

  /** Reads the records of the candidates above `minSortKey`, which no unvisited chunk can displace. */
  private async readCandidates(history: HistoryCache, minSortKey: string): Promise<void> {
    const { collection } = this.query;
    const unreadCandidates = this.candidates.filter(
      ({ id, sortKey, isRead }) => sortKey > minSortKey && !isRead && !history.records[collection]?.has(id),
    );
    if (unreadCandidates.length > 0) await history.readRecords(collection, unreadCandidates);
    for (const candidate of unreadCandidates) candidate.isRead = true;
  }

  private isCurrent({ id, changeSequence }: Candidate, history: HistoryCache, view: RecordView): boolean {
    const { collection } = this.query;
    const isHidden = view.deletedIds.has(id) || view.active[collection]?.has(id);
    return !isHidden && history.records[collection]?.get(id)?.changeSequence === changeSequence;
  }
}
