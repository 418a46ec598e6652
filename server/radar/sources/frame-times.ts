/** Which scans are shown. It follows from their times alone, so that all backends show the same. */

import { MINUTE, SECOND } from '@/core/time';

const FRAME_GAP = 4 * MINUTE;
/** How far scans' stamps wander. */
const SLACK = 15 * SECOND;
const USUAL_STEP = 5 * MINUTE;

/** The lower median, which missed scans don't stretch. */
function usualStep(times: readonly number[]): number {
  const gaps = times.slice(1).map((time, index) => time - times[index]!);
  return gaps.sort((a, b) => a - b)[(gaps.length - 1) >> 1] ?? USUAL_STEP;
}

export function usualStepMinutes(times: readonly number[]): number {
  return Math.max(1, Math.round(usualStep(times) / MINUTE));
}

/** The time from one frame to the next, for scans that are `step` apart. */
function frameStep(step: number): number {
  return step * Math.ceil(FRAME_GAP / step);
}

/** When frames are lacking between these, since their scans never came or were set aside. */
export function missingTimes(times: readonly number[], stepMinutes: number): number[] {
  const step = Math.max(USUAL_STEP, frameStep(stepMinutes * MINUTE));
  return times.slice(1).flatMap((next, index) => {
    const last = times[index]!;
    // The newest frame of a fast feed can come over half a step late with nothing missing.
    const count = Math.floor((next - last) / step - 0.75);
    return Array.from({ length: count }, (_, missed) => last + (missed + 1) * step);
  });
}

/** The newest scan, and before it the first in each slot of the clock, four minutes apart or more. */
export function frameTimes(times: readonly number[]): number[] {
  const step = 2 * SLACK * Math.max(1, Math.round(usualStep(times) / (2 * SLACK)));
  const slotLength = step >= FRAME_GAP ? FRAME_GAP : frameStep(step);
  const slotOf = (time = -Infinity): number => Math.floor((time + SLACK) / slotLength);
  const chosen = times.slice(-1);
  for (let index = times.length - 2; index >= 0; index--) {
    const time = times[index]!;
    const isFirstInSlot = slotOf(time) !== slotOf(times[index - 1]);
    if (isFirstInSlot && chosen[0]! - time >= FRAME_GAP - SLACK) chosen.unshift(time);
  }
  return chosen;
}
