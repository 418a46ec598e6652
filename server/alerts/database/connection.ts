import { drizzle, type PgRemoteDatabase } from 'drizzle-orm/pg-proxy';

import { packagePath } from '../../paths';

export const MIGRATIONS = { migrationsFolder: packagePath('server', 'alerts', 'migrations') };

export const ROWS_PER_STATEMENT = 1000;

/** It has no transactions, so every change is one statement. */
export type Database = PgRemoteDatabase;

/** The embedded database or a PostgreSQL server, migrated and ready. */
export interface Connection {
  db: Database;
  /** What is known to be wrong with its files, and the way out. */
  fault: () => string | undefined;
  /** Resolves when it can serve no more, and must be opened anew. */
  lost: Promise<Error>;
  close: () => Promise<void>;
}

/** `query` must give each row as an array. */
export function databaseOver(
  query: (sql: string, params: unknown[]) => Promise<{ rows: unknown[] }>,
): Database {
  return drizzle(query);
}
