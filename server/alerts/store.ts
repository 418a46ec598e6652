/** Every query of the alert service. */

import { and, eq, gt, inArray, isNotNull, isNull, lt, lte, type SQL, sql } from 'drizzle-orm';

import type { AlertPrefs, DeviceToken, WatchedPlace } from '@/core/alerts/api';
import { chunks } from '@/core/lists';
import { DAY } from '@/core/time';

import type { Database } from './database/connection';
import {
  type AlertEvent,
  alertEvents,
  type Install,
  installs,
  type NewAlertEvent,
  quota,
} from './database/schema';

const EVENTS_KEPT = 7 * DAY;

/** A phone that gets pushes has no reason to call, so this is long. */
const SILENT_INSTALLS_KEPT = 365 * DAY;

const ROWS_PER_STATEMENT = 1000;

export interface InstallChange {
  token?: DeviceToken | null;
  prefs?: AlertPrefs;
  places?: WatchedPlace[];
}

export class AlertStore {
  constructor(private readonly db: Database) {}

  /** No places are kept for an install whose alerts are off. */
  async saveInstall(key: string, change: InstallChange, now: number): Promise<void> {
    const prefs = change.prefs ? sql`excluded.prefs` : installs.prefs;
    const places = change.places ? sql`excluded.places` : installs.places;
    await this.db
      .insert(installs)
      .values({ key, createdAt: now, seenAt: now, ...change })
      .onConflictDoUpdate({
        target: installs.key,
        set: {
          ...change,
          seenAt: now,
          places: sql`case when ${prefs}->>'enabled' = 'false' then '[]'::jsonb else ${places} end`,
        },
      });
  }

  async findInstall(key: string): Promise<Install | undefined> {
    return (await this.db.select().from(installs).where(eq(installs.key, key)))[0];
  }

  /** Oldest first. */
  enabledInstalls(): Promise<Install[]> {
    return this.db
      .select()
      .from(installs)
      .where(sql`${installs.prefs}->>'enabled' = 'true'`)
      .orderBy(installs.createdAt, installs.key);
  }

  async markChecked(
    checks: { key: string; unwatched: string[] }[],
    checkedAt: number | null,
  ): Promise<void> {
    for (const part of chunks(checks, ROWS_PER_STATEMENT)) {
      await this.db
        .update(installs)
        .set({ checkedAt: checkedAt ?? undefined, unwatched: sql`checks.unwatched` })
        .from(
          sql`jsonb_to_recordset(${JSON.stringify(part)}::text::jsonb) as checks(key text, unwatched jsonb)`,
        )
        .where(sql`${installs.key} = checks.key`);
    }
  }

  async dropToken(key: string, token: DeviceToken): Promise<void> {
    await this.db
      .update(installs)
      .set({ token: null })
      .where(and(eq(installs.key, key), sql`${installs.token}->>'value' = ${token.value}`));
  }

  /** Oldest first. */
  eventsOf(keys: string[]): Promise<AlertEvent[]> {
    return this.db
      .select()
      .from(alertEvents)
      .where(inArray(alertEvents.installKey, keys))
      .orderBy(alertEvents.sentAt);
  }

  /** An event that exists already can only grow longer. */
  async record(events: NewAlertEvent[]): Promise<void> {
    for (const part of chunks(events, ROWS_PER_STATEMENT)) {
      await this.db
        .insert(alertEvents)
        .values(part)
        .onConflictDoUpdate({
          target: alertEvents.id,
          set: { end: sql`greatest(${alertEvents.end}, excluded.window_end)` },
        });
    }
  }

  private static isPending(now: number): SQL | undefined {
    return and(isNull(alertEvents.deliveredAt), gt(alertEvents.end, now));
  }

  pendingEvents(key: string, now: number): Promise<AlertEvent[]> {
    return this.db
      .select()
      .from(alertEvents)
      .where(and(eq(alertEvents.installKey, key), AlertStore.isPending(now)))
      .orderBy(alertEvents.start);
  }

  pendingPushes(now: number): Promise<{ event: AlertEvent; install: Install }[]> {
    return this.db
      .select({ event: alertEvents, install: installs })
      .from(alertEvents)
      .innerJoin(installs, eq(installs.key, alertEvents.installKey))
      .where(
        and(AlertStore.isPending(now), lte(alertEvents.nextTryAt, now), isNotNull(installs.token)),
      );
  }

  /** True for the one backend that gets to make this attempt. */
  async claim({ id, attempts }: AlertEvent, nextTryAt: number): Promise<boolean> {
    const claimed = await this.db
      .update(alertEvents)
      .set({ attempts: attempts + 1, nextTryAt })
      .where(
        and(
          eq(alertEvents.id, id),
          eq(alertEvents.attempts, attempts),
          isNull(alertEvents.deliveredAt),
        ),
      )
      .returning({ id: alertEvents.id });
    return claimed.length > 0;
  }

  async markDelivered(key: string, ids: string[], now: number): Promise<void> {
    if (ids.length === 0) return;
    await this.db
      .update(alertEvents)
      .set({ deliveredAt: now, sentAt: now })
      .where(
        and(
          eq(alertEvents.installKey, key),
          inArray(alertEvents.id, ids),
          isNull(alertEvents.deliveredAt),
        ),
      );
  }

  /** Takes calls from an account's allowance for the UTC day, if that many are left. */
  async spend(account: string, calls: number, perDay: number, now: number): Promise<boolean> {
    if (calls > perDay) return false;
    const day = Math.floor(now / DAY);
    const total = sql`case when ${quota.day} = excluded.day then ${quota.calls} else 0 end + excluded.calls`;
    const spent = await this.db
      .insert(quota)
      .values({ account, day, calls })
      .onConflictDoUpdate({
        target: quota.account,
        set: { day, calls: total },
        setWhere: sql`${total} <= ${perDay}`,
      })
      .returning({ day: quota.day });
    return spent.length > 0;
  }

  async lastCheck(): Promise<number | null> {
    const [row] = await this.db
      .select({ at: sql`max(${installs.checkedAt})`.mapWith(Number) })
      .from(installs);
    return row?.at || null;
  }

  async purge(now: number): Promise<void> {
    await this.db.delete(alertEvents).where(lt(alertEvents.end, now - EVENTS_KEPT));
    await this.db.delete(installs).where(lt(installs.seenAt, now - SILENT_INSTALLS_KEPT));
  }
}
