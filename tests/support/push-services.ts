import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import http from 'node:http';
import http2 from 'node:http2';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { jwtVerify } from 'jose';

const pem = ({ privateKey }) => privateKey.export({ type: 'pkcs8', format: 'pem' });

/** Local stand-ins for APNs and FCM. They check each request's credentials, and record it. */
export async function startPushServices(folder: string) {
  const apple = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const google = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const state = {
    received: [],
    replies: [] as [status: number, body: object, headers?: object][],
    /** The reply waits for it. */
    onPush: undefined as (() => unknown) | undefined,
  };

  const serve = (isGenuine) => async (request, response) => {
    const body = await text(request);
    if (!(await isGenuine(request, body).catch(() => false)))
      return response.writeHead(403).end('{}');
    if (request.url === '/token') return response.end('{"access_token":"granted"}');
    const [status, reply, headers] = state.replies.shift() ?? [200, {}];
    state.received.push({
      status,
      path: request.url,
      headers: request.headers,
      body: JSON.parse(body),
    });
    await state.onPush?.();
    response.writeHead(status, headers).end(JSON.stringify(reply));
  };
  const apns = http2.createServer(
    serve(async ({ headers }) => {
      const jwt = await jwtVerify(headers.authorization.slice(7), apple.publicKey, {
        issuer: 'TEAM',
      });
      return jwt.protectedHeader.kid === 'KEY';
    }),
  );
  const fcm = http.createServer(
    serve(async ({ url, headers }, body) =>
      url === '/token'
        ? jwtVerify(new URLSearchParams(body).get('assertion'), google.publicKey, {
            issuer: 'sender@project.test',
          })
        : headers.authorization === 'Bearer granted',
    ),
  );
  const [APNS_URL, FCM_URL] = await Promise.all(
    [apns, fcm].map(async (server) => {
      await once(server.listen(0, '127.0.0.1').unref(), 'listening');
      return `http://127.0.0.1:${server.address().port}`;
    }),
  );

  const [APNS_KEY_FILE, FCM_SERVICE_ACCOUNT_FILE] = ['key.p8', 'account.json'].map((name) =>
    path.join(folder, name),
  );
  const account = {
    project_id: 'project',
    client_email: 'sender@project.test',
    private_key: pem(google),
    token_uri: `${FCM_URL}/token`,
  };
  writeFileSync(APNS_KEY_FILE, pem(apple));
  writeFileSync(FCM_SERVICE_ACCOUNT_FILE, `\uFEFF${JSON.stringify(account)}\r\n`);

  const env = {
    APNS_URL,
    APNS_KEY_FILE,
    APNS_KEY_ID: 'KEY',
    APNS_TEAM_ID: 'TEAM',
    APNS_TOPIC: 'app.test',
    FCM_URL,
    FCM_SERVICE_ACCOUNT_FILE,
  };
  return Object.assign(state, { env });
}
