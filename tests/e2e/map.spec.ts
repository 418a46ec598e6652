import { readFileSync, statSync } from 'node:fs';

import { decode, encode } from 'fast-png';
import { PMTiles } from 'pmtiles';

import { distanceKm } from '@/core/geo';

import { readTowns } from '../../scripts/geonames';
import { seed } from '../support/browser';
import { UTRECHT } from '../support/weather';

import { expect, test } from './support/fixtures';
import { SLOW } from './support/rain';

const FOLDER = 'mobile/assets/generated/map';
const DUSSELDORF = { ...UTRECHT, name: 'Düsseldorf', lat: 51.22172, lon: 6.77616 };
const AMSTERDAM = { lat: 52.37403, lon: 4.88969 };
const CLEAR_TILE = Buffer.from(encode({ width: 1, height: 1, data: new Uint8Array(4) }));
const PIN_INK = [0x0c, 0x25, 0x47];
const MILAN = { name: 'Milan', lat: 45.46427, lon: 9.18951 };

const isGreen = (data, at) => data[at] < 60 && data[at + 1] > 200 && data[at + 2] < 60;

/** The map alone, without what floats over it. */
async function mapPicture(page) {
  const style =
    '* { visibility: hidden !important } [data-testid=rain-map] * { visibility: visible !important }';
  return decode(await page.screenshot({ style }));
}

/** Paints the sprite pure green, which nothing else on the map is, and keeps the rain away. */
async function showSymbolsInGreen(page) {
  const sheet = decode(readFileSync(`${FOLDER}/sprite-sheet.bin`));
  const data = sheet.data.map((value, at) => [0, 255, 0, value][at % 4]);
  const body = Buffer.from(encode({ ...sheet, data }));
  await page.route('**/sprite-sheet*', (route) => route.fulfill({ body }));
  await page.route('**/radar/frames?*', (route) => route.fulfill({ json: { host: '', past: [] } }));
}

/** The middle of each whole green dot, in points east and south of the pin. */
async function drawnDots(page) {
  const { data, width, height, channels } = await mapPicture(page);
  const green = new Set<number>();
  for (let pixel = 0; pixel < width * height; pixel++)
    if (isGreen(data, pixel * channels)) green.add(pixel);

  const dots = [];
  for (const first of green) {
    const blob = [first];
    green.delete(first);
    for (const pixel of blob)
      blob.push(
        ...[1, -1, width, -width].map((step) => pixel + step).filter((p) => green.delete(p)),
      );
    const mean = (of) => blob.reduce((sum, pixel) => sum + of(pixel) + 0.5, 0) / blob.length;
    dots.push({
      x: mean((pixel) => pixel % width),
      y: mean((pixel) => Math.floor(pixel / width)),
    });
  }
  const margin = 12;
  // The forecast fills the pin, whose rim crosses the middle column twice.
  const rim = Array.from({ length: height }, (_, y) => y).filter((y) =>
    PIN_INK.every((part, at) => data[channels * (y * width + width / 2) + at] === part),
  );
  const pin = { x: width / 2, y: (rim[0] + rim.at(-1) + 1) / 2 };
  return dots
    .filter(({ x, y }) => rim.length > 0 && Math.min(x, y, width - x, height - y) > margin)
    .map(({ x, y }) => ({ x: x - pin.x, y: y - pin.y, left: x, top: y }));
}

/** Web Mercator, at the opening scale of 150 km to 358 points. */
function spotAt({ x, y }, middle) {
  const radians = Math.PI / 180;
  const perPoint = 150 / 358 / (6378.137 * Math.cos(middle.lat * radians));
  const north = Math.asinh(Math.tan(middle.lat * radians)) - y * perPoint;
  return { lat: Math.atan(Math.sinh(north)) / radians, lon: middle.lon + (x * perPoint) / radians };
}

async function expectDots(page, count) {
  await expect.poll(async () => (await drawnDots(page)).length, SLOW).toBeGreaterThan(count);
}

/** Changes the one saved place, and opens the app anew. */
async function reopenAt(page, changes) {
  await page.evaluate((changes) => {
    const stored = JSON.parse(localStorage.getItem('place:p0'));
    Object.assign(stored.data, changes);
    localStorage.setItem('place:p0', JSON.stringify(stored));
  }, changes);
  await page.reload();
}

test('a hundred drawn dots each lie within 1 km of a town', async ({ page }) => {
  const towns = readTowns();
  const expectOnTowns = async (middle) => {
    await expectDots(page, 50);
    const near = towns.filter((town) => distanceKm(town, middle) < 500);
    const misses = (await drawnDots(page))
      .map((dot) => spotAt(dot, middle))
      .filter((spot) => !near.some((town) => distanceKm(town, spot) <= 1));
    expect(misses).toEqual([]);
  };
  await page.setViewportSize({ width: 792, height: 1900 });
  await showSymbolsInGreen(page);
  await seed(page, [DUSSELDORF]);
  await page.goto('/radar');
  await expectOnTowns(DUSSELDORF);
  await reopenAt(page, MILAN);
  await expectOnTowns(MILAN);
});

test("a pin away from its town's centre takes that town's place, and hides no other", async ({
  page,
}) => {
  const hasDotAt = async (middle, town) =>
    (await drawnDots(page)).some((dot) => distanceKm(spotAt(dot, middle), town) <= 1);
  const outskirts = { ...UTRECHT, lat: 52.0667, lon: 5.1986 };
  const centre = { lat: 52.09083, lon: 5.12222 };
  await showSymbolsInGreen(page);
  await seed(page, [{ ...outskirts, name: 'Bunnik' }]);
  await page.goto('/radar');
  await expect.poll(() => hasDotAt(outskirts, centre), SLOW).toBe(true);

  await reopenAt(page, { name: 'Utrecht' });
  await expectDots(page, 5);
  await expect.poll(() => hasDotAt(outskirts, centre), SLOW).toBe(false);
});

test("the ring of a tapped spot leaves a town's name whole", async ({ page }) => {
  /** The pixels that have the ink of towns' names, or the ring's green, by the tap. */
  async function look({ x, y }) {
    const { data, width, channels } = await mapPicture(page);
    const near = Array.from(
      { length: 29 * 29 },
      (_, n) => channels * ((y - 14 + Math.floor(n / 29)) * width + x - 14 + (n % 29)),
    );
    return {
      ink: near.filter((at) => data[at] < 110 && data[at + 1] < 125 && data[at + 2] > 70).length,
      ring: near.filter((at) => isGreen(data, at)).length,
    };
  }
  await showSymbolsInGreen(page);
  await page.unroute('**/radar/frames?*');
  await page.route('**/radar/tiles/**', (route) => route.fulfill({ body: CLEAR_TILE }));
  await seed(page, [UTRECHT]);
  await page.goto('/radar');
  await expectDots(page, 5);

  const dots = await drawnDots(page);
  const dot = dots.find((each) => distanceKm(spotAt(each, UTRECHT), AMSTERDAM) <= 1);
  const onName = { x: Math.round(dot.left + 30), y: Math.round(dot.top) };
  await expect.poll(async () => (await look(onName)).ink, SLOW).toBeGreaterThan(50);
  const before = await look(onName);
  await page.mouse.click(onName.x, onName.y);
  await expect.poll(async () => (await look(onName)).ring, SLOW).toBeGreaterThan(100);
  expect((await look(onName)).ink).toBeGreaterThan(0.9 * before.ink);
});

test('a map that failed to load comes back with the connection, file by file', async ({ page }) => {
  const cut = new Set([/web-map/, /\.pmtiles/, /\.pbf/, /sprite-index/]);
  const refused = new Set<RegExp>();
  for (const file of cut) {
    await page.route(file, (route) =>
      cut.has(file) && refused.add(file) ? route.abort() : route.fallback(),
    );
  }
  await showSymbolsInGreen(page);
  await page.unroute('**/radar/frames?*');
  await seed(page, [UTRECHT]);
  await page.goto('/radar');
  const message = page.getByText("The map can't be shown here");
  await expect(message).toBeVisible(SLOW);

  for (const file of [...cut]) {
    await expect.poll(() => refused.has(file), SLOW).toBe(true);
    await expect(message).toBeVisible();
    cut.delete(file);
  }
  await expect(message).toBeHidden(SLOW);
  await expectDots(page, 5);
});

test('the current location is named from the archive, after the town that it is in', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 48.5724, longitude: 7.8107 });
  await page.goto('/');
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByRole('heading', { name: 'Kehl' })).toBeVisible();
});

test('the archive stays under 20 MB, and states its licence', async () => {
  const file = `${FOLDER}/world.pmtiles`;
  expect(statSync(file).size).toBeLessThanOrEqual(20e6);
  const { buffer } = new Uint8Array(readFileSync(file));
  const archive = new PMTiles({
    getKey: () => file,
    getBytes: async (offset, length) => ({ data: buffer.slice(offset, offset + length) }),
  });
  expect(await archive.getMetadata()).toMatchObject({
    attribution: expect.stringContaining('© OpenStreetMap contributors'),
    license: expect.stringContaining('Open Database License'),
  });
});
