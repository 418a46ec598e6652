import { seed } from '../support/browser';
import { PORTO, TOKYO } from '../support/weather';

import { expect, test } from './support/fixtures';

test.beforeEach(({ page }) => seed(page, [PORTO, TOKYO]));

test("a change of place never shows the other town's weather", async ({ page, provider }) => {
  provider.script.values = (_time, { lon }) => {
    const celsius = lon < 0 ? 11 : 27;
    return { tempC: celsius, feelsC: celsius, dewPointC: celsius };
  };
  await page.goto('/');
  const show = async (name, degrees) => {
    await page.getByRole('button', { name: `Show ${name}` }).click();
    await expect(page.getByTestId('day').last()).toContainText(degrees);
  };
  await show('Tokyo', '27°');

  // Every state of the page is seen, whether or not it lasts until a frame is drawn.
  const states = await page.evaluateHandle(() => {
    const seen = new Set();
    const parts = '[data-testid=hour], [data-testid=day], [data-testid^=reading-]';
    new MutationObserver(() => {
      const text = [...document.querySelectorAll(parts)].map((part) => part.textContent).join();
      const degrees = [...new Set(text.match(/(11|27)°/g))];
      seen.add([document.querySelector('h1').textContent, ...degrees].join(' '));
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
    return seen;
  });
  await show('Porto', '11°');
  await show('Tokyo', '27°');
  expect(await states.evaluate((seen) => [...seen].sort())).toEqual(['Porto 11°', 'Tokyo 27°']);
});

test('on a calm day the first row of tiles shows without scrolling', async ({ page, provider }) => {
  provider.script.values = () => ({
    tempC: 15,
    feelsC: 14,
    windKmh: 10,
    gustKmh: 20,
    code: 2,
    precipMm: 0,
    snowCm: 0,
  });
  await page.goto('/');
  await expect(page.getByTestId('rain-card')).toBeVisible();
  const tile = await page.getByTestId('reading-feels-like').boundingBox();
  const tabs = await page.getByRole('tablist').boundingBox();
  // A phone's status bar and home bar take this much more than a browser's.
  expect(tile.y + tile.height).toBeLessThan(tabs.y - 70);
  await expect(page.getByTestId('hazards')).toHaveCount(0);
});
