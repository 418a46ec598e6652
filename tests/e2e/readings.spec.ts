import { enlargeText, seed } from '../support/browser';
import { PORTO, TOKYO } from '../support/weather';

import { expectAccessible, expectNothingClipped } from './support/audits';
import { expect, test } from './support/fixtures';

const TILES = '[data-testid^=reading-]';

async function choose(page, unit: string) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: unit }).click();
  await page.getByRole('tab', { name: 'Home' }).click();
}

test.beforeEach(({ page }) => seed(page, [PORTO, TOKYO]));

test('acceptance 2: in °F, 20 °C shows as 68° everywhere', async ({ page, provider }) => {
  provider.script.values = () => ({ tempC: 20, feelsC: 20, dewPointC: 20 });
  await page.goto('/');
  await expect(page.getByTestId('current-temperature')).toHaveText('20°');
  await choose(page, '°F');
  for (const id of [
    'current-temperature',
    'reading-temperature',
    'reading-feels-like',
    'reading-dew-point',
    'hour',
    'day',
  ]) {
    await expect(page.getByTestId(id).first()).toContainText('68°');
  }
  await expect(page.getByText('20°')).toHaveCount(0);
});

test('acceptance 3: in knots, 36 km/h shows as 19 kn', async ({ page, provider }) => {
  provider.script.values = () => ({ windKmh: 36, gustKmh: 50 });
  await page.goto('/');
  await choose(page, 'knots');
  await expect(page.getByTestId('reading-wind')).toContainText('19 kn');
  await expect(page.getByTestId('reading-wind')).toHaveAccessibleName(/^Wind: 19 knots, /);
});

test('a sheet is scrubbed by key and pointer, and closed by Escape and Back', async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('reading-pressure').click();
  const [chart, readout] = [page.getByRole('slider'), page.getByTestId('readout')];
  await page.getByRole('radio', { name: 'Yesterday' }).click();
  await chart.press('Home');
  await expect(readout).toContainText('Yesterday 00:00');
  await chart.click({ position: { x: 195, y: 50 } });
  await expect(chart).toHaveAttribute('aria-valuetext', /^Yesterday 15:00: \d+ hectopascals/);
  await expect(page.getByTestId('rank')).toHaveCount(2);

  await page.keyboard.press('Escape');
  await expect(readout).toBeHidden();
  await page.getByTestId('reading-wind').click();
  await expect(readout).toBeVisible();
  await page.goBack();
  await expect(readout).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Porto' })).toBeAttached();
});

test('a double tap opens a sheet, and presses nothing in it', async ({ page }) => {
  await page.goto('/');
  // The tile ends up under the sheet's scrim.
  await page.getByTestId('reading-wind').evaluate((tile) => tile.scrollIntoView());
  await page.getByTestId('reading-wind').dblclick({ position: { x: 60, y: 15 } });
  await expect(page.getByTestId('tap-guard')).toBeHidden();
  await expect(page.getByTestId('readout')).toContainText('Now');
  await page.mouse.click(100, 75);
  await expect(page.getByTestId('readout')).toBeHidden();
});

test('the page scrolls below the pill, which then names the place', async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('reading-wind').evaluate((tile) => tile.scrollIntoView());
  const pill = page.getByTestId('pill-name');
  await expect(pill).toContainText('Porto');
  const [name, tile] = [
    await pill.boundingBox(),
    await page.getByTestId('reading-wind').boundingBox(),
  ];
  expect(tile.y).toBeGreaterThan(name.y + name.height);
  await page.getByRole('button', { name: /^Show Tokyo/ }).click();
  await expect(pill).toContainText('Tokyo');
  await page.getByRole('button', { name: 'Refresh' }).click();
});

test('with 41 places, every row of the ranking that is on screen fills in', async ({ context }) => {
  const page = await context.newPage();
  await seed(
    page,
    Array.from({ length: 41 }, (_, n) => ({ ...PORTO, name: `Town ${n}`, lat: n })),
  );
  await page.goto('/');
  await page.getByTestId('reading-temperature').click();
  await page.getByRole('slider').hover();
  const emptyOnScreen = () =>
    page.getByTestId('rank').evaluateAll(
      (rows) =>
        rows.filter((row) => {
          const { top } = row.getBoundingClientRect();
          return top > 180 && top < innerHeight - 5 && !/\d°/.test(row.lastChild.textContent);
        }).length,
    );
  for (let screenful = 0; screenful < 3; screenful++) {
    await page.mouse.wheel(0, 600);
    await expect.poll(() => page.getByTestId('rank').count()).toBeGreaterThan(10 * (screenful + 1));
    await expect.poll(emptyOnScreen).toBe(0);
  }
});

test('a tile that is dragged to the top stays there after a relaunch', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Edit readings' }).click();
  await page.getByLabel('Position of Wind').hover();
  const { x, y } = await page.getByLabel('Position of Wind').boundingBox();
  const topOfFirst = async () => (await page.getByLabel('Position of Temperature').boundingBox()).y;
  const before = await topOfFirst();
  await page.mouse.down();
  await page.mouse.move(x + 22, y - 95, { steps: 15 });
  await expect.poll(topOfFirst).toBeGreaterThan(before + 40);
  await page.mouse.up();
  await expect(page.getByRole('checkbox').first()).toHaveText('Wind');

  await page.reload();
  await expect(page.locator(TILES).first()).toContainText('Wind');
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`in the ${colorScheme} theme nothing is clipped at any width or text size`, async ({
    page,
    provider,
  }) => {
    provider.script.values = (time) => ({
      windKmh: 112,
      gustKmh: 163,
      feelsC: -38,
      pressureHpa: 1040 - ((time / 1.2e6) % 90),
    });
    await page.emulateMedia({ colorScheme });
    await page.goto('/');
    await expect(page.locator(TILES)).toHaveCount(9);
    const columns = () =>
      page
        .locator(TILES)
        .evaluateAll(
          (tiles) => new Set(tiles.map((tile) => tile.getBoundingClientRect().left)).size,
        );

    for (const [scale, width, count] of [
      [1, 320, 1],
      [1, 820, 4],
      [1, 390, 2],
      [2, 820, 2],
      [2, 390, 1],
      [2, 320, 1],
    ]) {
      await page.setViewportSize({ width, height: 800 });
      await enlargeText(page, scale);
      await expect.poll(columns).toBe(count);
      await expect(() => expectNothingClipped(page, `${TILES}, [data-testid=hazards]`)).toPass();
    }
    await expectAccessible(page);
    await page.getByTestId('reading-wind').click();
    await expect(page.getByTestId('rank')).toHaveCount(2);
    await expectNothingClipped(page, '[data-testid=readout], [data-testid=rank]');
    await expectAccessible(page);
  });
}
