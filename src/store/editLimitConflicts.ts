import { groupConflicts, listMutationIds } from './conflictGroups';
import type { QueueEntry } from './mutationQueue';

export function isLimitConflict({ error }: QueueEntry): boolean {
  return error?.code === 'edit_limit_reached';
}

/**
 * Lists the mutation ids of each conflict group that contains an edit limit rejection.
 * Retrying only part of a group would let a completion overtake a dependency that is still rejected.
 */
export function listLimitRejectedIds(queue: readonly QueueEntry[]): string[] {
  return groupConflicts(queue)
    .filter((group) => group.some(isLimitConflict))
    .flatMap(listMutationIds);
}
