import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import http from 'node:http';
import http2 from 'node:http2';
import type { AddressInfo, Server } from 'node:net';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { jwtVerify } from 'jose';

type Request = http.IncomingMessage | http2.Http2ServerRequest;
type Response = {
  writeHead: (
    status: number,
    headers?: http.OutgoingHttpHeaders,
  ) => { end: (body: string) => unknown };
};

async function listen(server: Server) {
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

const pem = ({ privateKey }: { privateKey: KeyObject }) =>
  privateKey.export({ type: 'pkcs8', format: 'pem' });

/** Local stand-ins for APNs and FCM. They check each request's credentials, and record it. */
export async function startPushServices(folder: string) {
  const apple = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const google = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const state = {
    received: [] as { status: number; path: string; headers: object; body: unknown }[],
    replies: [] as [status: number, body: object, headers?: http.OutgoingHttpHeaders][],
    /** The reply waits for it. */
    onPush: undefined as (() => unknown) | undefined,
  };

  const serve =
    (isGenuine: (request: Request, body: string) => Promise<unknown>) =>
    async (request: Request, response: Response) => {
      const body = await text(request);
      if (!(await isGenuine(request, body).catch(() => false)))
        return response.writeHead(403).end('{}');
      if (request.url === '/token')
        return response.writeHead(200).end('{"access_token":"granted"}');
      const [status, reply, headers] = state.replies.shift() ?? [200, {}];
      state.received.push({
        status,
        path: request.url!,
        headers: request.headers,
        body: JSON.parse(body),
      });
      await state.onPush?.();
      response.writeHead(status, headers).end(JSON.stringify(reply));
    };
  const apns = http2.createServer(
    serve(async ({ headers }) => {
      const jwt = await jwtVerify(headers.authorization!.slice(7), apple.publicKey, {
        issuer: 'TEAM',
      });
      return jwt.protectedHeader.kid === 'KEY';
    }),
  );
  const fcm = http.createServer(
    serve(async ({ url, headers }, body) =>
      url === '/token'
        ? jwtVerify(new URLSearchParams(body).get('assertion')!, google.publicKey, {
            issuer: 'sender@project.test',
          })
        : headers.authorization === 'Bearer granted',
    ),
  );
  const [APNS_URL, FCM_URL] = await Promise.all([listen(apns), listen(fcm)]);

  const APNS_KEY_FILE = path.join(folder, 'key.p8');
  const FCM_SERVICE_ACCOUNT_FILE = path.join(folder, 'account.json');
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
