import type { z } from 'zod';

import { SECOND } from './time';

export const TIMEOUT = 10 * SECOND;

export type Failure = 'unreachable' | 'timeout' | 'limited' | 'refused' | 'down' | 'malformed';

/** Its message never holds the address, which can carry coordinates or a key. */
export class RequestError extends Error {
  constructor(
    readonly failure: Failure,
    message: string,
    readonly status?: number,
    /** For `limited`: the instant from which the server will answer again, if it said. */
    readonly retryAt?: number,
  ) {
    super(message);
    this.name = 'RequestError';
  }
}

export interface JsonRequest extends Omit<RequestInit, 'signal'> {
  signal?: AbortSignal;
  fetch?: typeof fetch;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** `Retry-After` holds either seconds or a date. */
function retryInstant(header: string | null): number | undefined {
  if (!header) return undefined;
  return /^\d+$/.test(header)
    ? Date.now() + Number(header) * SECOND
    : Date.parse(header) || undefined;
}

function refusal({ status, headers }: Response, body: unknown): RequestError {
  const { reason, message } = Object(body) as Record<string, unknown>;
  const detail = reason ?? message;
  const failure = status === 429 ? 'limited' : status >= 500 ? 'down' : 'refused';
  const words = typeof detail === 'string' ? detail : `HTTP ${status}`;
  return new RequestError(failure, words, status, retryInstant(headers.get('retry-after')));
}

/** Fetches and validates a JSON reply within the timeout. Every failure is a `RequestError`. */
export async function requestJson<Reply>(
  url: string,
  schema: z.ZodType<Reply>,
  { fetch: send = fetch, signal, ...init }: JsonRequest = {},
): Promise<Reply> {
  const timeout = AbortSignal.timeout(TIMEOUT);
  let response: Response;
  let body: unknown;
  try {
    response = await send(url, {
      ...init,
      signal: signal ? AbortSignal.any([signal, timeout]) : timeout,
    });
    body = parseJson(await response.text());
  } catch {
    throw timeout.aborted
      ? new RequestError('timeout', `No reply within ${TIMEOUT / SECOND} s`)
      : new RequestError('unreachable', 'The server could not be reached');
  }

  if (!response.ok) throw refusal(response, body);
  const reply = schema.safeParse(body);
  if (reply.success) return reply.data;
  const [issue] = reply.error.issues;
  const fault =
    body === undefined ? 'it is not JSON' : `${issue?.path.join('.')} ${issue?.message}`.trim();
  throw new RequestError('malformed', `Unreadable reply: ${fault}`, response.status);
}
