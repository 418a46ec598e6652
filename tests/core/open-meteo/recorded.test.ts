import { readFileSync } from 'node:fs';

import { describe, expect, test } from 'vitest';

import { createOpenMeteo } from '@/core/open-meteo/client';
import { readHours, replySchema, zoneOf } from '@/core/open-meteo/reply';
import { toSnapshot } from '@/core/open-meteo/snapshot';
import { HOUR_VARIABLES } from '@/core/open-meteo/variables';
import { localTime } from '@/core/time';
import { airAt, aqiBand } from '@/core/weather/air';
import { daylightOf, daysFrom, hoursOn } from '@/core/weather/forecast';
import { snapshotSchema } from '@/core/weather/snapshot';

import { hasRecordedData, recorded } from '../../support/recorded';
import { PORTO } from '../../support/weather';

const text = (name: string) => readFileSync(recorded('open-meteo', `${name}.json`), 'utf8');

/** When a reply was recorded, as near as it tells. */
function timeOf(name: string): number {
  const { current, hourly, utc_offset_seconds: offset } = JSON.parse(text(name));
  const stamp = current?.time ?? hourly?.time[0] ?? 0;
  return 1000 * (typeof stamp === 'number' ? stamp : Date.parse(`${stamp}Z`) / 1000 - offset);
}

const replaying = (name: string, status = 200) =>
  createOpenMeteo({
    fetch: async () => new Response(text(name), { status }),
    now: () => timeOf(name),
  });
const forecast = (name: string) => replaying(`forecast-${name}`).forecast(PORTO);
const air = (name: string) => replaying(`air-${name}`).airQuality(PORTO);
const search = (name: string) => replaying(`geocoding-${name}`).search(name);

describe.skipIf(!hasRecordedData)('recorded Open-Meteo replies', () => {
  test.each([
    'berlin-many-variables',
    'brasilia-hourly',
    'constanta-48h-dst-end',
    'enschede-null-horizon',
    'melbourne-uv',
    'munich-unixtime',
  ])('%s keeps its values and its first local hour', async (name) => {
    const raw = JSON.parse(text(`forecast-${name}`));
    const reply = replySchema.parse(raw);
    const hours = readHours(reply, HOUR_VARIABLES, ['tempC']);
    const [first] = raw.hourly.time;
    expect(hours.tempC).toEqual(raw.hourly.temperature_2m);
    expect(localTime(hours.time[0], zoneOf(reply))).toBe(
      typeof first === 'string' ? first.slice(11) : '00:00',
    );
  });

  test.each(['berlin-many-variables', 'constanta-48h-dst-end'])(
    "%s can be stored, with the provider's own highs and lows",
    async (name) => {
      const { daily } = JSON.parse(text(`forecast-${name}`));
      expect(snapshotSchema.parse(await forecast(name)).daily).toMatchObject({
        maxC: daily.temperature_2m_max,
        minC: daily.temperature_2m_min,
      });
    },
  );

  test("Constanța's rain has its icon, amount and chance on one row", async () => {
    const hours = hoursOn(await forecast('constanta-48h-dst-end'), '2026-10-13');
    expect(hours.slice(0, 4).map((hour) => [hour.code, hour.precipMm, hour.precipProbPct])).toEqual(
      [
        [61, 1, 23],
        [61, 1.5, 33],
        [51, 0.1, 20],
        [3, 0, 23],
      ],
    );
  });

  test('Berlin shows sea-level pressure, and no UV where none was asked', async () => {
    const raw = JSON.parse(text('forecast-berlin-many-variables'));
    const { current } = await forecast('berlin-many-variables');
    expect(current).toMatchObject({ pressureHpa: raw.current.pressure_msl, uv: null });
  });

  test("Constanța's sunrise jumps when the clocks go back", async () => {
    const { daily, zone } = await forecast('constanta-48h-dst-end');
    const hourOf = (date) => localTime(daily.sunrise[daily.date.indexOf(date)], zone).slice(0, 2);
    expect(['2026-10-24', '2026-10-25'].map(hourOf)).toEqual(['07', '06']);
  });

  test('Longyearbyen comes out of its polar night', async () => {
    const days = daysFrom(toSnapshot(JSON.parse(text('forecast-longyearbyen-polar-night')), 0), 0);
    expect(days.slice(0, 2).map((day) => [day.date, daylightOf(day).kind])).toEqual([
      ['2025-02-14', 'alwaysDown'],
      ['2025-02-15', 'normal'],
    ]);
  });

  test('a reply in other units, without hours, all null, or refused is a clear error', async () => {
    await expect(forecast('toronto-dst-start')).rejects.toThrow('temperature_2m is in °F, not °C');
    await expect(forecast('darwin-half-hour')).rejects.toThrow(/no (hourly|daily) forecast/);
    await expect(forecast('enschede-null-horizon')).rejects.toThrow(/no (hourly|daily) forecast/);
    await expect(replaying('error-400-latitude', 400).forecast(PORTO)).rejects.toThrow(/Latitude/);
  });

  test('a lattice gives one reply for each point, in order', async () => {
    const client = replaying('forecast-baltic-multi-coordinate');
    const replies = await client.batch('forecast', Array(4).fill(PORTO), {});
    const { time } = readHours(replies[1], HOUR_VARIABLES, ['precipMm']);
    expect(zoneOf(replies[1])).toBe('Etc/GMT-1');
    expect(time[0]).toBe(Date.parse('2026-11-26T20:00Z'));
  });

  test("New York's air is just moderate, and unknown at the horizon", async () => {
    const quality = await air('new-york-null-tail');
    const now = airAt(quality, quality.fetchedAt);
    expect(now).toMatchObject({ usAqi: 51, pm25: 9.7, no2: 19.8 });
    expect(aqiBand(now.usAqi).id).toBe('moderate');
    expect(quality.hourly.usAqi.at(-1)).toBeNull();
  });

  test('air without an AQI keeps its pollutants, and air without any of them is an error', async () => {
    const quality = await air('constanta-no-us-aqi');
    expect(airAt(quality, quality.fetchedAt)).toMatchObject({
      usAqi: null,
      pm25: expect.any(Number),
    });
    await expect(air('beijing-carbon-monoxide')).rejects.toThrow('no air quality');
  });

  test('search results keep their accents and survive missing fields', async () => {
    expect(await search('brasilia')).toMatchObject([{ name: 'Brasília', country: 'Brazil' }]);
    expect(await search('darwin')).toMatchObject([{ timezone: 'Australia/Darwin' }]);
    expect((await search('missing-fields'))[0]).toMatchObject({ admin1: null, country: '' });
    expect(await search('pari-prefix')).toHaveLength(10);
    expect(await search('no-results')).toEqual([]);
  });
});
