import type { ChecklistItem, Member, WorkOrder } from '../../types/api';
import { isManager } from '../permissions';
import { isRunning, listMemberEntries } from './timeEntries';

export type StatusAction = 'start' | 'join' | 'resume' | 'pause' | 'complete' | 'reopen';

/** The fields that decide which status actions a member has. */
export type StatusActionFields = Pick<WorkOrder, 'status' | 'assigneeIds' | 'timeEntries'>;

export function isClosed({ status }: Pick<WorkOrder, 'status'>): boolean {
  return status === 'done' || status === 'cancelled';
}

/** Each member has their own timer on work in progress. Imported work can be in progress without any. */
function getTimerAction(workOrder: StatusActionFields, userId: string): StatusAction {
  const ownEntries = listMemberEntries(workOrder, userId);
  if (ownEntries.length > 0) return ownEntries.some(isRunning) ? 'pause' : 'resume';
  return workOrder.timeEntries.length === 0 && workOrder.assigneeIds.includes(userId) ? 'pause' : 'join';
}

/** Lists the status actions that `member` can take, with the main one last. */
export function listStatusActions(workOrder: StatusActionFields, member: Member): StatusAction[] {
  switch (workOrder.status) {
    case 'open':
      return ['start'];
    case 'in_progress':
      return [getTimerAction(workOrder, member.userId), 'complete'];
    case 'on_hold':
      return ['resume'];
    case 'done':
      return isManager(member) ? ['reopen'] : [];
    case 'cancelled':
      return [];
  }
}

export function listBlockingItems({ checklist }: WorkOrder): ChecklistItem[] {
  return checklist.filter((item) => item.mandatory && !item.done);
}

export function isOverdue(workOrder: WorkOrder, now: number): boolean {
  return workOrder.dueAt !== null && !isClosed(workOrder) && Date.parse(workOrder.dueAt) < now;
}
