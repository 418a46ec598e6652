/** The scans of a recording that a nowcast starts from, as the scan checks leave them. */

import { MINUTE } from '@/core/time';

import { CLUTTER_MEMORY } from '../checks';
import type { StoredScan } from '../frames/image';
import { pickHistory } from '../nowcast';
import { createChecker } from '../sources/checker';
import type { Recording } from '../sources/replay/recording';
import { REACH, reasonOf } from '../sources/source';
import type { Workers } from '../workers';

/** Scans from before the last two hours only help to tell clutter, for which these few will do. */
const OLDER_STEP = 10 * MINUTE;

/** Oldest first. A frame that can't be read costs one line. */
export async function soundHistory(
  { grid, times, load }: Recording,
  workers: Workers,
  warn: (text: string) => void,
): Promise<StoredScan[]> {
  const scans: StoredScan[] = [];
  for (const time of times.toReversed()) {
    const age = (scans.at(-1)?.time ?? time) - time;
    if (age > CLUTTER_MEMORY) break;
    if (age > REACH && scans[0]!.time - time < OLDER_STEP) continue;
    await load(time).then(
      (scan) => scans.unshift(scan),
      (error: unknown) => warn(`skipped a frame: ${reasonOf(error)}`),
    );
  }
  if (scans.length === 0) throw new Error('none of its frames can be read');
  const checker = createChecker(grid, workers, warn);
  return checker.repaired(pickHistory(await checker.judge(scans)));
}
