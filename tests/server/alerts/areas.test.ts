import fc from 'fast-check';
import { expect, test } from 'vitest';

import { sharesWeather, wrapLongitude } from '@/core/geo';
import { EventsByArea } from '@/server/alerts/areas';

const degrees = (most: number) =>
  fc.integer({ min: -most * 1000, max: most * 1000 }).map((thousandths) => thousandths / 1000);

test('the index finds what measuring would, at the date line and the poles too', () => {
  const shifts = fc.array(fc.tuple(degrees(0.06), degrees(0.1)), { minLength: 30, maxLength: 30 });
  fc.assert(
    fc.property(degrees(90), degrees(180), shifts, (lat, lon, around) => {
      const events = around.map(([north, east], id) => ({
        id,
        spot: { lat: Math.max(-90, Math.min(90, lat + north)), lon: wrapLongitude(lon + east) },
      }));
      const found = new EventsByArea(events).about({ id: 'here', lat, lon });
      expect(found.sort((a, b) => a.id - b.id)).toEqual(
        events.filter(({ spot }) => sharesWeather(spot, { lat, lon })),
      );
    }),
    {
      examples: [
        [-16.8, 179.99, [[0, 0.02]]],
        [89.99, 0, [[0, 170]]],
      ],
    },
  );
});
