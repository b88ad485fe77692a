import { findMeasurementError } from './measurement';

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
