import { formatDay, formatElapsed, formatTime, getDayStart } from './dates';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './duration';

afterEach(() => jest.restoreAllMocks());

it.each([
  [0, '1 min'],
  [59 * MINUTE_MS, '59 min'],
  [23 * HOUR_MS, '23 h'],
  [60 * DAY_MS, '60 d'],
  [61 * DAY_MS, '2 months'],
  [700 * DAY_MS, '22 months'],
  [6722 * DAY_MS, '18 years'],
])('formats %d ms as "%s"', (durationMs, expected) => {
  expect(formatElapsed(durationMs)).toBe(expected);
});

it.each([
  ['en-GB', /^07:30$/],
  ['en-US', /^7:30\sAM$/],
])('formats the hour as is usual in %s', (locale, expected) => {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((_, options) => new DateTimeFormat(locale, options));

  jest.isolateModules(() => {
    const { formatInstant } = jest.requireActual<typeof import('./dates')>('./dates');
    expect(formatInstant('2027-01-09T07:30:00Z', 'time', 'UTC')).toMatch(expected);
  });
});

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
