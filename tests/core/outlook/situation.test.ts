import { expect, test } from 'vitest';

import {
  DRIZZLE,
  DRY,
  forecast,
  ICE,
  radar,
  radarWith,
  RAIN,
  SNOW,
  STORM,
  weather,
} from './support';

const MAYBE_SNOW = { ...SNOW, precipProbPct: 50 };
const PARCHED = { ...DRY, tempC: 32, humidityPct: 15 };
const dry = (count) => Array(count).fill(DRY);
const words = (marks, hours?, options?) =>
  weather(radar(marks), hours && forecast(hours), options).words;

test.each([
  ['lllMl_', 'Rain for 25 min | Dry again from 14:25'],
  ['lllMMl_', 'Rain for 30 min | Heavier around 14:15 · Dry again from 14:30'],
  ['MMMMl_', 'Rain for 25 min | Dry again from 14:25'],
  ['MMMMll_', 'Rain for 30 min | Lighter from 14:20 · Dry again from 14:30'],
  ['MMllMMll_', 'Rain for 40 min | Lighter from 14:30 · Dry again from 14:40'],
  ['MMM_MMM_', 'Moderate rain for 35 min | Dry again from 14:35'],
  ['MMMdMMM_', 'Moderate rain for 35 min | Dry again from 14:35'],
])('a change of strength is told if it lasts ten minutes: %s', (marks, told) => {
  expect(words(marks)).toBe(told);
});

test.each([
  ['lllll?', 'Light rain now | No break before 14:20'],
  ['llll?', 'Light rain now'],
  ['____lllllllllllll?', 'Light rain in 15–25 min | No break before 15:20'],
  ['____llllllllllll?', 'Light rain in 15–25 min'],
  ['____lll__lll~', 'Light rain in 15–25 min | A lull around 14:35'],
  ['HHHll__ll~', 'Heavy rain for 15 min | Lighter from 14:15 · A lull around 14:25'],
  ['llll__~', 'Light rain for 20 min | A shower may follow'],
])('the way out of %s is "%s"', (marks, told) => {
  expect(words(marks)).toBe(told);
});

test.each([
  ['HHH__HHH~', null, 'Heavy rain for 15 min | Up to 30 mm/h · More heavy rain around 14:25'],
  [
    'lll________________HHH_',
    null,
    'Light rain for 15 min | Dry for 80 min from 14:15 · Heavy rain possible around 15:35',
  ],
  ['lll______HHH_', null, 'Heavy rain in 35–55 min | Light rain now · Dry again from 15:00'],
  [
    '___ll_____HHH_',
    null,
    'Heavy rain in 40–60 min | Light rain in 10–20 min · Dry again from 15:05',
  ],
  ['____~~~~~~HHH_', null, 'Heavy rain in 20–50 min | Up to 30 mm/h · Dry again from 15:05'],
  ['____~~~~~~~~HHH_', null, 'Heavy rain in 45–75 min | Dry for 20 min · Dry again from 15:15'],
  ['llllllllllllHH_', null, 'Heavy rain in 50–70 min | Light rain now · Dry again from 15:10'],
  ['lllllllllllllHH_', null, 'Rain for 75 min | Perhaps heavy around 15:05 · Dry again from 15:15'],
  [
    'MMM____________MMM_',
    [STORM],
    'Thunderstorm for 15 min | Dry for 45 min from 14:15 · Another thunderstorm around 15:15',
  ],
  [
    'lll____________lll_',
    [RAIN, { ...ICE, precipProbPct: 50 }],
    'Light rain for 15 min | Dry for 60 min from 14:15 · Freezing rain from about 15:15',
  ],
  [
    'lllllllllllllllllllllllll',
    [RAIN, RAIN, STORM],
    'Light rain for two hours | Turning to a thunderstorm around 16:00 · No break before 16:00',
  ],
  [
    'M',
    [STORM, DRY],
    'Thunderstorm for 60 min | Turning to moderate rain around 15:00 · No break before 16:00',
  ],
  ['lllllllllll__ll~', [MAYBE_SNOW, RAIN], 'Moderate snow for 55 min | Rain from about 15:05'],
])('a danger in %s under %j is told with its own time', (marks, hours, told) => {
  expect(words(marks, hours)).toBe(told);
});

test.each([
  [
    '____~~________lll_',
    null,
    'Dry for 20 min | A shower is possible from 14:20 · Light rain due 14:55–15:25',
  ],
  [
    '____dd________lll_',
    null,
    'Dry for 20 min | Drizzle from about 14:20 · Light rain due 14:55–15:25',
  ],
  ['~~__~~_', null, 'Dry for now | A shower is possible until 14:30'],
  ['dd__~~~~_', null, 'Drizzle for 10 min | Nothing heavier for 20 min'],
  ['dd~~_', null, 'Drizzle for 10 min | Dry again from 14:20'],
  ['dddd~', null, 'Drizzle for 20 min | Nothing heavier for 20 min'],
  ['______MMM_', [SNOW], 'Heavy snow in 25–40 min | Ending around 14:45'],
  [
    '______________lll_',
    [DRY, { ...RAIN, precipProbPct: 50 }, DRIZZLE],
    'Dry for 55 min | Light rain due 14:55–15:25 · Drizzle may fall from 16:00',
  ],
  [
    '_',
    [DRIZZLE, DRY],
    'Drizzle may fall | Forecast, but not seen on radar · Dry again from 15:00',
  ],
  ['______lll_', [PARCHED], 'Dry for 30 min | Rain on radar may not reach the ground'],
  [
    '__lll_',
    [PARCHED],
    'Probably dry | Rain on radar may not reach the ground · Dry again from 14:25',
  ],
  ['______~', [MAYBE_SNOW], 'Dry for 30 min | A snow shower is possible from 14:30'],
  [
    '______~',
    [{ ...ICE, precipProbPct: 50 }],
    'Dry for 30 min | Freezing rain is possible from 14:30',
  ],
])('a risk in %s under %j is not passed over', (marks, hours, told) => {
  expect(words(marks, hours)).toBe(told);
});

test.each([
  [0.49, 'Light rain possible around 14:30'],
  [0.5, 'Light rain in about 30 min'],
])('rain with a chance of %d is "%s"', (chance, told) => {
  expect(weather(radarWith('______xxxx_', { chance })).words).toContain(told);
});

test('a window on the 12-hour clock says PM once', () => {
  expect(words('_____________lllll_', null, { timeFormat: '12h' })).toContain('2:50–3:20\u00A0PM');
});

test.each([
  [[...dry(4), { ...RAIN, code: 65, precipMm: 9 }, DRY], 'Then heavy rain from about 18:00'],
  [[...dry(4), { ...SNOW, precipMm: 2, snowCm: 1.4 }, DRY], 'Then heavy snow from about 18:00'],
  [[...dry(4), DRIZZLE, DRY, STORM, DRY], 'Then drizzle from about 18:00'],
  [[DRY, RAIN, DRY], 'Likely to stay dry for 24 hours'],
  [[...dry(26), { ...RAIN, precipProbPct: 60 }], 'Likely to stay dry for 24 hours'],
])('after two dry hours, the first thing to fall within a day is named (%#)', (hours, told) => {
  expect(words('_', hours)).toBe(`Dry for two hours | ${told}`);
});

test('a forecast that stops short promises no dry day', () => {
  const snapshot = forecast([DRY]);
  snapshot.hourly.time = snapshot.hourly.time.filter((time) => time < Date.parse('2026-06-11'));
  expect(weather(radar('_'), snapshot).words).toBe('Dry for two hours');
});

test.each([
  ['_', 'x_', 0.1, true],
  ['_', 'x_', 0.09, false],
  ['_', '______x_', 0.5, true],
  ['_', '______x_', 0.49, false],
  ['____l', '______x_', 0.5, false],
  ['l', 'x', 0.09, true],
  ['l', 'x', 0.1, false],
  ['l', 'x', null, false],
])('quarters of %s under a map of %s at %s mm/h differ: %s', (quarters, map, mmPerHour, differ) => {
  const modelMap = radarWith(map, { mmPerHour });
  const { words: told } = weather(null, forecast([DRY], { quarters }), { modelMap });
  expect(told.includes('on the map')).toBe(differ);
});

test.each([
  ['______lll_', [PARCHED], 'Dry until 14:30, then probably dry until 14:45, then dry'],
  ['_', [DRY, SNOW], 'Dry until 15:00, then snow may fall'],
  [
    '____~~~~lll_',
    null,
    'Dry until 14:20, then a shower is possible until 14:40, then light rain until 14:55, then dry',
  ],
  ['____~~~lll_', null, 'Dry until 14:20, then light rain until 14:50, then dry'],
  ['~~lll_', null, 'A shower is possible until 14:10, then light rain until 14:25, then dry'],
  ['llMM~', null, 'Rain until 14:20, then a shower is possible'],
  ['____lHHl', null, 'Dry until 14:15, then rain, heavy at times'],
])('a screen reader hears every spell of %s under %j', (marks, hours, spells) => {
  const { spoken } = weather(radar(marks), hours && forecast(hours)).outlook;
  expect(spoken.split('. ').at(-1)).toBe(spells);
});
