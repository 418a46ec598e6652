import { seed } from '../support/browser';
import { PORTO } from '../support/weather';

import { expectAccessible } from './support/audits';
import { expect, test } from './support/fixtures';
import { AT_SEA, serveRadar, SLOW } from './support/rain';

const button = (page, name) => page.getByRole('button', { name, exact: true });

test('the map fills the screen, each thing stands once, and the panel folds to a slider', async ({
  page,
}) => {
  await serveRadar(page, { rate: (minutes) => (minutes > 20 && minutes < 50 ? 17 : 0) });
  await seed(page, [AT_SEA]);
  await page.goto('/radar');
  await expect(page.getByTestId('rain-graph')).toBeVisible();
  expect(await page.locator('canvas').boundingBox(SLOW)).toEqual({
    x: 0,
    y: 0,
    ...page.viewportSize(),
  });
  await expect(page.getByText(/OpenStreetMap/)).toHaveCount(1);
  await expect(page.getByText(/Test radar|GeoNames|likely range/)).toHaveCount(0);

  const panel = () => page.getByTestId('timeline').boundingBox();
  const open = await panel();
  expect(open.height).toBeCloseTo(176, -1);
  await page.mouse.move(open.x + 120, open.y + 30);
  await page.mouse.down();
  await page.mouse.move(open.x + 120, open.y + 110, { steps: 6 });
  await page.mouse.up();
  await expect.poll(async () => (await panel()).height).toBeLessThan(80);
  await expect(page.getByTestId('rain-stripe')).toHaveCount(5);

  const slider = await page.getByTestId('radar-slider').boundingBox();
  await page.mouse.click(slider.x + 0.62 * slider.width, slider.y + slider.height / 2);
  await expect(page.getByTestId('radar-time')).toHaveText(/^\d\d:\d\d · Heavy forecast · 17 mm\/h/);
  await button(page, 'Show graph').click();
  await expect(page.getByTestId('rain-graph')).toBeVisible();

  await button(page, 'Legend and credits').click();
  await expect(page.getByRole('dialog')).toContainText(
    /Moderate · from 2.5 mm\/h.*likely range.*Test radar/,
  );
  await expectAccessible(page);
});

test('"24 h" plays the model by the hour, over the place\'s own amounts', async ({
  page,
  provider,
}) => {
  provider.script.values = () => ({ code: 63, precipMm: 3, tempC: 12 });
  await seed(page, [PORTO]);
  await page.goto('/radar');
  await expect(page.getByTestId('radar-rate')).toHaveText(/mm\/h/, SLOW);
  const listed = page.waitForResponse(/range=24h/, SLOW);
  await button(page, '24 h').click();
  expect((await (await listed).json()).nowcast).toHaveLength(24);
  await expect(page.getByTestId('rain-bar')).toHaveCount(25);
  await expect(page.getByText('Model estimate')).toHaveCount(1);
  await button(page, 'Play').click();
  await expect(page.getByTestId('radar-time')).toHaveText(
    /^\d\d:00 · Moderate forecast · 3.0 mm/,
    SLOW,
  );
  await expect(page.getByTestId('map-veil')).toBeHidden();
});
