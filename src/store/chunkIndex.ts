import type { RecordChanges } from './recordChanges';
import { findHistoryIndex } from '../domain/historyIndexes';
import type { CollectionName } from '../types/api';
import { pickFields } from '../utils/objects';

/** Tells a reader whether it can skip a history chunk. */
export type ChunkHeader = {
  maxSequence: number;
  maxSortKey: string;
  /** The last characters of each record id, deleted id and parent id in the chunk. */
  idSuffixes: string;
};

/** What is stored beside a history chunk. All of it derives from the chunk. */
export type ChunkIndex = { header: ChunkHeader; summaries: object[] };

const ID_SUFFIX_LENGTH = 6;

function getIdSuffix(id: string): string {
  return id.slice(-ID_SUFFIX_LENGTH);
}

/** Can give a false positive, but no false negative. */
export function mayContainId({ idSuffixes }: ChunkHeader, id: string): boolean {
  return idSuffixes.includes(getIdSuffix(id));
}

export function buildChunkIndex(collection: CollectionName, changes: RecordChanges): ChunkIndex {
  const index = findHistoryIndex(collection);
  const records = changes.records[collection] ?? [];
  const versions = [...records, ...changes.deletions];
  const parentIds = records.flatMap((record) => index?.getParentId(record) ?? []);
  const sortKeys = records.map((record) => index?.getSortKey(record) ?? '');
  const header = {
    maxSequence: versions.reduce((maximum, { changeSequence }) => Math.max(maximum, changeSequence), 0),
    maxSortKey: sortKeys.reduce((maximum, sortKey) => (sortKey > maximum ? sortKey : maximum), ''),
    idSuffixes: [...versions.map(({ id }) => id), ...new Set(parentIds)].map(getIdSuffix).join(' '),
  };
  const summaries = index ? records.map((record) => pickFields(record, index.fields)) : [];
  return { header, summaries };
}
