/** After a change here, `npm run migration` writes the migration. Times are instants. */

import { bigint, doublePrecision, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import type { AlertPrefs, Category, DeviceToken, WatchedPlace } from '@/core/alerts/api';

const INSTANT = { mode: 'number' } as const;

export const installs = pgTable('installs', {
  /** A hash of the install id, which is a secret. */
  key: text('key').primaryKey(),
  token: jsonb('token').$type<DeviceToken>(),
  prefs: jsonb('prefs').$type<AlertPrefs>(),
  places: jsonb('places').$type<WatchedPlace[]>().notNull().default([]),
  unwatched: jsonb('unwatched').$type<string[]>().notNull().default([]),
  createdAt: bigint('created_at', INSTANT).notNull(),
  /** When the app last sent anything. */
  seenAt: bigint('seen_at', INSTANT).notNull(),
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

export type Install = typeof installs.$inferSelect;
export type AlertEvent = typeof alertEvents.$inferSelect;
export type NewAlertEvent = typeof alertEvents.$inferInsert;
