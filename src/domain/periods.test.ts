import { getRecentPeriod } from './periods';

it('counts today in the site timezone as the last day of a recent period', () => {
  expect(getRecentPeriod(7, Date.parse('2027-01-06T20:00:00Z'), 'Asia/Tokyo')).toEqual({
    startDate: '2027-01-01',
    endDate: '2027-01-07',
  });
});
