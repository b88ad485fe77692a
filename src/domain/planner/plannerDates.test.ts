import { moveDueTime } from './plannerDates';

const NOW = Date.parse('2027-01-13T12:00:00Z');

it('keeps the time of day when work moves across a clock change', () => {
  expect(moveDueTime('2027-03-26T14:00:00.000Z', '2027-03-29', 'Europe/Paris', NOW)).toBe(
    '2027-03-29T13:00:00.000Z',
  );
});

it('does not leave work overdue when it moves to today', () => {
  expect(moveDueTime('2027-01-01T09:00:00.000Z', '2027-01-13', 'UTC', NOW)).toBe('2027-01-13T23:59:00.000Z');
});
