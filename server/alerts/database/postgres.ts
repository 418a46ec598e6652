import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import { SECOND } from '@/core/time';

import { SetupError } from '../../settings';

import { type Connection, databaseOver, MIGRATIONS } from './connection';

/** Any number will do, as long as every backend uses the same. */
const MIGRATION_LOCK = 7_600_001;

export async function connectPostgres(connectionString: string): Promise<Connection> {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10 * SECOND });
  // An idle connection that breaks is replaced. Unheard, its error would end the process.
  pool.on('error', () => {});

  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(`DATABASE_URL can't be reached: ${error.message || error.code}.`);
  });
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), MIGRATIONS);
  } finally {
    // Ending the session frees the lock.
    client.release(true);
  }

  return {
    db: databaseOver((text, values) => pool.query({ text, values, rowMode: 'array' })),
    fault: () => undefined,
    // The pool connects again by itself.
    lost: new Promise(() => {}),
    close: () => pool.end(),
  };
}
