import { seed } from '../support/browser';

import { expect, test } from './support/fixtures';
import { AT_SEA, serveRadar } from './support/rain';

/** How many lines the text takes, as it is laid out. */
const linesOf = (text) =>
  text.evaluate((element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    return new Set([...range.getClientRects()].map(({ top }) => Math.round(top))).size;
  });

test('the longest headline keeps to one line at 320 points, on Home and on the map', async ({
  page,
  provider,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await seed(page, [AT_SEA]);
  provider.script.values = () => ({
    code: 56,
    precipMm: 0.2,
    precipProbPct: 40,
    tempC: -2,
    humidityPct: 95,
  });
  await serveRadar(page, { rate: (minutes) => (minutes >= 45 ? 0.3 : 0) });
  await page.goto('/');
  const longest = /^Freezing drizzle in about \d\d min$/;

  await expect(page.getByTestId('rain-headline')).toHaveText(longest);
  await page.evaluate(() => document.fonts.ready);
  expect(await linesOf(page.getByTestId('rain-headline'))).toBe(1);

  await page.getByTestId('rain-card').click();
  await expect(page.getByTestId('rain-sentence')).toHaveText(longest);
  expect(await linesOf(page.getByTestId('rain-sentence'))).toBe(1);
});
