/** Fetches from a provider. No error quotes an address, which could hold a password or a key. */

import { MINUTE } from '@/core/time';

import { fetchWithLogin } from '../../../logins';
import { checkFileSize } from '../../limits';

const DOWNLOAD_TIMEOUT = MINUTE;

export class RefusedDownload extends Error {
  constructor(readonly status: number) {
    const isRedirect = status >= 300 && status < 400;
    super(`the server answered ${status}${isRedirect ? ', and redirects are not followed' : ''}`);
  }
}

async function readBody({ ok, status, headers, body }: Response): Promise<Buffer> {
  if (!ok) throw new RefusedDownload(status);
  checkFileSize(Number(headers.get('content-length')));
  const parts: Uint8Array[] = [];
  let size = 0;
  for await (const part of (body ?? []) as AsyncIterable<Uint8Array>) {
    checkFileSize((size += part.length));
    parts.push(part);
  }
  return Buffer.concat(parts);
}

/** The code tells a wrong host from a closed port or a bad certificate. */
function connectionError({ cause }: TypeError): Error {
  const { code } = Object(cause) as NodeJS.ErrnoException;
  return new Error(`the connection failed${code ? ` (${code})` : ''}`);
}

export async function download(url: URL, stopped: AbortSignal): Promise<Buffer> {
  const controller = new AbortController();
  const abort = (): void => controller.abort(new Error('the download took too long'));
  const timer = setTimeout(abort, DOWNLOAD_TIMEOUT);
  stopped.addEventListener('abort', abort);
  try {
    stopped.throwIfAborted();
    // A redirect must not lead away from the address that the operator chose.
    const request = { signal: controller.signal, redirect: 'manual' } as const;
    return await readBody(await fetchWithLogin(url, request));
  } catch (error) {
    throw error instanceof TypeError ? connectionError(error) : error;
  } finally {
    clearTimeout(timer);
    stopped.removeEventListener('abort', abort);
    controller.abort();
  }
}
