import { rmSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import { encode } from 'fast-png';

import { RAIN_BANDS } from '@/core/radar/palette';
import { MINUTE } from '@/core/time';
import { writeEvent } from '@/server/radar/readers/event-folder';
import { MAP_COLORS, RAIN_OPACITY } from '@/theme/map';

import { seed } from '../support/browser';
import { watchCanvas } from '../support/map-canvas';
import { scratchFolder, spawnBackend } from '../support/process';
import { radarReplies } from '../support/radar-replies';
import { PORTO, UTRECHT } from '../support/weather';

import { expectAccessible } from './support/audits';
import { expect, test } from './support/fixtures';

const SLOW = { timeout: 60_000 };

/** Far from any coast or name, so that the map shows only water and rain. */
const AT_SEA = { ...PORTO, name: 'Buoy', lat: 0, lon: -140 };
const WATER = MAP_COLORS.light.water.match(/\w\w/g).map((hex) => parseInt(hex, 16));

/** The band of rain that a pixel over water shows, or -1. */
const bandOf = (color: number[]) =>
  RAIN_BANDS.findIndex(({ rgba }) =>
    color.every(
      (part, at) => Math.abs(part - (RAIN_OPACITY * rgba[at] + (1 - RAIN_OPACITY) * WATER[at])) < 3,
    ),
  );
const renders = async (page) =>
  (await page.evaluate(() => window.renders)).map(({ colors }) => colors.map(bandOf));

/** Eight frames, each of them all in one band's colour. */
async function serveFlatFrames(
  page,
  hold: (band: number, nth: number) => Promise<unknown> | 'fail',
) {
  const { list, point } = radarReplies({ steps: [-3, 4] });
  await page.route('**/radar/frames?*', (route) => route.fulfill({ json: list }));
  await page.route('**/radar/point?*', (route) => route.fulfill({ json: point }));
  const asked = Array(8).fill(0);
  await page.route('**/frame/**', async (route) => {
    const band = Number(/frame\/(-?\d)/.exec(route.request().url())[1]) + 3;
    if ((await hold(band, asked[band]++)) === 'fail') return route.fulfill({ status: 500 });
    await route.fulfill({
      body: Buffer.from(
        encode({ width: 1, height: 1, data: Uint8Array.from(RAIN_BANDS[band].rgba) }),
      ),
    });
  });
}

test.describe('in the demo', () => {
  let demo;
  test.beforeAll(async () => void (demo = await spawnBackend('demo')));
  test.afterAll(() => demo.stop());

  test('acceptance 6: Play cycles through the frames, and labels the nowcast "forecast"', async ({
    page,
  }) => {
    const mapFiles = [];
    page.on(
      'request',
      (request) => /geojson|web-map|maplibre/.test(request.url()) && mapFiles.push(request),
    );
    await seed(page, [UTRECHT]);
    await page.goto(demo.url);
    await expect(page.getByText('Demo data')).toBeVisible();
    await expect(page.getByTestId('rain-card')).toBeVisible();
    expect(mapFiles).toEqual([]);

    await page.getByRole('tab', { name: 'Radar' }).click();
    const time = page.getByTestId('radar-time');
    await expect(time).toHaveText(/^\d\d:\d\d$/, SLOW);
    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', /^2\d$/);
    await expectAccessible(page);
    await page.getByRole('button', { name: 'Play' }).click();
    await expect(time).toContainText('forecast', SLOW);

    await page.getByRole('slider').press('End');
    await page.getByRole('button', { name: 'Play' }).click();
    await expect(time).not.toContainText('forecast', SLOW);
  });
});

test('with slow and failing tiles, a first loop has no blank, partial or doubled frame', async ({
  page,
}) => {
  await serveFlatFrames(page, (band, nth) =>
    band === 6 && nth === 1 ? 'fail' : sleep(band === 5 && nth === 0 ? 4000 : 150 * (nth % 4)),
  );
  await watchCanvas(page);
  await seed(page, [AT_SEA]);
  await page.goto('/radar');
  await expect.poll(async () => (await renders(page)).at(-1)?.[0], SLOW).toBe(3);
  await page.getByRole('button', { name: 'Play' }).click();

  const shown = async () =>
    (await renders(page)).map(([band]) => band).filter((band, at, all) => band !== all[at - 1]);
  await expect
    .poll(async () => (await shown()).slice(0, 10), SLOW)
    .toEqual([-1, 3, 4, 5, 6, 7, 0, 1, 2, 3]);
  expect((await renders(page)).filter((bands) => new Set(bands).size > 1)).toEqual([]);
});

test('beyond the deepest tiles, the rain is enlarged', async ({ page }) => {
  await serveFlatFrames(page, async () => {});
  await watchCanvas(page);
  await seed(page, [AT_SEA]);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/radar');
  await expect.poll(async () => (await renders(page)).at(-1)?.[0], SLOW).toBe(3);
  const zooms = [];
  page.on('request', (request) => zooms.push(/frame\/[-\d]+\/(\d+)/.exec(request.url())?.[1]));
  for (let level = 0; level < 3; level++)
    await page.getByRole('button', { name: 'Zoom in' }).click();

  await page.getByRole('slider').press('End');
  await expect.poll(async () => new Set((await renders(page)).at(-1)), SLOW).toEqual(new Set([7]));
  expect(Math.max(...zooms.filter(Boolean))).toBe(7);
});

test('the colour at the pin, the graph and the sentence agree', async ({ page }) => {
  // A band of 11.5 mm/h, 60 km wide, that moves east at 1 km a minute and is now 30 km from the pin.
  const folder = scratchFolder();
  const grid = {
    width: 300,
    height: 200,
    stepMinutes: 5,
    corners: { xMin: -3e5, xMax: 3e5, yMin: -2e5, yMax: 2e5 },
  };
  const scans = [-15, -10, -5, 0].map((minutes) => ({
    time: Date.UTC(2020, 0) + minutes * MINUTE,
    cells: Uint16Array.from({ length: 300 * 200 }, (_, at) =>
      Math.abs(2 * (at % 300) - 300 + 60 - minutes) < 30 ? 1150 : 0,
    ),
  }));
  await writeEvent(folder, { ...grid, proj: '+proj=aeqd +lat_0=0 +lon_0=-140 +units=m' }, scans);
  const replay = await spawnBackend('demo', { RADAR_REPLAY: folder });

  try {
    await watchCanvas(page, [[0.5, 0.44]]);
    await seed(page, [AT_SEA]);
    await page.goto(`${replay.url}/radar`);
    await expect(page.getByTestId('rain-sentence')).toHaveText(/^Rain in 2\d–[34]\d min$/, SLOW);
    await expect(page.getByText(/Heavy, for about (55|60|65) min/)).toBeVisible();
    await expect(page.getByTestId('radar-rate')).toHaveText('Dry');

    for (let step = 0; step < 12; step++) await page.getByRole('slider').press('ArrowRight');
    await expect(page.getByTestId('radar-rate')).toHaveText(/^1[01] mm\/h$/);
    await expect.poll(async () => (await renders(page)).at(-1), SLOW).toEqual([4]);
  } finally {
    await replay.stop();
    rmSync(folder, { recursive: true });
  }
});

test('without a feed, a place at 180° gets a model estimate', async ({ page }) => {
  await seed(page, [{ ...PORTO, name: 'Taveuni', lat: -16.8, lon: 179.99 }]);
  const [east, west] = [/\/\d\/0\/\d+\.png/, /\/(6\/63|7\/127|5\/31)\/\d+\.png/].map((tile) =>
    page.waitForResponse(tile, SLOW),
  );
  await page.goto('/radar');
  await expect(page.getByText('Model estimate', { exact: true })).toBeVisible(SLOW);
  expect([(await east).ok(), (await west).ok()]).toEqual([true, true]);
});

test('without WebGL, the sentence and the graph still work', async ({ page }) => {
  await page.addInitScript(() => void (HTMLCanvasElement.prototype.getContext = () => null));
  await serveFlatFrames(page, async () => {});
  await seed(page, [PORTO]);
  await page.goto('/radar');
  await expect(page.getByText("The map can't be shown here")).toBeVisible();
  await expect(page.getByTestId('rain-sentence')).toContainText('No rain expected');
  await page.getByRole('button', { name: 'Play' }).click();
  await expect(page.getByTestId('radar-time')).toContainText('forecast');
});
