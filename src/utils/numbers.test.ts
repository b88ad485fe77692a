import { parseDecimal } from './numbers';

it.each([
  ['17.5', 17.5],
  ['−17,5', -17.5],
  ['0,125', 0.125],
  ['1,2,3', null],
  ['12 bar', null],
  ['', null],
])('parseDecimal parses "%s" as %s', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

it.each([
  ['en-US', '1,250', 1250],
  ['en-US', '12,500.75', 12500.75],
  ['de-DE', '1,250', 1.25],
])('parseDecimal in %s parses "%s" as %s', (locale, text, expected) => {
  const numberFormat = new Intl.NumberFormat(locale);
  const constructorSpy = jest.spyOn(Intl, 'NumberFormat').mockReturnValue(numberFormat);

  jest.isolateModules(() => {
    const numbers = jest.requireActual('./numbers');
    constructorSpy.mockRestore();
    expect(numbers.parseDecimal(text)).toBe(expected);
  });
});
