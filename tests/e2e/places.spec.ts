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

const numbered = (count) =>
  Array.from({ length: count }, (_, n) => ({ ...PORTO, name: `P${n}`, lat: n / 10 }));

test('a grip drags at once, and a row dropped exactly on its slot is saved', async ({ page }) => {
  await seed(page, [PORTO, TOKYO, UTRECHT]);
  await page.goto('/places');
  await expect(page.getByTestId('place').nth(2)).toContainText('AQI');
  const tops = () =>
    page
      .getByTestId('place')
      .evaluateAll((rows) => rows.map((row) => row.getBoundingClientRect().y));
  const slots = await tops();
  const grip = await page.getByLabel('Position of Porto').boundingBox();
  const [x, y] = [grip.x + 20, grip.y + 20];

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y + 60, { steps: 6 });
  await expect.poll(async () => (await tops())[0]).toBeGreaterThan(slots[0] + 10);
  // The lifted row is enlarged about its middle.
  const lifted = await page.getByLabel('Position of Porto').boundingBox();
  const moved = Math.round(lifted.y + lifted.height / 2 - (grip.y + grip.height / 2));
  await page.mouse.move(x, y + 60 + (slots[1] - slots[0] - moved), { steps: 4 });
  await page.mouse.up();

  await expect.poll(() => names(page)).toEqual(['Tokyo', 'Porto', 'Utrecht']);
  await expect.poll(tops).toEqual(slots);
  await page.reload();
  await expect.poll(() => names(page)).toEqual(['Tokyo', 'Porto', 'Utrecht']);
});

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('a grip drags at once, and the rest of a row scrolls', async ({ page, context }) => {
    await seed(page, numbered(20));
    await page.goto('/places');
    const browser = await context.newCDPSession(page);
    const swipe = async (locator, yDistance) => {
      const { x, y } = await locator.boundingBox();
      const touch = (type, touchPoints) =>
        browser.send('Input.dispatchTouchEvent', { type, touchPoints });
      await touch('touchStart', [{ x: x + 20, y: y + 30 }]);
      for (let step = 1; step <= 20; step++) {
        await touch('touchMove', [{ x: x + 20, y: y + 30 + (yDistance * step) / 20 }]);
      }
      await touch('touchEnd', []);
    };

    await swipe(page.getByLabel('Position of P0'), 190);
    await expect.poll(async () => (await names(page)).slice(0, 3)).toEqual(['P1', 'P2', 'P0']);

    await swipe(page.getByTestId('place').nth(5), -300);
    await expect(page.getByText('P1', { exact: true })).not.toBeInViewport();
  });
});

test('a slow tap opens a place', async ({ page }) => {
  await seed(page, [PORTO, TOKYO]);
  await page.goto('/places');
  await page.getByTestId('place').nth(1).click({ delay: 300 });
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(['Tokyo']);
});

test('a long list scrolls while a row is held at its edge', async ({ page }) => {
  await seed(page, numbered(15));
  await page.goto('/places');
  const grip = page.getByLabel('Position of P1', { exact: true });
  await grip.hover();
  const [from, bar] = [await grip.boundingBox(), await page.getByRole('tablist').boundingBox()];
  await page.mouse.down();
  // The list takes its direction from the pointer's speed, which reads as none between moves that
  // come far apart. So each has the time of a real hand, however busy the machine.
  const input = await page.context().newCDPSession(page);
  const start = Date.now() / 1000;
  for (let step = 1; step <= 30; step++) {
    await input.send('Input.dispatchMouseEvent', {
      type: 'mouseMoved',
      button: 'left',
      buttons: 1,
      x: 350,
      y: from.y + from.height / 2 + ((bar.y - 20 - from.y - from.height / 2) * step) / 30,
      timestamp: start + step * 0.008,
    });
  }
  // The last row, since any other could scroll past between two looks.
  await expect(page.getByText('P14', { exact: true })).toBeInViewport({ timeout: 60_000 });
  await page.mouse.move(350, bar.y - 20);
  await page.mouse.up();

  const order = (id) =>
    page.evaluate((id) => JSON.parse(localStorage.getItem(`place:${id}`)).data.order, id);
  await expect.poll(() => order('p1')).toBeGreaterThan(10);
});

test('a double click on a bin deletes one place', async ({ page }) => {
  await seed(page, [PORTO, TOKYO, UTRECHT]);
  await page.goto('/places');
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('button', { name: 'Delete Porto' }).dblclick();
  await expect(page.getByText('Porto deleted')).toBeVisible();
  expect(await names(page)).toEqual(['Tokyo', 'Utrecht']);
});

test('Home swipes to the next place', async ({ page }) => {
  await seed(page, [PORTO, TOKYO]);
  await page.goto('/');
  await drag(page, page.getByTestId('reading-feels-like'), { x: -250 });
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(['Tokyo']);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('of 500 places, only those on screen are fetched', async ({ page, provider }) => {
  await seed(page, numbered(500));
  await page.goto('/places');
  await expect(page.getByTestId('place').nth(7)).toContainText('AQI');
  expect(provider.requests.length).toBeLessThan(26);
});

test('towns are found as people type them', async ({ page }) => {
  await page.goto('/search');
  for (const [typed, found] of [
    ['Tromso', /^Tromsø .*Norway/],
    ['Paris France', /^Paris .*France/],
    ['London UK', /^London England/],
    ['Austin TX', /^Austin Texas/],
    ['St Louis', /^St\. Louis Missouri/],
  ] as const) {
    await page.getByLabel('City name').fill(typed);
    await expect(page.getByRole('button', { name: found }).first()).toBeVisible();
  }
});

test.describe('on a Polish device', () => {
  test.use({ locale: 'pl-PL' });

  test('"Warszawa" is found', async ({ page }) => {
    await page.goto('/search');
    await page.getByLabel('City name').fill('Warszawa');
    await expect(page.getByRole('button', { name: /^Warsaw .*Poland/ })).toBeVisible();
  });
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
