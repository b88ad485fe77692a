import type { StockMovement } from './inventory/types';
import { getClosedAt } from './workOrderList/listRows';
import type { CollectionName, WorkOrder } from '../types/api';
import { normaliseSearchText } from '../utils/text';

// Devices store what these definitions produce. Raise HISTORY_INDEX_VERSION with any change to them.
export const HISTORY_INDEX_VERSION = 1;

const WORK_ORDER_FIELDS = [
  'id',
  'changeSequence',
  'number',
  'title',
  'description',
  'completionNotes',
  'siteId',
  'assetId',
  'status',
  'priority',
  'assigneeIds',
  'completedAt',
  'updatedAt',
] as const;
const STOCK_MOVEMENT_FIELDS = ['id', 'changeSequence', 'partId', 'occurredAt'] as const;

/** The fields by which the history of each indexed collection can be filtered and sorted. */
type Summaries = {
  workOrders: Pick<WorkOrder, (typeof WORK_ORDER_FIELDS)[number]>;
  stockMovements: Pick<StockMovement, (typeof STOCK_MOVEMENT_FIELDS)[number]>;
};

export type IndexedCollection = keyof Summaries;
export type SummaryOf<Name extends IndexedCollection> = Summaries[Name];

export type HistoryIndex<Summary> = {
  fields: readonly (keyof Summary & string)[];
  /** Lists show history in descending order of this key. */
  getSortKey(summary: Summary): string;
  getParentId(summary: Summary): string | null;
};

export type HistoryQuery<Name extends IndexedCollection> = {
  collection: Name;
  /** Selects the work orders of one asset, or the stock movements of one part. */
  parentId?: string;
  isMatch?(summary: SummaryOf<Name>): boolean;
  /** Normalised terms that the JSON of every match contains, so that a chunk without them need not be parsed. */
  requiredTerms?: string[];
};

function formatSortableNumber(value: number): string {
  return String(value).padStart(16, '0');
}

export const HISTORY_INDEXES: { [Name in IndexedCollection]: HistoryIndex<SummaryOf<Name>> } = {
  workOrders: {
    fields: WORK_ORDER_FIELDS,
    getSortKey: (workOrder) => getClosedAt(workOrder) + formatSortableNumber(workOrder.number),
    getParentId: ({ assetId }) => assetId,
  },
  stockMovements: {
    fields: STOCK_MOVEMENT_FIELDS,
    // A pending movement has changeSequence 0 and is the newest.
    getSortKey: ({ changeSequence, occurredAt }) =>
      formatSortableNumber(changeSequence || Number.MAX_SAFE_INTEGER) + occurredAt,
    getParentId: ({ partId }) => partId,
  },
};

export function findHistoryIndex(collection: CollectionName): HistoryIndex<object> | undefined {
  return (HISTORY_INDEXES as Partial<Record<CollectionName, HistoryIndex<never>>>)[collection] as
    HistoryIndex<object> | undefined;
}

/** Tests the JSON of a list of summaries. It can give a false positive, but no false negative. */
export function mayMatchHistoryQuery<Name extends IndexedCollection>(
  { requiredTerms = [] }: HistoryQuery<Name>,
  json: string,
): boolean {
  if (requiredTerms.length === 0) return true;
  const text = normaliseSearchText(json);
  return requiredTerms.every((term) => text.includes(term));
}

export function matchesHistoryQuery<Name extends IndexedCollection>(
  { collection, parentId, isMatch }: HistoryQuery<Name>,
  summary: SummaryOf<Name>,
): boolean {
  const hasParent = parentId === undefined || HISTORY_INDEXES[collection].getParentId(summary) === parentId;
  return hasParent && (isMatch?.(summary) ?? true);
}
