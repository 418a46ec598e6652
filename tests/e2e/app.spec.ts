import { enlargeText, seed } from '../support/browser';
import { PORTO, TOKYO } from '../support/weather';

import { expectAccessible, expectNothingClipped } from './support/audits';
import { expect, test } from './support/fixtures';

const today = new Date().toLocaleDateString('sv-SE', { timeZone: PORTO.timezone });

/** Each route, with something that shows once it has loaded. */
const SCREENS = {
  '/': 'PM2.5',
  '/places': 'AQI',
  '/settings': 'Clear cache',
  '/search': 'two letters',
  '/alerts': 'Weather alerts',
  '/hourly/p0': 'Feels like',
  [`/day/p0/${today}`]: 'Sunrise',
};

test.describe('with its service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance 5: launched offline, Home shows cached data and the chip', async ({
    page,
    context,
    provider,
  }) => {
    provider.script.values = () => ({ tempC: 17 });
    await seed(page, [PORTO]);
    await page.goto('/');
    await expect(page.getByTestId('current-temperature')).toHaveText('17°');
    await page.evaluate(() => navigator.serviceWorker.ready);

    await context.setOffline(true);
    await page.reload();
    await expect(page.getByTestId('current-temperature')).toHaveText('17°');
    await expect(page.getByText(/^Updated \d\d:\d\d · offline$/)).toBeVisible();

    await context.setOffline(false);
    await expect(page.getByText(/offline/)).toBeHidden();
  });
});

test('acceptance 7: an AQI of 160 shows the unhealthy band', async ({ page, provider }) => {
  provider.script.values = () => ({ usAqi: 160 });
  await seed(page, [PORTO]);
  await page.goto('/');
  await expect(page.getByTestId('air-quality')).toContainText('160Unhealthy');
  await expect(page.getByTestId('aqi-badge')).toHaveCSS('background-color', 'rgb(255, 0, 0)');
});

test('acceptance 12: after a relaunch, the dark theme is on every screen', async ({ page }) => {
  await seed(page, [PORTO, TOKYO]);
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Dark' }).click();

  for (const [route, content] of Object.entries({ ...SCREENS, '/radar': 'Now' })) {
    await page.goto(route);
    await expect(page.getByText(content).first()).toBeAttached();
    const grounds = await page
      .locator('html, div')
      .evaluateAll((all) =>
        all
          .filter((one) => one.clientWidth > 200)
          .map((one) => getComputedStyle(one).backgroundColor),
      );
    expect(grounds, route).toContain('rgb(10, 25, 54)');
    expect(grounds, route).not.toContain('rgb(244, 238, 227)');
    expect(grounds, route).not.toContain('rgb(255, 255, 255)');
  }
});

test.describe('in an American browser', () => {
  test.use({ locale: 'en-US', timezoneId: 'America/Chicago' });

  test('a new install starts in its units', async ({ page }) => {
    await page.goto('/');
    await page.getByRole('button', { name: 'Search a city' }).click();
    await page.getByRole('textbox').or(page.getByRole('searchbox')).fill('Porto');
    await page
      .getByRole('button', { name: /^Porto\b/ })
      .first()
      .click();
    await page.getByRole('tab', { name: 'Settings' }).click();
    for (const name of ['°F', 'mph', 'inHg', 'miles, in', '24-hour']) {
      await expect(page.getByRole('radio', { name })).toBeChecked();
    }
  });
});

test('a dark relaunch is dark before the app has loaded', async ({ page }) => {
  await seed(page, [PORTO], { settings: { theme: 'dark' } });
  await page.route('**/_expo/**', (route) => route.abort());
  await page.goto('/');
  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(10, 25, 54)');
});

test('a failed refresh keeps the weather and shows a toast', async ({ page, provider }) => {
  await seed(page, [PORTO]);
  await page.goto('/');
  await expect(page.getByTestId('day')).toHaveCount(10);
  provider.script.intercept = () => ({ status: 503 });
  await page.getByRole('button', { name: 'Refresh' }).click();
  await expect(page.getByText("Couldn't update the weather")).toBeInViewport();
  await expect(page.getByTestId('day')).toHaveCount(10);
});

test('every screen is accessible, and fits 320 points at 200% text', async ({ page }) => {
  await seed(page, [PORTO, TOKYO]);
  await page.setViewportSize({ width: 320, height: 640 });
  for (const [route, content] of Object.entries(SCREENS)) {
    await page.goto(route);
    await expect(page.getByText(content).first()).toBeAttached();
    await enlargeText(page);
    await expectAccessible(page);
    await expectNothingClipped(
      page,
      '[role=radio], [role=tab], [role=switch], [data-testid=day], [data-testid=place], [data-testid=hour-row]',
    );
  }
});

test('a link to an unknown place, date or page leads back Home', async ({ page }) => {
  await seed(page, [PORTO]);
  for (const route of ['/hourly/gone', '/day/p0/2026-02-30', '/day/p0/1999-01-01', '/nowhere']) {
    await page.goto(route);
    await expect(page.getByText(/Nothing to show here|No forecast for this day/)).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByRole('heading', { name: 'Porto' })).toBeVisible();
  }
});
