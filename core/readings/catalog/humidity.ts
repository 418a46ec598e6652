import { PERCENT } from '../../units';
import { trend } from '../lines';
import { humidityWord, SATURATION } from '../moisture';
import type { Reading } from '../reading';
import { scaleDrawing } from '../scales';
import { sayRange } from '../speech';

const CHANGE_PCT = 8;

export const humidity: Reading = {
  id: 'humidity',
  title: 'Humidity',
  field: 'humidityPct',
  measure: () => PERCENT,
  explanation:
    'How close the air is to holding all the moisture it can. It rises as the air cools, so it is usually highest at dawn.',
  chart: { paint: 'blue', floor: 0, leastSpan: 100 },
  episodes: [],

  word: (value, at) => humidityWord(value, at.values.dewPointC),
  candidates: (at, ahead) => [trend(at, ahead, 'humidityPct', PERCENT, CHANGE_PCT)],
  drawing: (value, _at, line) => scaleDrawing({ bands: SATURATION, top: 100 }, value, line),

  course: (at, _samples, extremes) => ({
    sentences: [sayRange(at, extremes, PERCENT, CHANGE_PCT)],
    focus: extremes.high,
  }),
};
