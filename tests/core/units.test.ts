import fc from 'fast-check';
import { expect, test } from 'vitest';

import { round } from '@/core/numbers';
import {
  amount,
  format,
  fromMetric,
  measuresFor,
  METRIC,
  speak,
  toMetric,
  unitsSchema,
} from '@/core/units';

import { anyUnits } from '../support/arbitraries';

test.each([
  [20, 'temperature', { tempUnit: 'F' }, '68°', '68 degrees'],
  [-0.4, 'temperature', {}, '0°', '0 degrees'],
  [-17.9, 'temperature', { tempUnit: 'F' }, '0°', '0 degrees'],
  [-0.5, 'temperature', {}, '−1°', 'minus 1 degree'],
  [36, 'wind', { windUnit: 'kn' }, '19 kn', '19 knots'],
  [36, 'wind', { windUnit: 'ms' }, '10 m/s', '10 metres per second'],
  [36, 'wind', { windUnit: 'mph' }, '22 mph', '22 miles per hour'],
  [1013.25, 'pressure', { pressureUnit: 'inHg' }, '29.92 inHg', '29.92 inches of mercury'],
  [1013.25, 'pressure', { pressureUnit: 'mmHg' }, '760 mmHg', '760 millimetres of mercury'],
  [40, 'distance', {}, '40 m', '40 metres'],
  [999.5, 'distance', {}, '1.0 km', '1.0 kilometres'],
  [160, 'distance', { distanceUnit: 'mi' }, '525 ft', '525 feet'],
  [161, 'distance', { distanceUnit: 'mi-mm' }, '0.1 mi', '0.1 miles'],
  [0.04, 'snow', {}, '<0.1 cm', 'under 0.1 centimetres'],
  [9940, 'distance', {}, '9.9 km', '9.9 kilometres'],
  [9960, 'distance', {}, '10 km', '10 kilometres'],
  [7.6, 'rainRate', { distanceUnit: 'mi' }, '0.30 in/h', '0.30 inches per hour'],
  [0.1, 'rain', { distanceUnit: 'mi' }, '<0.01 in', 'under 0.01 inches'],
  [0.04, 'rain', {}, '<0.1 mm', 'under 0.1 millimetres'],
  [0.1, 'snow', { distanceUnit: 'mi' }, '<0.1 in', 'under 0.1 inches'],
  [0, 'rain', { distanceUnit: 'mi' }, '0 in', '0 inches'],
  [null, 'rain', {}, '–', 'unavailable'],
])('%s as %s in %o is %s', (value, quantity, units, text, spoken) => {
  const measure = measuresFor({ ...METRIC, ...units })[quantity];
  expect([format(value, measure), speak(value, measure)]).toEqual([text, spoken]);
});

test('halves round away from zero', () => {
  expect([round(2.5), round(-2.5), round(1.005, 2), round(-0.4)]).toEqual([3, -3, 1.01, 0]);
});

test('every measure converts back, and shows the nearest number without a minus zero', () => {
  const measures = anyUnits.chain((units) =>
    fc.constantFrom(
      ...Object.values(measuresFor(units)).filter((each) => typeof each === 'object'),
    ),
  );
  fc.assert(
    fc.property(fc.double({ min: -100, max: 1e5, noNaN: true }), measures, (value, measure) => {
      const exact = fromMetric(value, measure);
      const shown = amount(value, measure);
      expect(toMetric(exact, measure)).toBeCloseTo(value, 6);
      const unit = shown.symbol === measure.symbol ? measure : measure.fine;
      expect(Math.abs(shown.value - fromMetric(value, unit))).toBeLessThan(0.50001);
      expect(shown.digits).toMatch(/^(?!−0(\.0*)?$)[−<]?\d+(\.\d+)?$/);
    }),
  );
});

test('rain or snow reads as none in one unit only if it does in all', () => {
  const quantity = fc.constantFrom('rain', 'rainRate', 'snow');
  const hundredths = fc.nat(50).map((count) => count / 100);
  fc.assert(
    fc.property(hundredths, quantity, anyUnits, (value, name, units) => {
      expect(amount(value, measuresFor(units)[name]).digits === '0').toBe(value === 0);
    }),
  );
});

test.each([
  { tempUnit: 'F', windUnit: 'mph', pressureUnit: 'inHg', distanceUnit: 'mi', timeFormat: '12h' },
  { ...METRIC, windUnit: 'ms', pressureUnit: 'mmHg', distanceUnit: 'mi-mm' },
  { ...METRIC, windUnit: 'kn' },
])('stored units come back as they were chosen: %o', (units) => {
  expect(unitsSchema.parse(units)).toEqual(units);
});

test('a temperature converts back from Fahrenheit', () => {
  expect(toMetric(68, measuresFor({ ...METRIC, tempUnit: 'F' }).temperature)).toBeCloseTo(20);
});
