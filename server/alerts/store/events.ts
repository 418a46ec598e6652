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

import type { Category } from '@/core/alerts/api';
import { chunks } from '@/core/lists';
import { DAY } from '@/core/time';

import { type Database, ROWS_PER_STATEMENT } from '../database/connection';
import { type AlertEvent, alertEvents, type Install, installs } from '../database/schema';
import type { Sealer } from '../sealing';

/** The rules look back no further, and an event says where its user was. */
const EVENTS_KEPT = DAY;

type Whereabouts = Pick<AlertEvent, 'spot' | 'sealedSpot'>;

export class EventStore {
  constructor(private readonly db: Database) {}

  of(keys: string[], category: Category): Promise<AlertEvent[]> {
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
  pending(key: string, now: number): Promise<AlertEvent[]> {
    return this.db
      .select()
      .from(alertEvents)
      .where(and(eq(alertEvents.installKey, key), EventStore.isPending(now)))
      .orderBy(alertEvents.start)
      .limit(ROWS_PER_STATEMENT);
  }

  private static isPushDue(key: string | typeof installs.key, now: number): SQL | undefined {
    const own = eq(alertEvents.installKey, key);
    return and(own, EventStore.isPending(now), lte(alertEvents.nextTryAt, now));
  }

  /** Without their places, which can be a megabyte. */
  installsToPush(now: number): Promise<Pick<Install, 'key' | 'token' | 'prefs'>[]> {
    const { key, token, prefs } = installs;
    const due = this.db.select().from(alertEvents).where(EventStore.isPushDue(key, now));
    return this.db
      .select({ key, token, prefs })
      .from(installs)
      .where(and(isNotNull(token), exists(due)));
  }

  duePushes(key: string, now: number, most: number): Promise<AlertEvent[]> {
    return this.db
      .select()
      .from(alertEvents)
      .where(EventStore.isPushDue(key, now))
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

  async postpone({ id }: AlertEvent, nextTryAt: number): Promise<void> {
    await this.db.update(alertEvents).set({ nextTryAt }).where(eq(alertEvents.id, id));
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

  /** For an install whose alerts go off: the waiting ones go, and the rest tell of no place. */
  async seal(key: string, { seal }: Sealer): Promise<void> {
    const own = eq(alertEvents.installKey, key);
    await this.db.delete(alertEvents).where(and(own, isNull(alertEvents.deliveredAt)));
    await this.rewrite(and(own, isNotNull(alertEvents.spot)), ({ spot }) => ({
      spot: null,
      sealedSpot: seal(spot!),
    }));
  }

  async unseal(key: string, { open }: Sealer): Promise<void> {
    const sealed = and(eq(alertEvents.installKey, key), isNotNull(alertEvents.sealedSpot));
    await this.rewrite(sealed, ({ sealedSpot }) => ({ spot: open(sealedSpot!), sealedSpot: null }));
  }

  private async rewrite(
    chosen: SQL | undefined,
    change: (event: Whereabouts) => Whereabouts,
  ): Promise<void> {
    const { id, spot, sealedSpot } = alertEvents;
    const events = await this.db.select({ id, spot, sealedSpot }).from(alertEvents).where(chosen);
    for (const part of chunks(events, ROWS_PER_STATEMENT)) {
      const rows = JSON.stringify(part.map((event) => ({ id: event.id, ...change(event) })));
      await this.db
        .update(alertEvents)
        .set({ spot: sql`changed.spot`, sealedSpot: sql`changed."sealedSpot"` })
        .from(
          sql`jsonb_to_recordset(${rows}::text::jsonb) as changed(id text, spot jsonb, "sealedSpot" text)`,
        )
        .where(sql`${id} = changed.id`);
    }
  }

  async purge(now: number): Promise<void> {
    const lastOfUse = sql`greatest(${alertEvents.end}, ${alertEvents.sentAt})`;
    await this.db.delete(alertEvents).where(lt(lastOfUse, now - EVENTS_KEPT));
  }
}
