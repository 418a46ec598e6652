import { addDays, DAY, HOUR, localDate, startOfDate } from '../../time';
import { valueAt } from '../../weather/forecast';
import { type Moment, say, sayTime } from '../moment';
import { pointsAround, shownGap, trendLine } from '../parts';
import type { Reading } from '../reading';

/** A high or low has to hold its own for this long on both sides. */
const STANDS_OUT_FOR = 5 * HOUR;
const LEAST_SWING_C = 1;

function nextTurn(present: number, at: Moment): string | null {
  const { temperature } = at.measures;
  const points = pointsAround(
    at,
    'tempC',
    at.time - STANDS_OUT_FOR,
    at.time + DAY + STANDS_OUT_FOR,
  );
  for (const [index, { time, value }] of points.entries()) {
    const flanked = [index - 1, index + 1].every((side) => typeof points[side]?.value === 'number');
    if (value === null || !flanked || time <= at.time || time > at.time + DAY) continue;

    const around = points.flatMap((point) =>
      Math.abs(point.time - time) <= STANDS_OUT_FOR ? (point.value ?? []) : [],
    );
    const [least, most] = [Math.min(...around), Math.max(...around)];
    if (most - least < LEAST_SWING_C) continue;
    const gap = shownGap(value, present, temperature);
    const turn = value === most && gap >= 0 ? 'High' : value === least && gap <= 0 ? 'Low' : null;
    if (turn) return `${turn} of ${say(at, value, temperature)} at ${sayTime(at, time)}`;
  }
  return null;
}

export const temperature: Reading = {
  id: 'temperature',
  title: 'Temperature',
  field: 'tempC',
  measure: (measures) => measures.temperature,
  tinted: true,
  explanation:
    'The air in the shade, two metres above the ground. On a clear night the ground itself can be several degrees colder.',
  chart: { tone: 'orange', leastSpan: 8 },

  word(value, at) {
    const yesterday = valueAt(at.snapshot, 'tempC', at.time - DAY);
    if (yesterday === null) return null;
    const gap = shownGap(value, yesterday, at.measures.temperature);
    const then = at.isPresent ? 'yesterday' : 'the day before';
    if (gap === 0) return `Same as ${then}`;
    return `${say(at, Math.abs(gap), at.measures.temperatureGap)} ${gap > 0 ? 'above' : 'below'} ${then}`;
  },

  line: (value, at) => nextTurn(value, at) ?? trendLine(at, 'tempC', at.measures.temperature, 2),

  drawing(value, at) {
    const { zone } = at.snapshot;
    const today = localDate(at.time, zone);
    const points = pointsAround(
      at,
      'tempC',
      startOfDate(today, zone),
      startOfDate(addDays(today, 1), zone),
    );
    return { kind: 'curve', points, now: { time: at.time, value }, leastSpan: 4, tone: 'orange' };
  },
};
