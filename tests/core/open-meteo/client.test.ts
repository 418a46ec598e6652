import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';

import { RequestError } from '@/core/http';
import { createOpenMeteo } from '@/core/open-meteo/client';
import { endpointUrl } from '@/core/open-meteo/endpoints';
import { toSnapshot } from '@/core/open-meteo/snapshot';
import { localTime } from '@/core/time';
import { snapshotSchema } from '@/core/weather/snapshot';

import { forecastReply, PORTO } from '../../support/weather';

const answering = (body: unknown, status = 200, now = () => Date.now()) =>
  createOpenMeteo({
    now,
    fetch: async () =>
      new Response(typeof body === 'string' ? body : JSON.stringify(body), { status }),
  });

const berlin = (offset: number, daily: object) => ({
  utc_offset_seconds: offset,
  timezone: 'Europe/Berlin',
  daily,
});

afterEach(() => void vi.useRealTimers());

test("a daily stamp is dated by the reply's offset, not by the zone", () => {
  const { daily } = toSnapshot(berlin(7200, { time: [1761429600, 1761516000] }), 0);
  expect(daily.date).toEqual(['2025-10-26', '2025-10-27']);
});

test('a label after a clock change is shown by the new clock', () => {
  const reply = berlin(3600, { time: ['2026-03-29'], sunrise: ['2026-03-29T06:50'] });
  const { daily, zone } = toSnapshot(reply, 0);
  expect(localTime(daily.sunrise[0], zone)).toBe('07:50');
});

test("a zone that this device doesn't know falls back on the reply's offset", () => {
  const reply = { ...berlin(19_800, { time: [0] }), timezone: 'Asia/Brand_New' };
  expect(localTime(0, toSnapshot(reply, 0).zone)).toBe('05:30');
});

test('a null stays a null, and spoils nothing else', async () => {
  const { current } = await answering(forecastReply({ uv: null })).forecast(PORTO);
  expect(current).toMatchObject({ uv: null, tempC: 20 });
});

test.each([
  [429, '{"error":true,"reason":"Minutely limit exceeded"}', 'limited', /Minutely/],
  [502, '<html>Bad gateway</html>', 'down', /HTTP 502/],
  [200, '{"latitude":nan}', 'malformed', /not JSON/],
  [200, '{"hourly":{"time":[1,Unexpected error while streaming data:', 'malformed', /not JSON/],
  [200, '', 'malformed', /not JSON/],
  [200, '{}', 'malformed', /utc_offset_seconds/],
])('HTTP %i with %j fails as %s', async (status, body, failure, message) => {
  await expect(answering(body, status).forecast(PORTO)).rejects.toMatchObject({
    failure,
    message: expect.stringMatching(message),
  });
});

test.each([
  ['Minutely API request limit exceeded.', '2026-06-10T09:21Z'],
  ['Hourly API request limit exceeded.', '2026-06-10T10:00Z'],
  ['Daily API request limit exceeded.', '2026-06-11T00:00Z'],
])('"%s" lasts until %s', async (reason, reset) => {
  vi.useFakeTimers({ now: Date.parse('2026-06-10T09:20:30Z'), toFake: ['Date'] });
  await expect(answering({ error: true, reason }, 429).forecast(PORTO)).rejects.toMatchObject({
    failure: 'limited',
    retryAt: Date.parse(reset),
  });
});

test.each([
  ['120', Date.parse('2026-06-10T09:02Z')],
  ['Wed, 10 Jun 2026 11:00:00 GMT', Date.parse('2026-06-10T11:00Z')],
  ['soon', undefined],
])("a proxy's Retry-After of %j is kept", async (wait, retryAt) => {
  vi.useFakeTimers({ now: Date.parse('2026-06-10T09:00Z'), toFake: ['Date'] });
  const fetch = async () => new Response('{}', { status: 429, headers: { 'Retry-After': wait } });
  await expect(createOpenMeteo({ fetch }).forecast(PORTO)).rejects.toMatchObject({ retryAt });
});

test('any damage to a reply gives a storable snapshot or a clear error', async () => {
  const good = forecastReply({}, { now: Date.parse('2026-06-10'), zone: 'Europe/Lisbon' });
  const paths = Object.entries(good).flatMap(([key, value]) =>
    typeof value === 'object'
      ? [
          [key],
          ...Object.keys(value).flatMap((name) => [
            [key, name],
            [key, name, 0],
          ]),
        ]
      : [[key]],
  );
  const junk = fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.constantFrom(1e300, -1, '2026-13-45'));
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...paths), junk, async (path, value) => {
      const reply = structuredClone(good);
      Object(path.slice(0, -1).reduce((node, key) => node[key], reply))[path.at(-1)] = value;
      const result = await answering(reply, 200, () => Date.parse('2026-06-10'))
        .forecast(PORTO)
        .catch((error) => error);
      expect(result instanceof RequestError || snapshotSchema.safeParse(result).success).toBe(true);
    }),
  );
});

test('four requests run at once, and an urgent one goes next', async () => {
  const started: string[] = [];
  const finish: (() => void)[] = [];
  const client = createOpenMeteo({
    fetch: (url) => {
      started.push(new URL(url).searchParams.get('name'));
      return new Promise((resolve) => finish.push(() => resolve(new Response('{}'))));
    },
  });
  const searches = [...'abcdef'].map((name) => client.search(name, { urgent: name === 'f' }));
  await vi.waitFor(() => expect(started).toEqual([...'abcd']));

  for (let done = 0; done < searches.length; done++) await vi.waitFor(() => finish[done]());
  await Promise.all(searches);
  expect(started).toEqual([...'abcdfe']);
});

test.each([
  ['after 10 seconds', 'timeout'],
  ['when its caller leaves', 'unreachable'],
])('a request is given up %s', async (_, failure) => {
  // Node's own timeout signal ignores faked timers.
  const [timeout, caller] = [new AbortController(), new AbortController()];
  const timeoutAfter = vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(timeout.signal);
  const hang = (_, { signal }) =>
    new Promise((_, reject) => {
      signal.onabort = reject;
      (failure === 'timeout' ? timeout : caller).abort();
    });
  const request = createOpenMeteo({ fetch: hang }).forecast(PORTO, { signal: caller.signal });
  await expect(request).rejects.toMatchObject({ failure });
  expect(timeoutAfter).toHaveBeenLastCalledWith(10_000);
});

test('a search is sent as text, however it was typed', async () => {
  const fetch = vi.fn(async () => new Response('{}'));
  await createOpenMeteo({ fetch }).search('  SA\u0303O   Paulo&count=0\n');
  const query = Object.fromEntries(new URL(fetch.mock.calls[0][0]).searchParams);
  expect(query).toEqual({ name: 'são paulo&count=0', count: '10' });
});

test('an unreadable search row costs only itself, and a missing coordinate is zero', async () => {
  const results = [{ name: 7 }, { name: 'Greenwich', latitude: 51.48 }];
  expect(await answering({ results }).search('gr')).toMatchObject([{ name: 'Greenwich', lon: 0 }]);
});

test('a batch with a forecast missing is refused', async () => {
  const batch = answering([forecastReply()]).batch('forecast', [PORTO, PORTO], {});
  await expect(batch).rejects.toThrow('1 forecasts for 2 coordinates');
});

test('a key selects the paid hosts', () => {
  expect(endpointUrl('airQuality', {}, { apiKey: 'k' })).toBe(
    'https://customer-air-quality-api.open-meteo.com/v1/air-quality?apikey=k',
  );
});
