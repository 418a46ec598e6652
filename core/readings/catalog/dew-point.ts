import type { Scale } from '../../numbers';
import { amount } from '../../units';
import { conditionOf } from '../../weather/codes';
import type { Hour } from '../../weather/forecast';
import { hoursAhead, type Moment, sayTime } from '../moment';
import { bandOf, bandsDrawing, trendLine } from '../parts';
import type { Band, Reading } from '../reading';

const COMFORT: Scale<Band> = [
  { from: -10, word: 'Dry', tone: 'neutral' },
  { from: 5, word: 'Comfortable', tone: 'teal' },
  { from: 13, word: 'A little sticky', tone: 'green' },
  { from: 16, word: 'Sticky', tone: 'yellow' },
  { from: 18, word: 'Muggy', tone: 'orange' },
  { from: 21, word: 'Oppressive', tone: 'red' },
  { from: 24, word: 'Stifling', tone: 'violet' },
];

const NEAR_SATURATION_C = 2;
const STILL_KMH = 15;

/** Moisture settles on a still, dry night under an open sky, when the air is nearly saturated. */
function settles({ tempC, dewPointC, windKmh, precipMm, isDay, code }: Hour): boolean {
  if (tempC === null || dewPointC === null || windKmh === null) return false;
  const open = ['clear', 'partlyCloudy', 'fog'].includes(conditionOf(code).sky);
  const still = windKmh < STILL_KMH;
  return isDay === 0 && precipMm === 0 && open && still && tempC - dewPointC <= NEAR_SATURATION_C;
}

function settling(at: Moment): string | null {
  const damp = hoursAhead(at, 12).filter(settles);
  const frost = damp.find((hour) => Number(hour.tempC) <= 0);
  const first = frost ?? damp[0];
  return first ? `${frost ? 'Frost' : 'Dew'} likely by ${sayTime(at, first.time)}` : null;
}

export const dewPoint: Reading = {
  id: 'dew-point',
  title: 'Dew point',
  field: 'dewPointC',
  measure: (measures) => measures.temperature,
  tinted: true,
  explanation:
    'The higher it is, the stickier the air feels. When the air cools to it, moisture settles as dew, frost or fog.',
  chart: {
    tone: 'teal',
    leastSpan: 8,
    bands: COMFORT,
    companion: { field: 'tempC', label: 'Air' },
  },

  word: (value, at) => bandOf(COMFORT, value, at.measures.temperature).word,
  line: (_value, at) => settling(at) ?? trendLine(at, 'dewPointC', at.measures.temperature, 2),
  drawing: (value, at) => bandsDrawing(COMFORT, amount(value, at.measures.temperature).metric, 28),
};
