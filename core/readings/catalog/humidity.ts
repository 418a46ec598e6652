import { clamp, type Scale } from '../../numbers';
import { PERCENT } from '../../units';
import { bandOf, trendLine } from '../parts';
import type { Band, Reading } from '../reading';

const CLASSES: Scale<Band> = [
  { from: 0, word: 'Dry', tone: 'orange' },
  { from: 30, word: 'Moderate', tone: 'green' },
  { from: 60, word: 'Humid', tone: 'teal' },
  { from: 85, word: 'Very humid', tone: 'blue' },
];

export const humidity: Reading = {
  id: 'humidity',
  title: 'Humidity',
  field: 'humidityPct',
  measure: () => PERCENT,
  explanation:
    'How close the air is to holding all the moisture it can. It rises as the air cools, so it is usually highest at dawn.',
  chart: { tone: 'blue', floor: 0, leastSpan: 100, bands: CLASSES },

  word: (value) => bandOf(CLASSES, value, PERCENT).word,
  line: (_value, at) => trendLine(at, 'humidityPct', PERCENT, 8),
  drawing: (value) => ({ kind: 'fill', share: clamp(value / 100, 0, 1) }),
};
