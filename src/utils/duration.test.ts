import { formatMinutes, parseMinutes } from './duration';

it.each([
  ['45', 45],
  ['45 min', 45],
  ['1:30', 90],
  ['1,5 h', 90],
  ['1.5h', 90],
  ['3 h 20 min', 200],
  ['2 days', 2880],
])('parses %s as %i minutes', (text, expected) => {
  expect(parseMinutes(text)).toBe(expected);
});

it.each(['', 'soon', '-5', '1.5', '1:75'])('does not parse "%s"', (text) => {
  expect(parseMinutes(text)).toBeNull();
});

it.each([0, 59, 60, 200])('parses its own format of %i minutes', (minutes) => {
  expect(parseMinutes(formatMinutes(minutes))).toBe(minutes);
});
