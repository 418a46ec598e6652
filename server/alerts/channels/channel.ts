import { LRUCache } from 'lru-cache';

import type { AlertNotice } from '@/core/alerts/api';
import { MINUTE } from '@/core/time';

/** Resolves `gone` for a token that is dead for good. It rejects when another try could work. */
export type Channel = (
  token: string,
  notice: AlertNotice,
  expiresAt: number,
) => Promise<'sent' | 'gone'>;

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
