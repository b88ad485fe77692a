import type { Tone } from '../../theme/palettes';
import type { Priority, WorkOrder } from '../../types/api';
import { groupItems } from '../../utils/arrays';
import { compareTimestamps, getDayStart } from '../../utils/dates';

export type ListSection = {
  title: string;
  tone?: Tone;
  workOrders: WorkOrder[];
  /** More of the section's work orders can follow, so their count is unknown. */
  isPartial?: boolean;
};
export type ListRow = ListSection | WorkOrder;
export type SiteClock = { now: number; getTimezone(siteId: string): string };

const PRIORITY_RANKS: Record<Priority, number> = { urgent: 0, high: 1, medium: 2, low: 3 };
const LATEST_TIMESTAMP = '9999';

export function isSection(row: ListRow): row is ListSection {
  return 'workOrders' in row;
}

export function flattenSections(sections: ListSection[]): ListRow[] {
  return sections
    .filter(({ workOrders }) => workOrders.length > 0)
    .flatMap((section) => [section, ...section.workOrders]);
}

export function compareByDueDate(left: WorkOrder, right: WorkOrder): number {
  return (
    compareTimestamps(left.dueAt ?? LATEST_TIMESTAMP, right.dueAt ?? LATEST_TIMESTAMP) ||
    PRIORITY_RANKS[left.priority] - PRIORITY_RANKS[right.priority] ||
    compareTimestamps(right.createdAt, left.createdAt) ||
    right.number - left.number
  );
}

export function getClosedAt(workOrder: Pick<WorkOrder, 'completedAt' | 'updatedAt'>): string {
  return workOrder.completedAt ?? workOrder.updatedAt;
}

/** Creates a per-site lookup of the timestamps at which the days `offsetsInDays` from today start. */
function createDayStartLookup(
  { now, getTimezone }: SiteClock,
  offsetsInDays: number[],
): (siteId: string) => string[] {
  const dayStartsBySite: Record<string, string[]> = {};
  return (siteId) =>
    (dayStartsBySite[siteId] ??= offsetsInDays.map((offset) =>
      new Date(getDayStart(now, getTimezone(siteId), offset)).toISOString(),
    ));
}

function buildSections(
  workOrders: WorkOrder[],
  titles: string[],
  getTitle: (workOrder: WorkOrder) => string,
): ListSection[] {
  const groups = groupItems(workOrders, getTitle);
  return titles.map((title) => ({
    title,
    tone: title === 'Overdue' ? 'red' : undefined,
    workOrders: groups.get(title) ?? [],
  }));
}

export function groupByDueDate(workOrders: WorkOrder[], clock: SiteClock): ListSection[] {
  const now = new Date(clock.now).toISOString();
  const getDayStarts = createDayStartLookup(clock, [1, 7]);
  return buildSections(
    workOrders,
    ['Overdue', 'Urgent', 'Today', 'This week', 'Later', 'No due date'],
    ({ dueAt, siteId, priority }) => {
      // Urgent work without a date must not sink below work that is due next month.
      if (dueAt === null) return priority === 'urgent' ? 'Urgent' : 'No due date';
      if (dueAt < now) return 'Overdue';
      return (
        ['Today', 'This week'][getDayStarts(siteId).findIndex((dayStart) => dueAt < dayStart)] ?? 'Later'
      );
    },
  );
}

/** `workOrders` are the most recently closed ones, and `hasMore` tells whether earlier ones can follow. */
export function groupByClosedDate(
  workOrders: WorkOrder[],
  clock: SiteClock,
  hasMore: boolean,
): ListSection[] {
  const titles = ['Today', 'Last 7 days', 'Last 30 days'];
  const getDayStarts = createDayStartLookup(clock, [0, -6, -29]);
  const sections = buildSections(workOrders, [...titles, 'Earlier'], (workOrder) => {
    const closedAt = getClosedAt(workOrder);
    return titles[getDayStarts(workOrder.siteId).findIndex((dayStart) => closedAt >= dayStart)] ?? 'Earlier';
  });
  const lastWorkOrder = workOrders.at(-1);
  return sections.map((section) => ({
    ...section,
    isPartial: hasMore && section.workOrders.at(-1) === lastWorkOrder,
  }));
}
