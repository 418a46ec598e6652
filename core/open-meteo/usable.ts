import type { Endpoint } from './endpoints';
import { replySchema, unreadable } from './reply';
import { readAirQuality, readSnapshot } from './snapshot';

/** Throws the app's own error for a reply that the app would refuse, so that no cache keeps it. */
export function assertUsable(endpoint: Endpoint, body: unknown, now: number): void {
  // A search without a match is answered by an object with nothing in it.
  if (endpoint === 'search') return;
  const { data: reply } = replySchema.safeParse(body);
  if (!reply) throw unreadable('it is no forecast');
  (endpoint === 'forecast' ? readSnapshot : readAirQuality)(reply, now);
}
