import { ACTIVITY_APPEARANCES } from './activityDescriptions';
import type { ActivityEntry } from '../../types/api';
import { HOUR_MS } from '../../utils/duration';

/** Consecutive entries that show as one row. `latestEntry` gives the row its kind, author and time. */
export type ActivityGroup = { latestEntry: ActivityEntry; entries: ActivityEntry[] };

const GROUP_LABELS: Partial<Record<ActivityEntry['kind'], (count: number) => string>> = {
  item_checked: (count) => `Ticked ${count} steps`,
  item_added: (count) => `Added ${count} steps`,
  part_added: (count) => `Added ${count} parts`,
  photo_added: (count) => `Added ${count} photos`,
};

function canGroupEntries(earlier: ActivityEntry, later: ActivityEntry): boolean {
  return (
    later.kind in GROUP_LABELS &&
    later.kind === earlier.kind &&
    later.userId === earlier.userId &&
    Date.parse(later.occurredAt) - Date.parse(earlier.occurredAt) < HOUR_MS
  );
}

/** Groups one member's repeated actions, and returns the newest group first. */
export function groupActivity(activity: ActivityEntry[]): ActivityGroup[] {
  const groups: ActivityGroup[] = [];
  for (const entry of activity) {
    const group = groups.at(-1);
    if (group && canGroupEntries(group.latestEntry, entry)) {
      group.latestEntry = entry;
      group.entries.push(entry);
    } else {
      groups.push({ latestEntry: entry, entries: [entry] });
    }
  }
  return groups.reverse();
}

export function getGroupLabel({ latestEntry: { kind }, entries }: ActivityGroup): string {
  const formatLabel = entries.length > 1 ? GROUP_LABELS[kind] : undefined;
  return formatLabel?.(entries.length) ?? ACTIVITY_APPEARANCES[kind].label;
}
