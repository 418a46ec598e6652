import { describe, expect, test } from 'vitest';

import { AQI_COLORS, COLORS } from '@/theme/colors';
import { SKIES, skyGradient } from '@/theme/skies';
import { warmthTint } from '@/theme/temperature';

import { contrast } from '../support/contrast';

const expectReadable = (ink: string, ground: string) =>
  expect.soft(contrast(ink, ground), `${ink} on ${ground}`).toBeGreaterThanOrEqual(4.5);

describe.each(['light', 'dark'] as const)('in the %s theme', (scheme) => {
  const colors = COLORS[scheme];

  test('every text colour reads on every ground', () => {
    for (const ink of ['heading', 'body', 'muted', 'link', 'high', 'low', 'danger', 'warning']) {
      for (const ground of ['page', 'card', 'inset', 'bar', 'wash']) {
        expectReadable(colors[ink], colors[ground]);
      }
    }
    for (const ink of ['heading', 'body', 'muted', 'warning']) {
      expectReadable(colors[ink], colors.warningWash);
    }
    expectReadable(colors.onWarning, colors.warningFill);
    expectReadable(colors.onButton, colors.button);
  });

  test('the header reads on every sky', () => {
    for (const sky of Object.keys(SKIES)) {
      for (const ground of [true, false].flatMap((isDay) => skyGradient(sky, isDay, scheme))) {
        expectReadable(colors.onSky, ground);
      }
    }
  });

  test('every temperature reads on a card', () => {
    for (let celsius = -90; celsius <= 60; celsius += 0.5) {
      expectReadable(warmthTint(celsius, scheme), colors.card);
    }
  });
});

test('every air quality number reads on its band', () => {
  for (const { ink, fill } of Object.values(AQI_COLORS)) expectReadable(ink, fill);
});
