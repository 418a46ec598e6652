import type { FastifyBaseLogger } from 'fastify';
import PQueue from 'p-queue';

import type { AlertNotice, Collection } from '@/core/alerts/api';
import { isQuiet } from '@/core/alerts/rules';
import { wordWarning } from '@/core/alerts/wording';
import { MINUTE } from '@/core/time';

import type { Channels } from './channels';
import type { AlertEvent, Install } from './database/schema';
import type { AlertStore } from './store';

const PUSHES_AT_ONCE = 20;
const LONGEST_BACKOFF = 15 * MINUTE;

/** After this many failed pushes, the app may collect the alert too. */
const COLLECTABLE_AFTER = 2;

/** Null while the user's present choices hold the alert back. */
function noticeOf(event: AlertEvent, { prefs, places }: Install, now: number): AlertNotice | null {
  const place = places.find(({ id }) => id === event.placeId);
  if (!place || !prefs?.enabled || !prefs.categories[event.category] || isQuiet(prefs, now))
    return null;
  return { id: event.id, placeId: place.id, ...wordWarning(event, place.name, prefs, now) };
}

/** Sends what is pending. A failure is tried again, ever more slowly, until the weather has passed. */
export async function pushPending(
  store: AlertStore,
  channels: Channels,
  now: number,
  log: FastifyBaseLogger,
): Promise<void> {
  const pushes = (await store.pendingPushes(now)).map(({ event, install }) => async () => {
    const { key, token } = install;
    const send = token && channels[token.channel];
    const notice = noticeOf(event, install, now);
    const retryAt = now + Math.min(LONGEST_BACKOFF, MINUTE * 2 ** event.attempts);
    if (!send || !notice || !(await store.claim(event, retryAt))) return;

    const outcome = await send(token.value, notice, event.end).catch((error: Error) => {
      log.warn(`A push through ${token.channel} failed: ${error.message}`);
    });
    if (outcome === 'sent') await store.markDelivered(key, [event.id], now);
    if (outcome === 'gone') await store.dropToken(key, token);
  });
  await new PQueue({ concurrency: PUSHES_AT_ONCE }).addAll(pushes);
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
  const pushed = install.token !== null && channels[install.token.channel] !== undefined;
  const alerts = (await store.pendingEvents(key, now))
    .filter(({ attempts }) => !pushed || attempts >= COLLECTABLE_AFTER)
    .flatMap((event) => noticeOf(event, install, now) ?? []);
  return { alerts, unwatched: install.unwatched, pushed };
}
