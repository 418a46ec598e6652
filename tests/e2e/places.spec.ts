import { seed } from '../support/browser';
import { PORTO, TOKYO, UTRECHT } from '../support/weather';

import { expect, test } from './support/fixtures';

const names = (page) =>
  page
    .getByTestId('place')
    .evaluateAll((rows) => rows.map((row) => row.firstChild.ariaLabel.split(',')[0]));

async function drag(page, locator, by, holdMs = 0) {
  const box = await locator.boundingBox();
  const [x, y] = [box.x + box.width * 0.7, box.y + box.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  await page.mouse.move(x + (by.x ?? 0), y + (by.y ?? 0), { steps: 15 });
  await page.waitForTimeout(holdMs);
  await page.mouse.up();
}

test('acceptance 1: with location denied, a search for Porto opens its weather', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Use my location' }).click();
  await page.getByLabel('City name').fill('Porto');
  await page.getByRole('button', { name: 'Porto Porto, Portugal' }).click();

  await expect(page.getByRole('heading', { name: 'Porto' })).toBeVisible();
  await expect(page.getByTestId('day')).toHaveCount(10);
  await page.getByTestId('hour').first().click();
  await expect(page.getByTestId('hour-row')).toHaveCount(48);
});

test('acceptance 4: a swipe deletes the second place, and undo restores it', async ({ page }) => {
  await seed(page, [PORTO, TOKYO, UTRECHT]);
  await page.goto('/places');
  await drag(page, page.getByTestId('place').nth(1), { x: -200 });
  await expect.poll(() => names(page)).toEqual(['Porto', 'Utrecht']);

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect.poll(() => names(page)).toEqual(['Porto', 'Tokyo', 'Utrecht']);
});

test('acceptance 11: a place 0.5 km from a saved one opens the saved one', async ({ page }) => {
  await seed(page, [TOKYO, { ...PORTO, name: 'Ribeira', lat: 41.145 }]);
  await page.goto('/search');
  await page.getByLabel('City name').fill('  pORTO ');
  await page.getByRole('button', { name: 'Porto Porto, Portugal' }).click();

  await expect(page.getByRole('heading', { name: 'Ribeira' })).toBeVisible();
  await page.getByRole('tab', { name: 'Places' }).click();
  await expect.poll(() => names(page)).toEqual(['Tokyo', 'Ribeira']);
});

test('places are reordered by drag and by keyboard, and stay so', async ({ page }) => {
  await seed(page, [PORTO, TOKYO, UTRECHT]);
  await page.goto('/places');
  await drag(page, page.getByLabel('Position of Porto'), { y: 185 }, 500);
  await expect.poll(() => names(page)).toEqual(['Tokyo', 'Utrecht', 'Porto']);

  await page.getByLabel('Position of Tokyo').press('ArrowDown');
  await page.reload();
  await expect.poll(() => names(page)).toEqual(['Utrecht', 'Tokyo', 'Porto']);
});

test('Home swipes to the next place', async ({ page }) => {
  await seed(page, [PORTO, TOKYO]);
  await page.goto('/');
  await drag(page, page.getByTestId('reading-feels-like'), { x: -250 });
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(['Tokyo']);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('of 500 places, only those on screen are fetched', async ({ page, provider }) => {
  await seed(
    page,
    Array.from({ length: 500 }, (_, n) => ({ ...PORTO, name: `P${n}`, lat: n / 10 })),
  );
  await page.goto('/places');
  await expect(page.getByTestId('place').nth(7)).toContainText('AQI');
  expect(provider.requests.length).toBeLessThan(26);
});

test('"Tromso" finds Tromsø', async ({ page }) => {
  await page.goto('/search');
  await page.getByLabel('City name').fill('Tromso');
  await expect(page.getByRole('button', { name: /^Tromsø .*Norway/ })).toBeVisible();
});

test('located at 41.15, −8.61, the place is named Porto', async ({ page, context, provider }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 41.15012, longitude: -8.61034 });
  await page.goto('/');
  await page.getByRole('button', { name: 'Use my location' }).click();

  await expect(page.getByRole('heading', { name: 'Porto' })).toBeVisible();
  await expect(page.getByTestId('day')).toHaveCount(10);
  expect(provider.requests.at(-1).search).toContain('latitude=41.15&longitude=-8.61&');
});
