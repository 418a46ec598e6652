import { randomUUID } from 'node:crypto';

import pg from 'pg';
import { onTestFinished } from 'vitest';

const SERVER = process.env.TEST_DATABASE_URL;

export const hasPostgres = Boolean(SERVER);

export async function runSql(address: string, sql: string) {
  const client = new pg.Client(address);
  await client.connect();
  return (await client.query(sql).finally(() => client.end())).rows;
}

/** An empty database for this test alone. */
export async function newDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runSql(SERVER, `create database ${name}`);
  onTestFinished(async () => void (await runSql(SERVER, `drop database ${name} with (force)`)));
  const url = Object.assign(new URL(SERVER), { pathname: name }).href;

  /** Cuts its connections and refuses new ones, or lets them in again. */
  async function setUp(isUp: boolean) {
    await runSql(SERVER, `alter database ${name} allow_connections ${isUp}`);
    const cut = `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`;
    if (!isUp) await runSql(SERVER, cut);
  }
  return { url, setUp };
}
