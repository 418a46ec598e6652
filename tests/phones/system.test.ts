import { setTimeout as sleep } from 'node:timers/promises';

import { describe, expect, test } from 'vitest';

import { PORTO, TOKYO } from '../support/weather';

import { PLATFORMS, SMALL } from './host/device';
import { PATIENCE } from './host/screen';
import { isControl, nameOf, roleOf, textOf } from './host/view';
import { stored, withDemo } from './support';

const launch = withDemo();

const LOCATION_ON = { settings: { useCurrentLocation: true } };
const EL_PASO = { latitude: 31.759, longitude: -106.487 };

describe.each(PLATFORMS)('on %s', (platform) => {
  test('the current location is named from the bundled towns', async () => {
    const phone = launch({ platform, system: { position: EL_PASO } });
    await phone.tap('Use my location');
    await phone.text('El Paso');
    expect(textOf(await phone.byId('current-temperature'))).toMatch(/\d°/);
  });

  test("a tap on a notification leaves any screen for its place's Home", async () => {
    const phone = launch({ platform, system: { storage: stored([PORTO, TOKYO]) } });
    await phone.tap('Settings');
    await phone.tap('Alerts');
    await phone.text('Heavy rain');

    phone.notifications.tap({ placeId: 'p1' });
    await phone.byId('current-temperature');
    expect(
      phone
        .views()
        .filter((view) => roleOf(view) === 'heading')
        .map(textOf),
    ).toContain('Tokyo');
  });

  test('a start in the background waits for the user before it asks for anything', async () => {
    const storage = stored([PORTO], LOCATION_ON);
    const phone = launch({
      platform,
      system: { appState: 'background', storage, position: EL_PASO },
    });
    await phone.text('Porto');
    await sleep(500);
    expect(phone.system.positionRequests).toBe(0);

    phone.setAppState('active');
    await phone.text('El Paso');
  });

  test('the last search result can be reached above the keyboard', async () => {
    const KEYBOARD = 280;
    const phone = launch({ platform, ...SMALL });
    await phone.tap('Search a city');
    await phone.type('san');
    await phone.control(/^San/);
    phone.showKeyboard(KEYBOARD);

    const last = phone.views().findLast(isControl);
    expect(nameOf(last)).toMatch(/^S[aã]n/);
    const lowerEdge = () => {
      phone.scrollIntoView(last);
      const { y, height } = phone.frameOf(last);
      return y + height;
    };
    await expect.poll(lowerEdge, PATIENCE).toBeLessThanOrEqual(SMALL.height - KEYBOARD);
  });
});

test('with Location off, Android offers to switch it on only after a tap', async () => {
  const phone = launch({ platform: 'android', system: { storage: stored([PORTO], LOCATION_ON) } });
  await expect.poll(() => phone.system.positionRequests, PATIENCE).toBe(1);
  expect(phone.system.locationOffers).toBe(0);

  await phone.tap('Use my location');
  await phone.text(/^Couldn't find your location/);
  await sleep(500);
  expect(phone.system.locationOffers).toBe(1);
});
