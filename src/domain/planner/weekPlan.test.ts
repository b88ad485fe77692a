import { listWeekDays } from './plannerDates';
import { buildWeekPlan, describeLoad, listPlannedWork } from './weekPlan';
import { buildMember, MANAGER, OPERATOR, SITE } from '../../../dev/factories/organisation';
import { buildWorkOrder } from '../../../dev/factories/workOrders';
import type { WorkOrder } from '../../types/api';

const NOW = Date.parse('2027-01-13T12:00:00Z');
const THURSDAY = '2027-01-14T23:30:00.000Z';
const INACTIVE_OPERATOR = buildMember('inactive-1', { isActive: false });

function planWeek(workOrders: Partial<WorkOrder>[], timezone = 'UTC') {
  return buildWeekPlan({
    workOrders: workOrders.map((fields) =>
      buildWorkOrder({ assigneeIds: [OPERATOR.id], dueAt: THURSDAY, ...fields }),
    ),
    members: new Map([MANAGER, OPERATOR, INACTIVE_OPERATOR].map((member) => [member.id, member])),
    sites: [{ ...SITE, timezone }],
    weekDays: listWeekDays('2027-01-13', 0),
    now: NOW,
  });
}

it('sums the estimates of the unfinished work of each active technician', () => {
  const { memberPlans } = planWeek([
    { estimatedMinutes: 90 },
    { estimatedMinutes: 30 },
    {},
    { estimatedMinutes: 60, status: 'done' },
  ]);

  expect(memberPlans.map(({ days }) => describeLoad(listPlannedWork(days)))).toEqual([
    '3 jobs · 2 h · 1 not estimated',
  ]);
});

it("puts work on the day that it is due in the site's time zone", () => {
  const { days } = planWeek([{}], 'Europe/Paris');

  expect(days.find((day) => day.workOrders.length > 0)?.label).toBe('Fri 15');
});

it.each([
  ['overdue', { dueAt: '2027-01-01T09:00:00.000Z' }],
  ['unassigned', { assigneeIds: [] }],
  ['unassigned', { assigneeIds: [INACTIVE_OPERATOR.id] }],
  ['undated', { dueAt: null }],
])('lists as %s the work with %j', (listName, fields) => {
  expect(planWeek([fields]).backlog).toMatchObject({
    overdue: [],
    unassigned: [],
    undated: [],
    [listName]: [fields],
  });
});
