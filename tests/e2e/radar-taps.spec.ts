/** What is drawn at a spot is what is said of it. These run against the real backend. */

import fc from 'fast-check';

import { distanceKm } from '@/core/geo';
import { RAIN_BANDS } from '@/core/radar/rain/palette';

import { seed } from '../support/browser';

import { expect, test } from './support/fixtures';
import {
  AT_SEA,
  bandOfColor,
  bandOfText,
  calibrate,
  DRY,
  mapSettled,
  pictureOf,
  SLOW,
  withReplay,
} from './support/rain';

const TAPS = 60;
const HATCHED = 'No radar';

/** Hills of rain that reach every band, with dry valleys between them. */
const hills = (east, north) =>
  0.03 * 3000 ** Math.max(0, Math.sin(east / 17) * Math.cos(north / 23));

/** Moving east, with nothing seen beyond 45 km east. */
const hatchedHills = (east, north, minutes) => (east > 45 ? null : hills(east - minutes, north));

/** Points of the page that show the map alone: clear of its labels, buttons, pin and arrow. */
async function seededPoints(page, count, seed) {
  const { x, y, width } = await page.getByTestId('map-card').boundingBox();
  const [top, pin, bottom] = [225, 343, (await page.getByTestId('timeline').boundingBox()).y - 76];
  const pairs = fc.tuple(fc.nat(width - 40), fc.nat(Math.floor(bottom) - top));
  const points = fc
    .sample(pairs, { seed, numRuns: 5 * count, unbiased: true })
    .map(([across, down]) => [12 + across, top + down])
    .filter(([across, down]) => Math.hypot(across - width / 2, down - pin) > 75)
    .map(([across, down]) => [Math.round(x + across), Math.round(y + down)]);
  return [...new Map(points.map((point) => [`${point}`, point])).values()].slice(0, count);
}

async function tap(page, [x, y]) {
  const answered = page.waitForResponse('**/radar/point?*');
  await page.mouse.click(x, y);
  const { searchParams } = new URL((await answered).url());
  // At sea a spot is named by its degrees.
  const degrees = ['lat', 'lon'].map((name) => Math.abs(searchParams.get(name)).toFixed(2));
  await page
    .getByTestId('spot-name')
    .filter({ hasText: new RegExp(`^${degrees.join('.*')}`) })
    .waitFor();
  const rate = page.getByTestId('radar-rate').filter({ hasNotText: '…' });
  return rate.textContent();
}

/** Taps the points, and lists each whose answer is not in the drawn band or the next. */
async function judgeTaps(page, count, seed = 1) {
  await mapSettled(page);
  const colorAt = await pictureOf(page);
  const answers = new Set();
  const wrong = [];
  const points = await seededPoints(page, count, seed);
  expect(points).toHaveLength(count);
  for (const [x, y] of points) {
    const said = await tap(page, [x, y]);
    const row = (from, to, down = 0) =>
      Array.from({ length: to - from + 1 }, (_, n) => bandOfColor(colorAt(x + from + n, y + down)));
    // A stripe is of no band, and one lies within 16 points to either side.
    const isStriped = (bands) => bands.includes(undefined) && bands.includes(DRY);
    // At a band's edge the map blends two colours, so the nearest pure ones count.
    const drawn = [-2, 0, 2]
      .flatMap((down) => row(-2, 2, down))
      .filter((band) => band !== undefined);
    const agrees =
      said === HATCHED
        ? isStriped(row(0, 24))
        : drawn.some((band) => Math.abs(band - bandOfText(said)) <= 1);
    answers.add(said === HATCHED ? said : bandOfText(said));
    if (!agrees) wrong.push({ x, y, said, drawn });
  }
  return { wrong, answers };
}

test.use({ hasTouch: true, isMobile: true, reducedMotion: 'reduce' });

test(`${TAPS} taps on a replay say what is drawn, hatching too`, async ({ page }) => {
  test.slow();
  await withReplay(hatchedHills, async (url) => {
    await seed(page, [AT_SEA]);
    await page.goto(`${url}/radar`);
    const { wrong, answers } = await judgeTaps(page, TAPS);
    expect(wrong).toEqual([]);
    expect(answers).toContain(HATCHED);
    expect(answers.size).toBeGreaterThan(RAIN_BANDS.length);
  });
});

test(`${TAPS} taps on a model map say what is drawn`, async ({ page, provider }) => {
  test.slow();
  provider.script.values = (_, { lat, lon }) => ({
    precipMm: hills(40 * (lon - AT_SEA.lon) + 10, 90 * lat),
  });
  await seed(page, [AT_SEA]);
  await page.goto('/radar');
  const { wrong, answers } = await judgeTaps(page, TAPS);
  expect(wrong).toEqual([]);
  expect(answers.size).toBeGreaterThan(4);
  await expect(page.getByTestId('spot-name')).toHaveText(/° [NS], 1[34]\d.\d\d° W$/);
});

test('a tap reads the oldest frame of the list on screen, and a forecast frame', async ({
  page,
}) => {
  await withReplay(hatchedHills, async (url) => {
    await seed(page, [AT_SEA]);
    await page.goto(`${url}/radar`);
    for (const keys of [['Home'], Array(7).fill('ArrowRight')]) {
      for (const key of keys) await page.getByRole('slider').press(key, SLOW);
      expect((await judgeTaps(page, 10, keys.length)).wrong).toEqual([]);
      await page.getByRole('button', { name: 'Back to Buoy' }).click();
    }
  });
});

test("on a model map, the pin has the colour of the place's own forecast", async ({
  page,
  provider,
}) => {
  // 11 mm a quarter of an hour, on a patch far too small for the model map's lattice.
  const place = { ...AT_SEA, lat: 0.13, lon: -140.13 };
  provider.script.values = (_, spot) => ({
    code: 65,
    precipMm: distanceKm(spot, place) < 2 ? 11 : 0,
  });
  await seed(page, [place]);
  await page.goto('/radar');
  await expect(page.getByTestId('radar-rate')).toHaveText('44 mm/h', SLOW);
  await mapSettled(page);
  const colorAt = await pictureOf(page);
  const [x, y] = (await calibrate(page))(place);
  const [red, green] = colorAt(x, y);
  expect([red > 200, green < 80]).toEqual([true, true]);
  expect(bandOfColor(colorAt(x, y + 25))).toBe(DRY);
});
