import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';

import { createOpenMeteo } from '@/core/open-meteo/client';
import { createBackend } from '@/server/app';
import { readSettings } from '@/server/settings';

import { spawnBackend } from '../support/process';
import { type StandIn, startStandIn } from '../support/stand-in';
import { PORTO } from '../support/weather';

const KEY = 'paid-secret';
let provider: StandIn;

beforeAll(async () => void (provider = await startStandIn()));
beforeEach(() => void Object.assign(provider, { script: {}, requests: [] }));
afterAll(() => provider.close());

async function paidBackend() {
  const settings = readSettings({ OPEN_METEO_URL: provider.url, OPEN_METEO_API_KEY: KEY });
  return (await createBackend({ settings, services: {} })).app;
}

test.each([
  [{ PORT: 'eighty' }, 'PORT must be a whole number from 0 to 65535.'],
  [{ OPEN_METEO_URL: 'example.org' }, 'OPEN_METEO_URL must be an http(s) address.'],
  [{ DATABASE_URL: 'mysql://db/x' }, 'DATABASE_URL must be a postgres:// address.'],
])('%o is refused in one line', (env, message) => {
  expect(() => readSettings(env)).toThrow(message);
});

test('settings are read as people type them', () => {
  const env = { PORT: ' 90\r', HOST: '', RADAR_FEEDS: 'a , b,', PUBLIC_URL: 'https://cdn.test/' };
  expect(readSettings(env)).toMatchObject({
    PORT: 90,
    HOST: '127.0.0.1',
    RADAR_FEEDS: ['a', 'b'],
    PUBLIC_URL: 'https://cdn.test',
  });
});

test("with a key, the app's calls pass through, cached, and the key stays behind", async () => {
  const app = await paidBackend();
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const { openMeteoUrl } = (await app.inject('/config')).json();
  const client = createOpenMeteo({ access: () => ({ baseUrl: url + openMeteoUrl }) });

  const [first, second] = [await client.forecast(PORTO), await client.forecast(PORTO)];
  expect(second.hourly).toEqual(first.hourly);
  expect(provider.requests.map(({ searchParams }) => searchParams.get('apikey'))).toEqual([KEY]);

  provider.script.intercept = () => ({ status: 400, body: { reason: `Bad key ${KEY}` } });
  await expect(client.search('porto')).rejects.toThrow('The weather provider failed: refused');
  await app.close();
});

test('the proxy refuses lists of coordinates, and callers past its rate', async () => {
  const app = await paidBackend();
  const status = async (query) =>
    (await app.inject(`/open-meteo/v1/air-quality?${query}`)).statusCode;
  expect(await status('latitude=1,2&longitude=1,2')).toBe(400);
  for (let call = 1; call < 240; call++) await status('latitude=1&longitude=1');
  expect(await status('latitude=1&longitude=1')).toBe(429);
  expect(provider.requests).toHaveLength(1);
});

test('replies carry security headers, and errors a message', async () => {
  const reply = await (await paidBackend()).inject('/nothing');
  expect([reply.statusCode, reply.json()]).toEqual([404, { message: 'Not found' }]);
  expect(reply.headers['content-security-policy']).toContain(`connect-src 'self' ${provider.url}`);
});

test('without Open-Meteo it names the demo, keeps serving and stops cleanly', async () => {
  provider.script.intercept = () => ({ status: 503 });
  const backend = await spawnBackend('serve', { OPEN_METEO_URL: provider.url });
  await vi.waitFor(() => expect(backend.output()).toContain('npm run demo'), 10_000);
  expect(await (await fetch(`${backend.url}/health`)).json()).toMatchObject({ status: 'ok' });

  const PORT = new URL(backend.url).port;
  await expect(spawnBackend('demo', { PORT })).rejects.toThrow(/^Can't listen .* EADDRINUSE\.\n$/);
  expect(await backend.stop()).toBe(0);
});
