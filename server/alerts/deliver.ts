import type { FastifyBaseLogger } from 'fastify';
import PQueue from 'p-queue';

import type { AlertNotice, Collection } from '@/core/alerts/api';
import { isQuiet } from '@/core/alerts/rules';
import { wordWarning } from '@/core/alerts/wording';
import { MINUTE } from '@/core/time';

import { isAbout } from './areas';
import { channelOf, type Channels, takesPushes } from './channels';
import type { Outcome } from './channels/channel';
import type { AlertEvent, Install } from './database/schema';
import type { AlertStore } from './store';

const PUSHES_AT_ONCE = 20;
/** Longer than a push can take, so that no other round sends one that is under way. */
const FIRST_BACKOFF = MINUTE;
const LONGEST_BACKOFF = 15 * MINUTE;
const NEVER = Number.MAX_SAFE_INTEGER;

/** For one install in one round, so that it can keep no other waiting. */
const PUSHES_PER_TURN = 100;

/** A push that has failed twice, or must wait long, shouldn't keep the alert from an app that asks. */
function isHeldUp({ attempts, nextTryAt }: AlertEvent, now: number): boolean {
  return attempts >= 2 || nextTryAt > now + FIRST_BACKOFF;
}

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
  { installs, events }: AlertStore,
  channels: Channels,
  now: () => number,
  log: FastifyBaseLogger,
): Promise<boolean> {
  const pushes = new PQueue({ concurrency: PUSHES_AT_ONCE });

  async function push(install: Install, event: AlertEvent, notice: AlertNotice): Promise<void> {
    const { key, token } = install;
    const send = channelOf(install, channels);
    const backoff = Math.min(LONGEST_BACKOFF, FIRST_BACKOFF * 2 ** event.attempts);
    if (!token || !send || !(await events.claim(event, now() + backoff))) return;
    const outcome = await send(token.value, notice, event.end).catch((error: Error): Outcome => ({
      kind: 'failed',
      cause: error.message,
    }));
    switch (outcome.kind) {
      case 'sent':
        await events.markDelivered(key, [event.id], now());
        if (install.isPushRefused) await installs.judgeToken(key, token, { isPushRefused: false });
        return;
      case 'gone':
        return installs.judgeToken(key, token, { token: null });
      case 'refused':
        log.error(`${token.channel} refused a push: ${outcome.cause}. Check its settings.`);
        await events.postpone(event, NEVER);
        return installs.judgeToken(key, token, { isPushRefused: true });
      case 'failed':
        log.warn(`A push through ${token.channel} failed: ${outcome.cause}`);
        if (outcome.wait) await events.postpone(event, now() + Math.max(backoff, outcome.wait));
    }
  }

  async function takeTurn(key: string): Promise<'more' | 'done'> {
    const install = await installs.find(key);
    if (!install) return 'done';
    const due = deliverable(await events.duePushes(key, now(), PUSHES_PER_TURN), install, now());
    await pushes.addAll(due.map((alert) => () => push(install, ...alert)));
    return due.length === PUSHES_PER_TURN ? 'more' : 'done';
  }

  const turns = (await events.installsToPush(now()))
    .filter((each) => channelOf(each, channels) && each.prefs && !isQuiet(each.prefs, now()))
    .map(
      ({ key }) =>
        () =>
          takeTurn(key),
    );
  return !(await new PQueue({ concurrency: PUSHES_AT_ONCE }).addAll(turns)).includes('more');
}

/** What an app that asks should show. An alert stays pending until the app confirms it. */
export async function collect(
  { installs, events, runs }: AlertStore,
  channels: Channels,
  key: string,
  shown: string[],
  now: number,
): Promise<Collection> {
  const install = await installs.find(key);
  if (!install) return { alerts: [], unwatched: [], pushed: false, uncheckedSince: null };
  await events.markDelivered(key, shown, now);
  await installs.markSeen(install, now);
  const pending = (await events.pending(key, now)).filter(
    (event) => !channelOf(install, channels) || isHeldUp(event, now),
  );
  return {
    alerts: deliverable(pending, install, now).map(([, notice]) => notice),
    unwatched: install.unwatched,
    pushed: takesPushes(install, channels),
    uncheckedSince: await runs.uncheckedSince(now),
  };
}
