import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { z } from 'zod';

import type { DeviceToken } from '@/core/alerts/api';

import type { Context } from '../../service';
import { type Settings, SetupError } from '../../settings';
import type { Install } from '../database/schema';

import { createApns } from './apns';
import type { Channel } from './channel';
import { createFcm } from './fcm';

export type Channels = Partial<Record<DeviceToken['channel'], Channel>>;

export function channelOf(
  { token }: Pick<Install, 'token'>,
  channels: Channels,
): Channel | undefined {
  return token ? channels[token.channel] : undefined;
}

export function takesPushes(install: Install, channels: Channels): boolean {
  return channelOf(install, channels) !== undefined && !install.isPushRefused;
}

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string().transform((pem) => createPrivateKey(pem)),
  token_uri: z.url(),
});

/** The error never quotes the file, which holds a key. */
function readSecret<Secret>(
  setting: string,
  file: string,
  kind: string,
  parse: (text: string) => Secret,
): Secret {
  try {
    return parse(new TextDecoder().decode(readFileSync(file)));
  } catch {
    throw new SetupError(`${setting} must name a readable ${kind}.`);
  }
}

function apnsOf(settings: Settings): Channel | undefined {
  const {
    APNS_KEY_FILE: file,
    APNS_KEY_ID: keyId,
    APNS_TEAM_ID: teamId,
    APNS_TOPIC: topic,
  } = settings;
  if (!file && !keyId && !teamId && !topic) return undefined;
  if (!file || !keyId || !teamId || !topic) {
    throw new SetupError(
      'APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID and APNS_TOPIC must be set together.',
    );
  }
  const key = readSecret('APNS_KEY_FILE', file, '.p8 key', createPrivateKey);
  return createApns({ url: settings.APNS_URL, key, keyId, teamId, topic });
}

function fcmOf({
  settings: { FCM_SERVICE_ACCOUNT_FILE: file, FCM_URL: url },
  now,
}: Context): Channel | undefined {
  if (!file) return undefined;
  const account = readSecret('FCM_SERVICE_ACCOUNT_FILE', file, 'service account file', (text) =>
    serviceAccountSchema.parse(JSON.parse(text)),
  );
  const {
    project_id: projectId,
    client_email: email,
    private_key: key,
    token_uri: tokenUrl,
  } = account;
  return createFcm({ url, key, projectId, email, tokenUrl, now });
}

/** Only those that the operator has given credentials for. The demo sends nothing. */
export function openChannels(context: Context): Channels {
  return context.demo ? {} : { apns: apnsOf(context.settings), fcm: fcmOf(context) };
}
