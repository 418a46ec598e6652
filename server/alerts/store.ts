/** Every query of the alert service. */

import {
  and,
  eq,
  exists,
  gt,
  inArray,
  isNotNull,
  isNull,
  lt,
  lte,
  type SQL,
  sql,
} from 'drizzle-orm';

import type { AlertPrefs, Category, DeviceToken, WatchedPlace } from '@/core/alerts/api';
import { chunks } from '@/core/lists';
import { DAY, HOUR } from '@/core/time';

import type { Database } from './database/connection';
import {
  type AlertEvent,
  alertEvents,
  type Coverage,
  coverage,
  type Install,
  installs,
  quota,
} from './database/schema';

/** The rules look back no further, and an event says where its user was. */
const EVENTS_KEPT = DAY;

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
    const times = { seenAt: now, changedAt: now };
    await this.db
      .insert(installs)
      .values({ key, createdAt: now, ...times, ...change })
      .onConflictDoUpdate({
        target: installs.key,
        set: {
          ...change,
          ...times,
          places: sql`case when ${prefs}->>'enabled' = 'false' then '[]'::jsonb else ${places} end`,
        },
      });
    if (change.prefs?.enabled !== false) return;
    const own = eq(alertEvents.installKey, key);
    await this.db.delete(alertEvents).where(and(own, isNull(alertEvents.deliveredAt)));
    await this.db.update(alertEvents).set({ spot: null }).where(own);
  }

  /** An open app calls twice a minute, which is not worth a write each time. */
  async markSeen({ key, seenAt }: Install, now: number): Promise<void> {
    if (now - seenAt < HOUR) return;
    await this.db.update(installs).set({ seenAt: now }).where(eq(installs.key, key));
  }

  async findInstall(key: string): Promise<Install | undefined> {
    return (await this.db.select().from(installs).where(eq(installs.key, key)))[0];
  }

  /** All of them, or those of the given keys. Oldest first. */
  enabledInstalls(keys?: string[]): Promise<Install[]> {
    return this.db
      .select()
      .from(installs)
      .where(and(sql`${installs.prefs}->>'enabled' = 'true'`, keys && inArray(installs.key, keys)))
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

  eventsOf(keys: string[], category: Category): Promise<AlertEvent[]> {
    return this.db
      .select()
      .from(alertEvents)
      .where(and(inArray(alertEvents.installKey, keys), eq(alertEvents.category, category)));
  }

  /** Adds events or rewrites them, except for one that has been delivered since it was read. */
  async record(events: AlertEvent[]): Promise<void> {
    for (const part of chunks(events, ROWS_PER_STATEMENT)) {
      await this.db
        .insert(alertEvents)
        .values(part)
        .onConflictDoUpdate({
          target: alertEvents.id,
          set: {
            placeId: sql`excluded.place_id`,
            spot: sql`excluded.spot`,
            start: sql`excluded.window_start`,
            end: sql`excluded.window_end`,
            severity: sql`excluded.severity`,
          },
          setWhere: sql`${alertEvents.deliveredAt} is not distinct from excluded.delivered_at`,
        });
    }
  }

  async withdraw(ids: string[]): Promise<void> {
    for (const part of chunks(ids, ROWS_PER_STATEMENT)) {
      await this.db
        .delete(alertEvents)
        .where(and(inArray(alertEvents.id, part), isNull(alertEvents.deliveredAt)));
    }
  }

  private static isPending(now: number): SQL | undefined {
    return and(isNull(alertEvents.deliveredAt), gt(alertEvents.end, now));
  }

  /** The soonest. An app asks again once it has shown them. */
  pendingEvents(key: string, now: number): Promise<AlertEvent[]> {
    return this.db
      .select()
      .from(alertEvents)
      .where(and(eq(alertEvents.installKey, key), AlertStore.isPending(now)))
      .orderBy(alertEvents.start)
      .limit(ROWS_PER_STATEMENT);
  }

  private static isPushDue(key: string | typeof installs.key, now: number): SQL | undefined {
    const own = eq(alertEvents.installKey, key);
    return and(own, AlertStore.isPending(now), lte(alertEvents.nextTryAt, now));
  }

  /** Without their places, which can be a megabyte. */
  installsToPush(now: number): Promise<Pick<Install, 'key' | 'token' | 'prefs'>[]> {
    const { key, token, prefs } = installs;
    const due = this.db.select().from(alertEvents).where(AlertStore.isPushDue(key, now));
    return this.db
      .select({ key, token, prefs })
      .from(installs)
      .where(and(isNotNull(token), exists(due)));
  }

  duePushes(key: string, now: number, most: number): Promise<AlertEvent[]> {
    return this.db
      .select()
      .from(alertEvents)
      .where(AlertStore.isPushDue(key, now))
      .orderBy(alertEvents.attempts, alertEvents.start)
      .limit(most);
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

  async saveCoverage(cells: Coverage): Promise<void> {
    await this.db
      .insert(coverage)
      .values(cells)
      .onConflictDoUpdate({ target: coverage.id, set: cells });
  }

  async coverage(): Promise<Coverage> {
    const { wanted, watched } = coverage;
    const [row] = await this.db.select({ wanted, watched }).from(coverage);
    return row ?? { wanted: 0, watched: 0 };
  }

  async lastCheck(): Promise<number | null> {
    const [row] = await this.db
      .select({ at: sql`max(${installs.checkedAt})`.mapWith(Number) })
      .from(installs);
    return row?.at || null;
  }

  async purge(now: number): Promise<void> {
    const lastOfUse = sql`greatest(${alertEvents.end}, ${alertEvents.sentAt})`;
    await this.db.delete(alertEvents).where(lt(lastOfUse, now - EVENTS_KEPT));
    await this.db.delete(installs).where(lt(installs.seenAt, now - SILENT_INSTALLS_KEPT));
  }
}
