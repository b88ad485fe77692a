import { isConflict, type Conflict, type QueueEntry } from './mutationQueue';

/** Conflicts that are connected by `dependsOn`, in queue order. They are retried or discarded together. */
export type ConflictGroup = [Conflict, ...Conflict[]];

export function groupConflicts(queue: readonly QueueEntry[]): ConflictGroup[] {
  let groups: ConflictGroup[] = [];
  for (const conflict of queue.filter(isConflict)) {
    const dependencyIds = conflict.mutation.dependsOn ?? [];
    const relatedGroups = groups.filter((group) =>
      group.some(({ mutation }) => dependencyIds.includes(mutation.id)),
    );
    const mergedGroup: ConflictGroup = [conflict, ...relatedGroups.flat()];
    mergedGroup.sort((left, right) => left.position - right.position);
    groups = [...groups.filter((group) => !relatedGroups.includes(group)), mergedGroup];
  }
  return groups.sort(([left], [right]) => left.position - right.position);
}

export function listMutationIds(entries: readonly QueueEntry[]): string[] {
  return entries.map(({ mutation }) => mutation.id);
}
