/** What several readings have in common. */

import { clamp, classify, type Scale } from '../numbers';
import { amount, type Measure } from '../units';
import type { Snapshot, StateField } from '../weather/snapshot';

import { hoursAhead, isComplete, type Moment, say, sayHours, sayTime } from './moment';
import type { Band, Drawing, Point } from './reading';

const TREND_HOURS = 8;

/** The band of the number as it is shown. */
export function bandOf(bands: Scale<Band>, value: number, measure: Measure): Band {
  return classify(bands, amount(value, measure).metric);
}

/** How much greater one shown number is than another, in the stored unit. */
export function shownGap(value: number, reference: number, measure: Measure): number {
  return amount(value, measure).metric - amount(reference, measure).metric;
}

/** Equal segments, with a mark that stays clear of the edges of its own. */
export function bandsDrawing(bands: Scale<Band>, shown: number, top: number): Drawing {
  const band = classify(bands, shown);
  const index = bands.indexOf(band);
  const end = bands[index + 1]?.from ?? top;
  const within = clamp((shown - band.from) / (end - band.from), 0, 1);
  const position = (index + 0.2 + 0.6 * within) / bands.length;
  return { kind: 'bands', tones: bands.map(({ tone }) => tone), position };
}

/** The hours between two instants, with the present value among them. */
export function pointsAround(at: Moment, field: StateField, from: number, to: number): Point[] {
  const hours = hourlyPoints(at.snapshot, field, from, to).filter(({ time }) => time !== at.time);
  return [...hours, { time: at.time, value: at.values[field] }].sort((a, b) => a.time - b.time);
}

function hourlyPoints({ hourly }: Snapshot, field: StateField, from: number, to: number): Point[] {
  return hourly.time.flatMap((time, row) =>
    time >= from && time <= to ? { time, value: hourly[field][row] ?? null } : [],
  );
}

/** The furthest that a reading moves in the coming hours, if that is at least `notable`. */
export function trendLine(
  at: Moment,
  field: StateField,
  measure: Measure,
  notable: number,
): string | null {
  const present = at.values[field];
  if (present === null) return null;
  const hours = hoursAhead(at, TREND_HOURS);
  let furthest = { time: at.time, value: present, gap: 0 };
  for (const { time, [field]: value } of hours) {
    if (value === null) continue;
    const gap = shownGap(value, present, measure);
    if (Math.abs(gap) > Math.abs(furthest.gap)) furthest = { time, value, gap };
  }

  if (Math.abs(furthest.gap) >= notable) {
    const way = furthest.gap > 0 ? 'Up' : 'Down';
    return `${way} to ${say(at, furthest.value, measure)} by ${sayTime(at, furthest.time)}`;
  }
  return isComplete(hours, field, TREND_HOURS) ? `Steady for ${sayHours(at, TREND_HOURS)}` : null;
}
