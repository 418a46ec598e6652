import type { Scale } from '../numbers';
import type { Measure, Measures } from '../units';
import type { StateField, Value } from '../weather/snapshot';

import type { Line } from './lines';
import type { Moment, Stretch } from './moment';
import type { Extremes } from './series';

export interface Point {
  time: number;
  value: Value;
}

/** A colour by its meaning. The theme says what each looks like. */
export type Tone = 'neutral' | 'blue' | 'teal' | 'green' | 'yellow' | 'orange' | 'red' | 'violet';

export interface Band {
  /** In the stored unit. */
  from: number;
  word: string;
  tone: Tone;
}

/** The shaded part of a chart, beyond a limit. */
export interface Zone {
  limit: number;
  side: 'below' | 'above';
  name: string;
  tone: Tone;
}

/** How a reading is drawn over time, on its tile and in its sheet. */
export interface ChartStyle {
  /** One colour, or a colour for each value: that of its temperature, or of its band. */
  paint: Tone | 'warmth' | 'bands';
  /** The axis spans at least this, so that noise doesn't look like weather. */
  leastSpan: number;
  /** Where the axis starts, for a reading with a true zero. */
  floor?: number;
  /** Below 1, gives small values more of the axis. */
  exponent?: number;
  bands?: Scale<Band>;
  zones?: readonly Zone[];
  /** A second, dashed line. */
  companion?: { field: StateField; label: string };
  /** Arrows along the top, which show where the wind goes. */
  bearing?: (values: Moment['values']) => number | null;
}

/** A tile's small picture. Positions run from 0 to 1. */
export type Drawing =
  | { kind: 'curve' }
  | { kind: 'compass'; towards: number | null; notes: string[] }
  | { kind: 'scale'; tones: Tone[]; ends: [string, string]; now: number; coming: number | null };

/** One day in a sentence. */
export interface DaySentence {
  text: string;
  hazard: boolean;
  /** Its most telling hour, where the cursor starts. */
  focus: Point;
}

/** All there is to know about one reading. Tile, sheet, comparison and speech follow from it. */
export interface Reading {
  id: string;
  title: string;
  field: StateField;
  measure: (measures: Measures) => Measure;
  /** A sentence or two on what the number means. */
  explanation: string;
  chart: ChartStyle;

  /** Null drops the word out. */
  word: (value: number, at: Moment) => string | null;
  /** What else there is to say of the value, in lower case. */
  details?: (value: number, at: Moment) => string[];
  /** The lines that are true of the coming hours. Asked even without a present value. */
  candidates: (at: Moment, ahead: Stretch) => (Line | null)[];
  drawing: (value: number, at: Moment, line: Line | null) => Drawing;
  /** Asked only for a day that has values. `at` gives the units and the voice. */
  day: (at: Moment, day: Stretch, extremes: Extremes) => DaySentence;
}
