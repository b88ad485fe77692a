import { findReadingWarning } from './readingChecks';
import { buildMeter, buildReading } from '../../../dev/factories/planning';

const NOW = Date.parse('2027-01-10T08:00:00Z');
const YESTERDAY = '2027-01-09T08:00:00.000Z';

const METERS = {
  hours: buildMeter({ readings: [buildReading(1200, YESTERDAY)] }),
  cycles: buildMeter({
    unit: 'cycles',
    readings: [buildReading(5100, YESTERDAY), buildReading(5000, '2027-01-08T08:00:00.000Z')],
  }),
  'once-read': buildMeter({ unit: 'cycles', readings: [buildReading(5000, YESTERDAY)] }),
  zeroed: buildMeter({ unit: 'cycles', readings: [buildReading(0, YESTERDAY)] }),
  unread: buildMeter({ readings: [] }),
  gauge: buildMeter({ kind: 'gauge', unit: '°C', maxValue: 80, readings: [buildReading(75, YESTERDAY)] }),
};

it.each([
  ['hours', 1199, 'Lower than the last reading'],
  ['hours', 1230, 'That is a big jump'],
  ['cycles', 6200, 'That is a big jump'],
  ['once-read', 51000, 'That is a big jump'],
  ['gauge', 81, '81 °C is outside the limits'],
] as const)('warns when the %s meter reads %d', (meterName, value, expectedTitle) => {
  expect(findReadingWarning(METERS[meterName], value, NOW)?.title).toBe(expectedTitle);
});

it.each([
  ['hours', 1200],
  ['hours', 1224],
  ['cycles', 5300],
  ['zeroed', 900],
  ['unread', 99999],
  ['gauge', 20],
] as const)('accepts that the %s meter reads %d', (meterName, value) => {
  expect(findReadingWarning(METERS[meterName], value, NOW)).toBeNull();
});
