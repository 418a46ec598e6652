import { expect, test } from 'vitest';

import { regionalUnits } from '@/core/regional-units';
import { format, measuresFor } from '@/core/units';

const unitsOf = (device) => Object.values(regionalUnits(device)).slice(0, 4).join(' ');

test.each([
  ['US', 'America/Chicago', 'F mph inHg mi'],
  ['US', 'America/Indiana/Knox', 'F mph inHg mi'],
  ['US', 'US/Hawaii', 'F mph inHg mi'],
  ['US', 'Europe/Lisbon', 'C kmh hPa km'],
  ['US', 'America/Toronto', 'C kmh hPa km'],
  ['PR', 'America/Puerto_Rico', 'F kmh hPa km'],
  ['GB', 'Europe/London', 'C mph hPa mi-mm'],
  ['CN', 'Asia/Shanghai', 'C ms hPa km'],
  ['PL', 'Europe/Warsaw', 'C ms hPa km'],
  ['MX', 'America/Mexico_City', 'C kmh mmHg km'],
  ['RU', 'Europe/Moscow', 'C ms mmHg km'],
  ['CY', 'Asia/Nicosia', 'C kmh hPa km'],
  [null, 'UTC', 'C kmh hPa km'],
])('a language of %s in the zone %s starts with %s', (regionCode, zone, units) => {
  expect(unitsOf({ regionCode, zone })).toBe(units);
});

test.each([
  ['fahrenheit', 'us', 'F mph inHg mi'],
  ['celsius', 'metric', 'C kmh hPa km'],
])(
  "an American's own choice of %s and %s holds abroad",
  (temperatureUnit, measurementSystem, units) => {
    const chosen = { temperatureUnit, measurementSystem };
    expect(unitsOf({ regionCode: 'US', zone: 'Europe/Lisbon', chosen })).toBe(units);
  },
);

test('Britain sees miles, with rain in millimetres and snow in centimetres', () => {
  const { distance, rain, snow } = measuresFor(regionalUnits({ regionCode: 'GB', zone: 'UTC' }));
  expect([format(8047, distance), format(5, rain), format(2, snow)].join()).toMatch(
    /^5(\.0)?\smi,5(\.0)?\smm,2(\.0)?\scm$/,
  );
});
