import type { FastifyBaseLogger } from 'fastify';
import PQueue from 'p-queue';

import type { AlertNotice, Collection } from '@/core/alerts/api';
import { isQuiet } from '@/core/alerts/rules';
import { wordWarning } from '@/core/alerts/wording';
import { MINUTE } from '@/core/time';

import { isAbout } from './areas';
import type { Channels } from './channels';
import type { AlertEvent, Install } from './database/schema';
import type { AlertStore } from './store';

const PUSHES_AT_ONCE = 20;
const LONGEST_BACKOFF = 15 * MINUTE;

/** For one install in one round, so that it can keep no other waiting. */
const PUSHES_PER_TURN = 100;

/** After this many failed pushes, the app may collect the alert too. */
const COLLECTABLE_AFTER = 2;

/** Words the alerts that the user still wants, for the places that are still where they were. */
function deliverable(
  events: AlertEvent[],
  { prefs, places }: Install,
  now: number,
): [AlertEvent, AlertNotice][] {
  if (!prefs?.enabled || isQuiet(prefs, now)) return [];
  const placesById = new Map(places.map((place) => [place.id, place]));
  return events.flatMap((event): [AlertEvent, AlertNotice][] => {
    const { id, placeId, category } = event;
    const place = placesById.get(placeId);
    if (!place || !isAbout(event, place) || !prefs.categories[category]) return [];
    const words = wordWarning(event, place.name, prefs, now);
    return [[event, { id, placeId, placeName: place.name, category, ...words }]];
  });
}

/**
 * Gives each install a turn. False when some have more to send. A failure is tried again, ever
 * more slowly, until the weather has passed.
 */
export async function pushPending(
  store: AlertStore,
  channels: Channels,
  now: number,
  log: FastifyBaseLogger,
): Promise<boolean> {
  const pushes = new PQueue({ concurrency: PUSHES_AT_ONCE });

  async function push(
    { key, token }: Install,
    event: AlertEvent,
    notice: AlertNotice,
  ): Promise<void> {
    const send = token && channels[token.channel];
    const retryAt = now + Math.min(LONGEST_BACKOFF, MINUTE * 2 ** event.attempts);
    if (!send || !(await store.claim(event, retryAt))) return;
    const outcome = await send(token.value, notice, event.end).catch((error: Error) => {
      log.warn(`A push through ${token.channel} failed: ${error.message}`);
    });
    if (outcome === 'sent') await store.markDelivered(key, [event.id], now);
    if (outcome === 'gone') await store.dropToken(key, token);
  }

  async function takeTurn(key: string): Promise<'more' | 'done'> {
    const install = await store.findInstall(key);
    if (!install) return 'done';
    const due = deliverable(await store.duePushes(key, now, PUSHES_PER_TURN), install, now);
    await pushes.addAll(due.map((alert) => () => push(install, ...alert)));
    return due.length === PUSHES_PER_TURN ? 'more' : 'done';
  }

  const turns = (await store.installsToPush(now))
    .filter(({ token, prefs }) => token && channels[token.channel] && prefs && !isQuiet(prefs, now))
    .map(
      ({ key }) =>
        () =>
          takeTurn(key),
    );
  return !(await new PQueue({ concurrency: PUSHES_AT_ONCE }).addAll(turns)).includes('more');
}

/** What an app that asks should show. An alert stays pending until the app confirms it. */
export async function collect(
  store: AlertStore,
  channels: Channels,
  key: string,
  shown: string[],
  now: number,
): Promise<Collection> {
  const install = await store.findInstall(key);
  if (!install) return { alerts: [], unwatched: [], pushed: false };
  await store.markDelivered(key, shown, now);
  await store.markSeen(install, now);
  const pushed = install.token !== null && channels[install.token.channel] !== undefined;
  const events = (await store.pendingEvents(key, now)).filter(
    ({ attempts }) => !pushed || attempts >= COLLECTABLE_AFTER,
  );
  const alerts = deliverable(events, install, now).map(([, notice]) => notice);
  return { alerts, unwatched: install.unwatched, pushed };
}
