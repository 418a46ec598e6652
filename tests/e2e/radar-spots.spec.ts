/** Tapping, saving and switching: the screen is always of the spot that it names. */

import { seed } from '../support/browser';
import { PORTO, TOKYO, UTRECHT } from '../support/weather';

import { expect, test } from './support/fixtures';
import { calibrate, mapSettled, pictureOf, serveRadar, SLOW } from './support/rain';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const spotName = (page) => page.getByTestId('spot-name');

/** Opens the radar, zoomed in or out by some levels, and gives a way to tap at coordinates. */
async function openMap(page, levels = 0) {
  await page.getByRole('tab', { name: 'Radar' }).click();
  await page.getByTestId('map-scale').waitFor(SLOW);
  await expect(page.getByTestId('radar-time')).toContainText('scan');
  for (let level = 0; level < Math.abs(levels); level++) {
    const scale = () => page.getByTestId('map-scale').textContent();
    const before = await scale();
    await button(page, levels > 0 ? 'Zoom in' : 'Zoom out').click();
    await expect.poll(scale).not.toBe(before);
  }
  const pointOf = await calibrate(page);
  return { pointOf, tapAt: (spot) => page.mouse.click(...pointOf(spot)) };
}

async function launch(page, places, script = {}) {
  const radar = await serveRadar(page, script);
  await seed(page, places);
  await page.goto('/');
  return radar;
}

test.use({ reducedMotion: 'reduce' });

test("the current location's pin stands where its rain is read, and the exact spot is never sent", async ({
  page,
  context,
}) => {
  const asked = [];
  page.on('request', (request) => asked.push(request.url()));
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 28.6145, longitude: -81.2345 });
  await serveRadar(page);
  await page.goto('/');
  await button(page, 'Use my location').click();
  const { pointOf } = await openMap(page, 3);
  await mapSettled(page);

  const colorAt = await pictureOf(page);
  // The pin is dark, on rain that is bright blue.
  const isPin = (lat, lon) => colorAt(...pointOf({ lat, lon }))[2] < 128;
  expect([isPin(28.61, -81.23), isPin(28.6145, -81.2345)]).toEqual([true, false]);
  expect(asked).toContainEqual(expect.stringContaining('/radar/frames?lat=28.61&lon=-81.23&'));
  expect(asked.filter((url) => /28\.6145|81\.2345/.test(url))).toEqual([]);
});

test('tapped districts are saved under their own names, and a spot beside one opens it', async ({
  page,
}) => {
  await launch(page, [UTRECHT]);
  const { tapAt } = await openMap(page, 3);
  for (const [name, lat, lon] of [
    ['De Uithof', 52.0853, 5.1746],
    ['Lunetten', 52.0618, 5.1347],
  ]) {
    await tapAt({ lat, lon });
    await expect(spotName(page)).toHaveText(name);
    await button(page, 'Save').click();
    await expect(button(page, name)).toBeVisible();
  }

  await tapAt({ lat: 52.0775, lon: 5.1746 });
  await button(page, 'Save').click();
  await expect(button(page, 'De Uithof')).toBeVisible();
  await expect(page.getByText('De Uithof is already saved, within 1 km')).toBeVisible();
  await button(page, 'De Uithof').click();
  await expect(page.getByRole('dialog').getByRole('button', { name: /Dry/ })).toHaveCount(3);
});

test('a spot across a border keeps its answer and its time zone when it is saved', async ({
  page,
}) => {
  const radar = await launch(page, [PORTO], { scan: Date.now() });
  const { tapAt } = await openMap(page, -1);
  const clockTime = async () =>
    /\d\d:\d\d/.exec(await page.getByTestId('radar-time').textContent())[0];
  const inPorto = await clockTime();

  radar.spot = { rate: (minutes) => (minutes < 50 ? 12 : 0) };
  await tapAt({ lat: 41.94, lon: -8.0 });
  await expect(page.getByTestId('radar-rate')).toHaveText('12 mm/h');
  await expect.poll(clockTime).not.toBe(inPorto);
  const told = async () => [
    await clockTime(),
    await page.getByTestId('rain-sentence').textContent(),
  ];
  const [name, before] = [await spotName(page).textContent(), await told()];

  // Its own list is slow to come, and must not be waited for.
  radar.hold = (url) => url.includes('/radar/frames') && new Promise(() => {});
  await button(page, 'Save').click();
  await expect(button(page, name)).toBeVisible();
  expect(await told()).toEqual(before);
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByTestId('rain-card').filter({ hasText: before[1] })).toBeVisible();
});

test('a tap 7 km from the pin is of that spot, and only a tap on the pin returns', async ({
  page,
}) => {
  await launch(page, [UTRECHT]);
  const { tapAt } = await openMap(page);
  await tapAt({ lat: 52.0817, lon: 5.02 });
  await expect(spotName(page)).toHaveText(/De Meern|Veldhuizen/);
  await tapAt(UTRECHT);
  await expect(spotName(page)).toBeHidden();
  await expect(button(page, 'Utrecht')).toBeVisible();
});

test("after a look elsewhere, Home's rain card opens the map on the place", async ({ page }) => {
  await launch(page, [UTRECHT]);
  const home = (await openMap(page)).pointOf(UTRECHT);
  await page.mouse.move(60, 300);
  await page.mouse.down();
  await page.mouse.move(300, 480, { steps: 4 });
  await page.mouse.up();
  expect((await calibrate(page))(UTRECHT)[0]).toBeGreaterThan(home[0] + 100);

  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByTestId('rain-card').click();
  await expect(button(page, 'Utrecht')).toBeVisible();
  await page.mouse.click(home[0] + 60, home[1]);
  await expect(spotName(page)).toHaveText(/Woudenberg|Scherpenzeel|Leusden|Maarn|Renswoude/);
});

test('a switch of place goes back to now, also to frames that are loaded already', async ({
  page,
}) => {
  await launch(page, [UTRECHT, TOKYO]);
  await page.getByRole('tab', { name: 'Radar' }).click();
  for (const [from, to] of [
    ['Utrecht', /^Tokyo/],
    ['Tokyo', /^Utrecht/],
  ]) {
    await page.getByRole('slider').press('End');
    await expect(page.getByTestId('radar-time')).not.toContainText('Now');
    await button(page, from).click();
    await page.getByRole('dialog').getByRole('button', { name: to }).click();
    await expect(page.getByTestId('radar-time')).toContainText('Now');
  }
});
