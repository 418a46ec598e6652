import { LRUCache } from 'lru-cache';

import type { AlertNotice } from '@/core/alerts/api';
import { MINUTE } from '@/core/time';

export type Outcome =
  /** `gone` is a token that is dead for good. */
  | { kind: 'sent' | 'gone' }
  /** The service won't take this push however often it is sent: the set-up is wrong. */
  | { kind: 'refused'; cause: string }
  /** Another try could work, after the wait that the service wants, if it names one. */
  | { kind: 'failed'; cause: string; wait?: number };

/** Rejects when the service can't be reached. */
export type Channel = (token: string, notice: AlertNotice, expiresAt: number) => Promise<Outcome>;

/** Both services take a bearer token for up to an hour, and APNs refuses a new one within 20 minutes. */
const BEARER_LIFE = 40 * MINUTE;

export interface Bearer {
  get: () => Promise<string>;
  expire: () => void;
}

export function renewingBearer(issue: () => Promise<string>): Bearer {
  const cache = new LRUCache<'bearer', string>({ max: 1, ttl: BEARER_LIFE, fetchMethod: issue });
  return { get: () => cache.forceFetch('bearer'), expire: () => cache.clear() };
}
