import { round, type Scale } from '../../numbers';
import { formatClock, localDate } from '../../time';
import { INDEX } from '../../units';
import { type Hour, POLAR_WORDS } from '../../weather/forecast';
import { hoursAhead, isComplete, type Moment, say, sayTime } from '../moment';
import { bandOf, bandsDrawing } from '../parts';
import type { Band, Reading } from '../reading';

const PROTECT_FROM = 3;

const WHO_CLASSES: Scale<Band> = [
  { from: 0, word: 'Low', tone: 'green' },
  { from: PROTECT_FROM, word: 'Moderate', tone: 'yellow' },
  { from: 6, word: 'High', tone: 'orange' },
  { from: 8, word: 'Very high', tone: 'red' },
  { from: 11, word: 'Extreme', tone: 'violet' },
];

const burns = (uv: number | null): boolean => uv !== null && round(uv) >= PROTECT_FROM;

function hoursOfDate(at: Moment, instant: number): Hour[] {
  const { zone } = at.snapshot;
  const date = localDate(instant, zone);
  return hoursAhead(at, 48).filter(({ time }) => localDate(time, zone) === date);
}

function comingPeak(at: Moment): string | null {
  const hours = hoursAhead(at, 24);
  const dawn = hours.find((hour) => hour.isDay === 1);
  if (!dawn) return isComplete(hours, 'isDay', 24) ? POLAR_WORDS.alwaysDown : null;

  const day = hoursOfDate(at, dawn.time).filter((hour) => hour.isDay === 1);
  if (!isComplete(day, 'uv', day.length)) return null;
  const peak = day.reduce((best, hour) => (Number(hour.uv) > Number(best.uv) ? hour : best));
  if (round(Number(peak.uv)) === 0) return 'None in the coming day';
  return `Peak of ${say(at, Number(peak.uv), INDEX)} at ${sayTime(at, peak.time)}`;
}

function protection(value: number, at: Moment): string | null {
  const rest = hoursOfDate(at, at.time);
  if (!isComplete(rest, 'uv', rest.length)) return burns(value) ? 'Protect your skin' : null;

  const burning = rest.filter((hour) => burns(hour.uv));
  const [first] = burning;
  if (!first && !burns(value)) return rest.length > 0 ? 'No protection needed' : null;
  // A cloudy hour in between is no reason to stop.
  const end = rest.find((hour) => hour.time > (burning.at(-1)?.time ?? at.time));
  if (!end) return 'Protect your skin';
  const until = formatClock(end.time, at.snapshot.zone);
  if (!first || burns(value)) return `Protect until ${until}`;
  return `Protect ${formatClock(first.time, at.snapshot.zone)}${at.voice === 'text' ? '–' : ' to '}${until}`;
}

export const uv: Reading = {
  id: 'uv',
  title: 'UV index',
  field: 'uv',
  measure: () => INDEX,
  explanation:
    'How fast the sun can burn your skin. From 3, use shade, a hat and sunscreen: thin cloud lets most of it through.',
  chart: { tone: 'violet', floor: 0, leastSpan: 4, bands: WHO_CLASSES },

  word: (value) => bandOf(WHO_CLASSES, value, INDEX).word,
  line: (value, at) =>
    at.values.isDay === 0 && !burns(value) ? comingPeak(at) : protection(value, at),
  drawing: (value) => bandsDrawing(WHO_CLASSES, round(value), 14),
};
