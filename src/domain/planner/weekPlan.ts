import { type PlannerDay } from './plannerDates';
import type { Member, Site, WorkOrder } from '../../types/api';
import { addDays } from '../../utils/calendarDates';
import { compareTimestamps, parseZonedTime } from '../../utils/dates';
import { formatNumber } from '../../utils/numbers';
import { compareText, formatCount } from '../../utils/text';
import { canAccessSite, isManager } from '../permissions';
import { isClosed, isOverdue } from '../workOrders/transitions';

export type DayPlan = PlannerDay & { workOrders: WorkOrder[] };
export type MemberPlan = { member: Member; days: DayPlan[] };
/** The work that needs a manager's decision. A work order is in at most one list. */
export type Backlog = Record<'overdue' | 'unassigned' | 'undated', WorkOrder[]>;
export type WeekPlan = { days: DayPlan[]; memberPlans: MemberPlan[]; backlog: Backlog };

type PlanInput = {
  workOrders: WorkOrder[];
  members: ReadonlyMap<string, Member>;
  sites: Site[];
  weekDays: PlannerDay[];
  now: number;
};

/** Lists the assignees of `workOrder` who can still work on it. */
export function listAvailableAssignees(workOrder: WorkOrder, members: ReadonlyMap<string, Member>): Member[] {
  return workOrder.assigneeIds
    .flatMap((id) => members.get(id) ?? [])
    .filter((member) => member.isActive && canAccessSite(member, workOrder.siteId));
}

function listWorkDueOn(date: string, workOrders: WorkOrder[], sites: Site[]): WorkOrder[] {
  const mapDayStarts = (day: string): Map<string, string> =>
    new Map(sites.map(({ id, timezone }) => [id, parseZonedTime(day, timezone)]));
  const starts = mapDayStarts(date);
  const ends = mapDayStarts(addDays(date, 1));
  return workOrders.filter(
    ({ dueAt, siteId }) =>
      dueAt !== null && dueAt >= (starts.get(siteId) ?? '') && dueAt < (ends.get(siteId) ?? ''),
  );
}

function buildBacklog(workOrders: WorkOrder[], members: ReadonlyMap<string, Member>, now: number): Backlog {
  const backlog: Backlog = { overdue: [], unassigned: [], undated: [] };
  for (const workOrder of workOrders) {
    if (isOverdue(workOrder, now)) backlog.overdue.push(workOrder);
    else if (listAvailableAssignees(workOrder, members).length === 0) backlog.unassigned.push(workOrder);
    else if (workOrder.dueAt === null) backlog.undated.push(workOrder);
  }
  return backlog;
}

function buildMemberPlan(member: Member, days: DayPlan[]): MemberPlan {
  const isAssigned = ({ assigneeIds, siteId }: WorkOrder): boolean =>
    assigneeIds.includes(member.id) && canAccessSite(member, siteId);
  return { member, days: days.map((day) => ({ ...day, workOrders: day.workOrders.filter(isAssigned) })) };
}

/** Plans the unfinished work of `sites`. Every operator has a row; a manager has one only with work that week. */
export function buildWeekPlan({ workOrders, members, sites, weekDays, now }: PlanInput): WeekPlan {
  const openWork = workOrders
    .filter((workOrder) => !isClosed(workOrder) && sites.some(({ id }) => id === workOrder.siteId))
    .sort(
      (left, right) =>
        Number(!left.dueAt) - Number(!right.dueAt) || compareTimestamps(left.dueAt ?? '', right.dueAt ?? ''),
    );
  const days = weekDays.map((day) => ({ ...day, workOrders: listWorkDueOn(day.date, openWork, sites) }));
  const memberPlans = [...members.values()]
    .filter((member) => member.isActive && sites.some(({ id }) => canAccessSite(member, id)))
    .sort((left, right) => compareText(left.displayName, right.displayName))
    .map((member) => buildMemberPlan(member, days))
    .filter((plan) => !isManager(plan.member) || listPlannedWork(plan.days).length > 0);
  return { days, memberPlans, backlog: buildBacklog(openWork, members, now) };
}

export function listPlannedWork(days: DayPlan[]): WorkOrder[] {
  return days.flatMap((day) => day.workOrders);
}

export function sumEstimatedHours(workOrders: WorkOrder[]): number {
  return workOrders.reduce((sum, { estimatedMinutes }) => sum + (estimatedMinutes ?? 0), 0) / 60;
}

export function formatEstimatedHours(workOrders: WorkOrder[]): string {
  return `${formatNumber(Math.round(sumEstimatedHours(workOrders) * 10) / 10)} h`;
}

/** Describes a load, such as "3 jobs · 2.5 h · 1 not estimated". */
export function describeLoad(workOrders: WorkOrder[]): string {
  if (workOrders.length === 0) return 'Nothing planned';
  const unestimatedCount = workOrders.filter(({ estimatedMinutes }) => estimatedMinutes === null).length;
  const summary = `${formatCount(workOrders.length, 'job')} · ${formatEstimatedHours(workOrders)}`;
  return unestimatedCount > 0 ? `${summary} · ${unestimatedCount} not estimated` : summary;
}
