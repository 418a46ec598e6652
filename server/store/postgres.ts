/** The store of backends that share a PostgreSQL. Being a cache, it needs no migrations. */

import { deserialize, serialize } from 'node:v8';

import PQueue from 'p-queue';
import pg from 'pg';

import { MINUTE, SECOND } from '@/core/time';

import { createBackoff } from '../backoff';

import { countersIn } from './counters';
import type { SharedStore, StoreContext } from './store';

const CONNECTIONS = 4;
const PATIENCE = 3 * SECOND;

/** One string is one transaction, so the lock keeps backends that start together apart. */
const CREATE = `
  select pg_advisory_xact_lock(7600002);
  create schema if not exists cache;
  create unlogged table if not exists cache.entries (
    name text primary key, value bytea not null, until bigint not null);
  create table if not exists cache.counts (
    name text primary key, count bigint not null, until bigint not null)`;
const READ = 'select value from cache.entries where name = $1 and until >= $2';
const WRITE = `
  insert into cache.entries as old values ($1, $2, $3) on conflict (name)
  do update set value = excluded.value, until = greatest(old.until, excluded.until)`;
/** Rows are locked in order, or two backends with overlapping names could deadlock. */
const PROLONG = `
  update cache.entries set until = greatest(until, $2)
  where name in (select name from cache.entries where name = any($1) order by name for update)
  returning name`;
const FORGET = 'delete from cache.entries where name ^@ any($1)';
const COUNT = 'select count from cache.counts where name = $1';
const ADD = `
  insert into cache.counts as old select $1, $2::bigint, $3 where $2 <= $4::float8
  on conflict (name) do update set count = old.count + $2 where old.count + $2 <= $4
  returning count`;
const PRUNE = `
  with counts as (delete from cache.counts where until < $1)
  delete from cache.entries
  where name in (select name from cache.entries where until < $1 for update skip locked)`;

export function openPostgresStore(address: string, { now, warn }: StoreContext): SharedStore {
  const pool = new pg.Pool({
    connectionString: address,
    max: CONNECTIONS,
    connectionTimeoutMillis: PATIENCE,
    query_timeout: PATIENCE,
  });
  // An idle connection that breaks is replaced. Unheard, its error would end the process.
  pool.on('error', () => undefined);
  // The pool's own queue would count the wait for a turn as a failure to connect.
  const turns = new PQueue({ concurrency: CONNECTIONS });
  const outage = createBackoff({ first: 5 * SECOND, longest: 5 * SECOND }, now);
  /** While the database is away, each backend keeps to the limits by itself. */
  const ownCounters = countersIn(new Map(), now);
  let created: Promise<unknown> | undefined;
  let prunedAt = -Infinity;
  let fault: string | undefined;

  async function run<Row>(text: string, values: unknown[]): Promise<Row[] | undefined> {
    if (outage.isWaiting()) return undefined;
    try {
      await (created ??= pool.query(CREATE));
      const { rows } = await pool.query(text, values);
      fault = undefined;
      return rows;
    } catch (error) {
      const { message, code } = error as NodeJS.ErrnoException;
      const isNew = fault === undefined;
      fault = `The cache in PostgreSQL fails: ${message || code}`;
      if (isNew) warn(fault);
      created = undefined;
      outage.failed();
      return undefined;
    }
  }

  /** Undefined if the database fails, or has just failed. */
  function query<Row>(text: string, ...values: unknown[]): Promise<Row[] | undefined> {
    return turns.add(() => run<Row>(text, values));
  }

  async function prune(): Promise<void> {
    if (now() - prunedAt < MINUTE) return;
    prunedAt = now();
    await query(PRUNE, now());
  }

  return {
    async read(name) {
      const [row] = (await query<{ value: Buffer }>(READ, name, now())) ?? [];
      try {
        return row && deserialize(row.value);
      } catch {
        return undefined;
      }
    },
    async write(name, value, until) {
      await query(WRITE, name, serialize(value), until);
      await prune();
    },
    async prolong(names, until) {
      const rows = await query<{ name: string }>(PROLONG, names, until);
      return new Set(rows?.map(({ name }) => name));
    },
    async forget(prefixes) {
      await query(FORGET, prefixes);
    },
    async count(name) {
      const rows = await query<{ count: string }>(COUNT, name);
      return rows ? Number(rows[0]?.count ?? 0) : ownCounters.count(name);
    },
    async add(name, amount, limits) {
      const rows = await query(ADD, name, amount, limits.until, limits.most);
      await prune();
      return rows ? rows.length > 0 : ownCounters.add(name, amount, limits);
    },
    async check() {
      if (!(await query('select 1'))) throw new Error(fault);
    },
    close: () => pool.end(),
  };
}
