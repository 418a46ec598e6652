/** Runs one grid's scans through the checks as they come, and does no work twice. */

import { setImmediate as nextTurn } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import { changesCells, type Finding, isSound, judgeScans, type Traits } from '../checks';
import type { RepairJob } from '../frames/checks';
import type { StoredScan } from '../frames/image';
import type { Grid } from '../grid/geometry';
import type { Workers } from '../workers';

import { type CheckReport, linesAbout, reportOn } from './check-report';

interface Judged {
  scan: StoredScan;
  finding: Finding;
  /** Absent where the scan needs no repair. */
  job?: RepairJob;
}

export interface Checker {
  /** Takes all the scans that there are, oldest first. Gives the times of the sound ones. */
  judge: (scans: readonly StoredScan[]) => Promise<number[]>;
  /** These sound scans, as the checks leave them. */
  repaired: (times: readonly number[]) => Promise<StoredScan[]>;
  report: () => CheckReport;
}

export function createChecker(grid: Grid, workers: Workers, warn: (text: string) => void): Checker {
  const shape = { width: grid.width, height: grid.height, cellKm: grid.cellKm };
  const measured = new WeakMap<StoredScan, Traits>();
  const repairs = new WeakMap<StoredScan, { job: RepairJob; result: StoredScan }>();
  let judged: Judged[] = [];
  let said = new Set<string>();

  const findings = (): Finding[] => judged.map(({ finding }) => finding);

  /** A scan that comes late or is corrected can change the verdict on all that follow it. */
  function stillValid(scans: readonly StoredScan[]): Judged[] {
    const inReach = judged.filter(({ scan }) => scan.time >= (scans[0]?.time ?? Infinity));
    const firstChanged = inReach.findIndex(
      ({ scan, finding }, index) => scan !== scans[index] || (isSound(finding) && !finding.isFinal),
    );
    return firstChanged < 0 ? inReach : inReach.slice(0, firstChanged);
  }

  function jobFor(finding: Finding, scans: readonly StoredScan[]): RepairJob | undefined {
    if (!isSound(finding) || !changesCells(finding.repair)) return undefined;
    const { repair } = finding;
    const times = [repair, ...repair.bridges.flatMap(({ history }) => history)].map(
      ({ time }) => time,
    );
    const needed = scans.filter(({ time }) => times.includes(time));
    return { shape, repair, scans: needed.map(({ time, exact }) => ({ time, exact })) };
  }

  async function judge(scans: readonly StoredScan[]): Promise<number[]> {
    const result = stillValid(scans);
    const waiting = scans.slice(result.length);
    // One at a time, since a continent's scan takes hundreds of megabytes to measure.
    for (const scan of waiting.filter((each) => !measured.has(each))) {
      measured.set(scan, await workers.measureScan({ shape, time: scan.time, exact: scan.exact }));
    }
    const traits = waiting.map((scan) => measured.get(scan)!);
    for (const finding of judgeScans(
      shape,
      traits,
      result.map((each) => each.finding),
    )) {
      result.push({ scan: scans[result.length]!, finding, job: jobFor(finding, scans) });
      await nextTurn();
    }
    judged = result;

    const lines = linesAbout(grid, findings());
    for (const [subject, line] of lines) if (!said.has(subject)) warn(line);
    said = new Set(lines.keys());
    return findings()
      .filter(isSound)
      .map(({ traits }) => traits.time);
  }

  async function repaired(times: readonly number[]): Promise<StoredScan[]> {
    const result: StoredScan[] = [];
    for (const { scan, job } of judged) {
      if (!times.includes(scan.time)) {
        repairs.delete(scan);
        continue;
      }
      if (job && !isDeepStrictEqual(job, repairs.get(scan)?.job)) {
        repairs.set(scan, { job, result: await workers.repairScan(job) });
      }
      result.push(job ? repairs.get(scan)!.result : scan);
    }
    return result;
  }

  return { judge, repaired, report: () => reportOn(grid, findings()) };
}
