import { HOUR } from '@/core/time';

import { CALM, openAlerts } from '../support/alerts';
import { seed } from '../support/browser';
import { PORTO, TOKYO } from '../support/weather';

import { expect, test } from './support/fixtures';

const SLOW = { timeout: 60_000 };

const toggle = (page, name = 'Weather alerts') => page.getByRole('switch', { name });
const shown = (page) => page.evaluate(() => window.shown.map(({ title }) => title));

/** A headless browser has no notifications of its own. */
function fakeNotifications(page, permission: string) {
  return page.addInitScript((permission) => {
    window.shown = [];
    window.Notification = Object.assign(
      function (title, options) {
        window.shown.push(Object.assign(this, { title, ...options }));
      },
      { permission, requestPermission: async () => permission },
    );
  }, permission);
}

function rainInHourThree(provider) {
  const third = (Math.floor(Date.now() / HOUR) + 3) * HOUR;
  provider.script.values = (time, { lat }) => ({
    ...CALM,
    precipMm: time === third && lat === PORTO.lat ? 10 : 0,
  });
}

/** Changes a choice, and waits until the backend has evaluated it and the app has collected. */
async function evaluateAgain(page, backend) {
  const saved = page.waitForResponse('**/alerts/places', SLOW);
  await toggle(page, /^Snow/).click();
  await saved;
  const since = Date.now();
  await toggle(page, /^Snow/).click();
  const lastRun = async () =>
    Date.parse((await (await fetch(`${backend.url}/health`)).json()).alerts.lastRun);
  await expect.poll(lastRun, SLOW).toBeGreaterThan(since);
  return (await (await page.waitForResponse('**/alerts/collect', SLOW)).json()).alerts;
}

test('acceptance 8: 10 mm in hour 3 gives one notification, and a second run none', async ({
  page,
  provider,
  backend,
}) => {
  await openAlerts(backend);
  rainInHourThree(provider);
  await fakeNotifications(page, 'granted');
  await seed(page, [TOKYO, PORTO]);
  await page.goto('/alerts');
  await toggle(page).click();
  await expect.poll(() => shown(page), SLOW).toEqual(['Heavy rain · Porto']);

  expect(await evaluateAgain(page, backend)).toEqual([]);
  expect(await shown(page)).toHaveLength(1);

  await page.evaluate(() => window.shown[0].onclick());
  await expect(page.getByRole('heading', { name: 'Porto' })).toBeVisible();
});

test.describe('on a phone whose clock shows 23:00', () => {
  const ahead = ((23 - new Date().getUTCHours() + 36) % 24) - 12;
  test.use({ timezoneId: `Etc/GMT${ahead > 0 ? '-' : '+'}${Math.abs(ahead)}` });

  test('acceptance 9: quiet hours from 22:00 to 07:00 hold the notification back', async ({
    page,
    provider,
    backend,
  }) => {
    await openAlerts(backend);
    rainInHourThree(provider);
    await fakeNotifications(page, 'granted');
    await seed(page, [PORTO]);
    await page.goto('/alerts');
    await toggle(page, 'Quiet hours').click();
    await expect(page.getByText(/^(22|07):00$/)).toHaveCount(2);
    await toggle(page).click();

    expect(await evaluateAgain(page, backend)).toEqual([]);
    expect(await shown(page)).toEqual([]);

    await toggle(page, 'Quiet hours').click();
    await expect.poll(() => shown(page), SLOW).toEqual(['Heavy rain · Porto']);
  });
});

test('acceptance 10: with notifications denied, the toggle stays off and says why', async ({
  page,
}) => {
  await fakeNotifications(page, 'denied');
  await seed(page, [PORTO]);
  await page.goto('/alerts');
  await toggle(page).click();
  await expect(page.getByText('notifications are not allowed')).toBeVisible();
  await expect(toggle(page)).not.toBeChecked();
});
