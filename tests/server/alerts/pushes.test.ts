import { expect, test } from 'vitest';

import { HOUR, MINUTE } from '@/core/time';

import { PREFS, spread } from '../../support/alerts';

import {
  clock,
  NOON,
  PORTO,
  push,
  pushRound,
  registered,
  run,
  start,
  titles,
} from './support/worker';

const NO_AIR = { categories: { ...PREFS.categories, poorAir: false } };

const fcmError = (code: number, errorCode: string, message = '') => ({
  error: {
    code,
    message,
    details: [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }],
  },
});

/** The minutes, within the first twenty, at which a push was tried. */
async function minutesTried() {
  const minutes = [];
  await run();
  for (let minute = 0; minute < 20; minute++, clock.now += MINUTE) {
    await pushRound();
    if (push.received.length > minutes.length) minutes.push(minute);
  }
  return minutes;
}

test('APNs gets the shape that the app reads, once', async () => {
  const install = await registered([PORTO], {}, { channel: 'apns', value: 'abc123' });
  await run();
  await run(30 * MINUTE);
  expect(push.received).toMatchObject([
    {
      path: '/3/device/abc123',
      headers: {
        'apns-topic': 'app.test',
        'apns-push-type': 'alert',
        'apns-expiration': `${(NOON + 3 * HOUR) / 1000}`,
      },
      body: {
        aps: { alert: { title: 'Heavy rain · Porto', body: 'Up to 10 mm an hour, from 14:00.' } },
        body: { placeId: 'Porto' },
      },
    },
  ]);
  expect(await install.collect()).toMatchObject({ alerts: [], pushed: true });
});

test('FCM is tried again until it takes the message', async () => {
  push.replies = [
    [503, {}],
    [429, {}],
  ];
  await registered([PORTO], {}, { channel: 'fcm', value: 'a:b' });
  for (let attempt = 0; attempt < 4; attempt++) await run(5 * MINUTE);
  expect(push.received.map(({ status }) => status)).toEqual([503, 429, 200]);
  expect(push.received[2].body.message).toMatchObject({
    token: 'a:b',
    android: { priority: 'HIGH', ttl: '9900s' },
    data: {
      title: 'Heavy rain · Porto',
      channelId: 'weather-alerts',
      body: '{"placeId":"Porto","placeName":"Porto","category":"heavyRain"}',
    },
  });
});

test.each([
  ['apns', 410, { reason: 'Unregistered' }],
  [
    'fcm',
    400,
    fcmError(
      400,
      'INVALID_ARGUMENT',
      'The registration token is not a valid FCM registration token',
    ),
  ],
  ['fcm', 400, { error: { details: [{ fieldViolations: [{ field: 'message.token' }] }] } }],
  ['fcm', 404, { error: { details: [{ errorCode: 'UNREGISTERED' }] } }],
])('a dead %s token is dropped, and the app collects the alert', async (channel, status, body) => {
  push.replies = [[status, body]];
  const install = await registered([PORTO], {}, { channel, value: 'dead' });
  await run();
  expect(await install.collect()).toMatchObject({
    alerts: [{ placeId: 'Porto' }],
    pushed: false,
  });
});

test('FCM gets a notification, since an open Android app drops bare data', async () => {
  const install = await registered([PORTO], {}, { channel: 'fcm', value: 'a:b' });
  await run();
  await run(30 * MINUTE);
  const [{ android, data }, ...repeats] = push.received.map(({ body }) => body.message);
  expect(android.notification).toEqual({
    title: 'Heavy rain · Porto',
    body: 'Up to 10 mm an hour, from 14:00.',
    channel_id: 'weather-alerts',
    tag: data.tag,
  });
  expect([...repeats, ...(await titles(install))]).toEqual([]);
});

test("one install's many pushes go out in turns, and keep no other waiting", async () => {
  await start({ ALERT_CALLS_PER_DAY: '1000000' });
  await registered(spread(150), NO_AIR, { channel: 'apns', value: 'many' });
  await registered([PORTO], NO_AIR, { channel: 'apns', value: 'one' });
  const sentTo = (token) => push.received.filter(({ path }) => path.endsWith(token)).length;
  await run();
  expect([sentTo('many'), sentTo('one')]).toEqual([100, 1]);
  expect(await pushRound()).toBe(true);
  expect([sentTo('many'), sentTo('one')]).toEqual([150, 1]);
});

test('half a set of credentials stops the start', async () => {
  await expect(start({ APNS_TOPIC: '' })).rejects.toThrow('must be set together');
});

test.each([
  ['apns', [400, { reason: 'BadDeviceToken' }], [0]],
  ['apns', [400, { reason: 'DeviceTokenNotForTopic' }], [0]],
  ['apns', [403, { reason: 'InvalidProviderToken' }], [0]],
  ['apns', [413, { reason: 'PayloadTooLarge' }], [0]],
  ['apns', [403, { reason: 'ExpiredProviderToken' }], [0, 1]],
  ['apns', [429, { reason: 'TooManyRequests' }], [0, 1]],
  ['apns', [500, { reason: 'InternalServerError' }], [0, 15]],
  ['apns', [503, { reason: 'ServiceUnavailable' }], [0, 15]],
  ['fcm', [400, fcmError(400, 'INVALID_ARGUMENT', 'Invalid value at message.android.ttl')], [0]],
  ['fcm', [403, fcmError(403, 'SENDER_ID_MISMATCH')], [0]],
  ['fcm', [401, { error: { code: 401, status: 'UNAUTHENTICATED' } }], [0, 1]],
  ['fcm', [500, fcmError(500, 'INTERNAL')], [0, 1]],
  ['fcm', [429, fcmError(429, 'QUOTA_EXCEEDED'), { 'retry-after': '300' }], [0, 5]],
])('after %s answers %j, the tries are at minutes %j', async (channel, reply, minutes) => {
  push.replies = [reply];
  await registered([PORTO], {}, { channel, value: 'abc' });
  expect(await minutesTried()).toEqual(minutes);
});

test.each([
  [400, 'BadDeviceToken', false],
  [503, 'ServiceUnavailable', true],
])(
  "the app collects at once what APNs' %i holds up, and keeps its token",
  async (status, reason, pushed) => {
    push.replies = [[status, { reason }]];
    const install = await registered([PORTO], {}, { channel: 'apns', value: 'abc' });
    await run();
    expect(await install.collect()).toMatchObject({ alerts: [{ placeId: 'Porto' }], pushed });

    await install.put('places', { places: spread(1) });
    await run(MINUTE);
    expect(push.received.at(-1).status).toBe(200);
    expect(await install.collect()).toMatchObject({ alerts: [], pushed: true });
  },
);

test('a second round that starts minutes into a slow one repeats none of its pushes', async () => {
  await registered(spread(46), NO_AIR, { channel: 'apns', value: 'abc' });
  let second;
  push.onPush = () => {
    if (push.received.length === 1) return (clock.now += 50_000);
    if (push.received.length === 21) {
      clock.now += 20_000;
      // Those of the second wave are under way, until the other round has looked at them.
      push.onPush = undefined;
      return (second = pushRound());
    }
  };
  await run();
  await second;
  const ids = push.received.map(({ headers }) => headers['apns-collapse-id']);
  expect([ids.length, new Set(ids).size]).toEqual([46, 46]);
});
