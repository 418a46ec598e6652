import { expect, test } from 'vitest';

import { SHOWCASES } from '@/server/demo/showcases';

import { PORTO } from '../support/weather';

import { LARGE, SMALL } from './host/device';
import { textOf } from './host/view';
import { stored, withDemo } from './support';

const { lat, lon } = SHOWCASES.Montréal;
const MONTREAL = { ...PORTO, name: 'Montréal', lat, lon, timezone: 'America/Toronto' };

const launch = withDemo();

test.each([
  { platform: 'ios', ...LARGE, fontScale: 1, scheme: 'light' },
  { platform: 'android', ...SMALL, fontScale: 2, scheme: 'dark' },
] as const)('an ice storm leads Home on $platform, and opens its sheet', async (device) => {
  const phone = launch({ ...device, system: { storage: stored([MONTREAL]) } });
  expect(textOf(await phone.byId('hazards'))).toMatch(/^Freezing /);
  await phone.inspect('danger-banner');

  await phone.tapId('hazards');
  expect(textOf(await phone.byId('day-sentence'))).toMatch(/^Freezing /);
  await phone.inspect('precipitation-sheet');
  await phone.tap('Close');

  phone.scrollIntoView(await phone.byId('reading-precipitation'));
  await phone.inspect('precipitation-tile');
});
