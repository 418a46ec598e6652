import { RequestError } from '../http';
import { DAY, HOUR, MINUTE } from '../time';

/** A refusal's reason begins with the limit that was passed. Each resets on its UTC boundary. */
const PERIODS: Record<string, number> = { Minutely: MINUTE, Hourly: HOUR, Daily: DAY };

/** The provider sends no `Retry-After`, so the wait is read from its words. */
export function withWait(error: unknown, now: number): unknown {
  if (!(error instanceof RequestError) || error.failure !== 'limited') return error;
  const [, period] = Object.entries(PERIODS).find(([word]) => error.message.startsWith(word)) ?? [];
  if (!period) return error;
  const reset = (Math.floor(now / period) + 1) * period;
  return new RequestError(error.failure, error.message, error.status, reset);
}
