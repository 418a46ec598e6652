import { expect, test } from 'vitest';

import { regionalUnits } from '@/core/regional-units';

test.each([
  ['US', 'fahrenheit', 'us', 'F mph inHg mi 24h'],
  // A browser names no system.
  ['US', 'fahrenheit', null, 'F mph inHg mi 24h'],
  // An iPhone lets its owner depart from the region.
  ['US', 'celsius', 'metric', 'C kmh hPa km 24h'],
  ['GB', 'celsius', 'uk', 'C mph hPa km 24h'],
  ['NO', 'celsius', 'metric', 'C ms hPa km 24h'],
  ['UA', 'celsius', 'metric', 'C ms mmHg km 24h'],
  ['CY', 'fahrenheit', 'metric', 'C kmh hPa km 24h'],
  [null, null, null, 'C kmh hPa km 24h'],
])('%s with %s and %s starts with %s', (regionCode, temperatureUnit, measurementSystem, units) => {
  const chosen = regionalUnits({ regionCode, temperatureUnit, measurementSystem });
  expect(Object.values(chosen).join(' ')).toBe(units);
});
