import { round, type Scale } from '../../numbers';
import { amount } from '../../units';
import type { Moment } from '../moment';
import { bandOf } from '../parts';
import type { Band, Reading, Tone } from '../reading';

/** Beaufort's limits are in m/s to one decimal, so a force starts half a tenth earlier. */
const force = (metresPerSecond: number, word: string, tone: Tone): Band => ({
  from: (metresPerSecond - 0.05) * 3.6,
  word,
  tone,
});

const BEAUFORT: Scale<Band> = [
  force(0, 'Calm', 'neutral'),
  force(0.3, 'Light air', 'neutral'),
  force(1.6, 'Light breeze', 'neutral'),
  force(3.4, 'Gentle breeze', 'teal'),
  force(5.5, 'Moderate breeze', 'green'),
  force(8, 'Fresh breeze', 'yellow'),
  force(10.8, 'Strong breeze', 'orange'),
  force(13.9, 'Near gale', 'orange'),
  force(17.2, 'Gale', 'red'),
  force(20.8, 'Strong gale', 'red'),
  force(24.5, 'Storm', 'violet'),
  force(28.5, 'Violent storm', 'violet'),
  force(32.7, 'Hurricane force', 'violet'),
];

const COMPASS = {
  text: ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'],
  spoken: [
    'north',
    'north-east',
    'east',
    'south-east',
    'south',
    'south-west',
    'west',
    'north-west',
  ],
};

/** Calm air has no direction, whatever the model says. */
function bearing(value: number, { values, measures }: Moment): number | null {
  return bandOf(BEAUFORT, value, measures.wind) === BEAUFORT[0] ? null : values.windDirDeg;
}

export const wind: Reading = {
  id: 'wind',
  title: 'Wind',
  field: 'windKmh',
  measure: (measures) => measures.wind,
  explanation:
    'The average ten metres up, named on the Beaufort scale by where it comes from. Gusts last seconds, and do most of the damage.',
  chart: {
    tone: 'blue',
    floor: 0,
    leastSpan: 20,
    bands: BEAUFORT,
    companion: { field: 'gustKmh', label: 'Gusts' },
  },

  word: (value, at) => bandOf(BEAUFORT, value, at.measures.wind).word,

  line(value, at) {
    const from = bearing(value, at);
    const point = from === null ? undefined : COMPASS[at.voice].at(round(from / 45) % 8);
    const gust = amount(at.values.gustKmh ?? 0, at.measures.wind);
    const gusty = gust.value > amount(value, at.measures.wind).value;
    if (!gusty) return point ? `From ${point}` : null;
    // The tile's number has shown the unit already.
    const speed = at.voice === 'text' ? gust.digits : gust.spoken;
    return point ? `From ${point}, gusts ${speed}` : `Gusts ${speed}`;
  },

  drawing(value, at) {
    const from = bearing(value, at);
    return { kind: 'compass', towards: from === null ? null : (from + 180) % 360 };
  },
};
