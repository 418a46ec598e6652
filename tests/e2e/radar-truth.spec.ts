/** Home and Radar tell one story, also when time passes and requests fail. */

import { setTimeout as sleep } from 'node:timers/promises';

import { HOUR, MINUTE } from '@/core/time';

import { seed } from '../support/browser';
import { spawnBackend } from '../support/process';

import { expect, test } from './support/fixtures';
import { AT_SEA, mapSettled, serveRadar, SLOW } from './support/rain';

const POURING = { rate: () => 123 };
const NO_CONNECTION = 'Radar needs a connection';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const openTab = (page, name) => page.getByRole('tab', { name }).click();

async function tapMap(page) {
  await page.getByTestId('map-card').click({ position: { x: 60, y: 300 } });
}

async function expectLatestScan(page) {
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '24');
  await expect(button(page, 'Play')).toBeVisible();
}

test.beforeEach(({ page }) => seed(page, [AT_SEA]));

test('header, icon and sky follow the radar, wet or dry, also after Refresh', async ({
  page,
  provider,
}) => {
  provider.script.values = () => ({ code: 0, precipMm: 0, tempC: 20 });
  const radar = await serveRadar(page, POURING);
  await page.goto('/');
  const present = page.getByTestId('hour').first();
  await expect(page.getByText(/^Heavy rain · H/)).toBeVisible();
  await expect(page.getByTestId(/^sky-rain/)).toBeVisible();
  await expect(present.getByLabel(/Heavy rain/)).toBeAttached();
  await expect(page.getByTestId('rain-card')).toContainText('Heavy rain now');
  await expect(page.getByTestId('small-rain-graph')).toBeVisible();

  provider.script.values = () => ({ code: 63, precipMm: 3, tempC: 9 });
  radar.script = {};
  await button(page, 'Refresh').click();
  await expect(page.getByTestId('current-temperature')).toHaveText('9°');
  await expect(page.getByTestId('rain-card')).toContainText(/^Dry (for two hours|until)/);
  await expect(page.getByText(/^Overcast · H/)).toBeVisible();
  await expect(page.getByTestId(/^sky-overcast/)).toBeVisible();
  await expect(present.getByLabel(/Overcast/)).toBeAttached();
  await expect(page.getByTestId('small-rain-graph')).toBeHidden();
});

test("Home's first answer is the radar's, however late that comes", async ({ page }) => {
  const radar = await serveRadar(page, POURING);
  let arrive;
  radar.hold = () => new Promise((resolve) => (arrive = resolve));
  await page.goto('/');
  await expect(page.getByText('Checking for rain…')).toBeVisible();
  await expect(page.getByText(/Model estimate/)).toBeHidden();
  await expect.poll(() => arrive).toBeDefined();
  arrive();
  await expect(page.getByTestId('rain-card')).toContainText('Heavy rain now');
});

test('one lost request is repeated at once, and both screens have one answer', async ({ page }) => {
  const radar = await serveRadar(page, POURING);
  radar.spot = { rate: () => 3 };
  const lost = new Set();
  radar.hold = (url) => {
    const route = /radar\/\w+/.exec(url)?.[0];
    return route && !lost.has(route) && lost.add(route) && 'fail';
  };
  await page.goto('/radar');
  await expect(page.getByTestId('rain-sentence')).toHaveText('Heavy rain now');
  await expect(page.getByTestId('rain-bar')).toHaveCount(49);
  await expect(async () => {
    await tapMap(page);
    await expect(page.getByTestId('radar-rate')).toHaveText('3.0 mm/h', { timeout: 5000 });
  }).toPass(SLOW);
  expect(lost.size).toBe(2);
  await openTab(page, 'Home');
  await expect(page.getByTestId('rain-card')).toContainText('Heavy rain now');
});

for (const outage of ['hangs', 'is dropped']) {
  test(`when all traffic ${outage}, time and map stop with a message, and then go on`, async ({
    page,
  }) => {
    const radar = await serveRadar(page);
    await page.goto('/radar');
    await button(page, 'Play').click();
    const time = page.getByTestId('radar-time');
    await expect(time).toContainText('forecast', SLOW);

    radar.hold = () => (outage === 'hangs' ? sleep(HOUR, null, { ref: false }) : 'fail');
    await expect(page.getByText(NO_CONNECTION)).toBeVisible(SLOW);
    await expect(page.getByText("The server didn't answer.")).toBeVisible();
    const stopped = await time.textContent();

    await button(page, 'Zoom out').click();
    await button(page, 'Zoom out').click();
    await expect(page.getByTestId('map-veil')).toBeVisible();
    await expect(time).toHaveText(stopped);

    radar.hold = () => {};
    await expect(time).not.toHaveText(stopped, SLOW);
    await expect(page.getByText(NO_CONNECTION)).toBeHidden(SLOW);
    await expect(page.getByTestId('map-veil')).toBeHidden();
  });
}

test('coming back, or a pause of hours, shows the latest scan', async ({ page }) => {
  await page.clock.install();
  const radar = await serveRadar(page);
  await page.goto('/radar');
  for (const move of [
    () => page.getByRole('slider').press('Home'),
    () => button(page, 'Play').click(),
  ]) {
    await move();
    await expect(page.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '24', SLOW);
    await openTab(page, 'Settings');
    await openTab(page, 'Radar');
    await expectLatestScan(page);
  }

  await page.getByRole('slider').press('End');
  radar.script = { scan: Date.now() + 3 * HOUR };
  await page.clock.fastForward(3 * HOUR);
  await expect(page.getByTestId('radar-note')).toHaveText(/^scan (just now|\d min ago)$/);
  await expectLatestScan(page);
});

test('a hung model provider is named as the cause, and Retry shows that it tries', async ({
  page,
  provider,
}) => {
  const isLattice = (url) => url.searchParams.get('latitude')?.includes(',');
  provider.script.intercept = (url) => (isLattice(url) ? { delayMs: HOUR } : undefined);
  // Of its own, since it will leave the provider alone for a while.
  const backend = await spawnBackend('serve', { OPEN_METEO_URL: provider.url });
  try {
    await page.goto(`${backend.url}/radar`);
    await expect(page.getByText("The weather model didn't answer.")).toBeVisible(SLOW);
    await expect(page.getByText(NO_CONNECTION)).toBeHidden();
    await Promise.all([page.getByText('Trying again…').waitFor(), button(page, 'Retry').click()]);
  } finally {
    await backend.stop();
  }
});

test('after 50 minutes offline, sentence and graph both come from the forecast', async ({
  page,
  context,
  provider,
}) => {
  provider.script.values = () => ({ code: 61, precipMm: 0.4, tempC: 20 });
  await page.clock.install();
  await serveRadar(page, POURING);
  await page.goto('/');
  await expect(page.getByTestId('rain-card')).toContainText('Heavy rain now');
  await openTab(page, 'Radar');
  await expect(page.getByTestId('timeline').getByTestId('rain-bar')).toHaveCount(49);
  await page.getByTestId('map-scale').waitFor(SLOW);
  await mapSettled(page);

  await context.setOffline(true);
  await expect(page.getByText(NO_CONNECTION)).toBeVisible();
  await page.clock.fastForward(50 * MINUTE);
  await expect(page.getByTestId('map-card').getByText('Model estimate')).toBeVisible();
  await expect(page.getByTestId('radar-time')).toHaveText(/^Now .*1.6 mm\/h/);
  await expect(page.getByTestId('map-caveat')).toHaveText('Radar out of date');
  await expect(page.getByTestId('map-veil')).toBeVisible();

  // The old scans can still be looked at, with the rain that they saw.
  await page.getByRole('slider').press('Home');
  await expect(page.getByTestId('radar-time')).toHaveText(/^\d\d:\d\d .*123 mm\/h.*ago$/);
});
