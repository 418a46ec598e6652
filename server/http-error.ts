/** A refusal that the caller may read. Any other error is logged, and answered with a bare 500. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    /** The instant from which it is worth asking again. */
    readonly retryAt?: number,
  ) {
    super(message);
  }
}

/** Route options that refuse a caller past this many requests a minute. */
export function perMinute(max: number): { rateLimit: { max: number; timeWindow: string } } {
  return { rateLimit: { max, timeWindow: '1 minute' } };
}
