import type { Asset, Priority, WorkOrderStatus } from '../../types/api';
import { matchesSelection } from '../../utils/arrays';
import { createSearchMatcher, listSearchTerms, normaliseSearchText } from '../../utils/text';
import type { SummaryOf } from '../historyIndexes';

type WorkOrderSummary = SummaryOf<'workOrders'>;

export type ListTab = 'mine' | 'team' | 'done';

/** An empty list accepts every value. */
export type WorkOrderFilters = {
  query: string;
  siteIds: string[];
  statuses: WorkOrderStatus[];
  priorities: Priority[];
  assigneeIds: string[];
};

export const NO_FILTERS: WorkOrderFilters = {
  query: '',
  siteIds: [],
  statuses: [],
  priorities: [],
  assigneeIds: [],
};

// Records are immutable, so a search text stays valid for as long as its record and asset do.
const searchTexts = new WeakMap<WorkOrderSummary, { asset: Asset | undefined; text: string }>();

export function getSearchText(workOrder: WorkOrderSummary, assets: ReadonlyMap<string, Asset>): string {
  const asset = assets.get(workOrder.assetId ?? '');
  const cached = searchTexts.get(workOrder);
  if (cached && cached.asset === asset) return cached.text;
  const { number, title, description, completionNotes } = workOrder;
  const text = normaliseSearchText(
    [`#${number}`, title, description, completionNotes, asset?.name, asset?.code].join(' '),
  );
  searchTexts.set(workOrder, { asset, text });
  return text;
}

/** Lists the words of `query` that only a work order's own fields can match, without the punctuation that JSON can escape. */
export function listRequiredTerms(query: string, assets: ReadonlyMap<string, Asset>): string[] {
  const terms = listSearchTerms(query)
    .flatMap((term) => term.split(/[^a-z0-9\u0080-\uffff]+/))
    .filter(Boolean);
  if (terms.length === 0) return [];
  const assetText = normaliseSearchText(
    [...assets.values()].map(({ name, code }) => `${name} ${code}`).join(' '),
  );
  return terms.filter((term) => !assetText.includes(term));
}

export function listTabStatuses(tab: ListTab): WorkOrderStatus[] {
  return tab === 'done' ? ['done', 'cancelled'] : ['open', 'in_progress', 'on_hold'];
}

export function hasActiveFilters(filters: WorkOrderFilters): boolean {
  return Object.values(filters).some((value) => value.length > 0);
}

export function createWorkOrderMatcher(
  filters: WorkOrderFilters,
  assets: ReadonlyMap<string, Asset>,
): (workOrder: WorkOrderSummary) => boolean {
  const matchesQuery = createSearchMatcher(filters.query);
  return (workOrder) =>
    matchesSelection(filters.siteIds, workOrder.siteId) &&
    matchesSelection(filters.statuses, workOrder.status) &&
    matchesSelection(filters.priorities, workOrder.priority) &&
    (filters.assigneeIds.length === 0 ||
      workOrder.assigneeIds.some((id) => filters.assigneeIds.includes(id))) &&
    (filters.query === '' || matchesQuery(getSearchText(workOrder, assets)));
}
