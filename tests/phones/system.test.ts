import { setTimeout as sleep } from 'node:timers/promises';

import { describe, expect, test } from 'vitest';

import { openAlerts } from '../support/alerts';
import { PORTO, TOKYO } from '../support/weather';

import { PLATFORMS, SMALL } from './host/device';
import { PATIENCE } from './host/screen';
import { isControl, nameOf, roleOf, textOf } from './host/view';
import { stored, withDemo } from './support';

/** For the tests whose subject is that nothing does. */
const LONG_ENOUGH_TO_HAPPEN = 500;

const launch = withDemo();

const LOCATION_ON = { settings: { useCurrentLocation: true } };
const SINGAPORE = {
  ...TOKYO,
  name: 'Singapore',
  lat: 1.29,
  lon: 103.85,
  timezone: 'Asia/Singapore',
};
const KOLKATA = { ...TOKYO, name: 'Kolkata', lat: 22.56, lon: 88.36, timezone: 'Asia/Kolkata' };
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

  test('alerts show once in the open app, collected or pushed, and not for a deleted place', async () => {
    await openAlerts(launch.backend());
    const phone = launch({ platform, system: { storage: stored([SINGAPORE]) } });
    const titles = () => phone.system.notifications.map(({ title }) => title);
    await phone.tap('Settings');
    await phone.tap('Alerts');
    await phone.tap(/^Weather alerts/);
    await expect.poll(titles, PATIENCE).toContain('Heavy rain · Singapore');

    for (const placeId of ['deleted', 'p0']) {
      phone.notifications.push(placeId, { title: placeId, body: '', data: { placeId } });
    }
    await expect.poll(titles, PATIENCE).toContain('p0');
    expect(titles()).not.toContain('deleted');
    expect(new Set(titles()).size).toBe(titles().length);
  });

  test('a start in the background waits for the user before it asks for anything', async () => {
    const storage = stored([PORTO], LOCATION_ON);
    const phone = launch({
      platform,
      system: { appState: 'background', storage, position: EL_PASO },
    });
    await phone.text('Porto');
    await sleep(LONG_ENOUGH_TO_HAPPEN);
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
  await sleep(LONG_ENOUGH_TO_HAPPEN);
  expect(phone.system.locationOffers).toBe(1);
});

test("in a zone that Hermes rejects, Radar tells the place's time or none", async () => {
  const minutesOf = (text: string) => {
    const [, hours, minutes] = /(\d\d):(\d\d)/.exec(text) ?? [];
    return Number(hours) * 60 + Number(minutes);
  };
  const intercept = (url: URL) =>
    url.pathname.endsWith('/v1/forecast') ? new Response(null, { status: 500 }) : undefined;
  const phone = launch({ platform: 'ios', system: { storage: stored([KOLKATA]), intercept } });
  const shownTime = () =>
    minutesOf(
      phone
        .views()
        .filter(({ props }) => props.testID === 'radar-time')
        .map(textOf)
        .join(),
    );

  await phone.tap('Radar');
  await expect.poll(() => phone.map.shown().picture, PATIENCE).toBeDefined();
  expect(shownTime()).toBeNaN();

  phone.system.intercept = () => undefined;
  phone.setAppState('background');
  phone.setAppState('active');
  await expect.poll(shownTime, PATIENCE).not.toBeNaN();
  const now = minutesOf(new Date().toLocaleTimeString('en-GB', { timeZone: KOLKATA.timezone }));
  // The frame for now can lie a little to either side of it.
  expect((now - shownTime() + 10 + 1440) % 1440).toBeLessThan(30);
});
