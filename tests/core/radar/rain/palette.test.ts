import { describe, expect, test } from 'vitest';

import { RAIN_BANDS } from '@/core/radar/rain/palette';
import { intensityOf } from '@/core/radar/rain/series';
import { MAP_COLORS } from '@/theme/map';
import { rainColor } from '@/theme/rain';

import { contrast } from '../../../support/contrast';

/** Linear RGB as each kind of eye sees it, after Machado, Oliveira and Fernandes (2009). */
const EYES = {
  normal: [
    [1, 0, 0],
    [0, 1, 0],
    [0, 0, 1],
  ],
  protanopia: [
    [0.152286, 1.052583, -0.204868],
    [0.114503, 0.786281, 0.099216],
    [-0.003882, -0.048116, 1.051998],
  ],
  deuteranopia: [
    [0.367322, 0.860646, -0.227968],
    [0.280085, 0.672501, 0.047413],
    [-0.01182, 0.04294, 0.968881],
  ],
};

/** From linear RGB to XYZ, as shares of white. */
const TO_XYZ = [
  [0.4339, 0.3762, 0.1899],
  [0.2126, 0.7152, 0.0722],
  [0.0177, 0.1095, 0.8728],
];

const times = (matrix, vector) =>
  matrix.map((row) => row.reduce((sum, weight, at) => sum + weight * vector[at], 0));

function lab(hex, eye) {
  const linear = hex.match(/\w\w/g).map((part) => (parseInt(part, 16) / 255) ** 2.2);
  const [x, y, z] = times(TO_XYZ, times(eye, linear)).map((part) => Math.cbrt(Math.max(0, part)));
  return [116 * y - 16, 500 * (x - y), 200 * (y - z)];
}

/** CIE 1976. About 2.3 is the least that can be seen. */
function difference(one, other, eye = EYES.normal) {
  const [a, b] = [lab(one, eye), lab(other, eye)];
  return Math.hypot(...a.map((part, at) => part - b[at]));
}

const grounds = Object.entries(MAP_COLORS).flatMap(([scheme, { land, water }]) => [
  [`${scheme} land`, land],
  [`${scheme} water`, water],
]);

describe.each(grounds)('over %s', (_, ground) => {
  const colors = RAIN_BANDS.map(({ rgba }) => rainColor(rgba, ground));
  const heavy = RAIN_BANDS.findIndex(({ from }) => intensityOf(from) === 'Heavy');

  test('each blue stands out more than the one before, and heavy rain more than light', () => {
    const contrasts = colors.slice(0, heavy).map((color) => contrast(color, ground));
    expect(contrasts).toEqual([...contrasts].sort((a, b) => a - b));
    const strengths = colors.map((color) => difference(color, ground));
    expect(Math.min(...strengths.slice(heavy))).toBeGreaterThan(0.95 * strengths[heavy - 1]);
  });

  test.each(Object.entries(EYES))('no two colours look alike with %s sight', (_, eye) => {
    const all = [ground, ...colors];
    const gaps = all.flatMap((one, at) =>
      all.slice(0, at).map((other) => difference(one, other, eye)),
    );
    expect(Math.min(...gaps)).toBeGreaterThan(10);
  });
});
