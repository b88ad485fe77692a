import {
  describeDurationTrend,
  describePointTrend,
  describeTotalTrend,
  formatHours,
  formatPercent,
} from './formatting';

it.each([formatHours, formatPercent])('shows a dash for no data (%#)', (formatValue) => {
  expect(formatValue(null)).toBe('—');
});

it('never rounds a percentage up to 100', () => {
  expect(formatPercent(99.9)).toBe('99%');
});

it.each([
  [describePointTrend, 92, 88, { label: '4 points up', tone: 'green' }],
  [describeDurationTrend, 2.4, 2.1, { label: '18 min slower', tone: 'amber' }],
  [describeTotalTrend, 88, 100, { label: '12% less', tone: 'green' }],
  [describeTotalTrend, 88, null, { label: 'No comparison', tone: 'grey' }],
])('describes the change from the period before (%#)', (describeTrend, value, previousValue, expected) => {
  expect(describeTrend({ value, previousValue })).toEqual(expected);
});
