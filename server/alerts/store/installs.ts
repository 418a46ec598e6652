import { and, eq, inArray, lt, sql } from 'drizzle-orm';

import type { AlertPrefs, DeviceToken, WatchedPlace } from '@/core/alerts/api';
import { chunks } from '@/core/lists';
import { DAY, HOUR } from '@/core/time';

import { type Database, ROWS_PER_STATEMENT } from '../database/connection';
import { type Install, installs } from '../database/schema';

/** A phone that gets pushes has no reason to call, so this is long. */
const SILENT_INSTALLS_KEPT = 365 * DAY;

export interface InstallChange {
  token?: DeviceToken | null;
  prefs?: AlertPrefs;
  places?: WatchedPlace[];
}

export class InstallStore {
  constructor(private readonly db: Database) {}

  /** No places are kept for an install whose alerts are off. */
  async save(key: string, caller: string, change: InstallChange, now: number): Promise<void> {
    const prefs = change.prefs ? sql`excluded.prefs` : installs.prefs;
    const places = change.places ? sql`excluded.places` : installs.places;
    const token = change.token === undefined ? installs.token : sql`excluded.token`;
    const call = { ...change, caller, seenAt: now, changedAt: now };
    await this.db
      .insert(installs)
      .values({ key, createdAt: now, ...call })
      .onConflictDoUpdate({
        target: installs.key,
        set: {
          ...call,
          places: sql`case when ${prefs}->>'enabled' = 'false' then '[]'::jsonb else ${places} end`,
          isPushRefused: sql`${installs.isPushRefused} and ${installs.token} is not distinct from ${token}`,
        },
      });
  }

  /** An open app calls twice a minute, which is not worth a write each time. */
  async markSeen({ key, seenAt }: Install, now: number): Promise<void> {
    if (now - seenAt < HOUR) return;
    await this.db.update(installs).set({ seenAt: now }).where(eq(installs.key, key));
  }

  async find(key: string): Promise<Install | undefined> {
    return (await this.db.select().from(installs).where(eq(installs.key, key)))[0];
  }

  /** All of them, or those of the given keys. Oldest first. */
  enabled(keys?: string[]): Promise<Install[]> {
    return this.db
      .select()
      .from(installs)
      .where(and(sql`${installs.prefs}->>'enabled' = 'true'`, keys && inArray(installs.key, keys)))
      .orderBy(installs.createdAt, installs.key);
  }

  /** An install without a time keeps the one that it has. */
  async markChecked(checks: { key: string; unwatched: string[]; at?: number }[]): Promise<void> {
    for (const part of chunks(checks, ROWS_PER_STATEMENT)) {
      await this.db
        .update(installs)
        .set({
          checkedAt: sql`coalesce(checks.at, ${installs.checkedAt})`,
          unwatched: sql`checks.unwatched`,
        })
        .from(
          sql`jsonb_to_recordset(${JSON.stringify(part)}::text::jsonb) as checks(key text, unwatched jsonb, at bigint)`,
        )
        .where(sql`${installs.key} = checks.key`);
    }
  }

  /** Records what a channel said of a token, unless the app has sent another since. */
  async judgeToken(
    key: string,
    token: DeviceToken,
    verdict: Pick<Install, 'isPushRefused'> | { token: null },
  ): Promise<void> {
    await this.db
      .update(installs)
      .set(verdict)
      .where(and(eq(installs.key, key), sql`${installs.token}->>'value' = ${token.value}`));
  }

  async purge(now: number): Promise<void> {
    await this.db.delete(installs).where(lt(installs.seenAt, now - SILENT_INSTALLS_KEPT));
  }
}
