import fc from 'fast-check';
import { expect, test } from 'vitest';

import { READINGS } from '@/core/readings/catalog';
import { dangersAhead } from '@/core/readings/dangers';
import { aloud, momentAt } from '@/core/readings/moment';
import { lineOf } from '@/core/readings/summary';
import { DAY, HOUR, localTime } from '@/core/time';
import { amount, measuresFor, METRIC } from '@/core/units';
import { EPISODE_KINDS } from '@/core/weather/episode-kinds';

import { eventfulDay, eventfulSnapshot, FETCHED, truthAt } from '../../support/eventful-days';

const measures = measuresFor(METRIC);
const event = (kind, from, ...strengths) => ({ kind, from, strengths });
const presentWith = (...events) => momentAt(eventfulSnapshot(events), FETCHED, measures);

test('each kind of episode belongs to one reading', () => {
  expect(READINGS.flatMap(({ episodes }) => episodes).sort()).toEqual([...EPISODE_KINDS].sort());
});

test.each([
  [
    [event('gale', 1, 4, 4), event('freezingRain', 5, 2, 2)],
    'precipitation',
    'Freezing rain 14:00–16:00',
    'Also gale gusts 10:00–12:00',
  ],
  [
    [event('gale', -2, 1, 1, 1, 1), event('gale', 9, 10)],
    'wind',
    'Gale gusts 18:00–19:00',
    'Also gale gusts until 11:00',
  ],
  [
    [event('heat', 1, 4), event('heat', 6, 2), event('gale', 4, 0), event('thunder', 9, 3)],
    'precipitation',
    'Thunderstorm 18:00–19:00',
    'Also gale gusts 13:00–14:00, dangerous heat 10:00–11:00 and 15:00–16:00',
  ],
  [
    [event('gale', -2, 7, 7, 7, 7), event('gale', 9, 10)],
    'wind',
    'Gale gusts until 11:00',
    'Also gale gusts 18:00–19:00',
  ],
  [[event('gale', 3, 1, 5, 2)], 'wind', 'Gale gusts 12:00–15:00', 'Up to 90 km/h at 13:00'],
  [
    [event('cold', 3, 1, 5)],
    'feels-like',
    'Dangerous cold 12:00–14:00',
    'Feels like −20° at 13:00',
  ],
  [[event('heavyRain', 3, 2, 4)], 'precipitation', 'Heavy rain 12:00–14:00', '22 mm expected'],
])('the banner for %j', (events, id, headline, detail) => {
  expect(dangersAhead(presentWith(...events))).toMatchObject({ headline, detail, reading: { id } });
});

test('cautions, and dangers that are over or a day away, raise no banner', () => {
  const cautions = ['gusts', 'fog', 'frost', 'uv'].map((kind) => event(kind, 2, 20));
  expect(
    dangersAhead(presentWith(...cautions, event('gale', -2, 9, 9), event('heat', 24, 9))),
  ).toBeNull();
});

test('a downpour of this hour that is not falling at present is not said to be', () => {
  const snapshot = eventfulSnapshot([event('heavyRain', 0, 2, 2)]);
  const headlineWith = (code) =>
    dangersAhead(
      momentAt({ ...snapshot, current: { ...snapshot.current, code } }, FETCHED, measures),
    ).headline;
  expect([65, 3].map(headlineWith)).toEqual([
    'Heavy rain until 11:00',
    'Heavy rain at times until 11:00',
  ]);
});

test('the banner is spoken in full words', () => {
  expect(dangersAhead(aloud(presentWith(event('gale', 20, 5))))).toMatchObject({
    headline: 'Gale gusts from 05:00 tomorrow to 06:00',
    detail: 'Up to 90 kilometres per hour at 05:00 tomorrow',
  });
});

/** Stated apart from the product: what makes an hour part of each name, and its value. */
const liquid = ({ precipMm, snowCm }) => (snowCm ? 0 : precipMm);
const isIce = (hour) =>
  hour.code !== 95 && liquid(hour) > 0 && (hour.code === 66 || hour.tempC < 0);
const DANGERS = {
  'Freezing rain': isIce,
  Thunderstorm: ({ code }) => code === 95,
  'Gale gusts': ({ gustKmh }) => gustKmh >= 75,
  'Heavy snow': ({ snowCm }) => snowCm >= 1,
  'Heavy rain': (hour) => liquid(hour) >= 7.6,
  'Dangerous heat': ({ feelsC }) => feelsC >= 35,
  'Dangerous cold': ({ feelsC }) => feelsC <= -15,
};
const WARNINGS = {
  ...DANGERS,
  'Strong gusts': ({ gustKmh }) => gustKmh >= 62 && gustKmh < 75,
  Frost: ({ tempC }) => tempC <= 0,
  'Very high UV': ({ uv }) => uv >= 7.5,
  Fog: ({ visibilityM }) => visibilityM < 1000,
  'Very poor': ({ visibilityM }) => visibilityM < 1000,
};
const WORST = {
  wind: [Math.max, 'gustKmh', measures.wind],
  temperature: [Math.min, 'tempC', measures.temperature],
  visibility: [Math.min, 'visibilityM', measures.distance],
};

const hoursBetween = (from, to) =>
  Array.from(
    { length: Math.ceil((to - FETCHED) / HOUR) },
    (_, hour) => FETCHED + hour * HOUR,
  ).filter((time) => time + HOUR > from);

function forAnyDay(check) {
  const property = fc.property(eventfulDay, (day) => {
    // In a half-hour zone the provider's hours are not the events' hours.
    fc.pre(day.zone !== 'Asia/Kolkata');
    check(day, momentAt(day.snapshot, day.now, measures));
  });
  fc.assert(property, { numRuns: 200 });
}

test('with up to four events, every time, name and value in a line belongs to one episode', () => {
  const seen = new Set();
  forAnyDay(({ events, now, zone }, present) => {
    for (const reading of READINGS) {
      const { text, weight, episode } = lineOf(reading, present) ?? {};
      if (weight !== 'danger' && weight !== 'caution') continue;
      const [name, holds] = Object.entries(WARNINGS).find(([each]) => text.startsWith(each));
      seen.add(name);
      expect(weight, text).toBe(name in DANGERS ? 'danger' : 'caution');

      const { start, end, worst } = episode;
      const [first, last] = text.match(/\d\d:\d\d/g);
      const told = [start > now ? start : [], end].flat().map((time) => localTime(time, zone));
      expect([first, last].slice(0, told.length), text).toEqual(told);
      for (const time of [start, end - 1, worst.time]) {
        expect(holds(truthAt(events, time)), text).toBe(true);
      }

      const hours = hoursBetween(Math.max(start, now), Math.min(end, Math.max(start, now) + DAY));
      if (reading.id in WORST && name !== 'Fog' && name !== 'Very poor') {
        const [extreme, field, measure] = WORST[reading.id];
        const values = hours
          .map((time) => truthAt(events, time))
          .filter(holds)
          .map((hour) => hour[field]);
        expect(text).toContain(` ${amount(extreme(...values), measure).text}`);
      } else if (reading.id === 'visibility') {
        expect(text).toContain(
          ` ${amount(truthAt(events, worst.time).visibilityM, measures.distance).text}`,
        );
      }
    }
  });
  expect([...seen].sort()).toEqual(Object.keys(WARNINGS).sort());
});

test('with up to four events, the banner has every danger and no other, and their tiles say so', () => {
  forAnyDay(({ events, now }, present) => {
    const hours = hoursBetween(now, now + DAY).map((time) => truthAt(events, time));
    const coming = Object.keys(DANGERS).filter((name) => hours.some(DANGERS[name]));
    const { headline = '', detail } = dangersAhead(present) ?? {};
    const banner = `${headline} ${detail}`.toLowerCase();
    expect(Object.keys(DANGERS).filter((name) => banner.includes(name.toLowerCase()))).toEqual(
      coming,
    );
    expect(headline.startsWith(coming[0] ?? '')).toBe(true);

    const tinted = READINGS.filter((reading) => lineOf(reading, present)?.weight === 'danger');
    const tileOf = (name) =>
      /gusts/.test(name) ? 'wind' : /heat|cold/.test(name) ? 'feels-like' : 'precipitation';
    expect(new Set(tinted.map(({ id }) => id))).toEqual(new Set(coming.map(tileOf)));
  });
});
