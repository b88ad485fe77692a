import { fillDowntimeWeeks } from './healthChart';

const SUNDAY_EVENING = Date.parse('2027-01-10T20:00:00Z');

it('fills the weeks without downtime with zero', () => {
  const weeks = fillDowntimeWeeks([{ weekStart: '2026-12-28', minutes: 90 }], 'UTC', SUNDAY_EVENING);

  expect(weeks.slice(-3).map(({ minutes }) => minutes)).toEqual([0, 90, 0]);
});

it('ends with the current week of the site timezone', () => {
  expect(fillDowntimeWeeks([], 'Asia/Tokyo', SUNDAY_EVENING).at(-1)?.weekStart).toBe('2027-01-11');
});
