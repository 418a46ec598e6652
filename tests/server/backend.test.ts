import Fastify from 'fastify';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { backendConfigSchema } from '@/core/backend';
import { createOpenMeteo } from '@/core/open-meteo/client';
import { HOUR } from '@/core/time';
import { createBackend } from '@/server/app';
import { readSettings } from '@/server/settings';

import { spawnBackend } from '../support/process';
import { type StandIn, startStandIn } from '../support/stand-in';
import { PORTO } from '../support/weather';

import { tempFolder } from './radar/support/backend';

const KEY = 'paid-secret';
let provider: StandIn;

beforeAll(async () => void (provider = await startStandIn()));
beforeEach(() => void Object.assign(provider, { script: {}, requests: [] }));
afterAll(() => provider.close());

async function start(env = {}, services = {}) {
  const clock = { now: Date.parse('2027-01-06T23:00:00Z') };
  provider.script.now = () => clock.now;
  const logs: string[] = [];
  const { app } = await createBackend({
    settings: readSettings({ DATA_DIR: tempFolder(), OPEN_METEO_URL: provider.url, ...env }),
    services,
    now: () => clock.now,
    logger: { stream: { write: (line) => logs.push(line) } },
  });
  onTestFinished(() => app.close());
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const config = backendConfigSchema.parse((await app.inject('/config')).json());
  const baseUrl = new URL(config.openMeteoUrl, url).href.replace(/\/$/, '');
  /** Open-Meteo as an app of this backend reaches it. */
  const client = createOpenMeteo({
    access: () => ({ baseUrl, geocodingUrl: config.geocodingUrl }),
    now: () => clock.now,
  });
  return { app, client, clock, logs };
}

const startPaid = (env = {}) => start({ OPEN_METEO_API_KEY: KEY, ...env });

test("with a key, the app's calls pass through, cached, and the key stays behind", async () => {
  const { client } = await startPaid();
  const [first, second] = [await client.forecast(PORTO), await client.forecast(PORTO)];
  expect(second.hourly).toEqual(first.hourly);
  expect(provider.requests.map(({ searchParams }) => searchParams.get('apikey'))).toEqual([KEY]);

  provider.script.intercept = () => ({ status: 400, body: { reason: `Bad key ${KEY}` } });
  await expect(client.search('porto')).rejects.toThrow('The weather provider failed: refused');
});

test.each([
  ['forecast?latitude=1&longitude=1', 502],
  ['air-quality?latitude=1&longitude=1', 502],
  ['search?name=porto', 200],
])('the proxy keeps no empty reply to %s', async (request, status) => {
  const { app } = await startPaid();
  provider.script.intercept = () => ({ body: {} });
  expect((await app.inject(`/open-meteo/v1/${request}`)).statusCode).toBe(status);
  provider.script.intercept = undefined;
  expect((await app.inject(`/open-meteo/v1/${request}`)).body).toContain('latitude');
});

test.each([400, 429, 500])(
  "a provider's %i that quotes the key is told without it",
  async (status) => {
    const apiKey = 'paid+secret';
    provider.script.intercept = ({ search }) => ({
      status,
      body: { error: true, reason: `Daily: bad key ${apiKey} in ${search}` },
    });
    const client = createOpenMeteo({ access: () => ({ baseUrl: provider.url, apiKey }) });
    const error = await client.forecast(PORTO).catch((error) => error);
    expect(error).toMatchObject({ status, message: expect.stringContaining('bad key') });
    expect(error.stack).not.toContain('secret');
  },
);

test('the proxy passes on the language of a search, and the wait of a provider over its limit', async () => {
  const { app, client } = await startPaid();
  for (const language of ['pl', 'de', 'pl']) await client.search('porto', { language });
  const languages = provider.requests.map(({ searchParams }) => searchParams.get('language'));
  expect(languages).toEqual(['pl', 'de']);

  provider.script.intercept = () => ({ status: 429, body: { reason: 'Daily API request limit' } });
  const { statusCode, headers } = await app.inject('/open-meteo/v1/search?name=lima');
  expect([statusCode, headers['retry-after']]).toEqual([429, '3600']);
});

test("the proxy's budget counts a forecast as 3.7 calls, lasts a day and outlives a restart", async () => {
  const env = { PROXY_CALLS_PER_DAY: '38', DATA_DIR: tempFolder() };
  const first = await startPaid(env);
  const ask = (app, path: string, latitude: number) =>
    app.inject(`/open-meteo/v1/${path}?latitude=${latitude}&longitude=0`);
  provider.script.intercept = () => ({ status: 503 });
  await ask(first.app, 'forecast', 0);
  provider.script.intercept = undefined;
  for (let call = 0; call < 20; call++) await ask(first.app, 'forecast', call % 10);
  expect((await first.app.inject('/health')).json().proxy).toEqual({ callsToday: 37 });

  const { app, clock } = await startPaid(env);
  const { statusCode, headers } = await ask(app, 'forecast', 10);
  expect([statusCode, headers['retry-after']]).toEqual([429, '3600']);
  expect((await ask(app, 'air-quality', 10)).statusCode).toBe(200);
  expect(provider.requests).toHaveLength(12);
  clock.now += HOUR;
  expect((await ask(app, 'forecast', 10)).statusCode).toBe(200);
});

test.each(['OPEN_METEO_URL', 'GEOCODING_URL'])(
  'a login in %s is used, and never shown',
  async (name) => {
    const guarded = Fastify().get('/v1/search', async ({ headers }, reply) =>
      headers.authorization === `Basic ${btoa('ann:s3cret@')}` ? {} : reply.code(401).send(),
    );
    onTestFinished(() => guarded.close());
    const address = await guarded.listen({ host: '127.0.0.1', port: 0 });
    const { app, client, logs } = await start({
      [name]: address.replace('//', '//ann:s3cret%40@'),
    });
    expect(await client.search('porto')).toEqual([]);

    await guarded.close();
    const urls = ['/config', '/health', '/open-meteo/v1/search?name=lima'];
    const replies = await Promise.all(urls.map((url) => app.inject(url)));
    expect(replies.map(({ statusCode }) => statusCode)).toEqual([200, 200, 502]);
    const shown = replies.map(({ headers, body }) => [headers, body]);
    expect(JSON.stringify([shown, logs])).not.toContain('s3cret');
  },
);

test.each([{}, { OPEN_METEO_API_KEY: KEY }])(
  'search alone goes to GEOCODING_URL, with %o',
  async (env) => {
    const geocoder = await startStandIn();
    onTestFinished(geocoder.close);
    const { client } = await start({ GEOCODING_URL: geocoder.url, ...env });
    await Promise.all([client.search('porto'), client.forecast(PORTO)]);
    const paths = [geocoder, provider].map(({ requests }) => requests.map((url) => url.pathname));
    expect(paths).toEqual([['/v1/search'], ['/v1/forecast']]);
  },
);

test('a request under way is answered while the backend stops', async () => {
  const { app, client } = await startPaid();
  let stopped;
  provider.script.intercept = () => {
    stopped = app.close();
    return { delayMs: 50, body: {} };
  };
  expect(await client.search('porto')).toEqual([]);
  await stopped;
});

test('a damaged service fails /health with its cause, beside the sound ones', async () => {
  const { app } = await start(
    {},
    {
      sound: async () => ({ health: () => ({ age: 1 }) }),
      damaged: async () => ({ health: () => Promise.reject(new Error('Restore the folder.')) }),
    },
  );
  const reply = await app.inject('/health');
  expect([reply.statusCode, reply.json()]).toEqual([
    503,
    { status: 'degraded', sound: { age: 1 }, damaged: { error: 'Restore the folder.' } },
  ]);
});

test('the proxy refuses lists of coordinates, and callers past its rate', async () => {
  const { app } = await startPaid();
  const status = async (query) =>
    (await app.inject(`/open-meteo/v1/air-quality?${query}`)).statusCode;
  expect(await status('latitude=1,2&longitude=1,2')).toBe(400);
  for (let call = 1; call < 240; call++) await status('latitude=1&longitude=1');
  expect(await status('latitude=1&longitude=1')).toBe(429);
  expect(provider.requests).toHaveLength(1);
});

test('replies carry security headers, and errors a message', async () => {
  const { app } = await start({ GEOCODING_URL: 'https://search.test/geo' });
  const reply = await app.inject('/nothing');
  expect([reply.statusCode, reply.json()]).toEqual([404, { message: 'Not found' }]);
  expect(reply.headers['content-security-policy']).toContain(
    `connect-src 'self' ${provider.url} https://search.test`,
  );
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
