/** What the runs of all backends share: whose turn it is, the calls spent, and how they fared. */

import { lt, sql } from 'drizzle-orm';

import { DAY, MINUTE } from '@/core/time';

import type { Database } from '../database/connection';
import { type Coverage, coverage, quota, regularRuns } from '../database/schema';

/** Two regular runs have then failed, and their retries. */
const UNCHECKED_AFTER = 65 * MINUTE;

export class RunStore {
  constructor(private readonly db: Database) {}

  /** True for the one backend that gets the regular run which is due from `start`. */
  async claim(start: number): Promise<boolean> {
    const claimed = await this.db
      .insert(regularRuns)
      .values({ start })
      .onConflictDoNothing()
      .returning();
    return claimed.length > 0;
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

  async saveCoverage(cells: Omit<Coverage, 'checkedAt'>, now: number): Promise<void> {
    await this.db
      .insert(coverage)
      .values({ ...cells, checkedAt: now })
      .onConflictDoUpdate({ target: coverage.id, set: cells });
  }

  async markChecked(now: number): Promise<void> {
    await this.db.update(coverage).set({ checkedAt: sql`greatest(${coverage.checkedAt}, ${now})` });
  }

  async coverage(): Promise<Coverage> {
    const { wanted, watched, checkedAt } = coverage;
    const [row] = await this.db.select({ wanted, watched, checkedAt }).from(coverage);
    return row ?? { wanted: 0, watched: 0, checkedAt: 0 };
  }

  /** The last check, if it is so long ago that a warning may have been missed. */
  async uncheckedSince(now: number): Promise<number | null> {
    const { watched, checkedAt } = await this.coverage();
    return watched > 0 && now - checkedAt > UNCHECKED_AFTER ? checkedAt : null;
  }

  async purge(now: number): Promise<void> {
    await this.db.delete(regularRuns).where(lt(regularRuns.start, now - DAY));
    await this.db.delete(quota).where(lt(quota.day, Math.floor(now / DAY)));
  }
}
