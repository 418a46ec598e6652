import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import { HOUR, MINUTE } from '@/core/time';

import { CALM, PREFS, watched } from '../../support/alerts';

import {
  clock,
  connection,
  PORTO,
  provider,
  push,
  rain,
  rainAt,
  registered,
  run,
  store,
  titles,
  TOKYO,
} from './support/worker';

const here = (name: string, lat: number, lon: number) => ({
  ...watched(name, lat, lon, true),
  id: 'here',
});
const IN_PORTO = here('Porto', 41.16, -8.62);
const IN_LISBON = here('Lisbon', 38.72, -9.14);
const IN_MADRID = here('Madrid', 40.42, -3.7);

const bodies = async (install) => (await install.collect()).alerts.map(({ body }) => body);

describe('the rules', () => {
  test('rain that moves from 18:00 to 19:00 to 17:00 is announced once', async () => {
    const install = await registered();
    const heard = [];
    for (const hour of [7, 8, 6]) {
      rainAt(hour);
      await run(30 * MINUTE);
      heard.push(...(await titles(install)));
    }
    expect(heard).toEqual(['Heavy rain · Porto']);
  });

  test('a cold spell of days is announced once a day', async () => {
    provider.script.values = () => ({ ...CALM, feelsC: -20 });
    const install = await registered();
    const heardAt = [];
    for (let hour = 0; hour <= 50; hour += 2) {
      await run(hour && 2 * HOUR);
      if ((await titles(install)).length > 0) heardAt.push(hour);
    }
    expect(heardAt).toEqual([0, 24, 48]);
  });

  test('8 mm in an hour, all of it snow, is no heavy rain', async () => {
    provider.script.values = () => ({ ...CALM, precipMm: 8, snowCm: 5.6, code: 75, tempC: -2 });
    const install = await registered();
    await run();
    expect(await titles(install)).toEqual(['Snow · Porto']);
  });

  test('the current location beside a saved place gives one alert, from one forecast', async () => {
    const install = await registered([watched('Here', 41.16, -8.62, true), PORTO]);
    await registered([watched('Ribeira', 41.14, -8.61)]);
    await run();
    expect(await titles(install)).toEqual(['Heavy rain · Porto']);
    expect(provider.requests[0].searchParams.get('latitude')).toMatch(/^41\.1\d$/);
  });

  test("quiet hours go by the phone's clock, and hold a warning until they end", async () => {
    rainAt(21);
    const install = await registered([TOKYO], { quietStart: '22:00', quietEnd: '07:00' });
    await run(11 * HOUR);
    expect(await titles(install)).toEqual([]);
    await run(8 * HOUR);
    expect(await titles(install)).toEqual(['Heavy rain · Tokyo']);
  });

  test('quiet hours that end as they start are refused, unless alerts are going off', async () => {
    const install = await registered();
    const prefs = { ...PREFS, quietStart: '22:00', quietEnd: '22:00' };
    await expect(install.put('prefs', prefs)).rejects.toThrow(
      /400.*start and end at the same time/,
    );
    await install.put('prefs', { ...prefs, enabled: false });
    expect(await store.installs.enabled()).toEqual([]);
  });

  test('quiet hours, and a category switched off, also hold back a recorded alert', async () => {
    const install = await registered();
    await run();
    await install.put('prefs', { ...PREFS, quietStart: '11:00', quietEnd: '13:00' });
    expect(await titles(install)).toEqual([]);
    await install.put('prefs', { ...PREFS, categories: { ...PREFS.categories, heavyRain: false } });
    expect(await titles(install)).toEqual([]);
    await install.put('prefs', PREFS);
    expect(await titles(install)).toHaveLength(1);
  });
});

describe('the time in an alert', () => {
  const DELHI = watched('Delhi', 28.65, 77.23);
  const ST_JOHNS = watched("St. John's", 47.56, -52.71);

  test.each([
    [PORTO, 3, 'from 14:00'],
    [DELHI, 3, 'from 19:30 local time'],
    [ST_JOHNS, 3, 'from 10:30 local time'],
    [DELHI, 1, 'from now'],
    [ST_JOHNS, 1, 'from now'],
    [DELHI, 13, 'from Sun 05:30 local time'],
    [ST_JOHNS, 13, 'from 20:30 local time'],
  ])('is true in a zone with or without a half hour (%#)', async (place, hour, when) => {
    rainAt(hour);
    const install = await registered([place]);
    for (const after of [10, 30]) {
      await run(after * MINUTE);
      expect(await bodies(install)).toEqual([`Up to 10 mm an hour, ${when}.`]);
    }
  });

  test('follows the 12-hour clock, and stays on 24 for an app that names none', async () => {
    const { timeFormat: _unknown, ...units } = PREFS.units;
    const older = await registered([PORTO], { units });
    const newer = await registered([PORTO], { units: { ...units, timeFormat: '12h' } });
    await run();
    expect([...(await bodies(older)), ...(await bodies(newer))]).toEqual([
      'Up to 10 mm an hour, from 14:00.',
      'Up to 10 mm an hour, from 2:00\u00a0PM.',
    ]);
  });
});

describe('an alert belongs to its area', () => {
  test("Porto's waiting alert doesn't follow the user to dry Lisbon", async () => {
    rain((hour, { lat }) => hour === 3 && lat > 41);
    const install = await registered([IN_PORTO]);
    await run();
    await install.put('places', { places: [IN_LISBON] });
    expect(await titles(install)).toEqual([]);
    await run(MINUTE, 'catchUp');
    expect(await titles(install)).toEqual([]);
  });

  test("Porto's alert silences neither Madrid's, nor is it repeated on return", async () => {
    const install = await registered([IN_PORTO]);
    const heard = [];
    for (const place of [IN_PORTO, IN_MADRID, IN_PORTO]) {
      await install.put('places', { places: [place] });
      await run(MINUTE, 'catchUp');
      heard.push(...(await titles(install)));
    }
    expect(heard).toEqual(['Heavy rain · Porto', 'Heavy rain · Madrid']);
  });

  const changes = [
    ['the town is saved', [IN_PORTO], [IN_PORTO, PORTO]],
    ['its saved twin is muted', [IN_PORTO, PORTO], [IN_PORTO]],
    ['it is deleted and added again', [PORTO], [{ ...PORTO, id: 'again' }]],
    ['its neighbour is saved', [PORTO], [watched('Gaia', 41.12, -8.61), PORTO]],
  ];

  test.each(changes)('there is no second alert when %s', async (_change, before, places) => {
    const install = await registered(before);
    await run();
    expect(await titles(install)).toHaveLength(1);
    await install.put('places', { places });
    await run(MINUTE, 'catchUp');
    expect(await titles(install)).toEqual([]);
  });

  test.each(changes)('a waiting alert keeps its id when %s', async (_change, before, places) => {
    const install = await registered(before);
    await run();
    const [{ id }] = (await install.collect()).alerts;
    await install.put('places', { places });
    await run(MINUTE, 'catchUp');
    expect((await install.collect()).alerts).toMatchObject([{ id }]);
  });

  test('switching off leaves no position behind, and switching on repeats nothing', async () => {
    const install = await registered([IN_PORTO]);
    await run();
    await titles(install);
    await install.put('places', { places: [IN_PORTO, TOKYO] });
    await run();
    await install.put('prefs', { ...PREFS, enabled: false });
    const kept = await connection.db.execute(sql`select * from installs, alert_events`);
    expect(JSON.stringify(kept)).not.toMatch(/41\.16|35\.69/);

    await install.register([IN_PORTO, TOKYO]);
    await run(MINUTE, 'catchUp');
    expect(await titles(install)).toEqual(['Heavy rain · Tokyo']);
  });

  test.each([
    ['the user has travelled', [IN_MADRID], ['Heavy rain · Madrid']],
    ['the town has been saved', [PORTO], []],
    ['both', [IN_MADRID, PORTO], ['Heavy rain · Madrid']],
  ])('its history counts when alerts come on again and %s', async (_what, places, heard) => {
    const install = await registered([IN_PORTO]);
    await run();
    await titles(install);
    for (let calls = 0; calls < 2; calls++)
      await install.put('prefs', { ...PREFS, enabled: false });
    await install.register(places);
    await run(MINUTE, 'catchUp');
    expect(await titles(install)).toEqual(heard);
  });
});

describe('an alert follows the forecast', () => {
  test('rain that comes hours before the announced rain is news', async () => {
    rain((hour) => (hour === 10 ? 8 : 0));
    const install = await registered();
    await run();
    expect(await titles(install)).toHaveLength(1);
    rain((hour) => ({ 7: 45, 10: 8 })[hour] ?? 0);
    await run(6.3 * HOUR);
    expect(await bodies(install)).toEqual(['Up to 45 mm an hour, from now.']);
  });

  test('a waiting alert is reworded, withdrawn when dry, and raised again when wet', async () => {
    const install = await registered();
    const waiting = [];
    for (const mm of [{ 3: 10 }, { 5: 20 }, {}, { 3: 10 }]) {
      rain((hour) => mm[hour] ?? 0);
      await run(25 * MINUTE);
      waiting.push(await bodies(install));
    }
    expect(waiting).toEqual([
      ['Up to 10 mm an hour, from 14:00.'],
      ['Up to 20 mm an hour, from 16:00.'],
      [],
      ['Up to 10 mm an hour, from 14:00.'],
    ]);
  });

  test("a failed push isn't retried once the forecast is dry", async () => {
    push.replies = [[503, {}]];
    await registered([PORTO], {}, { channel: 'apns', value: 'abc' });
    await run();
    rainAt();
    await run(30 * MINUTE);
    expect(push.received.map(({ status }) => status)).toEqual([503]);
  });

  test("a provider's outage withdraws nothing", async () => {
    const install = await registered();
    await run();
    provider.script.intercept = () => ({ status: 500 });
    await run(30 * MINUTE);
    expect(await titles(install)).toHaveLength(1);
  });

  test('a place that is added while a run waits for the provider keeps its alert', async () => {
    const install = await registered();
    provider.script.intercept = () => ({ delayMs: provider.requests.length === 1 ? 1000 : 0 });
    const slow = run();
    await expect.poll(() => provider.requests).toHaveLength(1);
    clock.now += MINUTE;
    await install.put('places', { places: [PORTO, TOKYO] });
    await Promise.all([slow, run(0, 'catchUp')]);
    expect(await titles(install)).toHaveLength(2);
  });
});
