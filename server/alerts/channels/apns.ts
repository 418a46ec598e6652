import type { KeyObject } from 'node:crypto';
import { once } from 'node:events';
import { type ClientHttp2Session, connect } from 'node:http2';
import { text } from 'node:stream/consumers';

import { SignJWT } from 'jose';

import { TIMEOUT } from '@/core/http';
import { MINUTE, SECOND } from '@/core/time';

import { type Channel, type Outcome, renewingBearer } from './channel';

export interface ApnsOptions {
  url: string;
  key: KeyObject;
  keyId: string;
  teamId: string;
  topic: string;
}

/** As Apple asks. */
const WAIT_AFTER_OUTAGE = 15 * MINUTE;

const PASSING_REASONS = ['ExpiredProviderToken', 'IdleTimeout'];

function outcomeOf(status: number, reason: string): Outcome {
  const cause = `HTTP ${status} ${reason}`.trim();
  if (status === 200) return { kind: 'sent' };
  if (status === 410) return { kind: 'gone' };
  if (status >= 500) return { kind: 'failed', cause, wait: WAIT_AFTER_OUTAGE };
  // BadDeviceToken is also what every token gets from the wrong host, so it drops none.
  return { kind: status === 429 || PASSING_REASONS.includes(reason) ? 'failed' : 'refused', cause };
}

export function createApns({ url, key, keyId, teamId, topic }: ApnsOptions): Channel {
  const bearer = renewingBearer(() =>
    new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuer(teamId)
      .setIssuedAt()
      .sign(key),
  );
  let session: ClientHttp2Session | undefined;

  function openSession(): ClientHttp2Session {
    if (!session || session.closed || session.destroyed) {
      // A session's error reaches its requests too, and is reported there.
      session = connect(url).on('error', () => {});
      session.unref();
    }
    return session;
  }

  return async (token, { id, title, body, ...subject }, expiresAt) => {
    const headers = {
      ':method': 'POST',
      ':path': `/3/device/${token}`,
      authorization: `bearer ${await bearer.get()}`,
      'apns-topic': topic,
      'apns-push-type': 'alert',
      'apns-priority': '10',
      'apns-expiration': Math.round(expiresAt / SECOND),
      // A retry after a lost reply then replaces the notification instead of repeating it.
      'apns-collapse-id': id,
    };
    const used = openSession();
    const request = used.request(headers, { signal: AbortSignal.timeout(TIMEOUT) });
    // expo-notifications hands the app only what stands under `body`.
    request.end(
      JSON.stringify({ aps: { alert: { title, body }, sound: 'default' }, body: subject }),
    );

    const [{ ':status': status }] = await once(request, 'response').catch((error: Error) => {
      used.destroy();
      throw error;
    });
    const reason = /"reason"\s*:\s*"(\w+)"/.exec(await text(request))?.[1] ?? '';
    if (reason === 'ExpiredProviderToken') bearer.expire();
    return outcomeOf(status, reason);
  };
}
