import { decode } from 'fast-png';

import { seed } from '../support/browser';
import { PORTO } from '../support/weather';

import { expect, test } from './support/fixtures';

test('the manifest makes the web app installable', async ({ page, request }) => {
  await page.goto('/');
  const reply = await request.get(await page.locator('link[rel=manifest]').getAttribute('href'));
  expect(reply.headers()['content-type']).toContain('application/manifest+json');

  const { icons, ...manifest } = await reply.json();
  expect(manifest).toMatchObject({
    name: await page.title(),
    start_url: '/',
    display: 'standalone',
  });
  expect(icons.map(({ sizes }) => sizes)).toEqual(expect.arrayContaining(['192x192', '512x512']));
  for (const { src, sizes } of icons) {
    const { width, height } = decode(await (await request.get(src)).body());
    expect(`${width}x${height}`).toBe(sizes);
  }
});

test.describe('with its service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('any screen opens while the server hangs', async ({ page, backend }) => {
    await seed(page, [PORTO]);
    await page.goto('/');
    await page.evaluate(() => navigator.serviceWorker.ready);

    // A stopped process still accepts connections, and never answers.
    process.kill(backend.pid, 'SIGSTOP');
    try {
      await page.goto('/places', { waitUntil: 'commit', timeout: 20_000 });
      await expect(page.getByText('Porto').first()).toBeVisible();
    } finally {
      process.kill(backend.pid, 'SIGCONT');
    }
  });
});
