import fc from 'fast-check';

export const anyUnits = fc.record({
  tempUnit: fc.constantFrom('C', 'F'),
  windUnit: fc.constantFrom('kmh', 'ms', 'mph', 'kn'),
  pressureUnit: fc.constantFrom('hPa', 'inHg', 'mmHg'),
  distanceUnit: fc.constantFrom('km', 'mi'),
  timeFormat: fc.constantFrom('24h', '12h'),
});
