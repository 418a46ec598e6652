import fc from 'fast-check';
import { expect, test } from 'vitest';

import { FORECAST_QUERY } from '@/core/open-meteo/client';
import { readSnapshot } from '@/core/open-meteo/snapshot';
import { episodesAhead } from '@/core/weather/episodes';
import { weatherQuerySchema, weatherReply } from '@/server/demo/reply';
import { SHOWCASES } from '@/server/demo/showcases';

function episodesIn(town: string, now: number) {
  const spot = SHOWCASES[town];
  const asked = { ...FORECAST_QUERY, latitude: '0', longitude: '0', timezone: 'GMT' };
  const query = weatherQuerySchema.parse({ ...asked, forecast_days: 3, forecast_hours: 50 });
  return episodesAhead(readSnapshot(weatherReply('forecast', query, spot, now), now), now);
}

const atAnyTime = (check) =>
  fc.assert(fc.property(fc.integer({ min: 1.78e12, max: 1.9e12 }), check), { numRuns: 40 });

test.each([
  ['Montréal', ['freezingRain', 'rain']],
  ['Houston', ['heat', 'thunder', 'heavyRain']],
  ['Reykjavík', ['gale', 'fog']],
  ['Sapporo', ['heavySnow']],
])('whenever the demo runs, %s has %j ahead', (town, kinds) => {
  atAnyTime((now) => {
    expect(episodesIn(town, now).map(({ kind }) => kind)).toEqual(expect.arrayContaining(kinds));
  });
});

test('whenever the demo runs, San Diego has nothing ahead', () => {
  atAnyTime((now) => void expect(episodesIn('San Diego', now)).toEqual([]));
});
