import { formatDay, formatTime, getDayStart } from './dates';

it('finds the next midnight across a clock change', () => {
  const dayStart = getDayStart(Date.parse('2027-03-28T00:30:00Z'), 'Europe/Paris', 1);

  expect(new Date(dayStart).toISOString()).toBe('2027-03-28T22:00:00.000Z');
});

it('names the day in the site timezone, not the device timezone', () => {
  expect(formatDay('2027-01-09T20:00:00Z', 'Asia/Tokyo', Date.parse('2027-01-09T10:00:00Z'))).toBe(
    'Tomorrow',
  );
});

it('names a site timezone that differs from the device timezone', () => {
  expect(formatTime('2027-01-09T20:00:00Z', 'America/New_York')).toContain('(New York)');
});
