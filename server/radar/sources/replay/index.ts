/** Plays a recording as though it were happening now, and starts again when it runs out. */

import { MINUTE, SECOND } from '@/core/time';

import type { StoredScan } from '../../frames/image';
import { createSequence, type Sequence } from '../sequence';
import { REACH, reasonOf, repeat, type FixedSource, type SourceContext } from '../source';

import type { Recording } from './recording';

/** The nowcast needs a few scans behind it. */
const LEAST_HISTORY = 3;

interface Run {
  sequence: Sequence;
  /** From the recording's time to the clock's. */
  shift: number;
  waiting: number[];
  scans: StoredScan[];
}

/** Up to two hours in, but no more than halfway, so that there is something left to happen. */
function openingTime(times: number[]): number {
  const [first, last] = [times[0]!, times.at(-1)!];
  const behind = times.filter((time) => time - first <= Math.min(REACH, (last - first) / 2));
  return times[Math.max(LEAST_HISTORY, behind.length - 1)] ?? last;
}

export function startReplay(recording: Recording, context: SourceContext): FixedSource {
  const { grid, credit, stepMinutes, times, load } = recording;
  const { now, log } = context;
  const end = times.at(-1)! + Math.max(5, stepMinutes) * MINUTE;
  let serving: Run | undefined;

  function begin(): Run {
    const sequence = createSequence(
      grid,
      { kind: 'radar', credit: `${credit} (replay)` },
      context,
      warn,
    );
    const shift = Math.floor(now() / MINUTE) * MINUTE - openingTime(times);
    return { sequence, shift, waiting: times, scans: [] };
  }

  function warn(error: unknown): void {
    log.warn(`Radar replay: ${reasonOf(error)}`);
  }

  async function advance(): Promise<number> {
    const run = serving && now() < end + serving.shift ? serving : begin();
    const reached = now() - run.shift;
    const due = run.waiting.filter((time) => time <= reached && time >= reached - REACH);
    run.waiting = run.waiting.filter((time) => time > reached);
    for (const time of due) {
      await load(time).then((scan) => run.scans.push({ ...scan, time: time + run.shift }), warn);
    }
    run.scans = run.scans.filter(({ time }) => time - run.shift >= reached - REACH);
    if (due.length > 0) await run.sequence.publish(run.scans).catch(warn);
    serving = run;
    return SECOND;
  }

  return {
    ...repeat(advance),
    name: 'replay',
    timeline: () => serving?.sequence.timeline() ?? null,
    newest: () => serving?.sequence.newest(),
    checks: () => serving?.sequence.checks(),
  };
}
