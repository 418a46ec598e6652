import { expect, test } from 'vitest';

import { HOUR } from '@/core/time';

import { ahead, steps, tile } from '../../support/readings';

test.each([
  ['uv', 'uv', 5.4, 5.5, 'Moderate', 'High'],
  ['uv', 'uv', 7.4, 7.5, 'High', 'Very high'],
  ['visibility', 'visibilityM', 3940, 3950, 'Poor', 'Moderate'],
  ['visibility', 'visibilityM', 19_400, 19_500, 'Good', 'Very good'],
  ['visibility', 'visibilityM', 39_400, 39_500, 'Very good', 'Excellent'],
  ['wind', 'windKmh', 5.5, 5.6, 'Light air', 'Light breeze'],
  ['wind', 'windKmh', 61.7, 61.8, 'Near gale', 'Gale'],
  ['wind', 'windKmh', 88, 88.1, 'Strong gale', 'Storm'],
  ['humidity', 'humidityPct', 59.4, 59.5, 'Moderate', 'High'],
  ['dew-point', 'dewPointC', 4.4, 4.5, 'Crisp', 'Comfortable'],
  ['dew-point', 'dewPointC', 15.4, 15.5, 'A little sticky', 'Sticky'],
  ['dew-point', 'dewPointC', 23.4, 23.5, 'Oppressive', 'Stifling'],
  ['feels-like', 'feelsC', 19, 19.1, 'Cooler', 'About the same'],
])('the word of %s changes between a %s of %d and %d', (id, field, below, from, ...words) => {
  expect([below, from].map((value) => tile(id, { [field]: value }).word)).toEqual(words);
});

test.each([
  ['1° below yesterday', 'temperature', { tempC: steps(21, [-12, 20]) }],
  ['Moderate', 'humidity', { humidityPct: 50, dewPointC: 17 }],
  ['Humid', 'humidity', { humidityPct: 50, dewPointC: 18 }],
  ['Steady', 'pressure', { pressureHpa: steps(1010, [0, 1010.5]) }],
  ['Rising slowly', 'pressure', { pressureHpa: steps(1010, [0, 1010.6]) }],
  [null, 'pressure', { pressureHpa: steps(null, [0, 1010]) }],
  [null, 'feels-like', { tempC: null }],
  ['Unavailable', 'uv', { uv: null }],
  ['Dry', 'precipitation', {}],
  ['Heavy rain', 'precipitation', { precipMm: 8 }],
])('the word is %s on %s for %o', (word, id, script) => {
  expect(tile(id, script).word).toBe(word);
});

const night = { isDay: steps(1, [3, 0]), code: 2, windKmh: 4, tempC: 14, dewPointC: 12 };
const sun = { feelsC: 22, windKmh: 2, dewPointC: 8, uv: 3 };
const dryAir = { feelsC: 17, windKmh: 2, dewPointC: -5 };
const slope = (by) => ahead((hours) => 20 + (by * Math.max(0, Math.min(24, hours))) / 24);

test.each([
  [
    'Sharp rise to 28° by 15:00',
    'temperature',
    {},
    'tempC',
    steps(20, [6, 28]),
    steps(20, [6, 27.9]),
  ],
  ['8° warmer this time tomorrow', 'temperature', {}, 'tempC', slope(8), slope(7.9)],
  ['Sharp drop', 'temperature', {}, 'tempC', steps(20, [6, 9]), steps(null, [0, 20], [6, 9])],
  [
    'High of 21°',
    'temperature',
    {},
    'tempC',
    steps(20, [3, 21], [4, 20]),
    steps(20, [3, 20.9], [4, 20]),
  ],
  [
    'High of 25°',
    'temperature',
    {},
    'tempC',
    steps(20, [3, 25], [5, null]),
    steps(20, [3, 25], [4, null]),
  ],
  ['Frost holds', 'temperature', {}, 'tempC', steps(-3, [25, 2]), steps(-3, [24, 2])],
  ['Sun adds', 'feels-like', sun, 'uv', 3, 2.9],
  ['Sun adds', 'feels-like', sun, 'isDay', 1, 0],
  ['Dry air takes off', 'feels-like', dryAir, 'humidityPct', 49, 50],
  ['Dew likely by 12:00', 'dew-point', night, 'windKmh', 14.9, 15],
  ['Dew likely by 12:00', 'dew-point', night, 'tempC', 14, 14.1],
  ['Dew likely by 12:00', 'dew-point', night, 'tempC', 14, null],
  ['Dew likely by 12:00', 'dew-point', night, 'windKmh', 0, null],
  ['Turning muggy', 'dew-point', {}, 'dewPointC', steps(14, [4, 18]), steps(14.1, [4, 18])],
  ['Fresher by 13:00', 'dew-point', {}, 'dewPointC', steps(22, [4, 17]), steps(23, [4, 18])],
  ['Up to 68%', 'humidity', {}, 'humidityPct', steps(60, [5, 68]), steps(60, [5, 67.9])],
  ['Fresh breeze at 15:00', 'wind', {}, 'windKmh', steps(18, [6, 30]), steps(18.1, [6, 30])],
  ['breeze at 15:00', 'wind', {}, 'windKmh', steps(10, [6, 29]), steps(10, [6, 28])],
  ['Easing by 13:00', 'wind', {}, 'windKmh', steps(36, [4, 24]), steps(36, [4, 24.1])],
  ['Veering', 'wind', {}, 'windDirDeg', steps(270, [4, 330]), steps(270, [4, 329])],
  ['Backing south', 'wind', { windDirDeg: steps(270, [4, 180]) }, 'windKmh', 13, 12],
  ['Backing', 'wind', {}, 'windDirDeg', steps(90, [4, 0]), steps(90, [4, null])],
  ['Down 3 hPa', 'pressure', {}, 'pressureHpa', steps(1010, [9, 1007]), steps(1010, [9, 1007.1])],
  ['Protect', 'uv', {}, 'uv', steps(0, [25, 4], [28, 0]), steps(0, [26, 4], [28, 0])],
  ['Sun stays down', 'uv', { uv: 0 }, 'isDay', 0, steps(0, [3, 1], [4, 0])],
])('"%s" on %s is said from its limit on (%#)', (text, id, script, field, at, short) => {
  const lineWith = (value) => tile(id, { ...script, [field]: value }).line?.text ?? '';
  expect(lineWith(at)).toContain(text);
  expect(lineWith(short)).not.toContain(text);
});

test.each([
  [
    'High of 22° at 11:00',
    'temperature',
    { tempC: steps(20, [2, 22], [3, 19], [9, 25], [10, 19]) },
  ],
  ['High of 25° at 16:00', 'temperature', { tempC: steps(20, [2, 22], [3, 20], [7, 25], [8, 20]) }],
  ['Veering north by 15:00', 'wind', { windDirDeg: steps(270, [3, 310], [6, 350], [9, 5]) }],
  ['Veering south by 18:00', 'wind', { windDirDeg: steps(270, [3, 0], [6, 90], [9, 180]) }],
  ['Gale gusts from now on, 80 km/h now', 'wind', { gustKmh: steps(80, [170, 20]) }],
  ['Protect from now on', 'uv', { uv: 4 }],
  [
    'Up 2 hPa, then down 8 hPa by 19:00',
    'pressure',
    { pressureHpa: steps(1010, [3, 1012], [10, 1004]) },
  ],
])('the line is "%s" on %s', (text, id, script) => {
  expect(tile(id, script).line.text).toBe(text);
});

test('a danger is spoken as a warning, and a value from the forecast as estimated', () => {
  expect(tile('wind', { gustKmh: 90 }).spoken).toMatch(/^Wind warning: Gale gusts/);
  expect(tile('humidity', {}, { later: 2 * HOUR }).spoken).toContain('High, estimated.');
});

test('the compass names all eight points, and gusts from 5 km/h over the wind', () => {
  const points = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
  const details = (script) => tile('wind', script).details;
  expect(points.map((_, index) => details({ windDirDeg: 45 * index, gustKmh: 40.9 }))).toEqual(
    points.map((point) => [`force 5 from ${point}`]),
  );
  expect(details({ windDirDeg: null, gustKmh: 41 })).toEqual(['force 5', 'gusts 41 km/h']);
});

test("a scale marks the value and the coming one within their classes' segments", () => {
  expect(tile('uv', { uv: steps(4, [3, 11], [5, 0]) }).drawing).toEqual({
    kind: 'scale',
    tones: ['green', 'yellow', 'orange', 'red', 'violet'],
    now: expect.closeTo(1.4 / 5),
    coming: expect.closeTo(4.2 / 5),
  });
  expect(tile('humidity', {}).drawing).toMatchObject({ now: 2.2 / 4, coming: null });
});
