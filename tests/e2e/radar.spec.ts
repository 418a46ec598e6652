import { setTimeout as sleep } from 'node:timers/promises';

import { enlargeText, seed } from '../support/browser';
import { watchCanvas } from '../support/map-canvas';
import { spawnBackend } from '../support/process';
import { PORTO, TOKYO, UTRECHT } from '../support/weather';

import { expectAccessible, expectNothingClipped } from './support/audits';
import { expect, test } from './support/fixtures';
import {
  AT_SEA,
  bandOfColor,
  bandOfText,
  DRY,
  serveRadar,
  SLOW,
  stepOf,
  withReplay,
} from './support/rain';

const renders = async (page) =>
  (await page.evaluate(() => window.renders)).map(({ colors }) =>
    colors.map((color) => bandOfColor(color) ?? DRY),
  );

/** Eight frames, each of them all in one band's colour. The scan is in the fourth. */
const EIGHT_FRAMES = { steps: [-3, 4] };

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
    await expect(time).toHaveText(/^Now · .* \d\d:\d\d.*scan/, SLOW);
    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', /^2\d$/);
    await expectAccessible(page);
    await page.getByRole('button', { name: 'Play' }).click();
    await expect(time).toHaveText(/^\d\d:\d\d.*forecast/, SLOW);

    await page.getByRole('slider').press('End');
    await page.getByRole('button', { name: 'Play' }).click();
    await expect(time).not.toContainText('forecast', SLOW);
  });
});

test('with slow and failing tiles, a first loop has no blank, partial or doubled frame', async ({
  page,
}) => {
  const radar = await serveRadar(page, EIGHT_FRAMES);
  const asked = {};
  radar.hold = (url) => {
    const step = stepOf(url);
    const nth = (asked[step] = (asked[step] ?? -1) + 1);
    return step === 3 && nth === 1
      ? 'fail'
      : sleep(step === 2 && nth === 0 ? 4000 : 150 * (nth % 4));
  };
  await watchCanvas(page);
  await seed(page, [AT_SEA]);
  await page.goto('/radar');
  await expect.poll(async () => (await renders(page)).at(-1)?.[0], SLOW).toBe(3);
  await page.getByRole('button', { name: 'Play' }).click();

  const shown = async () =>
    (await renders(page)).map(([band]) => band).filter((band, at, all) => band !== all[at - 1]);
  await expect
    .poll(async () => (await shown()).slice(0, 10), SLOW)
    .toEqual([DRY, 3, 4, 5, 6, 7, 0, 1, 2, 3]);
  expect((await renders(page)).filter((bands) => new Set(bands).size > 1)).toEqual([]);
});

test('beyond the deepest tiles, the rain is enlarged', async ({ page }) => {
  const radar = await serveRadar(page, EIGHT_FRAMES);
  const zooms = new Set();
  radar.hold = (url) => void zooms.add(/frame\/[-\d]+\/(\d+)/.exec(url)?.[1]);
  await watchCanvas(page);
  await seed(page, [AT_SEA]);
  // The map opens closer in than this radar's zoom 7.
  await page.goto('/radar');
  await expect.poll(async () => new Set((await renders(page)).at(-1)), SLOW).toEqual(new Set([3]));
  expect([...zooms].filter(Boolean)).toEqual(['7']);
});

test('the colour at the pin, the graph and the sentence agree', async ({ page }) => {
  // A band, 60 km wide, that moves east at 1 km a minute and is now 30 km from the pin.
  const band = (east, _, minutes) => (Math.abs(east + 60 - minutes) < 30 ? 11.5 : 0);
  await withReplay(band, async (url) => {
    await watchCanvas(page, [[0.5, 0.7]]);
    await seed(page, [AT_SEA]);
    await page.goto(`${url}/radar`);
    await expect(page.getByTestId('rain-sentence')).toHaveText(/rain in [12]\d–[34]\d min$/i, SLOW);
    await expect(page.getByLabel(/Moving east at [56]\d kilometres/)).toBeVisible();
    await expect(page.getByTestId('radar-rate')).toHaveText('Dry');

    for (let step = 0; step < 12; step++) await page.getByRole('slider').press('ArrowRight');
    await expect(page.getByTestId('radar-note')).toHaveText(/^[6-9]\d% chance of rain$/);
    const said = bandOfText(await page.getByTestId('radar-rate').textContent());
    expect(said).toBeGreaterThan(2);
    await expect.poll(async () => (await renders(page)).at(-1), SLOW).toEqual([said]);
  });
});

test.describe('on a small touch screen', () => {
  test.use({ viewport: { width: 320, height: 640 }, hasTouch: true, isMobile: true });

  test('there are no zoom buttons, large text fits, and the header switches place', async ({
    page,
  }) => {
    await serveRadar(page, {
      rate: (minutes) => (minutes > 40 && minutes < 70 ? 20 : 0),
      motion: { toward: 225, kmh: 100 },
    });
    await seed(page, [AT_SEA, TOKYO]);
    await page.goto('/radar');
    await expect(page.getByTestId('dry-spell').first()).toBeVisible();
    await expect(page.getByRole('button', { name: 'Recentre' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Zoom in' })).toBeHidden();
    const boxes = '[data-testid=timeline], [data-testid=answer-card], [data-testid=map-card]';
    await expectNothingClipped(page, boxes);
    await enlargeText(page);
    for (const fold of ['Hide graph', 'Show graph']) {
      await page.getByRole('button', { name: fold }).click();
      await expect(() => expectNothingClipped(page, boxes)).toPass();
      await expect(page.getByRole('button', { name: 'Play' })).toBeInViewport({ ratio: 1 });
      await page.getByRole('button', { name: 'Play' }).click({ trial: true });
    }

    await page.getByRole('button', { name: 'Buoy' }).click();
    await expectAccessible(page);
    await page.getByRole('button', { name: /^Tokyo/ }).click();
    await expect(page.getByLabel(/^Rain around Tokyo. Moving south-west/)).toBeVisible();
  });
});

test('without a feed, a place at 180° gets a model estimate', async ({ page }) => {
  await seed(page, [{ ...PORTO, name: 'Taveuni', lat: -16.8, lon: 179.99 }]);
  const [east, west] = [/\/\d\/0\/\d+\.png/, /\/(6\/63|7\/127|8\/255)\/\d+\.png/].map((tile) =>
    page.waitForResponse(tile, SLOW),
  );
  await page.goto('/radar');
  await expect(page.getByText('Model estimate', { exact: true })).toBeVisible(SLOW);
  await expect(page.getByRole('link', { name: /Open-Meteo/ })).toBeVisible();
  expect([(await east).ok(), (await west).ok()]).toEqual([true, true]);
});

test('without WebGL, the sentence and the graph still work', async ({ page }) => {
  await page.addInitScript(() => void (HTMLCanvasElement.prototype.getContext = () => null));
  await serveRadar(page, EIGHT_FRAMES);
  await seed(page, [PORTO]);
  await page.goto('/radar');
  await expect(page.getByText("The map can't be shown here")).toBeVisible();
  await expect(page.getByTestId('rain-sentence')).toHaveText(/^Dry/);
  await page.getByRole('button', { name: 'Play' }).click();
  await expect(page.getByTestId('radar-time')).toContainText('forecast');
});
