import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

import { PGlite } from '@electric-sql/pglite';
import { drizzle } from 'drizzle-orm/pglite';
import { migrate } from 'drizzle-orm/pglite/migrator';

import { MIGRATIONS } from '@/server/alerts/database/connection';

import { scratchFolder } from '../../../support/process';

/** The database of the first or the second release, with its rows. Returns the alerts' file. */
export async function writeRelease(release: 1 | 2, folder: string) {
  const migrationsFolder = scratchFolder();
  cpSync(MIGRATIONS.migrationsFolder, migrationsFolder, { recursive: true });
  const journal = `${migrationsFolder}/meta/_journal.json`;
  const entries = JSON.parse(readFileSync(journal, 'utf8')).entries.slice(0, release);
  writeFileSync(journal, JSON.stringify({ entries }));

  const database = await PGlite.create(folder);
  await migrate(drizzle(database), { migrationsFolder });
  await database.exec(readFileSync(`tests/fixtures/database-${release}.sql`, 'utf8'));
  const { rows } = await database.query("select pg_relation_filepath('alert_events') as file");
  await database.close();
  rmSync(migrationsFolder, { recursive: true });
  return rows[0].file;
}
