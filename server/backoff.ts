/** Keeps callers off something that has just failed, for twice as long after each failure. */
export interface Backoff {
  isWaiting: () => boolean;
  /** `until` is the wait that the other side asked for. */
  failed: (until?: number) => void;
  succeeded: () => void;
}

export function createBackoff(
  pauses: { first: number; longest: number },
  now: () => number,
): Backoff {
  let pause = 0;
  let waitUntil = -Infinity;
  const isWaiting = (): boolean => now() < waitUntil;

  return {
    isWaiting,
    failed(until = -Infinity) {
      // Requests that fail together count once.
      if (!isWaiting()) pause = Math.min(pauses.longest, 2 * pause || pauses.first);
      waitUntil = Math.max(waitUntil, now() + pause, until);
    },
    succeeded() {
      pause = 0;
      waitUntil = -Infinity;
    },
  };
}
