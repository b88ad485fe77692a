import { findMeasurementError, formatLimits } from './measurements';

it.each([
  ['-18,125', undefined],
  ['0', undefined],
  ['-', 'Enter a number'],
  ['1e3', 'Enter a number'],
  ['1.0001', 'Use at most 3 decimals'],
  ['1000000000', 'Use at most 9 digits'],
])('gives %j the error %j', (text, expectedError) => {
  expect(findMeasurementError(text)).toBe(expectedError);
});

it.each([
  [2, 6, '2 to 6 bar'],
  [2, null, 'at least 2 bar'],
  [null, 6, 'at most 6 bar'],
  [null, null, null],
])('formats the limits %j and %j as %j', (min, max, expectedText) => {
  expect(formatLimits({ min, max, unit: 'bar' })).toBe(expectedText);
});
