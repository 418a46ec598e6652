import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import { createOpenMeteo } from '@/core/open-meteo/client';
import { HOUR } from '@/core/time';
import { EPISODE_RULES } from '@/core/weather/episode-kinds';
import { daylightOf, todayAt } from '@/core/weather/forecast';
import { findRuns } from '@/core/weather/runs';
import { demoRainRate } from '@/server/demo/showers';
import { demoWeather } from '@/server/demo/weather';

import { startStandIn } from '../../support/stand-in';
import { TOKYO } from '../../support/weather';

const provider = await startStandIn();
const client = createOpenMeteo({
  access: () => ({ baseUrl: provider.url }),
  now: () => provider.script.now?.() ?? Date.now(),
});
afterAll(() => provider.close());

test("a forecast has yesterday and ten days, in the place's zone", async () => {
  const { zone, hourly, daily } = await client.forecast(TOKYO);
  expect([zone, hourly.time.length, daily.date.length]).toEqual(['Asia/Tokyo', 264, 11]);
});

test.each([
  ['2026-06-21T12:00Z', 'alwaysUp'],
  ['2026-12-21T12:00Z', 'alwaysDown'],
])('in Tromsø at %s the sun is %s', async (time, kind) => {
  provider.script.now = () => Date.parse(time);
  const [tromso] = await client.search('TROMSO, norway');
  expect(daylightOf(todayAt(await client.forecast(tromso), Date.parse(time))).kind).toBe(kind);
});

test('a bad coordinate is refused as the provider refuses it', async () => {
  await expect(client.forecast({ lat: 91, lon: 0 })).rejects.toMatchObject({ status: 400 });
});

test('invented weather is possible anywhere, and its rain crosses 180°', () => {
  const within = (limit) => fc.integer({ min: -limit * 100, max: limit * 100 }).map((n) => n / 100);
  const instants = fc.integer({ min: 1.7e12, max: 2e12 });
  fc.assert(
    fc.property(within(90), within(180), instants, (lat, lon, time) => {
      const weather = demoWeather({ lat, lon }, time, HOUR);
      expect(Object.values(weather).every(Number.isFinite)).toBe(true);
      expect(weather.dewPointC).toBeLessThanOrEqual(weather.tempC);
      expect(demoRainRate(lat, 180, time)).toBeCloseTo(demoRainRate(lat, -180, time), 3);
    }),
  );
});

test('Singapore has heavy rain to warn of at any time', () => {
  fc.assert(
    fc.property(fc.integer({ min: 480_000, max: 560_000 }), (hour) => {
      const times = Array.from({ length: 13 }, (_, ahead) => (hour + ahead) * HOUR);
      const hours = times.map((time) => ({
        time,
        ...demoWeather({ lat: 1.29, lon: 103.85 }, time, HOUR),
      }));
      expect(findRuns(hours.slice(1), EPISODE_RULES.heavyRain)).not.toEqual([]);
    }),
  );
});
