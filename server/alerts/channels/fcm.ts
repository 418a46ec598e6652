import type { KeyObject } from 'node:crypto';

import { SignJWT } from 'jose';
import { z } from 'zod';

import { ANDROID_CHANNEL } from '@/core/alerts/api';
import { requestJson, TIMEOUT } from '@/core/http';
import { SECOND } from '@/core/time';

import { type Channel, type Outcome, renewingBearer } from './channel';

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

export interface FcmOptions {
  url: string;
  key: KeyObject;
  projectId: string;
  email: string;
  tokenUrl: string;
  now: () => number;
}

/** Its 400 is for any bad message, and names the token by its field or only in words. */
const BAD_TOKEN = /message\.token|not a valid FCM registration token/;

function outcomeOf({ ok, status, headers }: Response, reply: string): Outcome {
  if (ok) return { kind: 'sent' };
  if (reply.includes('UNREGISTERED') || (status === 400 && BAD_TOKEN.test(reply)))
    return { kind: 'gone' };
  const cause = `HTTP ${status} ${/"errorCode"\s*:\s*"(\w+)"/.exec(reply)?.[1] ?? ''}`.trim();
  if (status < 500 && status !== 401 && status !== 429) return { kind: 'refused', cause };
  return { kind: 'failed', cause, wait: Number(headers.get('retry-after')) * SECOND || undefined };
}

export function createFcm({ url, key, projectId, email, tokenUrl, now }: FcmOptions): Channel {
  const bearer = renewingBearer(async () => {
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256' })
      .setIssuer(email)
      .setAudience(tokenUrl)
      .setIssuedAt()
      .setExpirationTime('1h')
      .sign(key);
    const body = new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    });
    const reply = await requestJson(tokenUrl, z.object({ access_token: z.string() }), {
      method: 'POST',
      body,
    });
    return reply.access_token;
  });

  return async (token, { id, title, body, ...subject }, expiresAt) => {
    const message = {
      token,
      android: {
        priority: 'HIGH',
        ttl: `${Math.max(0, Math.round((expiresAt - now()) / SECOND))}s`,
        // An open app drops a message without this. The tag makes a retry replace it.
        notification: { title, body, channel_id: ANDROID_CHANNEL, tag: id },
      },
      // What expo-notifications reads in an open app, and after a tap.
      data: {
        title,
        message: body,
        channelId: ANDROID_CHANNEL,
        tag: id,
        body: JSON.stringify(subject),
      },
    };
    const response = await fetch(`${url}/v1/projects/${projectId}/messages:send`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${await bearer.get()}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify({ message }),
      signal: AbortSignal.timeout(TIMEOUT),
    });
    if (response.status === 401) bearer.expire();
    return outcomeOf(response, await response.text());
  };
}
