/** Counts that start at 0 and are forgotten once their time is over. */
export interface Counters {
  /** Adds a whole number, unless that would take the count above `most`. */
  add: (name: string, amount: number, limits: { most: number; until: number }) => Promise<boolean>;
  count: (name: string) => Promise<number>;
}

/**
 * What outlives a restart, and with PostgreSQL is common to all backends. It holds only what can
 * be fetched or worked out again, so a failure is logged and reads as a missing entry.
 */
export interface Store extends Counters {
  read: (name: string) => Promise<unknown>;
  /** The value may hold typed arrays and maps. */
  write: (name: string, value: unknown, until: number) => Promise<void>;
}

/** A store that other backends read too. */
export interface SharedStore extends Store {
  /** Keeps entries at least until then, and names those that it has. */
  prolong: (names: string[], until: number) => Promise<Set<string>>;
  /** Deletes the entries whose names start with any of these. */
  forget: (prefixes: string[]) => Promise<void>;
  /** Rejects, with the cause, while the store doesn't work. */
  check: () => Promise<void>;
  close: () => Promise<void>;
}

export interface StoreContext {
  now: () => number;
  warn: (line: string) => void;
}
