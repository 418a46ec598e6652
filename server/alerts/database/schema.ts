/** After a change here, `npm run migration` writes the migration. Times are instants. */

import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';

import type { AlertPrefs, Category, DeviceToken, WatchedPlace } from '@/core/alerts/api';
import type { Coordinates } from '@/core/geo';

const INSTANT = { mode: 'number' } as const;

export const installs = pgTable('installs', {
  /** A hash of the install id, which is a secret. */
  key: text('key').primaryKey(),
  token: jsonb('token').$type<DeviceToken>(),
  /** The channel turned its last push down for good, as when the credentials are another app's. */
  isPushRefused: boolean('is_push_refused').notNull().default(false),
  /** A short hash of the address that it last called from. Null until it has. */
  caller: text('caller'),
  prefs: jsonb('prefs').$type<AlertPrefs>(),
  places: jsonb('places').$type<WatchedPlace[]>().notNull().default([]),
  unwatched: jsonb('unwatched').$type<string[]>().notNull().default([]),
  createdAt: bigint('created_at', INSTANT).notNull(),
  /** When the app last called, to within an hour. */
  seenAt: bigint('seen_at', INSTANT).notNull(),
  changedAt: bigint('changed_at', INSTANT).notNull().default(0),
  checkedAt: bigint('checked_at', INSTANT).notNull().default(0),
});

export const alertEvents = pgTable(
  'alert_events',
  {
    id: text('id').primaryKey(),
    installKey: text('install_key')
      .notNull()
      .references(() => installs.key, { onDelete: 'cascade' }),
    placeId: text('place_id').notNull(),
    /** The middle of its area. Null while it is sealed, and where an earlier release kept none. */
    spot: jsonb('spot').$type<Coordinates>(),
    /** The spot while alerts are off, which only the install's id opens. */
    sealedSpot: text('sealed_spot'),
    category: text('category').$type<Category>().notNull(),
    start: bigint('window_start', INSTANT).notNull(),
    end: bigint('window_end', INSTANT).notNull(),
    severity: doublePrecision('severity').notNull(),
    zone: text('zone').notNull(),
    /** When it was recorded, and then when it was delivered. */
    sentAt: bigint('sent_at', INSTANT).notNull(),
    deliveredAt: bigint('delivered_at', INSTANT),
    attempts: integer('attempts').notNull().default(0),
    nextTryAt: bigint('next_try_at', INSTANT).notNull().default(0),
  },
  (table) => [index('alert_events_install').on(table.installKey)],
);

/** The provider's calls spent so far, shared by all backends on this database. */
export const quota = pgTable('quota', {
  account: text('account').primaryKey(),
  day: integer('day').notNull(),
  calls: integer('calls').notNull(),
});

/** The half hours whose regular run a backend has taken. */
export const regularRuns = pgTable('regular_runs', {
  start: bigint('start', INSTANT).primaryKey(),
});

/** One row: how many forecast cells the last run was asked for, and how many the quota paid for. */
export const coverage = pgTable('coverage', {
  id: integer('id').primaryKey().default(1),
  wanted: integer('wanted').notNull(),
  watched: integer('watched').notNull(),
  /** When a run last had a forecast to check, or needed none. At first, when the runs began. */
  checkedAt: bigint('checked_at', INSTANT).notNull().default(0),
});

export type Coverage = Omit<typeof coverage.$inferSelect, 'id'>;
export type Install = typeof installs.$inferSelect;
export type AlertEvent = typeof alertEvents.$inferSelect;
