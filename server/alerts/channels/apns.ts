import type { KeyObject } from 'node:crypto';
import { once } from 'node:events';
import { type ClientHttp2Session, connect } from 'node:http2';
import { text } from 'node:stream/consumers';

import { SignJWT } from 'jose';

import { TIMEOUT } from '@/core/http';
import { SECOND } from '@/core/time';

import { type Channel, renewingBearer } from './channel';

export interface ApnsOptions {
  url: string;
  key: KeyObject;
  keyId: string;
  teamId: string;
  topic: string;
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
    const reason = /"reason"\s*:\s*"(\w+)"/.exec(await text(request))?.[1];
    if (status === 200) return 'sent';
    if (status === 410) return 'gone';
    if (reason === 'ExpiredProviderToken') bearer.expire();
    throw new Error(`HTTP ${status} ${reason ?? ''}`);
  };
}
