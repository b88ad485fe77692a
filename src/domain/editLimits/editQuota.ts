import type { Mutation, MutationType } from '../../types/api';
import type { EditCounter } from '../../types/team';

const MAX_LOW_EDIT_COUNT = 10;

const COUNTED_TYPES: MutationType[] = [
  'work_order.update',
  'work_order.start',
  'work_order.pause',
  'work_order.resume',
  'work_order.complete',
  'checklist_item.add',
  'checklist_item.set_done',
];

/** Predicts whether the server will count an operator's `mutation` towards the daily edit limit. */
export function isCountedEdit(mutation: Mutation): boolean {
  return COUNTED_TYPES.includes(mutation.type);
}

export function hasFewEditsLeft(editCount: number, limit: number): boolean {
  return editCount > 0 && limit - editCount <= MAX_LOW_EDIT_COUNT;
}

/** Returns the highest count of `userId` that has not reset. Sites in distant timezones can have one each. */
export function getCurrentEditCount(counters: EditCounter[], userId: string, now: number): number {
  const currentCounters = counters.filter(
    (counter) => counter.userId === userId && Date.parse(counter.resetsAt) > now,
  );
  return Math.max(0, ...currentCounters.map(({ count }) => count));
}
